import { SyncScreen } from '@/features/sync/screens/SyncScreen';
import { SyncTabBadge } from '@/features/sync/screens/SyncTabBadge';
import type { Registry } from '../Registry';

export const sync: Registry = { tabs: { Sync: { screen: SyncScreen, badge: SyncTabBadge } } };
