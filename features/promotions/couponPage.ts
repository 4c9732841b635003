import type { Offer } from '@pumpside/domain/api/coupons';
import escapeHtml from 'escape-html';
import { qrSvg } from '@/features/scanner/qr';
import { offerConditions, offerTitle } from './wording';

const STYLE = `
  body { margin: 0; font: 8pt/1.3 system-ui, sans-serif }
  section { display: inline-block; box-sizing: border-box; width: 60mm; padding: 4mm; border: 0.5pt dashed #757575;
    text-align: center; vertical-align: top; break-inside: avoid; overflow-wrap: anywhere }
  h2 { margin: 1mm 0; font-size: 12pt } svg { width: 28mm } code { display: block; margin-bottom: 1mm; font-size: 12pt; font-weight: bold }`;

/** Coupons to cut out, three abreast on A4 or Letter. */
export function couponPage(offer: Offer, codes: string[], station: string): string {
  const title = escapeHtml(offerTitle(offer));
  const conditions = offerConditions(offer).map(escapeHtml).join('<br>');
  const coupons = codes.map(
    code => `<section>${escapeHtml(station)}<h2>${title}</h2>${qrSvg(code)}<code>${escapeHtml(code)}</code>${conditions}</section>`
  );
  return `<!doctype html><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>${coupons.join('')}`;
}
