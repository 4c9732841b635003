import { cents } from '@pumpside/domain/money';
import type { Spending } from '@pumpside/domain/spending';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { coupon } from '../promotions/schema';
import { postToAccount, type AccountPosting, type PointsPosting } from './post';

type Cause = Pick<AccountPosting, 'stationId' | 'receiptNumber' | 'actor' | 'note' | 'productId' | 'plate' | 'odometer'> & {
  kind: 'sale' | 'void' | 'return';
  saleId: string;
  at: string;
};

/** Books the account's and the coupons' part. The points come back unposted, to share the statement that accepts the item. */
export async function postSpending(
  db: Queryable,
  { customer, account, couponsUsed, couponsFreed }: Spending,
  cause: Cause
): Promise<{ accountRevision?: number; points?: PointsPosting }> {
  if (couponsUsed.length > 0) {
    await db
      .update(coupon)
      .set({ usedAt: cause.at, usedBySaleId: cause.saleId })
      .where(and(inArray(coupon.code, couponsUsed), eq(coupon.singleUse, true)));
  }
  if (couponsFreed.length > 0) {
    await db
      .update(coupon)
      .set({ usedAt: null, usedBySaleId: null })
      .where(and(inArray(coupon.code, couponsFreed), eq(coupon.usedBySaleId, cause.saleId)));
  }
  const charged =
    account?.amount || account?.volume
      ? await postToAccount(db, { ...cause, ...account, accountId: account.id, amount: cents(account.amount) })
      : null;
  return {
    accountRevision: charged?.revision,
    points: customer?.points ? { customerId: customer.id, points: customer.points, ...cause } : undefined,
  };
}
