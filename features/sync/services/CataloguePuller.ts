import { receivedSchema } from '@pumpside/domain/api/outbox';
import { cataloguePageSchema, type CataloguePage } from '@pumpside/domain/api/pull';
import type { Instant } from '@pumpside/domain/fields';
import { z } from 'zod';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { CacheRepository } from '../repositories/CacheRepository';
import { OutboxRepository } from '../repositories/OutboxRepository';
import { OwnSpendingRepository } from '../repositories/OwnSpendingRepository';
import { itemsOnServer, lastPulledAt, pullCursor, type PullCursor } from '../repositories/syncValues';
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
  /** The server's time, once the last page is stored. */
  finishedAt: Instant | null;
}

/** Brings the server's records into the cache. Each page commits with its cursor, so a cut pull goes on where it stopped. */
export class CataloguePuller {
  constructor(private readonly deps: Pick<Core, 'db' | 'api' | 'clock' | 'log'> & { outbox: Outbox; stationCache: StationCache }) {}

  /** Call it only when every item sent has had its answer: otherwise a record may include spending that the till also lays over it. */
  async pullPage(): Promise<PullProgress> {
    const { db, api } = this.deps;
    const [cursor, expectedItems] = await db.read(async reader => [await pullCursor.get(reader), await itemsOnServer.get(reader)] as const);
    const query = { since: cursor.since, page: cursor.page };
    const page = await api.request({ method: 'GET', path: '/sync/catalogue', query, reply: pageSchema, timeoutMs: PAGE_TIMEOUT_MS });

    if ((cursor.epoch ?? page.epoch) !== page.epoch || page.itemsReceived < expectedItems) {
      await this.followRestore(page);
      return { done: 0, total: page.total, finishedAt: null };
    }
    return db.write(tx => this.store(tx, cursor, page));
  }

  /** Makes the next pull a full one. The cache stays usable meanwhile. */
  async restart(tx: Transaction): Promise<void> {
    await CacheRepository.markAllStale(tx);
    await pullCursor.update(tx, cursor => ({ ...cursor, since: null, page: null, stored: 0, sweeping: true }));
  }

  private async store(tx: Transaction, cursor: PullCursor, page: CataloguePage): Promise<PullProgress> {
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
    return { done, total: Math.max(done, page.total), finishedAt: nextPage === null ? page.serverTime : null };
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
