import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import type { Instant } from './fields';

export const daySchema = z.iso.date().refine(day => day >= '2000' && day < '3000', 'management:invalid.date');

/** Calendar days, with both ends inside it. Add to it with `safeExtend`. */
export const periodSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'management:invalid.periodOrder' });
export type Period = z.infer<typeof periodSchema>;

export const addDays = (day: string, count: number): string => new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

const monthUpTo = (day: string): Period => ({ from: `${day.slice(0, 8)}01`, to: day });

export const PERIODS = {
  today: today => ({ from: today, to: today }),
  yesterday: today => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  last7Days: today => ({ from: addDays(today, -6), to: today }),
  last30Days: today => ({ from: addDays(today, -29), to: today }),
  thisMonth: monthUpTo,
  lastMonth: today => monthUpTo(addDays(monthUpTo(today).from, -1)),
} satisfies Record<string, (today: string) => Period>;
export type PeriodName = keyof typeof PERIODS;

/** What a zone's clocks show at an instant, as 2027-01-15T06:00. */
export const wallTimeIn = (timeZone: string, at: Instant): string => new TZDate(at, timeZone).toISOString().slice(0, 16);

/** The inverse of `wallTimeIn`. */
export function instantIn(timeZone: string, wallTime: string): Instant {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = wallTime.split(/\D/).map(Number);
  return new Date(+new TZDate(year, month - 1, day, hour, minute, timeZone)).toISOString();
}

/** The first and the last millisecond of a period. */
export function boundsIn(timeZone: string, { from, to }: Period): { first: Instant; last: Instant } {
  return { first: instantIn(timeZone, from), last: new Date(Date.parse(instantIn(timeZone, addDays(to, 1))) - 1).toISOString() };
}
