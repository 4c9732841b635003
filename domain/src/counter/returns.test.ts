import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cartOf, coupon, customer, filled, fuel, goods, paid } from '@/test/saleBuilders';
import { anySettledSale, CLIENT_ACCOUNT, writtenOff } from '@/test/settledSales';
import { sumBy } from '../money';
import { completed, netPaid, sumOf } from '../sale/balance';
import { priceReturn, returnableLines, spendingOfReturn } from './returns';

/** Each step is [line index, pieces]. */
function returnInSteps(sale, ...steps) {
  const returns = [];
  for (const [index, count] of steps) returns.push(priceReturn(sale, returns, { [sale.lines[index].id]: count * 100 }, randomUUID));
  return returns;
}
const refundsOf = ({ refunds }) => refunds.map(({ method, amount }) => [method, amount]);

test('three for 10.00 after a coupon come back as 3.33, 3.34 and 3.33', () => {
  const sale = completed(paid(cartOf(goods('oil', 5000, 3), coupon({ value: 500 }))));
  const returns = returnInSteps(sale, [0, 1], [0, 1], [0, 1]);
  expect(returns.map(({ total }) => total)).toEqual([333, 334, 333]);
  expect(returns.map(({ tax }) => tax[0].amount)).toEqual([56, 55, 56]);
});

test('points come back as points, and those earned go in proportion', () => {
  const cart = cartOf(goods('kit', 40_000, 2), customer({ pointsBalance: 10_000 }), { type: 'pointsRequested', points: 4000 });
  const [returned] = returnInSteps(completed(paid(cart)), [0, 1]);
  expect(returned).toMatchObject({ total: 2000, pointsRestored: 2000, pointsTakenBack: 2, lines: [{ amount: 4000 }] });
  expect(spendingOfReturn({ ...returned, customerId: 'customer' }).customer).toEqual({ id: 'customer', points: 1998 });
});

test('later returns go on where the last one stopped: account, card, cash', () => {
  const sale = completed(
    paid(paid(paid(cartOf(goods('wash', 10_000, 3)), 'cash', 1200), 'card', 1100), 'clientAccount', 700, CLIENT_ACCOUNT)
  );
  const returns = returnInSteps(sale, [0, 1], [0, 1], [0, 1]);
  expect(returns.map(back => refundsOf(back).join(' '))).toEqual(['clientAccount,700 card,300', 'card,800 cash,200', 'cash,1000']);
  expect(spendingOfReturn({ ...returns[0], customerId: null }).account).toMatchObject({ id: 'client', amount: 700, volume: 0 });
});

test('an over-run that was written off does not lower what the goods were paid with', () => {
  const sale = writtenOff(filled(paid(cartOf(goods('coffee', 2500), fuel('amount', 2000))), 1100));
  expect(returnInSteps(sale, [0, 1])[0].total).toBe(250);
});

test('fuel, a drive-off, a voided sale, a part of a piece and more than was sold are refused', () => {
  const sale = filled(paid(cartOf(goods('coffee', 2500, 2), fuel('amount', 2000))), 1000);
  const driveOff = writtenOff(filled(cartOf(goods('coffee', 2500), fuel('fill', null)), 1000));
  expect(() => returnInSteps(sale, [1, 1])).toThrow('alreadyReturned');
  expect(() => returnInSteps(driveOff, [0, 1])).toThrow('alreadyReturned');
  expect(() => returnInSteps({ ...sale, state: 'voided' }, [0, 1])).toThrow('alreadyReturned');
  expect(() => returnInSteps(sale, [0, 1], [0, 2])).toThrow('alreadyReturned');
  expect(() => returnInSteps(sale, [0, 2], [0, 1])).toThrow('alreadyReturned');
  expect(() => returnInSteps(sale, [0, 0.5])).toThrow('invalidQuantity');
  expect(() => returnInSteps(sale, [0, -1])).toThrow('invalidQuantity');
  expect(() => returnInSteps(sale, [0, 0])).toThrow('nothingPicked');
});

test('piece by piece, in any order, returns add up to one whole return and never to more than was paid', () => {
  const sums = returns => ({
    total: sumBy(returns, back => back.total),
    tax: sumBy(returns, back => sumOf(back.tax)),
    restored: sumBy(returns, back => back.pointsRestored),
    takenBack: sumBy(returns, back => back.pointsTakenBack),
    refunds: ['clientAccount', 'card', 'cash'].map(way =>
      sumBy(returns, back => sumOf(back.refunds.filter(({ method }) => method === way)))
    ),
  });
  const saleAndOrder = anySettledSale.chain(sale => {
    const steps = returnableLines(sale, []).flatMap(({ left }, index) => Array(left / 100).fill([index, 1]));
    return fc.tuple(fc.constant(sale), fc.shuffledSubarray(steps, { minLength: steps.length }));
  });

  fc.assert(
    fc.property(saleAndOrder, ([sale, steps]) => {
      fc.pre(steps.length > 0);
      const parts = returnInSteps(sale, ...steps);
      const everything = Object.fromEntries(returnableLines(sale, []).map(({ line, left }) => [line.id, left]));
      const whole = sums([priceReturn(sale, [], everything, randomUUID)]);
      const sold = { total: netPaid(sale), tax: sumOf(sale.tax), restored: sale.pointsRedeemed, takenBack: sale.pointsEarned };

      expect(sums(parts)).toEqual(whole);
      expect(returnableLines(sale, parts)).toEqual([]);
      expect(parts.map(({ refunds }) => sumOf(refunds))).toEqual(parts.map(({ total }) => total));
      expect(Math.min(...parts.flatMap(part => Object.values(sums([part])).flat()))).toBeGreaterThanOrEqual(0);
      for (const figure of Object.keys(sold)) expect(whole[figure]).toBeLessThanOrEqual(sold[figure]);
      if (!sale.fueling) expect(whole).toMatchObject(sold);
    }),
    { seed: 5, numRuns: 400 }
  );
});
