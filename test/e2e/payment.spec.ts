import { CUSTOMERS } from '../../dev/sample/codes';
import { expect, test } from './fixtures';
import { scanWithKeyboard } from './scanner';
import { expectSales } from './support/expectSales';

test('Confirm twice in one tick makes one sale and one authorization', async ({ till, pumps, server }) => {
  await till.addFuel({ pump: 2, amount: '20' });
  await till.pay();
  await till.page.getByTestId('confirm-payment').evaluate((confirm: HTMLElement) => [confirm.click(), confirm.click()]);
  await till.nextSale();
  await pumps.pump(2).deliver();
  await expect(till.pump(2)).toContainText('Done · paid');
  await expectSales(server, { cash: 2000 });
  expect(pumps.pump(2)).toMatchObject({ state: 'idle', history: [{ amount: 2000 }] });
});

test('cash is typed with a comma or a dot, and anything else is refused', async ({ till, server }) => {
  const { page, payment } = till;
  const type = async (text: string) => {
    await till.tap('Exact');
    await page.keyboard.type(text, { delay: 70 });
    await expect(page.getByRole('status', { name: 'Cash given' })).toContainText(text.replace(',', '.').slice(-2));
    await page.getByTestId('confirm-payment').click();
  };
  await till.addGoods('Jump leads');
  await till.pay();
  await till.checkScreen('payment');
  for (const [text, message] of [
    ['1,234', /such as/],
    ['1e3', /such as/],
    ['-5', /such as/],
    ['0', /above zero/],
    ['5000', /Check the amount/],
  ] as const) {
    await type(text);
    await expect(payment.sheet.getByRole('alert')).toHaveText(message);
  }
  await till.tap('Exact', 'Delete last digit', 'Confirm');
  await expect(payment.sheet.getByRole('alert')).toHaveText(/such as/);
  await expect(page.getByTestId('left-to-pay')).toHaveText('€20.00');

  await type('28,60');
  expect(await till.nextSale()).toMatch(/Give change\s+€8\.60/);
  await till.addGoods('Jump leads');
  expect(await till.payCash('28.60')).toMatch(/Give change\s+€8\.60/);
  await expectSales(server, { cash: 2000 }, { cash: 2000 });
});

test('after a restart the till asks whether the card was approved, and refuses a card number', async ({ till, server }) => {
  const { payment } = till;
  await till.addGoods('Jump leads');
  await till.pay();
  await payment.card({ code: null });

  await till.restart();
  await expect(payment.cardQuestion).toContainText('Was the card payment of €20.00 approved?');
  await payment.approveCard('4111 1111 1111 1111');
  await expect(payment.cardQuestion).toContainText('never the card number');
  await till.checkScreen('card-question');
  await till.tap('Not approved');
  await payment.card({ code: '063412' });
  expect(await till.nextSale()).toContain('063412');
  await expectSales(server, { card: 2000 });
});

test('a split payment is undone, and taken again in points, cash and card', async ({ till, server }) => {
  const { page, payment } = till;
  await till.addGoods('Breakdown kit');
  await till.pay();
  await expect(payment.method('Points')).toHaveText(/No customer/);
  await scanWithKeyboard(page, CUSTOMERS.saver.cardCode);
  await expect(payment.method('Account')).toHaveText(/No account/);

  await payment.cash('10');
  await expect(page.getByTestId('left-to-pay')).toHaveText('€30.00');
  await payment.card({ amount: '5' });
  await expect(page.getByTestId('left-to-pay')).toHaveText('€25.00');
  await till.checkScreen('split');
  await till.tap('Undo');
  await expect(page.getByText('Hand back €10.00 in cash')).toBeVisible();
  await till.fill('Approval code', 'R5');
  await till.tap('Card refunded');

  await payment.points('1500');
  await payment.card({ amount: '20' });
  await payment.cash('10');
  expect(await till.nextSale()).toMatch(/Give change\s+€5\.00/);
  await expectSales(server, { points_redeemed: 1500, card: 2000, cash: 500 });
});

test('a fleet account pays for the fuel of the chosen vehicle, and leaves the goods to pay', async ({ till, pumps, server }) => {
  const { page, payment } = till;
  await scanWithKeyboard(page, CUSTOMERS.fleet.cardCode);
  await expect(till.cart).toContainText('1 account');
  await till.addGoods('Coffee');
  await till.addFuel({ pump: 1, amount: '30' });
  await till.pay();
  await payment.account();
  await expect(payment.sheet.getByRole('alert')).toHaveText('Choose the vehicle first.');
  await till.checkScreen('account-payment');
  await payment.account({ plate: 'HR-102' });
  await expect(page.getByTestId('left-to-pay')).toHaveText('€2.50');
  await payment.cash();
  expect(await till.nextSale()).toContain('HR-102');
  await pumps.pump(1).deliver();
  await expectSales(server, { commercial_account: 3000, cash: 250 });
});
