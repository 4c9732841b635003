import { DatabaseError } from 'pg';

/** drizzle wraps the driver's error in one that quotes the SQL and its parameters. */
export function databaseErrorOf(error: unknown): DatabaseError | null {
  if (error instanceof DatabaseError) return error;
  return error instanceof Error ? databaseErrorOf(error.cause) : null;
}

/** The name of the unique constraint that a write ran into, or null if it failed for another reason. */
export function violatedUnique(error: unknown): string | null {
  const cause = databaseErrorOf(error);
  return cause?.code === '23505' ? (cause.constraint ?? null) : null;
}

/** A value that passed its schema and that PostgreSQL still cannot hold, such as the year 0. */
export const isUnstorable = (error: unknown): boolean => databaseErrorOf(error)?.code?.startsWith('22') ?? false;

export const isDeadlock = (error: unknown): boolean => databaseErrorOf(error)?.code === '40P01';
