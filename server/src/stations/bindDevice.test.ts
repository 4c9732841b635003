import { addEmployee, addStation } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { refused } from '@/test/server/inspect';
import { useServer } from '@/test/server/useServer';

const server = useServer();
const WANTED = { name: 'Quay Street', currency: 'eur', taxRate: 21_000, timeZone: 'Europe/Madrid' };
const bind = (client, station?) => client.post('/stations/bind', { deviceName: 'Counter', station });

test('two tills and a reinstalled one, bound at once, share one new station and get three receipt prefixes', async () => {
  const admin = await addEmployee(server, { role: 'admin' });
  const bound = (await Promise.all([1, 2, 3].map(() => bind(admin, WANTED)))).map(({ body }) => body);
  expect(new Set(bound.map(({ station }) => station.id)).size).toBe(1);
  expect(new Set(bound.map(({ device }) => device.receiptPrefix)).size).toBe(3);

  const { body } = await clientOf(server, { token: admin.token, deviceKey: bound[0].deviceKey }).get('/sync/catalogue');
  expect(body).toMatchObject({ station: { name: 'Quay Street', currency: 'EUR' }, employees: [{ id: admin.id }] });
  expect(JSON.stringify(await server.query('select * from device'))).not.toContain(bound[0].deviceKey);
});

test('a station that cannot work is refused, and nothing is created', async () => {
  await addStation(server);
  const admin = await addEmployee(server, { role: 'admin' });
  for (const currency of ['JPY', 'KWD', 'ZZZ'])
    expect(await bind(admin, { ...WANTED, currency })).toMatchObject(refused(422, 'unsupportedCurrency'));
  for (const timeZone of ['Mars/Olympus', '+01:00', ''])
    expect(await bind(admin, { ...WANTED, timeZone })).toMatchObject(refused(400, 'invalidRequest'));
  expect(await bind(admin, { ...WANTED, currency: 'USD' })).toMatchObject(refused(409, 'currencyMismatch', { currency: 'EUR' }));
  expect(await bind(admin)).toMatchObject(refused(422, 'stationRequired'));
  expect(await server.query('select station_id from employee where id = $1', admin.id)).toEqual([{ station_id: null }]);
});

test('only a bound device, with a token of its own station, may sync', async () => {
  const [{ till, cashier, supervisor }, other] = [await addStation(server), await addStation(server)];
  const codeOf = async credentials => (await clientOf(server, credentials).post('/sync/outbox', {})).body.code;
  expect(await bind(supervisor)).toMatchObject(refused(403, 'forbidden'));
  expect(await codeOf({ deviceKey: till.deviceKey })).toBe('unauthorized');
  expect(await codeOf({ token: cashier.token })).toBe('deviceNotBound');
  expect(await codeOf({ token: cashier.token, deviceKey: 'unknown' })).toBe('deviceRevoked');
  expect(await codeOf({ token: other.admin.token, deviceKey: till.deviceKey })).toBe('otherStation');
});

test('a revoked till that its own station binds again is the same till with a new key', async () => {
  const [{ till, admin }, other] = [await addStation(server), await addStation(server)];
  const bindAs = async ({ token }) => (await bind(clientOf(server, { token, deviceKey: till.deviceKey }))).body;
  await till.revoke();
  expect((await bindAs(other.admin)).device.id).not.toBe(till.id);

  const { device, deviceKey } = await bindAs(admin);
  expect(device).toEqual({ id: till.id, name: 'Counter', receiptPrefix: till.receiptPrefix });
  expect(await till.get('/sync/catalogue')).toMatchObject(refused(403, 'deviceRevoked'));
  expect(await clientOf(server, { token: till.token, deviceKey }).get('/sync/catalogue')).toMatchObject({ status: 200 });
});
