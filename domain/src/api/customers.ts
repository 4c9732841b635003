import { z } from 'zod';
import { customerSchema, tierSchema } from '../catalogue';
import { idSchema, instantSchema, nameSchema, reasonSchema, uuidSchema } from '../fields';
import { contactSchema } from '../loyalty/contact';
import { endpoint, pageOf, pageQuerySchema, versionSchema } from './endpoint';

export const pointsCountSchema = z.int().min(1).max(100_000_000);
export const directionSchema = z.enum(['add', 'remove']);

export const listedCustomerSchema = customerSchema
  .pick({ id: true, cardCode: true, tier: true, pointsBalance: true, blocked: true })
  .extend({ name: nameSchema, email: z.string().nullable(), phone: z.string().nullable() });
export type ListedCustomer = z.infer<typeof listedCustomerSchema>;

export const managedCustomerSchema = listedCustomerSchema.extend({
  initials: customerSchema.shape.initials,
  accountIds: z.array(idSchema),
  version: versionSchema,
});
export type ManagedCustomer = z.infer<typeof managedCustomerSchema>;

/** What an entry of either ledger says about where it came from. */
export const entrySourceSchema = z.object({
  /** Its place in the ledger. */
  id: z.int(),
  at: instantSchema,
  station: nameSchema.nullable(),
  receiptNumber: z.string().nullable(),
  note: z.string().nullable(),
  by: nameSchema.nullable(),
});
export type EntrySource = z.infer<typeof entrySourceSchema>;

export const listCustomers = endpoint({
  method: 'GET',
  path: '/customers',
  access: 'admin',
  summary: 'List customers by name. The search covers name, e-mail address, phone and a whole card code',
  query: pageQuerySchema.extend({ only: z.enum(['withAccount', 'blocked']).optional() }),
  reply: pageOf(listedCustomerSchema),
});

export const getCustomer = endpoint({
  method: 'GET',
  path: '/customers/:id',
  access: 'admin',
  summary: 'Read a customer',
  reply: managedCustomerSchema,
});

export const createCustomer = endpoint({
  method: 'POST',
  path: '/customers',
  access: 'admin',
  summary: 'Enrol a customer, who gets a random card code',
  body: contactSchema.extend({ id: uuidSchema, tier: tierSchema }),
  reply: managedCustomerSchema,
});

export const updateCustomer = endpoint({
  method: 'PUT',
  path: '/customers/:id',
  access: 'admin',
  summary: "Change a customer's details or tier, or block them",
  body: contactSchema.extend({ tier: tierSchema, blocked: z.boolean(), version: versionSchema }),
  reply: managedCustomerSchema,
});

export const adjustPoints = endpoint({
  method: 'POST',
  path: '/customers/:id/points',
  access: 'admin',
  summary: 'Add or remove points, once for each `id`',
  body: z.object({ id: uuidSchema, direction: directionSchema, points: pointsCountSchema, reason: reasonSchema }),
  reply: z.object({ balance: z.int() }),
});

export const listPoints = endpoint({
  method: 'GET',
  path: '/customers/:id/points',
  access: 'admin',
  summary: "List a customer's points ledger, latest first",
  query: pageQuerySchema,
  reply: pageOf(entrySourceSchema.extend({ kind: z.enum(['sale', 'void', 'return', 'adjustment', 'opening']), points: z.int() })),
});
