import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { GoodsReturn } from '@pumpside/domain/counter/corrections';
import { priceReturn, spendingOfReturn, type PricedReturn } from '@pumpside/domain/counter/returns';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import { Refusal } from '@pumpside/domain/refusal';
import type { Sale } from '@pumpside/domain/sale/sale';
import { eq } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { HttpError } from '../http/errors';
import { postSpending } from '../ledgers/postSpending';
import { duplicateRecord, originOf, type Judge } from '../outbox/booking';
import { sumsWrong } from './checkSums';
import { lockSale, saleNotFound } from './readSale';
import { localTimeOf, sumsByMethod } from './saleRows';
import { goodsReturn } from './schema';

function figuresOf({ lines, tax, total, pointsRestored, pointsTakenBack, refunds }: PricedReturn): Record<string, unknown> {
  return {
    lines,
    tax,
    total,
    pointsRestored,
    pointsTakenBack,
    refunds: refunds.map(({ method, amount, accountId }) => [method, amount, accountId]),
  };
}

/** Prices the return again from the sale and the returns before it. */
function objectionTo(returned: GoodsReturn, sold: Sale | null, earlier: readonly GoodsReturn[]): HttpError | null {
  if (!sold) return saleNotFound();
  if (sold.state === 'voided') return new HttpError(409, 'saleVoided', 'The sale has been voided.');
  if (returned.customerId !== sold.customerId) return sumsWrong('customer');
  try {
    const picks = Object.fromEntries(returned.lines.map(({ lineId, quantity }) => [lineId, quantity]));
    const [given, due] = [figuresOf(returned), figuresOf(priceReturn(sold, earlier, picks, randomUUID))];
    const figure = Object.keys(due).find(name => !isDeepStrictEqual(given[name], due[name]));
    return figure ? sumsWrong(figure) : null;
  } catch (error) {
    if (error instanceof Refusal) return new HttpError(409, 'returnExceedsSale', 'More would be returned than was sold.');
    throw error;
  }
}

export const judgeReturn: Judge<'return'> = async (tx, { payload }, device) => {
  const { id, saleId, shiftId, total, reason, approvedBy, at } = payload;
  const { sold, returns } = await lockSale(tx, device, saleId);
  if (await tx.$count(goodsReturn, eq(goodsReturn.id, id))) return duplicateRecord();
  const objection = objectionTo(payload, sold, returns);
  return {
    objection,
    approvals: [{ by: approvedBy, at }],
    async apply() {
      const author = { stationId: device.stationId, actor: approvedBy };
      const receiptNumber = receiptNumberText(payload.receiptNumber);
      const figures = { total, ...sumsByMethod(payload.refunds), ...localTimeOf(at, device.timeZone) };
      await tx.insert(goodsReturn).values({ ...originOf(device), ...figures, id, saleId, shiftId, at, receiptNumber, record: payload });
      await audit(tx, author, 'sale.returned', { id: saleId, name: receiptNumber }, { reason, amount: total });
      // Accepted at a loss, the money has left the drawer, but no balance is credited twice.
      if (objection) return;
      const cause = { ...author, kind: 'return', saleId, receiptNumber, plate: sold?.accountUse?.plate, note: reason, at } as const;
      return postSpending(tx, spendingOfReturn(payload), cause);
    },
  };
};
