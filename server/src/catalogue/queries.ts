import type { Page, PageQuery, ReplyOf } from '@pumpside/domain/api/endpoint';
import type { listPrices, listProducts, ManagedProduct, ProductName } from '@pumpside/domain/api/products';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import { keyset, matching, mentioning, NO_CURSOR } from '../management/paging';
import { among, found, ownedBy, type Manager, type QueryOf } from '../management/records';
import { productFields } from '../pull/fields';
import { price, product, stationProduct } from './schema';

export const productNameFields = { id: product.id, name: product.name, kind: product.kind };

/** Any station's products, on the manager's terms. */
export function selectProducts(db: Queryable, manager: Manager, cursor: SQL<string> = NO_CURSOR) {
  const { updatedAt, ...sold } = productFields;
  const fields = {
    ...sold,
    id: product.id,
    price: sql<ManagedProduct['price']>`${sold.price}`,
    active: sql<boolean>`coalesce(${stationProduct.active}, false)`,
    ownedBy: ownedBy(product.ownerStationId, manager),
    // Each of the two only rises, so their sum changes whenever either does.
    version: sql<number>`${product.version} + coalesce(${stationProduct.version}, 0)`,
  };
  return db
    .select({ ...fields, cursor })
    .from(product)
    .leftJoin(stationProduct, and(eq(stationProduct.productId, product.id), eq(stationProduct.stationId, manager.stationId)));
}

export async function readProducts(db: Queryable, manager: Manager, query: QueryOf<typeof listProducts>): Promise<Page<ManagedProduct>> {
  const { kind, range, search } = query;
  const page = keyset([product.searchKey, product.id], query);
  // A scanner may add leading zeros that the stored barcode lacks.
  const words = matching(product.searchKey, search?.replace(/^0+(?=\d{7,}$)/, ''));
  // Asked of the joined row, "not on sale" would be guessed to be common, and looked for one product at a time.
  const sold = sql`exists (select from station_product as sold where sold.product_id = ${product.id} and sold.station_id = ${manager.stationId} and sold.active)`;
  const ranges = { onSale: eq(stationProduct.active, true), notOnSale: not(sold) };
  const rows = await selectProducts(db, manager, page.cursor)
    .where(and(page.after, words, kind && eq(product.kind, kind), range && ranges[range]))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}

export async function readProduct(db: Queryable, manager: Manager, id: string): Promise<ManagedProduct> {
  return found(await selectProducts(db, manager).where(eq(product.id, id)));
}

/** Reads a product once nobody else is changing it, and keeps them waiting until the transaction ends. */
export async function lockProduct(tx: Transaction, manager: Manager, id: string): Promise<ManagedProduct> {
  await tx.select({ id: product.id }).from(product).where(eq(product.id, id)).for('no key update');
  return readProduct(tx, manager, id);
}

/** Fuel comes first. An id that names no product is refused. */
export async function readProductNames(db: Queryable, ids: readonly string[]): Promise<ProductName[]> {
  const names = await db
    .select(productNameFields)
    .from(product)
    .where(among(product.id, ids))
    .orderBy(product.kind, product.searchKey, product.id);
  if (names.length < new Set(ids).size) throw new HttpError(422, 'noSuchProduct', 'There is no such product.');
  return names;
}

export async function readPrices(
  db: Queryable,
  { stationId }: Manager,
  productId: string,
  query: PageQuery
): Promise<ReplyOf<typeof listPrices>> {
  const page = keyset([price.validFrom, price.id], query, 'desc');
  const setBy = sql<string | null>`${price.setBy} ->> 'name'`;
  const state = sql<'begun' | 'scheduled' | 'cancelled'>`case when ${price.cancelledAt} is not null then 'cancelled'
    when ${price.validFrom} > now() then 'scheduled' else 'begun' end`;
  const words = mentioning([setBy, sql`round(${price.price} / 1000.0, 3)`], query.search?.replace(',', '.'));
  const rows = await db
    .select({ id: price.id, price: price.price, from: price.validFrom, setBy, state, cursor: page.cursor })
    .from(price)
    .where(and(eq(price.productId, productId), eq(price.stationId, stationId), page.after, words))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}
