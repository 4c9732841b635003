import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { plainLine, type Receipt, type ReceiptRow } from '@pumpside/domain/receipts/receipt';
import type { PaperWidth } from '../repositories/printerSetup';

/** Some 80 mm printers fit 48 characters, and all fit 42. */
const COLUMNS = { 58: 32, 80: 42 };
const MIN_LABEL_COLUMNS = 10;

function newEncoder(paperWidth: PaperWidth): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMNS[paperWidth],
    feedBeforeCut: 4,
    // The DOS code pages draw symbols on the control codes. There "←" is ESC, so a product named "←p" would open the drawer.
    codepageCandidates: ['windows1252', 'windows1250', 'windows1251', 'windows1253', 'windows1254', 'windows1257'],
  }).initialize();
}

/** No code page has the typographic minus, or accents apart from their letters. */
const printable = (text: string): string => plainLine(text).normalize('NFC').replaceAll('−', '-');

/** The encoder's search for a code page takes ten times as long as the rest, so Western text, which needs none, skips it. */
const readyFor = (encoder: ReceiptPrinterEncoder, text: string): ReceiptPrinterEncoder =>
  encoder.codepage(/^[ -ÿ€]*$/.test(text) ? 'windows1252' : 'auto');

const addLine = (encoder: ReceiptPrinterEncoder, text: string): ReceiptPrinterEncoder => readyFor(encoder, text).line(text);

function addCentred(encoder: ReceiptPrinterEncoder, bold: (string | undefined)[], plain: (string | null)[]): void {
  encoder.align('center').bold(true);
  for (const text of bold) if (text) addLine(encoder, printable(text));
  encoder.bold(false);
  for (const text of plain) if (text) addLine(encoder, printable(text));
  encoder.align('left');
}

function addRow(encoder: ReceiptPrinterEncoder, row: ReceiptRow): void {
  const [label, value] = [printable(row.label), printable(row.value ?? '')];
  const indent = row.style === 'detail' ? 2 : 0;
  const valueWidth = Math.min(value.length + 1, encoder.columns - MIN_LABEL_COLUMNS);
  readyFor(encoder, label + value)
    .bold(row.style === 'strong' || row.style === 'total')
    .height(row.style === 'total' ? 2 : 1)
    .table(
      [
        { width: encoder.columns - indent - valueWidth, marginLeft: indent },
        { width: valueWidth, align: 'right' },
      ],
      [[label, value]]
    )
    .height(1)
    .bold(false);
}

export const drawerKick = (): Uint8Array => newEncoder(80).pulse().encode();

/** The drawer opens first, so that the cashier does not wait for the paper. */
export function receiptEscPos(receipt: Receipt, paperWidth: PaperWidth, opensDrawer: boolean): Uint8Array {
  const encoder = newEncoder(paperWidth);
  const rule = '-'.repeat(encoder.columns);
  if (opensDrawer) encoder.pulse();
  addCentred(encoder, [receipt.seller], receipt.sellerDetails);
  addCentred(addLine(encoder, rule), [receipt.copyMark, receipt.title], [receipt.number]);
  for (const { title, rows } of receipt.sections) {
    addLine(encoder, rule);
    if (title) addRow(encoder, { label: title, style: 'strong' });
    for (const row of rows) addRow(encoder, row);
  }
  if (receipt.footer.length > 0) addCentred(addLine(encoder, rule), [], receipt.footer);
  return encoder.cut('partial').encode();
}
