import { z } from 'zod';
import { accountSchema, accountTypeSchema } from '../catalogue';
import { emailSchema, idSchema, nameSchema, noteSchema, plateSchema, reasonSchema, uuidSchema } from '../fields';
import { amountSchema, centsSchema } from '../money';
import { periodSchema } from '../period';
import { doneSchema } from './auth';
import { directionSchema, entrySourceSchema } from './customers';
import { csvFileSchema, endpoint, pageOf, pageQuerySchema, versionSchema } from './endpoint';
import { languageSchema } from './mail';
import { productNameSchema } from './products';

/** Every till holds each account's list. */
export const MAX_ALLOWED_PRODUCTS = 2000;
export const platesSchema = z.array(plateSchema).max(1000);
export const postedAmountSchema = amountSchema.min(1).max(1e11);

const accountTermsSchema = accountSchema
  .pick({ creditLimit: true, dailyVolumeLimit: true, anyProduct: true, blocked: true })
  .extend({ allowedProductIds: z.array(idSchema).max(MAX_ALLOWED_PRODUCTS), vehiclePlates: platesSchema })
  .refine(terms => terms.anyProduct || terms.allowedProductIds.length > 0, 'Allow a product');
export type AccountTerms = z.infer<typeof accountTermsSchema>;

export const managedAccountSchema = accountSchema
  .omit({ allowedProductIds: true })
  .extend({ allowedProducts: z.array(productNameSchema), version: versionSchema });
export type ManagedAccount = z.infer<typeof managedAccountSchema>;

export const getAccount = endpoint({
  method: 'GET',
  path: '/accounts/:id',
  access: 'admin',
  summary: 'Read an account',
  reply: managedAccountSchema,
});

export const openAccount = endpoint({
  method: 'POST',
  path: '/accounts',
  access: 'admin',
  summary: "Open an account, in this station's time zone",
  body: accountTermsSchema.safeExtend({ id: uuidSchema, customerId: idSchema, type: accountTypeSchema }),
  reply: managedAccountSchema,
});

export const updateAccount = endpoint({
  method: 'PUT',
  path: '/accounts/:id',
  access: 'admin',
  summary: "Change an account's limits, products and plates, or block it",
  body: accountTermsSchema.safeExtend({ version: versionSchema }),
  reply: managedAccountSchema,
});

const postedSchema = z.object({ balance: z.int() });

export const receivePayment = endpoint({
  method: 'POST',
  path: '/accounts/:id/payments',
  access: 'admin',
  summary: 'Record a payment that did not pass a till, once for each `id`',
  body: z.object({ id: uuidSchema, amount: postedAmountSchema, reference: noteSchema.nullable() }),
  reply: postedSchema,
});

export const correctBalance = endpoint({
  method: 'POST',
  path: '/accounts/:id/corrections',
  access: 'admin',
  summary: 'Correct a balance with a new entry, once for each `id`',
  body: z.object({ id: uuidSchema, direction: directionSchema, amount: postedAmountSchema, reason: reasonSchema }),
  reply: postedSchema,
});

export const accountEntrySchema = entrySourceSchema.extend({
  kind: z.enum(['sale', 'void', 'return', 'topUp', 'payment', 'adjustment', 'opening']),
  /** A charge is negative. */
  amount: centsSchema,
  volume: z.int(),
  product: nameSchema.nullable(),
  plate: z.string().nullable(),
  odometer: z.int().nullable(),
});
export type AccountEntry = z.infer<typeof accountEntrySchema>;

export const listAccountEntries = endpoint({
  method: 'GET',
  path: '/accounts/:id/entries',
  access: 'admin',
  summary: "List an account's ledger, latest first",
  query: pageQuerySchema,
  reply: pageOf(accountEntrySchema),
});

/** `opening` − `purchases` + `payments` + `corrections` = `closing` */
export const statementSchema = z.object({
  opening: centsSchema,
  /** Less voids and returns. */
  purchases: centsSchema,
  payments: centsSchema,
  corrections: centsSchema,
  closing: centsSchema,
  /** The purchases by plate. Those without one come last. */
  vehicles: z.array(z.object({ plate: z.string().nullable(), sales: z.int(), volume: z.int(), amount: centsSchema })),
});
export type Statement = z.infer<typeof statementSchema>;

export const getStatement = endpoint({
  method: 'GET',
  path: '/accounts/:id/statement',
  access: 'admin',
  summary: "Add up days of the account's time zone, by vehicle",
  query: periodSchema,
  reply: statementSchema,
});

const wordedPeriod = periodSchema.safeExtend({ language: languageSchema });

export const printStatement = endpoint({
  method: 'GET',
  path: '/accounts/:id/statement/page',
  access: 'admin',
  summary: 'Make a statement with every entry, to print',
  query: wordedPeriod,
  reply: z.object({ html: z.string() }),
});

export const exportStatement = endpoint({
  method: 'GET',
  path: '/accounts/:id/statement/csv',
  access: 'admin',
  summary: "Export a statement's entries",
  query: wordedPeriod,
  reply: csvFileSchema,
});

export const mailStatement = endpoint({
  method: 'POST',
  path: '/accounts/:id/statement/mail',
  access: 'admin',
  summary: 'Mail a statement, with its entries attached',
  body: wordedPeriod.safeExtend({ email: emailSchema }),
  reply: doneSchema,
  slow: true,
});
