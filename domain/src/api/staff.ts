import { z } from 'zod';
import { emailSchema, instantSchema, nameSchema } from '../fields';
import { employeeSchema, roleSchema } from '../staff';
import { deviceSchema, doneSchema, newEmployeeIdSchema } from './auth';
import { endpoint, pageOf, pageQuerySchema, versionSchema } from './endpoint';
import { languageSchema } from './mail';

export const staffDetailsSchema = z.object({
  displayName: z.string().trim().pipe(nameSchema),
  role: roleSchema,
  email: emailSchema.nullable(),
});

const staffMemberSchema = employeeSchema.pick({ id: true, displayName: true, role: true, active: true }).extend({
  email: z.string().nullable(),
  /** `first` is one that an administrator handed out, and that must be changed. */
  password: z.enum(['own', 'first', 'none']),
  /** Null unless an invitation can still be accepted. */
  invitedUntil: instantSchema.nullable(),
  hasPin: z.boolean(),
  version: versionSchema,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

const admin = { access: 'admin' } as const;

export const listStaff = endpoint({
  ...admin,
  method: 'GET',
  path: '/staff',
  summary: "List your station's employees",
  query: pageQuerySchema,
  reply: pageOf(staffMemberSchema),
});

export const readStaffMember = endpoint({
  ...admin,
  method: 'GET',
  path: '/staff/:id',
  summary: 'Read an employee',
  reply: staffMemberSchema,
});

export const addStaffMember = endpoint({
  ...admin,
  method: 'POST',
  path: '/staff',
  summary: 'Add an employee, who then needs an invitation or a first password',
  body: staffDetailsSchema.extend({ id: newEmployeeIdSchema }),
  reply: staffMemberSchema,
});

export const saveStaffMember = endpoint({
  ...admin,
  method: 'PUT',
  path: '/staff/:id',
  summary: 'Change or deactivate an employee',
  body: staffDetailsSchema.extend({ active: z.boolean(), version: versionSchema }),
  reply: staffMemberSchema,
});

export const inviteStaffMember = endpoint({
  ...admin,
  method: 'POST',
  path: '/staff/:id/invitation',
  summary: 'Mail an invitation, which ends any earlier one',
  body: z.object({ language: languageSchema }),
  reply: z.object({ sentTo: z.string() }),
  slow: true,
});

export const issueFirstPassword = endpoint({
  ...admin,
  method: 'POST',
  path: '/staff/:id/first-password',
  summary: "Replace an employee's password with a random one that they must change",
  reply: z.object({ password: z.string() }),
});

export const resetPin = endpoint({
  ...admin,
  method: 'DELETE',
  path: '/staff/:id/pin',
  summary: 'Clear a PIN. The employee chooses a new one when they next sign in.',
  reply: doneSchema,
});

const listedDeviceSchema = deviceSchema.extend({
  boundAt: instantSchema,
  lastContactAt: instantSchema,
  revokedAt: instantSchema.nullable(),
  shiftOpen: z.boolean(),
});
export type ListedDevice = z.infer<typeof listedDeviceSchema>;

export const listDevices = endpoint({
  ...admin,
  method: 'GET',
  path: '/devices',
  summary: "List your station's tills",
  query: pageQuerySchema,
  reply: pageOf(listedDeviceSchema),
});

export const revokeDevice = endpoint({
  ...admin,
  method: 'POST',
  path: '/devices/:id/revocation',
  summary: 'Stop a till from selling and pulling',
  reply: doneSchema,
});
