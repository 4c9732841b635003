import type { Instant } from '@pumpside/domain/fields';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { SyncService } from '@/features/sync/services/SyncService';
import type { Core } from '@/shared/platform/Core';
import { RetentionRepository } from '../repositories/RetentionRepository';

const HOUR_MS = 3_600_000;
/** A server restored from a backup up to this old gets every sale again. */
const KEEP_MS = 30 * 24 * HOUR_MS;
/** Small enough that a cashier's tap never waits long behind it. */
const BATCH = 100;

/** Frees the till's disk of sales that the server has had for 30 days. It goes by the server's clock, and only just after a whole sync. */
export class SalePruner {
  private dueAt = 0;

  constructor(private readonly deps: Pick<Core, 'db' | 'clock' | 'log'> & { sync: SyncService; shifts: ShiftService }) {}

  start(): void {
    const { sync, clock, log } = this.deps;
    sync.events.on('synced', serverTime => {
      if (clock.elapsed() < this.dueAt) return;
      this.dueAt = clock.elapsed() + HOUR_MS;
      this.prune(serverTime).catch((error: unknown) => log.warn('Old sales were not pruned', error));
    });
  }

  private async prune(serverTime: Instant): Promise<void> {
    const { db, shifts } = this.deps;
    const cutoff = new Date(Date.parse(serverTime) - KEEP_MS).toISOString();
    let pruned = BATCH;
    while (pruned === BATCH)
      pruned = await db.write(tx => RetentionRepository.pruneSales(tx, cutoff, shifts.store.getState().shift?.id ?? null, BATCH));
  }
}
