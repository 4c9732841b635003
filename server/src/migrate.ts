import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

/** Servers that start together take turns. The lock ends with the connection. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('pumpside migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: join(__dirname, '../migrations') });
  } finally {
    await client.end();
  }
}
