import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import Fastify from 'fastify';
import { LOGINS } from '@/dev/logins';
import { addCustomer, addEmployee, addStation } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { refused } from '@/test/server/inspect';
import { startServer } from '@/test/server/startServer';
import { useServer } from '@/test/server/useServer';
import { updateVersioned } from './database/updateVersioned';
import { guardRoutes } from './http/access';
import { station as stationTable } from './stations/schema';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const folder = mkdtempSync(join(tmpdir(), 'pumpside-'));
const WEB_DIR = join(folder, 'web');
mkdirSync(WEB_DIR);
for (const name of ['index.html', BUNDLE, 'engine.wasm', '.hidden', '../outside.txt'])
  writeFileSync(join(WEB_DIR, name), name.repeat(2000));
afterAll(() => rmSync(folder, { recursive: true }));

const log = [];
const server = useServer(
  { WEB_DIR, CORS_ORIGINS: 'http://127.0.0.1:1, http://127.0.0.1:2', LOG_LEVEL: 'info' },
  { write: line => log.push(line) }
);
const anyone = () => clientOf(server);

test('a route that does not declare its access stops the start', () => {
  const app = Fastify();
  guardRoutes(app, server.db);
  expect(() => app.get('/forgotten', async () => 'open')).toThrow('GET /forgotten does not declare config.access');
});

test('the OpenAPI document has every route with its access', async () => {
  const { paths } = (await anyone().get('/openapi.json')).body;
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, route]) => [`${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`, route['x-access']])
  );
  expect(Object.fromEntries([['GET /openapi.json', 'public'], ...described])).toEqual(Object.fromEntries(server.app.routeAccess));
  expect(JSON.stringify(paths['/sync/outbox'].post.requestBody)).toContain('lossAcceptance');
});

test('every failure has the one error shape', async () => {
  const post = (text, type = 'application/json') => anyone().send('POST', '/auth/login', text, { 'content-type': type });
  expect(await post('{"employeeId":')).toMatchObject(refused(400, 'invalidRequest'));
  expect(await post('{"employeeId":7}')).toMatchObject({
    status: 400,
    body: { code: 'invalidRequest', error: expect.stringContaining('employeeId') },
  });
  expect(await post('<a/>', 'text/xml')).toMatchObject(refused(415, 'invalidRequest'));
  expect(await post(JSON.stringify('x'.repeat(2_000_000)))).toMatchObject(refused(413, 'tooLarge'));
  expect(await anyone().get('/coupons/%E0%A4%A')).toMatchObject(refused(400, 'invalidRequest'));
  expect([await anyone().get('/nothing'), await anyone().post('/nothing')]).toMatchObject(Array(2).fill(refused(404, 'notFound')));
});

test('neither a failure nor the log shows a secret, a card code or SQL', async () => {
  const [{ id, till }, customer] = [await addStation(server), await addCustomer(server)];
  const { password } = LOGINS.cashier;
  const employee = await addEmployee(server, { stationId: id, role: 'cashier', password });
  await till.get(`/customers/by-code/${customer.cardCode}`);
  await server.query(`alter table employee add constraint broken check (id <> '${employee.id}') not valid`);
  const { status, body } = await employee.post('/auth/password', { currentPassword: password, newPassword: LOGINS.admin.password });

  expect([status, body]).toEqual([500, { code: 'serverError', error: 'The server could not do that. Try again.' }]);
  expect(log.map(JSON.parse)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ route: '/customers/by-code/:code', statusCode: 200, device: till.id }),
      expect.objectContaining({ code: '23514' }),
    ])
  );
  for (const secret of [password, 'argon2', till.token, till.deviceKey, customer.cardCode]) expect(log.join()).not.toContain(secret);
});

test('only listed origins may call, and their preflight is cached', async () => {
  const preflight = origin =>
    anyone().send('OPTIONS', '/holds/x', undefined, {
      origin,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'x-device-key',
    });
  expect((await preflight('http://127.0.0.1:2')).headers).toMatchObject({
    'access-control-allow-origin': 'http://127.0.0.1:2',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'x-device-key',
    'access-control-max-age': '86400',
  });
  expect((await preflight('http://127.0.0.1:3')).headers).not.toHaveProperty('access-control-allow-origin');
});

test('without its database the server is up but not ready', async () => {
  const url = new URL(server.databaseUrl);
  url.pathname += '_missing';
  const orphan = await startServer({ DATABASE_URL: url.href });
  const replies = [await anyone().get('/ready'), await clientOf(orphan).get('/health'), await clientOf(orphan).get('/ready')];
  await orphan.close();
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 503]);
});

test("a till's requests are limited across servers, and another till's are not touched", async () => {
  const [{ till }, other] = [await addStation(server), await addStation(server)];
  const servers = await Promise.all([1, 2].map(() => startServer({ DATABASE_URL: server.databaseUrl, REQUESTS_PER_MINUTE: '6' })));
  const withinOneMinute = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const statuses = [];
  for (const [index, caller] of [...Array(9).fill(till), other.till].entries())
    statuses.push((await clientOf(servers[index % 2], caller).get('/sync/received')).status);
  withinOneMinute.mockRestore();
  await Promise.all(servers.map(({ close }) => close()));
  expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429, 429, 429, 200]);
});

describe('the web till', () => {
  const get = (path, headers = {}) =>
    fetch(`${server.url}${path}`, { headers }).then(async reply => ({
      status: reply.status,
      text: await reply.text(),
      ...Object.fromEntries(reply.headers),
    }));

  test('has its page checked on every visit and its bundles kept for good, both compressed', async () => {
    const page = { status: 200, text: 'index.html'.repeat(2000), 'cache-control': 'no-cache', 'content-encoding': 'gzip' };
    expect([await get('/'), await get('/settings/staff', { accept: 'text/html' })]).toMatchObject([page, page]);
    expect(await get(`/${BUNDLE}`)).toMatchObject({ 'cache-control': 'public, max-age=31536000, immutable', 'content-encoding': 'gzip' });
    expect(await get('/engine.wasm')).toMatchObject({ 'content-type': 'application/wasm', 'content-encoding': 'gzip' });
    expect(await get('/health')).toMatchObject({ 'cache-control': 'no-store' });
  });

  test('may run WebAssembly and reach a bridge, and no script from elsewhere', async () => {
    const policy = (await get('/'))['content-security-policy'].split(';');
    expect(policy).toEqual(
      expect.arrayContaining(["script-src 'self' 'wasm-unsafe-eval'", "connect-src 'self' ws: wss: blob: data:", "frame-ancestors 'none'"])
    );
    expect(policy).not.toContain('upgrade-insecure-requests');
  });

  test.each(['/.hidden', '/..%2Foutside.txt', '/missing.js'])('does not serve %s', async path => {
    expect([403, 404]).toContain((await get(path)).status);
  });
});

test('of two edits made on one version, the second is refused', async () => {
  const { id } = await addStation(server);
  const edit = (name, which = id) =>
    updateVersioned(server.db, stationTable, { where: eq(stationTable.id, which), version: 1, set: { name } });
  expect(await edit('First')).toMatchObject({ name: 'First', version: 2 });
  await expect(edit('Second')).rejects.toMatchObject({ code: 'editConflict' });
  await expect(edit('Third', 'none')).rejects.toMatchObject({ code: 'notFound' });
});

test.each(['audit_entry', 'points_entry', 'account_entry', 'received_item'])('%s is append-only', async table => {
  for (const change of [`update ${table} set station_id = ''`, `delete from ${table}`, `truncate ${table}`]) {
    await expect(server.query(change)).rejects.toThrow('append-only');
  }
});
