import type { Delivery } from '@pumpside/domain/delivery';
import { reduceNozzle, startRun, type NozzleRun } from '@pumpside/domain/forecourt/nozzle';
import type { HeldDelivery } from '@pumpside/domain/link/controller';
import { centilitres } from '@pumpside/domain/money';
import { pumpDisagrees } from '@pumpside/domain/pricing/lines';
import { reduceFuel, type Outcome } from '@pumpside/domain/sale/fuelEvents';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { actorOf } from '@pumpside/domain/staff';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { SaleTerms } from '@/features/sales/services/SaleTerms';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import type { NozzleBook } from './NozzleBook';
import type { ReviewList } from './ReviewList';

interface Deps extends Pick<Core, 'clock' | 'newId'> {
  stationCache: StationCache;
  shifts: ShiftService;
  saleBook: SaleBook;
  terms: SaleTerms;
  nozzleBook: NozzleBook;
  reviews: ReviewList;
}

/** Puts each delivery in exactly one record. It needs no operator, so it goes on while the till is locked or signed out. */
export class FillRecorder {
  constructor(private readonly deps: Deps) {}

  async recordDelivery(tx: Transaction, delivery: Delivery, origin: HeldDelivery['origin']): Promise<void> {
    const { nozzleBook } = this.deps;
    const run = await nozzleBook.find(tx, delivery.id);
    await nozzleBook.save(tx, run ? await this.end(tx, run, { delivery }) : await this.adopt(tx, delivery, origin));
  }

  /** For a delivery that this till asked about. The bridge tells anyone who asks, also once another till has taken it over. */
  async recordIfOwn(tx: Transaction, delivery: Delivery): Promise<void> {
    const { nozzleBook } = this.deps;
    const run = nozzleBook.active(delivery.id);
    if (run) await nozzleBook.save(tx, await this.end(tx, run, { delivery }));
  }

  /** Completes a run's sale on what flowed, and returns the run for the caller to save. */
  async end(tx: Transaction, run: NozzleRun, outcome: Outcome): Promise<NozzleRun> {
    const { saleBook, reviews, newId } = this.deps;
    if (run.delivery) return run;
    const sale = saleBook.authorizedAs(run.authorizationId);
    const delivery = outcome && 'delivery' in outcome ? outcome.delivery : null;

    if (run.closedOn === null && sale?.state === 'awaitingFuel') {
      await this.saveFilled(tx, reduceFuel(sale, { type: 'finished', outcome, newId }));
    } else if (delivery && (delivery.volume > 0 || run.closedOn)) {
      await reviews.raise(tx, { reason: 'afterRelease', delivery, saleId: null, volumeRecorded: run.closedOn ?? centilitres(0) });
    }
    const volume = outcome && 'volume' in outcome ? outcome.volume : centilitres(0);
    return reduceNozzle(run, delivery ? { event: 'finished', delivery } : { event: 'closed', volume });
  }

  /** A fill-up from another till is money to collect. Anything else may have been paid already, so a supervisor looks at it. */
  private async adopt(tx: Transaction, delivery: Delivery, origin: HeldDelivery['origin']): Promise<NozzleRun> {
    const { shifts, stationCache, terms, reviews, clock, newId } = this.deps;
    const { shift } = shifts.store.getState();
    const opener = stationCache.store.getState().employees.find(({ id }) => id === shift?.employeeId);
    const now = clock.now();
    if (delivery.volume > 0) {
      const sale =
        origin === 'fillUp' &&
        shift &&
        opener &&
        terms.saleForDelivery({ id: newId(), shiftId: shift.id, operator: actorOf(opener), createdAt: now }, delivery);
      if (sale) await this.saveFilled(tx, sale);
      else await reviews.raise(tx, { reason: 'unowned', delivery, saleId: null, volumeRecorded: centilitres(0) });
    }
    const run = startRun({ authorizationId: delivery.id, pumpNo: delivery.pumpNo, nozzleNo: delivery.nozzleNo, authorizedAt: now });
    return reduceNozzle(run, { event: 'finished', delivery });
  }

  private async saveFilled(tx: Transaction, sale: Sale): Promise<void> {
    await this.deps.saleBook.save(tx, sale);
    const line = fuelLineOf(sale);
    const delivery = sale.fueling?.delivery;
    if (line && delivery && (pumpDisagrees(line) || delivery.nozzleNo !== sale.fueling?.nozzleNo)) {
      await this.deps.reviews.raise(tx, { reason: 'figuresDisagree', delivery, saleId: sale.id, volumeRecorded: delivery.volume });
    }
  }
}
