import type { ManagedRule, RuleTerms } from '@pumpside/domain/api/rules';
import type { Product } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import { centilitres, percent, pieces, type Quantity } from '@pumpside/domain/money';
import { priceSale } from '@pumpside/domain/pricing/priceSale';
import type { Totals } from '@pumpside/domain/pricing/types';

export interface RuleExample extends Totals {
  quantity: Quantity;
  /** The rule that the till would apply in this one's place. */
  beatenBy: ManagedRule | undefined;
}

/** A usual purchase under a rule that is being edited, priced as the till would with the station's other rules in force. */
export function exampleOf(
  draft: RuleTerms,
  others: ManagedRule[],
  product: Pick<Product, 'id' | 'unit' | 'price'>,
  now: Instant
): RuleExample {
  const quantity = product.unit === 'litre' ? centilitres(4000) : pieces(2);
  const { lines, ...totals } = priceSale({
    lines: [{ productId: product.id, unit: product.unit, quantity, unitPrice: product.price, taxRate: percent(0), pumpAmount: null }],
    customer: draft.tier && { tier: draft.tier, pointsBalance: 0 },
    rules: [{ ...draft, id: '', active: true }, ...others].map(rule => ({ ...rule, updatedAt: now })),
    coupons: [],
    pointsRequested: 0,
    pricedAt: now,
  });
  return { ...totals, quantity, beatenBy: others.find(({ id }) => id === lines[0]?.ruleId) };
}
