import type { Locator } from '@playwright/test';
import { LOGINS } from '../../dev/logins';
import { CUSTOMERS } from '../../dev/sample/codes';
import { expect, test } from './fixtures';
import { loyaltyScreens } from './screens/loyalty';

test('a double tap never presses what its first half brought under the finger @phone', async ({ freshTill: till, page }) => {
  // The test moves the clock between the halves, so that a slow machine cannot make two taps of them.
  async function doubleTap(target: Locator, comesNext: Locator) {
    await target.tap({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 15_000);
    await tap();
    await expect(comesNext).toBeAttached();
    for (const ms of [50, 50, 50, 50]) await page.clock.runFor(ms);
    await tap();
    await page.clock.resume();
  }
  const confirm = page.getByTestId('confirm-payment');
  await page.clock.install();
  await till.setUp();
  await loyaltyScreens(till).attach(CUSTOMERS.basic);
  await till.addGoods('Tea', 'Coffee');
  await till.openCart();

  await doubleTap(page.getByLabel('Remove Tea'), till.cart.getByText('Pay €2.50'));
  await doubleTap(till.payButton, till.payment.sheet);
  await till.payment.method('Points').tap();
  await doubleTap(confirm, page.getByText('Left to pay'));
  await till.tap('20');
  await doubleTap(confirm, till.receipt);
  expect(await till.nextSale()).toMatch(/Give change\s+€18\.70/);
});

test("the browser's Back closes one step at a time, and the sale stays @phone", async ({ till, page }) => {
  await till.tap('Scan with the camera');
  await till.checkScreen('scan');
  await page.goBack();
  await till.tap('Add goods');
  await till.checkScreen('add-goods');
  await till.tap('Coffee 2.50');
  await till.openCoupon();
  await page.goBack();
  for (const [name, opener, title] of [
    ['quantity', 'Quantity of Coffee: 1', 'Coffee'],
    ['clear-cart', 'Clear cart', 'Clear'],
  ]) {
    const dialog = page.getByRole('dialog', { name: title });
    await till.checkScreen(name, async () => (await dialog.isVisible()) || till.tap(opener).then(() => dialog.waitFor()));
    await page.goBack();
    await expect(dialog).toBeHidden();
  }
  await expect(till.cart).toBeVisible();
  await expect(till.payButton).toHaveText('Pay €2.50');
});

test('another operator, a mistyped card and a refund need only the keyboard', async ({ till, page, pumps }) => {
  const loyalty = loyaltyScreens(till);
  const type = (text: string) => page.keyboard.type(text, { delay: 70 });
  await page.keyboard.press('F10');
  await expect(page.getByRole('radio', { name: LOGINS.cashier.displayName })).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await type(LOGINS.supervisor.pin);
  await expect(page.getByRole('banner')).toContainText(LOGINS.supervisor.displayName);

  await page.keyboard.press('F4');
  await expect(loyalty.cardField).toBeFocused();
  await type('7\n');
  await expect(page.getByText('Customer not found')).toBeVisible();
  await expect(loyalty.cardField).toBeFocused();
  await page.keyboard.press('Backspace');
  await type(`${CUSTOMERS.basic.cardCode}\n`);
  await expect(loyalty.summary).toBeVisible();
  await type('\n');
  await expect(till.cart.getByText('120 points')).toBeVisible();

  await page.keyboard.press('F3');
  await till.checkScreen('pump-number');
  await type('2\n');
  await expect(till.pumpSheet(2)).toBeVisible();
  await type('20\n');
  await expect(till.payment.sheet).toBeVisible();
  await type('\n');
  await pumps.pump(2).whenArmed();
  await page.keyboard.press('Shift+F12');
  await expect(till.pump(2)).toContainText('−20.00');
  await page.keyboard.press('F3');
  await type('2\n');
  await expect(page.getByText('Give back in cash')).toBeVisible();
  await type('\n');
  await expect(till.receipt).toContainText(/Refunded\s*€20\.00/);
});
