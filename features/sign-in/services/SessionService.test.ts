import { LOGINS } from '@/dev/logins';
import { eventually } from '@/test/eventually';
import { nodeTill } from '@/test/rig/nodeTill';
import { useRig } from '@/test/rig/useRig';
import { clientOf } from '@/test/server/client';
import { startServer } from '@/test/server/startServer';
import { stageOf } from '../stage';

const rig = useRig();
const stage = till => stageOf(till.session.store.getState());
const count = async (rows: string) => (await rig.server.query(`select count(*)::int from ${rows}`))[0].count;
const contact = till => till.sync.syncNow().catch(() => undefined);
/** What the server says to a managing request with the token that is on the till now. */
const managing = async till =>
  (await clientOf(rig.server, { token: till.api.access.getState().token }).post('/stations/bind', {})).body.code;

async function sellOffline(till) {
  till.internet.set(false);
  await till.sellGoods('Car wash');
  await contact(till);
}

test('a wrong password, or an address without HTTPS, signs nobody in', async () => {
  const till = await nodeTill();
  await expect(till.session.signIn({ serverUrl: rig.server.url, ...LOGINS.admin, password: 'wrong' })).rejects.toMatchObject({
    code: 'api:invalidCredentials',
  });
  till.internet.intercept = jest.fn();
  await expect(till.signInAs('admin', 'http://pos.example.com')).rejects.toMatchObject({ code: 'sign-in:invalid.https' });
  expect(till.internet.intercept).not.toHaveBeenCalled();
  expect(stage(till)).toBe('signIn');
  await till.kill();
});

test("a bound till says nothing to another address without an administrator's PIN", async () => {
  const till = await rig.addTill({ scripted: true });
  const moved = await startServer({ DATABASE_URL: rig.server.databaseUrl });
  const contacted = new Set();
  till.internet.intercept = (request, send) => contacted.add(request.baseURL) && send();
  try {
    for (const login of [LOGINS.supervisor, { ...LOGINS.admin, pin: undefined }, { ...LOGINS.admin, pin: '0000' }]) {
      await expect(till.session.signIn({ serverUrl: moved.url, ...login })).rejects.toMatchObject({ name: 'Refusal' });
    }
    expect(contacted.has(moved.url)).toBe(false);

    await till.signInAs('admin', moved.url);
    await till.sync.syncNow();
    expect(contacted.has(moved.url)).toBe(true);
  } finally {
    await till.kill();
    await moved.close();
  }
});

test('an administrator manages from an unbound device, also after a restart', async () => {
  const till = await nodeTill();
  await till.signInAs('admin', rig.server.url);
  await till.session.setOfficeOnly(true);
  await till.restart(null);
  expect(stage(till)).toBe('office');
  expect(await managing(till)).toBe('invalidRequest');
  expect(await count('device')).toBe(0);
  await till.kill();
});

test.each([
  ['a 401', () => rig.server.query('delete from token')],
  ['signing out', till => till.session.signOut()],
])('%s leads to Sign-in and loses neither the shift nor a queued sale', async (_, end) => {
  const till = await rig.addTill();
  const shift = till.shifts.requireOpen();
  await sellOffline(till);
  await end(till);
  till.internet.set(true);
  await contact(till);
  expect(stage(till)).toBe('signIn');

  await till.restart(null);
  await expect(till.actAs('cashier')).rejects.toMatchObject({ code: 'common:refusal.signedOut' });
  expect(till.outbox.store.getState().pending).toBe(1);

  await till.signInAs('cashier');
  await till.sync.syncNow();
  expect(await count('sale')).toBe(1);
  expect(till.shifts.requireOpen()).toEqual(shift);
});

test('a 401 ends the sign-in even on a full disk', async () => {
  const till = await rig.addTill();
  await rig.server.query('delete from token');
  till.disk.beforeStatement = sql => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  await contact(till);
  expect(stage(till)).toBe('signIn');
  expect(() => till.operators.require()).toThrow('sign-in:refusal.locked');
});

test('a signed-out shift goes on by PIN only while the server is unreachable', async () => {
  const till = await rig.addTill();
  await till.session.signOut();
  await expect(till.offlineShift.carryOn()).rejects.toMatchObject({ code: 'shifts:refusal.serverIsBack' });

  till.internet.set(false);
  await till.offlineShift.carryOn();
  await till.actAs('cashier');
  await till.sellGoods('Car wash');
  expect(till.api.access.getState().token).toBeNull();

  till.internet.set(true);
  await eventually(() => {
    till.clock.advance(30_000);
    expect(stage(till)).toBe('signIn');
  });
  await till.signInAs('cashier');
  await till.sync.syncNow();
  expect(await count('sale')).toBe(1);
});

test.each([
  ['a lock', till => till.operators.lock()],
  ["a cashier's PIN", till => till.actAs('cashier')],
  ['a restart', till => till.restart(null)],
])("after %s, the administrator's token sells but does not manage until the password is typed", async (_, leave) => {
  const till = await rig.addTill({ as: 'admin' });
  expect(await managing(till)).toBe('invalidRequest');

  await leave(till);
  await till.actAs('admin');
  expect(till.session.store.getState().passwordFresh).toBe(false);
  await eventually(async () => expect(await managing(till)).toBe('passwordNeeded'));
  await till.sync.syncNow();

  await till.credentials.confirmPassword(LOGINS.admin.password);
  expect(await managing(till)).toBe('invalidRequest');
  await eventually(async () => expect(await count('token')).toBe(1));
});

test('a token left on an offline till loses its rights when the server is back', async () => {
  const till = await rig.addTill({ as: 'admin' });
  till.internet.set(false);
  till.operators.lock();
  await contact(till);
  till.internet.set(true);
  await eventually(async () => expect(await managing(till)).toBe('passwordNeeded'));
});

test('a revoked till stops selling, hands in its queue, and is the same device when bound again', async () => {
  const till = await rig.addTill();
  const device = till.session.requireDevice();
  await sellOffline(till);
  await rig.server.query('update device set revoked_at = now()');
  till.internet.set(true);
  await contact(till);

  expect(stage(till)).toBe('bind');
  expect(await count('dispute')).toBe(1);
  await till.restart(null);
  await expect(till.actAs('cashier')).rejects.toMatchObject({ code: 'sign-in:refusal.deviceRevoked' });

  await till.signInAs('admin');
  await till.session.bind({ deviceName: device.name });
  await till.actAs('cashier');
  await till.sellGoods('Car wash');
  await till.sync.syncNow();
  expect(till.session.requireDevice()).toEqual(device);
  expect(stage(till)).toBe('till');
  expect(await count(`sale where device_id = '${device.id}'`)).toBe(2);
});

test("another station's staff cannot sign in on a bound till", async () => {
  const till = await rig.addTill();
  const { logins } = await rig.addStation();
  const before = till.api.access.getState();
  await expect(till.session.signIn({ serverUrl: rig.server.url, ...logins.admin })).rejects.toMatchObject({
    code: 'sign-in:refusal.otherStation',
  });
  expect(till.api.access.getState()).toBe(before);
});

test("changing a PIN or password changes the operator's, not those of whoever signed the till in", async () => {
  const till = await rig.addTill({ as: 'cashier' });
  const admin = () => rig.server.query(`select password_hash, pin_hash from employee where id = 'admin'`);
  const before = await admin();
  await expect(till.credentials.changePin({ pin: '4321', password: LOGINS.admin.password })).rejects.toMatchObject({
    code: 'sign-in:refusal.wrongPassword',
  });

  await till.credentials.changePassword({ currentPassword: LOGINS.cashier.password, newPassword: 'something else entirely' });
  await till.credentials.changePin({ pin: '4321', password: 'something else entirely' });
  await till.sync.syncNow();
  await expect(till.actAs('cashier')).rejects.toMatchObject({ code: 'sign-in:refusal.wrongPin' });
  await till.operators.unlock('cashier', '4321');
  expect(await admin()).toEqual(before);
});
