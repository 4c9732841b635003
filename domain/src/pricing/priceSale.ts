import { cents, sumCents } from '../money';
import { applyCoupons, checkCoupons } from './coupons';
import { lineNet, lineValue, priceLine } from './lines';
import { pointsEarnedOn, redeemablePoints } from './points';
import { taxIncluded } from './tax';
import type { LineTerms, Pricing, PricingTerms } from './types';

/** The one pricing function of the till and the server: rules, then coupons, then points. Lines keep their other fields. */
export function priceSale<Line extends LineTerms>(terms: PricingTerms<Line>): Pricing<Line> {
  const { customer } = terms;
  const afterRules = terms.lines.map(line => ({ ...line, ...priceLine(line, terms.rules, customer?.tier ?? null) }));
  const { accepted, rejectedCoupons } = checkCoupons(terms.coupons, afterRules, terms.pricedAt);
  const { lines, appliedCoupons } = applyCoupons(accepted, afterRules);

  const subtotal = sumCents(lines.map(lineValue));
  const discountTotal = sumCents(lines.map(line => line.discount));
  const afterDiscounts = cents(subtotal - discountTotal);
  const pointsRedeemed = redeemablePoints(Math.min(terms.pointsRequested, customer?.pointsBalance ?? 0), afterDiscounts);
  const total = cents(afterDiscounts - pointsRedeemed);

  return {
    lines,
    appliedCoupons,
    rejectedCoupons,
    subtotal,
    discountTotal,
    pointsRedeemed,
    total,
    pointsEarned: customer ? pointsEarnedOn(total) : 0,
    // Points are a way to pay, so tax is on the amount before them.
    tax: taxIncluded(lines.map(line => ({ rate: line.taxRate, gross: lineNet(line) }))),
  };
}
