import type { Instant } from '@pumpside/domain/fields';
import type { Receipt, ReceiptRow, ReceiptSection } from '@pumpside/domain/receipts/receipt';
import type { Payment, Refund } from '@pumpside/domain/sale/payment';
import type { Actor } from '@pumpside/domain/staff';
import type { Format } from '@/shared/locales/createFormat';
import { i18n } from '@/shared/locales/i18n';

/** The part of a receipt that is about its record. `ReceiptBook` puts the seller, the time and the till around it. */
export interface ReceiptBody extends Pick<Receipt, 'title' | 'number' | 'sections'> {
  at: Instant;
  operator: Actor;
  /** More rows for the block with the time and the till. */
  facts?: ReceiptRow[];
}

type MaybeRow = ReceiptRow | false | null | undefined;

const t = i18n.getFixedT(null, 'receipts');

export const row = (label: string, value?: string, style?: ReceiptRow['style']): ReceiptRow => ({ label, value, style });
export const detail = (label: string, value?: string): ReceiptRow => row(label, value, 'detail');

export const rowsOf = (rows: MaybeRow[]): ReceiptRow[] => rows.flatMap(maybe => maybe || []);

/** A section that has no rows is left off the receipt. */
export const section = (rows: MaybeRow[], title?: string): ReceiptSection => ({ title, rows: rowsOf(rows) });

const approvalRow = (code: string | null): MaybeRow => code !== null && detail(t('paper.approvalCode'), code);

export function paymentRows(payments: readonly Omit<Payment, 'id' | 'accountId'>[], format: Format): ReceiptRow[] {
  return payments.flatMap(({ method, amount, cashGiven, approvalCode }) =>
    rowsOf([
      row(t(`method.${method}`), format.amount(cashGiven ?? amount)),
      approvalRow(approvalCode),
      cashGiven !== null && cashGiven > amount && row(t('paper.change'), format.amount(cashGiven - amount), 'strong'),
    ])
  );
}

export function refundRows(refunds: readonly Refund[], format: Format): ReceiptRow[] {
  return refunds.flatMap(({ method, state, amount, approvalCode }) =>
    rowsOf([row(t(`refund.${state === 'unclaimed' ? state : method}`), format.amount(amount), 'strong'), approvalRow(approvalCode)])
  );
}

export function taxSection(tax: readonly { rate: number; gross: number; amount: number }[], format: Format): ReceiptSection {
  const rows = tax.map(({ rate, gross, amount }) =>
    row(t('paper.taxRate', { rate: format.percent(rate), gross: format.amount(gross) }), format.amount(amount))
  );
  return section(rows, t('paper.tax'));
}

/** Rows for the changes that are not zero, and then the balance after them. */
export function pointsSection(
  changes: Partial<Record<'earned' | 'used' | 'restored' | 'takenBack', number>>,
  balance: number | null,
  format: Format
): ReceiptSection {
  const rows = (['used', 'earned', 'restored', 'takenBack'] as const).map(change => {
    const points = changes[change] ?? 0;
    return points > 0 && row(t(`points.${change}`), format.count(points));
  });
  return section([...rows, balance !== null && row(t('points.balance'), format.count(balance))]);
}
