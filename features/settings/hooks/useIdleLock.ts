import { useCallback, useEffect, useRef } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { stageOf } from '@/features/sign-in/stage';
import { useServices } from '@/shared/hooks/useServices';
import { IdleTimer } from '../services/IdleTimer';

const BROWSER_INPUT = Platform.OS === 'web' ? ['pointerdown', 'keyup', 'wheel'] : [];

/** Locks a till that nobody touches, and makes an office browser ask for the password again. Gives the handler for the root view's touches. */
export function useIdleLock(): () => void {
  const { clock, operators, preferences, session } = useServices();
  const minutes = useStore(preferences.store, ({ idleMinutes }) => idleMinutes);
  const bound = useSession(({ device }) => device !== null);
  const inOffice = useSession(stageOf) === 'office';
  const running = useRef<IdleTimer | null>(null);

  useEffect(() => {
    if (!bound && !inOffice) return;
    const timer = (running.current = new IdleTimer(clock, minutes * 60_000, () => (bound ? operators.lock() : session.stepDown())));
    const waking = AppState.addEventListener('change', timer.check);
    for (const name of BROWSER_INPUT) window.addEventListener(name, timer.touch, { capture: true, passive: true });
    return () => {
      timer.stop();
      waking.remove();
      for (const name of BROWSER_INPUT) window.removeEventListener(name, timer.touch, true);
    };
  }, [bound, inOffice, clock, minutes, operators, session]);

  return useCallback(() => running.current?.touch(), []);
}
