import { z } from 'zod';
import { placeSchema, productSchema, pumpNoSchema } from '../catalogue';
import { meterReadingSchema } from '../delivery';
import { idSchema, instantSchema, nameSchema, textSchema, uuidSchema } from '../fields';
import { unitPriceSchema } from '../money';
import { presetSchema, withdrawalSchema } from './controller';

export const MAX_PRINT_BYTES = 64 * 1024;

/** A nozzle as the controller has it set up. */
const installedNozzleSchema = placeSchema.extend({ grade: textSchema(120), unitPrice: unitPriceSchema });
export type InstalledNozzle = z.infer<typeof installedNozzleSchema>;

export const priceListSchema = z.object({
  /** The server's time at the pull that the list comes from. The bridge keeps the latest list, whatever the tills' clocks say. */
  asOf: instantSchema,
  grades: z.array(productSchema.pick({ price: true, priceChanges: true }).extend({ nozzles: z.array(placeSchema) })),
});
export type PriceList = z.infer<typeof priceListSchema>;

/** A pump takes a missing limit for "no limit", and a price of zero for its own. */
const armablePresetSchema = presetSchema.refine(({ mode, value, unitPrice }) => (mode === 'fill') === (value === null) && unitPrice > 0);

export const commandSchema = z.discriminatedUnion('name', [
  placeSchema.extend({ name: z.literal('authorize'), preset: armablePresetSchema }),
  z.object({ name: z.literal('withdraw'), pumpNo: pumpNoSchema, authorizationId: uuidSchema, timedOut: z.boolean() }),
  z.object({ name: z.literal('release'), pumpNo: pumpNoSchema, authorizationId: uuidSchema }),
  z.object({ name: z.literal('stopPump'), pumpNo: pumpNoSchema }),
  z.object({ name: z.literal('stopAll') }),
  z.object({ name: z.literal('settle'), deliveryId: uuidSchema }),
  /** `ownerId` is the owner that the till saw, so that of two tills claiming together only one succeeds. */
  z.object({ name: z.literal('claim'), deliveryId: uuidSchema, ownerId: idSchema.nullable(), override: z.boolean() }),
  z.object({ name: z.literal('readMeters') }),
  z.object({ name: z.literal('readNozzles') }),
  z.object({ name: z.literal('setPrices'), list: priceListSchema }),
  z.object({ name: z.literal('listPrinters') }),
  z.object({ name: z.literal('print'), printer: nameSchema, hex: z.hex().max(2 * MAX_PRINT_BYTES) }),
]);
export type Command = z.infer<typeof commandSchema>;
export type CommandName = Command['name'];

const nothing = z.null();

export const resultSchemas = {
  authorize: nothing,
  withdraw: withdrawalSchema,
  release: nothing,
  stopPump: nothing,
  stopAll: nothing,
  settle: nothing,
  claim: nothing,
  readMeters: z.array(meterReadingSchema),
  readNozzles: z.array(installedNozzleSchema),
  setPrices: nothing,
  listPrinters: z.array(nameSchema),
  print: nothing,
} satisfies Record<CommandName, z.ZodType>;
export type ResultOf<Name extends CommandName> = z.infer<(typeof resultSchemas)[Name]>;

/** Every code but `outcomeUnknown` means that the command had no effect; `notAllStopped` means none on the pumps that it names. */
export const linkRefusalSchema = z.enum([
  'outcomeUnknown',
  'badCommand',
  'expired',
  'withdrawn',
  'unknownNozzle',
  'pumpOffline',
  'pumpBusy',
  'pumpInError',
  'pumpRefused',
  'tankLow',
  'tooManyUnpaid',
  'notAllStopped',
  'deliveryGone',
  'claimLost',
  'ownerBusy',
  'ownerSilent',
  'unknownPrinter',
  'printerBusy',
  'printerUnreachable',
]);
export type LinkRefusal = z.infer<typeof linkRefusalSchema>;
