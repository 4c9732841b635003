import { randomUUID } from 'node:crypto';
import type { Product } from '@pumpside/domain/catalogue';
import { barcodeKey, searchKey } from '@pumpside/domain/codes';
import type { Actor } from '@pumpside/domain/staff';
import type { Transaction } from '../database/connect';
import { insertMany } from '../database/insertMany';
import { price, product, stationProduct } from './schema';

export type NewProduct = Pick<Product, 'name' | 'price'> & Partial<Omit<Product, 'priceChanges' | 'updatedAt'>>;
type Seller = { stationId: string; actor: Actor | null };

/** The columns that follow from a product's name and barcode. */
export function productKeys({ name, barcode }: Pick<Product, 'name' | 'barcode'>): { barcodeKey: string | null; searchKey: string } {
  return { barcodeKey: barcode && barcodeKey(barcode), searchKey: searchKey(`${name} ${barcode ?? ''}`) };
}

/** Puts products on a station's range, each with its first price. */
export async function addToRange(
  tx: Transaction,
  { stationId, actor }: Seller,
  products: readonly (Omit<NewProduct, 'name'> & { id: string })[]
): Promise<void> {
  // Prices go first, so that their trigger has no rows to write a second time.
  await insertMany(
    tx,
    price,
    products.map(item => ({ stationId, productId: item.id, price: item.price, setBy: actor }))
  );
  await insertMany(
    tx,
    stationProduct,
    products.map(({ id, taxRate = null, active = true }) => ({ stationId, productId: id, taxRate, active }))
  );
}

/** Creates products that a station owns and sells, and resolves with their ids. */
export async function addProducts(tx: Transaction, seller: Seller, wanted: readonly NewProduct[]): Promise<string[]> {
  const products = wanted.map(item => ({ ...item, id: item.id ?? randomUUID() }));
  await insertMany(
    tx,
    product,
    products.map(
      ({ id, name, shortName = null, kind = 'goods', unit = kind === 'fuel' ? 'litre' : 'piece', barcode = null, minimumAge = null }) => ({
        ...{ id, ownerStationId: seller.stationId, name, shortName, kind, unit, barcode, minimumAge },
        ...productKeys({ name, barcode }),
      })
    )
  );
  await addToRange(tx, seller, products);
  return products.map(({ id }) => id);
}
