import type { Centilitres, Cents, UnitPrice } from './money';

const DECIMAL = /^(?=.*\d)(\d{0,9})(?:[.,](\d*))?$/;

/**
 * Reads a number typed with a comma or a dot into whole units of its last place: `28,6` at 2 places is 2860.
 * A sign, an exponent, a thousands separator or a digit too many gives null, because guessing could be out by a factor of 1,000.
 */
export function parseDecimal(text: string, places: number): number | null {
  const match = DECIMAL.exec(text.trim());
  if (!match) return null;
  const [, units = '', fraction = ''] = match;
  return fraction.length > places ? null : Number(units + fraction.padEnd(places, '0'));
}

/** The inverse of `parseDecimal`, always with a dot: for files and messages between programs. */
export function decimalText(value: number, places: number): string {
  const digits = String(Math.abs(value)).padStart(places + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export const parseCents = (text: string): Cents | null => parseDecimal(text, 2) as Cents | null;
export const parseLitres = (text: string): Centilitres | null => parseDecimal(text, 2) as Centilitres | null;
export const parseUnitPrice = (text: string): UnitPrice | null => parseDecimal(text, 3) as UnitPrice | null;
