import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '@/shared/database/Database';

/**
 * A real SQLite database that outlives the tills opened on it, like a device's disk.
 * Opening it again kills the connection before: what that had not committed is lost, and its later calls fail.
 */
export function sqliteDisk(file = ':memory:') {
  const db = new Database(file);
  let current = 0;

  const disk = {
    /** For looking at rows. */
    db,
    /** Called before each statement. Throw from it to make the statement fail. */
    beforeStatement: (_sql: string) => {},
    kill() {
      current += 1;
      if (db.inTransaction) db.exec('ROLLBACK');
    },
    open(): SqlConnection {
      disk.kill();
      const mine = current;
      const checked = (sql: string) => {
        if (mine === current) disk.beforeStatement(sql);
        if (mine !== current) throw new Error('The connection is closed');
        return sql;
      };
      return {
        exec: async script => db.exec(checked(script)),
        run: async (sql, params) => db.run(checked(sql), params).changes,
        all: async (sql, params) => db.all(checked(sql), params) as never,
        close: async () => {
          if (mine === current) disk.kill();
        },
      };
    },
  };
  return disk;
}
