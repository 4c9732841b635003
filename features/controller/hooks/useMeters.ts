import { nozzleIdOf } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import { groupBy } from '@pumpside/domain/groups';
import type { Centilitres } from '@pumpside/domain/money';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/shared/hooks/useServices';
import { planNozzles } from '../mapping';
import { useLink } from './useLink';

export interface PumpMeters {
  pumpNo: number;
  /** The total is null while the pump is in use or not answering. */
  nozzles: { nozzleNo: number; fuel: string | null; total: Centilitres | null }[];
}

export function useMeters(): UseQueryResult<{ readAt: Instant; pumps: PumpMeters[] }> {
  const { controller, stationCache, clock } = useServices();
  const { status } = useLink();
  return useQuery({
    queryKey: ['controller', 'meters', status === 'connected'],
    gcTime: 0,
    async queryFn() {
      const totals = new Map((await controller.readMeters()).map(({ pumpNo, nozzleNo, volume }) => [nozzleIdOf(pumpNo, nozzleNo), volume]));
      const { nozzles, fuels } = stationCache.store.getState();
      const unmapped = [...totals.keys()].filter(id => !nozzles.some(nozzle => nozzle.id === id));
      const all = planNozzles({ nozzles, installed: [], busy: [], edits: Object.fromEntries(unmapped.map(id => [id, null])) });
      const pumps = [...groupBy(all, ({ pumpNo }) => pumpNo)].map(([pumpNo, own]) => ({
        pumpNo,
        nozzles: own.map(({ id, nozzleNo, productId }) => ({
          nozzleNo,
          fuel: fuels.find(fuel => fuel.id === productId)?.name ?? null,
          total: totals.get(id) ?? null,
        })),
      }));
      return { readAt: clock.now(), pumps };
    },
  });
}
