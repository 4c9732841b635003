import type { Instant } from '@pumpside/domain/fields';

export type Cancel = () => void;

export interface Clock {
  /** The device's time of day, which may be wrong and may jump. */
  now(): Instant;
  /** Milliseconds from some start, which never jump. Waits and deadlines use this. */
  elapsed(): number;
  after(ms: number, action: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => new Date().toISOString(),
  elapsed: () => performance.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
