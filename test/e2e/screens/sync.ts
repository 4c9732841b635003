import { expect, type Page } from '@playwright/test';

export function syncTab(page: Page) {
  const button = page.getByRole('button', { name: 'Sync now' });
  return {
    pending: page.getByTestId('sync-pending'),
    failed: page.getByTestId('sync-failed'),
    pendingItems: page.getByTestId('sync-item-pending'),
    failedItems: page.getByTestId('sync-item-failed'),
    async syncNow() {
      await Promise.all([page.waitForResponse(/\/sync\/catalogue/), button.click()]);
      await expect(button).not.toHaveAttribute('aria-busy', 'true');
    },
  };
}
