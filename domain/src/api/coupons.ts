import { z } from 'zod';
import { codeSchema, idSchema, instantSchema, nameSchema, uuidSchema } from '../fields';
import { amountSchema, percentSchema, quantitySchema } from '../money';
import { csvFileSchema, endpoint, pageOf, pageQuerySchema, versionSchema } from './endpoint';
import { productNameSchema, trimmedNameSchema } from './products';

export const COUPON_VALUES = {
  percent: percentSchema.min(1),
  fixed: amountSchema.min(1),
  productFree: quantitySchema.min(1).max(1_000_000),
};
export const couponKindSchema = z.enum(['percent', 'fixed', 'productFree']);
export const chosenCodeSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{3,31}$/, 'promotions:invalid.code');
export const batchSizeSchema = z.int().min(1).max(10_000);

const storedTerms = z.object({
  kind: couponKindSchema,
  /** Thousandths of a percent, cents, or hundredths of a piece or litre. */
  value: z.int(),
  productId: idSchema.nullable(),
  minTotal: amountSchema,
  validFrom: instantSchema,
  validTo: instantSchema,
});
export type CouponTerms = z.infer<typeof storedTerms>;

const terms = storedTerms
  .refine(({ kind, value }) => COUPON_VALUES[kind].safeParse(value).success, { path: ['value'], error: 'Out of range for this kind' })
  .refine(({ kind, productId }) => kind !== 'productFree' || productId !== null, { path: ['productId'], error: 'Name the free product' })
  .refine(({ validFrom, validTo }) => Date.parse(validFrom) <= Date.parse(validTo), { path: ['validTo'], error: 'Before validFrom' });

const offerSchema = z.object({
  id: idSchema,
  terms: storedTerms,
  product: productNameSchema.nullable(),
  /** The station that alone may change it, or null if that is this one. */
  ownedBy: nameSchema.nullable(),
  version: versionSchema,
});
/** What a coupon and a batch have in common. */
export type Offer = z.infer<typeof offerSchema>;

/** Its id is its code. */
export const issuedCouponSchema = offerSchema.extend({
  singleUse: z.boolean(),
  usedAt: instantSchema.nullable(),
  batchId: idSchema.nullable(),
  customerName: nameSchema.nullable(),
});
export type IssuedCoupon = z.infer<typeof issuedCouponSchema>;

export const couponBatchSchema = offerSchema.extend({ name: nameSchema, size: z.int(), used: z.int() });
export type CouponBatch = z.infer<typeof couponBatchSchema>;

export const listCoupons = endpoint({
  method: 'GET',
  path: '/issued-coupons',
  access: 'admin',
  summary: "List single coupons, newest first. Searching for a whole code also finds a batch's",
  query: pageQuerySchema,
  reply: pageOf(issuedCouponSchema),
});

export const getCoupon = endpoint({
  method: 'GET',
  path: '/issued-coupons/:id',
  access: 'admin',
  summary: 'Read a coupon',
  reply: issuedCouponSchema,
});

export const createCoupon = endpoint({
  method: 'POST',
  path: '/issued-coupons',
  access: 'admin',
  summary: 'Issue a coupon, with a random code if `code` is null',
  body: z.object({ id: uuidSchema, code: chosenCodeSchema.nullable(), singleUse: z.boolean(), customerId: idSchema.nullable(), terms }),
  reply: issuedCouponSchema,
});

export const updateCoupon = endpoint({
  method: 'PUT',
  path: '/issued-coupons/:id',
  access: 'admin',
  summary: 'Change a single coupon that this station issued',
  body: z.object({ version: versionSchema, terms }),
  reply: issuedCouponSchema,
});

export const listBatches = endpoint({
  method: 'GET',
  path: '/coupon-batches',
  access: 'admin',
  summary: 'List batches, newest first',
  query: pageQuerySchema,
  reply: pageOf(couponBatchSchema),
});

export const getBatch = endpoint({
  method: 'GET',
  path: '/coupon-batches/:id',
  access: 'admin',
  summary: 'Read a batch',
  reply: couponBatchSchema,
});

export const createBatch = endpoint({
  method: 'POST',
  path: '/coupon-batches',
  access: 'admin',
  summary: 'Issue a batch of random single-use codes',
  body: z.object({ id: uuidSchema, name: trimmedNameSchema, size: batchSizeSchema, terms }),
  reply: couponBatchSchema,
});

export const updateBatch = endpoint({
  method: 'PUT',
  path: '/coupon-batches/:id',
  access: 'admin',
  summary: 'Change every code of a batch that this station issued',
  body: z.object({ version: versionSchema, name: trimmedNameSchema, terms }),
  reply: couponBatchSchema,
});

export const getUnusedCodes = endpoint({
  method: 'GET',
  path: '/coupon-batches/:id/codes',
  access: 'admin',
  summary: 'Read the unused codes of a batch that this station issued',
  reply: z.object({ codes: z.array(codeSchema) }),
});

export const exportBatch = endpoint({
  method: 'GET',
  path: '/coupon-batches/:id/csv',
  access: 'admin',
  summary: 'Export a batch that this station issued',
  reply: csvFileSchema,
});
