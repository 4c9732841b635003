import type { ForecourtSetup } from '@pumpside/domain/api/outbox';
import type { CataloguePage } from '@pumpside/domain/api/pull';
import { byPlace, type NozzleMapping, type Product, type Station } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import type { DiscountRule } from '@pumpside/domain/promotions';
import { Refusal } from '@pumpside/domain/refusal';
import type { Employee } from '@pumpside/domain/staff';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { CacheRepository } from '../repositories/CacheRepository';
import { OutboxRepository } from '../repositories/OutboxRepository';
import { cachedStation, lastPulledAt } from '../repositories/syncValues';
import type { Outbox } from './Outbox';

export interface StationView {
  station: Station | null;
  employees: Employee[];
  nozzles: NozzleMapping[];
  /** Every grade, also those no longer on sale. */
  fuels: Product[];
  rules: DiscountRule[];
  /** When the last pull finished. */
  pulledAt: Instant | null;
}

async function readView(reader: Reader): Promise<StationView> {
  return {
    station: await cachedStation.get(reader),
    employees: await CacheRepository.employees(reader),
    nozzles: await CacheRepository.nozzles(reader),
    fuels: await CacheRepository.fuels(reader),
    rules: await CacheRepository.activeRules(reader),
    pulledAt: await lastPulledAt.get(reader),
  };
}

/** The small part of the cache that is kept in memory. A part that a pull leaves unchanged keeps its identity. */
export class StationCache {
  readonly store = createStore<StationView>(() => ({ station: null, employees: [], nozzles: [], fuels: [], rules: [], pulledAt: null }));
  /** Rises when a pull changes products, for lists that read them from the database. */
  readonly productsVersion = createStore(() => 0);

  constructor(private readonly deps: Pick<Core, 'db'> & { outbox: Outbox }) {}

  async load(): Promise<void> {
    this.store.setState(await this.deps.db.read(readView));
  }

  requireStation(): Station {
    const { station } = this.store.getState();
    if (!station) throw new Refusal('common:refusal.notBound');
    return station;
  }

  /** Keeps what signing in or binding returned, ahead of the next pull. */
  async remember(tx: Transaction, { station, employee }: { station?: Station; employee?: Employee }): Promise<void> {
    if (station) await cachedStation.set(tx, station);
    if (employee) await CacheRepository.store(tx, { employees: [employee] });
    await this.publish(tx);
  }

  /** Uses the set-up on this till at once, and queues it for the others. */
  async changeForecourt(tx: Transaction, setup: ForecourtSetup): Promise<void> {
    const station = this.requireStation();
    await this.deps.outbox.add(tx, { entity: 'forecourtSetup', payload: setup, subjectId: station.id });
    await this.storeForecourt(tx, station, setup);
    await this.publish(tx);
  }

  async storePage(tx: Transaction, { station, employees, nozzles, ...records }: CataloguePage): Promise<void> {
    const own = await OutboxRepository.latestAbout(tx, 'forecourtSetup', station.id);
    const unsent = own?.item.entity === 'forecourtSetup' && own.state === 'pending' ? own.item.payload : null;
    await this.storeForecourt(tx, station, unsent ?? { ...station, nozzles });
    await CacheRepository.replace(tx, 'employees', employees);
    await CacheRepository.store(tx, records);
    if (records.products.length > 0) tx.onCommit(() => this.productsVersion.setState(version => version + 1));
  }

  async publish(tx: Transaction): Promise<void> {
    const view = await readView(tx);
    tx.onCommit(() => this.store.setState(before => replaceEqualDeep(before, view)));
  }

  private async storeForecourt(tx: Transaction, station: Station, setup: Omit<ForecourtSetup, 'approvedBy'>): Promise<void> {
    const { controllerHost, controllerPort, controllerTls, nozzles } = setup;
    await cachedStation.set(tx, { ...station, controllerHost, controllerPort, controllerTls });
    await CacheRepository.replace(tx, 'nozzles', [...nozzles].sort(byPlace));
  }
}
