import { holdReplySchema, type HoldRequest } from '@pumpside/domain/api/loyalty';
import { claimsOf, isCommitted } from '@pumpside/domain/sale/claims';
import type { Sale } from '@pumpside/domain/sale/sale';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import { wentUnanswered } from '@/shared/api/errors';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import type { SaleBook } from './SaleBook';

/** A third of a hold's life, so that two renewals can fail. */
const RENEW_MS = 10 * 60_000;

/** Reserves on the server what open sales mean to spend, and frees it when they no longer do. */
export class Holds {
  /** The sales that may have a hold, each with a queue so that freeing one never overtakes placing the next. */
  private readonly placed = new Map<string, Mutex>();
  private readonly placing = new Set<string>();
  private cancelRenewal: Cancel | null = null;

  constructor(private readonly deps: Pick<Core, 'db' | 'api' | 'clock' | 'log'> & { saleBook: SaleBook; balances: CachedBalances }) {}

  start(): void {
    const { saleBook, api } = this.deps;
    // The pushed sale takes its own hold.
    saleBook.events.on('settled', sale => this.placed.delete(sale.id));
    saleBook.store.subscribe(() => this.freeUnused());
    api.connection.subscribe(({ online }) => online && this.cancelRenewal && this.renew());
    this.renew();
  }

  stop(): void {
    this.cancelRenewal?.();
    this.cancelRenewal = null;
  }

  /** Runs `commit` under a hold on the sale's claims. A refusal is final; with no answer, `held` is false and the offline rules apply. */
  async under<Result>(sale: Sale, commit: (held: boolean) => Promise<Result>): Promise<Result> {
    this.placing.add(sale.id);
    try {
      return await commit(await this.place(sale));
    } finally {
      this.placing.delete(sale.id);
      this.freeUnused();
    }
  }

  private async place(sale: Sale): Promise<boolean> {
    const { db, api, balances } = this.deps;
    const claims = claimsOf(sale);
    if (!claims) return false;
    const claimed = claims.account;
    const account = claimed && (await db.read(reader => balances.account(reader, claimed.id)));
    const productIds = sale.lines.map(line => line.productId).filter(id => account?.allowedProductIds.includes(id));
    const body: HoldRequest = { ...claims, account: claimed && { ...claimed, productIds } };
    const queue = this.placed.get(sale.id) ?? new Mutex();
    this.placed.set(sale.id, queue);
    try {
      await queue.runExclusive(() =>
        api.request({ method: 'PUT', path: `/holds/${sale.id}`, body, reply: holdReplySchema, timeoutMs: api.counterTimeoutMs })
      );
      return true;
    } catch (error) {
      if (wentUnanswered(error)) return false;
      throw error;
    }
  }

  private inUse(saleId: string): boolean {
    const sale = this.deps.saleBook.find(saleId);
    return this.placing.has(saleId) || (sale !== undefined && (isCommitted(sale) || sale.fueling !== null) && claimsOf(sale) !== null);
  }

  private freeUnused(): void {
    const { api } = this.deps;
    for (const [saleId, queue] of this.placed) {
      if (this.inUse(saleId) || queue.isLocked()) continue;
      void queue.runExclusive(async () => {
        // A hold that cannot be freed expires.
        await api
          .request({
            method: 'DELETE',
            path: `/holds/${saleId}`,
            reply: z.union([z.literal(''), z.object({})]),
            timeoutMs: api.counterTimeoutMs,
          })
          .catch(() => null);
        if (!this.inUse(saleId)) this.placed.delete(saleId);
      });
    }
  }

  private renew(): void {
    const { saleBook, clock, log } = this.deps;
    this.cancelRenewal?.();
    this.cancelRenewal = clock.after(RENEW_MS, () => this.renew());
    for (const sale of saleBook.open.filter(open => isCommitted(open) && !this.placing.has(open.id))) {
      this.place(sale).catch((error: unknown) => log.warn('A hold was not renewed', error));
    }
  }
}
