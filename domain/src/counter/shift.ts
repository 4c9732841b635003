import { z } from 'zod';
import { idSchema, instantSchema, uuidSchema } from '../fields';
import { amountSchema, centsSchema } from '../money';
import { actorSchema } from '../staff';
import { reasonSchema } from './corrections';
import { shiftReportSchema } from './report';

export const shiftSchema = z.object({
  id: uuidSchema,
  stationId: idSchema,
  employeeId: idSchema,
  state: z.enum(['open', 'closed']),
  openedAt: instantSchema,
  openingFloat: amountSchema,
  closedAt: instantSchema.nullable(),
  closedBy: actorSchema.nullable(),
  countedCash: amountSchema.nullable(),
  expectedCash: centsSchema.nullable(),
  /** The Z-report of a closed shift. */
  report: shiftReportSchema.optional(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const cashMovementSchema = z.object({
  id: uuidSchema,
  shiftId: uuidSchema,
  kind: z.enum(['safeDrop', 'paidIn', 'paidOut']),
  amount: amountSchema.min(1),
  reason: reasonSchema,
  /** The sale whose unclaimed refund this pays out. */
  saleId: uuidSchema.nullable(),
  operator: actorSchema,
  at: instantSchema,
});
export type CashMovement = z.infer<typeof cashMovementSchema>;
