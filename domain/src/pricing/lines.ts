import type { Tier } from '../catalogue';
import { amountOf, cents, percentOf, type Cents, type UnitPrice } from '../money';
import type { DiscountRule } from '../promotions';
import type { LinePrice, LineTerms } from './types';

/** What the line costs before discounts: for fuel, what the pump shows. */
export const lineValue = (line: Pick<LinePrice, 'amount' | 'pumpRounding'>): Cents => cents(line.amount + line.pumpRounding);

/** What the line costs after discounts. */
export const lineNet = (line: LinePrice): Cents => cents(lineValue(line) - line.discount);

/** A pump measures more finely than it reports, which explains a difference of up to the price of 0.01 L and no more. */
export const pumpTolerance = (price: UnitPrice): Cents => cents(Math.ceil(price / 1000));

export function pumpDisagrees({ quantity, unitPrice, pumpAmount }: Pick<LineTerms, 'quantity' | 'unitPrice' | 'pumpAmount'>): boolean {
  return pumpAmount !== null && Math.abs(pumpAmount - amountOf(quantity, unitPrice)) > pumpTolerance(unitPrice);
}

function matches(rule: DiscountRule, line: LineTerms, tier: Tier | null): boolean {
  return (
    rule.active &&
    (rule.productId === null || rule.productId === line.productId) &&
    (rule.tier === null || rule.tier === tier) &&
    (rule.kind !== 'perLitre' || line.unit === 'litre')
  );
}

function discountBy(rule: DiscountRule, line: LineTerms, value: Cents): Cents {
  return cents(Math.min(value, rule.kind === 'percent' ? percentOf(value, rule.value) : amountOf(line.quantity, rule.value)));
}

/** Prices a line with the one rule that wins it. */
export function priceLine(line: LineTerms, rules: readonly DiscountRule[], tier: Tier | null): LinePrice {
  const amount = amountOf(line.quantity, line.unitPrice);
  const pumpRounding = cents(line.pumpAmount === null || pumpDisagrees(line) ? 0 : line.pumpAmount - amount);
  const value = lineValue({ amount, pumpRounding });
  const [winner] = rules
    .filter(rule => matches(rule, line, tier))
    .map(rule => ({ rule, discount: discountBy(rule, line, value) }))
    .sort((a, b) => b.rule.priority - a.rule.priority || b.discount - a.discount || (a.rule.id < b.rule.id ? -1 : 1));
  const discount = winner?.discount ?? cents(0);
  return { amount, pumpRounding, ruleId: winner?.rule.id ?? null, ruleDiscount: discount, discount };
}
