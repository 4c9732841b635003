import escapeHtml from 'escape-html';
import { plainLine, type Receipt, type ReceiptRow } from './receipt';

/** As wide as an 80 mm roll prints, and narrower on a narrower one. */
const STYLE = `
  @page { margin: 4mm }
  body { max-width: 72mm; margin: 0 auto; color: #000; background: #fff; font: 9pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
  div + div { margin-top: 2mm; padding-top: 2mm; border-top: 1px dashed #000 }
  h1, h2, h3, p { margin: 0; font-size: inherit }
  h1, .total { font-size: 12pt }
  h1, h2, p { text-align: center }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  td { padding: 0; vertical-align: top }
  td + td { padding-left: 2mm; text-align: right; overflow-wrap: normal }
  .strong, .total { font-weight: bold }
  .detail td:first-child { padding-left: 3mm }`;

const element = (tag: string, ...texts: (string | null | undefined)[]): string =>
  texts.map(text => (text ? `<${tag}>${escapeHtml(plainLine(text))}</${tag}>` : '')).join('');

/** Mail programs lay out tables and little else. One for each row lets a long value take room from its own label only. */
const rowHtml = ({ label, value, style }: ReceiptRow): string =>
  `<table${style ? ` class="${style}"` : ''}><tr>${element('td', label, value)}</tr></table>`;

/** A whole page, for the system's print dialog and for mail. */
export function receiptHtml({ seller, sellerDetails, copyMark, title, number, sections, footer }: Receipt): string {
  const blocks = [
    element('h1', seller) + element('p', ...sellerDetails),
    element('h2', copyMark, title) + element('p', number),
    ...sections.map(section => element('h3', section.title) + section.rows.map(rowHtml).join('')),
    element('p', ...footer),
  ];
  const head = `<meta charset="utf-8"><meta name="viewport" content="width=device-width">${element('title', number ?? title)}`;
  return `<!doctype html><html><head>${head}<style>${STYLE}</style></head><body>${blocks.map(block => block && `<div>${block}</div>`).join('')}</body></html>`;
}
