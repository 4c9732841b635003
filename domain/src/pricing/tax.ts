import { cents, scaleHalfUp, WHOLE_PERCENT, type Cents, type Percent } from '../money';
import type { TaxLine } from './types';

/** The tax inside gross amounts, rounded once for each rate, lowest rate first. */
export function taxIncluded(parts: readonly { rate: Percent; gross: Cents }[]): TaxLine[] {
  const grossByRate = new Map<Percent, Cents>();
  for (const { rate, gross } of parts) grossByRate.set(rate, cents((grossByRate.get(rate) ?? 0) + gross));
  return [...grossByRate]
    .sort(([a], [b]) => a - b)
    .map(([rate, gross]) => ({ rate, gross, amount: cents(scaleHalfUp(gross, rate, WHOLE_PERCENT + rate)) }));
}
