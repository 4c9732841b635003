import { CachedBalances } from '@/features/sync/services/CachedBalances';
import { CataloguePuller } from '@/features/sync/services/CataloguePuller';
import { Outbox } from '@/features/sync/services/Outbox';
import { OutboxPusher } from '@/features/sync/services/OutboxPusher';
import { StationCache } from '@/features/sync/services/StationCache';
import { SyncService } from '@/features/sync/services/SyncService';
import type { Core } from '@/shared/platform/Core';

export interface WithSync extends Core {
  outbox: Outbox;
  stationCache: StationCache;
  balances: CachedBalances;
  sync: SyncService;
}

export function wireSync(core: Core): WithSync {
  const outbox = new Outbox(core);
  const stationCache = new StationCache({ ...core, outbox });
  const deps = { ...core, outbox, stationCache };
  const sync = new SyncService({ ...deps, pusher: new OutboxPusher(deps), puller: new CataloguePuller(deps) });
  return { ...deps, balances: new CachedBalances(core), sync };
}
