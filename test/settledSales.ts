import { completed, outstanding, refundsDue } from '@pumpside/domain/sale/balance';
import { reducePayment } from '@pumpside/domain/sale/paymentEvents';
import fc from 'fast-check';
import { cartOf, coupon, customer, filled, fuel, goods, paid, rules } from './saleBuilders';

const SUPERVISOR = { id: 'supervisor', name: 'Supervisor' };
export const CLIENT_ACCOUNT = { accountId: 'client', method: 'clientAccount', plate: null, odometer: null, volume: 0, day: '2027-01-15' };

export const writtenOff = (sale, kind = 'driveOff') =>
  reducePayment(sale, { type: 'writtenOff', writeOff: { kind, plate: null, note: '', approvedBy: SUPERVISOR } });

const refunded = sale =>
  refundsDue(sale).reduce((rest, { id }) => reducePayment(rest, { type: 'refundGiven', refundId: id, approvalCode: 'R1' }), sale);

export const leftUnclaimed = sale => reducePayment(sale, { type: 'refundLeftUnclaimed' });

function paidInParts(cart, [onAccount, byCard]) {
  const pay = (sale, method, percent, accountUse = undefined) => {
    const amount = Math.floor((outstanding(sale) * percent) / 100);
    return amount > 0 ? paid(sale, method, amount, accountUse) : sale;
  };
  return pay(pay(pay(cart, 'clientAccount', onAccount, CLIENT_ACCOUNT), 'card', byCard), 'cash', 100);
}

const between = (min, max) => fc.integer({ min, max });

/** Goods at several tax rates with a rule, a coupon, points and a split payment, and often a prepay that stops early or runs over. */
export const anySettledSale = fc
  .record({
    items: fc.array(fc.tuple(between(1, 30_000), between(1, 7), fc.constantFrom(0, 9000, 21_000)), { minLength: 1, maxLength: 4 }),
    fill: fc.option(fc.record({ preset: between(1, 9000), percentTaken: between(0, 115), claimed: fc.boolean() })),
    percentOff: between(0, 30_000),
    couponValue: between(0, 1500),
    points: between(0, 6000),
    split: fc.tuple(between(0, 100), between(0, 100)),
  })
  .map(({ items, fill, percentOff, couponValue, points, split }) => {
    const lines = [
      ...items.map(([price, count, taxRate], index) => ({
        type: 'lineAdded',
        line: { ...goods(`goods-${index}`, price, count).line, taxRate },
      })),
      ...(fill ? [fuel('volume', fill.preset, 1799)] : []),
      rules({ kind: 'percent', value: percentOff }),
    ];
    const terms = [coupon({ value: couponValue, minTotal: cartOf(...lines).total }), customer({ pointsBalance: points })];
    const sale = paidInParts(cartOf(...lines, ...terms, { type: 'pointsRequested', points }), split);
    if (!fill) return completed(sale);
    const done = filled(sale, Math.floor((fill.preset * fill.percentTaken) / 100));
    if (done.settlement === 'due') return writtenOff(done);
    return done.settlement === 'refundDue' && !fill.claimed ? leftUnclaimed(done) : refunded(done);
  });
