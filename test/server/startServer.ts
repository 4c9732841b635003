import { randomUUID } from 'node:crypto';
import { buildServer } from '@pumpside/server/buildServer';
import { connectDatabase } from '@pumpside/server/database/connect';
import { readSettings } from '@pumpside/server/settings';
import { dropDatabase, prepareDatabase } from '../../dev/database';

/** The real server on a free loopback port. Unless `env` gives DATABASE_URL, it gets a migrated database of its own, which `close` drops. */
export async function startServer(env: Record<string, string> = {}, logStream?: { write(line: string): void }) {
  const name = `pumpside_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = env.DATABASE_URL ?? (await prepareDatabase(name));
  const settings = readSettings({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: '4', PORT: '0', LOG_LEVEL: 'error', ...env });
  const db = connectDatabase(databaseUrl, settings.DATABASE_POOL_SIZE);
  const app = await buildServer({ db, settings }, logStream);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    app,
    db,
    url,
    databaseUrl,
    /** The rows of plain SQL. */
    query: async (text: string, ...values: unknown[]) => (await db.$client.query(text, values)).rows,
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await db.$client.end();
      if (!env.DATABASE_URL) await dropDatabase(name);
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;
