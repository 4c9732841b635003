import { createDatabase, dropDatabase } from '@/dev/database';
import { LOGINS } from '@/dev/logins';
import { eventually } from '@/test/eventually';
import { addCustomer, addStation } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { lineOf, saleOf } from '@/test/server/records';
import { runEntry, startServerProcess } from '@/test/server/serverProcess';
import { testDatabaseName } from '@/test/server/startServer';
import { useServer } from '@/test/server/useServer';
import { transaction } from './database/connect';
import { migrateDatabase } from './migrate';
import { readSettings } from './settings';

const server = useServer();

test('a missing setting stops the start with its name', async () => {
  expect(await runEntry('main', { DATABASE_URL: '' }).ended).toEqual({ code: 1, output: 'Setting DATABASE_URL: is missing\n' });
});

test.each([
  [{ DATABASE_URL: 'mysql://user:hunter2@host' }, 'DATABASE_URL'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ SMTP_URL: 'smtp://user:hunter2@127.0.0.1' }, 'MAIL_FROM'],
])('%j is refused by the name %s, without its value', (env, name) => {
  const read = () => readSettings({ DATABASE_URL: server.databaseUrl, ...env });
  expect(read).toThrow(`Setting ${name}:`);
  expect(read).not.toThrow('hunter2');
});

test('servers that start together on an empty database all migrate it', async () => {
  const name = testDatabaseName();
  const url = await createDatabase(name);
  const outcomes = await Promise.allSettled([url, url, url].map(migrateDatabase));
  await dropDatabase(name);
  expect(outcomes).toEqual(Array(3).fill({ status: 'fulfilled' }));
});

test('a stop signal lets the push under way finish', async () => {
  const [{ till, goods }, customer] = [await addStation(server), await addCustomer(server)];
  const { url, stop, output } = await startServerProcess({ DATABASE_URL: server.databaseUrl });
  const body = JSON.stringify(till.item('sale', saleOf(till, { lines: [lineOf(goods)], customer })));

  const { reply, ended } = await transaction(server.db, async tx => {
    await tx.$client.query('select from customer where id = $1 for update', [customer.id]);
    const reply = fetch(`${url}/sync/outbox`, {
      method: 'POST',
      headers: { ...till.credentials, 'content-type': 'application/json' },
      body,
    });
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () => expect(await server.query(waiting)).toHaveLength(1)).finally(() => void stop());
    await eventually(() => expect(output()).toContain('Finishing'));
    return { reply, ended: stop() };
  });
  expect([(await reply).status, (await ended).code]).toEqual([200, 0]);
});

test('admin:create makes an administrator without a station, once, and only with a sound password', async () => {
  function create(password) {
    const { child, ended } = runEntry('createAdmin', { DATABASE_URL: server.databaseUrl }, ['--id', 'Owner', '--name', 'Test Owner']);
    child.stdin.end(`${password}\n`);
    return ended;
  }
  const { password } = LOGINS.admin;
  expect(await create('short')).toEqual({ code: 1, output: 'Password: Use 10 to 200 characters.\n' });
  expect(await create(password)).toEqual({ code: 0, output: expect.not.stringContaining(password) });
  expect(await create(LOGINS.cashier.password)).toEqual({ code: 1, output: 'The employee ID owner is taken.\n' });
  expect((await clientOf(server).post('/auth/login', { employeeId: 'owner', password })).body).toMatchObject({
    role: 'admin',
    stationId: null,
  });
});

test('admin:password lets an administrator back in, signs them out elsewhere, and is for nobody else', async () => {
  const station = await addStation(server);
  const idOf = async role => (await server.query('select id from employee where station_id = $1 and role = $2', station.id, role))[0].id;
  const [employeeId, password] = [await idOf('admin'), 'a password set on the server'];
  function reset(id) {
    const { child, ended } = runEntry('resetAdminPassword', { DATABASE_URL: server.databaseUrl }, ['--id', id]);
    child.stdin.end(password);
    return ended;
  }
  expect(await reset(await idOf('cashier'))).toEqual({ code: 1, output: expect.stringContaining('No active administrator') });
  expect((await reset(employeeId)).code).toBe(0);
  expect((await station.admin.get('/staff')).status).toBe(401);
  expect((await clientOf(server).post('/auth/login', { employeeId, password })).body).toMatchObject({ stationId: station.id });
  expect(await server.query(`select station_id from audit_entry where action = 'password.restored'`)).toEqual([{ station_id: station.id }]);
});
