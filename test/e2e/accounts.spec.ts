import { ACCOUNTS, CUSTOMERS } from '../../dev/sample/codes';
import { useDailyLitres } from '../rig/sampleChanges';
import { expect, test } from './fixtures';
import { loyaltyScreens } from './screens/loyalty';
import { keyIn } from './screens/payment';

const ledgerOf = (server, { id }) =>
  expect.poll(() => server.query(`select * from account_entry where account_id = $1 and receipt_number is not null order by revision`, id));

test('acceptance 7: with 30 L of 50 L used, three taps preset 20 L, and the charge needs none', async ({ till, server, pumps }) => {
  const loyalty = loyaltyScreens(till);
  await useDailyLitres(server, ACCOUNTS.courier, 30);
  await loyalty.attach(CUSTOMERS.courier);
  await loyalty.openDispense(4);
  await expect(loyalty.preset).toContainText(/20\.00\sL.*Set by the daily limit/);
  await loyalty.authorize();
  expect(pumps.pump(4).order).toMatchObject({ mode: 'volume', value: 2000 });

  await till.addGoods('Coffee');
  await till.openTab('Sync');
  await pumps.pump(4).deliver('18.40');
  await ledgerOf(server, ACCOUNTS.courier).toMatchObject([{ amount: -3237, volume: 1840, plate: 'VAN-207' }]);
  await till.openTab('Sell');
  await expect(till.payButton).toHaveText('Pay €2.50');
});

test('a fleet names its vehicle, product and limit, and pays by account only for fuel', async ({ till, page, server, pumps }) => {
  const loyalty = loyaltyScreens(till);
  await loyalty.openCard(CUSTOMERS.fleet);
  await loyalty.button('Dispense').click();
  await expect(loyalty.button('Authorize')).toContainText('Choose the vehicle');
  for (const name of [/^HR-102/, /^Diesel/, /^2$/]) await page.getByRole('radio', { name }).click();
  await loyalty.field('Limit in litres').fill('45,5');
  await loyalty.field('Odometer').fill('48200');
  await expect(loyalty.preset).toContainText(/45\.50\sL.*the limit that you entered/);
  await till.checkScreen('dispense');
  await loyalty.authorize();
  await pumps.pump(2).deliver();
  const dispensed = { amount: -8003, volume: 4550, plate: 'HR-102', odometer: 48_200 };
  await ledgerOf(server, ACCOUNTS.fleet).toMatchObject([dispensed]);

  await till.fillUp({ pump: 3, grade: 'Diesel' });
  await pumps.pump(3).deliver('10.00');
  await till.openFill(3);
  await loyalty.attach(CUSTOMERS.fleet);
  await till.addGoods('Coffee');
  await till.pay();
  await till.payment.account({ plate: 'HR-103' });
  await expect(till.payment.sheet).toContainText('Left to pay');
  await till.payment.cash();
  expect(await till.nextSale()).toMatch(/Commercial account\s+17\.59[^]*Cash\s+2\.50/);
  await ledgerOf(server, ACCOUNTS.fleet).toMatchObject([dispensed, { amount: -1759, volume: 1000, plate: 'HR-103' }]);
});

test('an account is topped up in cash offline, and by card across a restart', async ({ till, page, server }) => {
  const loyalty = loyaltyScreens(till);
  await loyalty.openCard(CUSTOMERS.client);
  await till.cutInternet();
  await loyalty.button('Top up').click();
  await keyIn(page.getByRole('main'), '35');
  await till.checkScreen('top-up');
  await loyalty.button('Cash').click();
  await loyalty.button('50').click();
  await till.checkScreen('top-up-cash');
  await loyalty.button('Confirm').click();
  await expect(page.getByTestId('money-banner')).toContainText('€15.00');
  await till.checkScreen('topped-up');
  await loyalty.button('Done').click();
  await expect(page.getByTestId('account-balance')).toHaveText('€135.00');

  await till.restoreInternet();
  await expect(page.getByTestId('activity')).toContainText(/Top-up.*\+€35\.00/);
  await till.checkScreen('card-with-account');
  await loyalty.button('Top up').click();
  await loyalty.button('20').click();
  await loyalty.button('Card').click();
  await expect(till.payment.cardQuestion).toContainText('€20.00');
  await till.restart();
  await loyalty.button('Answer').click();
  await till.payment.approveCard();
  await ledgerOf(server, ACCOUNTS.client).toMatchObject([{ amount: 3500 }, { amount: 2000, balance_after: 15_500 }]);
});
