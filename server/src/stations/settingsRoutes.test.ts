import { addEmployee, addStation, addTill } from '@/test/server/builders';
import { shiftOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';

const server = useServer();

const save = async (admin, changes) => admin.put('/station', { ...(await admin.get('/station')).body, ...changes });

test('a new station shows what is left to set up, and can correct its currency until money is recorded', async () => {
  const admin = await addEmployee(server, { role: 'admin' });
  await admin.post('/stations/bind', { deviceName: 'Till 1', station: { name: 'New', currency: 'EUR', taxRate: 0, timeZone: 'UTC' } });
  const nothing = { station: false, grades: false, controller: false, nozzles: false, staff: false };
  expect((await admin.get('/station/progress')).body).toEqual(nothing);

  expect((await save(admin, { currency: 'JPY' })).body.code).toBe('unsupportedCurrency');
  expect((await save(admin, { currency: 'gbp', address: '1 New Road' })).body).toMatchObject({ currency: 'GBP', currencyFixed: false });
  await admin.post('/staff', { id: 'first', displayName: 'First Cashier', role: 'cashier', email: null });
  expect((await admin.get('/station/progress')).body).toEqual({ ...nothing, station: true, staff: true });

  const till = await addTill(server, { admin, cashier: admin });
  await till.push('shift', shiftOf(till));
  expect(await save(admin, { currency: 'EUR', name: 'Renamed' })).toMatchObject({ status: 409, body: { code: 'currencyFixed' } });
  expect((await admin.get('/station')).body).toMatchObject({ name: 'New', currency: 'GBP', currencyFixed: true });
});

test("saved settings reach the station's tills and the log, and no other station", async () => {
  const [own, other] = [await addStation(server), await addStation(server)];
  await save(own.admin, { taxRate: 8875, timeZone: 'America/Chicago', taxNumber: 'X1' });
  const pulled = (await own.till.get('/sync/catalogue')).body.station;
  expect(pulled).toMatchObject({ taxRate: 8875, timeZone: 'America/Chicago', seller: { name: 'Test station', taxNumber: 'X1' } });
  expect((await other.admin.get('/station')).body).toMatchObject({ taxRate: 21_000, version: 1 });
  const [{ details }] = await server.query(`select details from audit_entry where subject_id = $1`, own.id);
  expect(details.changes).toEqual({
    taxRate: { from: 21_000, to: 8875 },
    timeZone: { from: 'UTC', to: 'America/Chicago' },
    taxNumber: { from: '', to: 'X1' },
  });
});

test("an administrator cannot overwrite another's change unseen", async () => {
  const { admin } = await addStation(server);
  await save(admin, { footer: 'Thank you' });
  expect(await save(admin, { footer: '', version: 1 })).toMatchObject({ status: 409, body: { code: 'editConflict' } });
  expect((await admin.get('/station')).body.footer).toBe('Thank you');
});

test.each([{ name: ' ' }, { taxRate: 100_001 }, { timeZone: 'Mars/Olympus' }])('%o is refused', async wrong => {
  const { admin } = await addStation(server);
  expect((await save(admin, wrong)).status).toBe(400);
  expect((await admin.get('/station')).body.version).toBe(1);
});

test('a revoked till stops pulling, is listed last, and is logged once', async () => {
  const station = await addStation(server);
  const { admin, till } = station;
  const kept = await addTill(server, station);
  await kept.push('shift', shiftOf(kept));
  for (let times = 0; times < 2; times++) expect((await admin.post(`/devices/${till.id}/revocation`)).status).toBe(200);

  expect((await till.get('/sync/catalogue')).body.code).toBe('deviceRevoked');
  expect((await kept.get('/sync/catalogue')).status).toBe(200);
  expect((await admin.get('/devices')).body.items).toMatchObject([
    { id: kept.id, revokedAt: null, shiftOpen: true },
    { id: till.id, revokedAt: expect.any(String), shiftOpen: false },
  ]);
  expect(await server.query(`select from audit_entry where action = 'device.revoked'`)).toHaveLength(1);
});
