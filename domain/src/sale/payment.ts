import { z } from 'zod';
import { idSchema, plateSchema, textSchema, uuidSchema } from '../fields';
import { amountSchema, centilitresSchema } from '../money';

export const payMethodSchema = z.enum(['cash', 'card', 'clientAccount', 'commercialAccount', 'points']);
export type PayMethod = z.infer<typeof payMethodSchema>;

/** Card numbers have 12 to 19 digits, and one must never be stored. */
export const looksLikeCardNumber = (text: string): boolean => text.replace(/\D/g, '').length >= 12;

export const approvalCodeSchema = textSchema(32)
  .min(1)
  .refine(code => !looksLikeCardNumber(code), 'An approval code cannot be a card number');

/** Money that moved by one method. Points are not money: they are the sale's `pointsRedeemed`. */
const transfer = z.object({
  id: uuidSchema,
  method: payMethodSchema.exclude(['points']),
  /** For cash, what stays in the drawer once the change is given. */
  amount: amountSchema,
  accountId: idSchema.nullable(),
  approvalCode: approvalCodeSchema.nullable(),
});

export const paymentSchema = transfer.extend({ cashGiven: amountSchema.nullable() });
export type Payment = z.infer<typeof paymentSchema>;

/** Money going back. It is stored as `due` before it moves; an `unclaimed` refund stays with the station. */
export const refundSchema = transfer.extend({ state: z.enum(['due', 'given', 'unclaimed']) });
export type Refund = z.infer<typeof refundSchema>;

/** The one account that a sale may draw on. */
export const accountUseSchema = z.object({
  accountId: idSchema,
  method: payMethodSchema.extract(['clientAccount', 'commercialAccount']),
  plate: plateSchema.nullable(),
  odometer: z.int().min(0).max(9_999_999).nullable(),
  /** The litres that count against the daily limit on `day`, the date of authorization in the account's time zone. */
  volume: centilitresSchema,
  day: z.iso.date(),
});
export type AccountUse = z.infer<typeof accountUseSchema>;
