import type { PriceList } from '@pumpside/domain/link/commands';
import { Refusal } from '@pumpside/domain/refusal';
import { pullCursor } from '@/features/sync/repositories/syncValues';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Reader } from '@/shared/database/Database';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import type { BridgeLink } from './BridgeLink';

/** Offers the bridge this till's fuel prices, with those scheduled, on connecting and after each pull. The bridge keeps the freshest. */
export class PricePublisher {
  private subscriptions: Cancel[] = [];

  constructor(private readonly deps: Pick<Core, 'db' | 'log'> & { stationCache: StationCache; bridgeLink: BridgeLink }) {}

  start(): void {
    const { stationCache, bridgeLink } = this.deps;
    this.subscriptions = [stationCache, bridgeLink].map(({ store }) => store.subscribe(() => void this.publish()));
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private async publish(): Promise<void> {
    const { db, bridgeLink, log } = this.deps;
    if (bridgeLink.store.getState().status !== 'connected') return;
    try {
      const list = await db.read(reader => this.readList(reader));
      if (list) await bridgeLink.request({ name: 'setPrices', list });
    } catch (error) {
      if (!(error instanceof Refusal)) log.warn('The prices were not sent to the pumps', error);
    }
  }

  /** Null while a first or a full pull is under way. */
  private async readList(reader: Reader): Promise<PriceList | null> {
    const { since } = await pullCursor.get(reader);
    const { fuels, nozzles } = this.deps.stationCache.store.getState();
    const grades = fuels.map(({ id, price, priceChanges }) => ({
      price,
      priceChanges,
      nozzles: nozzles.filter(({ productId }) => productId === id).map(({ pumpNo, nozzleNo }) => ({ pumpNo, nozzleNo })),
    }));
    return since === null ? null : { asOf: since, grades: grades.filter(grade => grade.nozzles.length > 0) };
  }
}
