import { z } from 'zod';

/** Whole cents. */
export const centsSchema = z.int().min(-1e13).max(1e13).brand<'Cents'>();
export type Cents = z.infer<typeof centsSchema>;

/** Hundredths of a line's unit: 300 is three pieces, or three litres. */
export const quantitySchema = z.int().min(0).max(1e13).brand<'Quantity'>();
export type Quantity = z.infer<typeof quantitySchema>;

/** Whole centilitres. A volume is the quantity of a fuel line. */
export const centilitresSchema = quantitySchema.brand<'Centilitres'>();
export type Centilitres = z.infer<typeof centilitresSchema>;

/** Thousandths of the currency for one litre or piece: 1799 is 1.799. */
export const unitPriceSchema = z.int().min(0).max(1e9).brand<'UnitPrice'>();
export type UnitPrice = z.infer<typeof unitPriceSchema>;

/** Thousandths of a percent: 8875 is 8.875 %. */
export const WHOLE_PERCENT = 100_000;
export const percentSchema = z.int().min(0).max(WHOLE_PERCENT).brand<'Percent'>();
export type Percent = z.infer<typeof percentSchema>;

export const amountSchema = centsSchema.min(0);

function whole(value: number): number {
  if (!Number.isSafeInteger(value)) throw new RangeError(`${value} is not a whole number`);
  // Adding zero turns -0 into 0, which would otherwise print with a sign.
  return value + 0;
}

export const cents = (value: number): Cents => whole(value) as Cents;
export const quantity = (hundredths: number): Quantity => whole(hundredths) as Quantity;
export const pieces = (count: number): Quantity => quantity(whole(count) * 100);
export const centilitres = (value: number): Centilitres => whole(value) as Centilitres;
export const unitPrice = (thousandths: number): UnitPrice => whole(thousandths) as UnitPrice;
export const percent = (thousandths: number): Percent => whole(thousandths) as Percent;

export function sumCents(amounts: readonly number[]): Cents {
  return cents(amounts.reduce((sum, amount) => sum + amount, 0));
}

export const sumBy = <Item>(items: readonly Item[], figure: (item: Item) => number): Cents => sumCents(items.map(figure));

/** a × b ÷ divisor for values that are not negative, rounded half up. BigInt keeps the product exact past 2^53. */
export function scaleHalfUp(a: number, b: number, divisor: number): number {
  return Number((2n * BigInt(a) * BigInt(b) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

/** a × b ÷ divisor for values that are not negative, rounded down. */
export function scaleDown(a: number, b: number, divisor: number): number {
  return Number((BigInt(a) * BigInt(b)) / BigInt(divisor));
}

export function amountOf(howMuch: Quantity, price: UnitPrice): Cents {
  return cents(scaleHalfUp(howMuch, price, 1000));
}

export function percentOf(amount: Cents, rate: Percent): Cents {
  return cents(scaleHalfUp(amount, rate, WHOLE_PERCENT));
}

/** The volume that a pump shows when it stops on an amount. */
export function volumeFor(amount: Cents, price: UnitPrice): Centilitres {
  return centilitres(scaleHalfUp(amount, 1000, price));
}

/** Splits an amount in proportion to weights, by largest remainder. The earlier weight wins a tie. */
export function spread(amount: Cents, weights: readonly number[]): Cents[] {
  const sum = BigInt(sumCents(weights));
  if (sum === 0n) return weights.map(() => cents(0));
  const parts = weights.map(weight => {
    const exact = BigInt(amount) * BigInt(weight);
    return { share: Number(exact / sum), remainder: Number(exact % sum) };
  });
  const leftOver = amount - sumCents(parts.map(part => part.share));
  const byRemainder = parts
    .map((part, index) => ({ part, index }))
    .sort((a, b) => b.part.remainder - a.part.remainder || a.index - b.index);
  for (const { part } of byRemainder.slice(0, leftOver)) part.share += 1;
  return parts.map(part => cents(part.share));
}
