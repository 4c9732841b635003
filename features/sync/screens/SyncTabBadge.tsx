import type { ReactNode } from 'react';
import { TabBadge } from '@/shared/components/TabBadge';
import { useOutboxCounts } from '../hooks/useSyncStatus';

export function SyncTabBadge(): ReactNode {
  const { pending, failed } = useOutboxCounts();
  return <TabBadge count={pending + failed} tone={failed > 0 ? 'danger' : 'info'} />;
}
