import { COUPONS } from '../../dev/sample/codes';
import { expect, test } from './fixtures';
import { syncTab } from './screens/sync';

test('acceptance 8: three sales made in airplane mode are pending, and sync on reconnecting', async ({ till, server }) => {
  const sync = syncTab(till.page);
  await till.openTab('Sync');
  await expect(sync.pending).toHaveText('0');
  await till.openTab('Sell');

  await till.airplaneMode(true);
  for (const goods of ['Coffee', 'Car wash', 'Jump leads']) await till.sellGoods(goods);
  await expect(till.statusStrip).toContainText('Offline');
  await till.openTab('Sync');
  await expect(sync.pending).toHaveText('3');
  await expect(sync.pendingItems).toHaveCount(3);
  await till.checkScreen('sync-offline');

  await till.airplaneMode(false);
  await expect(till.page.getByText('Everything is synced')).toBeVisible();
  expect(await server.query('select total from sale order by total')).toEqual([{ total: 250 }, { total: 1000 }, { total: 2000 }]);
});

test("acceptance 9: a sale refused five times shows as failed with the server's text", async ({ till, server }) => {
  const { page } = till;
  const sync = syncTab(page);
  await till.cutInternet();
  await till.addGoods('Jump leads');
  await page.keyboard.type(`${COUPONS.singleUse}\n`);
  await expect(till.payButton).toContainText('17.00');
  await till.payCash();
  await server.query('update coupon set used_at = now() where code = $1', COUPONS.singleUse);
  await till.restoreInternet();

  await till.openTab('Sync');
  for (const tries of [1, 2, 3, 4]) {
    await expect(sync.pendingItems.last()).toContainText(`Refused on try ${tries} of 5`);
    await sync.syncNow();
  }
  await expect(sync.failed).toHaveText('1');
  await expect(sync.failedItems).toContainText(`Coupon already used: ${COUPONS.singleUse}`);
  await till.checkScreen('sync-failed');

  await page.getByRole('button', { name: 'Accept at our loss' }).click();
  await till.checkScreen('accept-loss');
  await page.getByRole('button', { name: 'Accept the loss' }).click();
  await till.approve();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await server.query('select state from dispute')).toEqual([{ state: 'acceptedAtLoss' }]);
});
