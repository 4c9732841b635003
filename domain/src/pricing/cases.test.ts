import { readFileSync } from 'node:fs';
import { expectTotalsToAddUp } from '@/test/expectTotalsToAddUp';
import { decimalText, parseDecimal } from '../decimal';
import { priceSale } from './priceSale';

const cases = JSON.parse(readFileSync(process.env.PRICING_CASES ?? 'test/pricing-cases.json', 'utf8'));

function read(text, places) {
  const value = parseDecimal(text, places);
  if (value === null) throw new Error(`"${text}" is not a number with at most ${places} decimals`);
  return value;
}
const money = value => decimalText(value, 2);

test.each(cases.map(example => [example.name, example]))('%s', (_name, example) => {
  const pricing = priceSale({
    pricedAt: example.now,
    customer: example.customer,
    pointsRequested: example.pointsRequested,
    lines: example.lines.map(line => ({
      ...line,
      quantity: read(line.quantity, 2),
      unitPrice: read(line.unitPrice, 3),
      taxRate: read(line.taxRate, 3),
      pumpAmount: line.pumpAmount ? read(line.pumpAmount, 2) : null,
    })),
    rules: example.rules.map(rule => ({ ...rule, value: read(rule.value, 3) })),
    coupons: example.coupons.map(coupon => ({
      ...coupon,
      value: read(coupon.value, coupon.kind === 'percent' ? 3 : 2),
      minTotal: read(coupon.minTotal, 2),
    })),
  });

  expect({
    lines: pricing.lines.map(line => ({
      amount: money(line.amount),
      pumpRounding: money(line.pumpRounding),
      discount: money(line.discount),
    })),
    rejectedCoupons: pricing.rejectedCoupons,
    subtotal: money(pricing.subtotal),
    discountTotal: money(pricing.discountTotal),
    pointsRedeemed: pricing.pointsRedeemed,
    total: money(pricing.total),
    pointsEarned: pricing.pointsEarned,
    tax: pricing.tax.map(({ rate, amount }) => ({ rate, amount: money(amount) })),
  }).toEqual({ ...example.expect, tax: example.expect.tax.map(({ rate, amount }) => ({ rate: read(rate, 3), amount })) });
  expectTotalsToAddUp(pricing);
});
