import type { Instant } from '@pumpside/domain/fields';
import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** The time of day. The component renders again every `everyMs`, or never if that is null. */
export function useNow(everyMs: number | null = 30_000): Instant {
  const { clock } = useServices();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => (everyMs === null ? undefined : clock.after(everyMs, tick)), [clock, everyMs, ticks]);
  return clock.now();
}
