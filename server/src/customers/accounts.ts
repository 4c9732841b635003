import type { AccountTerms, ManagedAccount, openAccount, updateAccount } from '@pumpside/domain/api/accounts';
import type { ProductName } from '@pumpside/domain/api/products';
import { eq } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { readProductNames } from '../catalogue/queries';
import type { Queryable, Transaction } from '../database/connect';
import { updateVersioned } from '../database/updateVersioned';
import { found, stationOf, type BodyOf, type Manager } from '../management/records';
import { accountFields } from '../pull/fields';
import { readCustomer } from './queries';
import { account, customerDetails } from './schema';

export async function readAccount(db: Queryable, id: string): Promise<ManagedAccount> {
  const { allowedProductIds, ...rest } = found(
    await db
      .select({ ...accountFields, version: account.version })
      .from(account)
      .where(eq(account.id, id))
  );
  return { ...rest, allowedProducts: await readProductNames(db, allowedProductIds) };
}

/** An account under its holder's name. */
export async function readHolder(db: Queryable, id: string): Promise<Pick<ManagedAccount, 'id' | 'type' | 'timeZone'> & { name: string }> {
  return found(
    await db
      .select({ id: account.id, type: account.type, timeZone: account.timeZone, name: customerDetails.name })
      .from(account)
      .innerJoin(customerDetails, eq(customerDetails.customerId, account.customerId))
      .where(eq(account.id, id))
  );
}

function withoutRepeats(terms: AccountTerms): AccountTerms {
  const plates = terms.vehiclePlates.map(plate => plate.trim()).filter(Boolean);
  return { ...terms, allowedProductIds: [...new Set(terms.allowedProductIds)], vehiclePlates: [...new Set(plates)] };
}

/** Terms as the audit log tells them. */
function told(
  { creditLimit, dailyVolumeLimit, anyProduct, vehiclePlates, blocked }: Omit<AccountTerms, 'allowedProductIds'>,
  products: ProductName[]
): Record<string, unknown> {
  return {
    creditLimit,
    dailyVolumeLimit,
    vehiclePlates,
    blocked,
    anyProduct,
    allowedProducts: anyProduct ? null : products.map(({ name }) => name),
  };
}

export async function addAccount(
  tx: Transaction,
  manager: Manager,
  { id, customerId, type, ...wanted }: BodyOf<typeof openAccount>
): Promise<void> {
  const terms = withoutRepeats(wanted);
  const { name } = await readCustomer(tx, customerId);
  const products = await readProductNames(tx, terms.allowedProductIds);
  const { timeZone } = await stationOf(tx, manager);
  await tx.insert(account).values({ ...terms, id, customerId, type, timeZone });
  await audit(tx, manager, 'account.opened', { id, name }, { accountType: type, ...told(terms, products) });
}

export async function editAccount(
  tx: Transaction,
  manager: Manager,
  id: string,
  { version, ...wanted }: BodyOf<typeof updateAccount>
): Promise<void> {
  const terms = withoutRepeats(wanted);
  const before = await readAccount(tx, id);
  const products = await readProductNames(tx, terms.allowedProductIds);
  await updateVersioned(tx, account, { where: eq(account.id, id), version, set: terms });
  const changes = changesBetween(told(before, before.allowedProducts), told(terms, products));
  await audit(tx, manager, 'account.changed', await readHolder(tx, id), changes);
}
