import { nozzleNoSchema, pumpNoSchema } from '@pumpside/domain/catalogue';
import { centilitres, cents, scaleHalfUp, unitPrice } from '@pumpside/domain/money';
import { z } from 'zod';
import type { Order, Transaction } from '../PumpDriver';

export interface Packet {
  Type: string;
  Data?: object;
}

export const CODE = {
  noCard: 7,
  cardNotMounted: 9,
  cardFailed: 11,
  pumpOutOfRange: 20,
  transactionNotFound: 22,
  transactionDiffers: 27,
  transactionExists: 28,
  nozzleOutOfRange: 33,
  duplicateAuthorization: 39,
  heldByOtherUser: 40,
  otherRequestRunning: 41,
  filling: 42,
  notFilling: 43,
  userDiffers: 46,
  pumpNotConfigured: 52,
  tankLow: 65,
  notAtEnd: 69,
  repeatedAtOtherPrice: 78,
} as const;

const failure = { Error: z.boolean().optional(), Code: z.int().optional() };

/** The specification shows `Id` both as a number and as text. */
const replySchema = z.object({ ...failure, Id: z.coerce.number(), Type: z.string().optional(), Data: z.unknown().optional() });
export type Reply = z.infer<typeof replySchema>;

export const messageSchema = z.object({ ...failure, Packets: z.array(replySchema).default([]) });

export const failedWith = (reply: Reply, ...codes: number[]): boolean => reply.Error === true && codes.includes(reply.Code ?? 0);

export function dataOf<Data>(reply: Reply, schema: z.ZodType<Data>): Data {
  if (reply.Error) throw new Error(`The controller refused ${reply.Type ?? 'a request'} with code ${reply.Code}.`);
  return schema.parse(reply.Data);
}

/** Figures have at most three decimals, so this is exact. */
const thousandths = z
  .number()
  .min(0)
  .max(1e11)
  .transform(value => Math.round(value * 1000));
const volume = thousandths.transform(value => centilitres(scaleHalfUp(value, 1, 10)));
const amount = thousandths.transform(value => cents(scaleHalfUp(value, 1, 10)));
const price = thousandths.pipe(z.number().max(1e9)).transform(unitPrice);

export const transactionSchema = z
  .object({ Transaction: z.int(), Nozzle: nozzleNoSchema, Volume: volume, Amount: amount, Price: price })
  .transform((data): Transaction => ({
    no: data.Transaction,
    nozzleNo: data.Nozzle,
    volume: data.Volume,
    amount: data.Amount,
    unitPrice: data.Price,
  }));

export const liftedSchema = z.object({ NozzleUp: z.int().min(0).max(6).default(0) });

export const idleSchema = liftedSchema.extend({
  /** Only while the pump is armed, and only on newer firmware. */
  Transaction: z.int().default(0),
  Request: z.string().default(''),
  LastTransaction: z.int().default(0),
  LastNozzle: z.int().min(0).max(6).default(0),
  LastVolume: volume.prefault(0),
  LastAmount: amount.prefault(0),
  LastPrice: price.prefault(0),
});

export const totalsSchema = z.object({ Nozzle: nozzleNoSchema, Volume: volume });
export const confirmationSchema = z.object({ Transaction: z.int() });
export const informationSchema = z.object({ State: z.string() });

export const unitsSchema = z.object({ Volume: z.string() });
export const pumpsSchema = z.object({ Pumps: z.array(z.object({ Id: pumpNoSchema, Port: z.int().optional() })).default([]) });
export const gradesSchema = z.object({
  FuelGrades: z.array(z.object({ Id: z.int(), Name: z.string().max(120), Price: price })).default([]),
});
export const pumpNozzlesSchema = z.object({
  PumpNozzles: z.array(z.object({ PumpId: pumpNoSchema, FuelGradeIds: z.array(z.int()).max(6) })).default([]),
});

const PRESET_TYPES = { amount: 'Amount', volume: 'Volume', fill: 'FullTank' } as const;

/** Without a number, the controller chooses one. */
export function authorizePacket({ pumpNo, nozzleNo, mode, value, unitPrice }: Order, transactionNo: number | undefined): Packet {
  const Dose = value === null ? undefined : value / 100;
  return {
    Type: 'PumpAuthorize',
    Data: { Pump: pumpNo, Nozzle: nozzleNo, Type: PRESET_TYPES[mode], Dose, Price: unitPrice / 1000, Transaction: transactionNo },
  };
}
