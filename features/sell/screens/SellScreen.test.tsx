import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { CUSTOMERS } from '@/dev/sample/codes';
import { fill, keyIn, see, tap, usePhone } from '@/test/screens/usePhone';

// The library's own stand-in, since its worklets cannot run under Jest. The browser tests use the real sheet.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

const phone = usePhone();

test('a prepay is authorized, fuels, stops early and is refunded', async () => {
  const { controller: pumps } = await phone.open();
  await tap('Pump 2, Idle');
  await keyIn('50');
  await tap('Pay €50.00');
  await tap('Confirm');
  await tap('Next sale');
  await see('Authorized');
  expect(pumps.authorizations).toMatchObject([{ nozzleId: '2-1', preset: { mode: 'amount', value: 5000 } }]);

  pumps.progress(2, '18.01');
  await see('18.01 L · prepaid 50.00');
  pumps.finish(2, '19.20');
  await tap('Pump 2, Done · refund, −15.46, Paid 50.00, took 34.54');
  await tap('Cash given');
  await see('Refunded');
  await waitFor(async () => expect(await phone.query('select total, cash from sale')).toContainEqual({ total: 3454, cash: 3454 }));
});

test('a fill-up takes a scanned card and searched goods, and is paid by card', async () => {
  const { controller: pumps } = await phone.open();
  pumps.lift(3, 3);
  await tap(/^Pump 3, Nozzle lifted/);
  await tap('Authorize');
  await see('Authorized');
  pumps.finish(3, '40.00');
  await tap(/^Pump 3, Done · to pay/);

  const scanner = screen.UNSAFE_getByType(TextInput);
  scanner.props.onSubmitEditing({ nativeEvent: { text: CUSTOMERS.gold.cardCode } });
  await see('Gold, 0.10 a litre');
  await tap('Add goods');
  await fill('Name or code', 'car wa');
  fireEvent.press(await see('Car wash'));
  await tap('Pay €75.86');
  await tap('Card', 'radio');
  await tap('Charge card');
  await fill('Approval code', 'A1');
  await tap('Confirm');
  await tap('Next sale');
  await see('Done · paid');
});

test('with the controller unreachable the pumps say so, and goods still sell', async () => {
  const { controller: pumps } = await phone.open();
  pumps.setLink('unreachable');
  await screen.findByRole('button', { name: 'Pump 1, No link, Controller unreachable' });
  await tap(/^Coffee/);
  await tap('Pay €2.50');
  await tap('Confirm');
  await screen.findByTestId('last-receipt');
});

test('a sale that cannot be stored shows no receipt, and can be confirmed again', async () => {
  const { disk } = await phone.open();
  await tap(/^Coffee/);
  await tap('Pay €2.50');
  disk.beforeStatement = sql => {
    if (sql.includes('INTO outbox')) throw new Error('database or disk is full');
  };
  await tap('Confirm');
  await see(/could not save/);
  expect(screen.queryByTestId('last-receipt')).toBeNull();

  disk.beforeStatement = () => undefined;
  await tap('Confirm');
  await screen.findByTestId('last-receipt');
  expect(disk.db.all(`SELECT id FROM outbox WHERE entity = 'sale'`)).toHaveLength(1);
});
