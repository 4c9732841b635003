import { expect, type Locator, type Page } from '@playwright/test';
import { controls } from './controls';

/** The rows of a receipt or report, each as "label | value". */
export const rowsIn = (part: Locator) =>
  part.getByTestId('receipt-row').evaluateAll(rows =>
    rows.map(row =>
      [...row.children]
        .map(cell => cell.textContent)
        .join(' | ')
        .replace(/\s/g, ' ')
    )
  );

/** The Sales tab, with its void and return. */
export function salesTab(page: Page) {
  const main = page.getByRole('main');
  const { button } = controls(page);
  const rows = main.getByTestId('sale-row');
  const search = page.getByRole('searchbox', { name: 'Find a receipt number' });
  const reason = page.getByRole('textbox', { name: 'Reason' });

  const tab = {
    button,
    rows,
    search,
    reason,
    lines: main.getByTestId('sale-lines'),
    receipt: main.getByTestId('receipt'),
    /** The money to give back. */
    refund: main.getByTestId('money-banner'),

    async showList() {
      await page.getByRole('tab', { name: 'Sales' }).click();
      await expect(page.getByRole('heading', { name: 'Sales', exact: true })).toBeVisible();
      if (await button('Back').isVisible()) await button('Back').click();
    },
    /** Opens the newest sale whose row has the text. */
    async openSale(text: string) {
      await tab.showList();
      await rows.filter({ hasText: text }).first().click();
      await expect(tab.lines).toContainText(text);
    },
    async voidSale(fuel?: 'Ring up again' | 'Write off') {
      await button('Void').click();
      await reason.fill('Rung up by mistake');
      if (fuel) await page.getByRole('radio', { name: fuel }).click();
      await button('Void sale').click();
    },
    async pickReturn(...names: string[]) {
      await button('Return goods').click();
      for (const name of names) await button(`Return one more: ${name}`).click();
      await reason.fill('Faulty');
    },
    async approveCardRefund(code = 'R12345') {
      await page.getByRole('textbox', { name: 'Approval code' }).fill(code);
      await button('Refunded').click();
    },
    done: () => button('Done').click(),
  };
  return tab;
}
