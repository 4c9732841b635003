import { z } from 'zod';
import { idSchema, nameSchema } from './fields';

const ROLES = ['cashier', 'supervisor', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** Roles nest: each can do what the ones before it can. */
export function hasRole(role: Role, needed: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(needed);
}

export const employeeSchema = z.object({
  /** What the employee types to sign in, in lower case. */
  id: idSchema,
  stationId: idSchema.nullable(),
  displayName: nameSchema,
  role: roleSchema,
  /** Null until the employee has chosen a PIN. */
  pinHash: z.string().nullable(),
  active: z.boolean(),
});
export type Employee = z.infer<typeof employeeSchema>;

/** Who did something, with the name that they had then. */
export const actorSchema = z.object({ id: idSchema, name: nameSchema });
export type Actor = z.infer<typeof actorSchema>;

export const actorOf = ({ id, displayName }: Employee): Actor => ({ id, name: displayName });
