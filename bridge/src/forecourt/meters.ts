import type { RecordOf } from '../journal/records';

type Meter = RecordOf<'meters'>;

/** Some meters count whole litres, so a smaller gap waits until it adds up. */
export const SMALLEST_SURPLUS = 100;

/** Compares a reading with the deliveries. The surplus is fuel that none of them holds, and the new record counts it as held. */
export function compareMeter(meter: Meter | undefined, read: number, smallest: number): { meter: Meter; surplus: number } {
  const agreed = { read, expected: read, fills: 0 };
  // A meter that has gone back was replaced, or has rolled over.
  if (!meter || read < meter.read) return { meter: agreed, surplus: 0 };
  const gap = read - meter.expected;
  // A meter is finer than a display, so each fill may round by a centilitre.
  if (Math.abs(gap) <= meter.fills) return { meter: agreed, surplus: 0 };
  if (gap >= smallest) return { meter: agreed, surplus: gap };
  // A meter that lags must not lower what is expected, or the same litres would be found again when it catches up.
  return { meter: { ...meter, read }, surplus: 0 };
}
