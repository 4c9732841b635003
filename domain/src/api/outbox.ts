import { z } from 'zod';
import { nozzleMappingSchema, stationSchema } from '../catalogue';
import { goodsReturnSchema, voidSchema } from '../counter/corrections';
import { cashMovementSchema, shiftSchema } from '../counter/shift';
import { idSchema, instantSchema, noteSchema, uuidSchema } from '../fields';
import { reviewItemSchema } from '../forecourt/review';
import { topUpSchema } from '../loyalty/topUp';
import { saleSchema } from '../sale/sale';
import { actorSchema } from '../staff';

/** A supervisor accepts a refused item at the station's loss. */
const lossAcceptanceSchema = z.object({ itemId: uuidSchema, note: noteSchema, approvedBy: actorSchema, at: instantSchema });

/** The controller's address and the nozzle mapping, which a station's tills share. */
export const forecourtSetupSchema = stationSchema.pick({ controllerHost: true, controllerPort: true, controllerTls: true }).extend({
  nozzles: z.array(nozzleMappingSchema).max(720),
  /** The only nozzles to change, since the rest of an offline till's mapping may be out of date. Without it, all are. */
  remapped: z.array(idSchema).max(720).optional(),
  approvedBy: actorSchema,
});
export type ForecourtSetup = z.infer<typeof forecourtSetupSchema>;

const envelope = z.object({
  /** The idempotency key. */
  id: uuidSchema,
  /** The version of the payload's format. */
  version: z.literal(1),
  /** The till's own gapless count, which orders items whatever its clock says. */
  seq: z.int32().min(1),
  /** An item that the server must have seen first. */
  dependsOn: uuidSchema.nullable(),
  createdAt: instantSchema,
});

/** All that the server needs to keep an item, as disputed if the rest is wrong. `sentAt` is the till's clock as it sends. */
export const pushEnvelopeSchema = envelope
  .pick({ id: true, seq: true })
  .extend({ sentAt: instantSchema.optional().catch(undefined), entity: z.unknown().optional(), payload: z.unknown().optional() });

const carrying = <Entity extends string, Payload extends z.ZodType>(entity: Entity, payload: Payload) =>
  envelope.extend({ entity: z.literal(entity), payload });

export const outboxItemSchema = z.discriminatedUnion('entity', [
  carrying('sale', saleSchema),
  carrying('shift', shiftSchema),
  carrying('void', voidSchema),
  carrying('return', goodsReturnSchema),
  carrying('topUp', topUpSchema),
  carrying('cashMovement', cashMovementSchema),
  carrying('review', reviewItemSchema),
  carrying('lossAcceptance', lossAcceptanceSchema),
  carrying('forecourtSetup', forecourtSetupSchema),
]);
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxEntity = OutboxItem['entity'];
export type PayloadOf<Entity extends OutboxEntity> = Extract<OutboxItem, { entity: Entity }>['payload'];

/** An item's entity and payload, without its envelope. */
export type OutboxRecord = { [Entity in OutboxEntity]: { entity: Entity; payload: PayloadOf<Entity> } }[OutboxEntity];

export const pushReplySchema = z.object({
  /** The item's id. A captive portal also answers 200, but cannot echo it. */
  id: uuidSchema,
  /**
   * The first revision of the customer's and the account's record that includes the item; null if it made no entry there.
   * A repeated push gets the same reply. For a loss acceptance they are those of the accepted item.
   */
  customerRevision: z.int().nullable(),
  accountRevision: z.int().nullable(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

/** `GET /sync/received`: the runs of this till's sequence numbers that the server has, accepted or disputed. */
export const receivedSchema = z.object({ runs: z.array(z.object({ from: z.int(), to: z.int() })) });
export type Received = z.infer<typeof receivedSchema>;

/** Why the server marks an item that it has accepted. The comments name each flag's details. */
export const flagKindSchema = z.enum([
  'unknownTerms', // terms: a list of price, taxRate, rule, coupon, customer, tier, account and operator, with commas between
  'accountOverdrawn', // over, in cents
  'pointsOverdrawn', // over, in points
  'dailyLimitExceeded', // over, in centilitres
  'productNotAllowed',
  'customerBlocked',
  'accountBlocked',
  'pumpDisagrees', // pumpAmount, amount, pumpVolume, volume
  'deliveryPaidTwice', // otherSaleId
  'approverRemoved', // name
  'acceptedAtLoss', // code, of the refusal that a supervisor overruled
  'wrongClock', // tillTime
  'receiptGap', // from, to
  'receiptReused', // receiptNumber
]);
export type FlagKind = z.infer<typeof flagKindSchema>;
