import type { Account } from '@pumpside/domain/catalogue';
import type { GoodsReturn, SaleVoid } from '@pumpside/domain/counter/corrections';
import type { CashMovement } from '@pumpside/domain/counter/shift';
import type { TopUp } from '@pumpside/domain/loyalty/topUp';
import type { Cents } from '@pumpside/domain/money';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import type { ReceiptSection } from '@pumpside/domain/receipts/receipt';
import { sumOf } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { Format } from '@/shared/locales/createFormat';
import { i18n } from '@/shared/locales/i18n';
import { paymentRows, pointsSection, refundRows, row, section, taxSection, type ReceiptBody } from './layout';

export interface ToppedUpAccount {
  initials: string;
  accountType: Account['type'];
  /** After the top-up. */
  balance: Cents;
}

const t = i18n.getFixedT(null, 'receipts');

const originalSection = (sale: Sale | null): ReceiptSection =>
  section([sale?.receiptNumber && row(t('paper.original'), receiptNumberText(sale.receiptNumber))]);

const reasonSection = (reason: string): ReceiptSection => section([row(reason)], t('paper.reason'));

export function voidLayout(sale: Sale, record: SaleVoid, pointsBalance: number | null, format: Format): ReceiptBody {
  return {
    title: t('title.void'),
    number: null,
    at: record.at,
    operator: record.approvedBy,
    sections: [
      originalSection(sale),
      section([row(t('paper.refundTotal'), format.money(sumOf(record.refunds)), 'total'), ...refundRows(record.refunds, format)]),
      pointsSection({ restored: sale.pointsRedeemed, takenBack: sale.pointsEarned }, pointsBalance, format),
      reasonSection(record.reason),
    ],
  };
}

export function returnLayout(sale: Sale, record: GoodsReturn, pointsBalance: number | null, format: Format): ReceiptBody {
  const { lines, total, pointsRestored, pointsTakenBack } = record;
  return {
    title: t('title.return'),
    number: receiptNumberText(record.receiptNumber),
    at: record.at,
    operator: record.approvedBy,
    sections: [
      originalSection(sale),
      section(
        lines.map(({ name, quantity, amount }) =>
          row(t('paper.returned', { quantity: format.quantity(quantity), name }), format.amount(amount))
        )
      ),
      section([
        pointsRestored > 0 && row(t('paper.paidInPoints'), format.amount(-pointsRestored)),
        row(t('paper.refundTotal'), format.money(total), 'total'),
        ...refundRows(record.refunds, format),
      ]),
      taxSection(record.tax, format),
      pointsSection({ restored: pointsRestored, takenBack: pointsTakenBack }, pointsBalance, format),
      reasonSection(record.reason),
    ],
  };
}

export function topUpLayout(topUp: TopUp, { initials, accountType, balance }: ToppedUpAccount, format: Format): ReceiptBody {
  return {
    title: t('title.topUp'),
    number: receiptNumberText(topUp.receiptNumber),
    at: topUp.at,
    operator: topUp.operator,
    sections: [
      section([row(t('paper.total'), format.money(topUp.amount), 'total'), ...paymentRows([topUp], format)]),
      section([row(t(`method.${accountType}Account`), initials), row(t('paper.accountBalance'), format.money(balance), 'strong')]),
    ],
  };
}

/** `sale` is the one whose unclaimed refund is paid out. */
export function cashMovementLayout({ kind, amount, reason, at, operator }: CashMovement, sale: Sale | null, format: Format): ReceiptBody {
  return {
    title: t(`title.${kind}`),
    number: null,
    at,
    operator,
    sections: [originalSection(sale), section([row(t('paper.total'), format.money(amount), 'total')]), reasonSection(reason)],
  };
}

export function testPageLayout(issued: Pick<ReceiptBody, 'at' | 'operator'>, format: Format): ReceiptBody {
  return {
    ...issued,
    title: t('title.testPage'),
    number: null,
    sections: [section([row(t('paper.characters'), 'äéñøß'), row(t('paper.total'), format.money(0), 'total')])],
  };
}
