import type { AuditEntry } from '@pumpside/domain/api/audit';
import type { Format } from '@/shared/locales/createFormat';
import { i18n, textOf } from '@/shared/locales/i18n';

type Unit = 'money' | 'litres' | 'piecePrice' | 'percent' | 'quantity' | 'count' | 'dateTime' | 'day';

/** The log keeps figures as they are stored, and a field's name says which kind it holds. */
const UNITS: Record<string, Unit> = {
  amount: 'money',
  amountOff: 'money',
  creditLimit: 'money',
  minTotal: 'money',
  dailyVolumeLimit: 'litres',
  perLitreOff: 'piecePrice',
  price: 'piecePrice',
  percentOff: 'percent',
  taxRate: 'percent',
  freeQuantity: 'quantity',
  points: 'count',
  validFrom: 'dateTime',
  validTo: 'dateTime',
  firstDay: 'day',
  lastDay: 'day',
};

/** Where the words for a field's fixed values are. */
const WORDS: Record<string, (value: string) => string> = {
  role: value => `sign-in:role.${value}`,
  tier: value => `loyalty:tier.${value}`,
  accountType: value => `loyalty:accountType.${value}`,
  matter: value => `attention:kind.${value}.title`,
};

const t = i18n.getFixedT(null, 'audit');

function valueText(field: string, value: unknown, format: Format): string {
  if (value === null || value === undefined || String(value) === '') return t('none');
  if (typeof value === 'boolean') return i18n.t(value ? 'yes' : 'no');
  if (Array.isArray(value)) return value.join(', ');
  const unit = UNITS[field];
  if (unit) return format[unit](value as never);
  const key = WORDS[field]?.(String(value));
  return (key && textOf(key)) ?? String(value);
}

export function auditTitle({ action, subjectName: name }: AuditEntry): string {
  return textOf(`audit:action.${action}`, { name }) ?? t('otherAction', { name });
}

/** An entry's details and changes as labelled lines. Those without a label, such as ids, are left to the export. */
export function auditFacts({ details: { changes = {}, ...details } }: AuditEntry, format: Format): [label: string, text: string][] {
  const stated = Object.entries(details).flatMap(([field, value]) =>
    value === null ? [] : { field, text: valueText(field, value, format) }
  );
  const changed = Object.entries(changes as Record<string, { from: unknown; to: unknown }>).map(([field, { from, to }]) => ({
    field,
    text: t('change', { from: valueText(field, from, format), to: valueText(field, to, format) }),
  }));
  return [...stated, ...changed].flatMap(({ field, text }) => {
    const label = textOf(`audit:field.${field}`);
    return label ? [[label, text]] : [];
  });
}
