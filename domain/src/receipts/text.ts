import { plainLine, type Receipt, type ReceiptRow } from './receipt';

const WIDTH = 40;
const RULE = '-'.repeat(WIDTH);

function rowText({ label, value, style }: ReceiptRow): string {
  const left = (style === 'detail' ? '  ' : '') + plainLine(label);
  return value ? `${left} ${plainLine(value).padStart(WIDTH - left.length - 1)}` : left;
}

const linesOf = (...texts: (string | null | undefined)[]): string[] => texts.flatMap(text => (text ? plainLine(text) : []));

/** For sharing, and for the text part of a mail. */
export function receiptText({ seller, sellerDetails, copyMark, title, number, sections, footer }: Receipt): string {
  const blocks = [
    linesOf(seller, ...sellerDetails),
    linesOf(copyMark, title, number),
    ...sections.map(section => [...linesOf(section.title), ...section.rows.map(rowText)]),
    linesOf(...footer),
  ];
  return `${blocks.flatMap(lines => (lines.length > 0 ? lines.join('\n') : [])).join(`\n${RULE}\n`)}\n`;
}
