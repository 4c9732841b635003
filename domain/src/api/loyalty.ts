import { z } from 'zod';
import { accountSchema, customerSchema } from '../catalogue';
import { codeSchema, idSchema, instantSchema } from '../fields';
import { amountSchema, centilitresSchema, centsSchema } from '../money';

/** `GET /customers/by-code/:code` */
export const customerCardSchema = z.object({ customer: customerSchema, accounts: z.array(accountSchema) });
export type CustomerCard = z.infer<typeof customerCardSchema>;

/** `PUT /holds/:saleId` grants all of it or nothing, and replaces and renews the sale's hold. `DELETE` frees it. */
export const holdRequestSchema = z.object({
  customerId: idSchema.nullable(),
  points: z.int().min(0),
  account: z
    .object({ id: idSchema, amount: amountSchema, volume: centilitresSchema, day: z.iso.date(), productIds: z.array(idSchema).max(200) })
    .nullable(),
  couponCodes: z.array(codeSchema).max(20),
});
export type HoldRequest = z.infer<typeof holdRequestSchema>;

/** A refusal is a 409 with one of these codes, and with `details.available` or `details.code` where they apply. */
export type HoldRefusal =
  'customerBlocked' | 'accountBlocked' | 'productNotAllowed' | 'notEnoughPoints' | 'notEnoughFunds' | 'dailyLimitReached' | 'couponUsed';

export const holdReplySchema = z.object({ saleId: idSchema, expiresAt: instantSchema });

/** `GET /accounts/:id/available`: what is left today once every station's holds are taken off. Credit is included. */
export const availabilitySchema = z.object({ account: accountSchema, amount: centsSchema, volume: centilitresSchema.nullable() });
