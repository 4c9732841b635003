import { z } from 'zod';
import { tierSchema } from './catalogue';
import { codeSchema, idSchema, instantSchema } from './fields';
import { amountSchema, percentSchema, quantitySchema, unitPriceSchema } from './money';

const rule = z.object({
  id: idSchema,
  productId: idSchema.nullable(),
  tier: tierSchema.nullable(),
  priority: z.int32(),
  active: z.boolean(),
  updatedAt: instantSchema,
});

export const discountRuleSchema = z.discriminatedUnion('kind', [
  rule.extend({ kind: z.literal('percent'), value: percentSchema }),
  rule.extend({ kind: z.literal('perLitre'), value: unitPriceSchema }),
]);
export type DiscountRule = z.infer<typeof discountRuleSchema>;

const coupon = z.object({
  code: codeSchema,
  productId: idSchema.nullable(),
  minTotal: amountSchema,
  validFrom: instantSchema,
  validTo: instantSchema,
  singleUse: z.boolean(),
  usedAt: instantSchema.nullable(),
  /** The customer on whose card it is listed. Whoever shows the code may use it. */
  customerId: idSchema.nullable(),
  updatedAt: instantSchema,
});

export const couponSchema = z.discriminatedUnion('kind', [
  coupon.extend({ kind: z.literal('percent'), value: percentSchema }),
  coupon.extend({ kind: z.literal('fixed'), value: amountSchema }),
  coupon.extend({ kind: z.literal('productFree'), value: quantitySchema, productId: idSchema }),
]);
export type Coupon = z.infer<typeof couponSchema>;
