import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { useServices } from '@/shared/hooks/useServices';
import { errorText } from '@/shared/locales/errorText';

interface CatalogueStatus {
  /** A whole pull has finished at least once. */
  loaded: boolean;
  lastSync: string;
  progress: { done: number; total: number } | null;
  /** Why the last round stopped, unless another is running. */
  problem: string | null;
  retry: Action;
  refresh: Action;
}

export function useCatalogueStatus(): CatalogueStatus {
  const { t } = useTranslation('shifts');
  const { stationCache, sync } = useServices();
  const format = useFormat();
  const now = useNow();
  const pulledAt = useStore(stationCache.store, view => view.pulledAt);
  const { running, progress, error } = useStore(sync.store);
  return {
    loaded: pulledAt !== null,
    lastSync: pulledAt === null ? t('neverSynced') : t('lastSync', { age: format.age(pulledAt, now) }),
    progress: progress?.direction === 'pull' ? progress : null,
    problem: error && !running ? errorText(error) : null,
    retry: useAction(() => sync.syncNow()),
    refresh: useAction(() => sync.refreshCatalogue()),
  };
}
