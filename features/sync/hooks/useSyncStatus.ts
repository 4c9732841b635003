import type { Instant } from '@pumpside/domain/fields';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { OutboxCounts } from '../repositories/OutboxRepository';
import type { SyncStatus } from '../services/SyncService';

export function useOutboxCounts(): OutboxCounts {
  return useStore(useServices().outbox.store);
}

export function useSyncStatus(): SyncStatus & { online: boolean; signedIn: boolean; pulledAt: Instant | null; syncNow: Action } {
  const { sync, api, stationCache } = useServices();
  return {
    ...useStore(sync.store),
    online: useStore(api.connection, ({ online }) => online),
    signedIn: useStore(api.access, ({ token }) => token !== null),
    pulledAt: useStore(stationCache.store, ({ pulledAt }) => pulledAt),
    syncNow: useAction(() => sync.syncNow()),
  };
}
