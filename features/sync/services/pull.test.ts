import { execFileSync } from 'node:child_process';
import { createDatabase, dropDatabase } from '@/dev/database';
import { ACCOUNTS, CUSTOMERS } from '@/dev/sample/codes';
import { eventually } from '@/test/eventually';
import { useRig } from '@/test/rig/useRig';
import { startServer, testDatabaseName } from '@/test/server/startServer';

const rig = useRig();
const addTill = () => rig.addTill({ scripted: true });
const balanceAt = async till => (await till.db.read(reader => till.balances.account(reader, ACCOUNTS.client.id))).balance;
const countAt = (till, table) => till.disk.db.get(`SELECT count(*) AS n FROM ${table}`).n;
const lost = () => Promise.reject(new Error('reset'));

async function chargeAccount(till, ...goods) {
  await till.addGoods(...goods);
  const { id, total } = await till.attach(CUSTOMERS.client.cardCode);
  return till.payment.pay(id, total, {
    method: 'account',
    accountId: ACCOUNTS.client.id,
    amount: total,
    vehicle: { plate: null, odometer: null },
  });
}

test('100.00 less a sale of 80.00 is 20.00 before the push, after a lost reply, before the pull and after it', async () => {
  const till = await addTill();
  const balances = [];
  const stages = [
    () => lost(),
    ({ url }, send) => (url === '/sync/outbox' ? send().then(lost) : send()),
    ({ url }, send) => (url === '/sync/outbox' ? send() : lost()),
    (_request, send) => send(),
  ];
  till.internet.intercept = lost;
  await chargeAccount(till, 'Breakdown kit', 'Breakdown kit');
  for (const intercept of stages) {
    till.internet.intercept = intercept;
    await till.sync.syncNow().catch(() => null);
    await till.lookups.customer(CUSTOMERS.client.cardCode);
    await till.guard.allowance(ACCOUNTS.client.id);
    balances.push(await balanceAt(till));
  }
  expect([...balances, countAt(till, 'own_spending')]).toEqual([2000, 2000, 2000, 2000, 0]);
});

test('a pull cut in mid-page keeps the cache whole, and goes on from that page after a restart', async () => {
  const till = await addTill();
  const products = countAt(till, 'product');
  const pages = [];
  till.internet.intercept = async (request, send) => {
    if (request.url !== '/sync/catalogue') return send();
    request.params.limit = 25;
    const response = await send();
    return pages.push(request.params.page) === 2 ? { ...response, data: response.data.slice(0, 2000) } : response;
  };
  await expect(till.sync.refreshCatalogue()).rejects.toThrow('serverUnreachable');
  expect(countAt(till, 'product')).toBe(products);

  await till.restart();
  await till.sync.syncNow();
  expect(pages[2]).toBe(pages[1]);
  expect([countAt(till, 'product'), countAt(till, 'product WHERE stale')]).toEqual([products, 0]);
});

test('a sale made during a long pull goes out between its pages, and never while one is on its way', async () => {
  const till = await addTill();
  const asked = [];
  let underWay = 0;
  till.internet.intercept = async (request, send) => {
    if (!request.url.startsWith('/sync/')) return send();
    asked.push((underWay += 1) > 1 ? 'overlap' : request.url);
    if (request.params) request.params.limit = 10;
    if (asked.length === 2) await till.sellGoods('Coffee');
    return send().finally(() => (underWay -= 1));
  };
  await till.sync.refreshCatalogue();

  expect(asked.slice(0, 4)).toEqual(['/sync/catalogue', '/sync/catalogue', '/sync/outbox', '/sync/catalogue']);
  expect(asked).not.toContain('overlap');
  expect(countAt(till, 'customer WHERE NOT stale')).toBe(Object.keys(CUSTOMERS).length);
});

test('a server restored from a backup gets what it lacks, and the balances agree again', async () => {
  const till = await addTill();
  await chargeAccount(till, 'Car wash');
  await till.sync.syncNow();
  const name = testDatabaseName();
  const DATABASE_URL = await createDatabase(name);
  execFileSync('psql', ['--quiet', DATABASE_URL], { input: execFileSync('pg_dump', [rig.server.databaseUrl]) });
  await chargeAccount(till, 'Jump leads');
  await till.sellGoods('Coffee');
  await till.sync.syncNow();

  const restored = await startServer({ DATABASE_URL });
  try {
    till.internet.intercept = (request, send) => send(Object.assign(request, { baseURL: restored.url }));
    await chargeAccount(till, 'Breakdown kit');
    await till.sync.syncNow();
    expect((await restored.query('select total from sale order by receipt_number')).map(({ total }) => total)).toEqual([
      1000, 2000, 250, 4000,
    ]);
    expect(await restored.query('select balance from account where id = $1', ACCOUNTS.client.id)).toEqual([{ balance: 3000 }]);
    expect(await restored.query('select kind from flag where resolved_at is null')).toEqual([]);
    expect(await balanceAt(till)).toBe(3000);
  } finally {
    await till.kill();
    await restored.close();
    await dropDatabase(name);
  }
});

test('a till pulls every five minutes by itself', async () => {
  const till = await addTill();
  await rig.server.query(`update station set name = 'Renamed'`);
  till.clock.advance(5 * 60_000);
  await eventually(() => expect(till.stationCache.requireStation().name).toBe('Renamed'));
});
