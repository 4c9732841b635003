import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cartOf, filled, fuel, goods, paid, PLACE } from '@/test/saleBuilders';
import { anySettledSale, leftUnclaimed, writtenOff } from '@/test/settledSales';
import { sumBy } from '../money';
import { completed, netPaid, planRefunds, sumOf } from '../sale/balance';
import { shiftTotalsSchema } from './report';
import { priceReturn, returnableLines } from './returns';
import { expectedCash, shiftReport, shiftTotals } from './shiftTotals';

const NONE = { sales: [], voids: [], returns: [], topUps: [], movements: [], reviews: [] };
const fillUp = volume => filled(cartOf(fuel('fill', null)), volume);
const voidOf = sale => ({ saleId: sale.id, refunds: planRefunds(sale, netPaid(sale), randomUUID) });
const meters = (opening, closing, rest = {}) => ({
  opening: opening === null ? [] : [{ ...PLACE, volume: opening }],
  closing: closing === null ? [] : [{ ...PLACE, volume: closing }],
  sharedPumps: [],
  earlierDeliveryIds: [],
  ...rest,
});

test('a refund that nobody claimed stays in the drawer but is no taking', () => {
  const totals = shiftTotals({ ...NONE, sales: [leftUnclaimed(filled(paid(cartOf(fuel('amount', 5000))), 1920))] });
  expect(totals).toMatchObject({ takings: 3840, unclaimedRefunds: { count: 1, amount: 1160 }, refunds: { count: 0 } });
  expect(expectedCash(10_000, totals)).toBe(15_000);
});

test('a pump test has litres, and neither takings nor tax', () => {
  expect(shiftTotals({ ...NONE, sales: [writtenOff(fillUp(2000), 'pumpTest')] })).toMatchObject({
    sales: { count: 0, fuel: 0 },
    tax: [],
    grades: [{ volume: 0, amount: 0, volumeWrittenOff: 2000 }],
    writeOffs: { pumpTest: { count: 1, amount: 4000, volume: 2000 } },
  });
});

test('a voided sale leaves the sales and stays in the drawer’s arithmetic', () => {
  const sale = completed(paid(cartOf(goods('wash', 10_000))));
  expect(shiftTotals({ ...NONE, sales: [sale], voids: [voidOf(sale)] })).toMatchObject({
    takings: 0,
    operators: [],
    voids: { count: 1, amount: 1000 },
    cash: { sales: 1000, voids: 1000 },
  });
});

describe('a meter', () => {
  const sale = completed(paid(fillUp(1000)));
  const underReview = { delivery: fillUp(300).fueling.delivery, volumeRecorded: 0, resolution: null };
  const checkOf = given => shiftReport({ ...NONE, sales: [sale, writtenOff(fillUp(200))], reviews: [underReview] }, given).meters;

  test('is held against litres sold, written off and under review', () => {
    expect(checkOf(meters(50_000, 51_500))).toMatchObject([{ recorded: 1500, difference: 0, shared: false }]);
    expect(checkOf(meters(50_000, 51_900, { sharedPumps: [2] }))).toMatchObject([{ difference: 400, shared: true }]);
  });

  test('that was not read shows no difference, not a false one', () => {
    expect(checkOf(meters(null, 51_500))).toMatchObject([{ opening: null, recorded: 1500, difference: null }]);
    expect(checkOf(meters(50_000, null))).toMatchObject([{ closing: null, difference: null }]);
  });

  test('does not answer for litres that an earlier shift held under review', () => {
    const earlierDeliveryIds = [sale.fueling.delivery.id];
    expect(checkOf(meters(50_000, 50_500, { earlierDeliveryIds }))).toMatchObject([{ recorded: 500, carriedOver: 1000, difference: 0 }]);
  });
});

test('every view of a shift adds up to the same money, and expected cash equals the drawer', () => {
  const amount = fc.integer({ min: 1, max: 20_000 });
  const shift = fc.record({
    fates: fc.array(fc.tuple(anySettledSale, fc.constantFrom('kept', 'voided', 'returned'), fc.constantFrom('early', 'late')), {
      maxLength: 8,
    }),
    topUps: fc.array(fc.record({ method: fc.constantFrom('cash', 'card'), amount })),
    movements: fc.array(fc.record({ kind: fc.constantFrom('safeDrop', 'paidIn', 'paidOut'), amount })),
  });

  fc.assert(
    fc.property(shift, ({ fates, topUps, movements }) => {
      const sales = fates.map(([sale, , id]) => ({ ...sale, operator: { id, name: id } }));
      const those = fate => sales.filter((_, index) => fates[index][1] === fate);
      const voids = those('voided').map(voidOf);
      const returns = those('returned').flatMap(sale =>
        returnableLines(sale, [])
          .slice(0, 1)
          .map(({ line }) => priceReturn(sale, [], { [line.id]: 100 }, randomUUID))
      );
      const totals = shiftTotalsSchema.parse(shiftTotals({ ...NONE, sales, voids, returns, topUps, movements }));
      const { takings, points, discounts } = totals;

      let drawer = 10_000;
      for (const { method, amount } of [...sales.flatMap(sale => sale.payments), ...topUps]) if (method === 'cash') drawer += amount;
      for (const { refunds } of [...sales, ...voids, ...returns])
        for (const { method, state, amount } of refunds) if (method === 'cash' && state !== 'unclaimed') drawer -= amount;
      for (const { kind, amount } of movements) drawer += kind === 'paidIn' ? amount : -amount;

      expect(expectedCash(10_000, totals)).toBe(drawer);
      expect(sumBy(Object.values(totals.methods), Number)).toBe(takings);
      expect(sumOf(totals.operators) - totals.returns.amount).toBe(takings);
      expect(sumBy(totals.tax, ({ gross }) => gross) - points.redeemed + points.restored - totals.sales.unpaid).toBe(takings);
      expect(totals.sales.fuel + totals.sales.goods - discounts.rules - discounts.coupons - points.redeemed - totals.sales.unpaid).toBe(
        totals.sales.amount
      );
      const pumped = sumBy([...those('kept'), ...those('returned')], sale => sale.fueling?.delivery.volume ?? 0);
      for (const view of [totals.grades, totals.nozzles]) expect(sumBy(view, row => row.volume + row.volumeWrittenOff)).toBe(pumped);
      expect(sumOf(totals.grades)).toBe(sumOf(totals.nozzles));
    }),
    { seed: 7, numRuns: 250 }
  );
});
