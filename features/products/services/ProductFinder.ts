import type { Product } from '@pumpside/domain/catalogue';
import { barcodeKey, searchKey } from '@pumpside/domain/codes';
import type { Core } from '@/shared/platform/Core';
import { ProductRepository } from '../repositories/ProductRepository';

const MAX_MATCHES = 60;
const MAX_WORDS = 8;

export interface Matches {
  products: Product[];
  /** There are matches beyond these. */
  more: boolean;
}

/** Finds goods in the till's cache, so it works the same offline. */
export class ProductFinder {
  constructor(private readonly deps: Pick<Core, 'db'>) {}

  /** Matches words of the name or digits of the barcode, in any order, whatever their case and accents. */
  search(text: string): Promise<Matches> {
    const words = searchKey(text).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
    return this.deps.db.read(async reader => {
      const exact = /\d/.test(text) ? await ProductRepository.byBarcodeKey(reader, barcodeKey(text)) : null;
      const found = exact?.active ? [exact] : await ProductRepository.search(reader, words, MAX_MATCHES + 1);
      return { products: found.slice(0, MAX_MATCHES), more: found.length > MAX_MATCHES };
    });
  }

  /** Also finds a product that is not on sale, so that the cart can say so. */
  byBarcode(barcode: string): Promise<Product | null> {
    return this.deps.db.read(reader => ProductRepository.byBarcodeKey(reader, barcodeKey(barcode)));
  }
}
