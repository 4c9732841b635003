import { bindRequestSchema, changePasswordSchema, loginRequestSchema } from '@pumpside/domain/api/auth';
import { pinSchema } from '@pumpside/domain/pin';
import { z } from 'zod';
import { typedPercent } from '@/shared/forms/typed';
import { serverAddressSchema } from './serverAddress';

const trimmed = (rule: z.ZodType<string, string>): z.ZodType<string, string> => z.string().trim().pipe(rule);

/** The domain's rule with the till's own words for breaking it. */
export const worded = (rule: z.ZodType, key: string): z.ZodString =>
  z
    .string()
    .trim()
    .refine(text => rule.safeParse(text).success, key);

export const passwordForm = loginRequestSchema.pick({ password: true });

export const signInForm = passwordForm.extend({
  serverUrl: serverAddressSchema,
  employeeId: trimmed(loginRequestSchema.shape.employeeId),
  pin: z.string().optional(),
});

export const newPasswordForm = changePasswordSchema
  .extend({ repeated: z.string() })
  .refine(({ newPassword, repeated }) => newPassword === repeated, { path: ['repeated'], error: 'sign-in:invalid.passwordsDiffer' });

export const newPinForm = passwordForm
  .extend({ pin: worded(pinSchema, 'sign-in:invalid.pin'), repeated: z.string() })
  .refine(({ pin, repeated }) => pin === repeated, { path: ['repeated'], error: 'sign-in:invalid.pinsDiffer' });

const newStation = bindRequestSchema.shape.station.unwrap().shape;

export const bindForm = z.object({
  deviceName: trimmed(bindRequestSchema.shape.deviceName),
  station: z
    .object({
      name: trimmed(newStation.name),
      currency: worded(newStation.currency, 'sign-in:invalid.currency').toUpperCase(),
      taxRate: typedPercent,
      timeZone: worded(newStation.timeZone, 'sign-in:invalid.timeZone'),
    })
    .optional(),
});
