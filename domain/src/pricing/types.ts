import { z } from 'zod';
import type { Tier, Unit } from '../catalogue';
import { codeSchema, idSchema, type Instant } from '../fields';
import { amountSchema, centsSchema, percentSchema, type Cents, type Percent, type Quantity, type UnitPrice } from '../money';
import type { Coupon, DiscountRule } from '../promotions';

export interface LineTerms {
  productId: string;
  unit: Unit;
  quantity: Quantity;
  unitPrice: UnitPrice;
  taxRate: Percent;
  /** What the pump's display shows, or will show for an amount preset. */
  pumpAmount: Cents | null;
}

/** Everything that a price depends on. A sale holds all of it, so anyone can price the sale again. */
export interface PricingTerms<Line extends LineTerms = LineTerms> {
  lines: readonly Line[];
  customer: { tier: Tier; pointsBalance: number } | null;
  rules: readonly DiscountRule[];
  /** In the order entered. */
  coupons: readonly Coupon[];
  pointsRequested: number;
  /** When the coupons' dates are judged. */
  pricedAt: Instant;
}

export const linePriceSchema = z.object({
  amount: amountSchema,
  pumpRounding: centsSchema,
  ruleId: idSchema.nullable(),
  ruleDiscount: amountSchema,
  /** The rule's discount plus the line's shares of the coupons. */
  discount: amountSchema,
});
export type LinePrice = z.infer<typeof linePriceSchema>;
export type PricedLine = LineTerms & LinePrice;

const couponRejectionSchema = z.enum(['duplicate', 'expired', 'notYetValid', 'alreadyUsed', 'belowMinimum', 'productMissing', 'tooMany']);
export type CouponRejection = z.infer<typeof couponRejectionSchema>;

export const taxLineSchema = z.object({ rate: percentSchema, gross: amountSchema, amount: amountSchema });
export type TaxLine = z.infer<typeof taxLineSchema>;

export const totalsSchema = z.object({
  appliedCoupons: z.array(z.object({ code: codeSchema, discount: amountSchema })),
  rejectedCoupons: z.array(z.object({ code: codeSchema, reason: couponRejectionSchema })),
  subtotal: amountSchema,
  discountTotal: amountSchema,
  pointsRedeemed: z.int().min(0),
  /** What remains to pay after points. */
  total: amountSchema,
  pointsEarned: z.int().min(0),
  tax: z.array(taxLineSchema),
});
export type Totals = z.infer<typeof totalsSchema>;

export type Pricing<Line extends LineTerms = LineTerms> = Totals & { lines: (Line & LinePrice)[] };
