import { expect, type Page } from '@playwright/test';
import { controls } from './controls';
import { keyIn, paymentSheet } from './payment';

type Fuel = { pump: number; grade?: '95' | '98' | 'Diesel' | (string & {}) };
type Preset = Fuel & { amount?: string; litres?: string };

/** The Sell tab, the same on a phone and on a tablet. */
export function sellTab(page: Page) {
  const payment = paymentSheet(page);
  const { button } = controls(page);
  const pump = (pumpNo: number) => page.getByTestId(`pump-${pumpNo}`);
  const pumpSheet = (pumpNo: number) => page.getByRole('dialog', { name: `Pump ${pumpNo}`, exact: true });
  const cart = page.getByTestId('cart');
  const receipt = page.getByTestId('last-receipt');
  const payButton = button(/^Pay\b/);
  const onPhone = () => page.viewportSize().width < 768;

  async function chooseFuel({ pump: pumpNo, grade = '95' }: Fuel, mode: string) {
    await expect(pump(pumpNo)).not.toContainText('Controller unreachable');
    await pump(pumpNo).click();
    const sheet = pumpSheet(pumpNo);
    await sheet.getByRole('radio', { name: new RegExp(`^${grade}`) }).click();
    await sheet.getByRole('radio', { name: mode }).click();
    return sheet;
  }

  async function choosePreset({ amount, litres, ...fuel }: Preset) {
    await keyIn(await chooseFuel(fuel, amount ? 'Amount' : 'Litres'), (amount ?? litres).replace(/\.00$/, ''));
  }

  const tab = {
    payment,
    pump,
    pumpSheet,
    /** On a phone it is there only after `openCart`. It holds the test ids cart-subtotal, cart-discount, cart-points and cart-total. */
    cart,
    /** Reads "Pay €74.09" at every size. */
    payButton,
    /** The receipt or prepayment slip that follows a payment. */
    receipt,
    statusStrip: page.getByTestId('status-strip'),

    /** Presses buttons by their names, one after another. */
    async tap(...names: string[]) {
      for (const name of names) await button(name).click();
    },
    fill: (label: string, text: string) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    /** Opens a pump, and presses one of the buttons there. */
    async atPump(pumpNo: number, action: string) {
      await pump(pumpNo).click();
      await tab.tap(action);
    },
    async openCart() {
      if (onPhone() && !(await cart.isVisible())) await page.getByTestId('cart-summary').click();
      await expect(cart).toBeVisible();
    },
    async closeCart() {
      if (onPhone() && (await cart.isVisible())) await button('Close').click();
    },
    async addGoods(...names: string[]) {
      for (const name of names) {
        if (onPhone()) await button('Add goods').click();
        await page.getByRole('searchbox').fill(name);
        const results = page.getByTestId('product-results');
        await results.getByText(name, { exact: true }).click();
        await expect(results).toBeHidden();
      }
    },
    /** Opens Customer identify. */
    openCustomer: () => button('Add customer').click(),
    /** Opens Coupon scan. */
    async openCoupon() {
      await tab.openCart();
      await button('Coupon').click();
    },
    async addFuel(preset: Preset) {
      await choosePreset(preset);
      await button('Add to cart').click();
      await expect(pumpSheet(preset.pump)).toBeHidden();
    },
    /** Opens the Payment sheet. */
    async pay() {
      await payButton.click();
      await expect(payment.sheet).toBeVisible();
    },
    /** Waits for the receipt or slip, puts it away, and resolves with its text. */
    async nextSale() {
      const text = await receipt.innerText();
      await button('Next sale').click();
      await expect(receipt).toBeHidden();
      return text;
    },
    /** Pays the cart in cash, and resolves with the receipt's text. */
    async payCash(given?: string) {
      await tab.pay();
      await payment.cash(given);
      return tab.nextSale();
    },
    async sellGoods(...names: string[]) {
      await tab.addGoods(...names);
      return tab.payCash();
    },
    /** Pays for a preset, and whatever else is in the cart, in exact cash. */
    async prepay(preset: Preset) {
      await choosePreset(preset);
      return tab.payCash();
    },
    async fillUp(fuel: Fuel) {
      const sheet = await chooseFuel(fuel, 'Fill up');
      await sheet.getByRole('button', { name: 'Authorize' }).click();
      await expect(sheet).toBeHidden();
    },
    /** Brings a pump's one unpaid fill into the cart. */
    async openFill(pumpNo: number) {
      await expect(pump(pumpNo)).toHaveAccessibleName(/to pay/);
      await pump(pumpNo).click();
      await expect(cart).toContainText(`Pump ${pumpNo} · to pay`);
    },
    /** Gives a pump's refund in cash, and resolves with the receipt's text. */
    async giveRefund(pumpNo: number) {
      await expect(pump(pumpNo)).toHaveAccessibleName(/refund/);
      await pump(pumpNo).click();
      await button('Cash given').click();
      return tab.nextSale();
    },
  };
  return tab;
}
