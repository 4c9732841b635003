import type { changePrice } from '@pumpside/domain/api/products';
import { priceAt, type Product } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import { isLargeJump } from '@pumpside/domain/priceJump';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { audit } from '../audit/audit';
import type { Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { checkVersion, type BodyOf, type Manager } from '../management/records';
import { lockProduct } from './queries';
import { price, stationProduct } from './schema';

/** A pump cannot turn an amount into litres at a price of nothing. */
export function checkSellable(kind: Product['kind'], unitPrice: number): void {
  if (kind === 'fuel' && unitPrice === 0) throw new HttpError(422, 'fuelIsFree', 'Fuel needs a price above zero.');
}

export async function updateRange(
  tx: Transaction,
  { stationId }: Manager,
  id: string,
  terms: Partial<Pick<Product, 'taxRate' | 'active'>> = {}
): Promise<void> {
  await tx
    .update(stationProduct)
    .set({ ...terms, version: sql`${stationProduct.version} + 1` })
    .where(and(eq(stationProduct.stationId, stationId), eq(stationProduct.productId, id)));
}

async function unschedule(tx: Transaction, { stationId }: Manager, id: string, from: Instant): Promise<{ price: number } | undefined> {
  const stillToCome = and(isNull(price.cancelledAt), gt(price.validFrom, sql`clock_timestamp()`));
  const [cancelled] = await tx
    .update(price)
    .set({ cancelledAt: sql`clock_timestamp()` })
    .where(and(eq(price.stationId, stationId), eq(price.productId, id), eq(price.validFrom, from), stillToCome))
    .returning({ price: price.price });
  return cancelled;
}

export async function setPrice(tx: Transaction, manager: Manager, id: string, change: BodyOf<typeof changePrice>): Promise<void> {
  const { from } = change;
  const item = await lockProduct(tx, manager, id);
  checkVersion(item, change.version);
  if (item.price === null) throw new HttpError(409, 'notInRange', 'Put the product on sale at this station first.');
  if (from !== null && Date.parse(from) <= Date.now()) throw new HttpError(422, 'timeHasPassed', 'That time has passed.');
  checkSellable(item.kind, change.price);

  const before = from === null ? item.price : priceAt({ ...item, price: item.price }, from);
  if (!change.jumpConfirmed && isLargeJump(item.kind, before, change.price)) {
    throw new HttpError(409, 'largePriceJump', 'The price changes by a lot. Confirm that it is right.', { before });
  }

  if (from !== null) await unschedule(tx, manager, id, from);
  await tx
    .insert(price)
    .values({ stationId: manager.stationId, productId: id, price: change.price, validFrom: from ?? undefined, setBy: manager.actor });
  await updateRange(tx, manager, id);
  const changes = { price: { from: before, to: change.price } };
  await audit(tx, manager, from === null ? 'price.changed' : 'price.scheduled', item, { changes, ...(from && { validFrom: from }) });
}

export async function cancelScheduledPrice(tx: Transaction, manager: Manager, id: string, from: Instant): Promise<void> {
  const item = await lockProduct(tx, manager, id);
  const cancelled = await unschedule(tx, manager, id, from);
  if (!cancelled) throw new HttpError(409, 'priceNotScheduled', 'That price has begun or has been cancelled.');
  await updateRange(tx, manager, id);
  await audit(tx, manager, 'price.cancelled', item, { ...cancelled, validFrom: from });
}
