import { expect } from '@playwright/test';
import type { BrowserTill } from '../support/tillOn';
import { controls } from './controls';

/** Customer identify, Coupon scan, the customer's card and Account dispense, reached from the Sell tab. */
export function loyaltyScreens(till: BrowserTill) {
  const { page } = till;
  const { button } = controls(page);
  const field = (name: string) => page.getByRole('textbox', { name });

  const screens = {
    button,
    field,
    cardField: field('Card or phone number'),
    summary: page.getByTestId('customer-summary'),
    preset: page.getByTestId('dispense-preset'),
    back: () => button('Back').click(),

    async find(code: string) {
      await screens.cardField.fill(code);
      await button('Find').click();
    },
    async confirmAttach() {
      await button('Attach').click();
      await expect(screens.summary).toBeHidden();
    },
    async attach({ cardCode }: { cardCode: string }) {
      await till.openCustomer();
      await screens.find(cardCode);
      await screens.confirmAttach();
    },
    async openCard({ cardCode }: { cardCode: string }) {
      await till.openCustomer();
      await screens.find(cardCode);
      await button('Open card').click();
    },
    /** On Coupon scan. */
    async tryCoupon(code: string) {
      await field('Coupon code').fill(code);
      await button('Add').click();
    },
    async addCoupon(code: string) {
      await till.openCoupon();
      await screens.tryCoupon(code);
      await expect(field('Coupon code')).toBeHidden();
    },
    /** Two taps, with the customer attached. */
    async openDispense(pump: number) {
      await till.pump(pump).click();
      await button('Charge to account').click();
    },
    /** One tap. */
    async authorize() {
      await button(/^Authorize/).click();
      await expect(screens.preset).toBeHidden();
    },
  };
  return screens;
}
