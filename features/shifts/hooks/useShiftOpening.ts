import type { Cents } from '@pumpside/domain/money';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { useShift } from './useShift';

export function useOpenShift(): Action<[{ float: Cents }]> {
  const { shifts } = useServices();
  return useAction(({ float }: { float: Cents }) => shifts.open(float));
}

/** Null unless a shift is open and there is no server to sign in to. */
export function useCarryOn(): Action | null {
  const { api, offlineShift } = useServices();
  const revoked = useSession(session => session.revoked);
  const possible = useShift() !== null && !revoked;
  const { online } = useStore(api.connection);
  useEffect(() => {
    if (possible) void offlineShift.serverAnswers();
  }, [possible, offlineShift]);
  const carryOn = useAction(() => offlineShift.carryOn());
  return possible && !online ? carryOn : null;
}
