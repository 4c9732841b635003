import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { LOGINS } from '@/dev/logins';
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

test('a preset in the cart keeps its grade when its amount is corrected', async () => {
  const { cart } = await phone.open();
  await tap('Pump 2, Idle');
  await tap(/^Diesel/, 'radio');
  await keyIn('35');
  await tap('Add to cart');
  await tap('Pump 2, Idle');
  await see('€35.00');
  await keyIn('53');
  await tap('Add to cart');
  await waitFor(() => expect(cart.draft.lines).toMatchObject([{ productId: 'diesel', presetValue: 5300 }]));
});

test('a prepay that times out still shows what was paid', async () => {
  const till = await phone.open();
  await till.prepay({ pump: 2, amount: '50' });
  await till.clock.advance(120_000);
  await screen.findByRole('button', { name: /^Pump 2, Error, 50\.00, Prepaid · No response/ });
});

test("a fleet's fill has no amount on the Sales tab until it has been pumped", async () => {
  const till = await phone.open();
  await till.attach(CUSTOMERS.courier.cardCode);
  await tap('Pump 4, Idle');
  await tap('Charge to account');
  await tap(/^Authorize 50/);
  await tap('Sales', 'tab');
  expect(await screen.findByTestId('sale-row')).not.toHaveTextContent(/87\.95/);
  till.controller.finish(4, '10.00');
  await waitFor(() => expect(screen.getByTestId('sale-row')).toHaveTextContent(/17\.59/));
});

async function approve() {
  await tap(LOGINS.supervisor.displayName, 'radio');
  await keyIn(LOGINS.supervisor.pin);
}

test('a fill that was cut off is released with its reading and one PIN', async () => {
  const till = await phone.open();
  await till.fillUp({ pump: 2 });
  till.controller.progress(2, '12.00');
  await see('12.00 L');
  till.controller.setLink('unreachable');
  await tap(/^Pump 2/);
  await tap('Release pump');
  await fill('Litres on the pump', '30');
  await tap('Release pump');
  await approve();
  await screen.findByRole('button', { name: 'Pay €53.97' });
});

test("a supervisor's PIN takes over the fill of a till that does not answer", async () => {
  const { controller: pumps } = await phone.open();
  pumps.deliverForOthers('5-1', '10.00', { id: 'till-2', name: 'Till 2', connected: false });
  await tap(/^Pump 5, Done · to pay/);
  await tap('Take over');
  await approve();
  await screen.findByRole('button', { name: 'Pay €17.99' });
});

test("a refund's figures add up when a part has gone back to the account", async () => {
  const till = await phone.open();
  await till.attach(CUSTOMERS.client.cardCode);
  await tap('Pump 2, Idle');
  await tap('50');
  await tap('Pay €50.00');
  await waitFor(() => expect(screen.getByRole('radio', { name: /^Account/ })).toBeEnabled());
  await tap(/^Account/, 'radio');
  await keyIn('10');
  for (const name of ['Take €10.00', 'Confirm', 'Next sale']) await tap(name);
  await see('Authorized');
  till.controller.finish(2, '10.00');
  await tap(/^Pump 2, Done · refund/);
  for (const figure of ['50.00', '−17.99', '−10.00', '€22.01']) expect(await see(figure)).toBeOnTheScreen();
});

test('a card chosen while the part before is still being taken does not turn back into cash', async () => {
  await phone.open();
  for (const name of [/^Coffee/, 'Pay €2.50', '1']) await tap(name);
  const card = screen.getByRole('radio', { name: 'Card' });
  fireEvent.press(screen.getByRole('button', { name: 'Take €1.00' }));
  fireEvent.press(card);
  await see('Left to pay');
  expect(await screen.findByRole('button', { name: 'Charge card', busy: false })).toBeEnabled();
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
