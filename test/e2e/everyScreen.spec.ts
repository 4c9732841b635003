import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadHistory } from '../../dev/history/loadHistory';
import { LOGINS } from '../../dev/logins';
import { CUSTOMERS } from '../../dev/sample/codes';
import { translate } from '../../shared/locales/i18n';
import { expect } from './fixtures';
import { loyaltyScreens } from './screens/loyalty';
import { managementScreens } from './screens/management';
import { office } from './screens/office';
import { salesTab } from './screens/sales';
import { shiftScreens } from './screens/shift';
import { atRest, expectNoAxeViolation } from './support/checkScreen';
import { test } from './support/release';

const NAVIGATION = join(__dirname, '../../app/navigation');
const NEW_PASSWORD = 'a password of their own';

/** The navigators import React Native, which cannot load here, so they are read as text. */
function declared(pattern: RegExp) {
  const source = readdirSync(NAVIGATION).map(name => readFileSync(join(NAVIGATION, name), 'utf8'));
  return Array.from(source.join().matchAll(pattern), ([, name]) => name);
}

/** For a section: the row that opens a record, if it lists any, and then the buttons that each open a sheet. */
const WITHIN = {
  attention: { row: /^Drive-off/ },
  variances: { row: /Shop counter/ },
  audit: { row: /^Bound the till/ },
  'fuel-prices': { sheets: ['Change price', 'History', 'Add a grade'] },
  products: { row: /^Banana/ },
  rules: { row: /off a litre/ },
  coupons: { row: /^FIVEOFF/, sheets: ['Add a coupon'] },
  customers: {
    search: 'Sample Haulage',
    sheets: ['Add a customer', 'Adjust points', 'Edit account', 'Record payment', 'Statement', 'Entries'],
  },
  staff: { row: /^Sample Cashier/ },
  devices: { row: /^Till 1/, sheets: ['Revoke this till'] },
};

test('release: no screen has an axe violation', async ({ freshTill: till, page, server, pumps }) => {
  const { press, fill, button, choosePin } = office(page);
  const [loyalty, manage, sales, shift] = [loyaltyScreens(till), managementScreens(till), salesTab(page), shiftScreens(page)];
  const visited = [];

  async function check(name: string, proof = page.getByRole('main')) {
    await expect(proof).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await atRest(page);
    await expectNoAxeViolation(page, name);
  }
  async function checkRoute(name: string, heading: string | RegExp) {
    await check(name, page.getByRole('heading', { name: heading, exact: true }).first());
    visited.push(name);
  }
  async function checkAndLeave(name: string, heading: string) {
    await checkRoute(name, heading);
    await press('Back');
  }
  async function checkSheet(name: string) {
    await check(name, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  async function checkTab(name) {
    await till.openTab(name);
    await check(name, page.getByRole('tab', { name, selected: true }));
    visited.push(name);
  }

  await test.step('signing in', async () => {
    await loadHistory(server.db, 7);
    await server.query('update employee set must_change_password = true, pin_hash = null where id = $1', LOGINS.admin.employeeId);
    await page.goto('/');
    await checkRoute('SignIn', /Sign in/);
    await press('Forgot your password?');
    await checkAndLeave('ForgottenPassword', 'Forgotten password');
    await press('I have an invitation');
    await checkAndLeave('AcceptInvitation', 'Your invitation');
    await till.signIn('admin');
    await checkRoute('NewPassword', 'Choose your password');
    await fill({ 'Current password': LOGINS.admin.password, 'New password': NEW_PASSWORD, 'Repeat the new password': NEW_PASSWORD });
    await press('Change password');
    await checkRoute('Bind', 'Bind this device');
    await till.bind();
    await checkRoute('NewPin', 'Choose a PIN');
    await choosePin(LOGINS.admin.pin);
    await checkRoute('Tabs', 'Open a shift');
    await till.openShift();
    await till.lock();
    await check('the lock', page.getByRole('heading', { name: 'Enter your PIN' }));
    await till.unlock('admin');
  });

  await test.step('selling', async () => {
    await till.prepay({ pump: 2, amount: '20' });
    await pumps.pump(2).deliver('5.00');
    await expect(till.pump(2)).toHaveAccessibleName(/refund/);
    for (const pump of [1, 2]) {
      await till.pump(pump).click();
      await checkSheet(`pump ${pump}`);
    }
    await till.addGoods('Coffee');
    await checkTab('Sell');
    await page.keyboard.press('F1');
    await checkSheet('the shortcuts');
    await till.openCoupon();
    await checkAndLeave('CouponScan', 'Coupon');
    await till.pay();
    await check('Payment', till.payment.sheet);
    await till.payment.card({ code: null });
    await check('the card question', till.payment.cardQuestion);
    await till.payment.approveCard();
    await check('the receipt', till.receipt);
    await till.nextSale();
  });

  await test.step('loyalty', async () => {
    await till.openCustomer();
    await press('New customer');
    await checkAndLeave('Enroll', 'New customer');
    await till.openCustomer();
    await loyalty.find(CUSTOMERS.fleet.cardCode);
    await expect(loyalty.summary).toBeVisible();
    await checkRoute('CustomerIdentify', 'Customer');
    await press('Open card');
    await press('Top up');
    await checkAndLeave('TopUp', 'Top up');
    await checkRoute('CustomerCard', 'Customer card');
    await press('Dispense');
    await checkRoute('AccountDispense', 'Account dispense');
    await till.restart('admin');
  });

  await test.step('the other tabs', async () => {
    await sales.openSale('Coffee');
    await checkTab('Sales');
    await press('Void');
    await checkAndLeave('Correction', 'Void a sale');
    await checkTab('Sync');
    await checkTab('Settings');
    await shift.moveCash('Paid in', '20', 'More change');
    await page.getByTestId('cash-movement').click();
    await checkAndLeave('Receipt', 'Receipt');
    await press('X and Z reports');
    await press('Take an X-report');
    await checkAndLeave('ShiftReport', 'X-report');
    await press('Set-up guide');
    await fill({ Password: NEW_PASSWORD });
    await press('Continue');
    await press(/^Controller Connect/);
    await checkAndLeave('SetupGuide', 'Set-up guide');
  });

  const [ids, titles] = [declared(/\bid: '([\w-]+)'/g), declared(/\btitle: '([\w:.-]+)'/g).map(translate)];
  for (const [index, title] of titles.entries()) {
    await test.step(title, async () => {
      const { row, search, sheets = [] } = WITHIN[ids[index]] ?? {};
      await button(title).first().click();
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
      if (row) await button(row).first().click();
      if (search) await manage.open(search);
      await check(title);
      for (const name of sheets) {
        await button(name).first().click();
        await checkSheet(`${title}: ${name}`);
      }
    });
  }

  expect(titles).toHaveLength(declared(/\b(component): /g).length);
  expect(ids).toEqual(expect.arrayContaining(Object.keys(WITHIN)));
  expect(visited.sort()).toEqual(declared(/\.Screen\s+name="(\w+)"/g).sort());
});
