import { z } from 'zod';
import { nozzleNoSchema, pumpNoSchema } from '../catalogue';
import { deliverySchema } from '../delivery';
import { idSchema, instantSchema, nameSchema, uuidSchema } from '../fields';
import { amountSchema, centilitresSchema, unitPriceSchema } from '../money';
import { presetModeSchema } from '../sale/sale';

/** How long an armed pump may wait for fuel to start. */
export const START_TIMEOUT_MS = 120_000;
/** How many fill-ups may wait on one pump to be paid. Prepaid deliveries do not count. */
export const MAX_UNPAID_FILLS = 2;

export const presetSchema = z.object({
  authorizationId: uuidSchema,
  mode: presetModeSchema,
  /** Cents for an amount, centilitres for a volume, null for a fill-up. */
  value: z.int().min(1).nullable(),
  unitPrice: unitPriceSchema,
});
export type Preset = z.infer<typeof presetSchema>;

/** How a delivery came about: on a preset, as a fill-up, or with no till's authorization. */
export const originSchema = z.enum(['prepaid', 'fillUp', 'unauthorized']);

const report = z.object({
  nozzleId: idSchema,
  /** For `finished`, also the delivery's id. */
  authorizationId: uuidSchema,
  /** Rises within an authorization, also across a restart of the bridge. */
  seq: z.int().min(1),
  volume: centilitresSchema,
  amount: amountSchema,
  at: instantSchema,
});

export const controllerEventSchema = z.discriminatedUnion('event', [
  report.extend({ event: z.enum(['authorized', 'started', 'progress']) }),
  report.extend({ event: z.literal('error'), reason: z.enum(['timeout', 'pumpFault']) }),
  report.extend({ event: z.literal('finished'), delivery: deliverySchema, origin: originSchema }),
]);
export type ControllerEvent = z.infer<typeof controllerEventSchema>;

export const withdrawalSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('delivered'), delivery: deliverySchema }),
  /** `neverSeen`: the bridge has no record of the id, and will now never arm it. `unknown`: the pump cannot say what flowed. */
  z.object({ outcome: z.enum(['nothingFlowed', 'neverSeen', 'flowing', 'unknown']) }),
]);
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export const tillSchema = z.object({ id: idSchema, name: nameSchema });
export type TillIdentity = z.infer<typeof tillSchema>;

const ownerSchema = tillSchema.extend({ connected: z.boolean() });
export type Owner = z.infer<typeof ownerSchema>;

/** A delivery that no till has reported settled. */
export const heldDeliverySchema = z.object({ delivery: deliverySchema, origin: originSchema, owner: ownerSchema.nullable() });
export type HeldDelivery = z.infer<typeof heldDeliverySchema>;

export const isUnpaidFill = ({ origin, delivery }: Omit<HeldDelivery, 'owner'>): boolean => origin === 'fillUp' && delivery.volume > 0;

/** A pump as every till sees it. */
export const pumpViewSchema = z.object({
  pumpNo: pumpNoSchema,
  online: z.boolean(),
  liftedNozzleNo: nozzleNoSchema.nullable(),
  fill: z
    .object({
      authorizationId: uuidSchema,
      owner: ownerSchema.nullable(),
      nozzleNo: nozzleNoSchema,
      /** An error stays, and keeps the pump from being authorized, until `release` or until fuel turns out to have flowed. */
      state: z.enum(['authorized', 'fueling', 'error']),
      volume: centilitresSchema,
      amount: amountSchema,
    })
    .nullable(),
  deliveries: z.array(heldDeliverySchema),
});
export type PumpView = z.infer<typeof pumpViewSchema>;
