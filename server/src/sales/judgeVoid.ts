import { reversed } from '@pumpside/domain/spending';
import { eq } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { HttpError } from '../http/errors';
import { postSpending } from '../ledgers/postSpending';
import { bookNothing, originOf, type Judge } from '../outbox/booking';
import { openDisputes } from '../outbox/disputes';
import { dispute } from '../outbox/schema';
import { bookedSpending, ledgerNotes } from './judgeSale';
import { lockSale, saleNotFound } from './readSale';
import { sale, saleVoid } from './schema';

export const judgeVoid: Judge<'void'> = async (tx, { payload }, device) => {
  const { id, saleId, shiftId, reason: note, approvedBy: by, at } = payload;
  const { sold, returns } = await lockSale(tx, device, saleId);
  if (sold?.state === 'voided') return bookNothing();
  if (returns.length > 0) return bookNothing(new HttpError(409, 'saleHasReturn', 'A sale with a return cannot be voided.'));

  const disputes = await openDisputes(tx, device.stationId, eq(dispute.saleId, saleId), eq(dispute.entity, 'sale'));
  const elsewhere =
    sold && sold.shiftId !== shiftId ? new HttpError(422, 'voidOutsideShift', 'A sale can be voided only within its own shift.') : null;
  return {
    objection: sold || disputes.length > 0 ? elsewhere : saleNotFound(),
    approvals: [{ by, at }],
    ends: { disputes, state: 'voided', resolvedBy: by, note },
    async apply() {
      const author = { stationId: device.stationId, actor: by };
      const notes = sold && ledgerNotes(sold);
      await tx
        .insert(saleVoid)
        .values({ ...originOf(device), id, saleId, shiftId, at, record: payload })
        .onConflictDoNothing();
      const name = (notes ?? disputes[0])?.receiptNumber ?? '';
      await audit(tx, author, 'sale.voided', { id: saleId, name }, { reason: note, amount: sold?.total ?? disputes[0]?.amount });
      if (!sold || !notes) return;
      await tx.update(sale).set({ voided: true }).where(eq(sale.id, saleId));
      return postSpending(tx, reversed(bookedSpending(sold)), { ...notes, ...author, kind: 'void', note, at });
    },
  };
};
