import type { Product } from '@pumpside/domain/catalogue';
import type { Reader } from '@/shared/database/Database';
import { StoredValue } from '@/shared/database/StoredValue';

const RECENT_SALES = 500;
const ON_SALE = `kind = 'goods' AND active = 1`;

/** The keys in their places, and the shift that they were chosen for. */
export const quickKeyChoice = new StoredValue<{ shiftId: string | null; productIds: string[] }>('quickKeys', {
  shiftId: null,
  productIds: [],
});

export const QuickKeyRepository = {
  onSale: (reader: Reader, ids: readonly string[]): Promise<Product[]> =>
    reader.docs(`SELECT doc FROM json_each(?) CROSS JOIN product ON product.id = value WHERE ${ON_SALE}`, JSON.stringify(ids)),

  /** By the number of this till's recent sales that they were in. */
  bestSellers: (reader: Reader, limit: number): Promise<Product[]> =>
    reader.docs(
      `WITH sold AS (
         SELECT line.value ->> 'productId' AS product_id, count(*) AS sales
         FROM (SELECT doc FROM sale WHERE settled_at IS NOT NULL ORDER BY rowid DESC LIMIT ${RECENT_SALES}), json_each(doc, '$.lines') AS line
         GROUP BY product_id
       )
       SELECT doc FROM sold CROSS JOIN product ON id = product_id WHERE ${ON_SALE} ORDER BY sales DESC, search_key LIMIT ?`,
      limit
    ),

  /** For a till that has sold little yet. Goods with no barcode, or only a short code of the shop's own, need a key most. */
  starters: (reader: Reader, limit: number): Promise<Product[]> =>
    reader.docs(`SELECT doc FROM product WHERE ${ON_SALE} ORDER BY length(barcode_key), barcode_key, search_key LIMIT ?`, limit),
};
