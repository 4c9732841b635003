import { MAX_ALLOWED_PRODUCTS, platesSchema, type ManagedAccount } from '@pumpside/domain/api/accounts';
import { productNameSchema, type ProductName } from '@pumpside/domain/api/products';
import { accountTypeSchema } from '@pumpside/domain/catalogue';
import { z } from 'zod';
import { blankOr, typedCents, typedLitres } from '@/shared/forms/typed';
import type { Format } from '@/shared/locales/createFormat';
import { i18n } from '@/shared/locales/i18n';

const platesIn = (text: string): string[] =>
  text
    .split(/[,;\n\t]/)
    .map(plate => plate.trim().toUpperCase())
    .filter(Boolean);

export const accountFormSchema = z
  .object({
    type: accountTypeSchema,
    creditLimit: typedCents,
    dailyVolumeLimit: blankOr(typedLitres),
    allowedProducts: z.array(productNameSchema).max(MAX_ALLOWED_PRODUCTS),
    anyProduct: z.boolean(),
    vehiclePlates: z
      .string()
      .transform(platesIn)
      .refine(plates => platesSchema.safeParse(plates).success, 'customers:invalid.plates'),
    blocked: z.boolean(),
  })
  .refine(form => form.anyProduct || form.allowedProducts.length > 0, { path: ['allowedProducts'], error: 'common:invalid.choose' });
export type AccountForm = z.input<typeof accountFormSchema>;

/** A new account may buy every fuel, and has no credit. */
export function accountFormOf(account: ManagedAccount | null, grades: ProductName[], format: Format): AccountForm {
  const {
    type = 'commercial',
    creditLimit = 0,
    dailyVolumeLimit = null,
    allowedProducts = grades,
    anyProduct = false,
    vehiclePlates = [],
    blocked = false,
  } = account ?? {};
  return {
    ...{ type, allowedProducts, anyProduct, blocked },
    creditLimit: format.typed(creditLimit, 2),
    dailyVolumeLimit: dailyVolumeLimit === null ? '' : format.typed(dailyVolumeLimit, 2),
    vehiclePlates: vehiclePlates.join(', '),
  };
}

const LISTED = 6;

export function shortList(names: string[]): string {
  const list = names.slice(0, LISTED).join(', ');
  return names.length > LISTED ? i18n.t('andMore', { ns: 'customers', list, count: names.length - LISTED }) : list;
}

export const productsText = (products: ProductName[]): string => shortList(products.map(({ name }) => name));
