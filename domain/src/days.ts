import { TZDate } from '@date-fns/tz';
import type { Instant } from './fields';

/** The calendar date, as 2027-01-15, on which an instant falls in a time zone. */
export function dayIn(timeZone: string, at: Instant): string {
  return new TZDate(at, timeZone).toISOString().slice(0, 10);
}
