import type { Endpoint } from '@pumpside/domain/api/endpoint';
import type { Station } from '@pumpside/domain/catalogue';
import type { Actor } from '@pumpside/domain/staff';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../database/connect';
import { editConflict, HttpError, notFound } from '../http/errors';
import { station } from '../stations/schema';

/** An administrator at work for their station. */
export interface Manager {
  stationId: string;
  actor: Actor;
}

export type BodyOf<Route extends Endpoint> = z.output<Route['body']>;
export type QueryOf<Route extends Endpoint> = z.output<Route['query']>;

/** Like `inArray`, with the whole list in one parameter. */
export const among = (column: SQLWrapper, values: readonly string[]): SQL => sql`${column} = any(${sql.param(values)})`;

export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

export async function stationOf(db: Queryable, { stationId }: Manager): Promise<Station> {
  return found(await db.select().from(station).where(eq(station.id, stationId)));
}

/** Call it on a record that is locked. */
export function checkVersion(record: { version: number }, seen: number): void {
  if (record.version !== seen) throw editConflict();
}

/** The name of the station that owns a record, or null if it is the manager's own. */
export const ownedBy = (ownerId: SQLWrapper, { stationId }: Manager): SQL<string | null> =>
  sql`(select owner.name from station as owner where owner.id = ${ownerId} and owner.id <> ${stationId})`;

export function checkOwner({ ownedBy: station }: { ownedBy: string | null }): void {
  if (station !== null) throw new HttpError(403, 'ownedElsewhere', `This belongs to ${station}.`, { station });
}
