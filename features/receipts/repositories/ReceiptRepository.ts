import type { Instant } from '@pumpside/domain/fields';
import type { Receipt } from '@pumpside/domain/receipts/receipt';
import type { Reader, Transaction } from '@/shared/database/Database';

export const receiptTable = `
  CREATE TABLE receipt (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    subject_id TEXT NOT NULL,
    at TEXT NOT NULL,
    printed INTEGER NOT NULL DEFAULT 0,
    doc TEXT NOT NULL
  );
  CREATE INDEX receipt_subject ON receipt (subject_id)
`;

export interface StoredReceipt {
  id: number;
  kind: 'sale' | 'prepayment' | 'void' | 'return' | 'topUp' | 'cashMovement' | 'xReport' | 'zReport';
  /** The sale, top-up, cash movement or shift that it is about. For a void, a return or a claimed refund it is the sale. */
  subjectId: string;
  at: Instant;
  receipt: Receipt;
}

export const ReceiptRepository = {
  async add(tx: Transaction, issued: Omit<StoredReceipt, 'id'>): Promise<StoredReceipt> {
    const [{ id }] = (await tx.all(
      'INSERT INTO receipt (kind, subject_id, at, doc) VALUES (?, ?, ?, ?) RETURNING id',
      issued.kind,
      issued.subjectId,
      issued.at,
      JSON.stringify(issued.receipt)
    )) as [{ id: number }];
    return { ...issued, id };
  },

  /** Oldest first. */
  async about(reader: Reader, subjectId: string): Promise<StoredReceipt[]> {
    const rows = await reader.all<Pick<StoredReceipt, 'id' | 'kind' | 'at'> & { doc: string }>(
      'SELECT id, kind, at, doc FROM receipt WHERE subject_id = ? ORDER BY id',
      subjectId
    );
    return rows.map(({ doc, ...row }) => ({ ...row, subjectId, receipt: JSON.parse(doc) as Receipt }));
  },

  async wasPrinted(reader: Reader, id: number): Promise<boolean> {
    return (await reader.first('SELECT 1 FROM receipt WHERE id = ? AND printed', id)) !== null;
  },

  async voidedSince(reader: Reader, { id, subjectId }: StoredReceipt): Promise<boolean> {
    return (await reader.first(`SELECT 1 FROM receipt WHERE subject_id = ? AND id > ? AND kind = 'void'`, subjectId, id)) !== null;
  },

  async markPrinted(tx: Transaction, id: number): Promise<void> {
    await tx.run('UPDATE receipt SET printed = 1 WHERE id = ?', id);
  },
};
