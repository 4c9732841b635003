import { addAccount, addCoupon, addCustomer, addStation } from '@/test/server/builders';
import { refused } from '@/test/server/inspect';
import { useServer } from '@/test/server/useServer';

const server = useServer();
let station;
beforeAll(async () => void (station = await addStation(server)));
const cardOf = code => station.till.get(`/customers/by-code/${encodeURIComponent(code)}`);

test('cards 00123 and 123 stay distinct, and a card number wins over the same phone number', async () => {
  const wanted = [
    { cardCode: '00123' },
    { cardCode: '123' },
    { cardCode: 'ab/c 7' },
    { phone: '+1 202-555-0150' },
    { phone: '5550151' },
    { cardCode: '5550151' },
  ];
  const ids = (await Promise.all(wanted.map(values => addCustomer(server, values)))).map(({ id }) => id);
  const found = await Promise.all(['00123', '123', ' AB/c7 ', '1 (202) 555.0150', '555-0151', '5550151'].map(cardOf));
  expect(found.map(({ body }) => body.customer.id)).toEqual(ids);
});

test('a blocked customer is found, with their accounts', async () => {
  const customer = await addCustomer(server, { blocked: true });
  const account = await addAccount(server, { customerId: customer.id, balance: 1234 });
  expect((await cardOf(customer.cardCode)).body).toMatchObject({
    customer: { blocked: true },
    accounts: [{ id: account.id, balance: 1234, volumeUsed: 0 }],
  });
});

test('a coupon is found in any letter case', async () => {
  const coupon = await addCoupon(server, station.id);
  expect((await station.till.get(`/coupons/${coupon.code.toLowerCase()}`)).body).toEqual(coupon);
});

test.each(['999', "' or 1=1 --", '%', 'x'.repeat(500), 'x'.repeat(3000)])('an unknown code is not found (%#)', async code => {
  expect([await cardOf(code), await station.till.get(`/coupons/${encodeURIComponent(code)}`)]).toMatchObject(
    Array(2).fill(refused(404, 'notFound'))
  );
});
