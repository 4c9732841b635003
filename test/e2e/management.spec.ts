import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { LOGINS } from '../../dev/logins';
import { expect, test } from './fixtures';
import { managementScreens } from './screens/management';

test('management: a price change reaches the till, and a scheduled one begins while it is offline', async ({
  freshTill: till,
  anotherTill,
  server,
}) => {
  await till.page.clock.install();
  await till.setUp();
  const office = await anotherTill();
  const manage = managementScreens(office);
  const diesel = manage.priceCard('Diesel');
  await manage.signInUnbound();
  await manage.button('Fuel prices').click();

  await diesel.getByRole('button', { name: 'Change price' }).click();
  await manage.fill({ 'New price': '17.79' });
  await manage.button('Change price now').click();
  await expect(manage.dialog).toContainText('Diesel would go from 1.759 to 17.790');
  await manage.button('Correct it').click();
  await manage.submit({ 'New price': '1,779' }, 'Change price now');

  await diesel.getByRole('button', { name: 'Change price' }).click();
  await manage.choose('Later');
  await manage.fill({ 'New price': '1.999', 'Station time': '05:30' });
  await office.checkScreen('price-change');
  await manage.button('Schedule price').click();
  await manage.submit({}, 'Yes, 1.999');
  await expect(diesel).toContainText(/1\.779.*1\.999 from .*5:30/);
  await office.checkScreen('fuel-prices');

  await diesel.getByRole('button', { name: 'History' }).click();
  await expect(manage.dialog).toContainText(/1\.999.*Scheduled.*1\.779.*Sample Administrator.*1\.759/);
  await office.checkScreen('price-history');

  await till.openTab('Sync');
  await till.page.getByRole('button', { name: 'Sync now' }).click();
  await till.openTab('Sell');
  await till.pump(1).click();
  await expect(till.pumpSheet(1)).toContainText('1.779');
  await till.page.keyboard.press('Escape');

  await till.cutInternet();
  const [{ valid_from: begins }] = await server.query('select valid_from from price where price = 1999 and valid_from > now()');
  await till.page.clock.setSystemTime(begins);
  expect(await till.prepay({ pump: 1, grade: 'Diesel', litres: '10' })).toContain('19.99');

  await manage.button('Close').click();
  await manage.button('Cancel').click();
  await manage.submit({}, 'Cancel the change');
  await expect(diesel).not.toContainText('1.999');
});

test('management: two administrators edit one product, and neither loses their work', async ({
  freshTill: office,
  anotherTill,
  server,
}) => {
  const [first, second] = [managementScreens(await anotherTill()), managementScreens(office)];
  for (const manage of [first, second]) {
    await manage.signInUnbound();
    await manage.button('Shop products').click();
    await manage.open('Jump leads');
  }
  await second.fill({ Name: 'Jump leads 3 m', 'Minimum age': '16' });
  await office.checkScreen('product');
  await first.fill({ Name: 'Booster cables', 'Tax rate': '9' });
  await first.button('Save').click();
  await expect(first.priceCard('Booster cables')).toBeVisible();

  await second.button('Coupons').click();
  await second.button('Keep editing').click();
  await second.button('Save').click();
  await expect(second.dialog).toContainText(/Keep theirs.*Booster cables.*Keep mine.*Jump leads 3 m/);
  await office.checkScreen('edit-conflict');
  await second.choose(/Keep mine/);
  await expect(second.field('Tax rate')).toHaveValue('9');

  await office.cutInternet();
  await second.button('Save').click();
  await expect(office.page.getByRole('alert')).toContainText('The server cannot be reached');
  await office.restoreInternet();
  await second.button('Save').click();
  await expect(second.priceCard('Jump leads 3 m')).toBeVisible();
  expect(
    await server.query(`select minimum_age, tax_rate from product join station_product on product_id = id where name = 'Jump leads 3 m'`)
  ).toEqual([{ minimum_age: 16, tax_rate: 9000 }]);
});

test('management: the keyboard gets from a long list into a record, and back to its row', async ({ freshTill: office, page }) => {
  const manage = managementScreens(office);
  await manage.signInUnbound();
  await manage.button('Shop products').press('Enter');
  await manage.button(/^Banana/).press('Enter');
  await expect(manage.priceCard('Banana')).toBeVisible();
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(manage.field('New price')).toBeFocused();
  await page.keyboard.type('0,65');
  await manage.button('Change price now').press('Enter');
  await expect(manage.button('Change price')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(manage.button(/^Banana.*0\.65/)).toBeFocused();
});

test('management: an office browser that is left alone asks for the password, and keeps what was typed', async ({
  freshTill: office,
  page,
}) => {
  const manage = managementScreens(office);
  await page.clock.install();
  await manage.signInUnbound();
  await manage.button('Station details').click();
  await manage.fill({ 'Station name': 'Quay Road' });
  await page.clock.fastForward('05:01');
  await manage.fill({ Password: LOGINS.admin.password });
  await expect(manage.field('Station name')).toBeHidden();
  await manage.button('Continue').click();
  await expect(manage.field('Station name')).toHaveValue('Quay Road');
});

test('management: a half-filled form outlasts the lock, and the same till sells the result @phone', async ({ freshTill: till }) => {
  const manage = managementScreens(till);
  const confirmPassword = async () => {
    await manage.fill({ Password: LOGINS.admin.password });
    await manage.button('Continue').click();
  };
  await till.setUp();
  await till.switchTo('admin');
  await till.openTab('Settings');
  await manage.button('Shop products').click();
  await confirmPassword();
  await till.checkScreen('products');
  // The last product is on the second page.
  await manage.button(/^Banana/).hover();
  await expect(async () => {
    await till.page.mouse.wheel(0, 5000);
    expect(await manage.button(/^Wiper blade/).count()).toBe(1);
  }).toPass();
  await manage.button('Add a product').click();
  await manage.fill({ Name: 'Snow brush', Price: '4,50' });
  await manage.button('Save').click();
  await expect(manage.priceCard('Snow brush')).toContainText('4.50');

  await manage.fill({ Name: 'Snow brush XL' });
  await till.switchTo('admin');
  await confirmPassword();
  await manage.button('Save').click();
  await expect(manage.priceCard('Snow brush XL')).toBeVisible();

  await till.openTab('Sell');
  await till.addGoods('Snow brush XL');
  await expect(till.payButton).toContainText('4.50');
});

test('management: an import is previewed, corrected and run, and a second one adds nothing', async ({ freshTill: office, page }) => {
  const manage = managementScreens(office);
  const list = 'Shop list\r\n\r\nARTICLE;Shelf;EAN\r\nCrème brûlée;3,20;012345678905\r\nPâté;4,50;1.23457E+11\r\nCafé glacé;2,80;\r\n';
  const file = iconv.encode(list, 'windows-1252');
  const preview = async () => {
    await manage.chooseFile('shop.csv', file);
    await manage.button('Price: Choose').click();
    await manage.button(/^Shelf/).click();
  };
  await manage.signInUnbound();
  await manage.button('Import').click();
  await office.checkScreen('import');

  await preview();
  await expect(page.getByRole('main')).toContainText(/Row 5.*Barcode.*1\.23457E\+11/);
  await office.checkScreen('import-preview');
  await manage.button('Import 2 products').click();
  await expect(page.getByText('shop.csv is imported')).toBeVisible();

  await preview();
  await expect(page.getByTestId('count-unchanged')).toHaveText('2');
  await expect(page.getByText('Nothing is new or changed')).toBeVisible();

  await manage.chooseFile('price-list.xlsx', await readFile('test/fixtures/price-list.xlsx'));
  await expect(manage.button('Sheet: Prices')).toBeVisible();
  await expect(page.getByTestId('count-changed')).toHaveText('1');

  await manage.button('Shop products').click();
  await manage.open('Crème brûlée');
  await expect(manage.priceCard('Crème brûlée')).toContainText('3.20');
  await expect(manage.field('Barcode')).toHaveValue('012345678905');
});

test('management: a rule, coupons, a fleet customer and their statement', async ({ freshTill: office, page, mailbox }) => {
  const manage = managementScreens(office);
  await manage.signInUnbound();

  await manage.button('Discount rules').click();
  await manage.button('Add a rule').click();
  await manage.fill({ 'Off each litre': '0,15', Priority: '0' });
  await manage.choose('Diesel');
  await manage.choose('Gold');
  await expect(page.getByText('another one wins here')).toBeVisible();
  await office.checkScreen('rule');
  await manage.fill({ Priority: '500' });
  await expect(page.getByTestId('example-total')).toHaveText('€64.36');
  await manage.button('Save').click();
  await expect(manage.button(/0\.150 off a litre.*Diesel · Gold/)).toBeVisible();

  await manage.button('Coupons').click();
  await manage.button('Add a coupon').click();
  await manage.choose('Free item');
  await manage.button('Find a shop product').click();
  await manage.open('Car wash');
  await office.checkScreen('coupon-form');
  await manage.submit({ Code: 'shine', 'Free pieces': '1' });
  await expect(page.getByRole('heading', { name: 'SHINE' })).toBeVisible();
  await office.checkScreen('coupon');
  await manage.button('End now').click();
  await manage.dialog.getByRole('button', { name: 'End now' }).click();
  await expect(manage.button(/SHINE.*1 × Car wash free.*Ended/)).toBeVisible();

  await manage.choose('Batches');
  await manage.button('Add a batch').click();
  await manage.submit({ 'Name of the batch': 'Opening week', 'Number of codes': '12', 'Percent off': '10' });
  const codes = (await manage.exportCsv()).match(/^[A-Z\d]{12}/gm);
  expect(new Set(codes).size).toBe(12);
  await manage.button('Print').click();
  await manage.button('Codes 1 to 12').click();
  await expect(manage.printed.locator('svg + code')).toHaveText(codes);
  await manage.button('Close').click();

  await manage.button('Customers').click();
  await manage.addFleetCustomer({ name: 'Sample Removals', email: 'fleet@example.com', creditLimit: '500', plates: 'van-1, van-2' });
  await manage.button('Edit account').click();
  await manage.button('Add shop goods').click();
  await page.getByRole('searchbox').fill('car wash');
  await manage.button('Allow all found').click();
  await expect(page.getByRole('switch', { name: 'Car wash', exact: true })).toBeChecked();
  await office.checkScreen('allowed-goods');
  await manage.button('Done').click();
  await office.checkScreen('account-form');
  await manage.submit({ 'Litres a day': '200' });
  await manage.button('Adjust points').click();
  await manage.submit({ Points: '150', Reason: 'Welcome' });

  // The first reply is lost, so the administrator saves again.
  await page.route('**/payments', route => route.fetch().then(() => route.abort()), { times: 1 });
  await manage.button('Record payment').click();
  await manage.fill({ 'Amount received': '250', Reference: 'Transfer 17' });
  await manage.button('Save').click();
  await expect(manage.dialog).toContainText('The server cannot be reached');
  await manage.submit({});
  await expect(page.getByRole('main')).toContainText(/150 points.*€250\.00.*200\.00 L.*Car wash.*VAN-1, VAN-2/);
  await office.checkScreen('customer');

  await manage.button('Entries').click();
  await expect(manage.dialog.getByText('Payment · Transfer 17')).toHaveCount(1);
  await manage.button('Close').click();
  await manage.button('Statement').click();
  await expect(page.getByTestId('closing-balance')).toHaveText('€250.00');
  await office.checkScreen('statement');
  await manage.button('Print').click();
  await expect(manage.printed).toContainText('Transfer 17');
  await manage.button('Mail').click();
  await manage.button('Send').click();
  expect((await mailbox.take('fleet@example.com')).text).toContain('250.00 EUR');
});
