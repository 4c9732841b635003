import { randomUUID } from 'node:crypto';
import { eventually } from '@/test/eventually';
import { addAccount, addCoupon, addCustomer, addRule, addStation } from '@/test/server/builders';
import { addBulk, bulkId } from '@/test/server/bulk';
import { clientOf } from '@/test/server/client';
import { startDatabaseProxy } from '@/test/server/databaseProxy';
import { lineOf, returnOf, saleOf, voidOf } from '@/test/server/records';
import { startServer } from '@/test/server/startServer';
import { useServer } from '@/test/server/useServer';

const database = useServer({ DATABASE_POOL_SIZE: '1' });
const succeeds = async reply => expect(await reply).toMatchObject({ status: 200 });

async function withServer(DATABASE_URL, work) {
  const server = await startServer({ DATABASE_URL, DATABASE_POOL_SIZE: '1' });
  return work(server).finally(server.close);
}

/** A sale that redeems and earns points, under a rule, with a single-use coupon, on an account. */
async function fullSale(server, { id, till, fuel, goods }) {
  const customer = await addCustomer(server, { points: 500 });
  const account = await addAccount(server, { customerId: customer.id, balance: 100_000, allowedProductIds: [fuel.id, goods.id] });
  const terms = { rules: [await addRule(server, id)], coupons: [await addCoupon(server, id)], points: 500 };
  return saleOf(till, { lines: [lineOf(fuel, 4000), lineOf(goods)], customer, account, ...terms });
}

test('round trips to the database, authentication included', async () => {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  await withServer(proxy.url, async server => {
    const station = await addStation(server);
    const { till, fuel } = station;
    const earning = saleOf(till, {
      lines: [lineOf(fuel, 4000)],
      customer: await addCustomer(server),
      rules: [await addRule(server, station.id)],
    });
    const spending = await fullSale(server, station);

    expect(await proxy.roundTripsOf(() => succeeds(till.push('sale', earning)))).toBe(3);
    expect(await proxy.roundTripsOf(() => succeeds(till.push('sale', spending)))).toBe(8);
    expect(await proxy.roundTripsOf(() => succeeds(till.get('/sync/catalogue?since=2100-01-01T00:00:00Z')))).toBe(3);
  }).finally(proxy.close);
});

test('no hot path reads through a large table', async () => {
  /** A connection reports what it has read when it ends. */
  async function rowsRead() {
    const others = `select from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;
    await eventually(async () => expect(await database.query(others)).toEqual([]));
    const tables =
      await database.query(`select relname, seq_tup_read + (select sum(idx_tup_read)::bigint from pg_stat_user_indexes where relid = t.relid) as read
      from pg_stat_user_tables as t where n_tup_ins >= 2000`);
    return Object.fromEntries(tables.map(({ relname, read }) => [relname, read]));
  }

  const station = await withServer(database.databaseUrl, async server => {
    const added = await addStation(server);
    await addBulk(server, added.id, { customers: 20_000, products: 4000, coupons: 4000, sales: 4000 });
    await server.query(`insert into hold select gen_random_uuid(), 'elsewhere', 'c' || n, 1, 'a' || n, 1, 1, current_date, array['K' || n], now() + interval '1 hour'
      from generate_series(1, 4000) as n; analyze hold`);
    return added;
  });
  const before = await rowsRead();

  await withServer(database.databaseUrl, async server => {
    const till = clientOf(server, station.till);
    const push = (entity, payload) => succeeds(till.post('/sync/outbox', station.till.item(entity, payload)));
    // PostgreSQL may change to a generic plan on a statement's sixth run.
    for (let round = 0; round < 8; round += 1) {
      const since = new Date().toISOString();
      const sale = await fullSale(server, station);
      const { customerId, couponCodes, accountId, accountUse } = sale;
      const account = { id: accountId, amount: sale.total, volume: 4000, day: accountUse.day, productIds: [] };
      for (const path of ['/customers/by-code/12030000010', '/coupons/K7', `/accounts/${bulkId('account', 10)}/available`])
        await succeeds(till.get(path));
      await succeeds(till.put(`/holds/${sale.id}`, { customerId, points: 500, account, couponCodes }));
      await push('sale', sale);
      await push(
        ...(round % 2
          ? ['void', voidOf(sale, station.supervisor.actor)]
          : ['return', returnOf(station.till, sale, station.supervisor.actor)])
      );
      await succeeds(till.delete(`/holds/${randomUUID()}`));
      await succeeds(till.get(`/sync/catalogue?since=${since}`));
    }
    await succeeds(clientOf(server, station.supervisor).get(`/shifts/${station.till.shiftId}/totals`));
  });

  const after = await rowsRead();
  expect(after.customer).toBeGreaterThan(before.customer);
  expect(Object.keys(after).filter(table => after[table] - before[table] > 1000)).toEqual([]);
});
