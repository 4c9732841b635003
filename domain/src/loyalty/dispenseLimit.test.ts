import fc from 'fast-check';
import { amountOf } from '../money';
import { pumpTolerance } from '../pricing/lines';
import { priceSale } from '../pricing/priceSale';
import { affordableVolume, dispenseLimit } from './dispenseLimit';

const perLitre = value => ({ id: 'rule', kind: 'perLitre', value, productId: null, tier: null, priority: 0, active: true });
const fixedOff = (value, minTotal) => {
  return {
    code: 'OFF',
    kind: 'fixed',
    value,
    minTotal,
    productId: null,
    validFrom: '2020-01-01T00:00:00Z',
    validTo: '2100-01-01T00:00:00Z',
  };
};

function fuelAt(unitPrice, { quantity = 1, pumpAmount = null, ...terms } = {}) {
  const lines = [{ productId: 'diesel', unit: 'litre', quantity, unitPrice, taxRate: 0, pumpAmount }];
  return { lines, customer: null, rules: [], coupons: [], pointsRequested: 0, pricedAt: '2027-01-15T10:00:00Z', ...terms };
}

test.each([
  [{ requested: 4000, dailyRemaining: 2000, affordable: 9000 }, 2000, 'dailyRemaining'],
  [{ requested: 1500, dailyRemaining: 2000, affordable: 9000 }, 1500, 'requested'],
  [{ requested: null, dailyRemaining: null, affordable: 900 }, 900, 'affordable'],
  [{ requested: 2000, dailyRemaining: 2000, affordable: 2000 }, 2000, 'requested'],
  [{ requested: 4000, dailyRemaining: 0, affordable: null }, 0, 'dailyRemaining'],
  [{ requested: null, dailyRemaining: null, affordable: null }, 999_999, 'largestPreset'],
])('the least of %j is %i, set by %s', (bounds, volume, setBy) => {
  expect(dispenseLimit(bounds)).toEqual({ volume, setBy });
});

test('the affordable volume uses the discounted price and rounds down', () => {
  expect(affordableVolume(fuelAt(1799), 10_000)).toBe(5557);
  expect(affordableVolume(fuelAt(1799, { rules: [perLitre(100)] }), 10_000)).toBe(5885);
});

test('no money, or a debt, affords nothing, and a fortune does not limit', () => {
  expect([0, 3, -500, 100_000_000].map(funds => affordableVolume(fuelAt(1799), funds))).toEqual([0, 0, 0, null]);
});

test('wherever the fill stops and however the pump rounds, the charge stays within the funds', () => {
  const between = (min, max) => fc.integer({ min, max });
  const cases = fc.record({
    price: between(1000, 2999),
    off: between(0, 500),
    funds: between(5, 30_000),
    minTotal: fc.oneof(fc.constant(0), between(1, 30_000)),
    shortBy: fc.oneof(between(0, 2), between(0, 1000)),
  });
  fc.assert(
    fc.property(cases, ({ price, off, funds, minTotal, shortBy }) => {
      const terms = { rules: [perLitre(off)], coupons: [fixedOff(1500, minTotal)] };
      const quantity = Math.max(1, affordableVolume(fuelAt(price, terms), funds) - shortBy);
      const pumpAmount = amountOf(quantity, price) + pumpTolerance(price);
      fc.pre(quantity > 1);
      expect(priceSale(fuelAt(price, { ...terms, quantity, pumpAmount })).total).toBeLessThanOrEqual(funds);
    }),
    { seed: 7, numRuns: 1000 }
  );
});
