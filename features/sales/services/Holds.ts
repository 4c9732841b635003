import { holdReplySchema, type HoldRequest } from '@pumpside/domain/api/loyalty';
import { paysFor } from '@pumpside/domain/catalogue';
import { claimsOf, isCommitted } from '@pumpside/domain/sale/claims';
import { isSettled, type Sale } from '@pumpside/domain/sale/sale';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import { wentUnanswered } from '@/shared/api/errors';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { HoldRepository } from '../repositories/HoldRepository';
import type { SaleBook } from './SaleBook';

/** A third of a hold's life, so that two renewals can fail. */
const RENEW_MS = 10 * 60_000;

/** Reserves on the server what open sales mean to spend, and frees it when they no longer do. */
export class Holds {
  /** The sales that may have a hold, each with a queue so that freeing one never overtakes placing the next. */
  private readonly queues = new Map<string, Mutex>();
  private cancelRenewal: Cancel | null = null;

  constructor(private readonly deps: Pick<Core, 'db' | 'api' | 'clock' | 'log'> & { saleBook: SaleBook; balances: CachedBalances }) {}

  async load(): Promise<void> {
    const { db, saleBook } = this.deps;
    for (const saleId of await db.read(HoldRepository.saleIds)) this.queues.set(saleId, new Mutex());
    // The pushed sale takes its own hold.
    saleBook.follow(async (tx, sale) => {
      if (!isSettled(sale) || !this.queues.has(sale.id)) return;
      await HoldRepository.remove(tx, sale.id);
      tx.onCommit(() => this.queues.delete(sale.id));
    });
  }

  start(): void {
    const { saleBook, api } = this.deps;
    saleBook.store.subscribe(() => this.freeUnused());
    api.connection.subscribe(({ online }) => online && this.cancelRenewal && this.renew());
    api.access.subscribe(({ token }) => token && this.cancelRenewal && this.renew());
    this.renew();
  }

  stop(): void {
    this.cancelRenewal?.();
    this.cancelRenewal = null;
  }

  /** Runs `commit` under a hold on the sale's claims. A refusal is final; with no answer, `held` is false and the offline rules apply. */
  async under<Result>(sale: Sale, commit: (held: boolean) => Promise<Result>): Promise<Result> {
    if (!claimsOf(sale)) return commit(false);
    try {
      return await this.inTurn(sale.id, async () => commit(await this.place(sale)));
    } finally {
      this.freeUnused();
    }
  }

  /** The sale is noted before the server is asked, so that a hold is freed even if the till dies before the answer. */
  private inTurn<Result>(saleId: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(saleId) ?? new Mutex();
    this.queues.set(saleId, queue);
    return queue.runExclusive(async () => {
      this.queues.set(saleId, queue);
      await this.deps.db.write(tx => HoldRepository.add(tx, saleId));
      return work();
    });
  }

  private async place(sale: Sale): Promise<boolean> {
    const { db, api, balances } = this.deps;
    const claims = claimsOf(sale);
    if (!claims) return false;
    const claimed = claims.account;
    const account = claimed && (await db.read(reader => balances.account(reader, claimed.id)));
    const productIds = sale.lines.map(line => line.productId).filter(id => account && paysFor(account, id));
    const body: HoldRequest = { ...claims, account: claimed && { ...claimed, productIds } };
    try {
      await api.request({ method: 'PUT', path: `/holds/${sale.id}`, body, reply: holdReplySchema, timeoutMs: api.counterTimeoutMs });
      return true;
    } catch (error) {
      if (wentUnanswered(error)) return false;
      throw error;
    }
  }

  private needsHold(saleId: string): boolean {
    const sale = this.deps.saleBook.find(saleId);
    return sale !== undefined && (isCommitted(sale) || sale.fueling !== null) && claimsOf(sale) !== null;
  }

  private freeUnused(): void {
    const { db, api } = this.deps;
    if (!api.connection.getState().online) return;
    for (const [saleId, queue] of this.queues) {
      if (this.needsHold(saleId) || queue.isLocked()) continue;
      const free = async (): Promise<void> => {
        await api.request({ method: 'DELETE', path: `/holds/${saleId}`, reply: z.object({}), timeoutMs: api.counterTimeoutMs });
        await db.write(tx => HoldRepository.remove(tx, saleId));
        this.queues.delete(saleId);
      };
      // It is tried again on reconnecting, and expires meanwhile.
      queue.runExclusive(free).catch(() => null);
    }
  }

  private renew(): void {
    const { saleBook, clock, log } = this.deps;
    this.cancelRenewal?.();
    this.cancelRenewal = clock.after(RENEW_MS, () => this.renew());
    this.freeUnused();
    for (const sale of saleBook.open.filter(({ id }) => this.needsHold(id) && !this.queues.get(id)?.isLocked())) {
      this.inTurn(sale.id, () => this.place(sale))
        .catch((error: unknown) => log.warn('A hold was not renewed', error))
        .finally(() => this.freeUnused());
    }
  }
}
