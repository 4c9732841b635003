import { existsSync } from 'node:fs';
import { connectDatabase } from './database/connect';
import { databaseErrorOf } from './database/errors';
import type { ServerDeps } from './http/routes';
import { migrateDatabase } from './migrate';
import { readSettings } from './settings';

/** Runs a program on a migrated database, with its settings from the environment and `.env`. A failure is one line and exit code 1. */
export async function runCommand(command: (deps: ServerDeps) => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    const settings = readSettings(process.env);
    await migrateDatabase(settings.DATABASE_URL).catch((cause: NodeJS.ErrnoException) => {
      throw new Error(`Cannot use the database in DATABASE_URL: ${(databaseErrorOf(cause) ?? cause).message || cause.code}`);
    });
    const db = connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
    await command({ db, settings }).finally(() => db.$client.end());
  } catch (error) {
    process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`);
    process.exitCode = 1;
  }
}
