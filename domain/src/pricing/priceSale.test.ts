import fc from 'fast-check';
import { expectTotalsToAddUp } from '@/test/expectTotalsToAddUp';
import { coupon, NOW } from '@/test/saleBuilders';
import { priceSale } from './priceSale';

const productId = fc.constantFrom('diesel', 'coffee', 'oil', 'gum');
const tier = fc.constantFrom('basic', 'silver', 'gold');

const line = fc
  .record({
    productId,
    unit: fc.constantFrom('litre', 'piece'),
    quantity: fc.nat(999_999),
    unitPrice: fc.oneof(fc.nat(3000), fc.nat(1e9)),
    taxRate: fc.constantFrom(0, 7000, 8875, 20_000),
    off: fc.option(fc.integer({ min: -4, max: 4 })),
  })
  .map(({ off, ...terms }) => ({
    ...terms,
    pumpAmount: off === null ? null : Math.max(0, Math.round((terms.quantity * terms.unitPrice) / 1000) + off),
  }));

const terms = fc.record({
  pricedAt: fc.constant(NOW),
  lines: fc.array(line, { maxLength: 6 }),
  customer: fc.option(fc.record({ tier, pointsBalance: fc.integer({ min: -100, max: 1e6 }) })),
  pointsRequested: fc.nat(1e6),
  rules: fc.array(
    fc.record({
      id: fc.uuid(),
      productId: fc.option(productId),
      tier: fc.option(tier),
      kind: fc.constantFrom('percent', 'perLitre'),
      value: fc.nat(100_000),
      priority: fc.nat(2),
      active: fc.boolean(),
    })
  ),
  coupons: fc.uniqueArray(
    fc
      .record({
        code: fc.constantFrom('A', 'B'),
        kind: fc.constantFrom('percent', 'fixed', 'productFree'),
        value: fc.nat(100_000),
        productId: fc.option(productId, { freq: 2 }),
      })
      .map(fields => coupon(fields).coupon),
    { selector: ({ code }) => code, maxLength: 2 }
  ),
});

const always = check => fc.assert(fc.property(terms, check), { seed: 2027, numRuns: 500 });

test('totals always add up', () => {
  always(sale => expectTotalsToAddUp(priceSale(sale)));
});

test('the order of rules and coupons never changes the bill', () => {
  always(sale => {
    const reordered = { ...sale, rules: [...sale.rules].reverse(), coupons: [...sale.coupons].reverse() };
    expect(priceSale(reordered).lines).toEqual(priceSale(sale).lines);
  });
});

test('pricing a priced sale again changes nothing', () => {
  always(sale => {
    const priced = priceSale(sale);
    expect(priceSale({ ...sale, ...priced })).toEqual(priced);
  });
});
