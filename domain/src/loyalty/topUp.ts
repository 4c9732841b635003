import { z } from 'zod';
import { idSchema, instantSchema, uuidSchema } from '../fields';
import { amountSchema, type Cents } from '../money';
import { receiptNumberSchema } from '../receiptNumber';
import { Refusal } from '../refusal';
import { approvalCodeSchema } from '../sale/payment';
import { MAX_CHANGE } from '../sale/paymentEvents';
import { refuse } from '../sale/refuse';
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

/** A top-up cannot be voided, so more than 10,000.00 at once is taken for a slip of the finger. */
const MAX_TOP_UP = 1_000_000;

export function checkTopUpAmount(amount: Cents): void {
  if (!Number.isInteger(amount) || amount < 1 || amount > MAX_TOP_UP)
    throw new Refusal('accounts:refusal.topUpAmount', { amount: MAX_TOP_UP });
}

export function checkCashGiven(amount: Cents, given: Cents): void {
  if (given < amount) throw new Refusal('accounts:refusal.cashShort', { amount });
  if (given - amount > MAX_CHANGE) refuse('cashTooHigh');
}
