import type { ShiftRecords } from '@pumpside/domain/counter/shiftTotals';
import type { Sale } from '@pumpside/domain/sale/sale';
import { and, eq, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { reviewItem } from '../forecourt/schema';
import { receivedItem } from '../outbox/schema';
import { goodsReturn, sale, saleVoid } from '../sales/schema';
import { cashMovement, shift, topUp } from './schema';

const recordsOf = <Record>(rows: { record: Record }[]): Record[] => rows.map(({ record }) => record);

/** What the server has booked for one of a station's shifts, or null if it has never heard of it. Open disputes are not in it. */
export async function readShiftRecords(db: Queryable, stationId: string, shiftId: string): Promise<ShiftRecords | null> {
  const inShift = (table: Record<'stationId' | 'shiftId', Column>): SQL | undefined =>
    and(eq(table.stationId, stationId), eq(table.shiftId, shiftId));
  const sales = await db
    .select({ payload: receivedItem.payload })
    .from(sale)
    .innerJoin(receivedItem, eq(receivedItem.id, sale.itemId))
    .where(inShift(sale))
    .orderBy(receivedItem.seq);
  if (sales.length === 0 && (await db.$count(shift, inShift({ stationId: shift.stationId, shiftId: shift.id }))) === 0) return null;
  return {
    sales: sales.map(({ payload }) => payload as Sale),
    voids: recordsOf(await db.select().from(saleVoid).where(inShift(saleVoid))),
    returns: recordsOf(await db.select().from(goodsReturn).where(inShift(goodsReturn))),
    reviews: recordsOf(await db.select().from(reviewItem).where(inShift(reviewItem))),
    topUps: await db.select().from(topUp).where(inShift(topUp)),
    movements: await db.select().from(cashMovement).where(inShift(cashMovement)),
  };
}
