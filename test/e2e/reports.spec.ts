import { loadHistory } from '../../dev/history/loadHistory';
import { expect, test } from './fixtures';
import { managementScreens } from './screens/management';
import { office } from './screens/office';
import { salesTab } from './screens/sales';
import { shiftScreens } from './screens/shift';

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
  await desk.checkScreen('variances-list');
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

test('management: the report agrees with the Z-report', async ({ till, page, pumps, server }) => {
  const { press, enter, figure, bars, button } = office(page);
  const [sales, shift] = [salesTab(page), shiftScreens(page)];

  await till.prepay({ pump: 2, amount: '50' });
  await pumps.pump(2).deliver('19.20');
  await till.giveRefund(2);
  await till.addGoods('Car wash', 'Coffee');
  await till.pay();
  await till.payment.card();
  await till.nextSale();
  await till.sellGoods('Jump leads', 'Coffee');
  await till.sellGoods('Breakdown kit');

  await till.switchTo('admin');
  await sales.openSale('Breakdown kit');
  await sales.voidSale();
  await sales.done();
  await sales.openSale('Jump leads');
  await sales.pickReturn('Jump leads');
  await press(/^Refund /);
  await sales.done();
  await shift.close('136.04');

  expect(await shift.reportRows('Sales')).toContain('Takings | €49.54');
  expect(await shift.reportRows('Takings by payment method')).toEqual(expect.arrayContaining(['Cash | 37.04', 'Card | 12.50']));
  expect(await shift.reportRows('Fuel by grade, after discounts')).toContain('Unleaded 95, 19.20 L | 34.54');
  await press('Done');
  await expect.poll(() => server.query('select state from shift')).toEqual([{ state: 'closed' }]);

  await enter('Takings and litres');
  await expect(figure('Takings')).toContainText('€49.54');
  await expect(bars('By payment method')).toHaveText(['Cash€37.04', 'Card€12.50']);
  await expect(bars('By grade')).toHaveText(['Unleaded 95€34.5419.20 L · 1 sale']);
  await expect(bars('By cashier')).toHaveText(['Sample Cashier€69.5419.20 L · 3 sales', 'Returned goods−€20.00']);
  expect(await managementScreens(till).exportCsv()).toContain('grade,Unleaded 95,34.54,19.20,1\r\nmethod,cash,37.04,,');

  await press('Shifts and variances');
  await expect(button(/€49\.54 · Till 1.*1\.00 short/)).toBeVisible();
});
