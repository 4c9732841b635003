import { randomUUID } from 'node:crypto';
import { addAccount, addCustomer, addStation } from '@/test/server/builders';
import { useServer } from '@/test/server/useServer';

const server = useServer();

async function setUp() {
  const station = await addStation(server, { timeZone: 'America/Chicago' });
  const terms = {
    creditLimit: 50_000,
    dailyVolumeLimit: 20_000,
    blocked: false,
    allowedProductIds: [station.fuel.id],
    anyProduct: false,
    vehiclePlates: ['VAN-1'],
  };
  const wanted = { id: randomUUID(), customerId: (await addCustomer(server)).id, type: 'commercial', ...terms };
  return { ...station, terms, wanted, url: `/accounts/${wanted.id}` };
}

test("an account opens empty, in the station's time zone, and reaches the till", async () => {
  const { admin, till, wanted } = await setUp();
  await admin.post('/accounts', { ...wanted, balance: 99_999, vehiclePlates: ['VAN-1', ' VAN-1 '] });
  const { accounts } = (await till.get('/sync/catalogue')).body;
  expect(accounts.find(({ id }) => id === wanted.id)).toMatchObject({ ...wanted, balance: 0, timeZone: 'America/Chicago' });
});

test('an account needs a customer, and products that exist', async () => {
  const { admin, wanted } = await setUp();
  expect((await admin.post('/accounts', { ...wanted, customerId: 'nobody' })).status).toBe(404);
  expect((await admin.post('/accounts', { ...wanted, allowedProductIds: [] })).status).toBe(400);
  expect((await admin.post('/accounts', { ...wanted, allowedProductIds: ['nothing'] })).body.code).toBe('noSuchProduct');
});

test("a payment in between is no conflict, but another administrator's edit is", async () => {
  const { admin, goods, terms, wanted, url } = await setUp();
  const { version } = (await admin.post('/accounts', wanted)).body;
  await admin.post(`${url}/payments`, { id: randomUUID(), amount: 1000, reference: null });

  const edit = { ...terms, version, dailyVolumeLimit: null, allowedProductIds: [goods.id, ...terms.allowedProductIds] };
  const allowedProducts = [{ name: 'Unleaded 95' }, { name: 'Car wash' }];
  expect((await admin.put(url, edit)).body).toMatchObject({ balance: 1000, dailyVolumeLimit: null, allowedProducts });
  expect((await admin.put(url, { ...terms, version, blocked: true })).body.code).toBe('editConflict');
  const audited = await server.query('select action from audit_entry where subject_id = $1 order by id', wanted.id);
  expect(audited.map(({ action }) => action)).toEqual(['account.opened', 'account.paid', 'account.changed']);
});

test('a payment sent ten times is received once, and a wrong one is put right by a new entry', async () => {
  const { admin } = await addStation(server);
  const [{ id }, other] = [await addAccount(server, { balance: -30_000 }), await addAccount(server)];
  const payment = { id: randomUUID(), amount: 25_000, reference: 'Transfer 17' };

  const replies = await Promise.all(Array.from({ length: 10 }, () => admin.post(`/accounts/${id}/payments`, payment)));
  expect(replies.map(({ body }) => body)).toEqual(Array(10).fill({ balance: -5000 }));
  expect((await admin.post(`/accounts/${other.id}/payments`, payment)).body.code).toBe('alreadyApplied');
  expect((await admin.post(`/accounts/${id}/payments`, { ...payment, id: randomUUID(), amount: -1 })).status).toBe(400);

  const correction = { id: randomUUID(), direction: 'remove', amount: 22_500, reason: 'It was 25.00' };
  expect((await admin.post(`/accounts/${id}/corrections`, correction)).body).toEqual({ balance: -27_500 });
  expect((await admin.get(`/accounts/${id}/entries`)).body.items.map(({ amount }) => amount)).toEqual([-22_500, 25_000, -30_000]);
  expect((await admin.get(`/accounts/${id}/entries?search=transfer`)).body.items).toMatchObject([{ kind: 'payment' }]);
});
