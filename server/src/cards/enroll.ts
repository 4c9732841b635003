import { eq, sql } from 'drizzle-orm';
import { audit, type Author } from '../audit/audit';
import { addCustomers, type NewCustomer } from '../customers/addCustomers';
import { customer } from '../customers/schema';
import type { Transaction } from '../database/connect';
import { violatedUnique } from '../database/errors';
import { HttpError } from '../http/errors';

export function explainTakenPhone(error: unknown): never {
  throw violatedUnique(error) === 'customer_phone' ? new HttpError(409, 'phoneTaken', 'Another customer has this phone number.') : error;
}

/** Creates a customer with a random card code, unless there already is one with this id. */
export async function enroll(tx: Transaction, author: Author, wanted: Omit<NewCustomer, 'cardCode'> & { id: string }): Promise<void> {
  // A retry can arrive while the first try is still running.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${wanted.id}, 0))`);
  if ((await tx.$count(customer, eq(customer.id, wanted.id))) > 0) return;
  await addCustomers(tx, [wanted]).catch(explainTakenPhone);
  await audit(tx, author, 'customer.enrolled', wanted);
}
