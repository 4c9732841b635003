import { screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '@/dev/logins';
import { fill, keyIn, see, tap, usePhone } from '@/test/screens/usePhone';

const phone = usePhone();

test('a cashier who looks for the close is led to a supervisor', async () => {
  await phone.open();
  await tap('Settings', 'tab');
  await tap('Close shift');
  await see('This needs a supervisor');
  expect(screen.queryByLabelText('Counted cash')).toBeNull();

  await tap('Switch operator');
  await tap(LOGINS.supervisor.displayName, 'radio');
  await keyIn(LOGINS.supervisor.pin);
  await screen.findByLabelText('Counted cash');
});

test('a supervisor voids one of two sales, closes the shift 0.50 over and prints the Z-report', async () => {
  const till = await phone.open({ as: 'supervisor' });
  await till.sellGoods('Coffee');
  await till.sellGoods('Car wash');

  await tap('Sales', 'tab');
  await tap(/-000002/);
  await tap('Void');
  await fill('Reason', 'The wash is shut');
  await tap('Void sale');
  await see('Give back in cash');
  await tap('Done');

  await tap('Settings', 'tab');
  await tap('Close shift');
  await fill('Counted cash', '103');
  await tap('Close with this count');
  await see('Close with €103.00 counted?');
  await tap('Close shift');
  await see('0.50 over');
  expect(screen.getByTestId('cash-expected')).toHaveTextContent('€102.50');
  await tap('Print');
  await waitFor(() => expect(till.printed).toEqual([expect.stringContaining('<h2>Z-report</h2>')]));
});
