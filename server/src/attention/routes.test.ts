import { randomUUID } from 'node:crypto';
import { addAccount, addCustomer, addStation } from '@/test/server/builders';
import { lineOf, saleOf, shiftOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';
import { writtenOff } from '@/test/server/writtenOff';

const server = useServer();

const EVER = 'from=2000-01-01&to=2999-12-31';
const listed = async (admin, query = '') => (await admin.get(`/attention?${query}`)).body.items;
const close = (admin, { id }, note = 'Seen to') => admin.post(`/attention/${id}/closure`, { note });
const silence = ({ id }, length) => server.query('update device set last_contact_at = now() - $2::interval where id = $1', id, length);

async function troubledStation() {
  const station = await addStation(server);
  const { till, fuel, supervisor } = station;
  const customer = await addCustomer(server, { name: 'Test Haulage' });
  const account = await addAccount(server, { customerId: customer.id, balance: 500, allowedProductIds: [fuel.id] });
  await till.push('sale', saleOf(till, { lines: [lineOf(fuel, 1000)], customer, account }));
  till.nextReceipt();
  const lost = writtenOff(saleOf(till, { lines: [lineOf(fuel, 3150)] }), supervisor.actor, { plate: 'AB-123', note: 'Red van' });
  await till.push('sale', lost);
  const review = {
    ...{ id: randomUUID(), shiftId: till.shiftId, reason: 'parked', productId: fuel.id, saleId: null, volumeRecorded: 0, resolution: null },
    delivery: { ...lost.fueling.delivery, id: randomUUID(), pumpNo: 4, volume: 500, amount: 1000 },
    raisedAt: lost.createdAt,
  };
  await till.push('review', review);
  await silence(till, '3 days');
  return { ...station, customer, review };
}

test('one list holds every kind of trouble, with what it takes to act on it', async () => {
  const { admin, till, customer } = await troubledStation();
  const items = await listed(admin);
  expect(items).toHaveLength(5);
  expect(Object.fromEntries(items.map(item => [item.kind, item]))).toMatchObject({
    accountOverdrawn: {
      ...{ customer: 'Test Haulage', cardCode: customer.cardCode, receiptNumber: `${till.receiptPrefix}-000001` },
      ...{ operator: 'Test cashier', amount: 2000, details: { over: 1500 } },
    },
    receiptGap: { till: 'Test till', amount: null, details: { from: 2, to: 2 } },
    driveOff: {
      amount: 6300,
      details: { plate: 'AB-123', note: 'Red van', approvedBy: 'Test supervisor', grade: 'Unleaded 95', volume: 3150 },
    },
    review: { amount: 1000, details: { reason: 'parked', pumpNo: 4, volume: 500, grade: 'Unleaded 95' } },
    silentTill: { till: 'Test till' },
  });

  const first = (await admin.get('/attention?limit=2')).body;
  expect([...first.items, ...(await listed(admin, `after=${first.next}`))]).toEqual(items);
  expect(await listed(admin, 'search=ab-123')).toMatchObject([{ kind: 'driveOff' }]);
  expect(await listed(admin, 'search=haulage')).toMatchObject([{ kind: 'accountOverdrawn' }]);
});

test('each item is dealt with once, with a note that the audit log keeps', async () => {
  const { admin } = await troubledStation();
  const stranger = (await addStation(server)).admin;
  for (const item of await listed(admin)) {
    expect((await close(stranger, item)).status).toBe(404);
    expect((await close(admin, item, ' ')).status).toBe(400);
    expect((await Promise.all([close(admin, item), close(admin, item)])).map(({ status }) => status).sort()).toEqual([200, 409]);
  }
  expect(await listed(admin)).toEqual([]);
  expect(await listed(admin, 'state=closed')).toMatchObject(Array(5).fill({ closedBy: 'Test admin', closingNote: 'Seen to' }));
  const log = (await admin.get(`/audit?${EVER}&search=attention`)).body.items;
  expect(log).toMatchObject(Array(5).fill({ action: 'attention.closed', actorName: 'Test admin', details: { note: 'Seen to' } }));
  expect((await admin.get(`/audit/csv?${EVER}`)).body.text.match(/attention\.closed/g)).toHaveLength(5);
  expect((await stranger.get(`/audit?${EVER}&search=attention`)).body.items).toEqual([]);
});

test('a fill that a supervisor explains at the till leaves the list', async () => {
  const { admin, supervisor, till, review } = await troubledStation();
  await till.push('review', { ...review, resolution: { saleId: null, note: 'Pump test', by: supervisor.actor, at: review.raisedAt } });
  expect(await listed(admin, 'state=closed')).toMatchObject([{ kind: 'review', closedBy: 'Test supervisor', closingNote: 'Pump test' }]);
});

test('a till is silent sooner during a shift, and is listed again after a new silence', async () => {
  const { admin, till } = await addStation(server);
  await silence(till, '3 hours');
  expect(await listed(admin)).toEqual([]);
  await till.push('shift', shiftOf(till));
  await silence(till, '3 hours');
  await close(admin, (await listed(admin))[0]);
  expect(await listed(admin)).toEqual([]);
  await silence(till, '2 hours');
  expect(await listed(admin)).toMatchObject([{ kind: 'silentTill' }]);
  await till.revoke();
  expect(await listed(admin)).toEqual([]);
});

test("a revoked till's sale is in no report until an administrator accepts it", async () => {
  const { admin, till, goods } = await addStation(server);
  const report = async () => (await admin.get(`/reports/takings?${EVER}`)).body;
  await till.revoke();
  await till.push('sale', saleOf(till, { lines: [lineOf(goods)] }));
  const [item] = await listed(admin);
  expect(item).toMatchObject({ kind: 'dispute', amount: 1000, details: { entity: 'sale' }, refusal: { code: 'sentByRevokedDevice' } });
  expect(await report()).toMatchObject({ disputes: 1, totals: { takings: 0 } });

  await close(admin, item);
  expect(await report()).toMatchObject({ disputes: 0, totals: { takings: 1000 } });
  expect(await listed(admin)).toEqual([]);
});
