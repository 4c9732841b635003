import type { Reader, Transaction } from '@/shared/database/Database';

export const holdTable = 'CREATE TABLE hold (sale_id TEXT PRIMARY KEY) WITHOUT ROWID';

/** The sales for which the server may be holding something. */
export const HoldRepository = {
  add: (tx: Transaction, saleId: string): Promise<number> => tx.run('INSERT OR IGNORE INTO hold (sale_id) VALUES (?)', saleId),
  remove: (tx: Transaction, saleId: string): Promise<number> => tx.run('DELETE FROM hold WHERE sale_id = ?', saleId),
  saleIds: async (reader: Reader): Promise<string[]> =>
    (await reader.all<{ id: string }>('SELECT sale_id AS id FROM hold')).map(({ id }) => id),
};
