import { randomUUID } from 'node:crypto';
import { addRule, addStation } from '@/test/server/builders';
import { lineOf, saleOf, voidOf } from '@/test/server/records';
import { useMailbox } from '@/test/server/useMailbox';
import { useServer } from '@/test/server/useServer';

const mailbox = useMailbox();
const server = useServer(mailbox.env);

const mail = (till, { id }, to) => till.post(`/sales/${id}/receipt-mail`, { to });

async function sold(till, options) {
  const sale = saleOf(till, options);
  expect((await till.push('sale', sale)).status).toBe(200);
  return sale;
}

test("a receipt is mailed from the server's record, in the station's time", async () => {
  const seller = { name: 'Fuel & <Co>', address: '1 Test Road', taxNumber: 'X1', footer: 'Drive safely' };
  const { id, till, fuel } = await addStation(server, { seller, timeZone: 'America/Chicago' });
  const sale = await sold(till, { at: '2026-01-16T05:30:00.000Z', lines: [lineOf(fuel, 4000)], rules: [await addRule(server, id)] });
  expect((await mail(till, sale, ' Driver@Customers.example ')).status).toBe(200);

  const { subject, text, html } = await mailbox.take('driver@customers.example');
  expect(subject).toBe('Your receipt from Test station');
  expect(html).toContain('Fuel &amp; &lt;Co&gt;');
  expect(text.split('\n').map(line => line.replace(/\s+/g, ' ').trim())).toEqual(
    expect.arrayContaining([
      ...['Tax number X1', `${till.receiptPrefix}-000001`, 'Time Jan 15, 2026, 11:30 PM', 'Operator Test cashier', 'Unleaded 95 80.00'],
      ...['40.00 L × 2.000', 'Discount -4.00', 'Total in EUR 76.00', 'Cash 76.00', '21% tax in 76.00 13.19', 'Drive safely'],
    ])
  );
});

test('no text that a till chose gets into the mail', async () => {
  const { till, goods } = await addStation(server);
  const lines = [lineOf({ ...goods, name: 'CHOSEN' }), lineOf({ ...goods, id: 'CHOSEN', name: 'CHOSEN' })];
  const sale = await sold(till, { lines, operator: { ...till.operator, name: 'CHOSEN' }, receiptNumber: { prefix: 'CHOSEN', counter: 1 } });
  await till.post(`/sales/${sale.id}/receipt-mail`, { to: 'plain@customers.example', text: 'CHOSEN', subject: 'CHOSEN' });
  const received = await mailbox.take('plain@customers.example');
  expect(received.text).toContain('Car wash');
  expect(JSON.stringify(received)).not.toContain('CHOSEN');
});

test('one receipt is mailed three times a day at most, and a failed mail does not count', async () => {
  const { till, goods } = await addStation(server);
  const sale = await sold(till, { lines: [lineOf(goods)] });
  const statuses = [];
  for (const domain of ['refused', 'a', 'b', 'c', 'd']) statuses.push((await mail(till, sale, `driver@${domain}.example`)).status);
  expect(statuses).toEqual([424, 200, 200, 200, 429]);
});

test("a sale that is unsynced, voided or another station's is refused, as is a list of addresses", async () => {
  const { till, goods, supervisor } = await addStation(server);
  const sale = await sold(till, { lines: [lineOf(goods)] });
  const to = 'nobody@customers.example';
  expect((await mail(till, { id: randomUUID() }, to)).body.code).toBe('saleNotSynced');
  expect((await mail((await addStation(server)).till, sale, to)).status).toBe(404);
  expect((await mail(till, sale, `${to}, other@customers.example`)).status).toBe(400);
  expect((await mail(till, { id: 'not-an-id' }, to)).status).toBe(400);
  await till.push('void', voidOf(sale, supervisor.actor));
  expect((await mail(till, sale, to)).body.code).toBe('noReceiptToMail');
  expect(mailbox.unread.flatMap(({ recipients }) => recipients)).not.toContain(to);
});
