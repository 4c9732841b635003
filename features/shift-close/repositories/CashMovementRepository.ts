import type { CashMovement } from '@pumpside/domain/counter/shift';
import type { Reader, Transaction } from '@/shared/database/Database';

export const cashMovementTable = `
  CREATE TABLE cash_movement (id TEXT PRIMARY KEY, shift_id TEXT NOT NULL, sale_id TEXT UNIQUE, doc TEXT NOT NULL);
  CREATE INDEX cash_movement_shift ON cash_movement (shift_id)
`;

export const CashMovementRepository = {
  async add(tx: Transaction, movement: CashMovement): Promise<void> {
    const { id, shiftId, saleId } = movement;
    await tx.run(
      'INSERT INTO cash_movement (id, shift_id, sale_id, doc) VALUES (?, ?, ?, ?)',
      id,
      shiftId,
      saleId,
      JSON.stringify(movement)
    );
  },

  /** Newest first. */
  inShift: (reader: Reader, shiftId: string): Promise<CashMovement[]> =>
    reader.docs('SELECT doc FROM cash_movement WHERE shift_id = ? ORDER BY rowid DESC', shiftId),
  claimOf: (reader: Reader, saleId: string): Promise<CashMovement | null> =>
    reader.doc('SELECT doc FROM cash_movement WHERE sale_id = ?', saleId),
};
