import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, reasonSchema, uuidSchema } from '../fields';
import { amountSchema, percentSchema, quantitySchema } from '../money';
import { taxLineSchema } from '../pricing/types';
import { receiptNumberSchema } from '../receiptNumber';
import { refundSchema } from '../sale/payment';
import { MAX_LINES } from '../sale/sale';
import { actorSchema } from '../staff';
import { refuse } from './refuse';

export const checkedReason = (text: string): string => reasonSchema.safeParse(text).data ?? refuse('reasonNeeded');

export const voidSchema = z.object({
  id: uuidSchema,
  saleId: uuidSchema,
  shiftId: uuidSchema,
  reason: reasonSchema,
  refunds: z.array(refundSchema).max(20),
  approvedBy: actorSchema,
  at: instantSchema,
});
export type SaleVoid = z.infer<typeof voidSchema>;

const returnedLineSchema = z.object({
  lineId: uuidSchema,
  productId: idSchema,
  name: nameSchema,
  quantity: quantitySchema,
  /** What was really paid for that quantity, in money and points. */
  amount: amountSchema,
  taxRate: percentSchema,
});

export const goodsReturnSchema = voidSchema.extend({
  receiptNumber: receiptNumberSchema,
  customerId: idSchema.nullable(),
  lines: z.array(returnedLineSchema).min(1).max(MAX_LINES),
  tax: z.array(taxLineSchema),
  /** The money that goes back: the lines' amounts less `pointsRestored`. */
  total: amountSchema,
  pointsRestored: z.int().min(0),
  pointsTakenBack: z.int().min(0),
});
export type GoodsReturn = z.infer<typeof goodsReturnSchema>;
