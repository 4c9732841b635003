import { nozzleIdOf } from '@pumpside/domain/catalogue';
import type { ReviewItem } from '@pumpside/domain/forecourt/review';
import type { Centilitres } from '@pumpside/domain/money';
import { refuse } from '@pumpside/domain/sale/refuse';
import { MAX_LINE_QUANTITY, type Sale } from '@pumpside/domain/sale/sale';
import { actorOf } from '@pumpside/domain/staff';
import { createStore } from 'zustand/vanilla';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { SaleTerms } from '@/features/sales/services/SaleTerms';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Outbox } from '@/features/sync/services/Outbox';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { ReviewRepository } from '../repositories/ForecourtRepository';

interface Deps extends Pick<Core, 'db' | 'clock' | 'newId'> {
  outbox: Outbox;
  operators: OperatorService;
  shifts: ShiftService;
  saleBook: SaleBook;
  terms: SaleTerms;
}

/** Fills that nobody owns and figures that disagree. */
export class ReviewList {
  readonly store = createStore<{ open: readonly ReviewItem[] }>(() => ({ open: [] }));

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    this.store.setState({ open: await this.deps.db.read(ReviewRepository.open) });
  }

  raise(tx: Transaction, item: Pick<ReviewItem, 'reason' | 'delivery' | 'saleId' | 'volumeRecorded'>): Promise<void> {
    const { newId, clock, shifts, terms } = this.deps;
    return this.save(tx, {
      ...item,
      id: newId(),
      shiftId: shifts.store.getState().shift?.id ?? null,
      productId: terms.gradeOn(nozzleIdOf(item.delivery.pumpNo, item.delivery.nozzleNo))?.product.id ?? null,
      raisedAt: clock.now(),
      resolution: null,
    });
  }

  /** Turns the item's litres into an unpaid fill, to be paid or written off. */
  ringUp(itemId: string): Promise<Sale> {
    const { db, terms, saleBook, clock } = this.deps;
    return db.write(async tx => {
      const item = this.require(itemId);
      if (item.volumeRecorded > 0) refuse('reviewPartlySold');
      if (item.delivery.volume > MAX_LINE_QUANTITY) refuse('quantityTooHigh');
      const start = terms.newSale();
      const sale = terms.saleForDelivery(start, item.delivery, item.productId) ?? refuse('gradeUnavailable');
      await this.save(tx, { ...item, resolution: { saleId: sale.id, note: '', by: start.operator, at: clock.now() } });
      return saleBook.save(tx, sale);
    });
  }

  /** Closes an item with a supervisor's explanation. Its litres stay recorded in it, less those that they say are in a sale. */
  explain(itemId: string, note: string, volumeSold?: Centilitres): Promise<void> {
    const { db, operators, clock } = this.deps;
    return db.write(tx => {
      const by = actorOf(operators.require('supervisor'));
      if (note.trim() === '') refuse('noteNeeded');
      const item = this.require(itemId);
      const volumeRecorded = volumeSold ?? item.volumeRecorded;
      if (volumeRecorded > Math.max(item.delivery.volume, item.volumeRecorded)) refuse('moreThanPumped', { volume: item.delivery.volume });
      return this.save(tx, { ...item, volumeRecorded, resolution: { saleId: null, note: note.trim(), by, at: clock.now() } });
    });
  }

  private require(itemId: string): ReviewItem {
    return this.store.getState().open.find(({ id }) => id === itemId) ?? refuse('reviewClosed');
  }

  private async save(tx: Transaction, item: ReviewItem): Promise<void> {
    await ReviewRepository.save(tx, item);
    await this.deps.outbox.add(tx, { entity: 'review', payload: item, subjectId: item.id, after: 'review' });
    tx.onCommit(() =>
      this.store.setState(({ open }) => ({ open: item.resolution ? open.filter(({ id }) => id !== item.id) : [...open, item] }))
    );
  }
}
