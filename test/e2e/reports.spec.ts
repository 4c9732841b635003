import { loadHistory } from '../../dev/history/loadHistory';
import { expect, test } from './fixtures';
import { office } from './screens/office';

test('management: an administrator reads the reports and deals with a drive-off', async ({ freshTill: desk, page, server }) => {
  const { press, fill, button, bars } = office(page);
  await loadHistory(server.db, 7);
  await page.goto('/');
  await desk.signIn('admin');
  await press('Manage without binding');

  await press('Takings and litres');
  await expect(page.getByRole('img', { name: /^By day: the highest is €/ })).toBeVisible();
  await desk.checkScreen('takings');
  await page.getByRole('radio', { name: 'Litres' }).click();
  await expect(page.getByRole('img', { name: /^By hour: the highest is [\d,.]+\sL/ })).toBeVisible();
  await press('By day: show as a list');
  await expect(bars('By day')).toHaveCount(7);
  await bars('By grade').last().scrollIntoViewIfNeeded();
  await desk.checkScreen('takings-breakdowns');

  await press('Shifts and variances');
  await button(/Shop counter/)
    .nth(2)
    .click();
  await expect(page.getByRole('heading', { name: 'Cash drawer' })).toBeVisible();
  await desk.checkScreen('variances');

  await press('Needs attention');
  await press(/^Account overdrawn/);
  await expect(page.getByText(/took the account €[\d.]+ past its credit limit/)).toBeVisible();
  await press(/^Drive-off HR-552/);
  await desk.checkScreen('attention');
  await fill({ 'What was done': 'Reported to the police' });
  await press('Mark as dealt with');
  await expect(button(/^Drive-off/)).toBeHidden();
  await page.getByRole('radio', { name: 'Dealt with' }).click();
  await press(/^Drive-off/);
  await expect(page.getByText(/^Dealt with by Sample Administrator/)).toBeVisible();

  await press('Audit log');
  await press(/^Dealt with an item/);
  await expect(page.getByText('Reported to the police')).toBeVisible();
  await desk.checkScreen('audit');

  await desk.cutInternet();
  await press('Takings and litres');
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await desk.restoreInternet();
  await press('Try again');
  await expect(office(page).figure('Points outstanding')).toContainText('Worth €');
});
