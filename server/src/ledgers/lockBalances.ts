import type { Transaction } from '../database/connect';
import { statement } from '../database/statement';

interface Balances {
  customerId?: string | null;
  accountId?: string | null;
  couponCodes?: readonly string[];
}

const lock = statement<{ given: Balances & { deviceId: string } }>(
  'lock balances',
  `select
     (select id from device where id = "deviceId" for no key update),
     (select id from customer where id = "customerId" for no key update),
     (select id from account where id = "accountId" for no key update),
     array(select code from coupon where code = any("couponCodes") and single_use order by code for no key update)
   from json_to_record($given) as given ("deviceId" text, "customerId" text, "accountId" text, "couponCodes" text[])`
);

/**
 * Locks a till and what it is about to spend, always in one order so that no two requests deadlock.
 * Read afterwards: a statement that waited for a lock does not see what the holder wrote to other tables.
 */
export async function lockBalances(
  tx: Transaction,
  deviceId: string,
  { customerId, accountId, couponCodes }: Balances = {}
): Promise<void> {
  await lock(tx, { given: { deviceId, customerId, accountId, couponCodes } });
}
