import type { TopUp } from '@pumpside/domain/loyalty/topUp';
import type { Reader, Transaction } from '@/shared/database/Database';
import { StoredValue } from '@/shared/database/StoredValue';

export const topUpTable = `
  CREATE TABLE top_up (id TEXT PRIMARY KEY, shift_id TEXT NOT NULL, doc TEXT NOT NULL);
  CREATE INDEX top_up_shift ON top_up (shift_id)
`;

export interface TopUpOrder extends Pick<TopUp, 'id' | 'accountId' | 'amount'> {
  customerId: string;
}

/** The top-up whose amount has been sent to the card terminal. */
export const pendingTopUp = new StoredValue<TopUpOrder | null>('accounts.pendingTopUp', null);

export const TopUpRepository = {
  async add(tx: Transaction, topUp: TopUp): Promise<void> {
    await tx.run('INSERT INTO top_up (id, shift_id, doc) VALUES (?, ?, ?)', topUp.id, topUp.shiftId, JSON.stringify(topUp));
  },
  find: (reader: Reader, id: string): Promise<TopUp | null> => reader.doc('SELECT doc FROM top_up WHERE id = ?', id),
  inShift: (reader: Reader, shiftId: string): Promise<TopUp[]> =>
    reader.docs('SELECT doc FROM top_up WHERE shift_id = ? ORDER BY rowid', shiftId),
};
