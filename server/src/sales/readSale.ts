import type { GoodsReturn } from '@pumpside/domain/counter/corrections';
import type { Sale } from '@pumpside/domain/sale/sale';
import { and, eq } from 'drizzle-orm';
import type { BoundDevice } from '../auth/identify';
import type { Queryable, Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { lockBalances } from '../ledgers/lockBalances';
import { receivedItem } from '../outbox/schema';
import { balancesOf } from './saleFacts';
import { goodsReturn, sale } from './schema';

/** One of a station's accepted sales as its till sent it, with the state `voided` if it has been since. */
export async function readSale(db: Queryable, stationId: string, saleId: string): Promise<Sale | null> {
  const [found] = await db
    .select({ voided: sale.voided, payload: receivedItem.payload })
    .from(sale)
    .innerJoin(receivedItem, eq(receivedItem.id, sale.itemId))
    .where(and(eq(sale.id, saleId), eq(sale.stationId, stationId)));
  return found ? { ...(found.payload as Sale), state: found.voided ? 'voided' : 'completed' } : null;
}

/** Reads a sale and its returns for a correction, once no other correction of it is under way. */
export async function lockSale(
  tx: Transaction,
  device: BoundDevice,
  saleId: string
): Promise<{ sold: Sale | null; returns: GoodsReturn[] }> {
  await tx.select({ id: sale.id }).from(sale).where(eq(sale.id, saleId)).for('no key update');
  const sold = await readSale(tx, device.stationId, saleId);
  if (!sold) return { sold, returns: [] };
  await lockBalances(tx, device.id, balancesOf(sold));
  const returns = await tx
    .select({ record: goodsReturn.record })
    .from(goodsReturn)
    .where(and(eq(goodsReturn.saleId, saleId), eq(goodsReturn.stationId, device.stationId)));
  return { sold, returns: returns.map(({ record }) => record) };
}

export const saleNotFound = (): HttpError => new HttpError(409, 'saleNotFound', 'The server has not accepted the sale that this corrects.');
