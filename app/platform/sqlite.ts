import { openDatabaseAsync, type SQLiteExecuteAsyncResult, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/shared/database/Database';

const KEPT_STATEMENTS = 200;

/**
 * The till's connection is the only one, so it keeps its lock and its journal file between commits. A write-ahead log would
 * write a full pull twice and be read through at every start. The cache holds the catalogue's indexes.
 */
const FILE_SETTINGS = `PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 16384; PRAGMA journal_mode = PERSIST;
  PRAGMA journal_size_limit = 16777216; PRAGMA cache_size = -32768; PRAGMA temp_store = MEMORY`;

/** Finalizing repeats the error of the statement's last run, which its caller has already had. */
const discard = (statement: SQLiteStatement | undefined): void => void statement?.finalizeAsync().catch(() => undefined);

/** Statements stay prepared, so a write is one trip to SQLite's thread and not three. This way also keeps a constraint's message. */
export function openSqlite(): SqlConnection {
  // Statements wait for this, so that the till can be wired while SQLite starts.
  const opening = openDatabaseAsync('pumpside.db').then(db => db.execAsync(FILE_SETTINGS).then(() => db));
  // Least recently used first.
  const idle = new Map<string, SQLiteStatement>();

  async function execute<Row, Result>(
    sql: string,
    params: SqlValue[],
    read: (cursor: SQLiteExecuteAsyncResult<Row>) => Promise<Result>
  ): Promise<Result> {
    // A statement has one cursor, so it leaves the map while it is in use.
    const kept = idle.get(sql);
    idle.delete(sql);
    const statement = kept ?? (await (await opening).prepareAsync(sql));
    try {
      const result = await read(await statement.executeAsync<Row>(params));
      keep(sql, statement);
      return result;
    } catch (error) {
      discard(statement);
      throw error;
    }
  }

  function keep(sql: string, statement: SQLiteStatement): void {
    discard(idle.get(sql));
    idle.set(sql, statement);
    if (idle.size <= KEPT_STATEMENTS) return;
    const [oldest = sql] = idle.keys();
    discard(idle.get(oldest));
    idle.delete(oldest);
  }

  return {
    exec: async script => (await opening).execAsync(script),
    run: (sql, params) => execute(sql, params, async cursor => cursor.changes),
    all: <Row>(sql: string, params: SqlValue[]) => execute<Row, Row[]>(sql, params, cursor => cursor.getAllAsync()),
    close: async () => (await opening).closeAsync(),
  };
}
