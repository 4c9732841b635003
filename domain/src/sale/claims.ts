import type { HoldRequest } from '../api/loyalty';
import { highestCharge } from '../loyalty/dispenseLimit';
import { cents } from '../money';
import { spendingOf } from '../spending';
import { isPayable, paymentStarted } from './cartEvents';
import { isDispense } from './fuelEvents';
import { fuelLineOf, type Sale } from './sale';

export type Claims = Omit<HoldRequest, 'account'> & { account: Omit<NonNullable<HoldRequest['account']>, 'productIds'> | null };

/** The shared money, litres, points and coupons that an open sale means to use, or null if it uses none. */
export function claimsOf(sale: Sale): Claims | null {
  const { customerId, pointsRedeemed: points, accountUse: use } = sale;
  const couponCodes = sale.coupons.flatMap(({ code, singleUse }) =>
    singleUse && sale.appliedCoupons.some(applied => applied.code === code) ? code : []
  );
  const amount = isDispense(sale) ? highestCharge(sale, fuelLineOf(sale)?.quantity ?? 0) : cents(-(spendingOf(sale).account?.amount ?? 0));
  const account = use && { id: use.accountId, amount, volume: use.volume, day: use.day };
  return points > 0 || account || couponCodes.length > 0 ? { customerId, points, account, couponCodes } : null;
}

/** A pump is armed or money has moved, so the sale's claims can no longer be refused. */
export const isCommitted = (sale: Sale): boolean => !isPayable(sale) || paymentStarted(sale);
