import { cents, sumBy, sumCents, type Cents } from '../money';
import type { Payment, Refund } from './payment';
import type { Sale } from './sale';

type Transfers = Pick<Sale, 'payments' | 'refunds'>;

/** Money goes back first to the account, then to the card, then as cash. */
const REFUND_ORDER: readonly Payment['method'][] = ['commercialAccount', 'clientAccount', 'card', 'cash'];

export const sumOf = (transfers: readonly { amount: Cents }[]): Cents => sumBy(transfers, ({ amount }) => amount);

/** What the customer has paid, less what is given or owed back. */
export const netPaid = ({ payments, refunds }: Transfers): Cents => cents(sumOf(payments) - sumOf(refunds));

/** What is still to pay; below zero when the customer has paid too much. */
export const outstanding = (sale: Sale): Cents => cents(sale.total - netPaid(sale) - sale.waived - (sale.writeOff?.amount ?? 0));

export const refundsDue = (sale: Sale): Refund[] => sale.refunds.filter(refund => refund.state === 'due');

/** Sends an amount back the way it came. An account is credited at once; a card or cash refund is due until the cashier gives it. */
export function planRefunds({ payments, refunds }: Transfers, amount: Cents, newId: () => string): Refund[] {
  let left: number = amount;
  return REFUND_ORDER.flatMap(method => {
    const paid = payments.filter(payment => payment.method === method);
    const share = Math.min(left, netPaid({ payments: paid, refunds: refunds.filter(refund => refund.method === method) }));
    if (share <= 0) return [];
    left -= share;
    const accountId = paid[0]?.accountId ?? null;
    return [{ id: newId(), method, amount: cents(share), accountId, approvalCode: null, state: accountId ? 'given' : 'due' }];
  });
}

export function changeOf({ payments }: Pick<Sale, 'payments'>): Cents {
  return sumCents(payments.map(({ cashGiven, amount }) => (cashGiven ?? amount) - amount));
}

export function withPayments(sale: Sale, payments: Payment[]): Sale {
  const cash = payments.flatMap(({ cashGiven }) => cashGiven ?? []);
  return {
    ...sale,
    payments,
    payMethod: [...payments].sort((a, b) => b.amount - a.amount)[0]?.method ?? null,
    accountId: payments.find(payment => payment.accountId)?.accountId ?? null,
    cashGiven: cash.length > 0 ? sumCents(cash) : null,
    approvalCode: payments.find(payment => payment.approvalCode)?.approvalCode ?? null,
  };
}

/** Completes a sale whose lines are final, with the settlement that its money gives. */
export function completed(sale: Sale): Sale {
  return { ...sale, state: 'completed', settlement: settlementOf(sale) };
}

function settlementOf(sale: Sale): Sale['settlement'] {
  if (outstanding(sale) > 0) return 'due';
  if (refundsDue(sale).length > 0) return 'refundDue';
  if (sale.writeOff) return 'writtenOff';
  return sale.refunds.some(refund => refund.state === 'unclaimed') ? 'refundUnclaimed' : 'paid';
}
