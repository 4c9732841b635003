import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { CannotStart } from '@/app/platform/CannotStart';
import { LOGINS } from '@/dev/logins';
import { fill, keyIn, see, tap, usePhone } from '@/test/screens/usePhone';
import { App } from './App';

const phone = usePhone();

async function signIn({ employeeId, password }) {
  await fill('Employee ID', employeeId);
  await fill('Password', password);
  await tap('Sign in');
}

async function unlock({ displayName, pin }) {
  await tap(displayName, 'radio');
  await keyIn(pin);
}

const goBack = () => (Platform.OS === 'android' ? act(async () => DeviceEventEmitter.emit('hardwareBackPress')) : tap('Back'));

test('a fresh install is signed in, bound and opened with a PIN and a float', async () => {
  const till = await phone.install();
  await signIn(LOGINS.admin);
  await fill('Till name', ' Kiosk ');
  await tap('Bind device');
  await unlock(LOGINS.cashier);

  await tap('Open shift');
  await see(/Enter the cash in the drawer/);
  await keyIn('28.6');
  await tap('Open shift');

  await screen.findByRole('tab', { name: 'Sell' });
  expect(till.shifts.requireOpen()).toMatchObject({ employeeId: 'cashier', openingFloat: 2860 });
  expect(till.session.requireDevice().name).toBe('Kiosk');
});

test('Sign-in puts each error beside its field and sends nothing', async () => {
  const till = await phone.install();
  till.internet.intercept = jest.fn();
  await fill('Server address', 'http://pos.example.com');
  await tap('Sign in');

  await see('The server’s address must start with https://');
  expect(screen.getAllByText('Fill this in')).toHaveLength(2);
  expect(till.internet.intercept).not.toHaveBeenCalled();
});

test('a new administrator replaces the first password, creates the station and chooses a PIN', async () => {
  await phone.query(
    `insert into employee (id, display_name, role, password_hash, must_change_password)
     select 'founder', 'Sample Founder', 'admin', password_hash, true from employee where id = 'admin'`
  );
  const till = await phone.install();
  await signIn({ ...LOGINS.admin, employeeId: 'Founder ' });
  await fill('Current password', LOGINS.admin.password);
  await fill('New password', 'a password of my own');
  await fill('Repeat the new password', 'a password of my own');
  await tap('Change password');

  const answers = { 'Station name': 'Hill Top', Currency: 'eur', 'Tax rate': '8,875', 'Time zone': 'Europe/Berlin', 'Till name': 'Till 1' };
  for (const [label, text] of Object.entries(answers)) await fill(label, text);
  await tap('Bind device');

  await keyIn('12341243');
  await see(/The two PINs differ/);
  await keyIn('12341234');
  await waitFor(() => expect(till.operators.require('admin').id).toBe('founder'));
  expect(till.stationCache.requireStation()).toMatchObject({ name: 'Hill Top', currency: 'EUR', taxRate: 8875 });
});

test('the lock hides the screens beneath it and gives them back as they were', async () => {
  await phone.open();
  await tap('Settings', 'tab');
  await tap('Display and lock');
  await tap('Lock or switch operator');
  await see('Enter your PIN');
  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Stop all' })).toBeEnabled();

  await unlock(LOGINS.supervisor);
  await screen.findByRole('radio', { name: 'Dark' });
  await goBack();
  await screen.findByRole('button', { name: 'Your PIN' });
});

test('a forgotten PIN is replaced at the lock with the password', async () => {
  await phone.query(
    `insert into employee (id, display_name, role, station_id, password_hash, pin_hash)
     select 'relief', 'Sample Relief', role, station_id, password_hash, pin_hash from employee where id = 'cashier'`
  );
  const till = await phone.open();
  await tap('Lock or switch operator');
  await tap('New here, or forgot your PIN?');
  await fill('Employee ID', 'relief');
  await fill('Password', LOGINS.cashier.password);
  await tap('Continue');
  await keyIn('90909090');

  await screen.findByRole('tab', { name: 'Sell' });
  expect(till.operators.require().id).toBe('relief');
});

test('a supervisor approves in place, and the cashier stays the operator', async () => {
  const till = await phone.open();
  const approver = till.operators.withRole('supervisor', async () => till.operators.require('supervisor'));
  await see('Supervisor’s PIN');
  expect(screen.queryByRole('radio', { name: LOGINS.cashier.displayName })).toBeNull();
  await unlock(LOGINS.supervisor);

  expect((await approver).id).toBe('supervisor');
  expect(till.operators.require().id).toBe('cashier');
});

test('an error in a screen is caught, and trying again brings the screen back', async () => {
  const till = await phone.open();
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(till.pinGuard, 'waitFor').mockImplementation(() => {
    throw new TypeError('A fault while the lock is drawn');
  });
  await tap('Lock or switch operator');
  await see('This screen ran into a problem');
  expect(screen.queryByRole('tab')).toBeNull();

  fault.mockRestore();
  await tap('Try again');
  await see('Enter your PIN');
  reported.mockRestore();
});

test.each([
  ['The till is open in another tab', new CannotStart('openElsewhere')],
  ['For your support: disk I/O error', new Error('disk I/O error')],
])('a failed start says: %s', async (text, error) => {
  render(<App starting={Promise.reject(error)} />);
  expect(await see(text)).toBeVisible();
});
