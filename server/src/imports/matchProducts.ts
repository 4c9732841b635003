import type { ManagedProduct } from '@pumpside/domain/api/products';
import { barcodeKey, searchKey } from '@pumpside/domain/codes';
import { lookupBy, overlaid, type Claim, type Decide } from './matching';
import { BadRow } from './Row';
import type { ProductRow } from './understand';

export interface Change {
  known: ManagedProduct;
  item: ProductRow;
  /** Each is null if its fields stay as they are. */
  shared: ManagedProduct | null;
  range: ManagedProduct | null;
}

/** Of the products of one name, one without a barcode fits best, and then one that this station sells. */
function matchByName(item: ProductRow, namesakes: ManagedProduct[]): ManagedProduct | undefined {
  // A barcode that is new can only be meant for a product that has none and that this station may give one.
  const possible = item.barcode ? namesakes.filter(({ barcode, ownedBy }) => barcode === null && ownedBy === null) : namesakes;
  const fit = (known: ManagedProduct): number => 2 * Number(known.barcode === null) + Number(known.price !== null);
  const [best, next] = [...possible].sort((a, b) => fit(b) - fit(a));
  if (best && next && fit(best) === fit(next)) throw new BadRow({ cause: 'severalMatch', value: item.name });
  return best;
}

export function decideOnProducts(stored: ManagedProduct[], claim: Claim): Decide<ProductRow, Change> {
  const withBarcode = lookupBy(stored, ({ barcode }) => barcode && barcodeKey(barcode));
  const withName = lookupBy(stored, ({ name }) => searchKey(name));
  return item => {
    const { row, name, barcode, minimumAge, taxRate, active } = item;
    const code = barcode && barcodeKey(barcode);
    const known = withBarcode(code)[0] ?? matchByName(item, withName(searchKey(name)));
    // A price from a file would get past the check on a large jump.
    if (known?.kind === 'fuel') throw new BadRow({ cause: 'fuelGrade', value: known.name });
    claim(row, [code ? `barcode ${code}` : `name ${searchKey(name)}`, known?.id]);
    if (!known) return 'added';

    const shared = known.ownedBy === null ? overlaid(known, { name, barcode: known.barcode ?? barcode, minimumAge }) : null;
    const range = overlaid(known, { taxRate, active });
    return shared || range || item.price !== known.price ? { known, item, shared, range } : 'unchanged';
  };
}
