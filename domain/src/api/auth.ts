import { z } from 'zod';
import { stationSchema } from '../catalogue';
import { idSchema, instantSchema, nameSchema, textSchema } from '../fields';
import { pinSchema } from '../pin';
import { employeeSchema, roleSchema } from '../staff';

/** Carries a bound till's credential, beside the employee's bearer token. */
export const DEVICE_KEY_HEADER = 'x-device-key';

/** The body of every reply that is not a success. A revoked device gets 403 with the code `deviceRevoked`. */
export const apiErrorSchema = z.object({
  code: z.string(),
  error: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** The reply of a route that has nothing to tell. A captive portal cannot give it. */
export const doneSchema = z.object({ done: z.literal(true) });

/** `GET /health` and `GET /ready` */
export const healthSchema = z.object({ service: z.literal('pumpside'), status: z.literal('ok') });

/** An id for a new employee to sign in with. */
export const newEmployeeIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9._@-]{0,63}$/, 'Use letters, digits, dots and dashes');

export const passwordSchema = textSchema(200).min(10);

/** `POST /auth/login` */
export const loginRequestSchema = z.object({ employeeId: idSchema, password: textSchema(200).min(1) });
export const loginReplySchema = z.object({
  token: z.string(),
  /** Using the token moves this forward. */
  expiresAt: instantSchema,
  role: roleSchema,
  stationId: idSchema.nullable(),
  employee: employeeSchema,
  station: stationSchema.nullable(),
  /** While true, the token is good only for `POST /auth/password` and `POST /auth/logout`. */
  mustChangePassword: z.boolean(),
});
export type LoginReply = z.infer<typeof loginReplySchema>;

/** `POST /auth/password` */
export const changePasswordSchema = z.object({ currentPassword: loginRequestSchema.shape.password, newPassword: passwordSchema });

/** `POST /auth/pin`, which answers with the employee. Replacing a PIN needs the password. */
export const choosePinSchema = z.object({ pin: pinSchema, password: loginRequestSchema.shape.password.optional() });

function isTimeZone(name: string): boolean {
  try {
    // PostgreSQL would read an offset such as +01:00 with the opposite sign.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

/** The name of an IANA time zone, such as Europe/Dublin. */
export const timeZoneSchema = stationSchema.shape.timeZone.refine(isTimeZone, 'Not a time zone');

/** `POST /stations/bind`. An administrator who has no station yet sends `station` to create it. */
export const bindRequestSchema = z.object({
  deviceName: nameSchema,
  station: stationSchema.pick({ name: true, currency: true, taxRate: true }).extend({ timeZone: timeZoneSchema }).optional(),
});
export type BindRequest = z.infer<typeof bindRequestSchema>;

export const deviceSchema = z.object({ id: idSchema, name: nameSchema, receiptPrefix: z.string() });
export type Device = z.infer<typeof deviceSchema>;

export const bindReplySchema = z.object({ station: stationSchema, device: deviceSchema, deviceKey: z.string() });
export type BindReply = z.infer<typeof bindReplySchema>;
