import { availabilitySchema } from '@pumpside/domain/api/loyalty';
import type { Account } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import { centilitres, cents, sumCents } from '@pumpside/domain/money';
import type { Allowance } from '@pumpside/domain/sale/accountShare';
import { claimsOf, isCommitted, type Claims } from '@pumpside/domain/sale/claims';
import { refuse } from '@pumpside/domain/sale/refuse';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import { wentUnanswered } from '@/shared/api/errors';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import type { Holds } from './Holds';
import type { SaleBook } from './SaleBook';

export interface AccountAllowance extends Allowance {
  account: Account;
  /** Offline, credit does not count. */
  online: boolean;
}

interface Occasion {
  online: boolean;
  /** The sale whose own claims are not taken off. */
  saleId?: string;
  authorizedAt?: Instant;
}

/** Keeps a sale from spending what another sale, at this till or any other, has already claimed. */
export class SpendingGuard {
  constructor(private readonly deps: Pick<Core, 'db' | 'api'> & { saleBook: SaleBook; balances: CachedBalances; holds: Holds }) {}

  /** Runs `write` in one transaction if all that the sale claims is there to spend. */
  commit<Result>(sale: Sale, write: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const { db, holds } = this.deps;
    return holds.under(sale, held =>
      db.write(async tx => {
        await this.check(tx, sale, held);
        return write(tx);
      })
    );
  }

  /** What an account can spend now. Its litres are today's, or those of the day on which a fill was authorized. */
  async allowance(accountId: string, authorizedAt?: Instant): Promise<AccountAllowance> {
    const { db, api, balances } = this.deps;
    const path = `/accounts/${encodeURIComponent(accountId)}/available`;
    const shared = await api
      .request({ method: 'GET', path, query: { authorizedAt }, reply: availabilitySchema, timeoutMs: api.counterTimeoutMs })
      .catch((error: unknown) => {
        if (wentUnanswered(error)) return null;
        throw error;
      });
    if (!shared) return db.read(reader => this.cachedAllowance(reader, accountId, { online: false, authorizedAt }));

    // The server knows of other tills' holds, and only this till knows of its own unsent sales.
    const own = await db.write(async tx => {
      await balances.remember(tx, { accounts: [shared.account] });
      return this.cachedAllowance(tx, accountId, { online: true, authorizedAt });
    });
    return {
      account: { ...own.account, blocked: shared.account.blocked },
      online: true,
      amount: cents(Math.min(own.amount, shared.amount)),
      volume: shared.volume === null ? own.volume : centilitres(Math.min(own.volume ?? shared.volume, shared.volume)),
    };
  }

  /** A points balance less what this till's other open sales are redeeming. */
  spendablePoints(customer: { id: string; pointsBalance: number }, saleId: string): number {
    return (
      customer.pointsBalance - sumCents(this.otherClaims(saleId).map(({ customerId, points }) => (customerId === customer.id ? points : 0)))
    );
  }

  couponOnAnotherSale(code: string, saleId: string): boolean {
    return this.deps.saleBook.open.some(
      sale => sale.id !== saleId && sale.coupons.some(coupon => coupon.singleUse && coupon.code === code)
    );
  }

  private otherClaims(saleId?: string): Claims[] {
    return this.deps.saleBook.open.flatMap(sale => (sale.id !== saleId && isCommitted(sale) ? (claimsOf(sale) ?? []) : []));
  }

  private async cachedAllowance(reader: Reader, accountId: string, { online, saleId, authorizedAt }: Occasion): Promise<AccountAllowance> {
    const account = (await this.deps.balances.account(reader, accountId, authorizedAt)) ?? refuse('accountBlocked');
    const claimed = this.otherClaims(saleId).flatMap(claims => (claims.account?.id === accountId ? claims.account : []));
    const used = claimed.reduce<number>((sum, { day, volume }) => sum + (day === account.usageDay ? volume : 0), account.volumeUsed);
    return {
      account,
      online,
      amount: cents(account.balance + (online ? account.creditLimit : 0) - sumCents(claimed.map(({ amount }) => amount))),
      volume: account.dailyVolumeLimit === null ? null : centilitres(Math.max(0, account.dailyVolumeLimit - used)),
    };
  }

  private async check(reader: Reader, sale: Sale, held: boolean): Promise<void> {
    const { balances } = this.deps;
    const claims = claimsOf(sale);
    if (!claims) return;
    for (const code of claims.couponCodes) {
      if (this.couponOnAnotherSale(code, sale.id) || (await balances.coupon(reader, code))?.usedAt) refuse('couponUsed', { code });
    }
    if (claims.customerId !== null && (claims.points > 0 || claims.account)) {
      const { customer } = (await balances.card(reader, claims.customerId)) ?? refuse('noCustomer');
      if (customer.blocked) refuse('customerBlocked');
      const points = Math.max(0, this.spendablePoints(customer, sale.id));
      if (claims.points > points) refuse('notEnoughPoints', { points });
    }
    if (claims.account) {
      const occasion = { online: held, saleId: sale.id, authorizedAt: sale.fueling?.authorizedAt };
      const { account, amount, volume } = await this.cachedAllowance(reader, claims.account.id, occasion);
      if (account.blocked) refuse('accountBlocked');
      if (claims.account.amount > amount) refuse('notEnoughFunds');
      if (claims.account.volume > (volume ?? Infinity)) refuse('dailyLimitReached');
    }
  }
}
