import { randomUUID } from 'node:crypto';
import { cartOf, coupon, customer, filled, fuel, goods, paid } from '@/test/saleBuilders';
import { accountShare } from './accountShare';
import { outstanding } from './balance';
import { reduceCart } from './cartEvents';
import { reducePayment } from './paymentEvents';

const oil = () => cartOf(goods('oil', 30_000));

test('the largest payment names the method', () => {
  expect(paid(paid(oil(), 'cash', 1000), 'card')).toMatchObject({ payMethod: 'card', cashGiven: 1000, approvalCode: 'A1' });
});

test('a part-paid cart cannot change', () => {
  expect(() => reduceCart(paid(oil(), 'cash', 1000), goods('gum', 1000))).toThrow('paymentStarted');
});

test.each(['4111111111111111', '4111 1111 1111 1111', ' '])('%p is refused as an approval code', approvalCode => {
  const waiting = reducePayment(oil(), { type: 'cardStarted', amount: 3000 });
  expect(() => reducePayment(waiting, { type: 'paymentTaken', payment: { method: 'card', amount: 3000, approvalCode } })).toThrow(
    'approvalCodeInvalid'
  );
});

test('undoing a split keeps the card payment on record until it is refunded', () => {
  const undone = reducePayment(paid(paid(oil(), 'cash', 500), 'card', 1000), { type: 'paymentsUndone', newId: randomUUID });
  expect(() => paid(undone)).toThrow('refundFirst');
  const refunded = reducePayment(undone, { type: 'refundGiven', refundId: undone.refunds[0].id, approvalCode: 'R1' });
  expect([outstanding(refunded), refunded.payments.length, refunded.refunds[0].state]).toEqual([3000, 1, 'given']);
});

test('a drive-off earns no points and uses no coupon', () => {
  const due = [customer(), coupon({ value: 500 })].reduce(reduceCart, filled(cartOf(fuel('fill', null)), 2000));
  const sale = reducePayment(due, { type: 'writtenOff', writeOff: { kind: 'driveOff' } });
  expect(sale).toMatchObject({ settlement: 'writtenOff', pointsEarned: 0, couponCodes: [], writeOff: { amount: 4000 } });
});

test.each([
  ['pays for all that it allows', ['diesel', 'coffee'], { amount: 9999, volume: null }, { payable: 4230, limit: null }],
  ['leaves other products', ['diesel'], { amount: 9999, volume: null }, { payable: 4000, limit: 'productNotAllowed' }],
  ['allows nothing by default', [], { amount: 9999, volume: null }, { payable: 0, limit: 'productNotAllowed' }],
  ['stops at its funds', ['diesel'], { amount: 1500, volume: null }, { payable: 1500, limit: 'notEnoughFunds' }],
  ['stops at its litres', ['diesel'], { amount: 9999, volume: 500 }, { payable: 1000, limit: 'dailyLimitReached' }],
  ['pays nothing when overdrawn', ['diesel'], { amount: -100, volume: null }, { payable: 0, limit: 'notEnoughFunds' }],
])('an account %s', (_name, allowedProductIds, allowance, share) => {
  expect(accountShare(cartOf(fuel('volume', 2000), goods('coffee', 2300)), { allowedProductIds }, allowance)).toEqual(share);
});
