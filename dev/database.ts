import { userInfo } from 'node:os';
import { migrateDatabase } from '@pumpside/server/migrate';
import { Client, escapeIdentifier } from 'pg';

/** The PostgreSQL that development and tests use. They make their own databases beside the one that it names. */
const postgresUrl = (): string =>
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

async function onPostgres(work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: postgresUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot use PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL.`, { cause });
  });
  await work(client).finally(() => client.end());
}

/** Creates the database if it is missing, and resolves with its address. */
export async function createDatabase(name: string, template: string = 'template0'): Promise<string> {
  await onPostgres(async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(`create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)} encoding 'UTF8'`);
  });
  const url = new URL(postgresUrl());
  url.pathname = name;
  return url.href;
}

/** Creates the database if it is missing, migrates it, and resolves with its address. */
export async function prepareDatabase(name: string, template?: string): Promise<string> {
  const url = await createDatabase(name, template);
  await migrateDatabase(url);
  return url;
}

export function dropDatabase(name: string): Promise<void> {
  return onPostgres(client => client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`));
}
