import { COUPONS, CUSTOMERS, GRADES } from '../../dev/sample/codes';
import { setFuelPrice } from '../rig/sampleChanges';
import { expect, test } from './fixtures';
import { scanWithKeyboard } from './scanner';
import { loyaltyScreens } from './screens/loyalty';

const { gold, saver, silver, blocked } = CUSTOMERS;

const pointsOnServer = (server, { id }) =>
  expect.poll(async () => (await server.query('select points_balance from customer where id = $1', id))[0].points_balance);

test('acceptance 2: a gold customer pays 76.00 for 40 L at 2.00 and earns 7 points', async ({ freshTill: till, server, pumps }) => {
  await setFuelPrice(server, GRADES.unleaded95, 2000);
  await till.setUp();
  await loyaltyScreens(till).attach(gold);
  await till.addFuel({ pump: 1, litres: '40' });
  await till.openCart();
  await expect(till.cart.getByTestId('cart-total')).toHaveText('€76.00');
  await expect(till.cart).toContainText('Earns 7 points');

  await till.payCash();
  await pumps.pump(1).deliver();
  await pointsOnServer(server, gold).toBe(gold.points + 7);
});

test('acceptance 3: an expired coupon is rejected and changes no total, while each kind of valid one does', async ({ till, page }) => {
  const loyalty = loyaltyScreens(till);
  await till.addGoods('Coffee', 'Car wash');
  await till.openCoupon();
  await loyalty.tryCoupon(COUPONS.expired);
  await expect(page.getByRole('alert')).toContainText('Coupon expired');
  await loyalty.tryCoupon('NOSUCHCODE');
  await expect(page.getByRole('alert')).toContainText('Coupon not found');
  await loyalty.back();
  await expect(till.payButton).toHaveText('Pay €12.50');

  await loyalty.addCoupon(COUPONS.productFree);
  await loyalty.addCoupon(COUPONS.percent);
  await expect(till.payButton).toHaveText('Pay €9.00');
  await till.openCoupon();
  await loyalty.tryCoupon(COUPONS.fixed);
  await expect(page.getByRole('alert')).toContainText(/(2|two) coupons/);
  await loyalty.button(`Remove coupon ${COUPONS.percent}`).click();
  await loyalty.tryCoupon(COUPONS.fixed);
  await expect(till.payButton).toHaveText('Pay €5.00');
});

test('acceptance 4: of 10,000 points, 2,000 are redeemed on a total of 40.00', async ({ till, server }) => {
  await loyaltyScreens(till).attach(saver);
  await till.addGoods('Breakdown kit');
  await till.pay();
  await till.payment.points();
  await till.payment.cash();

  const receipt = await till.nextSale();
  for (const figure of ['2,000', '20.00', '8,002']) expect(receipt).toContain(figure);
  await pointsOnServer(server, saver).toBe(8002);
});

test('acceptance 12: with the camera denied, manual entry opens and a card code attaches the customer', async ({ till, page }) => {
  const loyalty = loyaltyScreens(till);
  await till.openCustomer();
  await expect(page.getByText('The camera is not available')).toBeVisible();
  await expect(loyalty.cardField).toBeFocused();

  await loyalty.find('7000000000000000');
  await expect(page.getByRole('alert')).toContainText('Customer not found');
  await loyalty.find(blocked.cardCode);
  await expect(loyalty.button('Attach')).toBeDisabled();
  await loyalty.find(gold.cardCode);
  await expect(loyalty.summary).toContainText(/GS.*Gold.*2,450/);
  await loyalty.confirmAttach();
  await till.openCart();
  await expect(till.cart.getByTestId('cart-customer')).toContainText('Gold');
});

test('a hand scanner presses no button, and leaves nothing in a field or on a keypad', async ({ till, page }) => {
  const loyalty = loyaltyScreens(till);
  const customer = till.cart.getByTestId('cart-customer');
  await page.getByRole('searchbox').fill('cof');
  await scanWithKeyboard(page, 'NOSUCHCODE');
  await expect(page.getByText(/NOSUCHCODE/)).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('cof');
  await scanWithKeyboard(page, gold.cardCode);
  await expect(customer).toContainText('Gold');

  await till.pump(1).focus();
  await scanWithKeyboard(page, silver.cardCode);
  await expect(customer).toContainText('Silver');
  await expect(till.pumpSheet(1)).toBeHidden();

  await till.pump(1).click();
  await till.pumpSheet(1).getByRole('radio', { name: 'Amount' }).click();
  await page.keyboard.type('25');
  await expect(till.pumpSheet(1)).toContainText('€25.00');
  await scanWithKeyboard(page, saver.cardCode);
  await expect(customer).toContainText('10,000');
  await loyalty.button('Add to cart').click();
  await expect(till.payButton).toHaveText('Pay €25.00');
});

test("a customer's card: enrolling, coupons, activity and a replacement", async ({ till, page }) => {
  const loyalty = loyaltyScreens(till);
  await till.openCustomer();
  await till.checkScreen('identify');
  await loyalty.button('New customer').click();
  await loyalty.field('Name').fill('New Sample');
  await loyalty.field('Phone').fill(gold.phone);
  await loyalty.button('Enrol').click();
  await expect(page.getByRole('alert')).toContainText('Another customer has this phone number');
  await till.checkScreen('enrol');
  await loyalty.back();
  await till.checkScreen('discard');
  await loyalty.button('Keep editing').click();
  await loyalty.field('Phone').fill('202-555-0199');
  await loyalty.button('Enrol').click();
  await expect(page.getByTestId('card-code')).toHaveText(/^(\d{4} ?){4}$/);
  await till.checkScreen('new-card');
  await loyalty.button('Done').click();
  await expect(loyalty.summary).toContainText(/NS.*Basic/);
  await loyalty.back();

  await till.addGoods('Car wash');
  await loyalty.openCard(gold);
  await expect(page.getByTestId('activity')).toContainText(/Opening balance.*\+2,450/);
  await till.checkScreen('card');
  await loyalty.button(`Add coupon ${COUPONS.singleUse}`).click();
  await loyalty.button('Replace lost card').click();
  await till.checkScreen('replace-card');
  await loyalty.button('Replace card').click();
  await till.checkScreen('approval');
  await till.approve();
  const newCode = await page.getByTestId('card-code').innerText();
  await loyalty.button('Done').click();

  await till.cutInternet();
  await expect(loyalty.button('Replace lost card')).toContainText('Needs the server');
  await expect(page.getByText('Recent activity needs the server')).toBeVisible();
  await loyalty.back();
  await till.openCustomer();
  await loyalty.find(gold.cardCode);
  await expect(page.getByRole('alert')).toContainText('Customer not found');
  await loyalty.find(newCode);
  await loyalty.confirmAttach();
  await expect(till.payButton).toHaveText('Pay €6.50');
  await till.openCoupon();
  await loyalty.tryCoupon(COUPONS.belowMinimum);
  await expect(page.getByRole('alert')).toContainText('at least €150.00');
  await till.checkScreen('coupon');
});
