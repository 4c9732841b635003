import { hash } from 'node:crypto';
import { groupBy } from '@pumpside/domain/groups';
import type { Numbered } from './readRecords';
import { BadRow } from './Row';

export type Decide<Item, Change> = (item: Numbered<Item>) => 'added' | 'unchanged' | Change;

/** With it a row lays claim to what identifies it, so that no two rows of a file write one record. */
export type Claim = (row: number, keys: (string | null | undefined)[]) => void;

export function claims(): Claim {
  // As numbers of 52 bits, the keys of 200,000 rows take a third of the memory, and two are alike once in 20,000 such files.
  const rows = new Map<number, number>();
  return (row, keys) => {
    const digests = keys.flatMap(key => (key ? [parseInt(hash('sha1', key).slice(0, 13), 16)] : []));
    const earlier = digests.map(digest => rows.get(digest)).find(Boolean);
    if (earlier) throw new BadRow({ cause: 'repeated', value: String(earlier) });
    for (const digest of digests) rows.set(digest, row);
  };
}

export function lookupBy<Item>(items: Item[], keyOf: (item: Item) => string | null): (key: string | null | undefined) => Item[] {
  const groups = groupBy(items, keyOf);
  return key => (key && groups.get(key)) || [];
}

/** The record with what a row gives laid over it, or null if that changes nothing. */
export function overlaid<Fields extends object>(record: Fields, given: Partial<Fields>): Fields | null {
  const changes = Object.entries(given).filter(([name, value]) => value !== undefined && value !== record[name as keyof Fields]);
  return changes.length > 0 ? { ...record, ...Object.fromEntries(changes) } : null;
}
