import { pointsEarnedOn } from '@pumpside/domain/pricing/points';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { spendingOf, type Spending } from '@pumpside/domain/spending';
import type { Queryable } from '../database/connect';
import { couponUsed } from '../holds/refusals';
import type { AccountPosting } from '../ledgers/post';
import { postSpending } from '../ledgers/postSpending';
import { duplicateRecord, type Judge } from '../outbox/booking';
import { sumsWrong, wrongFigureOf } from './checkSums';
import { saleFindings } from './saleFindings';
import { saleRowsOf } from './saleRows';

/** Even a sale with wrong sums, accepted at a loss, earns no more points than its total does. */
export function bookedSpending(sale: Sale): Spending {
  return spendingOf({ ...sale, pointsEarned: Math.min(sale.pointsEarned, pointsEarnedOn(sale.total)) });
}

/** What a ledger entry says about its sale, so that a statement needs no other table. */
export function ledgerNotes(sale: Sale): Pick<AccountPosting, 'receiptNumber' | 'productId' | 'plate' | 'odometer'> & { saleId: string } {
  const { id, receiptNumber, accountUse } = sale;
  return {
    saleId: id,
    receiptNumber: receiptNumber && receiptNumberText(receiptNumber),
    productId: accountUse?.volume ? fuelLineOf(sale)?.productId : null,
    plate: accountUse?.plate,
    odometer: accountUse?.odometer,
  };
}

export const judgeSale: Judge<'sale', Queryable> = (db, { id: itemId, payload: sale }, device, facts) => {
  if (facts.saleStored) return duplicateRecord();
  const saleRows = saleRowsOf(sale, device, { itemId, voided: facts.saleVoided, deliveryUse: facts.deliverySales.length });
  // Voided while it was in dispute: it is kept for the shift's figures and changes no balance.
  if (facts.saleVoided) return { apply: async () => ({ saleRows }) };

  const at = sale.settledAt ?? sale.createdAt;
  const figure = wrongFigureOf(sale);
  const [taken] = facts.couponsTaken;
  return {
    objection: figure ? sumsWrong(figure) : taken ? couponUsed(taken) : null,
    findings: saleFindings(sale, facts),
    approvals: [sale.writeOff?.approvedBy, sale.fueling?.typedBy].flatMap(by => (by ? { by, at } : [])),
    async apply() {
      const couponsUsed = sale.couponCodes.filter(code => !facts.couponsTaken.includes(code));
      const cause = { kind: 'sale', stationId: device.stationId, actor: sale.operator, at, ...ledgerNotes(sale) } as const;
      return { saleRows, ...(await postSpending(db, { ...bookedSpending(sale), couponsUsed }, cause)) };
    },
  };
};
