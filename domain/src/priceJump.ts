import type { Product } from './catalogue';

/** In percent. Fuel moves by a few cents, so more than this is usually a slip of the finger. */
const LARGE_JUMP = { fuel: 10, goods: 50 };

export function isLargeJump(kind: Product['kind'], before: number, after: number): boolean {
  return Math.abs(after - before) * 100 > before * LARGE_JUMP[kind];
}
