import type { Author } from '../audit/audit';
import type { Queryable } from '../database/connect';
import { statement } from '../database/statement';

const open = statement<Author & { balances: string }>(
  '',
  `with moved as (
     update customer set points_balance = points_balance + points, revision = revision + 1
     from json_to_recordset($balances) as given ("customerId" text, points bigint)
     where id = "customerId"
     returning id, points, points_balance, revision
   )
   insert into points_entry (customer_id, points, balance_after, revision, kind, station_id, actor, at)
   select id, points, points_balance, revision, 'opening', $stationId, $actor, now() from moved`
);

/** `postPoints` for many customers at once, with the balances that they bring from another system. */
export async function openPoints(db: Queryable, author: Author, balances: { customerId: string; points: number }[]): Promise<void> {
  if (balances.length > 0) await open(db, { ...author, balances: JSON.stringify(balances) });
}
