import { ACCOUNTS, COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { eventually } from '@/test/eventually';
import { rowsOn } from '@/test/receipts';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const MISTAKE = { reason: 'Rung up by mistake', fuel: 'ringUp' };

let till;
beforeEach(async () => {
  till = await rig.addTill({ as: 'supervisor' });
});

const cardOf = ({ id }) => till.db.read(reader => till.balances.card(reader, id));
const pointsOf = async customer => (await cardOf(customer)).customer.pointsBalance;
const entities = () => till.disk.db.all('SELECT entity FROM outbox ORDER BY seq').map(({ entity }) => entity);
const returnOne = (sale, returnsSeen) =>
  till.corrections.returnGoods(sale.id, { reason: 'Faulty', picks: { [sale.lines[0].id]: 100 }, returnsSeen });

/** The server has taken everything, and found nothing to flag. */
async function expectCleanSync() {
  till.internet.set(true);
  await till.sync.syncNow();
  await eventually(() => expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 }));
  expect(await rig.server.query('SELECT kind FROM flag')).toEqual([]);
}

test('a void gives back redeemed points and takes back earned ones, once, offline too', async () => {
  await till.attach(CUSTOMERS.saver.cardCode);
  till.internet.set(false);
  await till.addGoods('Breakdown kit');
  await till.cart.change({ type: 'pointsRequested', points: 10_000 });
  const sale = await till.payCash();
  expect(await pointsOf(CUSTOMERS.saver)).toBe(8002);

  const [first, second] = await Promise.allSettled([
    till.corrections.voidSale(sale.id, MISTAKE),
    till.corrections.voidSale(sale.id, MISTAKE),
  ]);
  expect(first.value.refunds).toMatchObject([{ method: 'cash', amount: 2000, state: 'given' }]);
  expect(second.reason.code).toBe('sales:refusal.alreadyVoided');
  expect(await pointsOf(CUSTOMERS.saver)).toBe(10_000);
  expect(rowsOn((await till.receipts.about(sale.id))[1])).toContain('Points balance | 10,000');
  expect(entities()).toEqual(['shift', 'sale', 'void']);

  await expectCleanSync();
  expect(await rig.server.query('SELECT points_balance FROM customer WHERE id = $1', CUSTOMERS.saver.id)).toEqual([
    { points_balance: 10_000 },
  ]);
});

test('a voided fleet fill frees the money, the litres and the coupon, and its fuel is paid again', async () => {
  await till.attach(CUSTOMERS.courier.cardCode);
  await till.fillUp({ pump: 3, nozzle: 3, withCart: true });
  await rig.pumps.pump(3).deliver('30.00');
  await till.cart.openFill((await till.untilPump(3, 'toPay')).sale.id);
  const { id } = await till.addCoupon(COUPONS.singleUse);
  await till.payment.pay(id, 4977, {
    method: 'account',
    accountId: ACCOUNTS.courier.id,
    amount: 4977,
    vehicle: { plate: 'VAN-207', odometer: null },
  });
  expect((await cardOf(CUSTOMERS.courier)).accounts).toMatchObject([{ balance: 45_023, volumeUsed: 3000 }]);

  await till.corrections.voidSale(id, MISTAKE);
  expect((await cardOf(CUSTOMERS.courier)).accounts).toMatchObject([{ balance: 50_000, volumeUsed: 0 }]);
  await expectCleanSync();
  await till.cart.openFill((await till.untilPump(3, 'toPay')).sale.id);
  await till.addCoupon(COUPONS.singleUse);
  expect(await till.payCash()).toMatchObject({ total: 4977, customerId: null, lines: [{ quantity: 3000 }] });

  await expectCleanSync();
  expect((await cardOf(CUSTOMERS.courier)).accounts).toMatchObject([{ balance: 50_000, volumeUsed: 0 }]);
});

test('whichever write fails, a void and its written-off fuel are stored together or not at all', async () => {
  const { id } = await till.prepay({ pump: 2, litres: '10.00' });
  await rig.pumps.pump(2).deliver();
  await eventually(() => expect(till.saleBook.open).toEqual([]));
  await expectCleanSync();
  till.internet.set(false);

  let failures = 0;
  for (let done = false; !done;) {
    let writes = 0;
    till.disk.beforeStatement = sql => {
      if (/^\s*(INSERT|REPLACE|COMMIT)/.test(sql) && writes++ === failures) throw new Error('The disk is full');
    };
    done = await till.corrections.voidSale(id, { ...MISTAKE, fuel: 'writeOff' }).then(Boolean, () => false);
    till.disk.beforeStatement = () => {};
    if (done) break;
    failures += 1;
    expect([entities(), (await till.saleHistory.details(id)).sale.state]).toEqual([['shift', 'sale'], 'completed']);
  }

  expect(failures).toBeGreaterThan(6);
  expect(await till.saleHistory.list('', 10)).toMatchObject([
    { receiptNumber: expect.stringMatching(/-000002$/), writeOffKind: 'voidedFuel', total: 1799 },
    { state: 'voided', syncState: 'pending' },
  ]);
  await expectCleanSync();
});

test('a card refund waits through a restart, and nothing changes until the terminal has approved it', async () => {
  const { id } = await till.addGoods('Jump leads');
  await till.payment.pay(id, 2000, { method: 'card', amount: 1500 });
  await till.payment.approveCard(id, 'A1');
  await till.payCash();

  expect(await till.corrections.voidSale(id, MISTAKE)).toBeNull();
  await till.corrections.declineCard();
  await expect(till.corrections.approveCard('R1')).rejects.toThrow('noRefundWaiting');
  await till.corrections.voidSale(id, MISTAKE);
  await till.restart('supervisor');
  expect(till.closeBlockers.list()).toEqual([{ kind: 'cardRefund', amount: 1500, saleId: id, correction: 'void' }]);
  await expect(till.corrections.voidSale(id, MISTAKE)).rejects.toThrow('refundWaiting');
  await expect(till.corrections.approveCard('4111 1111 1111 1111')).rejects.toThrow('approvalCodeInvalid');
  expect(entities()).toEqual(['shift', 'sale']);

  expect((await till.corrections.approveCard('R1')).refunds).toMatchObject([
    { method: 'card', amount: 1500, approvalCode: 'R1', state: 'given' },
    { method: 'cash', amount: 500, approvalCode: null, state: 'given' },
  ]);
  expect(till.closeBlockers.list()).toEqual([]);
  await expectCleanSync();
});

test('a void needs a supervisor, a reason, a settled sale and its open shift', async () => {
  const sale = await till.sellGoods('Coffee');
  await expect(till.corrections.voidSale(sale.id, { ...MISTAKE, reason: '  ' })).rejects.toThrow('reasonNeeded');
  await expect(till.corrections.voidSale((await till.addGoods('Tea')).id, MISTAKE)).rejects.toThrow('notSettled');
  await till.cart.clear();
  await till.actAs('cashier');
  await expect(till.corrections.voidSale(sale.id, MISTAKE)).rejects.toThrow('supervisorNeeded');
  await expect(returnOne(sale, 0)).rejects.toThrow('supervisorNeeded');
  await till.actAs('supervisor');
  await till.shiftReports.closeShift(10_250);
  await till.shifts.open(0);
  await expect(till.corrections.voidSale(sale.id, MISTAKE)).rejects.toThrow('earlierShift');
  expect(entities()).not.toContain('void');
});

test('goods come back once, also in a later shift, and a sale with a return cannot be voided', async () => {
  await till.attach(CUSTOMERS.gold.cardCode);
  const sale = await till.sellGoods('Jump leads', 'Jump leads');
  const taps = await Promise.allSettled([returnOne(sale, 0), returnOne(sale, 0)]);
  expect(taps.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  await expect(till.corrections.voidSale(sale.id, MISTAKE)).rejects.toThrow('hasReturn');
  expect((await till.shiftReports.closeShift(0)).expectedCash).toBe(11_900);

  await till.shifts.open(5000);
  await returnOne(sale, 1);
  await expect(returnOne(sale, 2)).rejects.toThrow('alreadyReturned');
  expect(await till.shiftReports.closeShift(0)).toMatchObject({ expectedCash: 3100, report: { takings: -1900, tax: [{ amount: -330 }] } });
  await expectCleanSync();
  expect(await pointsOf(CUSTOMERS.gold)).toBe(CUSTOMERS.gold.points);
});

test('the list has this shift, newest first, and a search finds earlier receipts with or without their zeros', async () => {
  const first = await till.sellGoods('Coffee');
  await till.shiftReports.closeShift(0);
  await till.shifts.open(0);
  for (let count = 0; count < 9; count += 1) await till.sellGoods('Tea');
  await expectCleanSync();
  till.internet.set(false);
  await till.sellGoods('Latte', 'Croissant');
  const counters = async search => (await till.saleHistory.list(search, 50)).map(({ receiptNumber }) => Number(receiptNumber.slice(-6)));

  expect(await till.saleHistory.list('', 2)).toMatchObject([
    { firstLine: 'Latte', lineCount: 2, total: 520, payMethod: 'cash', syncState: 'pending' },
    { firstLine: 'Tea', syncState: 'synced' },
  ]);
  expect(await counters('')).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  expect(await counters('00001')).toEqual([1, 11, 10]);
  expect(await counters(` ${first.receiptNumber.prefix.toLowerCase()}-1 `)).toEqual([1]);
  expect(await counters('%')).toEqual([]);
});
