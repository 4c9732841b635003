import { z } from 'zod';
import { idSchema, instantSchema, uuidSchema } from '../fields';
import { amountSchema } from '../money';
import { receiptNumberSchema } from '../receiptNumber';
import { approvalCodeSchema } from '../sale/payment';
import { actorSchema } from '../staff';

export const topUpSchema = z.object({
  id: uuidSchema,
  shiftId: uuidSchema,
  receiptNumber: receiptNumberSchema,
  accountId: idSchema,
  method: z.enum(['cash', 'card']),
  amount: amountSchema.min(1),
  cashGiven: amountSchema.nullable(),
  approvalCode: approvalCodeSchema.nullable(),
  operator: actorSchema,
  at: instantSchema,
});
export type TopUp = z.infer<typeof topUpSchema>;
