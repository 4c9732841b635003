import { screen } from '@testing-library/react-native';
import { LOGINS } from '@/dev/logins';
import { eventually } from '@/test/eventually';
import { fill, see, tap, usePhone } from '@/test/screens/usePhone';

const phone = usePhone();

test('a report that was left open shows the sale made meanwhile, and is shared as CSV', async () => {
  const till = await phone.open({ as: 'admin' });
  till.session.stepDown();
  await tap('Settings', 'tab');
  await tap('Takings and litres');
  await fill('Password', LOGINS.admin.password);
  await tap('Continue');
  await see('No sales in this period');

  await tap('Sell', 'tab');
  await till.sellGoods('Car wash');
  await till.sync.syncNow();
  await tap('Settings', 'tab');
  await see('€10.00 on average');
  expect(screen.getByLabelText(/^By day: the highest is €10\.00/)).toBeOnTheScreen();

  await tap('Export CSV');
  await eventually(() => expect(till.shared).toMatchObject([{ text: expect.stringContaining('method,cash,10.00') }]));
});
