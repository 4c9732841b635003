import { eq } from 'drizzle-orm';
import { stringify } from 'safe-stable-stringify';
import { digestOf } from '../auth/secrets';
import { transaction, type Database, type Transaction } from '../database/connect';
import { only } from '../database/statement';
import { HttpError } from '../http/errors';
import { appliedRequest } from './schema';

/**
 * Does the work in a transaction, unless a request with this id has been applied: a repeat gets the first outcome.
 * `request` holds everything that the work depends on, so that the id cannot stand for two different things.
 */
export function applyOnce<Outcome>(
  db: Database,
  { stationId }: { stationId: string },
  request: { id: string; [part: string]: unknown },
  work: (tx: Transaction) => Promise<Outcome>
): Promise<Outcome> {
  const hash = digestOf(stringify([stationId, request]));
  const thisRequest = eq(appliedRequest.id, request.id);
  return transaction(db, async tx => {
    // This waits for a first try that is still running.
    const { rowCount } = await tx.insert(appliedRequest).values({ id: request.id, hash }).onConflictDoNothing();
    if (rowCount === 0) {
      const earlier = only(await tx.select().from(appliedRequest).where(thisRequest));
      if (earlier.hash !== hash) throw new HttpError(409, 'alreadyApplied', 'An earlier try was saved with other values.');
      return earlier.outcome?.value as Outcome;
    }
    const value = await work(tx);
    await tx.update(appliedRequest).set({ outcome: { value } }).where(thisRequest);
    return value;
  });
}
