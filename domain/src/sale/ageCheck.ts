import type { Product } from '../catalogue';

/** Zero if anyone may buy them. */
export const ageNeededFor = (products: readonly Pick<Product, 'minimumAge'>[]): number =>
  Math.max(0, ...products.map(({ minimumAge }) => minimumAge ?? 0));

/** The last date on which someone who is `age` today can have been born. */
export function latestBirthDay(today: string, age: number): string {
  const [year = 0, month = 0, day = 0] = today.split('-').map(Number);
  const endOfMonth = Date.UTC(year - age, month, 0);
  return new Date(Math.min(Date.UTC(year - age, month - 1, day), endOfMonth)).toISOString().slice(0, 10);
}
