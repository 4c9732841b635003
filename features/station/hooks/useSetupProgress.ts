import { readSetupProgress, type SetupStep } from '@pumpside/domain/api/station';
import { useStore } from 'zustand';
import { useServerData } from '@/features/management/hooks/useServer';
import { useServices } from '@/shared/hooks/useServices';

/** The pumps are set up on a till and reach the server through its outbox, so the till knows of those two steps first. */
export function useSetupProgress(): { data: Record<SetupStep, boolean> | undefined; error: unknown; refetch(): unknown } {
  const { data, error, refetch } = useServerData(readSetupProgress, {});
  const { station, nozzles } = useStore(useServices().stationCache.store);
  const done = data && {
    ...data,
    controller: data.controller || Boolean(station?.controllerHost),
    nozzles: data.nozzles || nozzles.length > 0,
  };
  return { data: done, error, refetch };
}
