import { z } from 'zod';
import { codeSchema, idSchema, instantSchema, nameSchema, plateSchema, uuidSchema } from '../fields';
import { centsSchema } from '../money';
import { actorSchema } from '../staff';
import { contactSchema } from './contact';

/** `POST /cards`. The till chooses the customer's id, so that asking twice enrols once. */
export const enrollmentSchema = contactSchema.extend({ id: uuidSchema, operator: actorSchema });

/** `POST /cards/:customerId/replacement`. It names the lost card, so that asking twice replaces once. */
export const replacementSchema = z.object({ lostCode: codeSchema, approvedBy: actorSchema });

const movement = z.object({
  revision: z.int(),
  kind: z.enum(['sale', 'void', 'return', 'topUp', 'payment', 'adjustment', 'opening']),
  station: nameSchema.nullable(),
  at: instantSchema,
});

/** `GET /cards/:customerId/activity`: the latest ledger entries, newest first. */
export const activitySchema = z.object({
  points: z.array(movement.extend({ points: z.int() })),
  accounts: z.array(movement.extend({ accountId: idSchema, amount: centsSchema, volume: z.int(), plate: plateSchema.nullable() })),
});
export type Activity = z.infer<typeof activitySchema>;

/** Enough of a card code to tell two cards apart, and too little to use one. */
export const cardEnding = (cardCode: string): string => cardCode.slice(-4);

/** In fours, for reading aloud and typing. */
export const groupedCode = (cardCode: string): string => cardCode.replace(/(.{4})(?=.)/g, '$1 ');
