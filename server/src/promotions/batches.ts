import type { CouponBatch, createBatch, updateBatch } from '@pumpside/domain/api/coupons';
import type { CsvFile, Page, PageQuery } from '@pumpside/domain/api/endpoint';
import { decimalText } from '@pumpside/domain/decimal';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { product } from '../catalogue/schema';
import type { Queryable, Transaction } from '../database/connect';
import { insertMany } from '../database/insertMany';
import { updateVersioned } from '../database/updateVersioned';
import { csvFile, csvTime } from '../management/csv';
import { keyset, mentioning, NO_CURSOR } from '../management/paging';
import { checkOwner, found, ownedBy, stationOf, type BodyOf, type Manager } from '../management/records';
import { newCouponCode, offerFields, told, withProduct } from './coupons';
import { coupon, couponBatch } from './schema';

/** A batch's codes all have the same terms, so its first speaks for them. */
function selectBatches(db: Queryable, manager: Manager, cursor: SQL<string> = NO_CURSOR) {
  const { id, name, size, version } = couponBatch;
  const used = sql<number>`(select count(*) from coupon as spent where spent.batch_id = ${id} and spent.used_at is not null)`;
  return db
    .select({ id, name, size, used, version, ownedBy: ownedBy(couponBatch.stationId, manager), ...offerFields, cursor })
    .from(couponBatch)
    .innerJoin(coupon, eq(coupon.code, sql`(select min(code) from coupon as member where member.batch_id = ${id})`))
    .leftJoin(product, eq(product.id, coupon.productId));
}

export async function readBatches(db: Queryable, manager: Manager, query: PageQuery): Promise<Page<CouponBatch>> {
  const page = keyset([couponBatch.createdAt, couponBatch.id], query, 'desc');
  const rows = await selectBatches(db, manager, page.cursor)
    .where(and(page.after, mentioning([couponBatch.name], query.search)))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}

export async function readBatch(db: Queryable, manager: Manager, id: string): Promise<CouponBatch> {
  return found(await selectBatches(db, manager).where(eq(couponBatch.id, id)));
}

export async function issueBatch(tx: Transaction, manager: Manager, { terms, ...batch }: BodyOf<typeof createBatch>): Promise<void> {
  const { stationId } = manager;
  const offer = await withProduct(tx, terms);
  await tx.insert(couponBatch).values({ ...batch, stationId });
  const coupons = Array.from({ length: batch.size }, () => ({
    ...terms,
    code: newCouponCode(),
    stationId,
    batchId: batch.id,
    singleUse: true,
  }));
  await insertMany(tx, coupon, coupons);
  await audit(tx, manager, 'couponBatch.created', batch, { ...told(offer), size: batch.size });
}

export async function editBatch(
  tx: Transaction,
  manager: Manager,
  id: string,
  { version, name, terms }: BodyOf<typeof updateBatch>
): Promise<void> {
  const before = await readBatch(tx, manager, id);
  checkOwner(before);
  const offer = await withProduct(tx, terms);
  await updateVersioned(tx, couponBatch, { where: eq(couponBatch.id, id), version, set: { name } });
  await tx.update(coupon).set(terms).where(eq(coupon.batchId, id));
  const changes = changesBetween({ name: before.name, ...told(before) }, { name, ...told(offer) });
  await audit(tx, manager, 'couponBatch.changed', { id, name }, changes);
}

/** Codes are as good as money, so only the station that issued them can read them out. */
export async function readCodes(db: Queryable, batch: CouponBatch): Promise<{ code: string; usedAt: string | null }[]> {
  checkOwner(batch);
  return db.select({ code: coupon.code, usedAt: coupon.usedAt }).from(coupon).where(eq(coupon.batchId, batch.id)).orderBy(coupon.code);
}

export async function batchFile(db: Queryable, manager: Manager, batch: CouponBatch): Promise<CsvFile> {
  const { timeZone } = await stationOf(db, manager);
  const local = (at: string): string => csvTime(timeZone, at);
  const { kind, value, minTotal, validFrom, validTo } = batch.terms;
  const title = { percent: 'Percent off', fixed: 'Amount off', productFree: 'Free quantity' }[kind];
  const terms = [
    decimalText(value, kind === 'percent' ? 3 : 2),
    batch.product?.name ?? null,
    decimalText(minTotal, 2),
    local(validFrom),
    local(validTo),
  ];
  const rows = (await readCodes(db, batch)).map(({ code, usedAt }) => [code, ...terms, usedAt && local(usedAt)]);
  return csvFile(batch.name, ['Code', title, 'Product', 'Minimum total', 'Valid from', 'Valid to', 'Used'], rows);
}
