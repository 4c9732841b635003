import fc from 'fast-check';
import { expectTotalsToAddUp } from '@/test/expectTotalsToAddUp';
import { cartOf, coupon, customer, filled, fuel, goods, paid, rules } from '@/test/saleBuilders';
import { spendingOf } from '../spending';
import { outstanding } from './balance';
import { reduceCart } from './cartEvents';
import { isBlank } from './draft';
import { saleSchema } from './sale';

const refundsOf = sale => sale.refunds.map(({ method, amount, state }) => [method, amount, state]);
const fleet = volume => ({ accountId: 'fleet', method: 'commercialAccount', plate: null, odometer: null, volume, day: '2027-01-15' });

test('a 20.00 prepay totals exactly 20.00 at every price from 1.000 to 2.999, however the pump rounds its litres', () => {
  const seen = new Set();
  for (let price = 1000; price <= 2999; price += 1) {
    const prepaid = paid(cartOf(fuel('amount', 2000, price)));
    for (const round of [Math.floor, Math.round, Math.ceil]) {
      const { total, settlement, waived } = filled(prepaid, round(2_000_000 / price), 2000);
      seen.add([prepaid.total, total, settlement, waived].join());
    }
  }
  expect([...seen]).toEqual(['2000,2000,paid,0']);
});

test('discounts come off an amount preset', () => {
  expect(cartOf(fuel('amount', 2000), rules({ kind: 'perLitre', value: 100 }))).toMatchObject({ total: 1900, lines: [{ quantity: 1000 }] });
});

test('a prepay that stops early owes the difference', () => {
  const sale = filled(paid(cartOf(fuel('amount', 5000))), 1920);
  expect([sale.settlement, refundsOf(sale)]).toEqual(['refundDue', [['cash', 1160, 'due']]]);
});

test('unused prepay never turns points into cash', () => {
  const sale = filled(
    paid(cartOf(fuel('amount', 4000), customer({ pointsBalance: 10_000 }), { type: 'pointsRequested', points: 10_000 })),
    500
  );
  expect([sale.pointsRedeemed, refundsOf(sale)]).toEqual([500, [['cash', 1500, 'due']]]);
});

test('money goes back to the account, then the card, then as cash', () => {
  const split = paid(paid(paid(cartOf(fuel('amount', 6000)), 'cash', 2000), 'card', 2000), 'commercialAccount', 2000, fleet(1000));
  const sale = filled(split, 500);
  expect(refundsOf(sale)).toEqual([
    ['commercialAccount', 2000, 'given'],
    ['card', 2000, 'due'],
    ['cash', 1000, 'due'],
  ]);
  expect(spendingOf(sale).account).toMatchObject({ amount: 0, volume: 0 });
});

test('losing a coupon by stopping early is waived, and the coupon is used', () => {
  const sale = filled(paid(cartOf(fuel('amount', 5000), coupon({ value: 1000, minTotal: 5000 }))), 2400);
  expect(sale).toMatchObject({ total: 4800, waived: 800, settlement: 'paid', couponCodes: ['SAVE'] });
});

test('no litres cancel the line, refund it and free its coupon', () => {
  const sale = filled(paid(cartOf(fuel('amount', 5000), coupon({ value: 1000 }))), 0);
  expect([sale.lines, sale.couponCodes, refundsOf(sale)]).toEqual([[], [], [['cash', 4000, 'due']]]);
});

test('an over-run is due, and redeems no more points than were reserved', () => {
  const sale = filled(
    paid(cartOf(fuel('amount', 2000), customer({ pointsBalance: 5000 }), { type: 'pointsRequested', points: 5000 })),
    1050
  );
  expect([sale.settlement, outstanding(sale), sale.pointsRedeemed]).toEqual(['due', 100, 1000]);
});

test("a litre preset taken in full never leaves the pump's last cent due", () => {
  expect(filled(paid(cartOf(fuel('volume', 1000, 1799))), 1000, 1800)).toMatchObject({ total: 1800, waived: 1, settlement: 'paid' });
});

test('31.50 L at 1.650 is 51.98 to pay', () => {
  expect(filled(cartOf(fuel('fill', null, 1650)), 3150)).toMatchObject({ total: 5198, state: 'completed', settlement: 'due' });
});

test('an empty fill-up leaves only its goods', () => {
  expect(isBlank(filled(cartOf(fuel('fill', null), customer()), 0))).toBe(true);
  expect(filled(cartOf(fuel('fill', null), goods('coffee', 2300)), 0)).toMatchObject({ total: 230, settlement: 'due' });
});

test('a customer attached after the fill gets the rules from its authorization', () => {
  const due = filled(cartOf(fuel('fill', null), rules({ kind: 'perLitre', value: 100, tier: 'gold' })), 4000);
  const sale = [customer({ tier: 'gold' }), rules({ kind: 'perLitre', value: 500 })].reduce(reduceCart, due);
  expect(sale).toMatchObject({ total: 7600, pointsEarned: 7 });
});

test('a dispense charges the account for what flowed', () => {
  const sale = filled({ ...cartOf(customer(), fuel('volume', 2000, 1799)), accountUse: fleet(2000) }, 1234);
  expect(sale).toMatchObject({ settlement: 'paid', payMethod: 'commercialAccount', refunds: [] });
  expect(spendingOf(sale).account).toMatchObject({ amount: -2220, volume: 1234 });
});

test('whatever flows within a preset, nothing is due and the money adds up', () => {
  const example = fc.record({
    price: fc.integer({ min: 1000, max: 2999 }),
    preset: fc.integer({ min: 100, max: 9000 }),
    share: fc.nat(100),
    off: fc.nat(3000),
    points: fc.nat(5000),
    extra: fc.nat(9000),
  });
  fc.assert(
    fc.property(example, ({ price, preset, share, off, points, extra }) => {
      const cart = cartOf(fuel('volume', preset, price), goods('oil', extra), customer({ pointsBalance: 5000 }));
      const due = [coupon({ value: off, minTotal: cart.total }), { type: 'pointsRequested', points }].reduce(reduceCart, cart);
      const sale = filled(due.total > 0 ? paid(due) : due, Math.floor((preset * share) / 100));
      expectTotalsToAddUp(sale);
      expect(outstanding(sale)).toBe(0);
      expect(sale.pointsRedeemed).toBeLessThanOrEqual(due.pointsRedeemed);
      expect(saleSchema.parse(sale)).toEqual(sale);
    }),
    { seed: 7, numRuns: 300 }
  );
});
