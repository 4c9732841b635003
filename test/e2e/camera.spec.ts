import { CUSTOMERS } from '../../dev/sample/codes';
import { expect, test } from './fixtures';
import { cameraShowing } from './scanner';
import { loyaltyScreens } from './screens/loyalty';

test.use(cameraShowing(CUSTOMERS.fleet.cardCode));

test('a QR code shown to the camera attaches its customer', async ({ till }) => {
  const loyalty = loyaltyScreens(till);
  await till.openCustomer();
  await expect(loyalty.summary).toContainText(/SH.*Commercial account.*€1,500.00/);
  await till.checkScreen('identified');
  await loyalty.confirmAttach();
  await expect(till.cart.getByTestId('cart-customer')).toContainText('SH');
});
