import { z } from 'zod';
import { emailSchema } from '../fields';
import { doneSchema } from './auth';
import { endpoint } from './endpoint';

/** The language that a mail is written in. One that the server lacks gives English. */
export const languageSchema = z
  .string()
  .regex(/^[a-z]{2}$/)
  .default('en');

export const mailReceipt = endpoint({
  method: 'POST',
  path: '/sales/:id/receipt-mail',
  access: 'till',
  summary: "Mail the receipt of one of your station's sales",
  body: z.object({ to: emailSchema, language: languageSchema }),
  reply: doneSchema,
  slow: true,
});
