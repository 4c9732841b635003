import type { NozzleRun } from '@pumpside/domain/forecourt/nozzle';
import type { ReviewItem } from '@pumpside/domain/forecourt/review';
import type { Reader, Transaction } from '@/shared/database/Database';

export const forecourtTables = `
  CREATE TABLE nozzle_run (id TEXT PRIMARY KEY, state TEXT NOT NULL, doc TEXT NOT NULL);
  CREATE INDEX nozzle_run_state ON nozzle_run (state);
  CREATE TABLE review_item (id TEXT PRIMARY KEY, shift_id TEXT, resolved INTEGER NOT NULL, doc TEXT NOT NULL);
  CREATE INDEX review_item_shift ON review_item (shift_id);
  CREATE INDEX review_item_resolved ON review_item (resolved)
`;

/** Runs hold the pumps' deliveries, which are kept for good. */
export const NozzleRunRepository = {
  async save(tx: Transaction, run: NozzleRun): Promise<void> {
    await tx.run('REPLACE INTO nozzle_run (id, state, doc) VALUES (?, ?, ?)', run.authorizationId, run.state, JSON.stringify(run));
  },

  async remove(tx: Transaction, authorizationId: string): Promise<void> {
    await tx.run('DELETE FROM nozzle_run WHERE id = ?', authorizationId);
  },

  find: (reader: Reader, authorizationId: string): Promise<NozzleRun | null> =>
    reader.doc('SELECT doc FROM nozzle_run WHERE id = ?', authorizationId),
  occupying: (reader: Reader): Promise<NozzleRun[]> =>
    reader.docs(`SELECT doc FROM nozzle_run WHERE state IN ('authorized', 'fueling', 'error')`),
};

export const ReviewRepository = {
  async save(tx: Transaction, item: ReviewItem): Promise<void> {
    const { id, shiftId, resolution } = item;
    await tx.run(
      'REPLACE INTO review_item (id, shift_id, resolved, doc) VALUES (?, ?, ?, ?)',
      id,
      shiftId,
      resolution ? 1 : 0,
      JSON.stringify(item)
    );
  },

  open: (reader: Reader): Promise<ReviewItem[]> => reader.docs('SELECT doc FROM review_item WHERE resolved = 0 ORDER BY rowid'),
  raisedIn: (reader: Reader, shiftId: string): Promise<ReviewItem[]> =>
    reader.docs('SELECT doc FROM review_item WHERE shift_id = ?', shiftId),
};
