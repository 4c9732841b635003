import { openDatabaseAsync, type SQLiteExecuteAsyncResult, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/shared/database/Database';

const KEPT_STATEMENTS = 200;

/** Finalizing repeats the error of the statement's last run, which its caller has already had. */
const discard = (statement: SQLiteStatement | undefined): void => void statement?.finalizeAsync().catch(() => undefined);

/** Statements stay prepared, so a write is one trip to SQLite's thread and not three. This way also keeps a constraint's message. */
export async function openSqlite(): Promise<SqlConnection> {
  const db = await openDatabaseAsync('pumpside.db');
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
    const statement = kept ?? (await db.prepareAsync(sql));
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
    exec: script => db.execAsync(script),
    run: (sql, params) => execute(sql, params, async cursor => cursor.changes),
    all: <Row>(sql: string, params: SqlValue[]) => execute<Row, Row[]>(sql, params, cursor => cursor.getAllAsync()),
    close: () => db.closeAsync(),
  };
}
