import { randomUUID } from 'node:crypto';
import { expectedCash } from '@pumpside/domain/counter/shiftTotals';
import { addAccount, addCustomer, addRule, addStation } from '@/test/server/builders';
import { inspect, refused } from '@/test/server/inspect';
import { cashMovementOf, lineOf, refundOf, returnOf, saleOf, shiftOf, topUpOf, voidOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';

const server = useServer();
const stored = inspect(server);
let station, till, supervisor;
beforeEach(async () => {
  station = await addStation(server);
  till = station.till;
  supervisor = station.supervisor.actor;
});

const closed = (shift, closedBy = supervisor) => ({
  ...shift,
  state: 'closed',
  closedAt: new Date().toISOString(),
  closedBy,
  countedCash: 13_000,
});
const totalsOf = async id => (await station.supervisor.get(`/shifts/${id}/totals`)).body;

test('offline sales stay in the shift that made them', async () => {
  const [first, second] = [shiftOf(till), shiftOf(till, { id: randomUUID() })];
  await till.push('shift', first);
  await till.push('shift', closed(first));
  await till.push('shift', second);
  for (let count = 0; count < 3; count += 1) await till.push('sale', saleOf(till, { lines: [lineOf(station.goods)] }));

  const totals = [await totalsOf(first.id), await totalsOf(second.id)];
  expect(totals).toMatchObject([{ sales: { count: 3, amount: 3000 } }, { sales: { count: 0 } }]);
  expect(totals.map(each => expectedCash(10_000, each))).toEqual([13_000, 10_000]);
});

test("only its station's supervisor closes a shift, and it then stays closed", async () => {
  const [shift, other] = [shiftOf(till), await addStation(server)];
  expect(await till.push('shift', closed(shift, station.cashier.actor))).toMatchObject(refused(422, 'approverNotAllowed'));
  expect(await till.push('shift', closed(shift, null))).toMatchObject(refused(422, 'invalidPayload'));
  expect(await other.till.push('shift', shift)).toMatchObject(refused(422, 'otherStation'));
  await till.push('shift', closed(shift));
  await till.push('shift', shift);
  expect(await server.query('select state, counted_cash from shift where id = $1', shift.id)).toEqual([
    { state: 'closed', counted_cash: 13_000 },
  ]);
  expect(await other.supervisor.get(`/shifts/${shift.id}/totals`)).toMatchObject({ status: 404 });
});

test('a top-up of an unknown or blocked account is recorded and flagged, since its money is in the drawer', async () => {
  const blocked = await addAccount(server, { blocked: true });
  expect((await till.push('topUp', topUpOf(till, blocked, 5000))).body).toMatchObject({ accountRevision: 1 });
  expect((await till.push('topUp', topUpOf(till, { id: 'none' }, 5000))).body).toMatchObject({ accountRevision: null });
  expect(await stored.openFlags(till)).toMatchObject([{ kind: 'accountBlocked' }, { kind: 'unknownTerms' }]);
});

test("a whole day's totals", async () => {
  const { fuel, goods } = station;
  const account = await addAccount(server, { balance: 10_000, allowedProductIds: [fuel.id] });
  const customer = await addCustomer(server, { points: 600 });
  const prepaid = state => {
    const sale = saleOf(till, { lines: [lineOf(fuel, 1920)], settlement: state === 'given' ? 'paid' : 'refundUnclaimed' });
    return { ...sale, payments: [{ ...sale.payments[0], amount: 5000, cashGiven: 5000 }], refunds: [refundOf(sale, 1160, state)] };
  };
  const [voided, returned] = [saleOf(till, { lines: [lineOf(goods)] }), saleOf(till, { lines: [lineOf(goods, 200)] })];
  const writeOff = { kind: 'driveOff', amount: 3000, plate: null, note: '', approvedBy: supervisor };
  const day = [
    ['shift', shiftOf(till)],
    ['sale', voided],
    ['sale', returned],
    ['sale', prepaid('given')],
    ['sale', prepaid('unclaimed')],
    [
      'sale',
      saleOf(till, { lines: [lineOf(fuel, 4000)], customer, points: 600, method: 'card', rules: [await addRule(server, station.id)] }),
    ],
    ['sale', saleOf(till, { lines: [lineOf(fuel, 2000)], account })],
    ['sale', saleOf(till, { lines: [lineOf(fuel, 1500)], payments: [], payMethod: null, writeOff, settlement: 'writtenOff' })],
    ['void', voidOf(voided, supervisor)],
    ['return', returnOf(till, returned, supervisor)],
    ['topUp', topUpOf(till, account, 2500)],
    ['cashMovement', cashMovementOf(till, 'safeDrop', 5000)],
    ['cashMovement', cashMovementOf(till, 'paidIn', 300)],
    ['cashMovement', cashMovementOf(till, 'paidOut', 120)],
  ];
  for (const [entity, payload] of day) expect(await till.push(entity, payload)).toMatchObject({ status: 200 });

  const totals = await totalsOf(till.shiftId);
  expect(totals).toMatchObject({
    sales: { count: 5, amount: 20_680 },
    methods: { cash: 8680, card: 7000, clientAccount: 0, commercialAccount: 4000 },
    grades: [{ productId: fuel.id, volume: 9840, amount: 19_280, volumeWrittenOff: 1500 }],
    points: { earned: 7, redeemed: 600 },
    voids: { count: 1, amount: 1000 },
    returns: { count: 1, amount: 1000 },
    topUps: { count: 1, amount: 2500 },
  });
  expect(expectedCash(10_000, totals)).toBe(17_520);
  expect(await stored.balance(account)).toBe(8500);
});
