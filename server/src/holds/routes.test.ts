import { randomUUID } from 'node:crypto';
import { dayIn } from '@pumpside/domain/days';
import { MIDDAY_ZONE } from '@/test/middayZone';
import { addAccount, addCoupon, addCustomer, addStation, addTill } from '@/test/server/builders';
import { inspect, refused } from '@/test/server/inspect';
import { lineOf, saleOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';
import { deleteExpired } from '../sweep';

const server = useServer({ DATABASE_POOL_SIZE: '8' });
const stored = inspect(server);
const DAY = '2026-07-01';
let here, there, tills;
beforeAll(async () => {
  [here, there] = [await addStation(server), await addStation(server)];
  tills = await Promise.all([here, there, here, there, here, there, here, there].map(station => addTill(server, station)));
});

const hold = (request, saleId = randomUUID(), till = here.till) =>
  till.put(`/holds/${saleId}`, { customerId: null, points: 0, account: null, couponCodes: [], ...request });
const on = ({ id }, amount, volume = 0, day = DAY) => ({ account: { id, amount, volume, day, productIds: [here.fuel.id] } });
const addFleet = values => addAccount(server, { allowedProductIds: [here.fuel.id], ...values });
const fill = (centilitres, options) => saleOf(here.till, { lines: [lineOf(here.fuel, centilitres)], ...options });
const available = async ({ id }) => (await here.till.get(`/accounts/${id}/available`)).body;

describe('50 holds at once from two stations never grant more than there is', () => {
  async function outcomes(requestOf) {
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, index) => hold(requestOf(index), randomUUID(), tills[index % tills.length]))
    );
    return replies.reduce((counts, { body: { code = 'granted' } }) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});
  }

  test('of a balance and its credit', async () => {
    const account = await addFleet({ balance: 10_000, creditLimit: 2500 });
    expect(await outcomes(() => on(account, 1000))).toEqual({ granted: 12, notEnoughFunds: 38 });
  });

  test('of a daily limit', async () => {
    const account = await addFleet({ balance: 1_000_000, dailyVolumeLimit: 5000 });
    expect(await outcomes(() => on(account, 100, 700))).toEqual({ granted: 7, dailyLimitReached: 43 });
  });

  test('of points', async () => {
    const { id } = await addCustomer(server, { points: 1000 });
    expect(await outcomes(() => ({ customerId: id, points: 90 }))).toEqual({ granted: 11, notEnoughPoints: 39 });
  });

  test('of single-use coupons, in whichever order they are asked for', async () => {
    const codes = [(await addCoupon(server, here.id)).code, (await addCoupon(server, here.id)).code];
    expect(await outcomes(index => ({ couponCodes: index % 2 ? codes : [...codes].reverse() }))).toEqual({ granted: 1, couponUsed: 49 });
  });
});

test('each refusal says why, and holds nothing', async () => {
  const customer = await addCustomer(server, { points: 100 });
  const blocked = await addCustomer(server, { blocked: true });
  const account = await addFleet({ balance: 5000, dailyVolumeLimit: 0 });
  const used = await addCoupon(server, here.id, { usedAt: '2026-01-01T00:00:00Z' });

  expect(await hold({ customerId: blocked.id })).toMatchObject(refused(409, 'customerBlocked'));
  expect(await hold(on(await addFleet({ customerId: blocked.id }), 0))).toMatchObject(refused(409, 'customerBlocked'));
  expect(await hold(on(await addFleet({ blocked: true }), 0))).toMatchObject(refused(409, 'accountBlocked'));
  expect(await hold(on(await addAccount(server), 0))).toMatchObject(refused(409, 'productNotAllowed'));
  expect(await hold({ customerId: customer.id, points: 101 })).toMatchObject(refused(409, 'notEnoughPoints', { available: 100 }));
  expect(await hold(on(account, 5001))).toMatchObject(refused(409, 'notEnoughFunds', { available: 5000 }));
  expect(await hold(on(account, 1, 1))).toMatchObject(refused(409, 'dailyLimitReached', { available: 0 }));
  expect(await hold({ ...on(account, 5000), couponCodes: [used.code] })).toMatchObject(refused(409, 'couponUsed', { code: used.code }));
  expect(await hold(on({ id: 'none' }, 1))).toMatchObject(refused(404, 'notFound'));
  expect(await available(account)).toMatchObject({ amount: 5000, volume: 0 });
});

test('a hold is replaced, freed by its own station only, and runs out', async () => {
  const [account, saleId] = [await addFleet({ balance: 10_000 }), randomUUID()];
  await hold(on(account, 8000), saleId);
  const { body } = await hold(on(account, 9000), saleId);
  expect(Math.round((Date.parse(body.expiresAt) - Date.now()) / 60_000)).toBe(30);

  expect(await hold(on(account, 1), saleId, there.till)).toMatchObject(refused(403, 'otherStation'));
  await there.till.delete(`/holds/${saleId}`);
  expect(await available(account)).toMatchObject({ amount: 1000, volume: null });
  await here.till.delete(`/holds/${saleId}`);
  expect(await available(account)).toMatchObject({ amount: 10_000 });

  await hold(on(account, 9000), saleId);
  await server.query(`update hold set expires_at = now() - interval '1 second' where sale_id = $1`, saleId);
  expect(await hold(on(account, 9000))).toMatchObject({ status: 200 });
  expect(await hold(on(account, 9000), saleId)).toMatchObject(refused(409, 'notEnoughFunds'));
  await deleteExpired(server.db);
  expect(await server.query('select from hold where account_id = $1', account.id)).toHaveLength(1);
});

test('a hold is renewed, but not raised, after an offline sale has spent its money', async () => {
  const [account, saleId] = [await addFleet({ balance: 10_000 }), randomUUID()];
  await hold(on(account, 8000), saleId);
  await here.till.push('sale', fill(4000, { account }));
  expect([await hold(on(account, 8000), saleId), await hold(on(account, 8001), saleId)]).toMatchObject([{ status: 200 }, { status: 409 }]);
});

test('a pushed sale takes what it used and frees the rest, whenever a renewal arrives', async () => {
  const account = await addFleet({ balance: 100_000 });
  for (let round = 0; round < 10; round += 1) {
    const sale = fill(1000, { account, ...(round === 0 && { subtotal: 1 }) });
    const renew = () => hold(on(account, 8000), sale.id);
    await renew();
    await Promise.all([renew(), here.till.push('sale', sale), renew()]);
    expect(await renew()).toMatchObject({ status: 200 });
  }
  expect(await available(account)).toMatchObject({ amount: 82_000 });
  expect(await server.query('select from hold where account_id = $1', account.id)).toEqual([]);
});

test('a sale that holds a coupon keeps it against an offline sale that is pushed first', async () => {
  const [coupon, reusable] = [await addCoupon(server, here.id), await addCoupon(server, here.id, { singleUse: false })];
  const honest = fill(1000, { coupons: [coupon, reusable] });
  await hold({ couponCodes: honest.couponCodes }, honest.id);

  expect(await hold({ couponCodes: [reusable.code] })).toMatchObject({ status: 200 });
  expect(await there.till.push('sale', saleOf(there.till, { lines: [lineOf(there.goods)], coupons: [coupon] }))).toMatchObject(
    refused(409, 'couponUsed')
  );
  expect(await here.till.push('sale', honest)).toMatchObject({ status: 200 });
  expect(await stored.couponUser(coupon)).toBe(honest.id);
});

test('with 30 of 50 L used at 10:00 in Chicago, 20 L are left at 23:30 and 50 L at midnight', async () => {
  const timeZone = 'America/Chicago';
  const account = await addFleet({ balance: 100_000, dailyVolumeLimit: 5000, timeZone });
  await here.till.push('sale', fill(3000, { account, at: '2026-07-01T15:00:00.000Z' }));
  const leftAt = async at => (await hold(on(account, 1, 9999, dayIn(timeZone, at)))).body.details.available;
  expect([await leftAt('2026-07-02T04:30:00Z'), await leftAt('2026-07-02T05:00:00Z')]).toEqual([2000, 5000]);
});

test("availability takes off today's litres and every station's holds, by the account's own day", async () => {
  const account = await addFleet({
    balance: 10_000,
    creditLimit: 5000,
    dailyVolumeLimit: 5000,
    timeZone: MIDDAY_ZONE,
  });
  const today = dayIn(account.timeZone, new Date().toISOString());
  await here.till.push('sale', fill(3000, { account }));
  await hold(on(account, 1000, 500, today), randomUUID(), there.till);
  expect(await available(account)).toMatchObject({
    amount: 8000,
    volume: 1500,
    account: { balance: 4000, volumeUsed: 3000, usageDay: today },
  });
});
