import { isBlank } from '@pumpside/domain/sale/draft';
import { refuse } from '@pumpside/domain/sale/refuse';
import { isSettled, type Sale } from '@pumpside/domain/sale/sale';
import { spendingOf } from '@pumpside/domain/spending';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { ReceiptNumbers } from '@/features/receipts/services/ReceiptNumbers';
import type { Outbox } from '@/features/sync/services/Outbox';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { SaleRepository } from '../repositories/SaleRepository';

/** Writes that must commit with a sale, such as its receipt. `before` is the open sale that it replaces. */
export type SaleFollower = (tx: Transaction, sale: Sale, before: Sale | undefined) => Promise<void>;

/** The one writer of sales until they are settled. */
export class SaleBook {
  /** The cart and the sales on the pumps, oldest first. */
  readonly store = createStore<{ open: readonly Sale[] }>(() => ({ open: [] }));
  readonly events = new EventEmitter<{ settled: [Sale] }>();
  private readonly followers: SaleFollower[] = [];

  constructor(private readonly deps: Pick<Core, 'db' | 'clock'> & { outbox: Outbox; receiptNumbers: ReceiptNumbers }) {}

  async load(): Promise<void> {
    this.store.setState({ open: await this.deps.db.read(SaleRepository.open) });
  }

  get open(): readonly Sale[] {
    return this.store.getState().open;
  }

  find(id: string): Sale | undefined {
    return this.open.find(sale => sale.id === id);
  }

  require(id: string): Sale {
    return this.find(id) ?? refuse('saleGone');
  }

  authorizedAs(authorizationId: string): Sale | undefined {
    return this.open.find(sale => sale.fueling?.authorizationId === authorizationId);
  }

  follow(follower: SaleFollower): void {
    this.followers.push(follower);
  }

  /** A sale that is now settled gets its receipt number and its one outbox item. A blank one is dropped. */
  async save(tx: Transaction, changed: Sale): Promise<Sale> {
    if (isBlank(changed)) {
      await this.drop(tx, changed.id);
      return changed;
    }
    const { clock, outbox, receiptNumbers } = this.deps;
    const settled = isSettled(changed);
    const sale = settled ? { ...changed, settledAt: clock.now(), receiptNumber: await receiptNumbers.next(tx) } : changed;
    await SaleRepository.save(tx, sale);
    if (settled) await outbox.add(tx, { entity: 'sale', payload: sale, subjectId: sale.id, spending: spendingOf(sale) });
    for (const follower of this.followers) await follower(tx, sale, this.find(sale.id));

    tx.onCommit(() => {
      if (settled) {
        this.events.emit('settled', sale);
        this.forget(sale.id);
      } else {
        this.store.setState({
          open: this.find(sale.id) ? this.open.map(other => (other.id === sale.id ? sale : other)) : [...this.open, sale],
        });
      }
    });
    return sale;
  }

  /** Only for an open sale that no money has touched. */
  async drop(tx: Transaction, id: string): Promise<void> {
    await SaleRepository.removeOpen(tx, id);
    tx.onCommit(() => this.forget(id));
  }

  private forget(id: string): void {
    this.store.setState({ open: this.open.filter(sale => sale.id !== id) });
  }
}
