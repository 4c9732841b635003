import { receivedSchema } from '@pumpside/domain/api/outbox';
import { cataloguePageSchema, type CataloguePage } from '@pumpside/domain/api/pull';
import type { Instant } from '@pumpside/domain/fields';
import { z } from 'zod';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { CacheRepository } from '../repositories/CacheRepository';
import { OutboxRepository } from '../repositories/OutboxRepository';
import { OwnSpendingRepository } from '../repositories/OwnSpendingRepository';
import { itemsOnServer, lastPulledAt, pullCursor } from '../repositories/syncValues';
import type { Outbox } from './Outbox';
import type { StationCache } from './StationCache';

const PAGE_TIMEOUT_MS = 120_000;

/** The rest of the page proves that it is the server's. Checking each of 100,000 records again would only slow the pull. */
const listOf = <Key extends keyof CataloguePage>(): z.ZodType<CataloguePage[Key]> => z.custom<CataloguePage[Key]>(Array.isArray);
const pageSchema = cataloguePageSchema.extend({
  products: listOf<'products'>(),
  coupons: listOf<'coupons'>(),
  accounts: listOf<'accounts'>(),
  customers: listOf<'customers'>(),
});

export interface PullProgress {
  done: number;
  total: number;
}

/** Brings the server's records into the cache. Each page commits with its cursor, so a cut pull goes on where it stopped. */
export class CataloguePuller {
  constructor(private readonly deps: Pick<Core, 'db' | 'api' | 'clock' | 'log'> & { outbox: Outbox; stationCache: StationCache }) {}

  /**
   * Resolves with the server's time once the last page is stored, or with null if there is something to push first.
   * Call it only when every item sent has had its answer: otherwise a record may include spending that the till also lays over it.
   */
  async pull(onProgress: (progress: PullProgress) => void): Promise<Instant | null> {
    const { db, outbox } = this.deps;
    const queue = outbox.store.getState();
    const [start, expectedItems] = await db.read(async reader => [await pullCursor.get(reader), await itemsOnServer.get(reader)] as const);
    let page = await this.fetch(start.since, start.page);
    const epoch = start.epoch ?? page.epoch;

    while (page.epoch === epoch && page.itemsReceived >= expectedItems) {
      // The next page travels while this one is stored. Nothing is pushed meanwhile, so a change in the outbox ends the run.
      const next = page.nextPage !== null && outbox.store.getState() === queue ? this.fetch(start.since, page.nextPage) : null;
      next?.catch(() => undefined);
      const progress = await db.write(tx => this.store(tx, page));
      if (page.nextPage === null) return page.serverTime;
      onProgress(progress);
      if (!next) return null;
      page = await next;
    }
    await this.followRestore(page);
    return null;
  }

  /** Makes the next pull a full one. The cache stays usable meanwhile. */
  async restart(tx: Transaction): Promise<void> {
    await CacheRepository.markAllStale(tx);
    await pullCursor.update(tx, cursor => ({ ...cursor, since: null, page: null, stored: 0, sweeping: true }));
  }

  private fetch(since: Instant | null, page: string | null): Promise<CataloguePage> {
    const query = { since, page };
    return this.deps.api.request({ method: 'GET', path: '/sync/catalogue', query, reply: pageSchema, timeoutMs: PAGE_TIMEOUT_MS });
  }

  private async store(tx: Transaction, page: CataloguePage): Promise<PullProgress> {
    const cursor = await pullCursor.get(tx);
    const { stationCache, clock } = this.deps;
    const { discountRules, products, coupons, accounts, customers, nextPage, epoch } = page;
    const done = [discountRules, products, coupons, accounts, customers].reduce((sum, records) => sum + records.length, cursor.stored);

    await this.endDisputes(tx, page.disputesEnded);
    if (cursor.page === null) await OwnSpendingRepository.notePullBegan(tx);
    await stationCache.storePage(tx, page);
    await OwnSpendingRepository.dropIncluded(tx);
    if (nextPage !== null) {
      await pullCursor.set(tx, { ...cursor, page: nextPage, stored: done, epoch });
    } else {
      if (cursor.sweeping) await CacheRepository.dropStale(tx);
      await OwnSpendingRepository.notePullEnded(tx);
      await OutboxRepository.dateSynced(tx, page.serverTime);
      await lastPulledAt.set(tx, clock.now());
      await pullCursor.set(tx, { since: page.nextSince, page: null, stored: 0, epoch, sweeping: false });
    }
    await stationCache.publish(tx);
    return { done, total: Math.max(done, page.total) };
  }

  /** An administrator can accept a refused item. Pulled balances then include it, so the till must stop laying it over them. */
  private async endDisputes(tx: Transaction, replies: CataloguePage['disputesEnded']): Promise<void> {
    if (replies.length === 0) return;
    const ids = replies.map(({ id }) => id);
    await OutboxRepository.markSynced(tx, ids);
    await OwnSpendingRepository.confirm(tx, replies);
    await this.deps.outbox.recount(tx);
  }

  /** The server has gone back to a backup: send it what it lacks, then take all of its records again. */
  private async followRestore({ epoch, itemsReceived }: CataloguePage): Promise<void> {
    const { db, api, log, outbox } = this.deps;
    log.warn('The server was restored from a backup');
    const { runs } = await api.request({ method: 'GET', path: '/sync/received', reply: receivedSchema });
    await db.write(async tx => {
      await OutboxRepository.requeueMissing(tx, runs);
      await OwnSpendingRepository.forgetRevisions(tx);
      await itemsOnServer.set(tx, itemsReceived);
      await pullCursor.update(tx, cursor => ({ ...cursor, epoch }));
      await this.restart(tx);
      await outbox.recount(tx);
    });
  }
}
