import type { Instant } from '@pumpside/domain/fields';
import { useStore } from 'zustand';
import type { ControllerView } from '@/features/controller/services/FuelController';
import { useOnline } from '@/shared/hooks/useOnline';
import { useServices } from '@/shared/hooks/useServices';

export interface TillStatus {
  link: ControllerView['link'];
  online: boolean;
  pulledAt: Instant | null;
  /** Counted only while offline. Online, a record is gone again in a moment. */
  waiting: number;
  failed: number;
  toReview: number;
}

export function useTillStatus(): TillStatus {
  const { controller, stationCache, outbox, reviews } = useServices();
  const online = useOnline();
  return {
    online,
    link: useStore(controller.store, ({ link }) => link),
    pulledAt: useStore(stationCache.store, ({ pulledAt }) => pulledAt),
    waiting: useStore(outbox.store, ({ pending }) => (online ? 0 : pending)),
    failed: useStore(outbox.store, ({ failed }) => failed),
    toReview: useStore(reviews.store, ({ open }) => open.length),
  };
}

/** Why what the pumps report cannot be stored. */
export const usePumpReportError = (): unknown => useStore(useServices().pumpListener.store, ({ error }) => error);
