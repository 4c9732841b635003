import type { Customer } from '../catalogue';
import type { Instant } from '../fields';
import { pieces, quantity, type Quantity, type UnitPrice } from '../money';
import type { Coupon, DiscountRule } from '../promotions';
import { Refusal } from '../refusal';
import { netPaid, refundsDue } from './balance';
import { asPreset, repriced } from './draft';
import { refuse } from './refuse';
import { fuelLineOf, MAX_ENTRIES, MAX_LINE_QUANTITY, MAX_LINES, type Sale, type SaleLine } from './sale';

export type CartEvent =
  | { type: 'lineAdded'; line: SaleLine }
  | { type: 'quantityChanged'; lineId: string; quantity: Quantity }
  | { type: 'quantityStepped'; lineId: string; by: 1 | -1 }
  | { type: 'lineRemoved'; lineId: string }
  | { type: 'customerAttached'; customer: Pick<Customer, 'id' | 'initials' | 'tier' | 'pointsBalance' | 'blocked'> }
  | { type: 'customerDetached' }
  | { type: 'couponAdded'; coupon: Coupon }
  | { type: 'couponRemoved'; code: string }
  | { type: 'pointsRequested'; points: number }
  | { type: 'termsRead'; rules: readonly DiscountRule[]; fuelPrice: UnitPrice | null; at: Instant };

export const isPayable = (sale: Sale): boolean => sale.state === 'draft' || sale.settlement === 'due';

/** Money is on its way to or from the sale, so its total must stand still. */
export const paymentStarted = (sale: Sale): boolean => sale.pendingCard !== null || netPaid(sale) > 0 || refundsDue(sale).length > 0;

/** Changes what is being bought, and prices the sale again. */
export function reduceCart(sale: Sale, event: CartEvent): Sale {
  if (!isPayable(sale)) refuse('alreadyPaid');
  if (paymentStarted(sale)) refuse('paymentStarted');
  return repriced({ ...sale, ...changeBy(sale, event) });
}

function changeBy(sale: Sale, event: CartEvent): Partial<Sale> {
  switch (event.type) {
    case 'lineAdded':
      return { lines: withLine(sale, event.line) };
    case 'quantityChanged':
      return { lines: withQuantity(sale, event.lineId, event.quantity) };
    case 'quantityStepped': {
      const had = sale.lines.find(line => line.id === event.lineId)?.quantity ?? 0;
      return { lines: withQuantity(sale, event.lineId, quantity(had + pieces(event.by))) };
    }
    case 'lineRemoved':
      if (sale.fueling && fuelLineOf(sale)?.id === event.lineId) refuse('fuelFinal');
      return { lines: sale.lines.filter(line => line.id !== event.lineId) };
    case 'customerAttached': {
      const { id, initials, tier, pointsBalance, blocked } = event.customer;
      if (blocked) refuse('customerBlocked');
      return {
        customerId: id,
        customer: { initials, tier, pointsBalance },
        pointsRequested: id === sale.customerId ? sale.pointsRequested : 0,
      };
    }
    case 'customerDetached':
      return { customerId: null, customer: null, pointsRequested: 0 };
    case 'couponAdded':
      return { coupons: withCoupon(sale, event.coupon) };
    case 'couponRemoved':
      return { coupons: sale.coupons.filter(({ code }) => code !== event.code) };
    case 'pointsRequested':
      if (!sale.customer) refuse('noCustomer');
      if (!Number.isInteger(event.points) || event.points < 0) refuse('invalidAmount');
      return { pointsRequested: Math.min(event.points, Math.max(0, sale.customer.pointsBalance)) };
    case 'termsRead':
      return { pricedAt: event.at, rules: rulesFor(sale, event.rules), lines: withFuelPrice(sale, event.fuelPrice) };
  }
}

function withLine(sale: Sale, added: SaleLine): SaleLine[] {
  if (added.kind === 'fuel' && (sale.fueling || fuelLineOf(sale))) refuse('cartHasFuel');
  const same = sale.lines.find(line => line.productId === added.productId);
  if (same) return withQuantity(sale, same.id, quantity(same.quantity + added.quantity));
  if (sale.lines.length >= MAX_LINES) refuse('tooManyLines', { count: MAX_LINES });
  return [...sale.lines, added];
}

function withQuantity(sale: Sale, lineId: string, howMuch: Quantity): SaleLine[] {
  if (fuelLineOf(sale)?.id === lineId) refuse('fuelFinal');
  if (howMuch > MAX_LINE_QUANTITY) refuse('quantityTooHigh');
  return sale.lines.flatMap(line => (line.id !== lineId ? line : howMuch > 0 ? { ...line, quantity: howMuch } : []));
}

function withCoupon(sale: Sale, coupon: Coupon): Coupon[] {
  const coupons = [...sale.coupons, coupon];
  const rejections = repriced({ ...sale, coupons }).rejectedCoupons.filter(({ code }) => code === coupon.code);
  const reason = rejections.at(-1)?.reason ?? (coupons.length > MAX_ENTRIES ? 'tooMany' : null);
  if (reason) throw new Refusal(`selling:coupon.${reason}`, { amount: coupon.minTotal });
  return coupons;
}

/** Authorization freezes every rule that could touch the fuel. Goods still get today's rules for their own product. */
function rulesFor(sale: Sale, current: readonly DiscountRule[]): DiscountRule[] {
  const fuelId = fuelLineOf(sale)?.productId;
  const frozen = ({ productId }: DiscountRule): boolean => sale.fueling !== null && (productId === null || productId === fuelId);
  const productIds = new Set(sale.lines.map(line => line.productId));
  return [
    ...sale.rules.filter(frozen),
    ...current.filter(rule => !frozen(rule) && (rule.productId === null || productIds.has(rule.productId))),
  ];
}

function withFuelPrice(sale: Sale, unitPrice: UnitPrice | null): SaleLine[] {
  if (sale.fueling || unitPrice === null) return sale.lines;
  return sale.lines.map(line => (line.kind === 'fuel' ? asPreset({ ...line, unitPrice }) : line));
}
