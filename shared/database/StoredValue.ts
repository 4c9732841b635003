import type { Reader, Transaction } from './Database';

export const storedValueTable = 'CREATE TABLE stored_value (key TEXT PRIMARY KEY, doc TEXT NOT NULL) WITHOUT ROWID';

/** One small named value in the till's database, such as a setting or a cursor. Lists get tables of their own. */
export class StoredValue<Value> {
  constructor(
    private readonly key: string,
    private readonly initial: Value
  ) {}

  async get(reader: Reader): Promise<Value> {
    return (await reader.doc<Value>('SELECT doc FROM stored_value WHERE key = ?', this.key)) ?? this.initial;
  }

  async set(tx: Transaction, value: Value): Promise<void> {
    await tx.run('REPLACE INTO stored_value (key, doc) VALUES (?, ?)', this.key, JSON.stringify(value));
  }

  async update(tx: Transaction, change: (value: Value) => Value): Promise<Value> {
    const value = change(await this.get(tx));
    await this.set(tx, value);
    return value;
  }
}
