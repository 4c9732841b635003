import type { Cents } from '../money';
import { completed, netPaid, outstanding, planRefunds, refundsDue, withPayments } from './balance';
import { isPayable, paymentStarted } from './cartEvents';
import { repriced } from './draft';
import { approvalCodeSchema, type AccountUse, type Payment } from './payment';
import { refuse } from './refuse';
import { fuelLineOf, MAX_ENTRIES, type Sale, type WriteOff } from './sale';

export type PaymentEvent =
  | { type: 'cardStarted'; amount: Cents }
  | { type: 'cardDeclined' }
  | { type: 'paymentTaken'; payment: Payment; accountUse?: AccountUse }
  | { type: 'paymentsUndone'; newId: () => string }
  | { type: 'refundGiven'; refundId: string; approvalCode: string | null }
  | { type: 'refundLeftUnclaimed' }
  | { type: 'writtenOff'; writeOff: Omit<WriteOff, 'amount'> };

/** Change of 1,000.00 or more is a slip of the finger, or a barcode scanned into the field. */
export const MAX_CHANGE = 99_999;

export function reducePayment(sale: Sale, event: PaymentEvent): Sale {
  switch (event.type) {
    case 'cardStarted':
      checkAmount(sale, event.amount);
      return { ...sale, pendingCard: event.amount };
    case 'cardDeclined':
      return { ...sale, pendingCard: null };
    case 'paymentTaken':
      return withPayment({ ...sale, accountUse: event.accountUse ?? sale.accountUse }, event.payment);
    case 'paymentsUndone':
      return undone(sale, event.newId);
    case 'refundGiven': {
      const due = refundsDue(sale).find(({ id }) => id === event.refundId) ?? refuse('noRefundDue');
      const approvalCode = due.method === 'card' ? checkedCode(event.approvalCode) : null;
      return withRefunds(
        sale,
        sale.refunds.map(refund => (refund === due ? { ...due, approvalCode, state: 'given' } : refund))
      );
    }
    case 'refundLeftUnclaimed':
      if (refundsDue(sale).length === 0) refuse('noRefundDue');
      return withRefunds(
        sale,
        sale.refunds.map(refund => (refund.state === 'due' ? { ...refund, state: 'unclaimed' } : refund))
      );
    case 'writtenOff':
      return writtenOff(sale, event.writeOff);
  }
}

export function checkReadyForMoney(sale: Sale): void {
  if (!isPayable(sale)) refuse('alreadyPaid');
  if (sale.lines.length === 0 && sale.payments.length === 0) refuse('cartEmpty');
  if (sale.pendingCard !== null) refuse('cardPending');
  if (refundsDue(sale).length > 0) refuse('refundFirst');
}

function checkAmount(sale: Sale, amount: Cents): void {
  checkReadyForMoney(sale);
  if (amount < 1 || amount > outstanding(sale)) refuse('invalidAmount');
  if (sale.payments.length + (amount < outstanding(sale) ? 2 : 1) > MAX_ENTRIES) refuse('tooManyPayments');
}

export const checkedCode = (code: string | null): string =>
  approvalCodeSchema.safeParse(code?.trim()).data ?? refuse('approvalCodeInvalid');

function withPayment(sale: Sale, payment: Payment): Sale {
  if (payment.method === 'card') {
    if (sale.pendingCard !== payment.amount) refuse('noCardPending');
    return withPayments({ ...sale, pendingCard: null }, [
      ...sale.payments,
      { ...payment, approvalCode: checkedCode(payment.approvalCode) },
    ]);
  }
  checkAmount(sale, payment.amount);
  if ((payment.cashGiven ?? 0) - payment.amount > MAX_CHANGE) refuse('cashTooHigh');
  return withPayments(sale, [...sale.payments, payment]);
}

export const isPrepaid = (sale: Sale): boolean => sale.fueling !== null && Boolean(fuelLineOf(sale)?.presetValue);

/** Cash is handed straight back and an account was never charged, but a card was: it gets a refund. */
function undone(sale: Sale, newId: () => string): Sale {
  if (!isPayable(sale)) refuse('alreadyPaid');
  if (isPrepaid(sale)) refuse('prepaymentFinal');
  const kept = withPayments(
    { ...sale, accountUse: null },
    sale.payments.filter(({ method }) => method === 'card')
  );
  return { ...kept, refunds: [...kept.refunds, ...planRefunds(kept, netPaid(kept), newId)] };
}

function withRefunds(sale: Sale, refunds: Sale['refunds']): Sale {
  return sale.settlement === 'refundDue' ? completed({ ...sale, refunds }) : { ...sale, refunds };
}

/** Fuel that nobody paid for earns no points and uses none, nor any coupon. */
function writtenOff(sale: Sale, writeOff: Omit<WriteOff, 'amount'>): Sale {
  if (sale.settlement !== 'due') refuse('notUnpaidFill');
  checkReadyForMoney(sale);
  const lost = paymentStarted(sale) ? sale : repriced({ ...sale, customerId: null, customer: null, coupons: [], pointsRequested: 0 });
  return completed({ ...lost, writeOff: { ...writeOff, amount: outstanding(lost) } });
}
