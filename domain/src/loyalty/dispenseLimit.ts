import { amountOf, centilitres, cents, type Centilitres, type Cents } from '../money';
import { pumpTolerance } from '../pricing/lines';
import { priceSale } from '../pricing/priceSale';
import type { PricingTerms } from '../pricing/types';
import { MAX_LINE_QUANTITY } from '../sale/sale';

/** A null bound does not limit. */
export interface DispenseBounds {
  requested: Centilitres | null;
  dailyRemaining: Centilitres | null;
  affordable: Centilitres | null;
}

export interface DispenseLimit {
  volume: Centilitres;
  setBy: keyof DispenseBounds | 'largestPreset';
}

/** The most that may be pumped now. Of equal bounds, the cashier's own comes first. */
export function dispenseLimit(bounds: DispenseBounds): DispenseLimit {
  return (['affordable', 'dailyRemaining', 'requested'] as const).reduce<DispenseLimit>(
    (least, setBy) => {
      const volume = bounds[setBy];
      return volume !== null && volume <= least.volume ? { volume, setBy } : least;
    },
    { volume: centilitres(MAX_LINE_QUANTITY), setBy: 'largestPreset' }
  );
}

/** The most that a sale of only fuel can cost when it is preset to `volume`, wherever the fill stops and however the pump rounds. */
export function highestCharge(sale: PricingTerms, volume: number): Cents {
  // A fill that stops early loses a coupon that has a minimum, and could then cost more than the full one.
  const coupons = sale.coupons.filter(({ minTotal }) => minTotal === 0);
  const quantity = centilitres(volume);
  const lines = sale.lines.map(line => ({
    ...line,
    quantity,
    pumpAmount: cents(amountOf(quantity, line.unitPrice) + pumpTolerance(line.unitPrice)),
  }));
  return priceSale({ ...sale, lines, coupons }).total;
}

/** The largest preset whose charge cannot pass `funds`, or null if they cover any. */
export function affordableVolume(sale: PricingTerms, funds: Cents): Centilitres | null {
  const isCovered = (volume: number): boolean => highestCharge(sale, volume) <= funds;
  if (isCovered(MAX_LINE_QUANTITY)) return null;

  let covered = 0;
  let tooMuch = MAX_LINE_QUANTITY;
  while (tooMuch - covered > 1) {
    const middle = Math.floor((covered + tooMuch) / 2);
    if (isCovered(middle)) covered = middle;
    else tooMuch = middle;
  }
  return centilitres(covered);
}
