import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './connect';

/** Updates any number of rows in one statement, and raises their edit versions. Every row must give the columns that the first one does. */
export async function updateMany<Table extends PgTable>(
  db: Queryable,
  table: Table,
  identifiedBy: (keyof Table['$inferSelect'] & string)[],
  rows: readonly Partial<Table['$inferSelect']>[]
): Promise<void> {
  if (!rows[0]) return;
  const columns = getTableColumns(table as PgTable);
  const keys = Object.keys(rows[0]);
  const pair = (key: string): string => `"${toSnakeCase(key)}" = given."${key}"`;
  const assignments = [
    ...keys.filter(key => !identifiedBy.includes(key)).map(pair),
    ...('version' in columns ? ['version = version + 1'] : []),
  ];
  await db.$client.query(
    `update "${getTableName(table)}" as target set ${assignments.join()}
     from json_to_recordset($1) as given (${keys.map(key => `"${key}" ${columns[key]?.getSQLType()}`).join()})
     where ${identifiedBy.map(key => `target.${pair(key)}`).join(' and ')}`,
    [JSON.stringify(rows)]
  );
}
