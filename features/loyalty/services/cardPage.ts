import type { Customer } from '@pumpside/domain/catalogue';
import { groupedCode } from '@pumpside/domain/loyalty/cards';
import escapeHtml from 'escape-html';
import { qrSvg } from '@/features/scanner/qr';
import { i18n } from '@/shared/locales/i18n';

/** Narrow enough for a 58 mm roll. */
export function cardPage({ cardCode, initials }: Pick<Customer, 'cardCode' | 'initials'>): string {
  const t = i18n.getFixedT(null, 'loyalty');
  const title = escapeHtml(t('issued.pageTitle'));
  return `<!doctype html><meta charset="utf-8"><title>${title}</title>
    <body style="width: 48mm; margin: 4mm auto; font: 10pt sans-serif; text-align: center">
      <h2>${title} · ${escapeHtml(initials)}</h2>
      ${qrSvg(cardCode)}
      <h3>${escapeHtml(groupedCode(cardCode))}</h3>
      <p>${escapeHtml(t('issued.pageHelp'))}</p>
    </body>`;
}
