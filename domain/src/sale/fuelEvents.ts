import type { Delivery } from '../delivery';
import { cents, type Centilitres } from '../money';
import { lineValue } from '../pricing/lines';
import { spendingOf } from '../spending';
import type { Actor } from '../staff';
import { volumePaidBy } from './accountShare';
import { completed, outstanding, planRefunds, withPayments } from './balance';
import { newSale, repriced } from './draft';
import { refuse } from './refuse';
import { fuelLineOf, type Fueling, type Sale, type SaleLine } from './sale';

export type Authorization = Pick<Fueling, 'authorizationId' | 'pumpNo' | 'nozzleNo' | 'authorizedAt'>;

/** What flowed: the pump's own record, a supervisor's reading, or nothing. */
export type Outcome = { delivery: Delivery } | { volume: Centilitres; typedBy: Actor } | null;

export type FuelEvent =
  { type: 'authorized'; authorization: Authorization; nozzleId: string } | { type: 'finished'; outcome: Outcome; newId: () => string };

/** An account dispense takes no money first: the account is charged for what flows. */
export const isDispense = (sale: Sale): boolean => sale.accountUse !== null && sale.accountId === null;

/** Takes a sale onto a pump and off it again. Authorizing a sale that is already waiting moves it. */
export function reduceFuel(sale: Sale, event: FuelEvent): Sale {
  const line = fuelLineOf(sale);
  if (!line || sale.state === 'completed' || sale.state === 'voided') refuse('fuelFinal');
  switch (event.type) {
    case 'authorized':
      return {
        ...sale,
        ...(line.presetValue !== null && paidTerms(sale)),
        state: 'awaitingFuel',
        lines: replacing(sale, line, [{ ...line, nozzleId: event.nozzleId }]),
        fueling: { ...event.authorization, delivery: null, typedBy: null },
      };
    case 'finished': {
      const filled = withOutcome(sale, line, event.outcome);
      if (line.presetValue === null) return filled.lines.length === 0 ? completed(filled) : unpaid(filled);
      return completed(withAccountVolume(isDispense(sale) ? charged(filled, event.newId) : squared(sale, line, filled, event.newId)));
    }
  }
}

/** What is left of an unpaid sale whose fuel has gone elsewhere: a draft. */
export function withoutFuel(sale: Sale): Sale {
  const lines = sale.lines.filter(({ kind }) => kind !== 'fuel');
  return repriced({ ...sale, state: 'draft', settlement: null, lines, fueling: null, accountUse: null });
}

/** A new unpaid sale for fuel that has already flowed. */
export function saleForFuel(start: Parameters<typeof newSale>[0], fuel: Pick<Sale, 'rules'> & { line: SaleLine; fueling: Fueling }): Sale {
  const { line, rules, fueling } = fuel;
  return unpaid(
    repriced({
      ...newSale(start),
      lines: [{ ...line, presetMode: 'fill', presetValue: null }],
      rules: rules.filter(({ productId }) => productId === null || productId === line.productId),
      fueling,
    })
  );
}

/** Even with nothing to pay, a fill-up waits for Confirm, which is where its coupons and points are checked. */
const unpaid = (sale: Sale): Sale => ({ ...sale, state: 'completed', settlement: 'due' });

const replacing = (sale: Sale, line: SaleLine, by: SaleLine[]): SaleLine[] => sale.lines.flatMap(other => (other === line ? by : other));

/** Only what was reserved at payment may be used when the sale is priced again. */
function paidTerms(sale: Sale): Partial<Sale> {
  const coupons = sale.coupons.filter(({ code }) => sale.appliedCoupons.some(applied => applied.code === code));
  return { coupons, rejectedCoupons: [], pointsRequested: sale.pointsRedeemed };
}

function withOutcome(sale: Sale, line: SaleLine, outcome: Outcome): Sale {
  const delivery = outcome && 'delivery' in outcome ? outcome.delivery : null;
  const typed = outcome && 'typedBy' in outcome ? outcome : null;
  const volume = (delivery ?? typed)?.volume;
  return repriced({
    ...sale,
    lines: replacing(sale, line, volume ? [{ ...line, quantity: volume, pumpAmount: delivery?.amount ?? null }] : []),
    fueling: sale.fueling && { ...sale.fueling, delivery, typedBy: typed?.typedBy ?? null },
  });
}

function charged(sale: Sale, newId: () => string): Sale {
  const amount = outstanding(sale);
  if (!sale.accountUse || amount === 0) return sale;
  const { method, accountId } = sale.accountUse;
  return withPayments(sale, [...sale.payments, { id: newId(), method, amount, accountId, cashGiven: null, approvalCode: null }]);
}

/** Squares a prepayment with what flowed. Only an over-run can leave money due: stopping early never raises the bill. */
function squared(prepaid: Sale, preset: SaleLine, sale: Sale, newId: () => string): Sale {
  const due = outstanding(sale);
  if (due <= 0) return { ...sale, refunds: [...sale.refunds, ...planRefunds(sale, cents(-due), newId)] };
  const fuel = fuelLineOf(sale);
  const taken = fuel && (preset.presetMode === 'amount' ? lineValue(fuel) : fuel.quantity);
  if ((taken ?? 0) > (preset.presetValue ?? 0)) return sale;
  return { ...sale, waived: due, couponCodes: [...new Set([...prepaid.couponCodes, ...sale.couponCodes])] };
}

function withAccountVolume(sale: Sale): Sale {
  if (!sale.accountUse?.volume) return sale;
  const volume = volumePaidBy(sale, -(spendingOf(sale).account?.amount ?? 0));
  return { ...sale, accountUse: { ...sale.accountUse, volume } };
}
