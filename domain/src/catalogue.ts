import { z } from 'zod';
import { codeSchema, idSchema, instantSchema, nameSchema, noteSchema, plateSchema, textSchema } from './fields';
import { amountSchema, centilitresSchema, centsSchema, percentSchema, unitPriceSchema } from './money';

export const stationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  currency: z.string().length(3),
  taxRate: percentSchema,
  timeZone: textSchema(64),
  controllerHost: textSchema(253).nullable(),
  controllerPort: z.int().min(1).max(65_535),
  controllerTls: z.boolean(),
  /** What a receipt says about the seller. Empty parts are left off. */
  seller: z.object({ name: textSchema(120), address: noteSchema, taxNumber: textSchema(40), footer: noteSchema }),
  updatedAt: instantSchema,
});
export type Station = z.infer<typeof stationSchema>;

export const productKindSchema = z.enum(['fuel', 'goods']);
export const unitSchema = z.enum(['litre', 'piece']);
export type Unit = z.infer<typeof unitSchema>;

/** A product as one station sells it. */
export const productSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** A fuel grade's label on a pump, such as "95". */
  shortName: textSchema(8).nullable(),
  kind: productKindSchema,
  unit: unitSchema,
  price: unitPriceSchema,
  /** Later prices, oldest first. They travel ahead of time so that an offline till honours them. */
  priceChanges: z.array(z.object({ from: instantSchema, price: unitPriceSchema })),
  /** Null takes the station's rate. */
  taxRate: percentSchema.nullable(),
  barcode: codeSchema.nullable(),
  minimumAge: z.int().min(1).max(99).nullable(),
  active: z.boolean(),
  updatedAt: instantSchema,
});
export type Product = z.infer<typeof productSchema>;

export function priceAt(product: Pick<Product, 'price' | 'priceChanges'>, now: string): Product['price'] {
  return product.priceChanges.reduce((price, change) => (Date.parse(change.from) <= Date.parse(now) ? change.price : price), product.price);
}

export const pumpNoSchema = z.int().min(1).max(120);
export const nozzleNoSchema = z.int().min(1).max(6);
export const placeSchema = z.object({ pumpNo: pumpNoSchema, nozzleNo: nozzleNoSchema });
export type NozzlePlace = z.infer<typeof placeSchema>;

/** A nozzle's id is its place, so the till, the bridge and the server agree on it without asking each other. */
export const nozzleIdOf = (pumpNo: number, nozzleNo: number): string => `${pumpNo}-${nozzleNo}`;

export const idOfPlace = ({ pumpNo, nozzleNo }: NozzlePlace): string => nozzleIdOf(pumpNo, nozzleNo);

export function placeOf(nozzleId: string): NozzlePlace {
  const [pumpNo, nozzleNo] = nozzleId.split('-').map(Number);
  return placeSchema.parse({ pumpNo, nozzleNo });
}

export const byPlace = (a: NozzlePlace, b: NozzlePlace): number => a.pumpNo - b.pumpNo || a.nozzleNo - b.nozzleNo;

export const nozzleMappingSchema = z.object({ id: idSchema, pumpNo: pumpNoSchema, nozzleNo: nozzleNoSchema, productId: idSchema });
export type NozzleMapping = z.infer<typeof nozzleMappingSchema>;

export const tierSchema = z.enum(['basic', 'silver', 'gold']);
export type Tier = z.infer<typeof tierSchema>;

/** Rises with each ledger entry. A till compares it with a push's reply to learn whether a record includes its own spending. */
const revisionSchema = z.int().min(0);

export const customerSchema = z.object({
  id: idSchema,
  cardCode: codeSchema,
  /** The phone-style identifier, as `phoneKey` gives it. */
  phone: codeSchema.nullable(),
  initials: textSchema(8),
  tier: tierSchema,
  pointsBalance: z.int(),
  blocked: z.boolean(),
  revision: revisionSchema,
  updatedAt: instantSchema,
});
export type Customer = z.infer<typeof customerSchema>;

export const accountTypeSchema = z.enum(['client', 'commercial']);

export const accountSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  type: accountTypeSchema,
  balance: centsSchema,
  creditLimit: amountSchema,
  /** Null is unlimited and 0 is none. */
  dailyVolumeLimit: centilitresSchema.nullable(),
  timeZone: textSchema(64),
  /** Litres that all stations dispensed on `usageDay`, a date in the account's time zone. On a later day none are used. */
  volumeUsed: centilitresSchema,
  usageDay: z.iso.date(),
  allowedProductIds: z.array(idSchema),
  /** Allows every product, also one that is added later. A whole shop would be too long a list. */
  anyProduct: z.boolean(),
  vehiclePlates: z.array(plateSchema),
  blocked: z.boolean(),
  revision: revisionSchema,
  updatedAt: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

export type AccountRange = Pick<Account, 'allowedProductIds' | 'anyProduct'>;
export const paysFor = (account: AccountRange, productId: string | undefined): boolean =>
  productId !== undefined && (account.anyProduct || account.allowedProductIds.includes(productId));
