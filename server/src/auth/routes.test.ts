import { pinMatches } from '@pumpside/domain/pin';
import { LOGINS } from '@/dev/logins';
import { addEmployee, addStation, addTill } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { refused } from '@/test/server/inspect';
import { startServer } from '@/test/server/startServer';
import { useServer } from '@/test/server/useServer';
import { deleteExpired } from '../sweep';

const server = useServer();
const { password } = LOGINS.cashier;
const newPassword = LOGINS.supervisor.password;
let station, id;
beforeAll(async () => void (station = await addStation(server)));
beforeEach(async () => void ({ id } = await addEmployee(server, { stationId: station.id, role: 'admin', password })));

const login = (changes = {}, at = server, headers = {}) =>
  clientOf(at).send('POST', '/auth/login', { employeeId: id, password, ...changes }, headers);
const signIn = async () => clientOf(server, { token: (await login()).body.token, deviceKey: station.till.deviceKey });
const pull = client => client.get('/sync/received');

test('signing in ignores the letter case of the id, and stores neither the token nor the password', async () => {
  const { body } = await login({ employeeId: ` ${id.toUpperCase()} ` });
  expect(body).toMatchObject({
    role: 'admin',
    stationId: station.id,
    station: { currency: 'EUR' },
    employee: { id },
    mustChangePassword: false,
  });
  expect(JSON.stringify(body)).not.toContain('argon2');

  const stored = JSON.stringify(await server.query('select * from employee join token on employee_id = id where id = $1', id));
  expect([stored.includes('$argon2id$'), stored.includes(body.token), stored.includes(password)]).toEqual([true, false, false]);
});

test('a wrong password and an unknown, invited or deactivated employee get the same answer', async () => {
  const invited = await addEmployee(server, { role: 'cashier' });
  const deactivated = await addEmployee(server, { role: 'cashier', password, active: false });
  const { status, body } = await login({ password: newPassword });
  expect({ status, body }).toMatchObject(refused(401, 'invalidCredentials'));
  for (const employeeId of ['nobody', invited.id, deactivated.id]) expect(await login({ employeeId })).toMatchObject({ status, body });
});

test('guesses sent at once to two servers get ten tries, whether or not the id exists', async () => {
  const second = await startServer({ DATABASE_URL: server.databaseUrl, TRUSTED_PROXIES: '127.0.0.1' });
  const elsewhere = { 'x-forwarded-for': '192.0.2.7' };
  try {
    for (const employeeId of [id, 'no-such-employee']) {
      const replies = await Promise.all(
        Array.from({ length: 14 }, (_, index) => login({ employeeId, password: `guess ${index}` }, index % 2 ? server : second))
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    }
    expect(await login()).toMatchObject({
      ...refused(429, 'tooManyRequests', { minutes: 15 }),
      headers: { 'retry-after': expect.any(String) },
    });
    // Only a server that trusts its proxy believes the forwarded address, and the employee is not locked out there.
    expect([(await login({}, server, elsewhere)).status, (await login({}, second, elsewhere)).status]).toEqual([429, 200]);
  } finally {
    await second.close();
  }
  await server.query(`update throttle set resets_at = now() - interval '1 second'`);
  for (let count = 0; count < 11; count += 1) expect(await login()).toMatchObject({ status: 200 });
});

test('a token renews with use and notes its till, and ends when it runs out, is given up or its employee is deactivated', async () => {
  const [first, second] = [await signIn(), await signIn()];
  await first.post('/auth/logout');
  expect(await pull(first)).toMatchObject(refused(401, 'unauthorized'));

  await server.query(`update token set expires_at = now() + interval '1 day' where employee_id = $1`, id);
  await server.query(`update device set last_contact_at = '2020-01-01'`);
  await pull(second);
  expect(await server.query(`select id from device where last_contact_at > '2020-01-02'`)).toEqual([{ id: station.till.id }]);
  await server.query(`update token set expires_at = expires_at - interval '29 days' where employee_id = $1`, id);
  await deleteExpired(server.db);
  expect(await server.query('select from token where employee_id = $1', id)).toHaveLength(1);
  expect(await pull(second)).toMatchObject({ status: 200 });

  await server.query(`update token set expires_at = now() - interval '1 second' where employee_id = $1`, id);
  expect(await pull(second)).toMatchObject({ status: 401 });
  const third = await signIn();
  await server.query('update employee set active = false where id = $1', id);
  expect(await pull(third)).toMatchObject({ status: 401 });
});

test('a first password must be changed before anything else, which signs the other sessions out', async () => {
  await server.query('update employee set must_change_password = true where id = $1', id);
  const [own, other] = [await signIn(), await signIn()];
  const change = (currentPassword, next) => own.post('/auth/password', { currentPassword, newPassword: next });
  expect([await pull(own), await own.post('/auth/pin', { pin: '4821' })]).toMatchObject(Array(2).fill(refused(403, 'mustChangePassword')));
  expect(await change('not it', newPassword)).toMatchObject(refused(403, 'wrongPassword'));
  expect(await change(password, password)).toMatchObject(refused(422, 'samePassword'));
  expect(await change(password, 'short')).toMatchObject(refused(400, 'invalidRequest'));

  await change(password, newPassword);
  const replies = [await pull(own), await pull(other), await login(), await login({ password: newPassword })];
  expect(replies.map(({ status }) => status)).toEqual([200, 401, 401, 200]);
});

test('a first PIN needs only the token, and replacing it needs the password', async () => {
  const own = await signIn();
  expect(pinMatches('4821', (await own.post('/auth/pin', { pin: '4821' })).body.pinHash)).toBe(true);
  expect(await own.post('/auth/pin', { pin: '9035' })).toMatchObject(refused(403, 'wrongPassword'));
  await own.post('/auth/pin', { pin: '9035', password });
  const { employees } = (await own.get('/sync/catalogue')).body;
  expect(pinMatches('9035', employees.find(each => each.id === id).pinHash)).toBe(true);
});

test("an administrator's token that has stepped down still syncs, and no longer manages", async () => {
  const own = await addTill(server, station, await signIn());
  await own.post('/auth/step-down');
  expect(await pull(own)).toMatchObject({ status: 200 });
  expect(await own.post('/stations/bind', { deviceName: 'Another' })).toMatchObject(refused(403, 'passwordNeeded'));
});
