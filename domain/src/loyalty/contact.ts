import { z } from 'zod';
import { phoneKey } from '../codes';
import { emailSchema, nameSchema, textSchema } from '../fields';

/** A phone-style identifier, with whatever punctuation it was typed. */
export const phoneSchema = textSchema(32).refine(text => phoneKey(text) !== null, 'loyalty:invalid.phone');

/** What the server knows about a customer. Tills get only the initials and the phone's digits. */
export const contactSchema = z.object({
  name: z.string().trim().pipe(nameSchema),
  email: emailSchema.nullable(),
  phone: phoneSchema.nullable(),
});
export type Contact = z.infer<typeof contactSchema>;
