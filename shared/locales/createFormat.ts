import { decimalText } from '@pumpside/domain/decimal';
import type { Instant } from '@pumpside/domain/fields';
import { i18n } from './i18n';

export interface FormatSettings {
  locale: string;
  /** Without one, money is shown as a plain amount. */
  currency?: string;
  timeZone?: string;
}

/** Figures go in as they are stored: cents, centilitres, and thousandths for prices and percents. */
export interface Format {
  /** €74.09 */
  money(cents: number): string;
  /** 74.09 or −4.33 */
  amount(cents: number): string;
  /** 43.27 L */
  litres(centilitres: number): string;
  /** A line's hundredths as 2 or 2.5 */
  quantity(hundredths: number): string;
  /** 1.650, as fuel is priced */
  unitPrice(thousandths: number): string;
  /** 2.30, with a third decimal only if it has one */
  piecePrice(thousandths: number): string;
  /** 8.875% */
  percent(thousandths: number): string;
  /** 1,234 */
  count(whole: number): string;
  /** What a decimal field starts with: no grouping, so that it reads back the same. */
  typed(value: number, places: number): string;
  decimalMark: string;
  time(at: Instant): string;
  date(at: Instant): string;
  dateTime(at: Instant): string;
  /** A calendar date such as 2027-01-15, which no time zone moves. */
  day(isoDate: string): string;
  /** 12 min ago */
  age(at: Instant, now: Instant): string;
  /** 1:42 */
  countdown(ms: number): string;
}

/** A formatter is slow to build, most of all on Hermes, so each is built when first used and then kept. */
function lazily<Input>(build: () => { format(input: Input): string }): (input: Input) => string {
  let formatter: ReturnType<typeof build> | undefined;
  return input => (formatter ??= build()).format(input);
}

/** Hermes has no Intl.RelativeTimeFormat. */
function age(at: Instant, now: Instant): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(at)) / 60_000);
  if (minutes < 1) return i18n.t('age.now');
  if (minutes < 60) return i18n.t('age.minutes', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? i18n.t('age.hours', { count: hours }) : i18n.t('age.days', { count: Math.floor(hours / 24) });
}

function countdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function createFormat({ locale, currency, timeZone }: FormatSettings): Format {
  const figure = (places: number, options: Intl.NumberFormatOptions = {}): ((value: number) => string) => {
    const format = lazily<number>(
      () => new Intl.NumberFormat(locale, { minimumFractionDigits: places, maximumFractionDigits: places, ...options })
    );
    // Adding zero turns -0 into 0. The quotient is only printed, and rounds back to the same digits.
    return value => format(value / 10 ** places + 0).replace('-', '−');
  };
  const moment = (options: Intl.DateTimeFormatOptions): ((at: string) => string) => {
    const format = lazily<Date>(() => new Intl.DateTimeFormat(locale, { timeZone, ...options }));
    return at => format(new Date(at));
  };
  const calendar = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  const amount = figure(2);
  const decimalMark = amount(0).includes(',') ? ',' : '.';

  return {
    money: currency ? figure(2, { style: 'currency', currency }) : amount,
    amount,
    litres: centilitres => i18n.t('litres', { volume: amount(centilitres) }),
    quantity: figure(2, { minimumFractionDigits: 0 }),
    unitPrice: figure(3),
    piecePrice: figure(3, { minimumFractionDigits: 2 }),
    percent: figure(5, { style: 'percent', minimumFractionDigits: 0, maximumFractionDigits: 3 }),
    count: figure(0),
    typed: (value, places) => (places === 0 ? String(value) : decimalText(value, places).replace('.', decimalMark)),
    decimalMark,
    time: moment(clock),
    date: moment(calendar),
    dateTime: moment({ ...calendar, ...clock }),
    day: moment({ ...calendar, timeZone: 'UTC' }),
    age,
    countdown,
  };
}
