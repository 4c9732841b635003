import { eventually } from '@/test/eventually';
import { addAccount, addCoupon, addCustomer, addStation, addTill } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { startDatabaseProxy } from '@/test/server/databaseProxy';
import { inspect } from '@/test/server/inspect';
import { lineOf, saleOf } from '@/test/server/records';
import { startServerProcess } from '@/test/server/serverProcess';
import { startServer } from '@/test/server/startServer';
import { useServer } from '@/test/server/useServer';

const server = useServer();
const stored = inspect(server);
let station, customer, account;
beforeEach(async () => {
  station = await addStation(server);
  customer = await addCustomer(server);
  account = await addAccount(server, { customerId: customer.id, balance: 1_000_000, allowedProductIds: [station.fuel.id] });
});
const itemOf = (till, options) => till.item('sale', saleOf(till, { lines: [lineOf(station.fuel, 1250)], customer, ...options }));

test('cutting the database connection at each round trip of a push loses and doubles nothing', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const flaky = await startServer({ DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '1', LOG_LEVEL: 'silent' });
  const send = item => clientOf(flaky, station.till).post('/sync/outbox', item);
  const sent = [];
  try {
    await flaky.query('select 1');
    for (const optionsOf of [async () => ({}), async () => ({ account, coupons: [await addCoupon(server, station.id)] })]) {
      const next = async () => sent[sent.push(itemOf(station.till, await optionsOf())) - 1];
      const roundTrips = await proxy.roundTripsOf(async () => send(await next()));
      for (let nth = 1; nth <= roundTrips; nth += 1) {
        for (const lose of ['query', 'answer']) {
          const item = await next();
          proxy.cutAt(nth, lose);
          expect(await send(item)).toMatchObject({ status: 500, body: { code: 'serverError' } });
          expect(await send(item)).toMatchObject({ status: 200, body: { customerRevision: sent.length } });
        }
      }
    }
  } finally {
    await flaky.close();
    await proxy.close();
  }

  expect(await stored.sales(station.till)).toHaveLength(sent.length);
  expect(await stored.balance(account)).toBe(1_000_000 - 2000 * sent.filter(({ payload }) => payload.accountId).length);
  expect((await station.till.get('/sync/catalogue')).body.itemsReceived).toBe(sent.length);
  expect([await stored.disputes(station.till), await stored.openFlags(station.till)]).toEqual([[], []]);
});

test('of two server processes that get every item, one is killed and the other loses its connections: each sale is booked once', async () => {
  const env = {
    DATABASE_URL: `${server.databaseUrl}${server.databaseUrl.includes('?') ? '&' : '?'}application_name=doomed`,
    DATABASE_POOL_SIZE: '3',
  };
  const processes = await Promise.all([startServerProcess(env), startServerProcess(env)]);
  const tills = await Promise.all([1, 2, 3, 4].map(() => addTill(server, station)));
  const cutConnections = () =>
    server.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'doomed'`
    );
  const faults = { 20: cutConnections, 40: () => processes[0].stop('SIGKILL'), 60: cutConnections };
  let answered = 0;

  async function drain(till) {
    for (let count = 0; count < 25; count += 1) {
      const request = {
        method: 'POST',
        headers: { ...till.credentials, 'content-type': 'application/json' },
        body: JSON.stringify(itemOf(till, count % 2 ? { account } : {})),
      };
      const statusAt = ({ url }) =>
        fetch(`${url}/sync/outbox`, request)
          .then(async reply => (await reply.text(), reply.status))
          .catch(() => 0);
      await eventually(async () => expect(await Promise.all(processes.map(statusAt))).toContain(200));
      await faults[(answered += 1)]?.();
    }
  }
  await Promise.all(tills.map(drain)).finally(() => Promise.all(processes.map(({ stop }) => stop())));

  for (const till of tills) {
    expect(await stored.sales(till)).toHaveLength(25);
    expect([(await till.get('/sync/catalogue')).body.itemsReceived, await stored.disputes(till), await stored.openFlags(till)]).toEqual([
      25,
      [],
      [],
    ]);
  }
  expect([await stored.points(customer), await stored.balance(account)]).toEqual([200, 1_000_000 - 48 * 2500]);
});
