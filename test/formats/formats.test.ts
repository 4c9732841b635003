import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { migrateDatabase } from '@pumpside/server/migrate';
import { WebSocket } from 'ws';
import { createDatabase, dropDatabase } from '@/dev/database';
import { startForecourt } from '@/dev/forecourt/startForecourt';
import { sqliteDisk } from '../doubles/nodeSqlite';
import { secretsIn } from '../doubles/secretsIn';
import { nodeTill } from '../rig/nodeTill';
import { startServer, testDatabaseName } from '../server/startServer';

const VERSIONS = readdirSync(__dirname).filter(name => /^\d/.test(name));
const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Today's three programs, on a copy of what an earlier version stored. */
async function reopen(version) {
  const folder = mkdtempSync(join(tmpdir(), 'pumpside-format-'));
  const name = testDatabaseName();
  cleanUps.push(
    () => rmSync(folder, { recursive: true }),
    () => dropDatabase(name)
  );
  cpSync(join(__dirname, version), folder, { recursive: true });
  const read = file => readFileSync(join(folder, file));

  const DATABASE_URL = await createDatabase(name);
  execFileSync('psql', ['--quiet', '--set=ON_ERROR_STOP=1', DATABASE_URL], { input: gunzipSync(read('server.sql.gz')) });
  await migrateDatabase(DATABASE_URL);
  const server = await startServer({ DATABASE_URL });
  const forecourt = await startForecourt({ directory: join(folder, 'bridge') });
  cleanUps.push(server.close, forecourt.close);

  writeFileSync(join(folder, 'till.sqlite'), gunzipSync(read('till.sqlite.gz')));
  const till = await nodeTill({
    online: false,
    disk: sqliteDisk(join(folder, 'till.sqlite')),
    platform: { secrets: secretsIn(JSON.parse(read('secrets.json'))), openSocket: () => new WebSocket(`ws://127.0.0.1:${forecourt.port}`) },
  });
  cleanUps.push(() => till.disk.db.close(), till.kill);
  till.internet.intercept = (request, send) => send(Object.assign(request, { baseURL: server.url }));
  till.internet.set(true);
  return { server, till };
}

test.each(VERSIONS)('what version %s stored opens whole, and its day can be finished', async version => {
  const { server, till } = await reopen(version);
  await till.sync.syncNow().catch(() => null);
  await till.signInAs('supervisor');
  await till.actAs('supervisor');
  expect((await till.shiftReports.closedShifts(10, 0)).map(({ expectedCash }) => expectedCash)).toEqual([12_500]);

  expect((await till.untilPump(2, 'paid')).sale.total).toBe(2000);
  expect((await till.payCash()).total).toBe(250);
  till.cart.openFill((await till.untilPump(1, 'toPay')).sale.id);
  expect(await till.payCash()).toMatchObject({ total: 1799, receiptNumber: { counter: 8 } });
  expect((await till.shiftReports.closeShift(0)).expectedCash).toBe(10_000 + 2000 - 1000 - 5000 + 1700 + 2000 + 250 + 1799);

  await till.sync.syncNow();
  expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 });
  const books = await server.query(`select
    array(select total::int from sale order by receipt_number) as sales,
    (select balance from account where id = 'account-client'),
    (select points_balance from customer where id = 'customer-basic')`);
  expect(books).toEqual([{ sales: [250, 2000, 1700, 2000, 250, 1799], balance: 12_500, points_balance: 121 }]);
});
