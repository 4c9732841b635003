import type { Instant } from '@pumpside/domain/fields';

export type Cancel = () => void;

export interface Clock {
  /** Stamps records and brings in scheduled prices. No deadline rests on it. */
  now(): Instant;
  /** Milliseconds that never jump. */
  elapsed(): number;
  after(ms: number, action: () => void): Cancel;
}

export const nodeClock: Clock = {
  now: () => new Date().toISOString(),
  elapsed: () => process.uptime() * 1000,
  after(ms, action) {
    const timer = setTimeout(action, ms).unref();
    return () => timer.close();
  },
};

export function every(clock: Clock, ms: number, action: () => void): Cancel {
  const tick = (): void => {
    cancel = clock.after(ms, tick);
    action();
  };
  let cancel = clock.after(ms, tick);
  return () => cancel();
}
