import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { buildServer } from '@pumpside/server/buildServer';
import { connectDatabase } from '@pumpside/server/database/connect';
import { readSettings } from '@pumpside/server/settings';
import { dropDatabase, prepareDatabase } from '../../dev/database';
import { eventually } from '../eventually';

export const testDatabaseName = () => `pumpside_test_${randomUUID().slice(0, 8)}`;

/** The real server on a free loopback port. Unless `env` gives DATABASE_URL, it gets a migrated database of its own, which `close` drops. */
export async function startServer(env: Record<string, string> = {}, logStream?: { write(line: string): void }) {
  const name = testDatabaseName();
  const databaseUrl = env.DATABASE_URL ?? (await prepareDatabase(name));
  const settings = readSettings({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: '4', PORT: '0', LOG_LEVEL: 'error', ...env });
  const db = connectDatabase(databaseUrl, settings.DATABASE_POOL_SIZE);
  const app = await buildServer({ db, settings }, logStream);
  const working = new Set();
  app.addHook('preHandler', async request => void (request.routeOptions.config.access && working.add(request)));
  app.addHook('onSend', async request => void working.delete(request));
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
      // A request goes on after its connection is cut: first in the query that identifies its caller, and then in its handler.
      const isIdle = () => db.$client.idleCount === db.$client.totalCount && working.size === 0;
      await eventually(() => assert(isIdle(), 'The server is still working on a request.'));
      await db.$client.end();
      if (!env.DATABASE_URL) await dropDatabase(name);
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;
