import { sumCents } from './money';
import type { Payment, Refund } from './sale/payment';
import type { Sale } from './sale/sale';

/** What a record does to the balances that stations share. The server books it; a till lays it over its cache. */
export interface Spending {
  /** `points` is added to the balance. */
  customer: { id: string; points: number } | null;
  /** `amount`, in cents, is added to the balance, and `volume`, in centilitres, to the litres used on `day`. */
  account: { id: string; amount: number; volume: number; day: string | null } | null;
  couponsUsed: readonly string[];
  couponsFreed: readonly string[];
}

export const NO_SPENDING: Spending = { customer: null, account: null, couponsUsed: [], couponsFreed: [] };

const onAccount = (transfers: readonly (Payment | Refund)[]): number =>
  sumCents(transfers.filter(({ accountId }) => accountId !== null).map(({ amount }) => amount));

export function spendingOf({ customerId, pointsEarned, pointsRedeemed, accountUse, payments, refunds, couponCodes }: Sale): Spending {
  return {
    customer: customerId === null ? null : { id: customerId, points: pointsEarned - pointsRedeemed },
    account: accountUse && {
      id: accountUse.accountId,
      amount: onAccount(refunds) - onAccount(payments),
      volume: accountUse.volume,
      day: accountUse.day,
    },
    couponsUsed: couponCodes,
    couponsFreed: [],
  };
}

export function reversed({ customer, account, couponsUsed, couponsFreed }: Spending): Spending {
  return {
    customer: customer && { ...customer, points: 0 - customer.points },
    account: account && { ...account, amount: 0 - account.amount, volume: 0 - account.volume },
    couponsUsed: couponsFreed,
    couponsFreed: couponsUsed,
  };
}
