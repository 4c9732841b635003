import type { Page, PageQuery } from '@pumpside/domain/api/endpoint';
import { searchKey } from '@pumpside/domain/codes';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const PAGE_SIZE = 50;

/** For a query that serves both a list and a single record. */
export const NO_CURSOR = sql<string>`''`;

interface Keyset {
  /** Select it as `cursor`. */
  cursor: SQL<string>;
  /** Add it to the conditions. */
  after: SQL | undefined;
  order: SQL[];
  limit: number;
  pageOf<Row extends { cursor: string }>(rows: Row[]): Page<Omit<Row, 'cursor'>>;
}

/** The parts of a query that reads one page, as quickly at the end of a list as at its start. Together the keys are unique, and none is null. */
export function keyset(keys: SQLWrapper[], { after, limit = PAGE_SIZE }: PageQuery, direction: 'asc' | 'desc' = 'asc'): Keyset {
  const list = (items: SQLWrapper[]): SQL => sql.join(items, sql`, `);
  const last = after?.split('.').map(part => Buffer.from(part, 'hex').toString());
  const past = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    cursor: sql`concat_ws('.', ${list(keys.map(key => sql`encode(convert_to((${key})::text, 'UTF8'), 'hex')`))})`,
    after: last && sql`(${list(keys)}) ${past} (${list(keys.map((_, index) => sql`${last[index] ?? null}`))})`,
    order: keys.map(key => (direction === 'asc' ? asc(key) : desc(key))),
    limit: limit + 1,
    pageOf: rows => ({
      items: rows.slice(0, limit).map(({ cursor, ...item }) => item),
      next: rows.length > limit ? (rows[limit - 1]?.cursor ?? null) : null,
    }),
  };
}

/** Keeps LIKE from reading anything in the text as a wildcard. */
export const literally = (text: string): string => text.replace(/[\\%_]/g, '\\$&');

/**
 * Every word of the search is in the text, which is folded as `searchKey` does it.
 * A word of one or two letters must begin a word, since a trigram index can find it nowhere else.
 */
export function matching(foldedText: SQLWrapper, search: string = ''): SQL | undefined {
  const conditions = (searchKey(search).match(/\S+/g) ?? []).map(word => {
    const rest = `${literally(word)}%`;
    return word.length > 2 ? sql`${foldedText} like ${`%${rest}`}` : sql`(${foldedText} like ${rest} or ${foldedText} like ${`% ${rest}`})`;
  });
  return and(...conditions);
}

/** Every word of the search is in one of the columns, whatever its case or accents. No index helps, so it suits a short list. */
export function mentioning(columns: SQLWrapper[], search: string = ''): SQL | undefined {
  const text = sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`;
  const folded = sql`lower(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g') collate "und-x-icu")`;
  return and(...(searchKey(search).match(/\S+/g) ?? []).map(word => sql`strpos(${folded}, ${word}) > 0`));
}
