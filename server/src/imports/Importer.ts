import type { ImportPreview } from '@pumpside/domain/api/imports';
import { sumBy } from '@pumpside/domain/money';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable, Transaction } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Decide } from './matching';
import type { Row } from './Row';

/** What is particular to importing one kind of record. Each pass over a file gets a new one. */
export interface Importer<Item, Change> {
  understand(row: Row): Item;
  show(item: Item): Omit<ImportPreview['firstRows'][number], 'row'>;
  /** Reads the records that a batch may match, and gives a function that decides on each of its rows in turn. */
  load(db: Queryable, items: Item[]): Promise<Decide<Item, Change>>;
  write(tx: Transaction, added: Item[], changes: Change[]): Promise<void>;
}

/** Leaves out what this transaction has added, so that an import decides exactly as its preview did. */
export const storedBefore = (createdAt: SQLWrapper): SQL => sql`${createdAt} < now()`;

export const importCrossed = (): HttpError =>
  new HttpError(409, 'importCrossed', 'Someone else was changing the same records. Nothing was imported.');

/** Records are written back whole, so an edit since they were read would be undone. Versions only rise, and their sum gives one away. */
export async function checkUnedited(
  changes: { known: { id: string; version: number } }[],
  lock: (ids: string[]) => PromiseLike<{ version: number }[]>
): Promise<void> {
  if (changes.length === 0) return;
  const locked = await lock(changes.map(({ known }) => known.id));
  if (sumBy(locked, ({ version }) => version) !== sumBy(changes, ({ known }) => known.version)) throw importCrossed();
}
