import { execFileSync } from 'node:child_process';
import { cataloguePageSchema } from '@pumpside/domain/api/pull';
import { createDatabase, dropDatabase } from '@/dev/database';
import { eventually } from '@/test/eventually';
import { addAccount, addCoupon, addCustomer, addRule, addStation } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { inspect, refused } from '@/test/server/inspect';
import { lineOf, saleOf } from '@/test/server/records';
import { startServer, testDatabaseName } from '@/test/server/startServer';
import { useServer } from '@/test/server/useServer';
import { addProducts, addToRange } from '../catalogue/addProducts';
import { transaction } from '../database/connect';

const server = useServer();
let station, till;
beforeEach(async () => {
  station = await addStation(server);
  till = station.till;
});

/** Every page of one pull, with its records joined. */
async function pull({ from = till, ...query } = {}) {
  const pages = [];
  do {
    const { body } = await from.get(
      `/sync/catalogue?${new URLSearchParams({ ...query, ...(pages.length > 0 && { page: pages.at(-1).nextPage }) })}`
    );
    expect(cataloguePageSchema.parse(body)).toEqual(body);
    pages.push(body);
  } while (pages.at(-1).nextPage);
  const sections = ['discountRules', 'products', 'coupons', 'accounts', 'customers'].map(name => [name, pages.flatMap(page => page[name])]);
  return { ...pages.at(-1), ...Object.fromEntries(sections), pages, records: sections.flatMap(([, records]) => records) };
}

/** A `since` with nothing new. The one before it may repeat what was written in its own millisecond. */
async function caughtUp() {
  let since;
  await eventually(async () => expect((await pull({ since: (since = (await pull()).nextSince) })).records).toEqual([]));
  return since;
}

test('60 products with one timestamp, pages of 25 and one late commit give 61', async () => {
  await server.query(
    `insert into product (id, owner_station_id, name, kind, unit, search_key) select 'p' || n, $1, 'P', 'goods', 'piece', 'p' from generate_series(1, 60) n`,
    station.id
  );
  await server.query(
    `insert into price (station_id, product_id, price) select $1, 'p' || n, 1000 from generate_series(1, 60) n`,
    station.id
  );
  const since = await caughtUp();
  await server.query(
    `insert into station_product (station_id, product_id, updated_at) select $1, 'p' || n, now() from generate_series(1, 60) n`,
    station.id
  );

  const first = await transaction(server.db, async tx => {
    await addProducts(tx, { stationId: station.id, actor: null }, [{ name: 'Late', price: 1000 }]);
    return pull({ since, limit: 25 });
  });
  const second = await pull({ since: first.nextSince, limit: 25 });
  expect(first.pages.map(({ products }) => products.length)).toEqual([25, 25, 10]);
  expect(new Set([...first.products, ...second.products].map(({ id }) => id)).size).toBe(61);
});

test('any page size gives the same records, and never a name or an e-mail address', async () => {
  const customer = await addCustomer(server, { name: 'Secretive Sample', email: 'secretive@customers.example' });
  await Promise.all([addAccount(server, { customerId: customer.id }), addCoupon(server, station.id), addRule(server, station.id)]);
  const whole = await pull();
  for (const limit of [1, 2, 5]) expect(await pull({ limit })).toMatchObject({ records: whole.records, total: whole.records.length });
  expect(whole.customers).toContainEqual(expect.objectContaining({ id: customer.id, initials: 'SS' }));
  expect(JSON.stringify(whole)).not.toMatch(/secretive/i);
});

test("a station gets its own staff, rules and prices, and a shared product's new name", async () => {
  const other = await addStation(server);
  await addRule(server, other.id);
  await transaction(server.db, tx => addToRange(tx, { stationId: station.id, actor: null }, [{ id: other.goods.id, price: 12_000 }]));
  const { employees, discountRules, products } = await pull();
  expect([employees.length, discountRules.length, products.length]).toEqual([3, 0, 3]);

  const since = await caughtUp();
  await server.query(`update product set name = 'Renamed' where id = $1`, other.goods.id);
  expect((await pull({ since })).products).toMatchObject([{ name: 'Renamed', price: 12_000 }]);
  expect((await pull({ since, from: other.till })).products).toMatchObject([{ name: 'Renamed', price: 10_000 }]);
});

test('a price is sent when it is set, scheduled or cancelled, and again when it begins', async () => {
  const { id } = station.fuel;
  const after = async (sql, ...values) => {
    const since = await caughtUp();
    await server.query(sql, id, ...values);
    return (await pull({ since })).products;
  };
  const schedule = 'insert into price (product_id, station_id, price, valid_from) values ($1, $2, $3, $4)';
  const from = '2099-01-01T06:00:00.000Z';
  expect(await after('insert into price (product_id, station_id, price) values ($1, $2, 2100)', station.id)).toMatchObject([
    { price: 2100, priceChanges: [] },
  ]);
  expect(await after(schedule, station.id, 2200, from)).toMatchObject([{ price: 2100, priceChanges: [{ from, price: 2200 }] }]);
  expect(await after('update price set cancelled_at = now() where product_id = $1 and price = 2200')).toMatchObject([
    { price: 2100, priceChanges: [] },
  ]);

  const soon = new Date(Date.now() + 300).toISOString();
  await server.query(schedule, id, station.id, 2300, soon);
  await eventually(async () => expect((await pull({ since: soon })).products).toMatchObject([{ price: 2300, priceChanges: [] }]));
});

test('after a sale, the pull brings just what it changed, at the revisions that its reply named', async () => {
  const customer = await addCustomer(server);
  const [account, coupon] = [await addAccount(server, { balance: 10_000 }), await addCoupon(server, station.id)];
  const since = await caughtUp();
  const sale = saleOf(till, { lines: [lineOf(station.fuel, 2000)], customer, account, coupons: [coupon] });
  const { body } = await till.push('sale', sale);
  expect((await pull({ since })).records).toMatchObject([
    { code: coupon.code, usedAt: sale.settledAt },
    { id: account.id, balance: 6500, revision: body.accountRevision },
    { id: customer.id, pointsBalance: 3, revision: body.customerRevision },
  ]);
});

test.each(['since=yesterday', 'since=0000-01-01T00:00:00Z', 'page=nonsense', 'limit=0', 'limit=999999'])('%s is refused', async query => {
  expect(await till.get(`/sync/catalogue?${query}`)).toMatchObject(refused(400, 'invalidRequest'));
});

test('a restored dump has a new epoch, tells a till what it lacks, and takes that again', async () => {
  const customer = await addCustomer(server);
  const [kept, lost] = [1, 2].map(() => till.item('sale', saleOf(till, { lines: [lineOf(station.goods)], customer })));
  await till.post('/sync/outbox', kept);
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl], { maxBuffer: Infinity });
  await till.post('/sync/outbox', lost);
  const { epoch } = await pull();

  const name = testDatabaseName();
  const DATABASE_URL = await createDatabase(name);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', DATABASE_URL], { input: dump });
  const restored = await startServer({ DATABASE_URL });
  try {
    const from = clientOf(restored, till);
    expect(await pull({ from })).toMatchObject({ itemsReceived: 1, epoch: expect.not.stringMatching(epoch) });
    expect((await from.get('/sync/received')).body.runs).toEqual([{ from: 1, to: 1 }]);
    for (const item of [kept, lost]) await from.post('/sync/outbox', item);
    expect([await inspect(restored).points(customer), (await pull()).epoch]).toEqual([2, epoch]);
  } finally {
    await restored.close();
    await dropDatabase(name);
  }
});
