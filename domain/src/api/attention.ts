import { z } from 'zod';
import { instantSchema, reasonSchema } from '../fields';
import { apiErrorSchema, doneSchema } from './auth';
import { endpoint, pageOf, pageQuerySchema } from './endpoint';
import { flagKindSchema } from './outbox';

const attentionKindSchema = z.enum(['dispute', 'driveOff', 'review', 'recordedTwice', 'silentTill', ...flagKindSchema.options]);
export type AttentionKind = z.infer<typeof attentionKindSchema>;

const attentionItemSchema = z.object({
  id: z.string(),
  kind: attentionKindSchema,
  at: instantSchema,
  till: z.string(),
  /** The money at stake, in cents. */
  amount: z.int().nullable(),
  receiptNumber: z.string().nullable(),
  operator: z.string().nullable(),
  customer: z.string().nullable(),
  cardCode: z.string().nullable(),
  /** A flag's details, or what its kind has: entity, reason, pumpNo, volume, grade, plate, note and approvedBy. */
  details: z.record(z.string(), z.union([z.string(), z.number()])),
  /** Why the server refused a disputed item. */
  refusal: apiErrorSchema.nullable(),
  /** These three are null while it is open. The last two stay null if it ended by itself. */
  closedAt: instantSchema.nullable(),
  closedBy: z.string().nullable(),
  closingNote: z.string().nullable(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const listAttention = endpoint({
  method: 'GET',
  path: '/attention',
  access: 'admin',
  summary: 'List what needs attention, or has been dealt with, newest first',
  query: pageQuerySchema.extend({ state: z.enum(['open', 'closed']).default('open') }),
  reply: pageOf(attentionItemSchema),
});

export const closeAttentionItem = endpoint({
  method: 'POST',
  path: '/attention/:id/closure',
  access: 'admin',
  summary: "Mark an item as dealt with. A disputed one is booked, at the station's loss.",
  body: z.object({ note: reasonSchema }),
  reply: doneSchema,
});
