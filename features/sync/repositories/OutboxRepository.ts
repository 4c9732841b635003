import type { OutboxEntity, OutboxItem, OutboxRecord, Received } from '@pumpside/domain/api/outbox';
import type { Instant } from '@pumpside/domain/fields';
import type { Reader, SqlValue, Transaction } from '@/shared/database/Database';

export type SyncState = 'pending' | 'synced' | 'failed';

export interface QueuedItem {
  item: OutboxItem;
  /** The id of the sale, shift or other record that the item is about. */
  subjectId: string;
  state: SyncState;
  /** The server has answered for it, so it holds the item as accepted or disputed. */
  onServer: boolean;
  /** Refusals so far. Lost connections do not count. */
  attempts: number;
  lastError: string | null;
}

export interface OutboxCounts {
  pending: number;
  failed: number;
}

type Row = Omit<OutboxItem, 'payload'> & Omit<QueuedItem, 'item' | 'onServer'> & { payload: string; onServer: number };

async function select(reader: Reader, rest: string, ...params: SqlValue[]): Promise<QueuedItem[]> {
  const rows = await reader.all<Row>(
    `SELECT id, version, seq, depends_on AS dependsOn, created_at AS createdAt, entity, payload,
            subject_id AS subjectId, state, on_server AS onServer, attempts, last_error AS lastError
     FROM outbox ${rest}`,
    ...params
  );
  return rows.map(({ subjectId, state, onServer, attempts, lastError, payload, ...envelope }) => ({
    item: { ...envelope, payload: JSON.parse(payload) } as OutboxItem,
    subjectId,
    state,
    onServer: onServer === 1,
    attempts,
    lastError,
  }));
}

export const OutboxRepository = {
  async add(
    tx: Transaction,
    item: OutboxRecord & { id: string; subjectId: string; dependsOn: string | null; createdAt: Instant }
  ): Promise<void> {
    await tx.run(
      'INSERT INTO outbox (id, entity, version, subject_id, depends_on, created_at, payload) VALUES (?, ?, 1, ?, ?, ?, ?)',
      item.id,
      item.entity,
      item.subjectId,
      item.dependsOn,
      item.createdAt,
      JSON.stringify(item.payload)
    );
  },

  async find(reader: Reader, id: string): Promise<QueuedItem | null> {
    return (await select(reader, 'WHERE id = ?', id))[0] ?? null;
  },

  async latestAbout(reader: Reader, entity: OutboxEntity, subjectId: string): Promise<QueuedItem | null> {
    return (await select(reader, 'WHERE subject_id = ? AND entity = ? ORDER BY seq DESC LIMIT 1', subjectId, entity))[0] ?? null;
  },

  async isDecided(reader: Reader, { item, subjectId }: QueuedItem): Promise<boolean> {
    const decision = `SELECT 1 FROM outbox WHERE subject_id = ? AND entity IN ('void', 'lossAcceptance') AND depends_on = ?`;
    return (await reader.first(decision, subjectId, item.id)) !== null;
  },

  /** Oldest first. */
  inState(reader: Reader, state: SyncState, afterSeq: number, limit: number): Promise<QueuedItem[]> {
    return select(reader, 'WHERE state = ? AND seq > ? ORDER BY seq LIMIT ?', state, afterSeq, limit);
  },

  async counts(reader: Reader): Promise<OutboxCounts> {
    const counts = await reader.first<OutboxCounts>(
      `SELECT (SELECT count(*) FROM outbox WHERE state = 'pending') AS pending, (SELECT count(*) FROM outbox WHERE state = 'failed') AS failed`
    );
    return { pending: counts?.pending ?? 0, failed: counts?.failed ?? 0 };
  },

  async markSynced(tx: Transaction, ids: readonly string[]): Promise<void> {
    await tx.run(`UPDATE outbox SET state = 'synced', on_server = 1 WHERE id IN (SELECT value FROM json_each(?))`, JSON.stringify(ids));
  },

  async markRefused(tx: Transaction, id: string, error: string, maxAttempts: number): Promise<void> {
    await tx.run(
      `UPDATE outbox SET on_server = 1, last_error = ?, attempts = attempts + 1, state = iif(attempts + 1 >= ?, 'failed', state)
       WHERE id = ? AND state = 'pending'`,
      error,
      maxAttempts,
      id
    );
  },

  async noteError(tx: Transaction, id: string, error: string): Promise<void> {
    await tx.run('UPDATE outbox SET last_error = ? WHERE id = ?', error, id);
  },

  /** Its attempts stand, so one more refusal fails it again. */
  async reopen(tx: Transaction, id: string): Promise<void> {
    await tx.run(`UPDATE outbox SET state = 'pending' WHERE id = ? AND state = 'failed'`, id);
  },

  /** Queues again what a restored server lacks, and what it may hold only as the dispute that came before an acceptance. */
  async requeueMissing(tx: Transaction, runs: Received['runs']): Promise<void> {
    await tx.run(`UPDATE outbox SET state = 'pending', synced_at = NULL WHERE state = 'synced' AND attempts > 0`);
    await tx.run(
      `UPDATE outbox SET state = 'pending', on_server = 0, attempts = 0, last_error = NULL, synced_at = NULL
       WHERE on_server AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE seq BETWEEN value ->> 'from' AND value ->> 'to')`,
      JSON.stringify(runs)
    );
  },

  /** Dates what has been synced by the server's clock, so that a wrong one on the till can never age an item. */
  async dateSynced(tx: Transaction, serverTime: Instant): Promise<void> {
    await tx.run(`UPDATE outbox INDEXED BY outbox_synced SET synced_at = ? WHERE state = 'synced' AND synced_at IS NULL`, serverTime);
  },
};
