import { nozzleIdOf } from '@pumpside/domain/catalogue';
import { nothingFlowed, reduceNozzle, type NozzleEvent, type NozzleRun } from '@pumpside/domain/forecourt/nozzle';
import { START_TIMEOUT_MS, type ControllerEvent } from '@pumpside/domain/link/controller';
import { createStore } from 'zustand/vanilla';
import type { FuelController } from '@/features/controller/services/FuelController';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import type { FillRecorder } from './FillRecorder';
import type { FuelingService } from './FuelingService';
import type { NozzleBook } from './NozzleBook';

const RETRY_MS = 2000;
/** After a restart, the bridge gets this long to say what happened before an overdue authorization times out. */
const REPLAY_GRACE_MS = 5000;

interface Deps extends Pick<Core, 'db' | 'clock' | 'log'> {
  controller: FuelController;
  saleBook: SaleBook;
  nozzleBook: NozzleBook;
  recorder: FillRecorder;
  fueling: FuelingService;
}

/** Stores what the controller reports, and times out the authorizations that it says nothing about. */
export class PumpListener {
  /** Why a pump's report could not be stored. It is tried again until it is. */
  readonly store = createStore<{ error: unknown }>(() => ({ error: null }));
  private readonly timeouts = new Map<string, Cancel>();
  private cancels: Cancel[] = [];

  constructor(private readonly deps: Deps) {}

  /** Subscribes before any service starts, so that no replayed event is missed. */
  async load(): Promise<void> {
    const { controller, nozzleBook } = this.deps;
    this.cancels = [controller.subscribe(event => this.hear(event)), nozzleBook.store.subscribe(() => this.keepTimeouts())];
    this.keepTimeouts();
  }

  stop(): void {
    for (const cancel of [...this.cancels.splice(0), ...this.timeouts.values()]) cancel();
  }

  /** Asks the controller what became of a run, disarming it if it has not started, and stores the answer. */
  async inquire(run: NozzleRun): Promise<void> {
    const { controller, fueling, recorder, db } = this.deps;
    const { authorizationId, pumpNo, nozzleNo } = run;
    const answer = await controller.withdraw(nozzleIdOf(pumpNo, nozzleNo), authorizationId, { timedOut: run.state === 'error' });
    if (answer.outcome === 'delivered') await db.write(tx => recorder.recordIfOwn(tx, answer.delivery));
    else if (run.state === 'error' || answer.outcome === 'flowing') return;
    else if (nothingFlowed(run, answer)) await fueling.recordUnarmed(authorizationId);
    else await this.apply(authorizationId, { event: 'lost' });
  }

  hear(event: ControllerEvent): void {
    const { db, recorder, saleBook, controller } = this.deps;
    this.insist(async () => {
      if (event.event !== 'finished') return this.apply(event.authorizationId, event);
      await db.write(tx => recorder.recordDelivery(tx, event.delivery, event.origin));
      // If this is lost, the bridge repeats the delivery on the next connection.
      if (!saleBook.authorizedAs(event.authorizationId)?.fueling?.delivery) controller.settle(event.delivery.id).catch(() => null);
    });
  }

  private async apply(authorizationId: string, event: NozzleEvent): Promise<void> {
    const { db, nozzleBook } = this.deps;
    // Even live litres wait their turn in the database's queue, which keeps a run's events in order.
    const handled = await db.read(async () => {
      const run = nozzleBook.active(authorizationId);
      if (run?.state === 'fueling' && event.event === 'progress') nozzleBook.show(reduceNozzle(run, event));
      return !run || (run.state === 'fueling' && event.event === 'progress');
    });
    if (handled) return;
    await db.write(async tx => {
      const run = nozzleBook.active(authorizationId);
      const next = run && reduceNozzle(run, event);
      if (next && next !== run) await nozzleBook.save(tx, next);
    });
  }

  private keepTimeouts(): void {
    const { nozzleBook, clock, fueling } = this.deps;
    for (const [id, cancel] of this.timeouts) {
      if (nozzleBook.active(id)?.state === 'authorized') continue;
      cancel();
      this.timeouts.delete(id);
    }
    for (const { authorizationId: id, authorizedAt, state } of nozzleBook.runs) {
      if (state !== 'authorized' || this.timeouts.has(id)) continue;
      const waited = fueling.arming.has(id) ? 0 : Math.max(0, Date.parse(clock.now()) - Date.parse(authorizedAt));
      this.timeouts.set(
        id,
        clock.after(Math.max(REPLAY_GRACE_MS, START_TIMEOUT_MS - waited), () => this.insist(() => this.timeOut(id)))
      );
    }
  }

  private async timeOut(authorizationId: string): Promise<void> {
    await this.apply(authorizationId, { event: 'timedOut' });
    const run = this.deps.nozzleBook.active(authorizationId);
    // With the link down, the bridge's own timer disarms the pump.
    if (run?.state === 'error') this.inquire(run).catch(() => null);
  }

  private insist(work: () => Promise<void>): void {
    if (this.cancels.length === 0) return;
    work().then(
      () => this.store.getState().error && this.store.setState({ error: null }),
      (error: unknown) => {
        if (this.cancels.length === 0) return;
        this.deps.log.error('A pump report was not stored', error);
        this.store.setState({ error });
        this.deps.clock.after(RETRY_MS, () => this.insist(work));
      }
    );
  }
}
