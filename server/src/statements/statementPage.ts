import escapeHtml from 'escape-html';
import { isPurchase, type FullStatement } from './queries';
import type { Wording } from './wording';

type Cells = (string | number | null)[];

const STYLE = `
  body { font: 10pt/1.4 system-ui, sans-serif; color: #212121; max-width: 190mm; margin: 0 auto }
  h1 { font-size: 18pt; margin: 12pt 0 0 } h2 { font-size: 12pt; margin: 18pt 0 4pt; break-after: avoid }
  p { margin: 0; white-space: pre-line }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums } tr { break-inside: avoid }
  th, td { padding: 3pt 6pt 3pt 0; border-bottom: 0.5pt solid #bdbdbd; text-align: left; overflow-wrap: anywhere }
  .figure { text-align: right; white-space: nowrap } .total { font-weight: bold }`;

/** The last `figures` columns are aligned right. */
function table(title: string, figures: number, { head, rows, total }: { head?: Cells; rows: Cells[]; total: Cells }): string {
  const cells = (tag: string, values: Cells): string =>
    values
      .map(
        (value, index) => `<${tag}${index < values.length - figures ? '' : ' class="figure"'}>${escapeHtml(String(value ?? ''))}</${tag}>`
      )
      .join('');
  const body = rows.map(row => `<tr>${cells('td', row)}</tr>`).join('\n');
  return `<h2>${escapeHtml(title)}</h2><table>${head ? `<thead><tr>${cells('th', head)}</tr></thead>` : ''}
    <tbody>${body}<tr class="total">${cells('td', total)}</tr></tbody></table>`;
}

/** The same page is printed and mailed. */
export function statementPage(statement: FullStatement, { t, language, figure, moment, facts }: Wording): string {
  const { issuer, holder, entries, vehicles } = statement;
  const titles = (...names: ('time' | 'station' | 'receipt' | 'item' | 'odometer' | 'litres' | 'amount' | 'note')[]): Cells =>
    names.map(name => t(`statement.column.${name}`));

  const summary = table(t('statement.summary', facts), 1, {
    rows: [
      [t('statement.opening'), figure(statement.opening)],
      [t('statement.purchases'), figure(-statement.purchases)],
      [t('statement.payments'), figure(statement.payments)],
      [t('statement.corrections'), figure(statement.corrections)],
    ],
    total: [t('statement.closing'), figure(statement.closing)],
  });

  const purchases = new Map(vehicles.map(({ plate }) => [plate, [] as Cells[]]));
  for (const { plate, kind, at, station, receiptNumber, product, odometer, volume, amount } of entries.filter(isPurchase)) {
    const item = (kind === 'sale' && product) || t(`statement.kind.${kind}`);
    purchases.get(plate)?.push([moment(at), station, receiptNumber, item, odometer, volume === 0 ? null : figure(volume), figure(-amount)]);
  }
  const byVehicle = vehicles.map(({ plate, volume, amount }) =>
    table(plate ?? t('statement.noVehicle'), 3, {
      head: titles('time', 'station', 'receipt', 'item', 'odometer', 'litres', 'amount'),
      rows: purchases.get(plate) ?? [],
      total: [t('statement.total'), null, null, null, null, figure(volume), figure(amount)],
    })
  );

  const others = entries.filter(entry => !isPurchase(entry));
  const paid = table(t('statement.otherEntries'), 1, {
    head: titles('time', 'item', 'note', 'amount'),
    rows: others.map(({ at, kind, note, receiptNumber, amount }) => [
      moment(at),
      t(`statement.kind.${kind}`),
      note ?? receiptNumber,
      figure(amount),
    ]),
    total: [t('statement.total'), null, null, figure(statement.payments + statement.corrections)],
  });

  const lines = (...texts: string[]): string => `<p>${escapeHtml(texts.filter(Boolean).join('\n'))}</p>`;
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${escapeHtml(t('statement.subject', facts))}</title>
    <style>${STYLE}</style></head><body>${lines(facts.seller, issuer.seller.address, issuer.seller.taxNumber)}
    <h1>${escapeHtml(t('statement.title'))}</h1>${lines(holder.name, t(`statement.type.${holder.type}`), t('statement.period', facts))}
    ${summary}${byVehicle.join('')}${others.length > 0 ? paid : ''}</body></html>`;
}
