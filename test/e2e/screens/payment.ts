import { expect, type Locator, type Page } from '@playwright/test';

/** Taps a figure into the keypad of a sheet. */
export async function keyIn(sheet: Locator, figure: string) {
  const keypad = sheet.getByRole('group', { name: 'Keypad' });
  for (const key of figure) await keypad.getByRole('button', { name: key === '.' ? 'Decimal point' : key, exact: true }).click();
}

/** The open Payment sheet. Without an amount, a method pays all that it can. */
export function paymentSheet(page: Page) {
  const sheet = page.getByRole('dialog', { name: 'Payment', exact: true });
  const cardQuestion = page.getByRole('dialog', { name: 'Card payment' });
  const method = (name: 'Cash' | 'Card' | 'Points' | 'Account') =>
    sheet.getByRole('radiogroup', { name: 'Payment method' }).getByRole('radio', { name: new RegExp(`^${name}`) });

  async function confirm(amount?: string) {
    if (amount) await keyIn(sheet, amount);
    await sheet.getByTestId('confirm-payment').click();
  }

  async function approveCard(code = 'A12345') {
    await cardQuestion.getByRole('textbox', { name: 'Approval code' }).fill(code);
    await cardQuestion.getByRole('button', { name: 'Confirm' }).click();
  }

  return {
    sheet,
    cardQuestion,
    method,
    approveCard,
    async cash(given?: string) {
      await method('Cash').click();
      await confirm(given);
    },
    /** With a null code it stops at the question whether the card was approved. */
    async card({ amount, code }: { amount?: string; code?: string | null } = {}) {
      await method('Card').click();
      await confirm(amount);
      await expect(cardQuestion).toBeVisible();
      if (code !== null) await approveCard(code);
    },
    async points(count?: string) {
      await method('Points').click();
      await confirm(count);
      await expect(method('Cash')).toBeChecked();
    },
    async account({ type, plate, amount }: { type?: 'Client' | 'Commercial'; plate?: string; amount?: string } = {}) {
      await method('Account').click();
      if (type) await sheet.getByRole('radio', { name: type }).click();
      if (plate) await sheet.getByRole('radio', { name: plate }).click();
      await confirm(amount);
    },
  };
}
