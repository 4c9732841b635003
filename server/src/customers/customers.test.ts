import { randomUUID } from 'node:crypto';
import { addAccount, addCustomer, addStation } from '@/test/server/builders';
import { lineOf, saleOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';

const server = useServer();

test('a customer is found by name, e-mail address, phone or card, and the filters narrow the list', async () => {
  const { admin } = await addStation(server);
  const contact = { name: 'Zoë Finder', email: 'seek@example.com', phone: '+1 202-555-0150' };
  const { body: added } = await admin.post('/customers', { id: randomUUID(), tier: 'silver', ...contact });
  const blocked = await addCustomer(server, { name: 'Blocked Finder', blocked: true });
  await addAccount(server, { customerId: added.id });
  const ids = async query => (await admin.get(`/customers?${new URLSearchParams(query)}`)).body.items.map(({ id }) => id);

  for (const search of ['finder ZOE', 'zo', 'seek@', '(202) 555-0150', added.cardCode.replace(/.{4}/g, '$& ')]) {
    expect(await ids({ search })).toEqual([added.id]);
  }
  expect(await ids({ search: 'finder' })).toEqual([blocked.id, added.id]);
  expect(await ids({ search: 'finder', only: 'withAccount' })).toEqual([added.id]);
  expect(await ids({ search: 'finder', only: 'blocked' })).toEqual([blocked.id]);
});

test('tier and block reach the tills without the name, and a sale in between is no conflict', async () => {
  const [{ admin, till, goods }, other] = [await addStation(server), await addStation(server)];
  const customer = await addCustomer(server);
  const url = `/customers/${customer.id}`;
  const { body: seen } = await admin.get(url);
  await till.push('sale', saleOf(till, { lines: [lineOf(goods)], customer }));

  await admin.put(url, { ...seen, name: 'Renamed Holder', tier: 'gold', blocked: true });
  expect((await other.admin.put(url, { ...seen, tier: 'silver' })).body.code).toBe('editConflict');

  const { body: pull } = await other.till.get('/sync/catalogue');
  expect(pull.customers.find(({ id }) => id === customer.id)).toMatchObject({
    initials: 'RH',
    tier: 'gold',
    blocked: true,
    pointsBalance: 1,
  });
  expect(JSON.stringify(pull)).not.toContain('Renamed');
});

test('two customers cannot share a phone number', async () => {
  const { admin } = await addStation(server);
  await addCustomer(server, { phone: '202 555 0160' });
  const { body: seen } = await admin.get(`/customers/${(await addCustomer(server)).id}`);
  expect((await admin.put(`/customers/${seen.id}`, { ...seen, phone: '(202) 555-0160' })).body.code).toBe('phoneTaken');
});

test('a points adjustment is a ledger entry with a reason, applied once however often it is sent', async () => {
  const { admin } = await addStation(server);
  const { id } = await addCustomer(server, { points: 100 });
  const url = `/customers/${id}/points`;
  const goodwill = { id: randomUUID(), direction: 'add', points: 50, reason: 'Goodwill' };

  const replies = await Promise.all(Array.from({ length: 10 }, () => admin.post(url, goodwill)));
  expect(replies.map(({ body }) => body)).toEqual(Array(10).fill({ balance: 150 }));
  expect((await admin.post(url, { ...goodwill, points: 60 })).body.code).toBe('alreadyApplied');
  expect((await admin.post(url, { ...goodwill, id: randomUUID(), reason: ' ' })).status).toBe(400);

  expect((await admin.get(url)).body.items).toMatchObject([
    { kind: 'adjustment', points: 50, note: 'Goodwill', by: 'Test admin' },
    { kind: 'opening' },
  ]);
  expect(await server.query('select action from audit_entry where subject_id = $1', id)).toEqual([{ action: 'points.adjusted' }]);
});

test('no more points can be removed than there are, and the corrected request goes through', async () => {
  const { admin } = await addStation(server);
  const url = `/customers/${(await addCustomer(server, { points: 100 })).id}/points`;
  const removal = { id: randomUUID(), direction: 'remove', points: 101, reason: 'Given twice' };
  expect((await admin.post(url, removal)).body).toMatchObject({ code: 'pointsBelowZero', details: { count: 100 } });
  expect((await admin.post(url, { ...removal, points: 100 })).body).toEqual({ balance: 0 });
});
