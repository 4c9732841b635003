import type { OutboxEntity, OutboxRecord } from '@pumpside/domain/api/outbox';
import type { Spending } from '@pumpside/domain/spending';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { OutboxRepository, type OutboxCounts } from '../repositories/OutboxRepository';
import { OwnSpendingRepository } from '../repositories/OwnSpendingRepository';

export type NewOutboxItem = OutboxRecord & {
  /** The id of the record that the item is about. For a void or a return it is the sale's. */
  subjectId: string;
  /** The item waits for this one, or for the latest one of this entity about the same subject. */
  after?: OutboxEntity | { id: string };
  spending?: Spending;
};

export class Outbox {
  /** Changes whenever an item is queued or changes its state. */
  readonly store = createStore<OutboxCounts>(() => ({ pending: 0, failed: 0 }));
  readonly events = new EventEmitter<{ queued: [] }>();

  constructor(private readonly deps: Pick<Core, 'db' | 'clock' | 'newId'>) {}

  async load(): Promise<void> {
    this.store.setState(await this.deps.db.read(OutboxRepository.counts));
  }

  /** Queues a record in the transaction that stores it, and resolves with the item's id. */
  async add(tx: Transaction, { after, spending, ...record }: NewOutboxItem): Promise<string> {
    const earlier = typeof after === 'string' ? (await OutboxRepository.latestAbout(tx, after, record.subjectId))?.item : after;
    const item = { ...record, id: this.deps.newId(), createdAt: this.deps.clock.now(), dependsOn: earlier?.id ?? null };
    await OutboxRepository.add(tx, item);
    if (spending) await OwnSpendingRepository.add(tx, item.id, spending, item.createdAt);
    tx.onCommit(() => {
      this.store.setState(({ pending }) => ({ pending: pending + 1 }));
      this.events.emit('queued');
    });
    return item.id;
  }

  async recount(tx: Transaction): Promise<void> {
    const counts = await OutboxRepository.counts(tx);
    tx.onCommit(() => this.store.setState(counts));
  }
}
