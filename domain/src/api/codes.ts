import { z } from 'zod';
import { idSchema } from '../fields';
import { doneSchema, passwordSchema } from './auth';
import { endpoint } from './endpoint';
import { languageSchema } from './mail';

const employeeId = z.string().trim().toLowerCase().pipe(idSchema);

/** Reads a code however it was typed or pasted, and gives it as it was mailed: ABCD-2345. */
const mailedCodeSchema = z
  .string()
  .overwrite(typed => typed.replace(/[\s-]/g, '').replace(/^.{4}/, '$&-').toUpperCase())
  .regex(/^[A-Z\d]{4}-[A-Z\d]{4}$/, 'staff:invalid.code');

export const codeRedemptionSchema = z.object({ employeeId, code: mailedCodeSchema, password: passwordSchema });
export type CodeRedemption = z.infer<typeof codeRedemptionSchema>;

const redeeming = { method: 'POST', access: 'public', body: codeRedemptionSchema, reply: doneSchema } as const;

export const acceptInvitation = endpoint({ ...redeeming, path: '/auth/invitation', summary: 'Choose a password with an invitation code' });
export const resetPassword = endpoint({ ...redeeming, path: '/auth/reset', summary: 'Choose a new password with a mailed code' });

export const requestResetCode = endpoint({
  method: 'POST',
  path: '/auth/reset-code',
  access: 'public',
  summary: 'Mail a code for a forgotten password. The reply is the same whether or not the employee exists.',
  body: z.object({ employeeId, language: languageSchema }),
  reply: doneSchema,
});
