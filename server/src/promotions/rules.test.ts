import { randomUUID } from 'node:crypto';
import { addStation } from '@/test/server/builders';
import { useServer } from '@/test/server/useServer';

const server = useServer();
const usual = { kind: 'perLitre', value: 100, productId: null, tier: 'gold', priority: 1, active: true };
const create = (admin, values = {}) => admin.post('/discount-rules', { id: randomUUID(), ...usual, ...values });

test("a rule reaches its own station's tills and no other's, and no other administrator can touch it", async () => {
  const [own, other] = [await addStation(server), await addStation(server)];
  const { body: rule } = await create(own.admin, { productId: own.fuel.id });
  expect(rule.product).toMatchObject({ name: 'Unleaded 95' });

  expect((await own.till.get('/sync/catalogue')).body.discountRules).toMatchObject([{ ...usual, productId: own.fuel.id }]);
  expect((await other.till.get('/sync/catalogue')).body.discountRules).toEqual([]);
  expect((await other.admin.get('/discount-rules')).body.items).toEqual([]);
  expect((await other.admin.put(`/discount-rules/${rule.id}`, rule)).status).toBe(404);
});

test('a rule that could never apply is refused', async () => {
  const { admin, goods } = await addStation(server);
  expect((await create(admin, { productId: goods.id })).body.code).toBe('notSoldByLitre');
  expect((await create(admin, { productId: 'nothing' })).body.code).toBe('noSuchProduct');
  expect((await create(admin, { kind: 'percent', value: 100_001 })).status).toBe(400);
  expect((await admin.get('/discount-rules')).body.items).toEqual([]);
});

test('an edit is audited, and one made on an old view is a conflict', async () => {
  const { admin } = await addStation(server);
  const { body: rule } = await create(admin);
  await admin.put(`/discount-rules/${rule.id}`, { ...rule, value: 120 });
  expect((await admin.put(`/discount-rules/${rule.id}`, { ...rule, active: false })).body.code).toBe('editConflict');

  expect((await admin.get(`/discount-rules/${rule.id}`)).body).toMatchObject({ value: 120, active: true });
  expect(await server.query(`select details from audit_entry where subject_id = $1 and action = 'rule.changed'`, rule.id)).toEqual([
    { details: { changes: { perLitreOff: { from: 100, to: 120 } } } },
  ]);
});

test('the list puts active rules and high priorities first, across pages', async () => {
  const { admin, fuel, goods } = await addStation(server);
  await create(admin, { priority: 50, active: false });
  await create(admin, { priority: 9, productId: fuel.id });
  await create(admin, { priority: 10, kind: 'percent', productId: goods.id });
  const priorities = async query => (await admin.get(`/discount-rules?${query}`)).body.items.map(({ priority }) => priority);

  const { items, next } = (await admin.get('/discount-rules?limit=1')).body;
  expect([items[0].priority, ...(await priorities(`after=${next}`))]).toEqual([10, 9, 50]);
  expect(await priorities('search=wash')).toEqual([10]);
  expect(await priorities(`covering=${fuel.id}`)).toEqual([9, 50]);
});
