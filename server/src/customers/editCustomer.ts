import type { updateCustomer } from '@pumpside/domain/api/customers';
import { eq } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { explainTakenPhone } from '../cards/enroll';
import type { Transaction } from '../database/connect';
import { updateVersioned } from '../database/updateVersioned';
import { type BodyOf, type Manager } from '../management/records';
import { contactColumns } from './addCustomers';
import { readCustomer } from './queries';
import { customer, customerDetails } from './schema';

export async function editCustomer(
  tx: Transaction,
  manager: Manager,
  id: string,
  { version, ...edit }: BodyOf<typeof updateCustomer>
): Promise<void> {
  const before = await readCustomer(tx, id);
  const { shared, details } = contactColumns(edit);
  const set = { ...shared, tier: edit.tier, blocked: edit.blocked };
  await updateVersioned(tx, customer, { where: eq(customer.id, id), version, set }).catch(explainTakenPhone);
  await tx.update(customerDetails).set(details).where(eq(customerDetails.customerId, id));
  await audit(tx, manager, 'customer.changed', { id, name: edit.name }, changesBetween(before, edit));
}
