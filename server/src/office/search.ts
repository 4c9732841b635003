import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { matching } from '../management/paging';

/** Searches columns that keep no folded copy, which suits a list of one station's size. */
export function searching(search: string | undefined, ...columns: SQLWrapper[]): SQL | undefined {
  const text = sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`;
  return matching(sql`lower(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g') collate "und-x-icu")`, search);
}
