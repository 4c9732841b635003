import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { addCustomer, addProduct, addStation } from '@/test/server/builders';
import { lineOf, saleOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';

const server = useServer();
const terms = {
  kind: 'fixed',
  value: 500,
  productId: null,
  minTotal: 0,
  validFrom: '2020-01-01T00:00:00.000Z',
  validTo: '2100-01-01T00:00:00.000Z',
};
const issue = (admin, values = {}) =>
  admin.post('/issued-coupons', { id: randomUUID(), code: null, singleUse: true, customerId: null, terms, ...values });
const issueBatch = (admin, values = {}) => admin.post('/coupon-batches', { id: randomUUID(), name: 'Spring', size: 25, terms, ...values });

test('every station takes a coupon, and only the issuer changes it', async () => {
  const [own, other] = [await addStation(server), await addStation(server)];
  const { id: customerId } = await addCustomer(server);
  const { body: coupon } = await issue(own.admin, { code: 'spring-5', customerId });
  expect(coupon).toMatchObject({ id: 'SPRING-5', customerName: 'Test Customer', ownedBy: null });

  const edit = value => ({ version: coupon.version, terms: { ...terms, value } });
  expect((await other.admin.put('/issued-coupons/SPRING-5', edit(9000))).body.code).toBe('ownedElsewhere');
  await own.admin.put('/issued-coupons/SPRING-5', edit(600));
  expect((await own.admin.put('/issued-coupons/SPRING-5', edit(700))).body.code).toBe('editConflict');
  expect((await other.till.get('/coupons/SPRING-5')).body).toMatchObject({ value: 600, customerId });
});

test('a retry gets the same random code', async () => {
  const { admin } = await addStation(server);
  const id = randomUUID();
  const [first, second] = await Promise.all([issue(admin, { id }), issue(admin, { id })]);
  expect(first.body.id).toMatch(/^[A-Z\d]{12}$/);
  expect(second.body.id).toBe(first.body.id);
});

test('a code that scans as something else is refused', async () => {
  const { admin, id } = await addStation(server);
  await issue(admin, { code: 'TAKEN' });
  await addProduct(server, id, { barcode: '4006381333931' });
  for (const code of ['taken', '4006381333931', (await addCustomer(server)).cardCode]) {
    expect((await issue(admin, { code })).body.code).toBe('codeTaken');
  }
});

test('terms that make no sense are refused', async () => {
  const { admin, goods } = await addStation(server);
  const refusal = async change => (await issue(admin, { terms: { ...terms, ...change } })).body.code;
  expect(await refusal({ kind: 'percent', value: 100_001 })).toBe('invalidRequest');
  expect(await refusal({ validTo: '2019-01-01T00:00:00Z' })).toBe('invalidRequest');
  expect(await refusal({ kind: 'productFree', value: 100 })).toBe('invalidRequest');
  expect(await refusal({ kind: 'productFree', value: 150, productId: goods.id })).toBe('wholePiecesOnly');
});

test('a batch is issued once, counts its used codes, and leaves them out of a reprint', async () => {
  const { admin, till, goods } = await addStation(server);
  const id = randomUUID();
  await Promise.all([issueBatch(admin, { id }), issueBatch(admin, { id })]);
  const { codes } = (await admin.get(`/coupon-batches/${id}/codes`)).body;
  expect(new Set(codes).size).toBe(25);

  const { body: coupon } = await till.get(`/coupons/${codes[0]}`);
  expect((await till.push('sale', saleOf(till, { lines: [lineOf(goods)], coupons: [coupon] }))).status).toBe(200);

  expect((await admin.get('/coupon-batches?search=SPR')).body.items[0]).toMatchObject({ id, size: 25, used: 1, terms });
  expect((await admin.get(`/coupon-batches/${id}/codes`)).body.codes).toEqual(codes.slice(1));
  const rows = parse((await admin.get(`/coupon-batches/${id}/csv`)).body.text, { bom: true, columns: true });
  expect(rows.map(row => [row.Code, row['Amount off'], row.Used !== ''])).toEqual(codes.map(code => [code, '5.00', code === codes[0]]));
});

test("a batch's codes are changed together, by their issuer, and are listed only when searched for whole", async () => {
  const [{ admin, till }, other] = [await addStation(server), await addStation(server)];
  const { body: batch } = await issueBatch(admin);
  const url = `/coupon-batches/${batch.id}`;
  const code = (await admin.get(`${url}/codes`)).body.codes.at(-1);
  const ended = { ...batch, terms: { ...terms, validTo: '2021-01-01T00:00:00.000Z' } };

  for (const reply of [other.admin.put(url, ended), other.admin.get(`${url}/codes`), other.admin.get(`${url}/csv`)]) {
    expect((await reply).body.code).toBe('ownedElsewhere');
  }
  expect((await admin.put(`/issued-coupons/${code}`, ended)).body.code).toBe('partOfBatch');
  await admin.put(url, ended);
  expect((await admin.put(url, batch)).body.code).toBe('editConflict');
  expect((await till.get(`/coupons/${code}`)).body.validTo).toBe(ended.terms.validTo);

  expect((await admin.get(`/issued-coupons?search=${code.slice(0, 8)}`)).body.items).toEqual([]);
  expect((await admin.get(`/issued-coupons?search=${code}`)).body.items).toMatchObject([{ batchId: batch.id }]);
  expect((await issueBatch(admin, { size: 10_001 })).status).toBe(400);
});
