import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import type { Account, Customer } from '@pumpside/domain/catalogue';
import { dayIn } from '@pumpside/domain/days';
import type { Instant } from '@pumpside/domain/fields';
import { centilitres, cents } from '@pumpside/domain/money';
import type { Coupon } from '@pumpside/domain/promotions';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { CacheRepository } from '../repositories/CacheRepository';
import { OwnSpendingRepository } from '../repositories/OwnSpendingRepository';

/** Customers, accounts and coupons from the cache, with this till's settled spending laid over them. Open sales are not counted. */
export class CachedBalances {
  constructor(private readonly deps: Pick<Core, 'clock'>) {}

  async card(reader: Reader, customerId: string): Promise<CustomerCard | null> {
    return this.cardOf(reader, await CacheRepository.customer(reader, customerId));
  }

  async cardByCode(reader: Reader, code: string): Promise<CustomerCard | null> {
    return this.cardOf(reader, await CacheRepository.customerByCode(reader, code));
  }

  /** Its `usageDay` is today, or the day of `at`. */
  async account(reader: Reader, id: string, at?: Instant): Promise<Account | null> {
    const account = await CacheRepository.account(reader, id);
    return account && this.currentAccount(reader, account, at);
  }

  async coupon(reader: Reader, code: string): Promise<Coupon | null> {
    const coupon = await CacheRepository.coupon(reader, code);
    return coupon && this.currentCoupon(reader, coupon);
  }

  async couponsOf(reader: Reader, customerId: string): Promise<Coupon[]> {
    return Promise.all((await CacheRepository.couponsOf(reader, customerId)).map(coupon => this.currentCoupon(reader, coupon)));
  }

  /** Stores what an online lookup returned. Read it back through this class. */
  async remember(tx: Transaction, fresh: { customers?: Customer[]; accounts?: Account[]; coupons?: Coupon[] }): Promise<void> {
    await CacheRepository.store(tx, {
      customers: await Promise.all(fresh.customers?.map(doc => this.trusted(tx, 'customer', doc, ['pointsBalance', 'revision'])) ?? []),
      accounts: await Promise.all(
        fresh.accounts?.map(doc => this.trusted(tx, 'account', doc, ['balance', 'volumeUsed', 'usageDay', 'revision'])) ?? []
      ),
      coupons: fresh.coupons,
    });
    await OwnSpendingRepository.dropIncluded(tx);
  }

  /** After a lost reply nobody knows whether fresh figures include the item, so the cached ones stay until the next pull. */
  private async trusted<Doc extends Customer | Account>(
    reader: Reader,
    kind: 'customer' | 'account',
    fresh: Doc,
    figures: (keyof Doc)[]
  ): Promise<Doc> {
    const { unconfirmed } = await OwnSpendingRepository.of(reader, kind, fresh.id);
    const cached = unconfirmed > 0 ? await CacheRepository.withRevision<Doc>(reader, kind, fresh.id) : null;
    return cached ? { ...fresh, ...Object.fromEntries(figures.map(name => [name, cached[name]])) } : fresh;
  }

  private async cardOf(reader: Reader, customer: Customer | null): Promise<CustomerCard | null> {
    if (!customer) return null;
    const own = await OwnSpendingRepository.of(reader, 'customer', customer.id);
    const accounts = await CacheRepository.accountsOf(reader, customer.id);
    return {
      customer: { ...customer, pointsBalance: customer.pointsBalance + own.amount },
      accounts: await Promise.all(accounts.map(account => this.currentAccount(reader, account))),
    };
  }

  private async currentAccount(reader: Reader, account: Account, at: Instant = this.deps.clock.now()): Promise<Account> {
    const day = dayIn(account.timeZone, at);
    const own = await OwnSpendingRepository.of(reader, 'account', account.id, day);
    const used = (account.usageDay === day ? account.volumeUsed : 0) + own.volume;
    return { ...account, balance: cents(account.balance + own.amount), usageDay: day, volumeUsed: centilitres(Math.max(0, used)) };
  }

  private async currentCoupon(reader: Reader, coupon: Coupon): Promise<Coupon> {
    return coupon.singleUse ? { ...coupon, ...(await OwnSpendingRepository.lastCouponUse(reader, coupon.code)) } : coupon;
  }
}
