import type { Station } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import { StoredValue } from '@/shared/database/StoredValue';

interface PullCursor {
  since: Instant | null;
  /** Where an interrupted pull goes on. */
  page: string | null;
  /** Records stored so far by the pull under way. */
  stored: number;
  epoch: string | null;
  /** Cached records have been marked stale, and the pull under way ends by dropping those that still are. */
  sweeping: boolean;
}

export const pullCursor = new StoredValue<PullCursor>('sync.cursor', { since: null, page: null, stored: 0, epoch: null, sweeping: false });
export const cachedStation = new StoredValue<Station | null>('sync.station', null);
/** By the till's own clock, so that the cache's age is right even if that clock is not. */
export const lastPulledAt = new StoredValue<Instant | null>('sync.pulledAt', null);
/** How many of this till's items the server should have. */
export const itemsOnServer = new StoredValue<number>('sync.itemsOnServer', 0);
