import { barcodeKey, searchKey } from '@pumpside/domain/codes';
import { and, or } from 'drizzle-orm';
import { auditEach } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { addProducts, addToRange, productKeys } from '../catalogue/addProducts';
import { selectProducts } from '../catalogue/queries';
import { price, product, productNameKey, stationProduct } from '../catalogue/schema';
import type { Transaction } from '../database/connect';
import { insertMany } from '../database/insertMany';
import { updateMany } from '../database/updateMany';
import { among, type Manager } from '../management/records';
import { checkUnedited, storedBefore, type Importer } from './Importer';
import { claims } from './matching';
import { decideOnProducts, type Change } from './matchProducts';
import { productReader, type ProductRow } from './understand';

async function writeChanges(tx: Transaction, manager: Manager, changes: Change[]): Promise<void> {
  const { stationId, actor: setBy } = manager;
  await checkUnedited(changes, async ids => {
    await tx.select({ id: product.id }).from(product).where(among(product.id, ids)).for('no key update');
    return selectProducts(tx, manager).where(among(product.id, ids));
  });
  // A price list changes thousands of prices, which the price history keeps.
  const deeds = changes.map(({ known, shared, range }) => {
    const { taxRate, active } = range ?? known;
    return { subject: shared ?? known, details: changesBetween(known, { ...(shared ?? known), taxRate, active }) };
  });
  await auditEach(tx, manager, 'product.changed', deeds);

  const sold = changes.filter(({ known }) => known.price !== null);
  const renamed = changes.flatMap(({ shared }) => shared ?? []);
  await updateMany(
    tx,
    product,
    ['id'],
    renamed.map(({ id, name, barcode, minimumAge }) => ({ id, name, barcode, minimumAge, ...productKeys({ name, barcode }) }))
  );

  const terms = sold.map(({ known, range }) => range ?? known);
  await updateMany(
    tx,
    stationProduct,
    ['stationId', 'productId'],
    terms.map(({ id, taxRate, active }) => ({ stationId, productId: id, taxRate, active }))
  );

  const repriced = sold.filter(({ known, item }) => item.price !== known.price);
  await insertMany(
    tx,
    price,
    repriced.map(({ known, item }) => ({ stationId, productId: known.id, price: item.price, setBy }))
  );

  const takenOn = changes.filter(({ known }) => known.price === null);
  await addToRange(
    tx,
    manager,
    takenOn.map(({ known, item }) => ({ ...item, id: known.id }))
  );
}

export function productImporter(manager: Manager): Importer<ProductRow, Change> {
  const claim = claims();
  return {
    understand: productReader(),
    show: ({ name, price, barcode }) => ({ name, price, details: barcode ? [barcode] : [] }),

    async load(db, items) {
      const barcodes = among(
        product.barcodeKey,
        items.flatMap(({ barcode }) => (barcode ? barcodeKey(barcode) : []))
      );
      const names = among(
        productNameKey,
        items.map(({ name }) => searchKey(name))
      );
      return decideOnProducts(await selectProducts(db, manager).where(and(or(barcodes, names), storedBefore(product.createdAt))), claim);
    },

    async write(tx, added, changes) {
      await writeChanges(tx, manager, changes);
      await addProducts(tx, manager, added);
    },
  };
}
