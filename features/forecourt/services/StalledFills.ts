import { nozzleIdOf } from '@pumpside/domain/catalogue';
import { nothingFlowed, reduceNozzle, type NozzleRun } from '@pumpside/domain/forecourt/nozzle';
import { needsRelease } from '@pumpside/domain/forecourt/tile';
import type { Withdrawal } from '@pumpside/domain/link/controller';
import { centilitres, type Centilitres } from '@pumpside/domain/money';
import { reduceFuel, type Outcome } from '@pumpside/domain/sale/fuelEvents';
import { refuse } from '@pumpside/domain/sale/refuse';
import { fuelLineOf, MAX_LINE_QUANTITY, type Sale } from '@pumpside/domain/sale/sale';
import { actorOf, type Actor } from '@pumpside/domain/staff';
import { ControllerUnreachable, type FuelController } from '@/features/controller/services/FuelController';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Core } from '@/shared/platform/Core';
import type { FillRecorder } from './FillRecorder';
import type { FuelingService } from './FuelingService';
import type { NozzleBook } from './NozzleBook';

interface Deps extends Pick<Core, 'db' | 'newId'> {
  controller: FuelController;
  operators: OperatorService;
  saleBook: SaleBook;
  nozzleBook: NozzleBook;
  recorder: FillRecorder;
  fueling: FuelingService;
}

/** The ways out for a sale whose fuel has not come, and for a nozzle in error. */
export class StalledFills {
  constructor(private readonly deps: Deps) {}

  /** Takes the fuel off a sale that has not started. What was prepaid for it is then due back. */
  async cancel(saleId: string): Promise<Sale> {
    const { db, saleBook, newId } = this.deps;
    const sale = await this.disarm(saleId);
    return db.write(tx => saleBook.save(tx, reduceFuel(this.unchanged(sale), { type: 'finished', outcome: null, newId })));
  }

  /** Moves a sale that has not started to a nozzle of the same grade, at the price paid. Its own nozzle will do if that was never armed. */
  async move(saleId: string, nozzleId: string): Promise<Sale> {
    const { db, saleBook, fueling } = this.deps;
    fueling.checkReady(nozzleId, fuelLineOf(saleBook.require(saleId))?.productId);
    const sale = await this.disarm(saleId);
    return fueling.putOnPump(sale, nozzleId, write => db.write(tx => this.unchanged(sale) && write(tx)));
  }

  /**
   * Returns a pump in error, or one cut off in mid-fill, to idle, settling its sale on the controller's final volume.
   * If the controller cannot give one, this refuses with `readingNeeded` until the supervisor passes what the pump shows.
   */
  async release(pumpNo: number, reading?: Centilitres): Promise<void> {
    const { db, controller, operators, nozzleBook, recorder } = this.deps;
    const supervisor = actorOf(operators.require('supervisor'));
    const stalled = ({ state }: Pick<NozzleRun, 'state'>): boolean => needsRelease(state, controller.store.getState().link === 'connected');
    const own = nozzleBook.runs.find(run => run.pumpNo === pumpNo && stalled(run));
    const failed = own ?? controller.store.getState().pumps[pumpNo]?.fill;
    if (!failed || !stalled(failed)) refuse('notInError');

    if (own) {
      const outcome = this.awaitsFuel(own) ? await this.finalOutcome(own, supervisor, reading) : null;
      await db.write(async tx => {
        const run = nozzleBook.active(own.authorizationId);
        if (run && !stalled(run)) refuse('fuelStarted');
        if (run) await nozzleBook.save(tx, reduceNozzle(await recorder.end(tx, run, outcome), { event: 'released' }));
      });
    }
    await controller.release(nozzleIdOf(pumpNo, failed.nozzleNo), failed.authorizationId).catch((error: unknown) => {
      // This till's own release is stored, and reaches the bridge on the next connection.
      if (!own || !(error instanceof ControllerUnreachable)) throw error;
    });
  }

  /** Whether it is already certain that `release` will want a reading. */
  needsReading(pumpNo: number): boolean {
    const { controller, nozzleBook } = this.deps;
    return controller.store.getState().link !== 'connected' && nozzleBook.runs.some(run => run.pumpNo === pumpNo && this.awaitsFuel(run));
  }

  private awaitsFuel(run: NozzleRun): boolean {
    return run.closedOn === null && this.deps.saleBook.authorizedAs(run.authorizationId)?.state === 'awaitingFuel';
  }

  private async finalOutcome(run: NozzleRun, typedBy: Actor, reading: Centilitres | undefined): Promise<Outcome> {
    const answer = await this.withdraw(run).catch((): Withdrawal => ({ outcome: 'unknown' }));
    if (answer.outcome === 'delivered') return { delivery: answer.delivery };
    if (answer.outcome === 'flowing') refuse('fuelStarted');
    if (nothingFlowed(run, answer)) return null;
    if (reading === undefined) refuse('readingNeeded');
    return reading > MAX_LINE_QUANTITY ? refuse('quantityTooHigh') : { volume: reading, typedBy };
  }

  /** Resolves once the controller has confirmed that nothing flowed and nothing will. */
  private async disarm(saleId: string): Promise<Sale> {
    const { db, operators, saleBook, nozzleBook, recorder } = this.deps;
    operators.require();
    const sale = saleBook.require(saleId);
    if (sale.state !== 'awaitingFuel' || !sale.fueling) refuse('fuelStarted');
    const run = nozzleBook.active(sale.fueling.authorizationId);
    if (!run || run.closedOn !== null) return sale;

    const answer = await this.withdraw(run);
    if (answer.outcome === 'delivered') await db.write(tx => recorder.recordIfOwn(tx, answer.delivery));
    if (answer.outcome === 'delivered' || answer.outcome === 'flowing') refuse('fuelStarted');
    if (!nothingFlowed(run, answer)) refuse('volumeUnknown');
    await db.write(async tx => {
      const current = nozzleBook.active(run.authorizationId);
      if (current) await nozzleBook.save(tx, reduceNozzle(current, { event: 'closed', volume: centilitres(0) }));
    });
    return sale;
  }

  private withdraw({ pumpNo, nozzleNo, authorizationId, state }: NozzleRun): Promise<Withdrawal> {
    return this.deps.controller.withdraw(nozzleIdOf(pumpNo, nozzleNo), authorizationId, { timedOut: state === 'error' });
  }

  private unchanged(sale: Sale): Sale {
    return this.deps.saleBook.find(sale.id) === sale ? sale : refuse('saleGone');
  }
}
