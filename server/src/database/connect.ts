import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, types, type PoolClient } from 'pg';

type Drizzle<Client> = Omit<NodePgDatabase, 'transaction'> & { $client: Client };
export type Database = Drizzle<Pool>;
export type Transaction = Drizzle<PoolClient>;
export type Queryable = Drizzle<Pool | PoolClient>;

const casing = 'snake_case';

// Every bigint here is a count or whole cents, far below 2^53.
types.setTypeParser(types.builtins.INT8, Number);

/** Close it with `db.$client.end()`. */
export function connectDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    application_name: 'pumpside',
    connectionTimeoutMillis: 10_000,
    // A connection keeps its prepared statements, so it is worth keeping between sales.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that vanishes in mid-transaction must not keep its row locks.
    idle_in_transaction_session_timeout: 60_000,
    // Compiling takes longer than any query here runs.
    options: '-c jit=off -c TimeZone=UTC',
  });
  // A cut connection fails its queries and leaves the pool. Without a listener it would also end the process.
  const survive = (): void => undefined;
  pool.on('error', survive).on('connect', client => client.on('error', survive));
  return drizzle(pool, { casing });
}

/** Unlike drizzle's own, it returns the connection when BEGIN fails, and lets prepared statements run on it. */
export async function transaction<Result>(db: Database, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  const client = await db.$client.connect();
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(drizzle(client, { casing }));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
