import { expect, type Page } from '@playwright/test';
import { controls } from './controls';
import { rowsIn } from './sales';

/** The Settings sections for cash, reports, the printer and the close, and the report that follows. */
export function shiftScreens(page: Page) {
  const main = page.getByRole('main');
  const { button } = controls(page);
  const closeButton = button('Close with this count');

  const screens = {
    button,
    closeButton,
    async openSection(name: 'Cash in and out' | 'X and Z reports' | 'Close shift' | 'Receipts and printer') {
      const tab = page.getByRole('tab', { name: 'Settings' });
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      if (await button('Back').isVisible()) await button('Back').click();
      await button(name).click();
    },
    async moveCash(kind: 'Safe drop' | 'Paid in' | 'Paid out', amount: string, reason: string) {
      await screens.openSection('Cash in and out');
      await page.getByRole('radio', { name: kind }).click();
      await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
      await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
      await button('Record').click();
      await expect(main.getByTestId('cash-movement').first()).toContainText(reason);
    },
    async typeCount(counted: string) {
      await page.getByRole('textbox', { name: 'Counted cash' }).fill(counted);
      await closeButton.click();
    },
    /** As a supervisor. It ends on the Z-report. */
    async close(counted: string) {
      await screens.openSection('Close shift');
      await screens.typeCount(counted);
      await page.getByRole('dialog').getByRole('button', { name: 'Close shift' }).click();
      await expect(page.getByRole('heading', { name: 'Z-report' })).toBeVisible();
    },
    reportRows: (section: string) => rowsIn(page.getByRole('group', { name: section, exact: true })),
  };
  return screens;
}
