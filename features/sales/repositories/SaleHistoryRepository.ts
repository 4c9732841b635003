import type { Instant } from '@pumpside/domain/fields';
import type { Sale, WriteOff } from '@pumpside/domain/sale/sale';
import type { SyncState } from '@/features/sync/repositories/OutboxRepository';
import type { Reader } from '@/shared/database/Database';

export interface SaleSummary extends Pick<Sale, 'id' | 'state' | 'total' | 'payMethod'> {
  receiptNumber: string;
  settledAt: Instant;
  firstLine: string | null;
  lineCount: number;
  writeOffKind: WriteOff['kind'] | null;
  returnCount: number;
  /** Its customer left a refund behind, and there is no slip yet for paying it out. */
  refundLeft: 0 | 1;
  syncState: SyncState;
}

/** A sale is synced once its voids and returns are too. The states sort from worst to best. */
const SUMMARY = `
  SELECT id, receipt_no AS receiptNumber, settled_at AS settledAt, doc ->> 'state' AS state,
         doc ->> 'settlement' = 'refundUnclaimed'
           AND NOT EXISTS (SELECT 1 FROM receipt WHERE subject_id = sale.id AND kind = 'cashMovement') AS refundLeft,
         doc ->> 'total' AS total, doc ->> 'payMethod' AS payMethod, doc ->> '$.writeOff.kind' AS writeOffKind,
         doc ->> '$.lines[0].name' AS firstLine, json_array_length(doc, '$.lines') AS lineCount,
         (SELECT count(*) FROM correction WHERE sale_id = sale.id AND kind = 'return') AS returnCount,
         (SELECT coalesce(min(outbox.state), 'synced') FROM outbox INDEXED BY outbox_subject WHERE subject_id = sale.id) AS syncState
  FROM sale`;

export const SaleHistoryRepository = {
  newestIn: (reader: Reader, shiftId: string, limit: number): Promise<SaleSummary[]> =>
    reader.all(`${SUMMARY} WHERE shift_id = ? AND receipt_counter IS NOT NULL ORDER BY receipt_counter DESC LIMIT ?`, shiftId, limit),

  /** Numbers that end in `exact` come first. The inner query reads only the index of numbers. */
  withNumberLike(reader: Reader, part: string, exact: string, limit: number): Promise<SaleSummary[]> {
    const order = 'ORDER BY instr(receipt_no, ?2) > 0 DESC, receipt_no DESC';
    const found = `SELECT rowid FROM sale WHERE instr(receipt_no, ?1) OR instr(receipt_no, ?2) ${order} LIMIT ?3`;
    return reader.all(`${SUMMARY} WHERE rowid IN (${found}) ${order}`, part, exact, limit);
  },

  /** Null until the sale is settled. */
  summary: (reader: Reader, saleId: string): Promise<SaleSummary | null> =>
    reader.first(`${SUMMARY} WHERE id = ? AND receipt_no IS NOT NULL`, saleId),

  /** Why the server refused the sale, or a void or return of it. */
  async failure(reader: Reader, saleId: string): Promise<string | null> {
    const sql = `SELECT last_error AS error FROM outbox WHERE subject_id = ? AND state = 'failed' ORDER BY seq`;
    return (await reader.first<{ error: string }>(sql, saleId))?.error ?? null;
  },

  settledIn: (reader: Reader, shiftId: string): Promise<Sale[]> =>
    reader.docs('SELECT doc FROM sale WHERE shift_id = ? AND receipt_counter IS NOT NULL ORDER BY receipt_counter', shiftId),
};
