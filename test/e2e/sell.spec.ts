import { dayIn } from '@pumpside/domain/days';
import { COUPONS, CUSTOMERS } from '../../dev/sample/codes';
import { GOODS } from '../../dev/sample/goods';
import { MIDDAY_ZONE } from '../middayZone';
import { expect, test } from './fixtures';
import { scanWithKeyboard } from './scanner';
import { expectSales } from './support/expectSales';

const barcodeOf = (name: string) => GOODS.find(goods => goods.name === name).barcode;
const RESTRICTED = GOODS.find(({ minimumAge }) => minimumAge === 18);

test('a quick-key item in exact cash takes 3 taps, and a 20.00 prepay straight after it 5', async ({ till, pumps, server }) => {
  await till.tap('Coffee 2.50', 'Pay €2.50', 'Confirm');
  await expect(till.receipt).toContainText('Coffee');

  await till.pump(2).click();
  await till.page.getByRole('radio', { name: 'Diesel' }).click();
  await till.tap('20');
  await till.checkScreen('preset');
  await till.tap('Pay €20.00', 'Confirm');
  await till.checkScreen('slip');
  await pumps.pump(2).deliver();
  await expectSales(server, { cash: 250 }, { cash: 2000, fuel_product_id: 'diesel' });
});

test('a scanner reaches a product, a card or a coupon from anywhere, and leaves nothing behind', async ({ till }) => {
  const { page, cart } = till;
  const scan = (code: string) => scanWithKeyboard(page, code);
  await till.tap('Tea 2.20');
  await scan(barcodeOf('Car wash'));
  await expect(till.payButton).toHaveText('Pay €12.20');

  await page.getByRole('searchbox').click();
  await scan(CUSTOMERS.basic.cardCode);
  await expect(cart).toContainText('120 points');
  await scan('NO-SUCH-CODE');
  await expect(page.getByRole('alert')).toContainText('No product, card or coupon has the code NO-SUCH-CODE');
  await expect(page.getByRole('searchbox')).toHaveValue('');

  await till.pay();
  await scan(COUPONS.fixed);
  await expect(page.getByRole('status', { name: 'Cash given' })).toHaveText('€7.20');
  await scan(`0${barcodeOf('Coffee')}`);
  await expect(page.getByRole('status', { name: 'Cash given' })).toHaveText('€9.70');
});

test('an age is asked for once in a sale, and a refusal adds nothing', async ({ till }) => {
  const scan = () => scanWithKeyboard(till.page, RESTRICTED.barcode);
  const question = till.page.getByRole('dialog', { name: 'Is the customer 18 or over?' });
  await scan();
  await expect(question).toContainText(String(parseInt(dayIn(MIDDAY_ZONE, new Date().toISOString())) - 18));
  await till.checkScreen('age');
  await till.tap('Do not sell');
  await expect(till.payButton).toBeDisabled();

  await scan();
  await till.tap('Age checked');
  await expect(till.cart).toContainText(RESTRICTED.name);
  await scan();
  await expect(till.cart.getByLabel(`Quantity of ${RESTRICTED.name}: 2`)).toBeVisible();
  await till.payCash();
  await scan();
  await expect(question).toBeVisible();
});

test('a sale of goods and fuel needs only the keyboard', async ({ till, pumps }) => {
  const { page } = till;
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key, { delay: 70 });
  };
  await press('F1');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
  await till.checkScreen('shortcuts');
  await press('Escape', 'F2', ...'cola');
  await expect(page.getByTestId('product-results')).toContainText('Cola zero');
  await press('ArrowDown', 'Enter');
  await expect(till.cart).toContainText('Cola zero 330 ml');

  await press('F3', '4', 'Enter');
  await expect(till.pumpSheet(4)).toBeVisible();
  await press('ArrowLeft', 'ArrowDown', ...'10', 'Enter');
  await expect(page.getByTestId('left-to-pay')).toHaveText('€19.19');
  await press(...'20', 'Enter');
  await expect(till.receipt).toContainText(/Give change\s*€0\.81/);
  await pumps.pump(4).whenArmed();
  await press('Shift+F12');
  await expect(till.pump(4)).toContainText('−17.59');
  await press('F2', ...'tea');
  await till.checkScreen('search');
});

test('the cart is edited in its sheet, and is still there after a restart @phone', async ({ till }) => {
  await till.addGoods('Coffee', 'Crème brûlée pot');
  await scanWithKeyboard(till.page, COUPONS.productFree);
  await till.openCart();
  await expect(till.cart.getByTestId('cart-discount')).toHaveText('−2.50');
  await till.tap('Remove Coffee', 'One more Crème brûlée pot', 'Quantity of Crème brûlée pot: 2', '1', '2', 'Set quantity');
  await expect(till.cart).toContainText('The coupon’s product is not in the cart');
  await till.checkScreen('cart');

  await till.restart();
  await expect(till.payButton).toHaveText('Pay €35.40');
  await till.openCart();
  await till.tap('Clear cart', 'Clear cart');
  await expect(till.cart).toContainText('The cart is empty');
});

test('a busy forecourt is readable at every size', async ({ freshTill: till, pumps }) => {
  const scan = (code: string) => scanWithKeyboard(till.page, code);
  await till.page.clock.install();
  await till.setUp();
  await till.fillUp({ pump: 8, grade: 'Diesel' });
  await till.page.clock.fastForward(120_000);
  await till.prepay({ pump: 1, amount: '50' });
  await till.prepay({ pump: 6, amount: '50' });
  await till.prepay({ pump: 7, amount: '20' });
  await till.prepay({ pump: 4, litres: '20', grade: 'Diesel' });
  await till.fillUp({ pump: 3, grade: 'Diesel' });
  pumps.pump(1).progress('18.01');
  pumps.pump(3).finish('43.27');
  pumps.pump(5).lift(2);
  pumps.pump(6).finish('21.35');

  await till.openFill(3);
  await scan(CUSTOMERS.gold.cardCode);
  await till.tap('Coffee 2.50', 'Coffee 2.50');
  pumps.pump(7).finish();
  await expect(till.cart).toContainText(/Gold, 0\.10 a litre\s*−4\.33[^]*Total\s*€76\.53\s*Earns 7 points/);
  await till.checkScreen('sell');
});
