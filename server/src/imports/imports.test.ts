import { eventually } from '@/test/eventually';
import { addCustomer, addProduct, addStation } from '@/test/server/builders';
import { useServer } from '@/test/server/useServer';
import { transaction } from '../database/connect';

const server = useServer();

const send = (admin, file) => admin.send('POST', '/imports', Buffer.from(file), { 'content-type': 'application/octet-stream' });
const upload = async (admin, file) => `/imports/${(await send(admin, file)).body.id}`;
const counts = (added, changed, unchanged, bad = 0) => ({ added, changed, unchanged, bad });
const products = async (admin, search) => (await admin.get(`/products?search=${search}`)).body.items;
const customers = async (admin, search) => (await admin.get(`/customers?search=${search}`)).body.items;

/** Imports a file, and holds the outcome to what its preview said. */
async function importFile(admin, kind, file) {
  const url = await upload(admin, file);
  const { body: preview } = await admin.post(`${url}/preview`, { kind });
  expect((await admin.post(`${url}/run`, { kind, fileName: 'list.csv' })).body).toEqual(preview.counts);
  return preview;
}

test('a second import of products adds none, and changes only what the file gives', async () => {
  const { admin, till } = await addStation(server);
  const file = 'Name,Price,Barcode,Tax,Age\nStout can,3.20,012345678905,23,18\nStout glass,4.00,,,\nStout mat,free,,,';
  expect(await importFile(admin, 'products', file)).toMatchObject({
    counts: counts(2, 0, 0, 1),
    problems: [{ row: 4, cause: 'notNumber' }],
  });
  expect((await importFile(admin, 'products', file)).counts).toEqual(counts(0, 0, 2, 1));

  const { nextSince } = (await till.get('/sync/catalogue')).body;
  const later = 'Name,Price,Barcode\nStout can 0.5,3.40,0012345678905\nStout glass,4.00,80656074';
  expect((await importFile(admin, 'products', later)).counts).toEqual(counts(0, 2, 0));
  expect((await importFile(admin, 'products', 'Name,Price\nStout glass,4.10')).counts).toEqual(counts(0, 1, 0));

  const pulled = (await till.get(`/sync/catalogue?since=${nextSince}`)).body.products;
  expect(pulled.sort((a, b) => a.price - b.price)).toMatchObject([
    { name: 'Stout can 0.5', price: 3400, barcode: '012345678905', taxRate: 23_000, minimumAge: 18 },
    { name: 'Stout glass', price: 4100, barcode: '80656074' },
  ]);
});

test("another station's product gets this station's price and keeps its name, and fuel is left alone", async () => {
  const [owner, { admin }] = [await addStation(server), await addStation(server)];
  await addProduct(server, owner.id, { name: 'Shared wax', barcode: '80085430', price: 5000 });
  const { problems } = await importFile(admin, 'products', 'Name,Price,Barcode\nMy wax,6.00,80085430\nUnleaded 95,19.99,');

  expect(problems).toMatchObject([{ row: 3, cause: 'fuelGrade' }]);
  expect(await products(admin, 'wax')).toMatchObject([{ name: 'Shared wax', price: 6000, active: true }]);
  expect(await products(owner.admin, 'wax')).toMatchObject([{ price: 5000 }]);
});

test('an import makes an edit that was begun before it a conflict', async () => {
  const { admin, id } = await addStation(server);
  await addProduct(server, id, { name: 'Sponge' });
  const [seen] = await products(admin, 'sponge');
  await importFile(admin, 'products', 'Name,Price,Tax\nSponge,2.50,9');
  expect((await admin.put(`/products/${seen.id}`, seen)).body.code).toBe('editConflict');
});

test.each([
  ['customers', 'Name,Tier\nCrossed Over,gold', 'customer', 'blocked = true', () => addCustomer(server, { name: 'Crossed Over' })],
  ['products', 'Name,Price,Barcode\nCider,3.00,96385074', 'product', 'minimum_age = 18', id => addProduct(server, id, { name: 'Cider' })],
])('an import of %s does not undo an edit that is saved while it runs', async (kind, file, table, edit, add) => {
  const station = await addStation(server);
  const { id } = await add(station.id);
  const url = await upload(station.admin, file);
  const { reply } = await transaction(server.db, async tx => {
    await tx.$client.query(`update ${table} set ${edit}, version = version + 1 where id = $1`, [id]);
    const reply = station.admin.post(`${url}/run`, { kind, fileName: 'list.csv' });
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () => expect(await server.query(waiting)).toHaveLength(1));
    return { reply };
  });
  expect((await reply).body.code).toBe('importCrossed');
  expect(await server.query(`select from ${table} where id = $1 and ${edit}`, id)).toHaveLength(1);
});

test('what an import changes is in the audit log, with both values', async () => {
  const { admin, id } = await addStation(server);
  await addCustomer(server, { name: 'Let Back In', blocked: true });
  await addProduct(server, id, { name: 'Lager', minimumAge: 18 });
  await addProduct(server, id, { name: 'Only dearer' });
  await importFile(admin, 'customers', 'Name,Blocked\nLet Back In,no');
  await importFile(admin, 'products', 'Name,Price,Age,Tax\nLager,2.00,16,9\nOnly dearer,9.99,,');

  const changed = `select subject_name, details -> 'changes' as changes from audit_entry where station_id = $1 and details ? 'changes' order by id`;
  expect(await server.query(changed, id)).toEqual([
    { subject_name: 'Let Back In', changes: { blocked: { from: true, to: false } } },
    { subject_name: 'Lager', changes: { minimumAge: { from: 18, to: 16 }, taxRate: { from: null, to: 9000 } } },
  ]);
});

test('a failure in the last batch leaves nothing behind, and a retry imports once', async () => {
  const { admin } = await addStation(server);
  const url = await upload(admin, ['Name,Price', ...Array.from({ length: 1500 }, (_, index) => `Bulk ${index},1.00`)].join('\n'));
  const run = () => admin.post(`${url}/run`, { kind: 'products', fileName: 'bulk.csv' });

  await server.query(`create unique index last_two on product ((1)) where name in ('Bulk 1498', 'Bulk 1499')`);
  expect((await run()).body.code).toBe('importCrossed');
  expect(await products(admin, 'bulk')).toEqual([]);
  expect((await admin.get(url)).body).toEqual({ done: 1000, total: 1500 });

  await server.query('drop index last_two');
  expect([(await run()).body, (await run()).body]).toEqual([counts(1500, 0, 0), counts(1500, 0, 0)]);
  expect(await server.query(`select count(*) from product where name like 'Bulk %'`)).toEqual([{ count: 1500 }]);
  expect(await server.query(`select action from audit_entry where subject_name = 'bulk.csv'`)).toEqual([{ action: 'products.imported' }]);
  expect((await admin.get(url)).status).toBe(404);
});

test('customers get their points once, whatever identifies them, even after a card is replaced', async () => {
  const { admin } = await addStation(server);
  const file = `Name,Card,Phone,Email,Points,Tier
    Moved A,00123,,,10,gold\nMoved B,123,,,20,\nMoved C,,202 555 0170,,30,\nMoved D,,,d@example.com,40,\nMoved E,,,,50,`;
  expect((await importFile(admin, 'customers', file)).counts).toEqual(counts(5, 0, 0));
  await server.query(`update customer set card_code = 'REPLACED' where card_code = '00123'`);
  expect((await importFile(admin, 'customers', file)).counts).toEqual(counts(0, 0, 5));
  expect((await importFile(admin, 'customers', 'Name,Phone,Email,Tier\nMoved C,(202) 555-0170,c@example.com,silver')).counts).toEqual(
    counts(0, 1, 0)
  );

  expect(await customers(admin, 'moved')).toMatchObject([
    { cardCode: 'REPLACED', pointsBalance: 10, tier: 'gold' },
    { cardCode: '123', pointsBalance: 20 },
    { email: 'c@example.com', pointsBalance: 30, tier: 'silver' },
    { pointsBalance: 40 },
    { cardCode: expect.stringMatching(/^\d{16}$/), pointsBalance: 50 },
  ]);
});

test("a row never takes over someone else's card or phone", async () => {
  const { admin } = await addStation(server);
  const { cardCode } = await addCustomer(server, { name: 'Rightful Holder', phone: '202 555 0180' });
  const file = `Name,Card,Phone\nStranger A,${cardCode},\nStranger B,,2025550180\nStranger C,,2025550181\nStranger D,,202-555-0181`;
  const { problems } = await importFile(admin, 'customers', file);
  expect(problems.map(({ row, cause }) => [row, cause])).toEqual([
    [2, 'cardTaken'],
    [3, 'phoneTaken'],
    [5, 'repeated'],
  ]);
  expect(await customers(admin, cardCode)).toMatchObject([{ name: 'Rightful Holder' }]);
});

test('a file past the limits, without its columns or of another station is refused', async () => {
  const [{ admin }, other] = [await addStation(server), await addStation(server)];
  const refusal = async (file, by = admin) =>
    (await by.post(`${await upload(admin, file)}/run`, { kind: 'products', fileName: '' })).body.code;

  expect((await send(admin, Buffer.alloc(20 * 1024 * 1024 + 1, 'a'))).status).toBe(413);
  expect(await refusal(`Name,Price\n${'Over,1\n'.repeat(200_001)}`)).toBe('tooManyRows');
  expect(await refusal('\n\n')).toBe('emptyFile');
  expect(await refusal('Name,Cost\nOver,1')).toBe('columnsUndecided');
  expect(await refusal('Name,Price\nOver,1', other.admin)).toBe('fileGone');
  expect(await products(admin, 'over')).toEqual([]);
});
