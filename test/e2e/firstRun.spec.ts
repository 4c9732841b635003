import { execFileSync } from 'node:child_process';
import { expect, test } from './fixtures';
import { controllerSettings } from './screens/controller';
import { loyaltyScreens } from './screens/loyalty';
import { managementScreens } from './screens/management';
import { office } from './screens/office';
import { salesTab } from './screens/sales';

test.use({ sample: false });

const OWNER = { employeeId: 'owner', password: 'the password of the owner' };

test('management: from an empty database to a synced fleet sale by an invited cashier', async ({
  freshTill: till,
  page,
  station,
  mailbox,
}) => {
  const { server, forecourt } = station;
  const { press, fill, redeem, choosePin } = office(page);
  const [management, controller, loyalty, sales] = [
    managementScreens(till),
    controllerSettings(page),
    loyaltyScreens(till),
    salesTab(page),
  ];

  await test.step('the administrator creates the station', async () => {
    const env = { ...process.env, DATABASE_URL: server.databaseUrl };
    execFileSync('npm', ['run', 'admin:create', '--', '--id', OWNER.employeeId, '--name', 'Station Owner'], { env, input: OWNER.password });
    await page.goto('/');
    await till.signIn(OWNER);
    await fill({ 'Station name': 'Hill Road', Currency: 'EUR', 'Tax rate': '19', 'Time zone': 'Europe/Berlin' });
    await till.bind();
    await expect(page.getByRole('heading', { name: 'Choose a PIN' })).toBeVisible();
    await till.checkScreen('new-pin');
    await choosePin('4821');
  });

  await test.step('starts the guide, and leaves it', async () => {
    await fill({ Address: '2 Hill Road', 'Tax number': 'DE000000000' });
    await till.checkScreen('guide-station');
    await press('Save');
    await management.addGrade({ name: 'Diesel', label: 'Diesel', price: '1,659' });
    await expect(page.getByRole('tab', { name: 'Fuel, done' })).toBeVisible();
    await press('Back');
    await till.openTab('Settings');
    await press('Set-up guide');
    await expect(page.getByText('3 steps are left')).toBeVisible();
    await till.checkScreen('guide-checklist');
  });

  await test.step('resumes it for the pumps and the staff', async () => {
    await press(/^Controller Connect/);
    await controller.enter(forecourt);
    await controller.save();
    await expect(controller.pump(1)).toContainText('Diesel');
    await till.checkScreen('guide-pumps');
    await controller.save();
    await press('Add employee');
    await fill({ Name: 'First Cashier', 'Employee ID': 'first', 'E-mail': 'first@hill-road.example' });
    await press('Add and invite');
    await expect(page.getByText(/^Invited until/)).toBeVisible();
    await till.checkScreen('guide-staff');
    await press('Next');
    await expect(page.getByRole('status').filter({ hasText: 'Your station is ready' })).toBeVisible();
    await press('Finish');
  });

  await press(/^Customers/);
  const cardCode = await management.addFleetCustomer({ name: 'Hill Haulage', creditLimit: '500', plates: 'HH-1' });

  await test.step('the cashier accepts the invitation', async () => {
    await press('Device and sign-out');
    await press('Sign out');
    await press('I have an invitation');
    await fill({ 'Employee ID': 'first' });
    await till.checkScreen('invitation');
    await redeem(await mailbox.takeCode('first@hill-road.example'), 'the password of the cashier');
    await choosePin('7305');
    await till.openShift();
  });

  await test.step('and fills the van', async () => {
    await loyalty.attach({ cardCode });
    await loyalty.openDispense(2);
    await loyalty.authorize();
    await forecourt.pumps.pump(2).deliver('31.50');
    await sales.showList();
    await expect(sales.rows).toHaveText(/52\.26.*Synced/);
    expect(await server.query('select operator_id, total, fuel_volume, balance from sale join account on account.id = account_id')).toEqual(
      [{ operator_id: 'first', total: 5226, fuel_volume: 3150, balance: -5226 }]
    );
  });

  await test.step('whose driver gets the receipt by mail', async () => {
    await sales.openSale('Diesel');
    await press('Mail');
    await fill({ 'Customer’s e-mail': 'driver@customers.example' });
    await till.checkScreen('mail-receipt');
    await press('Send');
    expect((await mailbox.take('driver@customers.example')).text).toMatch(
      /2 Hill Road.*HH-1.*31\.50 L × 1\.659.*Commercial account +52\.26/s
    );
  });
});
