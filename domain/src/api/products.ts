import { z } from 'zod';
import { productKindSchema, productSchema } from '../catalogue';
import { idSchema, instantSchema, nameSchema, uuidSchema } from '../fields';
import { unitPriceSchema } from '../money';
import { doneSchema } from './auth';
import { endpoint, pageOf, pageQuerySchema, versionSchema } from './endpoint';

/** What a scanner can type: no spaces and no accents. */
export const barcodeSchema = z.string().regex(/^[!-~]{1,64}$/, 'catalogue:invalid.barcode');
export const minimumAgeSchema = productSchema.shape.minimumAge.unwrap();
export const trimmedNameSchema = z.string().trim().pipe(nameSchema);

export const productNameSchema = z.object({ id: idSchema, name: nameSchema, kind: productKindSchema });
export type ProductName = z.infer<typeof productNameSchema>;

/** A product of any station, with the terms on which the caller's sells it. */
const managedProductSchema = productSchema.omit({ updatedAt: true }).extend({
  /** Null if this station has never sold it. */
  price: unitPriceSchema.nullable(),
  /** The station that alone may change the shared fields, or null if that is this one. */
  ownedBy: nameSchema.nullable(),
  version: versionSchema,
});
export type ManagedProduct = z.infer<typeof managedProductSchema>;

export const productEditSchema = productSchema
  .pick({ shortName: true, minimumAge: true, taxRate: true, active: true })
  .extend({ name: trimmedNameSchema, barcode: barcodeSchema.nullable() });

export const listProducts = endpoint({
  method: 'GET',
  path: '/products',
  access: 'admin',
  summary: "List every station's products by name",
  query: pageQuerySchema.extend({ kind: productKindSchema.optional(), range: z.enum(['onSale', 'notOnSale']).optional() }),
  reply: pageOf(managedProductSchema),
});

export const getProduct = endpoint({
  method: 'GET',
  path: '/products/:id',
  access: 'admin',
  summary: 'Read a product',
  reply: managedProductSchema,
});

export const createProduct = endpoint({
  method: 'POST',
  path: '/products',
  access: 'admin',
  summary: 'Create a product that this station owns and sells',
  body: productEditSchema.extend({ id: uuidSchema, kind: productKindSchema, price: unitPriceSchema }),
  reply: managedProductSchema,
});

export const updateProduct = endpoint({
  method: 'PUT',
  path: '/products/:id',
  access: 'admin',
  summary: 'Change a product. `firstPrice` is needed, and only used, if this station has never sold it',
  body: productEditSchema.extend({ version: versionSchema, firstPrice: unitPriceSchema.optional() }),
  reply: managedProductSchema,
});

export const changePrice = endpoint({
  method: 'POST',
  path: '/products/:id/prices',
  access: 'admin',
  summary: "Change this station's price, at once if `from` is null",
  body: z.object({
    id: uuidSchema,
    version: versionSchema,
    price: unitPriceSchema,
    from: instantSchema.nullable(),
    jumpConfirmed: z.boolean(),
  }),
  reply: managedProductSchema,
});

export const cancelPrice = endpoint({
  method: 'DELETE',
  path: '/products/:id/prices/:from',
  access: 'admin',
  summary: 'Cancel a price that has not begun',
  reply: doneSchema,
});

const priceEntrySchema = z.object({
  id: z.int(),
  price: unitPriceSchema,
  from: instantSchema,
  setBy: nameSchema.nullable(),
  state: z.enum(['begun', 'scheduled', 'cancelled']),
});

export const listPrices = endpoint({
  method: 'GET',
  path: '/products/:id/prices',
  access: 'admin',
  summary: "List this station's prices for a product, latest first",
  query: pageQuerySchema,
  reply: pageOf(priceEntrySchema),
});
