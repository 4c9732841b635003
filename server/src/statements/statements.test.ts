import { parse } from 'csv-parse/sync';
import { addAccount, addCustomer, addStation } from '@/test/server/builders';
import { lineOf, saleOf, voidOf } from '@/test/server/records';
import { useMailbox } from '@/test/server/useMailbox';
import { useServer } from '@/test/server/useServer';
import { postToAccount } from '../ledgers/post';

const mailbox = useMailbox();
const server = useServer(mailbox.env);
const MARCH = { from: '2025-03-01', to: '2025-03-31' };

let admin, url;
const get = async (form, period = MARCH) => (await admin.get(`${url}${form}?${new URLSearchParams(period)}`)).body;

beforeAll(async () => {
  const { till, fuel, goods, supervisor, ...station } = await addStation(server);
  const customer = await addCustomer(server, { name: '<b>Haul & Sons</b>' });
  const account = await addAccount(server, {
    customerId: customer.id,
    timeZone: 'America/Chicago',
    creditLimit: 100_000,
    allowedProductIds: [fuel.id, goods.id],
  });
  const sell = async (at, plate, line) => {
    const sale = saleOf(till, { lines: [line], customer, account: { ...account, vehiclePlates: plate ? [plate] : [] }, at });
    expect((await till.push('sale', sale)).status).toBe(200);
    return sale;
  };

  await sell('2025-03-01T06:00:00.000Z', 'VAN-2', lineOf(fuel, 2000));
  await sell('2025-04-01T04:59:59.000Z', 'VAN-1', lineOf(fuel, 3000));
  await sell('2025-04-01T05:00:00.000Z', 'VAN-1', lineOf(fuel, 9900));
  await sell('2025-03-10T12:00:00.000Z', null, lineOf(goods));
  const voided = await sell('2025-03-11T12:00:00.000Z', 'VAN-1', lineOf(fuel, 500));
  await till.push('void', voidOf(voided, supervisor.actor, { at: '2025-03-11T12:05:00.000Z' }));
  await postToAccount(server.db, { accountId: account.id, kind: 'payment', amount: 5000, note: '=cmd()', at: '2025-03-20T12:00:00Z' });
  // February's last minute in Chicago, from a till that was offline until April.
  await sell('2025-03-01T05:59:00.000Z', 'VAN-1', lineOf(fuel, 1000));

  admin = station.admin;
  url = `/accounts/${account.id}/statement`;
});

test("a statement adds up by vehicle, over days of the account's time zone", async () => {
  expect(await get('')).toEqual({
    ...{ opening: -2000, purchases: 11_000, payments: 5000, corrections: 0, closing: -8000 },
    vehicles: [
      { plate: 'VAN-1', sales: 2, volume: 3000, amount: 6000 },
      { plate: 'VAN-2', sales: 1, volume: 2000, amount: 4000 },
      { plate: null, sales: 1, volume: 0, amount: 1000 },
    ],
  });
  expect(await get('', { from: '2025-04-01', to: '2025-04-30' })).toMatchObject({ opening: -8000, closing: -27_800 });
  expect((await get('', { from: '2025-04-02', to: '2025-04-01' })).code).toBe('invalidRequest');
});

test('the export has every entry in local time, and a note stays text', async () => {
  const rows = parse((await get('/csv')).text, { bom: true, columns: true });
  expect(rows.map(row => [row.Vehicle, row.Time, row.Litres, row.Charged, row.Credited, row.Note])).toEqual([
    ['VAN-1', '2025-03-11 07:00', '5.00', '10.00', '', ''],
    ['VAN-1', '2025-03-11 07:05', '', '', '10.00', 'Rung up wrongly'],
    ['VAN-1', '2025-03-31 23:59', '30.00', '60.00', '', ''],
    ['VAN-2', '2025-03-01 00:00', '20.00', '40.00', '', ''],
    ['', '2025-03-10 07:00', '', '10.00', '', ''],
    ['', '2025-03-20 07:00', '', '', '50.00', "'=cmd()"],
  ]);
});

test('the page shows each vehicle, and a name stays text', async () => {
  const { html } = await get('/page');
  expect(html).toContain('&lt;b&gt;Haul &amp; Sons&lt;/b&gt;');
  expect(html).not.toContain('<b>');
  expect(html.replace(/(<[^>]+>|\s)+/g, ' ')).toMatch(
    /Closing balance -80.00 VAN-1 .* Total 30.00 60.00 VAN-2 .* Total 20.00 40.00 Without a vehicle/
  );
});

test('a statement is mailed with its entries attached, and audited only if it was sent', async () => {
  expect((await admin.post(`${url}/mail`, { ...MARCH, email: 'fleet@refused.example' })).body.code).toBe('mailFailed');
  await admin.post(`${url}/mail`, { ...MARCH, email: 'fleet@example.com' });

  const mail = await mailbox.take('fleet@example.com');
  expect(mail.text).toContain('-80.00 EUR');
  expect(Buffer.from(mail.attachments[0].content).toString()).toContain('VAN-2,2025-03-01 00:00');
  expect(await server.query(`select details ->> 'email' as email from audit_entry where action = 'statement.mailed'`)).toEqual([
    { email: 'fleet@example.com' },
  ]);
});
