import { cataloguePageSchema } from '@pumpside/domain/api/pull';
import { pinMatches } from '@pumpside/domain/pin';
import { priceSale } from '@pumpside/domain/pricing/priceSale';
import { clientOf } from '@/test/server/client';
import { lineOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';
import { LOGINS } from '../logins';
import { COUPONS } from './codes';
import { loadSampleStation } from './station';

const server = useServer();

test('a till that binds to the sample station pulls all of it, and a second load only moves the controller', async () => {
  expect(await loadSampleStation(server.db, { controllerPort: 4001 })).toBe(true);
  expect(await loadSampleStation(server.db, { controllerPort: 4002 })).toBe(false);

  const { token } = (await clientOf(server).post('/auth/login', LOGINS.admin)).body;
  const { deviceKey } = (await clientOf(server, { token }).post('/stations/bind', { deviceName: 'Counter' })).body;
  const page = cataloguePageSchema.parse((await clientOf(server, { token, deviceKey }).get('/sync/catalogue')).body);

  expect(page.station).toMatchObject({ name: 'Harbour Road', controllerPort: 4002 });
  expect([page.nozzles.length, page.products.length, page.customers.length, page.accounts.length]).toEqual([24, 63, 9, 4]);
  expect(pinMatches(LOGINS.cashier.pin, page.employees.find(({ role }) => role === 'cashier').pinHash)).toBe(true);

  const lines = [lineOf(page.products.find(({ name }) => name === 'Car wash'))];
  const rejectionOf = code => {
    const coupons = page.coupons.filter(coupon => coupon.code === code);
    return priceSale({ lines, coupons, customer: null, rules: [], pointsRequested: 0, pricedAt: page.serverTime }).rejectedCoupons[0]
      ?.reason;
  };
  for (const reason of ['expired', 'notYetValid', 'alreadyUsed', 'belowMinimum']) expect(rejectionOf(COUPONS[reason])).toBe(reason);
  expect(rejectionOf(COUPONS.productFree)).toBe('productMissing');
});
