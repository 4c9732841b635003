import type { AccountEntry } from '@pumpside/domain/api/accounts';
import type { listPoints } from '@pumpside/domain/api/customers';
import type { Page, PageQuery, ReplyOf } from '@pumpside/domain/api/endpoint';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { product } from '../catalogue/schema';
import type { Queryable } from '../database/connect';
import { accountEntry, pointsEntry } from '../ledgers/schema';
import { keyset, mentioning, NO_CURSOR } from '../management/paging';
import { station } from '../stations/schema';

function sourceFields({ revision, at, receiptNumber, note, actor }: typeof pointsEntry | typeof accountEntry) {
  return { id: revision, at, station: station.name, receiptNumber, note, by: sql<string | null>`${actor} ->> 'name'` };
}

export async function readPointsEntries(db: Queryable, customerId: string, query: PageQuery): Promise<ReplyOf<typeof listPoints>> {
  const { kind, points, receiptNumber, note } = pointsEntry;
  const page = keyset([pointsEntry.revision], query, 'desc');
  const rows = await db
    .select({ ...sourceFields(pointsEntry), kind, points, cursor: page.cursor })
    .from(pointsEntry)
    .leftJoin(station, eq(station.id, pointsEntry.stationId))
    .where(and(eq(pointsEntry.customerId, customerId), page.after, mentioning([receiptNumber, note, station.name], query.search)))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}

export function selectAccountEntries(db: Queryable, accountId: string, where: SQL | undefined, cursor: SQL<string> = NO_CURSOR) {
  const { kind, amount, volume, plate, odometer } = accountEntry;
  return db
    .select({ ...sourceFields(accountEntry), kind, amount, volume, plate, odometer, product: product.name, cursor })
    .from(accountEntry)
    .leftJoin(station, eq(station.id, accountEntry.stationId))
    .leftJoin(product, eq(product.id, accountEntry.productId))
    .where(and(eq(accountEntry.accountId, accountId), where));
}

export async function readAccountEntries(db: Queryable, accountId: string, query: PageQuery): Promise<Page<AccountEntry>> {
  const page = keyset([accountEntry.revision], query, 'desc');
  const words = mentioning([accountEntry.plate, accountEntry.receiptNumber, accountEntry.note], query.search);
  const rows = await selectAccountEntries(db, accountId, and(page.after, words), page.cursor)
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}
