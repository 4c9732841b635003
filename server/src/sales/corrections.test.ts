import { randomUUID } from 'node:crypto';
import { addAccount, addCoupon, addCustomer, addStation, addTill } from '@/test/server/builders';
import { inspect, refused } from '@/test/server/inspect';
import { lineOf, lossOf, refundOf, returnOf, saleOf, voidOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';

const server = useServer();
const stored = inspect(server);
let station, till, fuel, goods, supervisor;
beforeEach(async () => {
  station = await addStation(server);
  ({ till, fuel, goods } = station);
  supervisor = station.supervisor.actor;
});

async function sell(options) {
  const sale = saleOf(till, { lines: [lineOf(goods, 400)], ...options });
  expect(await till.push('sale', sale)).toMatchObject({ status: 200 });
  return sale;
}
const inMinutes = minutes => new Date(Date.now() + minutes * 60_000).toISOString();

describe('a void', () => {
  test('gives back redeemed points and takes back earned ones', async () => {
    const customer = await addCustomer(server, { points: 10_000 });
    const sale = await sell({ customer, points: 2000 });
    expect(await stored.points(customer)).toBe(8002);
    expect((await till.push('void', voidOf(sale, supervisor))).body).toMatchObject({ customerRevision: 3 });
    expect(await stored.points(customer)).toBe(10_000);
  });

  test('reverses the charge, the litres and the coupon once, however many tills send one', async () => {
    const account = await addAccount(server, { balance: 10_000, dailyVolumeLimit: 5000, allowedProductIds: [fuel.id] });
    const coupon = await addCoupon(server, station.id);
    const sale = await sell({ lines: [lineOf(fuel, 2250)], account, coupons: [coupon] });
    expect(await stored.balance(account)).toBe(6000);

    const replies = await Promise.all(
      [till, till, await addTill(server, station)].map(each => each.push('void', voidOf(sale, supervisor)))
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await till.get(`/accounts/${account.id}/available`)).body).toMatchObject({ amount: 10_000, volume: 5000 });
    expect(await stored.couponUser(coupon)).toBeNull();
    expect(await server.query('select action from audit_entry where subject_id = $1', sale.id)).toEqual([{ action: 'sale.voided' }]);
  });

  test("is refused from a cashier, another station's supervisor, another station's till and another shift", async () => {
    const [sale, other] = [await sell({}), await addStation(server)];
    expect(await till.push('void', voidOf(sale, station.cashier.actor))).toMatchObject(refused(422, 'approverNotAllowed'));
    expect(await till.push('void', voidOf(sale, other.supervisor.actor))).toMatchObject(refused(422, 'approverNotAllowed'));
    expect(await other.till.push('void', voidOf(sale, other.supervisor.actor))).toMatchObject(refused(409, 'saleNotFound'));
    expect(await till.push('void', voidOf(sale, supervisor, { shiftId: randomUUID() }))).toMatchObject(refused(422, 'voidOutsideShift'));
    expect(await stored.sales(till)).toMatchObject([{ voided: false }]);
  });

  test('stands when its supervisor has been deactivated, and is flagged if that came first', async () => {
    const [before, after] = [await sell({}), await sell({})];
    await server.query('update employee set active = false where id = $1', supervisor.id);
    await till.push('void', voidOf(before, supervisor, { at: inMinutes(-5) }));
    await till.push('void', voidOf(after, supervisor, { at: inMinutes(5) }));
    expect(await stored.sales(till)).toMatchObject([{ voided: true }, { voided: true }]);
    expect(await stored.openFlags(till)).toEqual([{ kind: 'approverRemoved', details: { name: supervisor.name } }]);
  });

  test('by a supervisor who is now a cashier stands only if it came before the change', async () => {
    const sale = await sell({});
    await server.query(`update employee set role = 'cashier' where id = $1`, supervisor.id);
    expect(await till.push('void', voidOf(sale, supervisor, { at: inMinutes(5) }))).toMatchObject({ status: 422 });
    expect(await till.push('void', voidOf(sale, supervisor, { at: inMinutes(-5) }))).toMatchObject({ status: 200 });
  });
});

describe('a return', () => {
  test('credits the account and moves the points', async () => {
    const customer = await addCustomer(server, { points: 2000 });
    const account = await addAccount(server, { customerId: customer.id, balance: 10_000, allowedProductIds: [goods.id] });
    const sale = await sell({ customer, account, points: 2000 });
    expect((await till.push('return', returnOf(till, sale, supervisor, { quantity: 200 }))).body).toMatchObject({
      customerRevision: 3,
      accountRevision: 3,
    });
    expect([await stored.points(customer), await stored.balance(account)]).toEqual([1001, 9000]);
  });

  test('never exceeds the sale, not from two tills at once and not when the loss is accepted', async () => {
    const account = await addAccount(server, { balance: 10_000, allowedProductIds: [goods.id] });
    const sale = await sell({ account });
    const tills = [till, await addTill(server, station)];
    const items = tills.map(each => each.item('return', returnOf(each, sale, supervisor, { quantity: 300 })));
    const replies = await Promise.all(tills.map((each, index) => each.post('/sync/outbox', items[index])));
    expect(replies.map(({ body }) => body.code).sort()).toEqual(['returnExceedsSale', undefined]);

    const loser = replies.findIndex(({ status }) => status === 409);
    expect((await tills[loser].push('lossAcceptance', lossOf(items[loser], supervisor))).body).toMatchObject({ accountRevision: null });
    expect(await stored.balance(account)).toBe(9000);
  });

  test('is refused for fuel, for points or money that the sale never had, and for sums that differ', async () => {
    const sale = await sell({ lines: [lineOf(fuel, 1000), lineOf(goods)], customer: await addCustomer(server) });
    const sound = returnOf(till, sale, supervisor);
    const toAccount = { ...refundOf(sale, 1000), method: 'clientAccount', accountId: (await addAccount(server)).id };
    const codeOf = async changes => (await till.push('return', { ...sound, ...changes })).body.code;
    expect(await codeOf({ lines: [{ ...sound.lines[0], lineId: sale.lines[0].id }] })).toBe('returnExceedsSale');
    expect(await codeOf({ lines: [...sound.lines, ...sound.lines] })).toBe('sumsWrong');
    expect(await codeOf({ total: 0, refunds: [], pointsRestored: 1000 })).toBe('sumsWrong');
    expect(await codeOf({ refunds: [toAccount] })).toBe('sumsWrong');
    expect(await codeOf({ refunds: [refundOf(sale, 1001)] })).toBe('sumsWrong');
  });

  test('and a void exclude each other', async () => {
    const [returned, voided] = [await sell({}), await sell({})];
    await till.push('return', returnOf(till, returned, supervisor));
    await till.push('void', voidOf(voided, supervisor));
    expect(await till.push('void', voidOf(returned, supervisor))).toMatchObject(refused(409, 'saleHasReturn'));
    expect(await till.push('return', returnOf(till, voided, supervisor))).toMatchObject(refused(409, 'saleVoided'));
  });
});
