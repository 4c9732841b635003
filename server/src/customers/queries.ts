import type { listCustomers, ListedCustomer, ManagedCustomer } from '@pumpside/domain/api/customers';
import type { Page } from '@pumpside/domain/api/endpoint';
import { codeKey, phoneKey } from '@pumpside/domain/codes';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { keyset, matching } from '../management/paging';
import { found, type QueryOf } from '../management/records';
import { account, customer, customerDetails as details } from './schema';

const { id, cardCode, tier, pointsBalance, blocked, initials, version } = customer;
export const listedFields = { id, cardCode, tier, pointsBalance, blocked, name: details.name, email: details.email, phone: details.phone };
export const itsDetails = eq(details.customerId, customer.id);

export async function readCustomers(db: Queryable, query: QueryOf<typeof listCustomers>): Promise<Page<ListedCustomer>> {
  const { search = '', only } = query;
  const [holder] = search
    ? await db
        .select({ id })
        .from(customer)
        .where(eq(cardCode, codeKey(search)))
    : [];
  const wanted = holder ? eq(details.customerId, holder.id) : matching(details.searchKey, phoneKey(search) ?? search);
  const groups = {
    withAccount: db.select({ id: account.customerId }).from(account),
    blocked: db.select({ id }).from(customer).where(eq(blocked, true)),
  };

  // The page is found in the index alone, which can pass over a million names without reading their rows.
  const page = keyset([details.searchKey, details.customerId], query);
  const onPage = db
    .select({ id: details.customerId })
    .from(details)
    .where(and(page.after, wanted, only && inArray(details.customerId, groups[only])))
    .orderBy(...page.order)
    .limit(page.limit);
  const rows = await db
    .select({ ...listedFields, cursor: page.cursor })
    .from(customer)
    .innerJoin(details, itsDetails)
    .where(inArray(id, onPage))
    .orderBy(...page.order);
  return page.pageOf(rows);
}

export async function readCustomer(db: Queryable, customerId: string): Promise<ManagedCustomer> {
  const person = found(
    await db
      .select({ ...listedFields, initials, version })
      .from(customer)
      .innerJoin(details, itsDetails)
      .where(eq(id, customerId))
  );
  const accounts = await db
    .select({ id: account.id })
    .from(account)
    .where(eq(account.customerId, customerId))
    .orderBy(account.createdAt, account.id);
  return { ...person, accountIds: accounts.map(row => row.id) };
}
