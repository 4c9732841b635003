import { z } from 'zod';
import { nozzleNoSchema, productKindSchema, pumpNoSchema, tierSchema, unitSchema } from '../catalogue';
import { deliverySchema } from '../delivery';
import { codeSchema, idSchema, instantSchema, nameSchema, noteSchema, plateSchema, textSchema, uuidSchema } from '../fields';
import { amountSchema, percentSchema, quantitySchema, unitPriceSchema } from '../money';
import { linePriceSchema, totalsSchema } from '../pricing/types';
import { couponSchema, discountRuleSchema } from '../promotions';
import { receiptNumberSchema } from '../receiptNumber';
import { actorSchema } from '../staff';
import { accountUseSchema, approvalCodeSchema, paymentSchema, payMethodSchema, refundSchema } from './payment';

export const MAX_LINES = 200;
/** Of payments, and of coupons tried. */
export const MAX_ENTRIES = 20;
/** 9,999.99 litres or 9,999 pieces. */
export const MAX_LINE_QUANTITY = 999_999;

export const presetModeSchema = z.enum(['amount', 'volume', 'fill']);
export type PresetMode = z.infer<typeof presetModeSchema>;

export const saleLineSchema = linePriceSchema.extend({
  id: uuidSchema,
  productId: idSchema,
  name: nameSchema,
  kind: productKindSchema,
  unit: unitSchema,
  quantity: quantitySchema.max(MAX_LINE_QUANTITY),
  unitPrice: unitPriceSchema,
  taxRate: percentSchema,
  nozzleId: idSchema.nullable(),
  presetMode: presetModeSchema.nullable(),
  /** Cents for an amount, centilitres for a volume. */
  presetValue: z.int().min(1).nullable(),
  pumpAmount: amountSchema.nullable(),
});
export type SaleLine = z.infer<typeof saleLineSchema>;

const fuelingSchema = z.object({
  authorizationId: uuidSchema,
  pumpNo: pumpNoSchema,
  nozzleNo: nozzleNoSchema,
  authorizedAt: instantSchema,
  delivery: deliverySchema.nullable(),
  /** The supervisor who typed the volume because the controller could not report it. */
  typedBy: actorSchema.nullable(),
});
export type Fueling = z.infer<typeof fuelingSchema>;

const writeOffSchema = z.object({
  kind: z.enum(['driveOff', 'pumpTest', 'voidedFuel']),
  amount: amountSchema,
  plate: plateSchema.nullable(),
  note: noteSchema,
  approvedBy: actorSchema,
});
export type WriteOff = z.infer<typeof writeOffSchema>;

export const settlementSchema = z.enum(['paid', 'due', 'refundDue', 'refundUnclaimed', 'writtenOff']);
export type Settlement = z.infer<typeof settlementSchema>;

/**
 * A sale holds the terms that it was priced on, so `priceSale(sale)` gives its totals again anywhere.
 * Once it is settled, payments − refunds + waived + write-off = total. Its sync state is that of its outbox item.
 */
export const saleSchema = totalsSchema.extend({
  id: uuidSchema,
  shiftId: uuidSchema,
  operator: actorSchema,
  state: z.enum(['draft', 'awaitingFuel', 'completed', 'voided']),
  settlement: settlementSchema.nullable(),
  createdAt: instantSchema,
  settledAt: instantSchema.nullable(),
  receiptNumber: receiptNumberSchema.nullable(),

  lines: z.array(saleLineSchema).max(MAX_LINES),
  customerId: idSchema.nullable(),
  /** The customer as attached. The balance is what this sale may spend. */
  customer: z.object({ initials: textSchema(8), tier: tierSchema, pointsBalance: z.int() }).nullable(),
  /** The rules of every tier that can match one of the lines. */
  rules: z.array(discountRuleSchema).max(2000),
  coupons: z.array(couponSchema).max(MAX_ENTRIES),
  pointsRequested: z.int().min(0),
  pricedAt: instantSchema,
  /** The coupons that the sale uses up: those that took something off, and any whose loss was waived. */
  couponCodes: z.array(codeSchema).max(MAX_ENTRIES),

  fueling: fuelingSchema.nullable(),
  accountUse: accountUseSchema.nullable(),
  payments: z.array(paymentSchema).max(MAX_ENTRIES),
  /** The amount sent to the card terminal, stored until the cashier says how it went. */
  pendingCard: amountSchema.nullable(),
  refunds: z.array(refundSchema).max(MAX_ENTRIES),
  /** What the station gave up so that stopping early did not raise the bill. */
  waived: amountSchema,
  writeOff: writeOffSchema.nullable(),

  /** These four sum up `payments`. The method is that of the largest. */
  payMethod: payMethodSchema.nullable(),
  accountId: idSchema.nullable(),
  cashGiven: amountSchema.nullable(),
  approvalCode: approvalCodeSchema.nullable(),
});
export type Sale = z.infer<typeof saleSchema>;

export function isSettled({ settlement }: Pick<Sale, 'settlement'>): boolean {
  return settlement === 'paid' || settlement === 'refundUnclaimed' || settlement === 'writtenOff';
}

export const fuelLineOf = (sale: Pick<Sale, 'lines'>): SaleLine | undefined => sale.lines.find(line => line.kind === 'fuel');
