import { Refusal } from '@pumpside/domain/refusal';
import { actorOf, type Employee, type Role } from '@pumpside/domain/staff';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { OutboxRepository, type QueuedItem } from '../repositories/OutboxRepository';
import type { Outbox } from './Outbox';
import type { SyncService } from './SyncService';

export interface UnsentItem extends QueuedItem {
  /** A void or an acceptance of this failed item is queued. */
  decided: boolean;
}

interface Deps extends Pick<Core, 'db' | 'clock'> {
  outbox: Outbox;
  sync: SyncService;
  operators: { require(role: Role): Employee };
}

/** What the server has not taken yet, and what a supervisor can do about a refusal. Nothing is ever discarded. */
export class OutboxReview {
  constructor(private readonly deps: Deps) {}

  /** Failed items, then pending ones, each oldest first. */
  unsent(limit: number): Promise<UnsentItem[]> {
    return this.deps.db.read(async reader => {
      const failed = await OutboxRepository.inState(reader, 'failed', 0, limit);
      const pending = await OutboxRepository.inState(reader, 'pending', 0, limit - failed.length);
      return Promise.all(
        [...failed, ...pending].map(async queued => ({
          ...queued,
          decided: queued.state === 'failed' && (await OutboxRepository.isDecided(reader, queued)),
        }))
      );
    });
  }

  async retry(itemId: string): Promise<void> {
    const { db, operators, outbox, sync } = this.deps;
    await db.write(async tx => {
      operators.require('supervisor');
      await this.undecided(tx, itemId);
      await OutboxRepository.reopen(tx, itemId);
      await outbox.recount(tx);
    });
    await sync.syncNow();
  }

  acceptLoss(itemId: string, note: string): Promise<void> {
    const { db, operators, outbox, clock } = this.deps;
    return db.write(async tx => {
      const approvedBy = actorOf(operators.require('supervisor'));
      const { item, subjectId } = await this.undecided(tx, itemId);
      await outbox.add(tx, { entity: 'lossAcceptance', payload: { itemId, note, approvedBy, at: clock.now() }, subjectId, after: item });
    });
  }

  private async undecided(tx: Transaction, itemId: string): Promise<QueuedItem> {
    const queued = await OutboxRepository.find(tx, itemId);
    if (queued?.state !== 'failed' || (await OutboxRepository.isDecided(tx, queued))) throw new Refusal('sync:refusal.alreadyDecided');
    return queued;
  }
}
