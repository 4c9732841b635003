import { z } from 'zod';
import { idSchema, instantSchema, reasonSchema, uuidSchema } from '../fields';
import { amountSchema, cents, centsSchema, type Cents } from '../money';
import { sumOf } from '../sale/balance';
import type { Sale } from '../sale/sale';
import { actorSchema } from '../staff';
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

/** Null until the drawer has been counted. The variance is below zero when cash is short. */
export function cashVariance({
  expectedCash: expected,
  countedCash: counted,
}: Shift): Record<'expected' | 'counted' | 'variance', Cents> | null {
  return expected === null || counted === null ? null : { expected, counted, variance: cents(counted - expected) };
}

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

/** What a sale's customer left behind, and may later collect as a paid-out. */
export const unclaimedRefund = ({ refunds }: Sale): Cents => sumOf(refunds.filter(({ state }) => state === 'unclaimed'));
