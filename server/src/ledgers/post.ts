import type { Queryable } from '../database/connect';
import { statement } from '../database/statement';
import type { accountEntry, pointsEntry } from './schema';

type Derived = 'revision' | 'balanceAfter' | 'postedAt' | 'at';
/** Without `at`, an entry happens now. */
export type PointsPosting = Omit<typeof pointsEntry.$inferInsert, Derived> & { at?: string };
export type AccountPosting = Omit<typeof accountEntry.$inferInsert, Derived | 'volume'> & { at?: string; volume?: number };

export interface Posted {
  balance: number;
  revision: number;
}

const GIVEN = 'kind text, "stationId" text, "saleId" uuid, "receiptNumber" text, note text, actor jsonb, at timestamptz';
const COLUMNS = 'revision, kind, station_id, sale_id, receipt_number, note, actor, at';
const VALUES = 'revision, kind, "stationId", "saleId", "receiptNumber", note, actor, coalesce(at, now())';

/** Common table expressions that post `$points`, a `PointsPosting` or null. The outcome is in `points_posted`. */
export const POST_POINTS = `
  points_moved as (
    update customer set points_balance = points_balance + points, revision = revision + 1
    from json_to_record($points) as given ("customerId" text, points bigint, ${GIVEN})
    where id = "customerId"
    returning given.*, points_balance, revision
  ),
  points_posted as (
    insert into points_entry (customer_id, points, balance_after, ${COLUMNS})
    select "customerId", points, points_balance, ${VALUES} from points_moved
    returning balance_after as balance, revision
  )`;

const points = statement<{ points: PointsPosting }, Posted>('post points', `with ${POST_POINTS} select * from points_posted`);

const money = statement<{ posting: AccountPosting }, Posted>(
  'post to account',
  `with moved as (
     update account set balance = balance + amount, revision = revision + 1
     from json_to_record($posting)
       as given ("accountId" text, amount bigint, volume bigint, day date, "productId" text, plate text, odometer int, ${GIVEN})
     where id = "accountId"
     returning given.*, balance, revision
   ),
   drawn as (
     insert into account_day select "accountId", day, volume from moved where volume <> 0
     on conflict (account_id, day) do update set volume = account_day.volume + excluded.volume
   )
   insert into account_entry (account_id, amount, balance_after, volume, day, product_id, plate, odometer, ${COLUMNS})
   select "accountId", amount, balance, coalesce(volume, 0), day, "productId", plate, odometer, ${VALUES} from moved
   returning balance_after as balance, revision`
);

/** Changes a points balance and writes its ledger entry in one statement. Null means that there is no such customer. */
export async function postPoints(db: Queryable, posting: PointsPosting): Promise<Posted | null> {
  return (await points(db, { points: posting }))[0] ?? null;
}

/** Changes an account's balance and writes its ledger entry in one statement. Null means that there is no such account. */
export async function postToAccount(db: Queryable, posting: AccountPosting): Promise<Posted | null> {
  return (await money(db, { posting }))[0] ?? null;
}
