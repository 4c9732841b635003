import type { Figures, TakingsRow } from '@pumpside/domain/api/reports';
import { addDays, type Period } from '@pumpside/domain/period';

export type Slot = Figures & { key: string; label: string; tick?: string };

interface Scale {
  unit: 'day' | 'month' | 'year';
  mostDays: number;
  /** How much of a date names its slot. */
  keyLength: number;
  label: Intl.DateTimeFormatOptions;
  tick: Intl.DateTimeFormatOptions;
}

const dayOfMonth = { day: 'numeric', month: 'short' } as const;
const YEARS: Scale = { unit: 'year', mostDays: Infinity, keyLength: 4, label: { year: 'numeric' }, tick: { year: 'numeric' } };
const FINER: Scale[] = [
  { unit: 'day', mostDays: 92, keyLength: 10, label: { weekday: 'short', ...dayOfMonth }, tick: dayOfMonth },
  { unit: 'month', mostDays: 5 * 366, keyLength: 7, label: { month: 'long', year: 'numeric' }, tick: { month: 'short', year: 'numeric' } },
];

function sumInto(keys: Iterable<string>, rows: readonly TakingsRow[], keyOf: (key: string) => string): [string, Figures][] {
  const slots = new Map([...keys].map(key => [key, { sales: 0, takings: 0, volume: 0 }]));
  for (const row of rows) {
    const slot = slots.get(keyOf(row.key));
    if (slot) for (const figure of ['sales', 'takings', 'volume'] as const) slot[figure] += row[figure];
  }
  return [...slots];
}

/** Every day of a period, the empty ones too. A long period is told in months or years. */
export function overPeriod(rows: readonly TakingsRow[], { from, to }: Period, locale: string): { unit: Scale['unit']; slots: Slot[] } {
  const days = (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
  const scale = FINER.find(({ mostDays }) => days <= mostDays) ?? YEARS;
  const keyOf = (day: string): string => day.slice(0, scale.keyLength);
  const keys = new Set(Array.from({ length: days }, (_, index) => keyOf(addDays(from, index))));
  const label = new Intl.DateTimeFormat(locale, { ...scale.label, timeZone: 'UTC' });
  const tick = new Intl.DateTimeFormat(locale, { ...scale.tick, timeZone: 'UTC' });
  const slots = sumInto(keys, rows, keyOf).map(([key, figures]) => {
    return { key, label: label.format(new Date(key)), tick: tick.format(new Date(key)), ...figures };
  });
  return { unit: scale.unit, slots };
}

/** All 24 hours, each added up over the period's days. */
export function overDay(rows: readonly TakingsRow[], locale: string): Slot[] {
  const clock = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  const at = (hour: number): string => clock.format(hour * 3_600_000);
  const hours = Array.from({ length: 24 }, (_, hour) => String(hour));
  return sumInto(hours, rows, key => key).map(([key, figures]) => {
    return { key, label: `${at(Number(key))} – ${at(Number(key) + 1)}`, tick: at(Number(key)), ...figures };
  });
}
