import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import { addressOf, type BridgeAddress } from '../address';
import type { LinkStatus } from '../services/BridgeLink';

export interface Link {
  status: LinkStatus;
  address: BridgeAddress | null;
  pumps: number;
  online: number;
  retry(): void;
}

export function useLink(): Link {
  const { bridgeLink, controller, stationCache } = useServices();
  return {
    status: useStore(bridgeLink.store, ({ status }) => status),
    address: addressOf(useStore(stationCache.store, ({ station }) => station)),
    pumps: useStore(controller.store, ({ pumps }) => Object.keys(pumps).length),
    online: useStore(controller.store, ({ pumps }) => Object.values(pumps).filter(({ online }) => online).length),
    retry: () => bridgeLink.retryNow(),
  };
}
