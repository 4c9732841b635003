import type { Sale } from '@pumpside/domain/sale/sale';

/** Pieces are counted one by one, and anything sold by the litre as one item. */
export const itemCount = ({ lines }: Sale): number =>
  lines.reduce((count, line) => count + (line.unit === 'piece' ? line.quantity / 100 : 1), 0);
