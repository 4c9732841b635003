import { LOGINS } from '../../dev/logins';
import { expect, test } from './fixtures';
import { office } from './screens/office';

test('management: a forgotten password is reset with a mailed code', async ({ freshTill: till, page, mailbox }) => {
  const { press, fill, redeem } = office(page);
  await page.goto('/');
  await press('Forgot your password?');
  await fill({ 'Employee ID': 'Admin' });
  await till.checkScreen('forgotten-password');
  await press('Mail me a code');
  const code = await mailbox.takeCode('admin@harbour-road.example');

  await redeem('0000-0000', 'a brand new password');
  await expect(page.getByRole('alert')).toContainText('That code is wrong, has expired or has been used');
  await till.checkScreen('reset-code');
  await redeem(code.toLowerCase(), 'a brand new password');

  await press('Sign out');
  await till.signIn('admin');
  await expect(page.getByRole('alert')).toContainText('is wrong');
  await till.signIn({ ...LOGINS.admin, password: 'a brand new password' });
  await expect(page.getByRole('heading', { name: 'Bind this device' })).toBeVisible();
});

test('management: staff and tills are managed from a browser that is not bound', async ({ till, anotherTill, server }) => {
  const desk = await anotherTill();
  const { page } = desk;
  const { press, fill, button } = office(page);
  await page.goto('/');
  await desk.signIn('admin');
  await press('Manage without binding');

  await press('Staff');
  await press(/^Sample Administrator/);
  await page.getByRole('switch', { name: 'Active' }).click();
  await press('Save');
  await expect(page.getByRole('alert')).toContainText('A station needs an administrator');
  await press('Add employee');
  await press('Discard');

  await fill({ Name: 'Night Cashier', 'Employee ID': 'cashier' });
  await press('Add with a first password');
  await expect(page.getByText('Someone already has this ID')).toBeVisible();
  await desk.checkScreen('staff-new');
  await fill({ 'Employee ID': 'night' });
  await press('Add with a first password');
  const password = await page.getByTestId('first-password').innerText();
  await desk.checkScreen('staff-first-password');
  await press('Done');

  await press(/^Sample Supervisor/);
  await desk.checkScreen('staff');
  await press('Reset the PIN');
  await press('Reset');
  await expect(page.getByText('To be chosen at the next sign-in')).toBeVisible();

  await press('Station details');
  await fill({ 'Time zone': 'Asia/Tokyo' });
  await server.query(`update station set name = 'Renamed Road', version = version + 1`);
  await press('Save');
  await expect(page.getByText('Someone else has changed this meanwhile')).toBeVisible();
  await press('Save');
  await expect(page.getByText('Someone else has changed this meanwhile')).toBeHidden();
  expect(await server.query('select name, time_zone from station')).toEqual([{ name: 'Renamed Road', time_zone: 'Asia/Tokyo' }]);

  await server.query(`update device set bound_at = '2026-01-01T20:00Z'`);
  await press('Tills');
  await press(/^Till 1/);
  await expect(page.getByText(/2 Jan 2026, 0?5:00/)).toBeVisible();
  await desk.checkScreen('tills');
  await press('Revoke this till');
  await press('Revoke');
  await expect(button(/^Till 1.*Revoked/)).toBeVisible();
  await till.page.reload();
  await expect(till.page.getByText('This till has been revoked')).toBeVisible();

  await office(till.page).press('Sign out');
  await till.signIn({ employeeId: 'night', password });
  await expect(till.page.getByRole('heading', { name: 'Choose your password' })).toBeVisible();
});
