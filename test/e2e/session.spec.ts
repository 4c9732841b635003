import { LOGINS } from '../../dev/logins';
import { expect, test } from './fixtures';
import { controls } from './screens/controls';
import { tillOn } from './support/tillOn';

const button = (page, name: string) => controls(page).button(name);
const heading = (page, name: string) => page.getByRole('heading', { name, exact: true });

test('acceptance 1: a PIN and a float of 100 open a shift with an empty cart', async ({ freshTill: till, page, server }) => {
  await page.goto('/');
  await till.signIn('admin');
  await till.bind();
  await expect(heading(page, 'Harbour Road')).toBeVisible();
  await expect(page.getByText('Last sync just now')).toBeVisible();

  await till.unlock('cashier');
  for (const digit of '100') await button(page, digit).click();
  await button(page, 'Open shift').click();

  await expect(page.getByRole('tab', { name: 'Sell', selected: true })).toBeVisible();
  await expect(page.getByText(/^(The cart is empty|Empty cart)$/).first()).toBeVisible();
  await expect
    .poll(() => server.query('select state, employee_id, opening_float from shift'))
    .toEqual([{ state: 'open', employee_id: 'cashier', opening_float: 10_000 }]);
});

test('shift: an open shift and its cart resume after a restart, also without the server', async ({ till, page, server }) => {
  await till.addGoods('Car wash');
  await expect(till.payButton).toBeEnabled();
  await till.cutInternet();
  await till.restart();
  await expect(till.payButton).toHaveAccessibleName('Pay €10.00');

  await till.restoreInternet();
  await till.payCash();
  await expect.poll(() => server.query('select total from sale join shift on shift.id = shift_id')).toEqual([{ total: 1000 }]);
  expect(await server.query('select state from shift')).toEqual([{ state: 'open' }]);
  await expect(page.getByRole('tab', { name: 'Sell' })).toBeVisible();
});

test('shift: five wrong PINs delay the next try, even after a restart', async ({ freshTill: till, page }) => {
  await page.clock.install();
  await till.setUp();
  await till.lock();
  for (const answer of [...Array(4).fill('Wrong PIN'), 'Too many wrong PINs']) {
    await page.keyboard.type('0000');
    await expect(page.getByRole('alert')).toContainText(answer);
  }

  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Too many wrong PINs');
  await page.keyboard.type(LOGINS.cashier.pin);
  await expect(heading(page, 'Enter your PIN')).toBeVisible();

  await page.clock.fastForward(30_000);
  await expect(page.getByRole('alert')).toBeHidden();
  await till.unlock();
  await expect(page.getByRole('tab', { name: 'Sell' })).toBeVisible();
});

test('shift: an idle till locks over an open sheet, which takes no keys or focus until it is unlocked', async ({
  freshTill: till,
  page,
}) => {
  await page.clock.install();
  await till.setUp();
  await till.pump(2).click();
  await button(till.pumpSheet(2), '20').click();

  await page.clock.fastForward('05:00');
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await expect(button(page, 'Stop all')).toBeEnabled();
  await page.keyboard.press('Escape');
  for (let presses = 0; presses < 25; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }

  await till.unlock();
  await expect(till.pumpSheet(2).getByText('€20.00', { exact: true })).toBeVisible();
});

test('session: a 401 leads to Sign-in, the shift goes on by PIN without a server, and no sale is lost', async ({ till, page, server }) => {
  await till.cutInternet();
  await till.sellGoods('Car wash');
  await server.query('delete from token');
  await till.restoreInternet();
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await expect(button(page, 'Stop all')).toBeEnabled();

  await till.cutInternet();
  await till.signIn('cashier');
  await button(page, 'Continue the shift by PIN').click();
  await till.unlock();
  await till.sellGoods('Coffee');

  await till.restoreInternet();
  await page.reload();
  await till.signIn('cashier');
  await till.unlock();
  await expect.poll(() => server.query('select total from sale order by total')).toEqual([{ total: 250 }, { total: 1000 }]);
});

test('session: a second tab says that the till is open elsewhere, and takes over once the first is closed', async ({ till, context }) => {
  const second = tillOn(await context.newPage());
  await second.page.goto('/');
  await expect(second.page.getByText('The till is open in another tab')).toBeVisible();
  await second.checkScreen('open-elsewhere');

  await till.page.close();
  await button(second.page, 'Try again').click();
  await second.unlock();
  await expect(second.page.getByRole('tab', { name: 'Sell' })).toBeVisible();
});

test('session: a first password must be replaced', async ({ freshTill: till, page, server }) => {
  await server.query(`update employee set must_change_password = true where id = 'admin'`);
  await page.goto('/');
  await till.signIn('admin');
  await expect(page.getByRole('textbox', { name: 'Repeat the new password' })).toBeVisible();
  await till.checkScreen('new-password');
});

test('session: from Sign-in through the device settings to signing out', async ({ freshTill: till, page }) => {
  await page.goto('/');
  await till.signIn({ ...LOGINS.admin, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('password is wrong');
  await till.checkScreen('sign-in');
  await till.signIn('admin');
  await expect(heading(page, 'Bind this device')).toBeVisible();
  await till.checkScreen('bind');
  await till.bind();
  await expect(page.getByRole('radio')).toHaveCount(3);
  await till.checkScreen('pin');
  await till.tap('New here, or forgot your PIN?');
  await till.checkScreen('pin-reset');
  await till.tap('Close');
  await till.unlock('cashier');
  await till.checkScreen('shift-open');

  await till.openTab('Settings');
  await expect(button(page, 'Staff')).toBeHidden();
  await till.switchTo('admin');
  await button(page, 'Staff').click();
  await expect(heading(page, 'Enter your password')).toBeVisible();
  await till.checkScreen('password-gate');
  await page.getByRole('textbox', { name: 'Password' }).fill(LOGINS.admin.password);
  await page.keyboard.press('Enter');
  await expect(page.getByText(LOGINS.supervisor.displayName)).toBeVisible();

  await button(page, 'Catalogue refresh').click();
  await button(page, 'Refresh catalogue').click();
  await expect(page.getByText('The catalogue is up to date')).toBeVisible();
  await till.checkScreen('catalogue-refresh');
  for (const section of ['Display and lock', 'Your PIN', 'Your password', 'Device and sign-out']) {
    await button(page, section).click();
    await till.checkScreen(section.toLowerCase().replaceAll(' ', '-'));
  }
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});
