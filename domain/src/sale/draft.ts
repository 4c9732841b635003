import { priceAt, type Product, type Station } from '../catalogue';
import type { Instant } from '../fields';
import { cents, quantity, volumeFor, type Centilitres, type Cents, type Quantity } from '../money';
import { priceSale } from '../pricing/priceSale';
import { refuse } from './refuse';
import { MAX_LINE_QUANTITY, type Sale, type SaleLine } from './sale';

const ZERO = cents(0);

export function newSale(start: Pick<Sale, 'id' | 'shiftId' | 'operator' | 'createdAt'>): Sale {
  const terms = { lines: [], customer: null, rules: [], coupons: [], pointsRequested: 0, pricedAt: start.createdAt };
  return {
    ...start,
    ...terms,
    ...priceSale(terms),
    state: 'draft',
    settlement: null,
    settledAt: null,
    receiptNumber: null,
    customerId: null,
    couponCodes: [],
    fueling: null,
    accountUse: null,
    payments: [],
    pendingCard: null,
    refunds: [],
    waived: ZERO,
    writeOff: null,
    payMethod: null,
    accountId: null,
    cashGiven: null,
    approvalCode: null,
  };
}

/** A line on today's terms. Its amounts come when the sale is priced. */
export function newLine(id: string, product: Product, howMuch: Quantity, station: Station, now: Instant): SaleLine {
  const { id: productId, name, kind, unit } = product;
  return {
    id,
    productId,
    name,
    kind,
    unit,
    quantity: howMuch,
    unitPrice: priceAt(product, now),
    taxRate: product.taxRate ?? station.taxRate,
    nozzleId: null,
    presetMode: null,
    presetValue: null,
    pumpAmount: null,
    amount: ZERO,
    pumpRounding: ZERO,
    ruleId: null,
    ruleDiscount: ZERO,
    discount: ZERO,
  };
}

export type FuelOrder = { mode: 'amount'; value: Cents } | { mode: 'volume'; value: Centilitres } | { mode: 'fill'; value: null };

/** A fuel line as the pump will show it if the preset is taken in full. */
export function asPreset(line: SaleLine): SaleLine {
  const { presetMode, presetValue, unitPrice } = line;
  if (unitPrice === 0) refuse('gradeUnavailable');
  if (presetValue === null) return { ...line, quantity: quantity(0), pumpAmount: null };
  const volume = presetMode === 'amount' ? volumeFor(cents(presetValue), unitPrice) : quantity(presetValue);
  if (volume < 1 || volume > MAX_LINE_QUANTITY) refuse('invalidPreset');
  return { ...line, quantity: volume, pumpAmount: presetMode === 'amount' ? cents(presetValue) : null };
}

export function repriced(sale: Sale): Sale {
  const pricing = priceSale(sale);
  return { ...sale, ...pricing, couponCodes: pricing.appliedCoupons.flatMap(({ code, discount }) => (discount > 0 ? code : [])) };
}

/** Nothing has been put in it and no money has touched it. */
export function isBlank(sale: Sale): boolean {
  const untouched = sale.lines.length === 0 && sale.payments.length === 0 && sale.pendingCard === null;
  return untouched && (sale.state !== 'draft' || (sale.customerId === null && sale.coupons.length === 0));
}
