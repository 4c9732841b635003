import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { editConflict, notFound } from '../http/errors';
import type { Queryable } from './connect';

/** Saves an edit only if the record is still at the version that its editor saw, and resolves with the saved row. */
export async function updateVersioned<Table extends PgTable & { version: PgColumn }>(
  db: Queryable,
  table: Table,
  { where, version, set }: { where: SQL | undefined; version: number; set: PgUpdateSetSource<Table> }
): Promise<Table['$inferSelect']> {
  const [saved] = await db
    .update(table as PgTable)
    .set({ ...set, version: sql`${table.version} + 1` })
    .where(and(where, eq(table.version, version)))
    .returning();
  if (saved) return saved;
  if ((await db.$count(table, where)) === 0) throw notFound();
  throw editConflict();
}
