import { pumpTile, type PumpTile } from '@pumpside/domain/forecourt/tile';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import type { FuelController } from '@/features/controller/services/FuelController';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import type { NozzleBook } from './NozzleBook';

/** How long a settled fill stays on its tile. */
const SHOW_SETTLED_MS = 30_000;

interface Deps extends Pick<Core, 'clock'> {
  controller: FuelController;
  session: SessionService;
  stationCache: StationCache;
  saleBook: SaleBook;
  nozzleBook: NozzleBook;
}

/** What each pump's tile shows. A tile that has not changed keeps its identity, so one pump's litres redraw one tile. */
export class PumpBoard {
  readonly store = createStore<{ pumpNos: readonly number[]; tiles: Readonly<Record<number, PumpTile>> }>(() => ({
    pumpNos: [],
    tiles: {},
  }));
  private readonly settled = new Map<number, { sale: Sale; cancel: Cancel }>();
  private cancels: Cancel[] = [];

  constructor(private readonly deps: Deps) {}

  start(): void {
    const { controller, stationCache, saleBook, nozzleBook } = this.deps;
    this.cancels = [controller, stationCache, saleBook, nozzleBook].map(({ store }) => store.subscribe(() => this.update()));
    saleBook.events.on('settled', sale => this.showSettled(sale));
    this.update();
  }

  stop(): void {
    for (const cancel of this.cancels) cancel();
    for (const pumpNo of this.settled.keys()) this.hideSettled(pumpNo);
  }

  tile(pumpNo: number): PumpTile {
    const { controller, session, saleBook, nozzleBook } = this.deps;
    const { link, pumps } = controller.store.getState();
    return pumpTile({
      pumpNo,
      tillId: session.store.getState().device?.id,
      connected: link === 'connected',
      pump: pumps[pumpNo],
      run: nozzleBook.runs.find(run => run.pumpNo === pumpNo),
      sales: saleBook.open.filter(sale => sale.fueling?.pumpNo === pumpNo),
      settled: this.settled.get(pumpNo)?.sale,
    });
  }

  private showSettled(sale: Sale): void {
    if (!sale.fueling || !fuelLineOf(sale) || sale.writeOff) return;
    const { pumpNo } = sale.fueling;
    this.hideSettled(pumpNo);
    const cancel = this.deps.clock.after(SHOW_SETTLED_MS, () => {
      this.hideSettled(pumpNo);
      this.update();
    });
    this.settled.set(pumpNo, { sale, cancel });
  }

  private hideSettled(pumpNo: number): void {
    this.settled.get(pumpNo)?.cancel();
    this.settled.delete(pumpNo);
  }

  private update(): void {
    const { controller, stationCache, saleBook, nozzleBook } = this.deps;
    // A pump that has left the mapping keeps its tile for as long as this till has business on it.
    const places = [...stationCache.store.getState().nozzles, ...nozzleBook.runs, ...saleBook.open.flatMap(sale => sale.fueling ?? [])];
    const pumpNos = [...new Set(places.map(({ pumpNo }) => pumpNo))].sort((a, b) => a - b);
    const tiles = pumpNos.map(pumpNo => this.tile(pumpNo));
    for (const [pumpNo, { sale }] of this.settled) {
      const next = controller.store.getState().pumps[pumpNo]?.fill?.authorizationId;
      if (next && next !== sale.fueling?.authorizationId) this.hideSettled(pumpNo);
    }
    this.store.setState(
      before => replaceEqualDeep(before, { pumpNos, tiles: Object.fromEntries(tiles.map(tile => [tile.pumpNo, tile])) }),
      true
    );
  }
}
