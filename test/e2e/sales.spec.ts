import { readFile } from 'node:fs/promises';
import { PRINTER_NAME } from '../../dev/forecourt/startForecourt';
import { CUSTOMERS } from '../../dev/sample/codes';
import { asPrinted } from '../receipts';
import { expect, test } from './fixtures';
import { loyaltyScreens } from './screens/loyalty';
import { salesTab } from './screens/sales';
import { shiftScreens } from './screens/shift';
import { SIZES } from './support/chromium';

test('acceptance 11: a cashier sees no Void, and a supervisor’s void reverses the points', async ({ till, page, server }) => {
  const sales = salesTab(page);
  const points = () => server.query('select points_balance as points from customer where id = $1', CUSTOMERS.saver.id);
  await loyaltyScreens(till).attach(CUSTOMERS.saver);
  await till.addGoods('Breakdown kit');
  await till.pay();
  await till.payment.points();
  await till.payment.cash();
  await till.nextSale();
  await expect.poll(points).toEqual([{ points: 8002 }]);

  await sales.openSale('Breakdown kit');
  await expect(sales.receipt).toContainText('Points balance8,002');
  await expect(page.getByText('Void')).toHaveCount(0);

  await till.switchTo('supervisor');
  await sales.voidSale();
  await expect(sales.refund).toContainText('€20.00');
  await expect(sales.receipt).toContainText('Points balance10,000');
  await sales.done();
  await expect(sales.lines).toContainText(/Voided.*Synced/);
  await expect(sales.button('Void')).toBeHidden();
  expect(await points()).toEqual([{ points: 10_000 }]);
});

test('a refund is collected later, voided fuel is paid again, and a card refund outlasts a restart', async ({
  freshTill: till,
  page,
  pumps,
}) => {
  const [sales, shift] = [salesTab(page), shiftScreens(page)];
  await till.setUp({ as: 'supervisor' });
  await sales.showList();
  await expect(page.getByText('No sales in this shift yet')).toBeVisible();

  await till.openTab('Sell');
  await till.addGoods('Jump leads', 'Coffee', 'Coffee');
  await till.pay();
  await till.payment.card();
  await till.nextSale();
  await till.prepay({ pump: 2, amount: '20.00' });
  await pumps.pump(2).deliver('10.00');
  await sales.openSale('Refund due');
  for (const name of ['Open the pump', 'Give refund', 'Unclaimed', 'Leave unclaimed', 'Next sale']) await sales.button(name).click();

  await sales.openSale('Refund left');
  await expect(sales.button('Pay it out')).toBeVisible();
  await till.checkScreen('sale-detail');
  await till.tap('Pay it out');
  await till.checkScreen('refund-claim');
  await till.tap('Pay out');
  await expect(page.getByText('The refund of €2.01 was paid out')).toBeVisible();

  for (const name of ['Void', 'Void sale']) await sales.button(name).click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await till.checkScreen('void');
  await sales.reason.fill('Wrong way to pay');
  await sales.button('Void sale').click();
  await expect(sales.refund).toContainText('€17.99');
  await till.checkScreen('voided');
  for (const name of ['Open the pump', 'Take payment']) await sales.button(name).click();
  await till.payCash();
  await sales.showList();
  await expect(sales.rows).toHaveCount(3);
  await till.checkScreen('sales');
  await shift.moveCash('Paid in', '25,50', 'More change');
  await till.checkScreen('cash-movements');
  await shift.close('143.49');
  await expect(page.getByText('Balanced')).toBeVisible();

  await till.restart('supervisor');
  await till.openShift();
  await sales.showList();
  await sales.search.fill('000001');
  await sales.rows.click();
  await expect(sales.button('Void')).toBeDisabled();
  await sales.pickReturn('Coffee', 'Jump leads');
  await till.checkScreen('return');
  await sales.button('Refund €22.50').click();
  await expect(sales.refund).toContainText('€22.50');
  await till.restart('supervisor');
  await sales.showList();
  await sales.button('Finish it').click();
  await expect(sales.refund).toContainText('€22.50');
  await till.checkScreen('card-refund');
  await sales.approveCardRefund('R777');
  await expect(sales.receipt).toContainText('Refund to card22.50Approval codeR777');
});

test('receipts go to the print dialog, a file or the printer, whose failure is shown with a retry', async ({
  freshTill: till,
  page,
  forecourt,
}) => {
  const [sales, shift] = [salesTab(page), shiftScreens(page)];
  const printed = () => forecourt.printer.jobs.map(job => asPrinted(job).lines.join('\n'));
  await till.setUp({ as: 'supervisor' });
  await till.sellGoods('Coffee');
  await sales.openSale('Coffee');
  await sales.button('Print').click();
  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /<td>Coffee<\/td><td>2\.50<\/td>/);
  const [download] = await Promise.all([page.waitForEvent('download'), sales.button('Share').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Coffee +2\.50/);

  await shift.openSection('Receipts and printer');
  await page.getByRole('radio', { name: PRINTER_NAME }).click();
  await expect(page.getByRole('radio', { name: '80 mm' })).toBeChecked();
  await till.checkScreen('printer');
  await shift.button('Print a test page').click();
  await expect.poll(printed).toEqual([expect.stringContaining('Test print')]);

  forecourt.printer.working = false;
  await till.openTab('Sell');
  await till.sellGoods('Tea');
  await expect(page.getByRole('main')).toContainText('A receipt was not printed');
  await sales.openSale('Coffee');
  await till.checkScreen('print-failure');
  forecourt.printer.working = true;
  await page.setViewportSize(SIZES.phone);
  for (const name of ['Details', 'Try again', 'Print']) await sales.button(name).click();
  await expect.poll(() => printed().map(text => text.match(/Tea|COPY|Coffee/g))).toEqual([null, ['Tea'], ['COPY', 'Coffee']]);
});
