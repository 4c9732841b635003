import { randomUUID } from 'node:crypto';
import { cashVariance } from '@pumpside/domain/counter/shift';
import { ACCOUNTS, CUSTOMERS } from '@/dev/sample/codes';
import { eventually } from '@/test/eventually';
import { rowsOn } from '@/test/receipts';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();

let till;
const untilMetersRead = () => eventually(async () => expect((await till.meterWatch.readNow()).opening).not.toEqual([]));
const meterAt = ({ report }, pumpNo) => report.meters.find(meter => meter.pumpNo === pumpNo && meter.nozzleNo === 1);

async function fillUp(at, pump, litres) {
  await at.fillUp({ pump });
  await rig.pumps.pump(pump).deliver(litres);
  return (await at.untilPump(pump, 'toPay')).sale;
}

async function payFill(at, sale) {
  await at.cart.openFill(sale.id);
  return at.payCash();
}

beforeEach(async () => {
  till = await rig.addTill({ as: 'supervisor' });
  await untilMetersRead();
});

test('expected cash leaves out the change: float 100, sale 76.00, given 100.00, counted 175.00 is 1.00 short', async () => {
  await till.attach(CUSTOMERS.gold.cardCode);
  await till.addGoods('Breakdown kit', 'Breakdown kit');
  expect((await till.payCash('100.00')).total).toBe(7600);

  const xReport = rowsOn(await till.shiftReports.takeXReport());
  expect(xReport).toContain('Takings | €76.00');
  expect(xReport.join()).not.toMatch(/176|100\.00|float|Expected cash/);

  const shift = await till.shiftReports.closeShift(17_500);
  expect(cashVariance(shift)).toEqual({ expected: 17_600, counted: 17_500, variance: -100 });
  await till.restart();
  const [, zReport] = await till.receipts.about(shift.id);
  expect([zReport.receipt.number, rowsOn(zReport)]).toEqual([
    'Z-0001',
    expect.arrayContaining(['Expected cash | 176.00', 'Variance | −€1.00']),
  ]);
});

test('offline sales stay in the shift that made them', async () => {
  till.internet.set(false);
  for (let count = 0; count < 3; count += 1) await till.sellGoods('Car wash');
  const first = await till.shiftReports.closeShift(13_000);
  const second = await till.shifts.open(5000);
  till.internet.set(true);
  await eventually(() => expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 }));

  const shifts = await rig.server.query(
    `SELECT id, expected_cash, record -> 'report' AS report, (SELECT count(*) FROM sale WHERE shift_id = shift.id) AS sales FROM shift ORDER BY state`
  );
  expect(shifts).toEqual([
    { id: first.id, expected_cash: 13_000, sales: 3, report: first.report },
    { id: second.id, expected_cash: null, sales: 0, report: null },
  ]);
});

test('each unfinished thing blocks the close, and so does another till’s nozzle while it is armed', async () => {
  const other = await rig.addTill({ name: 'Till 2' });
  await other.fillUp({ pump: 1 });
  await fillUp(till, 2, '5.00');
  await till.prepay({ pump: 3, amount: '20.00' });
  await rig.pumps.pump(3).deliver('5.00');
  await till.fillUp({ pump: 4 });
  await rig.pumps.pump(4).whenArmed();
  rig.pumps.pump(4).start();
  await fillUp(other, 5, '5.00');
  await till.addGoods('Coffee');
  await till.topUps.startCard({ id: randomUUID(), customerId: CUSTOMERS.client.id, accountId: ACCOUNTS.client.id, amount: 2000 });

  await eventually(() =>
    expect(till.closeBlockers.list()).toMatchObject([
      { pumpNo: 1, reason: 'authorized', otherTill: 'Till 2' },
      { pumpNo: 2, reason: 'toPay' },
      { pumpNo: 3, reason: 'refund' },
      { pumpNo: 4, reason: 'fueling', otherTill: null },
      { kind: 'cart' },
      { kind: 'cardTopUp', amount: 2000 },
    ])
  );
  await expect(till.shiftReports.closeShift(0)).rejects.toThrow('blocked');
  expect(till.shifts.requireOpen().countedCash).toBeNull();
});

test('only a supervisor closes, with a real count, and a double tap closes once', async () => {
  await expect(till.shiftReports.closeShift(-1)).rejects.toThrow('invalidAmount');
  await till.actAs('cashier');
  await expect(till.shiftReports.closeShift(0)).rejects.toThrow('supervisorNeeded');
  await expect(till.shiftReports.takeXReport()).rejects.toThrow('supervisorNeeded');
  await till.actAs('supervisor');
  const taps = await Promise.allSettled([till.shiftReports.closeShift(0), till.shiftReports.closeShift(0)]);
  expect(taps.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(till.disk.db.all('SELECT kind FROM receipt')).toEqual([{ kind: 'zReport' }]);
});

test('cash movements count in the drawer, and an unclaimed refund is paid out once, in a later shift too', async () => {
  await expect(till.cashMovements.record({ kind: 'paidIn', amount: 0, reason: 'Change' })).rejects.toThrow('invalidAmount');
  await expect(till.cashMovements.record({ kind: 'paidIn', amount: 100, reason: ' ' })).rejects.toThrow('reasonNeeded');
  await till.cashMovements.record({ kind: 'paidIn', amount: 3000, reason: 'Change' });
  await till.cashMovements.record({ kind: 'safeDrop', amount: 5000, reason: 'Notes' });
  await till.cashMovements.record({ kind: 'paidOut', amount: 450, reason: 'Milk' });
  const { id } = await till.prepay({ pump: 2, amount: '20.00' });
  await rig.pumps.pump(2).deliver('10.00');
  await till.untilPump(2, 'refund');
  await expect(till.cashMovements.claimRefund(id)).rejects.toThrow('notSettled');
  await till.payment.leaveRefundUnclaimed(id);
  expect((await till.shiftReports.closeShift(0)).expectedCash).toBe(9550);

  await till.shifts.open(1000);
  expect(await till.saleHistory.list('000001', 1)).toMatchObject([{ refundLeft: 1 }]);
  expect(await till.cashMovements.claimRefund(id)).toMatchObject({ kind: 'paidOut', amount: 201, saleId: id });
  await expect(till.cashMovements.claimRefund(id)).rejects.toThrow('alreadyClaimed');
  expect(await till.saleHistory.list('000001', 1)).toMatchObject([{ refundLeft: 0 }]);
  expect((await till.shiftReports.closeShift(0)).expectedCash).toBe(799);
  await eventually(() => expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 }));
});

test('a meter’s difference says when another till used the pump, also after a restart', async () => {
  const other = await rig.addTill({ name: 'Till 2' });
  await payFill(other, await fillUp(other, 1, '7.00'));
  await till.untilPump(1, 'idle');
  await payFill(till, await fillUp(till, 1, '10.00'));
  await payFill(till, await fillUp(till, 2, '12.00'));
  await till.restart('supervisor');
  await till.untilConnected();

  const shift = await till.shiftReports.closeShift(0);
  expect(meterAt(shift, 1)).toMatchObject({ recorded: 1000, difference: 700, shared: true });
  expect(meterAt(shift, 2)).toMatchObject({ recorded: 1200, difference: 0, shared: false });
  expect(rowsOn((await till.receipts.about(shift.id))[0])).toContain('Difference, with other tills’ fills | 7.00 L');
});

test('a parked fill counts against the meter of the shift that pumped it, not of the one that sells it', async () => {
  await till.unpaidFills.park((await fillUp(till, 2, '15.00')).id);
  expect(meterAt(await till.shiftReports.closeShift(0), 2)).toMatchObject({ recorded: 1500, difference: 0 });
  await till.shifts.open(0);
  await untilMetersRead();
  await payFill(till, await till.reviews.ringUp(till.reviews.store.getState().open[0].id));
  expect(meterAt(await till.shiftReports.closeShift(0), 2)).toMatchObject({ recorded: 0, carriedOver: 1500, difference: 0 });
});

test('a shift closes and opens with the controller down, and only pumps that it has not used get a late opening reading', async () => {
  await payFill(till, await fillUp(till, 2, '10.00'));
  rig.forecourt.link.cut();
  await till.untilPump(1, 'unreachable');
  expect(meterAt(await till.shiftReports.closeShift(0), 2)).toMatchObject({ recorded: 1000, closing: null, difference: null });

  await till.shifts.open(0);
  await payFill(till, await till.unpaidFills.typeIn({ nozzleId: '3-1', volume: 500, amount: null }));
  rig.forecourt.link.restore();
  await till.untilConnected();
  await untilMetersRead();
  await payFill(till, await fillUp(till, 4, '8.00'));
  const shift = await till.shiftReports.closeShift(0);
  expect(meterAt(shift, 3)).toMatchObject({ opening: null, recorded: 500, difference: null });
  expect(meterAt(shift, 4)).toMatchObject({ recorded: 800, difference: 0 });
});

test('a controller that stays silent holds up the close for three seconds at most', async () => {
  rig.forecourt.link.stall();
  const closing = till.shiftReports.closeShift(10_000);
  await till.clock.advance(3000);
  expect(meterAt(await closing, 1)).toMatchObject({ closing: null, difference: null });
});
