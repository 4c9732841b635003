import { nozzleNoSchema } from '@pumpside/domain/catalogue';
import { deliverySchema } from '@pumpside/domain/delivery';
import { idSchema, instantSchema, uuidSchema } from '@pumpside/domain/fields';
import { priceListSchema } from '@pumpside/domain/link/commands';
import { originSchema, presetSchema, tillSchema, withdrawalSchema } from '@pumpside/domain/link/controller';
import { z } from 'zod';

/** An authorization whose pump is not yet free of it. */
const fillSchema = z.object({
  preset: presetSchema,
  owner: tillSchema,
  nozzleNo: nozzleNoSchema,
  transactionNo: z.int(),
  authorizedAt: instantSchema,
  /** An `empty` fill provably delivered nothing, and stays only until its error is released. */
  stage: z.enum(['armed', 'flowing', 'empty']),
  /** Why the pump is to be disarmed as soon as it can be. */
  ending: z.enum(['withdrawn', 'stopped', 'released']).nullable(),
  error: z.enum(['timeout', 'pumpFault']).nullable(),
  /** Rises with each change. Sequence numbers derive from it, so progress needs no write. */
  revision: z.int(),
});
export type Fill = z.infer<typeof fillSchema>;

export const recordSchemas = {
  /** By pump number. */
  pumps: z.object({
    fill: fillSchema.nullable(),
    lastTransactionNo: z.int(),
    /** The latest transactions that have become deliveries, which the controller may report again. */
    recorded: z.array(z.int()),
  }),
  /** Deliveries that are not settled, by id. */
  held: z.object({ delivery: deliverySchema, origin: originSchema, owner: tillSchema.nullable(), revision: z.int() }),
  /** What became of recent authorizations, by id. */
  outcomes: withdrawalSchema,
  /** What a till has yet to hear: that a delivery of its own went to another. */
  notices: z.object({ tillId: idSchema, deliveryId: uuidSchema, seq: z.int() }),
  /** By nozzle id: the last reading, what the meter should show by the deliveries, and how many have come since they agreed. */
  meters: z.object({ read: z.int(), expected: z.int(), fills: z.int() }),
  prices: priceListSchema,
};

export type Table = keyof typeof recordSchemas;
export type RecordOf<Name extends Table> = z.infer<(typeof recordSchemas)[Name]>;
export type Held = RecordOf<'held'>;

/** Null removes the record. A journal entry is a list of changes that take effect together. */
export type Change = { [Name in Table]: [table: Name, key: string, value: RecordOf<Name> | null] }[Table];
