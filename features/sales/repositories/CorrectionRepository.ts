import type { GoodsReturn, SaleVoid } from '@pumpside/domain/counter/corrections';
import type { ReturnPicks } from '@pumpside/domain/counter/returns';
import type { Cents } from '@pumpside/domain/money';
import type { Reader, Transaction } from '@/shared/database/Database';
import { StoredValue } from '@/shared/database/StoredValue';

export const correctionTable = `
  CREATE TABLE correction (id TEXT PRIMARY KEY, kind TEXT NOT NULL, sale_id TEXT NOT NULL, shift_id TEXT NOT NULL, doc TEXT NOT NULL);
  CREATE INDEX correction_sale ON correction (sale_id);
  CREATE INDEX correction_shift ON correction (shift_id)
`;

export interface VoidOrder {
  reason: string;
  /** What becomes of the sale's fuel, which has been pumped all the same. */
  fuel: 'ringUp' | 'writeOff';
}

export interface ReturnOrder {
  reason: string;
  picks: ReturnPicks;
  /** How many returns the sale had when the goods were picked. It makes a second tap harmless. */
  returnsSeen: number;
}

export type CorrectionOrder = { saleId: string } & (({ kind: 'void' } & VoidOrder) | ({ kind: 'return' } & ReturnOrder));

export interface WaitingCardRefund {
  order: CorrectionOrder;
  amount: Cents;
}

export const waitingCardRefund = new StoredValue<WaitingCardRefund | null>('sales.cardRefund', null);

export const CorrectionRepository = {
  async add(tx: Transaction, kind: CorrectionOrder['kind'], record: SaleVoid | GoodsReturn): Promise<void> {
    const { id, saleId, shiftId } = record;
    await tx.run(
      'INSERT INTO correction (id, kind, sale_id, shift_id, doc) VALUES (?, ?, ?, ?, ?)',
      id,
      kind,
      saleId,
      shiftId,
      JSON.stringify(record)
    );
  },

  returnsOf: (reader: Reader, saleId: string): Promise<GoodsReturn[]> =>
    reader.docs(`SELECT doc FROM correction WHERE sale_id = ? AND kind = 'return' ORDER BY rowid`, saleId),
  returnsIn: (reader: Reader, shiftId: string): Promise<GoodsReturn[]> =>
    reader.docs(`SELECT doc FROM correction WHERE shift_id = ? AND kind = 'return'`, shiftId),
  voidsIn: (reader: Reader, shiftId: string): Promise<SaleVoid[]> =>
    reader.docs(`SELECT doc FROM correction WHERE shift_id = ? AND kind = 'void'`, shiftId),
};
