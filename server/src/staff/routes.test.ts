import { addEmployee, addStation } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { useServer } from '@/test/server/useServer';

const server = useServer();

const signIn = (employeeId, password) => clientOf(server).post('/auth/login', { employeeId, password });
const addAdmin = (stationId, values = {}) => addEmployee(server, { stationId, role: 'admin', passwordHash: 'chosen', ...values });
const edit = (admin, { id }, changes) =>
  admin.put(`/staff/${id}`, { displayName: 'Test admin', role: 'admin', email: null, active: true, version: 1, ...changes });

test('an employee without e-mail gets a first password, which is good for nothing but changing it', async () => {
  const { admin } = await addStation(server);
  const added = await admin.post('/staff', { id: ' Night.Cashier ', displayName: ' Night Cashier ', role: 'cashier', email: null });
  expect(added.body).toMatchObject({ id: 'night.cashier', displayName: 'Night Cashier', password: 'none', hasPin: false });

  const { password } = (await admin.post('/staff/night.cashier/first-password')).body;
  const first = await signIn('night.cashier', password);
  expect(first.body.mustChangePassword).toBe(true);
  const newcomer = clientOf(server, first.body);
  expect((await newcomer.post('/auth/pin', { pin: '1234' })).body.code).toBe('mustChangePassword');

  await newcomer.post('/auth/password', { currentPassword: password, newPassword: 'a password of my own' });
  await newcomer.post('/auth/pin', { pin: '1234' });
  expect((await admin.get('/staff/night.cashier')).body).toMatchObject({ password: 'own', hasPin: true });
  expect(JSON.stringify(await server.query('select * from audit_entry'))).not.toContain(password);
});

test.each([{ id: 'two words' }, { displayName: '  ' }, { role: 'owner' }, { email: 'a@staff.example, b@staff.example' }])(
  'an employee with %o is refused',
  async wrong => {
    const { admin } = await addStation(server);
    expect((await admin.post('/staff', { id: 'sound', displayName: 'Sound', role: 'cashier', email: null, ...wrong })).status).toBe(400);
    expect((await admin.get('/staff')).body.items).toHaveLength(3);
  }
);

test("another station's employee cannot be taken over by their ID", async () => {
  const [own, other] = [await addStation(server), await addStation(server)];
  const reply = await own.admin.post('/staff', { id: other.cashier.id, displayName: 'Twin', role: 'admin', email: null });
  expect(reply).toMatchObject({ status: 409, body: { code: 'employeeIdTaken' } });
  expect((await other.admin.get(`/staff/${other.cashier.id}`)).body.role).toBe('cashier');
});

test('of two administrators who edit one employee, the second is told', async () => {
  const { id, admin, cashier } = await addStation(server);
  const replies = await Promise.all([
    edit(admin, cashier, { role: 'supervisor' }),
    edit(await addAdmin(id), cashier, { role: 'cashier', displayName: 'Renamed' }),
  ]);
  const [saved, refused] = replies.sort((a, b) => a.status - b.status);
  expect(refused).toMatchObject({ status: 409, body: { code: 'editConflict' } });
  expect((await admin.get(`/staff/${cashier.id}`)).body).toEqual(saved.body);
});

test('deactivating ends every sign-in for good, and is logged', async () => {
  const { admin, cashier } = await addStation(server);
  const unchanged = { displayName: 'Test cashier', role: 'cashier' };
  await edit(admin, cashier, { ...unchanged, active: false });
  await edit(admin, cashier, { ...unchanged, version: 2 });
  expect((await cashier.post('/auth/pin', { pin: '1234' })).status).toBe(401);
  expect(await server.query('select action, details from audit_entry where subject_id = $1 order by id', cashier.id)).toEqual([
    { action: 'employee.deactivated', details: { changes: { active: { from: true, to: false } } } },
    { action: 'employee.reactivated', details: { changes: { active: { from: false, to: true } } } },
  ]);
});

test('after a PIN is reset, only the password lets anyone choose the next one', async () => {
  const { admin, supervisor } = await addStation(server);
  await supervisor.post('/auth/pin', { pin: '1234' });
  await admin.delete(`/staff/${supervisor.id}/pin`);
  expect((await admin.get(`/staff/${supervisor.id}`)).body.hasPin).toBe(false);
  expect((await supervisor.post('/auth/pin', { pin: '0000' })).status).toBe(401);
});

describe('the last administrator', () => {
  const LAST = { status: 422, body: { code: 'lastAdministrator' } };

  async function soleAdmin() {
    const { id, admin } = await addStation(server);
    await server.query(`update employee set password_hash = 'chosen' where id = $1`, admin.id);
    return { stationId: id, admin };
  }

  test.each([{ active: false }, { role: 'supervisor' }])('cannot become %o until another can sign in', async change => {
    const { stationId, admin } = await soleAdmin();
    await addAdmin(stationId, { passwordHash: null });
    await addAdmin(stationId, { mustChangePassword: true });
    await addAdmin(stationId, { active: false });
    expect(await edit(admin, admin, change)).toMatchObject(LAST);
    await addAdmin(stationId);
    expect((await edit(admin, admin, change)).status).toBe(200);
  });

  test('remains when two remove each other at once', async () => {
    for (let round = 0; round < 8; round++) {
      const { stationId, admin } = await soleAdmin();
      const second = await addAdmin(stationId);
      await Promise.all([edit(admin, second, { active: false }), edit(second, admin, { role: 'cashier' })]);
      expect(await server.query(`select id from employee where station_id = $1 and active and role = 'admin'`, stationId)).toHaveLength(1);
    }
  });

  test('cannot replace their own password without knowing it', async () => {
    const { admin } = await soleAdmin();
    expect((await admin.post(`/staff/${admin.id}/first-password`)).body.code).toBe('ownFirstPassword');
  });
});

test('the list is paged with leavers last, is searched without accents, and holds no hash', async () => {
  const { id, admin } = await addStation(server);
  await addEmployee(server, { stationId: id, role: 'cashier', displayName: 'Café Øst Cashier', pinHash: 'secret', active: false });
  const first = (await admin.get('/staff?limit=3')).body;
  const second = (await admin.get(`/staff?limit=3&after=${first.next}`)).body;
  expect(first.items.map(({ role }) => role)).toEqual(['admin', 'cashier', 'supervisor']);
  expect(second).toMatchObject({ items: [{ active: false, hasPin: true }], next: null });
  expect(JSON.stringify(second)).not.toContain('secret');
  expect((await admin.get(`/staff?search=${encodeURIComponent('CAFE øst')}`)).body.items).toEqual(second.items);
  expect((await admin.get('/staff?search=%25')).body.items).toEqual([]);
});
