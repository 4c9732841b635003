import { customerCardSchema, type CustomerCard } from '@pumpside/domain/api/loyalty';
import type { Customer } from '@pumpside/domain/catalogue';
import { activitySchema, type Activity } from '@pumpside/domain/loyalty/cards';
import type { Contact } from '@pumpside/domain/loyalty/contact';
import type { Coupon } from '@pumpside/domain/promotions';
import { actorOf } from '@pumpside/domain/staff';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import { CacheRepository } from '@/features/sync/repositories/CacheRepository';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import type { Core } from '@/shared/platform/Core';
import { cardPage } from './cardPage';
import type { LookupService } from './LookupService';

export interface IssuedCoupon {
  coupon: Coupon;
  productName: string | null;
}

type Deps = Pick<Core, 'db' | 'api' | 'clock' | 'newId' | 'documents'> & {
  operators: OperatorService;
  balances: CachedBalances;
  lookups: LookupService;
};

const pathOf = (customerId: string, part: string): string => `/cards/${encodeURIComponent(customerId)}/${part}`;

/** What the platform offers a cardholder besides a sale. */
export class CardService {
  private unanswered: { id: string; contact: string } | null = null;

  constructor(private readonly deps: Deps) {}

  /** Trying again with the same details after a lost reply gives the same customer. */
  async enroll(contact: Contact): Promise<CustomerCard> {
    const { newId, operators } = this.deps;
    const details = JSON.stringify(contact);
    if (this.unanswered?.contact !== details) this.unanswered = { id: newId(), contact: details };
    const card = await this.post('/cards', { ...contact, id: this.unanswered.id, operator: actorOf(operators.require()) });
    this.unanswered = null;
    return card;
  }

  /** A supervisor approves it, by PIN if need be. */
  replace({ id, cardCode }: Pick<Customer, 'id' | 'cardCode'>): Promise<CustomerCard> {
    const { operators } = this.deps;
    return operators.withRole('supervisor', () =>
      this.post(pathOf(id, 'replacement'), { lostCode: cardCode, approvedBy: actorOf(operators.require('supervisor')) })
    );
  }

  print(customer: Pick<Customer, 'cardCode' | 'initials'>): Promise<void> {
    return this.deps.documents.print(cardPage(customer));
  }

  activity(customerId: string): Promise<Activity> {
    const { api } = this.deps;
    return api.request({ method: 'GET', path: pathOf(customerId, 'activity'), reply: activitySchema, timeoutMs: api.counterTimeoutMs });
  }

  /** The customer's coupons that are neither used nor expired, the first to expire first. */
  coupons(customerId: string): Promise<IssuedCoupon[]> {
    const { db, balances, clock } = this.deps;
    const timeLeft = ({ validTo }: Coupon): number => Date.parse(validTo) - Date.parse(clock.now());
    return db.read(async reader => {
      const usable = (await balances.couponsOf(reader, customerId)).filter(coupon => coupon.usedAt === null && timeLeft(coupon) >= 0);
      return Promise.all(
        usable
          .sort((a, b) => timeLeft(a) - timeLeft(b))
          .map(async coupon => {
            const product = coupon.productId === null ? null : await CacheRepository.product(reader, coupon.productId);
            return { coupon, productName: product?.name ?? null };
          })
      );
    });
  }

  private async post(path: string, body: object): Promise<CustomerCard> {
    const { api, lookups } = this.deps;
    return lookups.remember(await api.request({ method: 'POST', path, body, reply: customerCardSchema }));
  }
}
