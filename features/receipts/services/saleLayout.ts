import { isWrittenOffWhole } from '@pumpside/domain/counter/returns';
import { lineValue } from '@pumpside/domain/pricing/lines';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import type { ReceiptRow, ReceiptSection } from '@pumpside/domain/receipts/receipt';
import type { Sale, SaleLine } from '@pumpside/domain/sale/sale';
import type { Format } from '@/shared/locales/createFormat';
import { i18n } from '@/shared/locales/i18n';
import { detail, paymentRows, pointsSection, refundRows, row, rowsOf, section, taxSection, type ReceiptBody } from './layout';

const t = i18n.getFixedT(null, 'receipts');

function ruleLabel(sale: Sale, line: SaleLine, format: Format): string {
  const rule = sale.rules.find(({ id }) => id === line.ruleId);
  return rule?.kind === 'perLitre'
    ? t('paper.offPerLitre', { amount: format.piecePrice(rule.value) })
    : t('paper.offPercent', { percent: format.percent(rule?.value ?? 0) });
}

function lineRows(sale: Sale, line: SaleLine, format: Format): ReceiptRow[] {
  const pump = line.kind === 'fuel' ? sale.fueling?.pumpNo : undefined;
  const factors =
    line.unit === 'litre'
      ? { quantity: format.litres(line.quantity), price: format.unitPrice(line.unitPrice) }
      : { quantity: format.quantity(line.quantity), price: format.piecePrice(line.unitPrice) };
  return rowsOf([
    row(pump ? t('paper.fuel', { grade: line.name, pump }) : line.name, format.amount(lineValue(line)), 'strong'),
    detail(t('paper.times', factors)),
    line.ruleDiscount > 0 && detail(ruleLabel(sale, line, format), format.amount(-line.ruleDiscount)),
  ]);
}

function billSections(sale: Sale, format: Format): ReceiptSection[] {
  const { lines, fueling, accountUse, writeOff } = sale;
  const coupons = sale.appliedCoupons.filter(({ discount }) => discount > 0);
  const plate = accountUse?.plate ?? writeOff?.plate ?? null;
  const odometer = accountUse?.odometer ?? null;
  return [
    section([
      fueling && !lines.some(({ kind }) => kind === 'fuel') && row(t('paper.noFuel', { pump: fueling.pumpNo })),
      ...lines.flatMap(line => lineRows(sale, line, format)),
      ...coupons.map(({ code, discount }) => row(t('paper.coupon', { code }), format.amount(-discount))),
    ]),
    section([
      sale.total !== sale.subtotal && row(t('paper.subtotal'), format.amount(sale.subtotal)),
      sale.discountTotal > 0 && row(t('paper.discounts'), format.amount(-sale.discountTotal)),
      sale.pointsRedeemed > 0 && row(t('paper.paidInPoints'), format.amount(-sale.pointsRedeemed)),
      row(t('paper.total'), format.money(sale.total), 'total'),
      ...paymentRows(sale.payments, format),
      ...refundRows(sale.refunds, format),
      sale.waived > 0 && row(t('paper.waived'), format.amount(sale.waived)),
      writeOff && row(t('paper.writtenOff'), format.amount(writeOff.amount)),
    ]),
    section([
      plate !== null && row(t('paper.plate'), plate),
      odometer !== null && row(t('paper.odometer'), format.count(odometer)),
      fueling?.typedBy && row(t('paper.typedBy'), fueling.typedBy.name),
      writeOff && row(t('paper.approvedBy'), writeOff.approvedBy.name),
      writeOff && writeOff.note !== '' && detail(writeOff.note),
    ]),
  ];
}

export function saleLayout(sale: Sale, pointsBalance: number | null, format: Format): ReceiptBody {
  const loss = isWrittenOffWhole(sale) ? sale.writeOff?.kind : undefined;
  return {
    title: t(`title.${loss ?? 'sale'}`),
    number: sale.receiptNumber && receiptNumberText(sale.receiptNumber),
    at: sale.settledAt ?? sale.createdAt,
    operator: sale.operator,
    sections: [
      ...billSections(sale, format),
      taxSection(loss ? [] : sale.tax, format),
      pointsSection({ used: sale.pointsRedeemed, earned: sale.pointsEarned }, pointsBalance, format),
    ],
  };
}

export function prepaymentLayout(sale: Sale, format: Format): ReceiptBody {
  return {
    title: t('title.prepayment'),
    number: null,
    at: sale.fueling?.authorizedAt ?? sale.createdAt,
    operator: sale.operator,
    sections: [...billSections(sale, format), section([row(t('paper.prepaymentNote'))])],
  };
}
