import type { Station } from '@pumpside/domain/catalogue';
import { lineValue } from '@pumpside/domain/pricing/lines';
import { receiptNumberText, type ReceiptNumber } from '@pumpside/domain/receiptNumber';
import type { Receipt, ReceiptRow } from '@pumpside/domain/receipts/receipt';
import { changeOf, sumOf } from '@pumpside/domain/sale/balance';
import type { Sale, SaleLine } from '@pumpside/domain/sale/sale';
import { mailTexts } from '../mail/mailTexts';

/** Names as the server has them, which only an administrator can set. */
export interface TrustedWords {
  station: Station;
  productNames: Map<string, string>;
  operator: string | undefined;
  plate: string | undefined;
  receiptNumber: ReceiptNumber | null;
}

/** It takes figures from the sale and none of its text, since a till could otherwise mail anything in the station's name. */
export function mailedReceipt(sale: Sale, words: TrustedWords, language: string): Receipt {
  const { station, productNames, operator, plate, receiptNumber } = words;
  const t = mailTexts(language);
  const { seller, currency, timeZone } = station;
  const figure = (value: number, places: number, leastPlaces: number = places): string =>
    (value / 10 ** places).toLocaleString(language, { minimumFractionDigits: leastPlaces, maximumFractionDigits: places });
  const fact = (label: string, value: string | undefined): ReceiptRow[] => (value ? [{ label, value }] : []);
  const unlessZero = (label: string, value: number, places: number = 2): ReceiptRow[] =>
    value === 0 ? [] : fact(label, figure(value, places));

  const lineRows = (line: SaleLine): ReceiptRow[] => {
    const [quantityPlaces, pricePlaces] = line.unit === 'litre' ? [2, 3] : [0, 2];
    const factors = { quantity: figure(line.quantity, 2, quantityPlaces), price: figure(line.unitPrice, 3, pricePlaces) };
    return [
      { label: productNames.get(line.productId) ?? t('receipt.item'), value: figure(lineValue(line), 2), style: 'strong' },
      { label: t(`receipt.${line.unit}`, factors), style: 'detail' },
      ...unlessZero(t('receipt.discount'), -line.discount).map(row => ({ ...row, style: 'detail' as const })),
    ];
  };

  const time = new Date(sale.settledAt ?? sale.createdAt).toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short', timeZone });
  const sections = [
    [
      fact(t('receipt.time'), time),
      fact(t('receipt.operator'), operator),
      fact(t('receipt.pump'), sale.fueling?.pumpNo.toString()),
      fact(t('receipt.plate'), plate),
    ],
    sale.lines.map(lineRows),
    [
      unlessZero(t('receipt.paidInPoints'), -sale.pointsRedeemed),
      [{ label: t('receipt.total', { currency }), value: figure(sale.total, 2), style: 'total' as const }],
      ...sale.payments.map(({ method, amount, cashGiven }) => unlessZero(t(`receipt.method.${method}`), cashGiven ?? amount)),
      unlessZero(t('receipt.change'), changeOf(sale)),
      unlessZero(t('receipt.refund'), sumOf(sale.refunds)),
    ],
    sale.tax.map(({ rate, gross, amount }) =>
      fact(t('receipt.tax', { rate: figure(rate, 3, 0), gross: figure(gross, 2) }), figure(amount, 2))
    ),
    [unlessZero(t('receipt.pointsEarned'), sale.pointsEarned, 0)],
  ];

  return {
    title: t('receipt.title'),
    number: receiptNumber && receiptNumberText(receiptNumber),
    copyMark: t('receipt.copy'),
    seller: seller.name || station.name,
    sellerDetails: [...seller.address.split('\n'), seller.taxNumber && t('receipt.taxNumber', seller)],
    sections: sections.map(rows => ({ rows: rows.flat() })),
    footer: seller.footer.split('\n'),
  };
}
