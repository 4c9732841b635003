import type { AccountRange } from '@pumpside/domain/catalogue';
import { statement } from '../database/statement';
import { volumeUsedOn } from '../pull/fields';
import type { hold } from './schema';

/** A push deletes its sale's hold. One that is renewed at that very moment is left behind, and counts for nothing. */
const liveHolds = (exceptSaleId: string): string =>
  `hold where hold.expires_at > now() and hold.sale_id is distinct from ${exceptSaleId} and (select true from sale where sale.id = hold.sale_id) is null`;

/** SQL for the cents that `account` can still spend, credit included. */
export const fundsLeft = (exceptSaleId: string): string =>
  `(account.balance + account.credit_limit - (select coalesce(sum(amount), 0)::bigint from ${liveHolds(exceptSaleId)} and hold.account_id = account.id))`;

/** SQL for the centilitres that `account` can still draw on a day, or null if it has no limit. */
export const volumeLeft = (exceptSaleId: string, day: string): string =>
  `(account.daily_volume_limit - ${volumeUsedOn(day)}
    - (select coalesce(sum(volume), 0)::bigint from ${liveHolds(exceptSaleId)} and hold.account_id = account.id and hold.day = ${day}))`;

/** SQL for those of "couponCodes" that are used up, or held by a sale other than "saleId". */
export const COUPONS_TAKEN = `array(
  select code from coupon where code = any("couponCodes") and single_use
    and (used_at is not null or (select true from ${liveHolds('"saleId"')} and coupon_codes @> array[code] order by hold.expires_at limit 1)))`;

/** What a sale could hold once every other sale's hold is taken off. */
export interface Room {
  salePushed: boolean;
  /** The sale's present hold, if it has not run out. */
  held: Pick<typeof hold.$inferSelect, 'stationId' | 'customerId' | 'points' | 'accountId' | 'amount' | 'volume' | 'day'> | null;
  customer: { blocked: boolean; points: number } | null;
  account: (AccountRange & { blocked: boolean; ownerBlocked: boolean; amount: number; volume: number | null }) | null;
  couponsTaken: string[];
}

export const readRoom = statement<{ given: object }, Room>(
  'room for a hold',
  `select
     exists (select from sale where id = "saleId") or exists (select from dispute where sale_id = "saleId") as "salePushed",
     (select json_build_object('stationId', station_id, 'customerId', customer_id, 'points', points, 'accountId', account_id,
        'amount', amount, 'volume', volume, 'day', hold.day)
      from hold where sale_id = "saleId" and expires_at > clock_timestamp()) as held,
     (select json_build_object('blocked', blocked,
        'points', points_balance - (select coalesce(sum(points), 0) from ${liveHolds('"saleId"')} and hold.customer_id = customer.id))
      from customer where id = "customerId") as customer,
     (select json_build_object('blocked', blocked, 'ownerBlocked', (select blocked from customer where id = account.customer_id),
        'allowedProductIds', allowed_product_ids, 'anyProduct', any_product,
        'amount', ${fundsLeft('"saleId"')}, 'volume', ${volumeLeft('"saleId"', 'given.day')})
      from account where id = "accountId") as account,
     ${COUPONS_TAKEN} as "couponsTaken"
   from json_to_record($given) as given ("saleId" uuid, "customerId" text, "accountId" text, day date, "couponCodes" text[])`
);

export const writeHold = statement<Omit<typeof hold.$inferSelect, 'expiresAt'>, { expiresAt: Date }>(
  'write hold',
  `insert into hold (sale_id, station_id, customer_id, points, account_id, amount, volume, day, coupon_codes, expires_at)
   values ($saleId, $stationId, $customerId, $points, $accountId, $amount, $volume, $day, $couponCodes, now() + interval '30 minutes')
   on conflict (sale_id) do update set (station_id, customer_id, points, account_id, amount, volume, day, coupon_codes, expires_at)
     = ($stationId, $customerId, $points, $accountId, $amount, $volume, $day, $couponCodes, excluded.expires_at)
   returning expires_at as "expiresAt"`
);
