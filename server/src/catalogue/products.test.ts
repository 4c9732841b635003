import { randomUUID } from 'node:crypto';
import { addProduct, addStation } from '@/test/server/builders';
import { useServer } from '@/test/server/useServer';

const server = useServer();

const blank = { kind: 'goods', price: 1500, shortName: null, barcode: null, minimumAge: null, taxRate: null, active: true };
const create = (admin, values) => admin.post('/products', { id: randomUUID(), ...blank, ...values });
const read = async (admin, { id }) => (await admin.get(`/products/${id}`)).body;
const pulled = async (till, { id }) => (await till.get('/sync/catalogue')).body.products.find(product => product.id === id);
const audited = ({ id }) => server.query('select action, details from audit_entry where subject_id = $1 order by id', id);

test('a new product reaches the till, and a retry makes no second one', async () => {
  const { admin, till } = await addStation(server);
  const beer = { id: randomUUID(), name: ' Lager ', barcode: '4006381333931', minimumAge: 18, taxRate: 9000 };
  const replies = await Promise.all([create(admin, beer), create(admin, beer)]);

  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  expect(await pulled(till, beer)).toMatchObject({ ...beer, name: 'Lager', price: 1500, unit: 'piece' });
  expect(await audited(beer)).toMatchObject([{ action: 'product.created' }]);
});

test('a barcode is taken however many leading zeros it is written with, and is found by either spelling', async () => {
  const { admin } = await addStation(server);
  await create(admin, { name: 'Cola', barcode: '012345678905' });
  expect((await create(admin, { name: 'Other cola', barcode: '0012345678905' })).body.code).toBe('barcodeTaken');
  expect((await admin.get('/products?search=0012345678905')).body.items).toMatchObject([{ name: 'Cola' }]);
});

test('a fuel grade needs a price and a name of its own', async () => {
  const { admin } = await addStation(server);
  expect((await create(admin, { kind: 'fuel', name: 'Paraffin', price: 0 })).body.code).toBe('fuelIsFree');
  expect((await create(admin, { kind: 'fuel', name: 'UNLEADED 95' })).body.code).toBe('gradeExists');
  expect((await create(admin, { kind: 'fuel', name: 'Paraffin' })).body).toMatchObject({ unit: 'litre' });
});

test('of two administrators who edit one product, the second is told and changes nothing', async () => {
  const { admin, goods } = await addStation(server);
  const seen = await read(admin, goods);
  const replies = await Promise.all(
    [{ name: 'Wash' }, { taxRate: 5000 }].map(edit => admin.put(`/products/${goods.id}`, { ...seen, ...edit }))
  );

  const [saved, refused] = replies.sort((a, b) => a.status - b.status);
  expect([saved.status, refused.body.code]).toEqual([200, 'editConflict']);
  expect(await read(admin, goods)).toEqual(saved.body);
  expect(await audited(goods)).toHaveLength(1);
});

test("a station sells another's product on its own terms, and cannot change what they share", async () => {
  const [owner, other] = [await addStation(server, { name: 'Owner' }), await addStation(server)];
  const url = `/products/${owner.goods.id}`;
  const seen = await read(other.admin, owner.goods);
  expect(seen).toMatchObject({ price: null, active: false, ownedBy: 'Owner' });

  expect((await other.admin.put(url, { ...seen, name: 'Mine', firstPrice: 9000 })).body.code).toBe('ownedElsewhere');
  expect((await other.admin.put(url, { ...seen, active: true })).body.code).toBe('priceNeeded');
  await other.admin.put(url, { ...seen, active: true, taxRate: 7000, firstPrice: 9000 });
  await owner.admin.put(url, { ...(await read(owner.admin, owner.goods)), name: 'Deluxe wash' });

  expect(await pulled(other.till, owner.goods)).toMatchObject({ name: 'Deluxe wash', price: 9000, taxRate: 7000, active: true });
  expect(await pulled(owner.till, owner.goods)).toMatchObject({ price: 10_000, taxRate: null });
  expect((await audited(owner.goods)).at(-1).details).toEqual({ changes: { name: { from: 'Car wash', to: 'Deluxe wash' } } });
});

test('pages hold every product once, also where names are alike', async () => {
  const { admin, id } = await addStation(server);
  const added = [];
  for (let count = 0; count < 7; count += 1) added.push((await addProduct(server, id, { name: 'Crème twin' })).id);

  const listed = [];
  let after = '';
  do {
    const { items, next } = (await admin.get(`/products?limit=3&search=TWIN+creme${after && `&after=${after}`}`)).body;
    listed.push(...items.map(item => item.id));
    after = next;
  } while (after);
  expect(listed.sort()).toEqual(added.sort());
});

test('a search takes wildcards as text, and the filters follow the range', async () => {
  const [{ admin, id }, other] = [await addStation(server), await addStation(server)];
  await addProduct(server, id, { name: 'Juice 100%' });
  await addProduct(server, id, { name: 'Juice 1000', active: false });
  await addProduct(server, other.id, { name: 'Juice elsewhere' });
  const names = async query => (await admin.get(`/products?${query}`)).body.items.map(({ name }) => name);

  expect(await names('search=100%25')).toEqual(['Juice 100%']);
  expect(await names('search=ju&range=onSale')).toEqual(['Juice 100%']);
  expect(await names('search=juice&range=notOnSale')).toEqual(['Juice 1000', 'Juice elsewhere']);
  expect(await names('kind=fuel&range=onSale')).toEqual(['Unleaded 95']);
});
