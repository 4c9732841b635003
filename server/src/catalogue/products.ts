import type { createProduct, updateProduct } from '@pumpside/domain/api/products';
import { searchKey } from '@pumpside/domain/codes';
import { and, eq, sql } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import type { Transaction } from '../database/connect';
import { violatedUnique } from '../database/errors';
import { HttpError } from '../http/errors';
import { checkOwner, checkVersion, type BodyOf, type Manager } from '../management/records';
import { addProducts, addToRange, productKeys } from './addProducts';
import { checkSellable, updateRange } from './prices';
import { lockProduct } from './queries';
import { product, productNameKey } from './schema';

function explainTakenBarcode(error: unknown): never {
  throw violatedUnique(error) === 'product_barcode' ? new HttpError(409, 'barcodeTaken', 'Another product has this barcode.') : error;
}

/** With two grades of one name, an account that is allowed the first could not fuel where the second is sold. */
async function checkGradeIsNew(tx: Transaction, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('fuel grades'))`);
  if (await tx.$count(product, and(eq(product.kind, 'fuel'), eq(productNameKey, searchKey(name))))) {
    throw new HttpError(409, 'gradeExists', 'There already is a fuel grade of this name.');
  }
}

export async function addProduct(tx: Transaction, manager: Manager, wanted: BodyOf<typeof createProduct>): Promise<void> {
  const { id, name, ...terms } = wanted;
  checkSellable(wanted.kind, wanted.price);
  if (wanted.kind === 'fuel') await checkGradeIsNew(tx, name);
  await addProducts(tx, manager, [wanted]).catch(explainTakenBarcode);
  await audit(tx, manager, 'product.created', { id, name }, terms);
}

export async function editProduct(tx: Transaction, manager: Manager, id: string, edit: BodyOf<typeof updateProduct>): Promise<void> {
  const { version, firstPrice, taxRate, active, ...shared } = edit;
  const before = await lockProduct(tx, manager, id);
  checkVersion(before, version);

  if (Object.keys(changesBetween(before, shared).changes).length > 0) {
    checkOwner(before);
    if (before.kind === 'fuel' && searchKey(before.name) !== searchKey(shared.name)) await checkGradeIsNew(tx, shared.name);
    await tx
      .update(product)
      .set({ ...shared, ...productKeys(shared), version: sql`${product.version} + 1` })
      .where(eq(product.id, id))
      .catch(explainTakenBarcode);
  }

  const price = before.price ?? firstPrice;
  if (price === undefined) throw new HttpError(422, 'priceNeeded', 'Give the price at this station.');
  checkSellable(before.kind, price);
  if (before.price === null) await addToRange(tx, manager, [{ id, price, taxRate, active }]);
  else await updateRange(tx, manager, id, { taxRate, active });

  await audit(
    tx,
    manager,
    'product.changed',
    { id, name: shared.name },
    changesBetween<Partial<typeof before>>(before, { ...shared, price, taxRate, active })
  );
}
