import { randomUUID } from 'node:crypto';
import { addAccount, addCustomer, addStation } from '@/test/server/builders';
import { useServer } from '@/test/server/useServer';
import { postPoints, postToAccount } from '../ledgers/post';

const server = useServer();
let station;
beforeAll(async () => void (station = await addStation(server)));

const applicant = changes => ({
  id: randomUUID(),
  name: 'New Sample',
  email: null,
  phone: null,
  operator: station.cashier.actor,
  ...changes,
});
const auditOf = id => server.query('select action, actor_id, details from audit_entry where subject_id = $1', id);
const fiveAtOnce = request => Promise.all(Array.from({ length: 5 }, request));

describe('enrolling', () => {
  test('gives a random card code, and tells the till only the initials', async () => {
    const { body } = await station.till.post('/cards', applicant({ email: 'new@customers.example', phone: '(202) 555-0150' }));
    expect(body).toMatchObject({ customer: { initials: 'NS', phone: '2025550150', tier: 'basic', pointsBalance: 0 }, accounts: [] });
    expect(body.customer.cardCode).toMatch(/^\d{16}$/);
    expect(JSON.stringify(body)).not.toMatch(/Sample|example/);
  });

  test('repeated at once makes one customer and one audit entry', async () => {
    const wanted = applicant({ phone: '202 555 0151' });
    const replies = await fiveAtOnce(() => station.till.post('/cards', wanted));
    expect(new Set(replies.map(({ body }) => body.customer.cardCode)).size).toBe(1);
    expect(await auditOf(wanted.id)).toEqual([{ action: 'customer.enrolled', actor_id: station.cashier.id, details: {} }]);
  });

  test('refuses a phone number that is taken, however it is punctuated', async () => {
    await addCustomer(server, { phone: '202-555-0152' });
    expect(await station.till.post('/cards', applicant({ phone: '(202) 555 0152' }))).toMatchObject({
      status: 409,
      body: { code: 'phoneTaken' },
    });
  });

  test('cannot choose a tier or a card code', async () => {
    const { body } = await station.till.post('/cards', applicant({ tier: 'gold', cardCode: '1234' }));
    expect(body.customer).toMatchObject({ tier: 'basic', cardCode: expect.stringMatching(/^\d{16}$/) });
  });

  test.each([{ name: '  ' }, { phone: 'call me' }, { email: 'nobody' }])('refuses %j', async changes => {
    expect((await station.till.post('/cards', applicant(changes))).status).toBe(400);
  });
});

describe('replacing a card', () => {
  const replace = ({ id, cardCode }, { actor }) => station.till.post(`/cards/${id}/replacement`, { lostCode: cardCode, approvedBy: actor });

  test('keeps the points, and happens once however often it is asked', async () => {
    const holder = await addCustomer(server, { points: 300 });
    const replies = await fiveAtOnce(() => replace(holder, station.supervisor));
    const { customer } = replies[0].body;
    expect(customer.cardCode).not.toBe(holder.cardCode);
    expect(customer.pointsBalance).toBe(300);
    expect(replies.map(({ body }) => body.customer)).toEqual(Array(5).fill(customer));
    const details = { lostCard: holder.cardCode.slice(-4), newCard: customer.cardCode.slice(-4) };
    expect(await auditOf(holder.id)).toEqual([{ action: 'card.replaced', actor_id: station.supervisor.id, details }]);
  });

  test("needs a supervisor of the till's own station", async () => {
    const holder = await addCustomer(server);
    for (const approver of [station.cashier, (await addStation(server)).supervisor])
      expect((await replace(holder, approver)).status).toBe(403);
    expect((await station.till.get(`/cards/${holder.id}`)).body.customer.cardCode).toBe(holder.cardCode);
  });

  test('of nobody is not found', async () => {
    expect((await replace({ id: 'nobody', cardCode: '1234' }, station.supervisor)).status).toBe(404);
  });
});

test("activity lists the latest entries of each of the customer's own ledgers", async () => {
  const { id: customerId } = await addCustomer(server);
  const [quiet, busy] = [await addAccount(server, { customerId, balance: 700 }), await addAccount(server, { customerId })];
  await addAccount(server, { balance: 900 });
  for (let n = 1; n <= 12; n++) {
    await postPoints(server.db, { customerId, kind: 'sale', points: n, stationId: station.id });
    await postToAccount(server.db, { accountId: busy.id, kind: 'topUp', amount: n });
  }

  const { points, accounts } = (await station.till.get(`/cards/${customerId}/activity`)).body;
  const latest = [12, 11, 10, 9, 8, 7, 6, 5, 4, 3];
  expect(points.map(entry => entry.points)).toEqual(latest);
  expect(points[0]).toMatchObject({ kind: 'sale', station: station.name });
  expect(accounts.map(entry => entry.amount)).toEqual([...latest, 700]);
  expect(accounts.at(-1)).toMatchObject({ accountId: quiet.id, kind: 'opening', station: null });
});
