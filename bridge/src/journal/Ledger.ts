import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Journal } from './Journal';
import { recordSchemas, type Change, type RecordOf, type Table } from './records';

/** The journal starts again from a snapshot after this many entries, which bounds both its size and the time to start. */
export const ENTRIES_PER_SNAPSHOT = 2000;
/** Far more than can pass while a till still repeats a command. */
const OUTCOMES_KEPT = 2000;

const TABLES = Object.keys(recordSchemas) as Table[];
const entrySchema = z.array(z.tuple([z.enum(TABLES), z.string(), z.unknown()]));

/** Everything that the bridge must remember. Memory changes only after the journal has. */
export class Ledger {
  private readonly tables = new Map(TABLES.map(name => [name, new Map<string, unknown>()]));
  private readonly writing = new Mutex();
  private entries = 0;
  private closed = false;

  constructor(private readonly journal: Journal) {}

  async open(): Promise<void> {
    for (const entry of await this.journal.open()) {
      const changes = entrySchema.parse(entry).map(([table, key, value]) => [table, key, value && recordSchemas[table].parse(value)]);
      this.apply(changes as Change[]);
    }
  }

  table<Name extends Table>(name: Name): ReadonlyMap<string, RecordOf<Name>> {
    return this.tables.get(name) as Map<string, RecordOf<Name>>;
  }

  /** `decide` runs when no other write is under way, so what it reads still holds when its changes are stored. */
  commit(decide: () => Change[]): Promise<void> {
    return this.writing.runExclusive(async () => {
      if (this.closed) throw new Error('The bridge has stopped.');
      const changes = decide();
      if (changes.length === 0) return;
      if (this.entries >= ENTRIES_PER_SNAPSHOT) {
        await this.journal.restart([...this.tables].flatMap(([name, table]) => [...table].map(record => [name, ...record])));
        this.entries = 1;
      }
      await this.journal.append(changes);
      this.apply(changes);
    });
  }

  close(): Promise<void> {
    this.closed = true;
    return this.writing.runExclusive(() => this.journal.close());
  }

  private apply(changes: Change[]): void {
    this.entries += 1;
    for (const [name, key, value] of changes) {
      const table = this.table(name) as Map<string, unknown>;
      if (value === null) table.delete(key);
      else table.set(key, value);
      const [oldest = key] = table.keys();
      if (name === 'outcomes' && table.size > OUTCOMES_KEPT) table.delete(oldest);
    }
  }
}
