import { nozzleIdOf } from '@pumpside/domain/catalogue';
import type { PumpView } from '@pumpside/domain/link/controller';
import type { FuelController } from '@/features/controller/services/FuelController';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import type { FuelingService } from './FuelingService';
import type { NozzleBook } from './NozzleBook';
import type { PumpListener } from './PumpListener';

const INTERVAL_MS = 5000;

interface Deps extends Pick<Core, 'db' | 'clock'> {
  controller: FuelController;
  session: SessionService;
  shifts: ShiftService;
  saleBook: SaleBook;
  nozzleBook: NozzleBook;
  fueling: FuelingService;
  pumpListener: PumpListener;
}

const hasUnowned = (pump: PumpView | undefined): boolean => pump?.deliveries.some(({ owner }) => owner === null) ?? false;

/** Compares this till's records with the bridge's and mends what a lost message or a crash left apart. Each step can be repeated. */
export class BridgeReconciler {
  private unsubscribe: Cancel | null = null;
  private cancelTimer: Cancel | null = null;

  constructor(private readonly deps: Deps) {}

  start(): void {
    const { controller, saleBook } = this.deps;
    this.unsubscribe = controller.store.subscribe((view, before) => {
      const found = Object.values(view.pumps).some(pump => hasUnowned(pump) && !hasUnowned(before.pumps[pump.pumpNo]));
      if (view.link !== before.link || found) void this.reconcile();
    });
    saleBook.store.subscribe(({ open }, before) => {
      if (open.length >= before.open.length) return;
      for (const { fueling } of before.open.filter(sale => !saleBook.find(sale.id))) {
        if (fueling?.delivery) this.settleIfFinal(fueling.delivery.id).catch(() => null);
      }
    });
    void this.reconcile();
  }

  stop(): void {
    this.unsubscribe?.();
    this.cancelTimer?.();
  }

  private async reconcile(): Promise<void> {
    const { controller, nozzleBook, fueling, pumpListener, clock } = this.deps;
    const { link, pumps } = controller.store.getState();
    this.cancelTimer?.();
    if (link !== 'connected') return;
    this.cancelTimer = clock.after(INTERVAL_MS, () => void this.reconcile());

    const adrift = nozzleBook.runs.filter(({ authorizationId, pumpNo, state }) => {
      const fill = pumps[pumpNo]?.fill;
      const known = fill?.authorizationId === authorizationId;
      return state === 'error' ? known && fill.state === 'authorized' : !known && !fueling.arming.has(authorizationId);
    });
    await Promise.allSettled([...adrift.map(run => pumpListener.inquire(run)), ...Object.values(pumps).map(pump => this.tidy(pump))]);
  }

  private async tidy({ pumpNo, fill, deliveries }: PumpView): Promise<void> {
    const { db, controller, nozzleBook, session, shifts } = this.deps;
    if (fill?.state === 'error' && (await db.read(reader => nozzleBook.find(reader, fill.authorizationId)))?.released) {
      await controller.release(nozzleIdOf(pumpNo, fill.nozzleNo), fill.authorizationId);
    }
    const { device, revoked } = session.store.getState();
    for (const { delivery, owner } of deliveries) {
      if (owner === null && shifts.store.getState().shift && !revoked) await controller.claim(delivery.id, { override: false });
      else if (owner && owner.id === device?.id) await this.settleIfFinal(delivery.id);
    }
  }

  private async settleIfFinal(deliveryId: string): Promise<void> {
    const { db, controller, nozzleBook, saleBook } = this.deps;
    const final = await db.read(
      async reader => !saleBook.authorizedAs(deliveryId)?.fueling?.delivery && (await nozzleBook.find(reader, deliveryId))?.delivery
    );
    if (final) await controller.settle(deliveryId);
  }
}
