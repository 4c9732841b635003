import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import type { BrowserTill } from '../support/tillOn';
import { controls } from './controls';

type Fields = Record<string, string>;

/** The Settings sections for prices, products, rules, coupons, customers and imports. */
export function managementScreens(till: BrowserTill) {
  const { page } = till;
  const { button, field, fill } = controls(page);
  const dialog = page.getByRole('dialog');

  const screens = {
    button,
    field,
    dialog,
    choose: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click(),
    priceCard: (name: string) => page.getByRole('group', { name, exact: true }),

    /** From a fresh browser, as the sample station's administrator. */
    async signInUnbound() {
      await page.goto('/');
      await till.signIn('admin');
      await button('Manage without binding').click();
    },
    fill,
    /** Fills the open dialog, and waits for it to close. */
    async submit(fields: Fields, label = 'Save') {
      await screens.fill(fields);
      await button(label).click();
      await expect(dialog).toBeHidden();
    },
    /** Searches the list and opens the record. */
    async open(name: string) {
      await page.getByRole('searchbox').fill(name);
      await page
        .getByRole('button')
        .filter({ has: page.getByText(name, { exact: true }) })
        .click();
    },
    async addGrade({ name, label, price }: Fields) {
      await button('Add a grade').click();
      await screens.submit({ Name: name, 'Label on the pumps': label, 'Price per litre': price });
    },
    /** Resolves with the card code. */
    async addFleetCustomer({ name, email = '', creditLimit, plates }: Fields) {
      await button('Add a customer').click();
      await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
      await screens.submit({ Name: name });
      await button('Open an account').click();
      await screens.submit({ 'Credit limit': creditLimit, 'Vehicle plates': plates });
      return (await page.getByTestId('card-code').innerText()).replaceAll(' ', '');
    },
    async chooseFile(name: string, buffer: Buffer) {
      const chooser = page.waitForEvent('filechooser');
      await button(/^Choose (a|another) file$/).click();
      await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
    },
    async exportCsv() {
      const download = page.waitForEvent('download');
      await button('Export CSV').click();
      return readFile(await (await download).path(), 'utf8');
    },
    printed: page.frameLocator('#print-frame').locator('body'),
  };
  return screens;
}
