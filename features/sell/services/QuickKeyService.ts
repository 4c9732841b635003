import type { Product } from '@pumpside/domain/catalogue';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Reader } from '@/shared/database/Database';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { quickKeyChoice, QuickKeyRepository } from '../repositories/QuickKeyRepository';

const KEYS = 8;

async function toppedUp(reader: Reader, kept: Product[]): Promise<Product[]> {
  const chosen = new Map(kept.map(product => [product.id, product]));
  for (const candidates of [QuickKeyRepository.bestSellers, QuickKeyRepository.starters]) {
    if (chosen.size < KEYS) for (const product of await candidates(reader, KEYS)) chosen.set(product.id, product);
  }
  return [...chosen.values()].slice(0, KEYS);
}

/** A product that had a key keeps it, and newcomers take the keys that fell free. */
function inPlaces(chosen: Product[], before: string[]): Product[] {
  const newcomers = chosen.filter(({ id }) => !before.includes(id));
  return [...before.flatMap(id => chosen.find(product => product.id === id) ?? newcomers.shift() ?? []), ...newcomers];
}

/** Keys for the best-selling goods. They are chosen when a shift opens, and within it only a product that leaves the range is replaced. */
export class QuickKeyService {
  readonly store = createStore<{ products: readonly Product[] }>(() => ({ products: [] }));
  private subscriptions: Cancel[] = [];

  constructor(private readonly deps: Pick<Core, 'db' | 'log'> & { stationCache: StationCache; shifts: ShiftService }) {}

  start(): void {
    const { stationCache, shifts, log } = this.deps;
    const refresh = (): void => void this.refresh().catch((error: unknown) => log.warn('The quick keys were not refreshed', error));
    this.subscriptions = [stationCache.productsVersion.subscribe(refresh), shifts.store.subscribe(refresh)];
    refresh();
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
  }

  private async refresh(): Promise<void> {
    const shiftId = this.deps.shifts.store.getState().shift?.id;
    if (!shiftId) return;
    await this.deps.db.write(async tx => {
      const before = await quickKeyChoice.get(tx);
      const kept = before.shiftId === shiftId ? await QuickKeyRepository.onSale(tx, before.productIds) : [];
      const products = inPlaces(await toppedUp(tx, kept), before.productIds);
      const choice = replaceEqualDeep(before, { shiftId, productIds: products.map(({ id }) => id) });
      if (choice !== before) await quickKeyChoice.set(tx, choice);
      tx.onCommit(() => this.store.setState(shown => replaceEqualDeep(shown, { products })));
    });
  }
}
