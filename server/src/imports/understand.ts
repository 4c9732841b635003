import { pointsCountSchema } from '@pumpside/domain/api/customers';
import { barcodeSchema, minimumAgeSchema } from '@pumpside/domain/api/products';
import type { Tier } from '@pumpside/domain/catalogue';
import { codeKey, searchKey } from '@pumpside/domain/codes';
import { nameSchema } from '@pumpside/domain/fields';
import { contactSchema } from '@pumpside/domain/loyalty/contact';
import { percentSchema, unitPriceSchema, type Percent, type UnitPrice } from '@pumpside/domain/money';
import { z } from 'zod';
import type { Row } from './Row';

// What a row leaves out stays as it is on a record that already exists.

export interface ProductRow {
  name: string;
  price: UnitPrice;
  barcode?: string;
  taxRate?: Percent;
  minimumAge?: number;
  active?: boolean;
}

export interface CustomerRow {
  name: string;
  email?: string;
  phone?: string;
  cardCode?: string;
  tier?: Tier;
  points?: number;
  blocked?: boolean;
}

const TOTAL = /^((grand |sub)?total[es]?|sum|summe|gesamt(summe)?):?$/i;

const TIERS: Record<Tier, RegExp> = {
  basic: /^(basic[oa]?|basique|basis|base|standard)$/,
  silver: /^(silver|plata|argent|silber)$/,
  gold: /^(gold|oro?)$/,
};

/** A code may be grouped for reading, by a person or by a number format. Any other comma means that the cell lists several. */
const scannableSchema = z
  .string()
  .transform(code => (/^\d{1,3}([.,]\d{3})+$/.test(code) ? code.replace(/\D/g, '') : code.replaceAll(' ', '')))
  .pipe(barcodeSchema.regex(/^[^,;|]+$/));
const pointsSchema = pointsCountSchema.or(z.literal(0));

/** Eleven digits with a good check digit are a UPC whose leading zero a spreadsheet has dropped. No scanner would find it. */
function lostItsZero(barcode: string): boolean {
  return /^\d{11}$/.test(barcode) && [...barcode].reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0) % 10 === 0;
}

function checkedName(row: Row, name: string | undefined): string {
  if (!name) row.refuse('name', 'empty');
  if (!/[\p{L}\p{N}]/u.test(name)) row.refuse('name', 'invalid');
  if (TOTAL.test(name)) row.refuse('name', 'totalRow');
  return nameSchema.safeParse(name).data ?? row.refuse('name', 'tooLong');
}

/** Gives a function that reads a file's rows in order. Some tills name a product only on the first of its variants' rows. */
export function productReader(): (row: Row) => ProductRow {
  let parent: { name?: string; group?: string } = {};
  return row => {
    const variants = (['variant', 'variant2', 'variant3'] as const).map(field => row.text(field));
    const variant = variants.filter(value => value && value !== 'Default Title').join(', ');
    const own = { name: row.text('name'), group: row.text('group')?.toLowerCase() };
    if (own.name || !variant || own.group !== parent.group) parent = own;
    const name = checkedName(row, parent.name && variant ? `${parent.name} (${variant})` : parent.name);

    const price = row.number('price', 3, unitPriceSchema) ?? row.refuse('price', 'empty');
    if (row.cell('price').includes('%')) row.refuse('price', 'notNumber');
    const barcode = row.code('barcode', scannableSchema);
    if (barcode && lostItsZero(barcode)) row.refuse('barcode', 'lostZero');
    const taxRate = row.number('taxRate', 3, percentSchema);
    // A cell that shows 21% holds 0.21.
    if (taxRate && taxRate < 1000 && !row.cell('taxRate').includes('%')) row.refuse('taxRate', 'fractionOrPercent');
    const minimumAge = row.cell('minimumAge') === '0' ? undefined : row.number('minimumAge', 0, minimumAgeSchema);
    return { name, price, barcode, taxRate, minimumAge, active: row.yesOrNo('onSale') };
  };
}

export function readCustomerRow(row: Row): CustomerRow {
  // Beside a first name, "Name" is the last one in some files and the whole in others.
  const whole = row.text('name') ?? '';
  const part = (field: 'firstName' | 'lastName'): string | undefined =>
    ` ${whole} `.includes(` ${row.text(field)} `) ? '' : row.text(field);
  const cardCode = row.code('cardCode', scannableSchema);
  return {
    name: checkedName(row, [part('firstName'), whole, part('lastName')].filter(Boolean).join(' ')),
    email: row.code('email', contactSchema.shape.email.unwrap())?.toLowerCase(),
    phone: row.code('phone', contactSchema.shape.phone.unwrap()),
    cardCode: cardCode && codeKey(cardCode),
    tier: row.read(
      'tier',
      cell => (Object.keys(TIERS) as Tier[]).find(tier => TIERS[tier].test(searchKey(cell))) ?? row.refuse('tier', 'unknownTier')
    ),
    points: row.number('points', 0, pointsSchema),
    blocked: row.yesOrNo('blocked'),
  };
}
