import type { Shift } from '@pumpside/domain/counter/shift';
import type { Reader, Transaction } from '@/shared/database/Database';

export const shiftTable = `
  CREATE TABLE shift (position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, state TEXT NOT NULL, doc TEXT NOT NULL);
  CREATE UNIQUE INDEX shift_one_open ON shift (state) WHERE state = 'open'
`;

export const ShiftRepository = {
  async save(tx: Transaction, shift: Shift): Promise<void> {
    await tx.run(
      'INSERT INTO shift (id, state, doc) VALUES (?, ?, ?) ON CONFLICT (id) DO UPDATE SET state = excluded.state, doc = excluded.doc',
      shift.id,
      shift.state,
      JSON.stringify(shift)
    );
  },

  open: (reader: Reader): Promise<Shift | null> => reader.doc(`SELECT doc FROM shift WHERE state = 'open'`),
  find: (reader: Reader, id: string): Promise<Shift | null> => reader.doc('SELECT doc FROM shift WHERE id = ?', id),
  closed: (reader: Reader, limit: number, offset: number): Promise<Shift[]> =>
    reader.docs(`SELECT doc FROM shift WHERE state = 'closed' ORDER BY position DESC LIMIT ? OFFSET ?`, limit, offset),
};
