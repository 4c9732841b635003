import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  exec(script: string): Promise<void>;
  /** Resolves with the number of rows changed. */
  run(sql: string, params: SqlValue[]): Promise<number>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Reader {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, ...params: SqlValue[]): Promise<Row | null>;
  /** Parses the JSON in each row's `doc` column. */
  docs<Doc>(sql: string, ...params: SqlValue[]): Promise<Doc[]>;
  doc<Doc>(sql: string, ...params: SqlValue[]): Promise<Doc | null>;
}

export interface Transaction extends Reader {
  run(sql: string, ...params: SqlValue[]): Promise<number>;
  /** Runs once the transaction is stored and before the next one starts. This is where stores change. */
  onCommit(effect: () => void): void;
}

/** The database refused a statement, as it does when the disk is full. */
export class StorageFailure extends Error {
  constructor(cause: unknown) {
    super(`The till's database failed: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
    this.name = 'StorageFailure';
  }
}

function fail(cause: unknown): never {
  throw new StorageFailure(cause);
}

function readerOf(all: Reader['all']): Reader {
  const docs = async <Doc>(sql: string, ...params: SqlValue[]): Promise<Doc[]> =>
    (await all<{ doc: string }>(sql, ...params)).map(row => JSON.parse(row.doc) as Doc);
  return {
    all,
    docs,
    first: async <Row>(sql: string, ...params: SqlValue[]) => (await all<Row>(sql, ...params))[0] ?? null,
    doc: async <Doc>(sql: string, ...params: SqlValue[]) => (await docs<Doc>(sql, ...params))[0] ?? null,
  };
}

/**
 * The till's one connection, with every read and write behind one queue: on a shared connection, overlapping transactions
 * would commit or undo each other's rows. Work inside `read` or `write` must not call either again, nor wait for the network.
 */
export class Database {
  private readonly queue = new Mutex();
  private readonly reader: Reader;

  constructor(private readonly connection: SqlConnection) {
    this.reader = readerOf((sql, ...params) => connection.all<never>(sql, params).catch(fail));
  }

  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(() => work(this.reader));
  }

  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(async () => {
      const effects: (() => void)[] = [];
      // The work starts without waiting for SQLite's thread, so what it shows ahead of its first statement makes the next frame.
      const begun = this.connection.exec('BEGIN');
      begun.catch(() => undefined);
      const onceBegun = <Answer>(statement: () => Promise<Answer>): Promise<Answer> => begun.then(statement).catch(fail);
      let result: Result;
      try {
        result = await work({
          ...readerOf((sql, ...params) => onceBegun(() => this.connection.all(sql, params))),
          run: (sql, ...params) => onceBegun(() => this.connection.run(sql, params)),
          onCommit: effect => effects.push(effect),
        });
        await onceBegun(() => this.connection.exec('COMMIT'));
      } catch (error) {
        // SQLite has already rolled back after some errors, a full disk among them, and then refuses to do it again.
        await begun.finally(() => this.connection.exec('ROLLBACK')).catch(() => undefined);
        throw error;
      }
      for (const effect of effects) effect();
      return result;
    });
  }

  /** Runs the scripts that this database has not had yet. A script's place in the list is its version. */
  async migrate(scripts: readonly string[]): Promise<void> {
    await this.connection.exec('PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL').catch(fail);
    await this.write(async tx => {
      const version = (await tx.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
      if (version > scripts.length) throw new StorageFailure('it was written by a newer version of Pumpside');
      if (version < scripts.length)
        await this.connection.exec(`${scripts.slice(version).join(';')}; PRAGMA user_version = ${scripts.length}`).catch(fail);
    });
  }

  close(): Promise<void> {
    return this.queue.runExclusive(() => this.connection.close());
  }
}
