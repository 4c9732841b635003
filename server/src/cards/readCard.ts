import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import { eq, type SQL } from 'drizzle-orm';
import { account, customer } from '../customers/schema';
import type { Queryable } from '../database/connect';
import { notFound } from '../http/errors';
import { accountFields, customerFields } from '../pull/fields';

export async function readCard(db: Queryable, where: SQL): Promise<CustomerCard> {
  const [found] = await db.select(customerFields).from(customer).where(where);
  if (!found) throw notFound();
  return {
    customer: found,
    accounts: await db.select(accountFields).from(account).where(eq(account.customerId, found.id)).orderBy(account.id),
  };
}
