import { setInterval } from 'node:timers';
import { lt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { token } from './auth/schema';
import type { Database } from './database/connect';
import { hold } from './holds/schema';
import { throttle } from './throttle/schema';

const INTERVAL_MS = 5 * 60_000;

/** Only frees space: every reader already ignores what has run out. */
export async function deleteExpired(db: Database): Promise<void> {
  await db.delete(hold).where(lt(hold.expiresAt, sql`now()`));
  await db.delete(token).where(lt(token.expiresAt, sql`now()`));
  await db.delete(throttle).where(lt(throttle.resetsAt, sql`now()`));
}

export function sweepRegularly(app: FastifyInstance, db: Database): void {
  const timer = setInterval(
    () => deleteExpired(db).catch(() => app.log.warn('Expired holds and tokens could not be deleted')),
    INTERVAL_MS
  ).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
