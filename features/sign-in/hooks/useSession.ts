import type { Station } from '@pumpside/domain/catalogue';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import type { Session } from '../services/SessionState';

export function useSession<Part>(select: (session: Session) => Part): Part {
  return useStore(useServices().session.store, select);
}

/** The till's station, or on an unbound device the signed-in employee's. */
export function useStation(): Station | null {
  const bound = useStore(useServices().stationCache.store, view => view.station);
  const employees = useSession(({ signedIn }) => signedIn?.station ?? null);
  return bound ?? employees;
}
