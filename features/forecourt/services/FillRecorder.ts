import type { Delivery } from '@pumpside/domain/delivery';
import { reduceNozzle, startRun, type NozzleRun } from '@pumpside/domain/forecourt/nozzle';
import type { ReviewItem } from '@pumpside/domain/forecourt/review';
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
import { TypedFuelRepository } from '../repositories/TypedFuelRepository';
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
    const { saleBook, newId } = this.deps;
    if (run.delivery) return run;
    const sale = saleBook.authorizedAs(run.authorizationId);
    const delivery = outcome && 'delivery' in outcome ? outcome.delivery : null;

    const volume = outcome && 'volume' in outcome ? outcome.volume : centilitres(0);
    if (run.closedOn === null && sale?.state === 'awaitingFuel') {
      // A bridge that died while arming cannot tell this sale's fill from one that was pumped by hand afterwards.
      const neverConfirmed = run.seq === 0 && run.state === 'error';
      await this.saveFilled(tx, reduceFuel(sale, { type: 'finished', outcome, newId }), neverConfirmed);
      // Once a nozzle is back in use, the controller has reported all that it ever will of the time before.
      await (delivery ? TypedFuelRepository.take(tx, run, Infinity) : TypedFuelRepository.add(tx, run, volume));
    } else if (delivery && (delivery.volume > 0 || run.closedOn)) {
      await this.raiseUnsold(tx, 'afterRelease', delivery, run.closedOn ?? 0);
    }
    return reduceNozzle(run, delivery ? { event: 'finished', delivery } : { event: 'closed', volume });
  }

  /** A fill-up from another till is money to collect. Anything else may have been paid already, so a supervisor looks at it. */
  private async adopt(tx: Transaction, delivery: Delivery, origin: HeldDelivery['origin']): Promise<NozzleRun> {
    const { shifts, stationCache, terms, clock, newId } = this.deps;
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
      else await this.raiseUnsold(tx, origin === 'prepaid' ? 'prepaidElsewhere' : 'unowned', delivery, 0);
    }
    const run = startRun({ authorizationId: delivery.id, pumpNo: delivery.pumpNo, nozzleNo: delivery.nozzleNo, authorizedAt: now });
    return reduceNozzle(run, { event: 'finished', delivery });
  }

  /** Litres that a supervisor typed in meanwhile are in a sale already, and must not count a second time. */
  private async raiseUnsold(tx: Transaction, reason: ReviewItem['reason'], delivery: Delivery, closedOn: number): Promise<void> {
    const typed = await TypedFuelRepository.take(tx, delivery, Math.max(closedOn, delivery.volume));
    const volumeRecorded = centilitres(Math.max(closedOn, typed));
    await this.deps.reviews.raise(tx, { reason: typed > closedOn ? 'typedIn' : reason, delivery, saleId: null, volumeRecorded });
  }

  private async saveFilled(tx: Transaction, sale: Sale, neverConfirmed: boolean = false): Promise<void> {
    await this.deps.saleBook.save(tx, sale);
    const line = fuelLineOf(sale);
    const delivery = sale.fueling?.delivery;
    if (!line || !delivery) return;
    const disagrees = pumpDisagrees(line) || delivery.nozzleNo !== sale.fueling?.nozzleNo;
    const reason = neverConfirmed ? 'neverConfirmed' : disagrees && 'figuresDisagree';
    if (reason) await this.deps.reviews.raise(tx, { reason, delivery, saleId: sale.id, volumeRecorded: delivery.volume });
  }
}
