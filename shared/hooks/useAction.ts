import { Refusal } from '@pumpside/domain/refusal';
import { useCallback, useRef, useState } from 'react';
import { errorText } from '@/shared/locales/errorText';
import { shieldLastTap } from './doubleTap';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

export interface Action<Args extends unknown[] = []> {
  /** Resolves with whether the work succeeded, and never rejects. A call while the last one runs is ignored. Its identity is stable. */
  run(...args: Args): Promise<boolean>;
  busy: boolean;
  /** Why the last run failed, ready to show. */
  error: string | null;
  clearError(): void;
}

export function useAction<Args extends unknown[]>(work: (...args: Args) => unknown): Action<Args> {
  const { log } = useServices();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // State would still read as idle for a second tap in the same tick.
  const running = useRef(false);

  const run = useStableCallback(async (...args: Args): Promise<boolean> => {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work(...args);
      shieldLastTap();
      return true;
    } catch (reason) {
      if (!(reason instanceof Refusal)) log.error('An action failed', reason);
      setError(errorText(reason));
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  });

  return { run, busy, error, clearError: useCallback(() => setError(null), []) };
}
