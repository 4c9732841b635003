import type { CsvFile, Page, PageQuery } from '@pumpside/domain/api/endpoint';
import type { Instant } from '@pumpside/domain/fields';
import { boundsIn, type Period } from '@pumpside/domain/period';
import type { Queryable } from '../database/connect';
import { HttpError } from '../http/errors';
import { csvFile } from '../management/csv';
import { stationOf, type Manager } from '../management/records';

const MOST_EXPORTED = 50_000;

/** Days in one station's time zone. */
export interface StationPeriod extends Period {
  stationId: string;
  first: Instant;
  last: Instant;
  timeZone: string;
}

export async function stationPeriod(db: Queryable, manager: Manager, { from, to }: Period): Promise<StationPeriod> {
  const { id: stationId, timeZone } = await stationOf(db, manager);
  return { stationId, timeZone, from, to, ...boundsIn(timeZone, { from, to }) };
}

/** A whole list as a file. One that is too long is refused, never cut short. */
export async function exportPeriod<Item>(
  name: string,
  period: StationPeriod,
  read: (query: PageQuery) => Promise<Page<Item>>,
  columns: Record<string, (item: Item) => string | number | null>
): Promise<CsvFile> {
  const { items, next } = await read({ limit: MOST_EXPORTED });
  if (next) throw new HttpError(422, 'periodTooLong', 'That is too many rows for one file. Choose a shorter period.');
  const rows = items.map(item => Object.values(columns).map(cell => cell(item)));
  return csvFile(`${name}-${period.from}-${period.to}`, Object.keys(columns), rows);
}
