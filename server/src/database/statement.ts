import type { QueryResultRow } from 'pg';
import type { Queryable } from './connect';

export type Statement<Params, Row> = (db: Queryable, params: Params) => Promise<Row[]>;

/** SQL on a hot path, with parameters written as `$name`. Each connection prepares it once, unless its name is empty. */
export function statement<Params extends object, Row extends QueryResultRow = never>(name: string, source: string): Statement<Params, Row> {
  const keys = [...new Set(source.match(/(?<=\$)[a-z]+/gi))];
  const text = source.replace(/\$([a-z]+)/gi, (_, key: string) => `$${keys.indexOf(key) + 1}`);
  return async (db, params) => (await db.$client.query<Row>({ name, text, values: keys.map(key => params[key as keyof Params]) })).rows;
}

/** The row of a query that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query gave no row');
  return row;
}
