import type { Instant } from '../fields';
import { amountOf, cents, percentOf, quantity, spread, sumCents, type Cents } from '../money';
import type { Coupon } from '../promotions';
import { lineNet } from './lines';
import type { CouponRejection, PricedLine, Totals } from './types';

const MAX_COUPONS = 2;
const KIND_ORDER: readonly Coupon['kind'][] = ['productFree', 'percent', 'fixed'];

const covers = (coupon: Coupon, line: PricedLine): boolean => coupon.productId === null || coupon.productId === line.productId;

function rejectionOf(coupon: Coupon, lines: readonly PricedLine[], at: Instant): CouponRejection | null {
  if (Date.parse(at) > Date.parse(coupon.validTo)) return 'expired';
  if (Date.parse(at) < Date.parse(coupon.validFrom)) return 'notYetValid';
  if (coupon.singleUse && coupon.usedAt !== null) return 'alreadyUsed';
  if (sumCents(lines.map(lineNet)) < coupon.minTotal) return 'belowMinimum';
  if (coupon.productId !== null && !lines.some(line => covers(coupon, line))) return 'productMissing';
  return null;
}

/** Checks coupons in the order entered, against lines that carry only their rule discounts. */
export function checkCoupons(
  coupons: readonly Coupon[],
  lines: readonly PricedLine[],
  at: Instant
): { accepted: Coupon[]; rejectedCoupons: Totals['rejectedCoupons'] } {
  const accepted: Coupon[] = [];
  const rejectedCoupons: Totals['rejectedCoupons'] = [];
  const seen = new Set<string>();
  for (const coupon of coupons) {
    const reason = seen.has(coupon.code)
      ? 'duplicate'
      : (rejectionOf(coupon, lines, at) ?? (accepted.length >= MAX_COUPONS ? 'tooMany' : null));
    seen.add(coupon.code);
    if (reason) rejectedCoupons.push({ code: coupon.code, reason });
    else accepted.push(coupon);
  }
  return { accepted, rejectedCoupons };
}

function faceValue(coupon: Coupon, eligible: readonly PricedLine[], left: Cents): Cents {
  if (coupon.kind === 'fixed') return coupon.value;
  if (coupon.kind === 'percent') return percentOf(left, coupon.value);
  let free: number = coupon.value;
  return sumCents(
    eligible.map(line => {
      const taken = quantity(Math.min(free, line.quantity));
      free -= taken;
      return amountOf(taken, line.unitPrice);
    })
  );
}

/** Applies coupons by kind and then by code, so the order of scanning never changes the bill. */
export function applyCoupons<Line extends PricedLine>(
  coupons: readonly Coupon[],
  pricedLines: Line[]
): { lines: Line[]; appliedCoupons: Totals['appliedCoupons'] } {
  let lines = pricedLines;
  const appliedCoupons = [...coupons]
    .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || (a.code < b.code ? -1 : 1))
    .map(coupon => {
      const weights = lines.map(line => (covers(coupon, line) ? lineNet(line) : 0));
      const left = sumCents(weights);
      const eligible = lines.filter(line => covers(coupon, line));
      const discount = cents(Math.min(left, faceValue(coupon, eligible, left)));
      const shares = spread(discount, weights);
      lines = lines.map((line, index) => ({ ...line, discount: cents(line.discount + (shares[index] ?? 0)) }));
      return { code: coupon.code, discount };
    });
  return { lines, appliedCoupons };
}
