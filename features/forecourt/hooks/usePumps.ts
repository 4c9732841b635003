import type { NozzleMapping, Product } from '@pumpside/domain/catalogue';
import type { PumpTile } from '@pumpside/domain/forecourt/tile';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/shared/hooks/useServices';

export interface PumpGrade extends NozzleMapping {
  product: Product;
  label: string;
  /** The grade's place among the station's grades, which gives it the same colour on every pump. */
  rank: number;
}

export const usePumpNos = (): readonly number[] => useStore(useServices().pumpBoard.store, board => board.pumpNos);

export const usePumpTile = (pumpNo: number): PumpTile | undefined => useStore(useServices().pumpBoard.store, board => board.tiles[pumpNo]);

export function useGrades(pumpNo: number): PumpGrade[] {
  const { store } = useServices().stationCache;
  const nozzles = useStore(store, view => view.nozzles);
  const fuels = useStore(store, view => view.fuels);
  return useMemo(() => {
    const order = [...new Set(nozzles.map(({ productId }) => productId))];
    return nozzles.flatMap(nozzle => {
      const product = nozzle.pumpNo === pumpNo && fuels.find(({ id }) => id === nozzle.productId);
      return product ? { ...nozzle, product, label: product.shortName || product.name, rank: order.indexOf(product.id) } : [];
    });
  }, [nozzles, fuels, pumpNo]);
}

/** One nozzle of the grade on each pump that could take a sale now. */
export function useFreeNozzles(productId: string | undefined): NozzleMapping[] {
  const { stationCache, pumpBoard } = useServices();
  const nozzles = useStore(stationCache.store, view => view.nozzles);
  const free = useStore(
    pumpBoard.store,
    useShallow(({ pumpNos, tiles }) => pumpNos.filter(pumpNo => !tiles[pumpNo]?.obstacle))
  );
  return free.flatMap(pumpNo => nozzles.find(nozzle => nozzle.pumpNo === pumpNo && nozzle.productId === productId) ?? []);
}
