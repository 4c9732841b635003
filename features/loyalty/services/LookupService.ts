import { customerCardSchema, type CustomerCard } from '@pumpside/domain/api/loyalty';
import { codeKey } from '@pumpside/domain/codes';
import { codeSchema } from '@pumpside/domain/fields';
import { couponSchema, type Coupon } from '@pumpside/domain/promotions';
import EventEmitter from 'eventemitter3';
import type { z } from 'zod';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import type { Outbox } from '@/features/sync/services/Outbox';
import type { StationCache } from '@/features/sync/services/StationCache';
import { isNotFound, wentUnanswered } from '@/shared/api/errors';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';

type Deps = Pick<Core, 'db' | 'api'> & { balances: CachedBalances; outbox: Outbox; stationCache: StationCache };

/** Finds customers and coupons: on the server while it answers, otherwise in the cache. Balances include this till's own spending. */
export class LookupService {
  private readonly events = new EventEmitter<{ remembered: [] }>();

  constructor(private readonly deps: Deps) {}

  /** By card code or phone-style identifier. */
  async customer(code: string): Promise<CustomerCard | null> {
    const { db, balances } = this.deps;
    const answer = await this.ask('/customers/by-code', codeKey(code), customerCardSchema);
    if (typeof answer === 'object') return this.remember(answer);
    const cached = await db.read(reader => balances.cardByCode(reader, code));
    if (answer === 'unanswered' || !cached) return cached;
    // The card has been replaced. Without its new code, the cache would accept the lost one again offline.
    const current = await this.ask('/cards', cached.customer.id, customerCardSchema);
    if (typeof current === 'object') await this.remember(current);
    return null;
  }

  async coupon(code: string): Promise<Coupon | null> {
    const { db, balances } = this.deps;
    const answer = await this.ask('/coupons', codeKey(code), couponSchema);
    if (answer === 'unknown') return null;
    if (answer !== 'unanswered') await db.write(tx => balances.remember(tx, { coupons: [answer] }));
    return db.read(reader => balances.coupon(reader, code));
  }

  /** Asks for both at once, so that a silent server is waited for only once. */
  async cardOrCoupon(code: string): Promise<{ card: CustomerCard } | { coupon: Coupon } | null> {
    const [card, coupon] = await Promise.all([this.customer(code), this.coupon(code)]);
    return card ? { card } : coupon && { coupon };
  }

  cached(customerId: string): Promise<CustomerCard | null> {
    return this.deps.db.read(reader => this.deps.balances.card(reader, customerId));
  }

  /** Stores a card that came from the server, and reads it back. */
  remember(card: CustomerCard): Promise<CustomerCard> {
    const { db, balances } = this.deps;
    return db.write(async tx => {
      await balances.remember(tx, { customers: [card.customer], accounts: card.accounts });
      tx.onCommit(() => this.events.emit('remembered'));
      return (await balances.card(tx, card.customer.id)) ?? card;
    });
  }

  /** Calls back whenever a cached card may have changed. */
  watch(onChange: () => void): Cancel {
    const cancels = [this.deps.outbox, this.deps.stationCache].map(({ store }) => store.subscribe(onChange));
    this.events.on('remembered', onChange);
    return () => {
      for (const cancel of cancels) cancel();
      this.events.off('remembered', onChange);
    };
  }

  private async ask<Reply>(collection: string, key: string, reply: z.ZodType<Reply>): Promise<Reply | 'unknown' | 'unanswered'> {
    const { api } = this.deps;
    // A camera reads any QR code, however long. In a URL, dots alone would name another route.
    if (!codeSchema.safeParse(key).success || /^\.+$/.test(key)) return 'unknown';
    if (!api.connection.getState().online) return 'unanswered';
    try {
      return await api.request({ method: 'GET', path: `${collection}/${encodeURIComponent(key)}`, reply, timeoutMs: api.counterTimeoutMs });
    } catch (error) {
      if (isNotFound(error)) return 'unknown';
      if (wentUnanswered(error)) return 'unanswered';
      throw error;
    }
  }
}
