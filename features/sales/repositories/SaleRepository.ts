import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { Reader, Transaction } from '@/shared/database/Database';

export const saleTable = `
  CREATE TABLE sale (
    id TEXT PRIMARY KEY,
    shift_id TEXT NOT NULL,
    settled_at TEXT,
    receipt_no TEXT UNIQUE,
    receipt_counter INTEGER,
    doc TEXT NOT NULL
  );
  CREATE INDEX sale_shift ON sale (shift_id, receipt_counter)
`;

export const SaleRepository = {
  async save(tx: Transaction, sale: Sale): Promise<void> {
    await tx.run(
      `INSERT INTO sale (id, shift_id, settled_at, receipt_no, receipt_counter, doc) VALUES (?1, ?2, ?3, ?4, ?5, ?6)
       ON CONFLICT (id) DO UPDATE SET shift_id = ?2, settled_at = ?3, receipt_no = ?4, receipt_counter = ?5, doc = ?6`,
      sale.id,
      sale.shiftId,
      sale.settledAt,
      sale.receiptNumber && receiptNumberText(sale.receiptNumber),
      sale.receiptNumber?.counter ?? null,
      JSON.stringify(sale)
    );
  },

  async removeOpen(tx: Transaction, id: string): Promise<void> {
    await tx.run('DELETE FROM sale WHERE id = ? AND receipt_no IS NULL', id);
  },

  find: (reader: Reader, id: string): Promise<Sale | null> => reader.doc('SELECT doc FROM sale WHERE id = ?', id),
  open: (reader: Reader): Promise<Sale[]> => reader.docs('SELECT doc FROM sale WHERE receipt_no IS NULL ORDER BY rowid'),
};
