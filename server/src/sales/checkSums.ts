import { isDeepStrictEqual } from 'node:util';
import { linePriceSchema, totalsSchema } from '@pumpside/domain/pricing/types';
import { outstanding, refundsDue } from '@pumpside/domain/sale/balance';
import { repriced } from '@pumpside/domain/sale/draft';
import type { AccountUse, Payment, Refund } from '@pumpside/domain/sale/payment';
import { isSettled, type Sale } from '@pumpside/domain/sale/sale';
import { HttpError } from '../http/errors';
import { sumsByMethod } from './saleRows';

const LINE_FIGURES = linePriceSchema.keyof().options;
const TOTALS = totalsSchema.omit({ rejectedCoupons: true }).keyof().options;

export const sumsWrong = (figure: string): HttpError => new HttpError(422, 'sumsWrong', `The sums do not add up (${figure}).`, { figure });

/** Account money moves on the sale's one account, and no other money names an account. */
function usesOwnAccount({ method, accountId }: Payment | Refund, accountUse: AccountUse | null): boolean {
  return method === 'cash' || method === 'card' ? accountId === null : accountId === accountUse?.accountId;
}

/** Money goes back the way it came. */
function refundsFit(payments: readonly Payment[], refunds: readonly Refund[]): boolean {
  const [paid, back] = [sumsByMethod(payments), sumsByMethod(refunds)];
  return refunds.every(({ method }) => back[method] <= paid[method]);
}

/** Prices a sale again from the terms that it holds, and names the first figure that is not as it should be. */
export function wrongFigureOf(sale: Sale): string | null {
  const priced = repriced(sale);
  const { lines, payments, refunds, couponCodes } = sale;
  const checks = {
    settlement: sale.state === 'completed' && isSettled(sale) && sale.pendingCard === null && refundsDue(sale).length === 0,
    customer: (sale.customerId === null) === (sale.customer === null),
    lines:
      lines.filter(({ kind }) => kind === 'fuel').length <= 1 &&
      lines.every((line, index) => LINE_FIGURES.every(figure => line[figure] === priced.lines[index]?.[figure])),
    ...Object.fromEntries(TOTALS.map(figure => [figure, isDeepStrictEqual(sale[figure], priced[figure])])),
    couponCodes:
      priced.couponCodes.every(code => couponCodes.includes(code)) &&
      couponCodes.every(code => sale.coupons.some(held => held.code === code)),
    waived: sale.waived === 0 || sale.fueling !== null,
    account: [...payments, ...refunds].every(transfer => usesOwnAccount(transfer, sale.accountUse)),
    refunds: refundsFit(payments, refunds),
    payments: outstanding(sale) === 0,
  };
  return Object.entries(checks).find(([, holds]) => !holds)?.[0] ?? null;
}
