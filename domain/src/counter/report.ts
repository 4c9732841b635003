import { z } from 'zod';
import { placeSchema } from '../catalogue';
import { idSchema, nameSchema } from '../fields';
import { centilitresSchema, centsSchema, percentSchema } from '../money';
import { paymentSchema } from '../sale/payment';
import { actorSchema } from '../staff';

const countSchema = z.int().min(0);

const tallySchema = z.object({ count: countSchema, amount: centsSchema });
export type Tally = z.infer<typeof tallySchema>;

/** Litres sold and their price after discounts, and litres that nobody paid for. */
const fuelSchema = z.object({ volume: centilitresSchema, amount: centsSchema, volumeWrittenOff: centilitresSchema });
export type FuelTotals = z.infer<typeof fuelSchema>;

/** What went through the drawer or the card terminal, sales that were later voided included. The last three went out. */
const flowSchema = z.object({ sales: centsSchema, topUps: centsSchema, refunds: centsSchema, voids: centsSchema, returns: centsSchema });
export type Flow = z.infer<typeof flowSchema>;

const writeOffTallySchema = tallySchema.extend({ volume: centilitresSchema });

/**
 * What a shift's records add up to, on the till and on the server (`GET /shifts/:id/totals`).
 * A sale that was voided, or written off whole, counts under `voids` or `writeOffs` and not as a sale.
 */
export const shiftTotalsSchema = z.object({
  /** `amount` was paid in money: fuel + goods − discounts − points redeemed − `unpaid`, which was waived or written off. */
  sales: tallySchema.extend({ fuel: centsSchema, goods: centsSchema, unpaid: centsSchema }),
  discounts: z.object({ rules: centsSchema, coupons: centsSchema }),
  returns: tallySchema,
  /** Sales less returns. */
  takings: centsSchema,
  /** The takings, by how they were paid. */
  methods: z.record(paymentSchema.shape.method, centsSchema),
  operators: z.array(tallySchema.extend(actorSchema.shape)),
  grades: z.array(fuelSchema.extend({ productId: idSchema, name: nameSchema })),
  nozzles: z.array(fuelSchema.extend({ ...placeSchema.shape, volumeUnderReview: z.int() })),
  /** Less that of returns. */
  tax: z.array(z.object({ rate: percentSchema, gross: centsSchema, amount: centsSchema })),
  points: z.object({ earned: countSchema, redeemed: countSchema, restored: countSchema, takenBack: countSchema }),
  topUps: tallySchema,
  voids: tallySchema,
  /** What went back before a sale was settled, such as the unused part of a prepayment. */
  refunds: tallySchema,
  unclaimedRefunds: tallySchema,
  writeOffs: z.object({ driveOff: writeOffTallySchema, pumpTest: writeOffTallySchema, voidedFuel: writeOffTallySchema }),
  movements: z.object({ safeDrop: tallySchema, paidIn: tallySchema, paidOut: tallySchema }),
  cash: flowSchema,
  card: flowSchema,
});
export type ShiftTotals = z.infer<typeof shiftTotalsSchema>;

const meterCheckSchema = placeSchema.extend({
  opening: centilitresSchema.nullable(),
  closing: centilitresSchema.nullable(),
  /** The centilitres pumped in this shift that this till sold, wrote off or holds under review. */
  recorded: z.int(),
  /** Centilitres in this shift's records that were pumped before it. They are not in `recorded`. */
  carriedOver: z.int(),
  /** The meter's movement less `recorded`. Null without both readings. */
  difference: z.int().nullable(),
  /** Another till was seen on this pump, so its litres are in the difference. */
  shared: z.boolean(),
});
export type MeterCheck = z.infer<typeof meterCheckSchema>;

export const shiftReportSchema = shiftTotalsSchema.extend({ meters: z.array(meterCheckSchema) });
export type ShiftReport = z.infer<typeof shiftReportSchema>;
