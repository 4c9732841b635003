import type { Product } from '@pumpside/domain/catalogue';
import type { Reader } from '@/shared/database/Database';

export const ProductRepository = {
  /**
   * Goods on sale that contain every word: first those that start with the first word, then those in which more of the words start
   * a word. The inner query reads only the search index, so no record is loaded unless it is shown.
   */
  search(reader: Reader, words: readonly string[], limit: number): Promise<Product[]> {
    const marks = words.map((_, index) => `?${index + 2}`);
    const wordStarts = marks.map(mark => `(instr(' ' || search_key, ' ' || ${mark}) > 0)`).join(' + ');
    const ranking = words.length > 0 ? `instr(search_key, ?2) > 1, ${wordStarts} DESC, search_key` : 'search_key';
    return reader.docs(
      `SELECT doc FROM product WHERE rowid IN (
         SELECT rowid FROM product WHERE kind = 'goods' AND active = 1 ${marks.map(mark => `AND instr(search_key, ${mark})`).join(' ')}
         ORDER BY ${ranking} LIMIT ?1
       ) ORDER BY ${ranking}`,
      limit,
      ...words
    );
  },

  byBarcodeKey: (reader: Reader, key: string): Promise<Product | null> =>
    reader.doc('SELECT doc FROM product WHERE barcode_key = ? ORDER BY active DESC LIMIT 1', key),
};
