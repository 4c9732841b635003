import type { Instant } from '@pumpside/domain/fields';
import type { Transaction } from '@/shared/database/Database';

export const RetentionRepository = {
  /**
   * Deletes up to `limit` sales, with their receipts, corrections and outbox items, of which the server has had everything since
   * before `cutoff`. Sales of the open shift stay, since its report adds them up. Resolves with how many went.
   */
  async pruneSales(tx: Transaction, cutoff: Instant, openShiftId: string | null, limit: number): Promise<number> {
    const old = await tx.all<{ id: string }>(
      `SELECT sale.id FROM outbox INDEXED BY outbox_synced JOIN sale ON sale.id = outbox.subject_id
       WHERE outbox.state = 'synced' AND synced_at < ?1 AND entity = 'sale' AND sale.shift_id IS NOT ?2
         AND NOT EXISTS (SELECT 1 FROM outbox AS later WHERE later.subject_id = sale.id AND (later.synced_at IS NULL OR later.synced_at >= ?1))
         AND NOT EXISTS (SELECT 1 FROM correction WHERE sale_id = sale.id AND correction.shift_id IS ?2)
       LIMIT ?3`,
      cutoff,
      openShiftId,
      limit
    );
    if (old.length === 0) return 0;
    const ids = JSON.stringify(old.map(({ id }) => id));
    for (const [table, column] of Object.entries({ outbox: 'subject_id', receipt: 'subject_id', correction: 'sale_id', sale: 'id' })) {
      await tx.run(`DELETE FROM ${table} WHERE ${column} IN (SELECT value FROM json_each(?))`, ids);
    }
    return old.length;
  },
};
