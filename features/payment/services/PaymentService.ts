import { dayIn } from '@pumpside/domain/days';
import { cents, type Cents } from '@pumpside/domain/money';
import { accountShare, accountUseFor, type AccountShare, type Vehicle } from '@pumpside/domain/sale/accountShare';
import { completed, outstanding } from '@pumpside/domain/sale/balance';
import { paymentStarted } from '@pumpside/domain/sale/cartEvents';
import type { Payment } from '@pumpside/domain/sale/payment';
import { checkReadyForMoney, reducePayment, type PaymentEvent } from '@pumpside/domain/sale/paymentEvents';
import { refuse } from '@pumpside/domain/sale/refuse';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import type { FuelingService } from '@/features/forecourt/services/FuelingService';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { SaleTerms } from '@/features/sales/services/SaleTerms';
import type { AccountAllowance, SpendingGuard } from '@/features/sales/services/SpendingGuard';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';

export type Tender =
  /** Less than is due makes a part payment; more makes change. */
  | { method: 'cash'; given: Cents }
  /** Only stores the amount. `approveCard` or `declineCard` follows. */
  | { method: 'card'; amount: Cents }
  | { method: 'account'; accountId: string; amount: Cents; vehicle: Vehicle }
  /** For a sale with nothing to pay. */
  | { method: 'none' };

export type AccountOffer = AccountAllowance & AccountShare;

interface Deps extends Pick<Core, 'db' | 'clock' | 'newId'> {
  operators: OperatorService;
  balances: CachedBalances;
  saleBook: SaleBook;
  terms: SaleTerms;
  guard: SpendingGuard;
  fueling: FuelingService;
}

type Write = (tx: Transaction) => Promise<Sale>;

/** Takes money and gives it back. Each method resolves with the sale as stored: settled, waiting for its fuel, or still to pay. */
export class PaymentService {
  private readonly underWay = new Map<string, Promise<Sale>>();

  constructor(private readonly deps: Deps) {}

  /** `shownDue` is what the cashier saw as outstanding. If that is no longer so, nothing is taken. */
  pay(saleId: string, shownDue: Cents, tender: Tender): Promise<Sale> {
    const { db, saleBook, terms, guard } = this.deps;
    return this.once(saleId, async before => {
      checkReadyForMoney(before);
      const sale = terms.current(before);
      if (outstanding(sale) !== shownDue) {
        await db.write(this.unlessChanged(before, tx => saleBook.save(tx, sale)));
        refuse('totalChanged');
      }
      this.checkPump(sale);
      const paid = await this.withTender(sale, tender);
      // Once money has moved, what the sale already claims stands. Refusing it now could leave an over-run that nobody can pay.
      const claimsStand = paymentStarted(before) && tender.method !== 'account';
      return this.store(paid, write => {
        const checked = this.unlessChanged(before, tx => {
          this.checkPump(sale);
          return write(tx);
        });
        return claimsStand ? db.write(checked) : guard.commit(paid, checked);
      });
    });
  }

  /** The money has moved, so nothing but a bad code refuses this. */
  approveCard(saleId: string, approvalCode: string): Promise<Sale> {
    return this.once(saleId, before => {
      const payment = this.payment({ method: 'card', amount: before.pendingCard ?? refuse('noCardPending'), approvalCode });
      const paid = reducePayment(this.deps.terms.current(before), { type: 'paymentTaken', payment });
      return this.store(paid, write => this.deps.db.write(this.unlessChanged(before, write)));
    });
  }

  declineCard(saleId: string): Promise<Sale> {
    return this.apply(saleId, { type: 'cardDeclined' });
  }

  /** Takes back the parts of a split payment, so that the cart can change again. A card's part is then a refund to give. */
  undoPayments(saleId: string): Promise<Sale> {
    return this.apply(saleId, { type: 'paymentsUndone', newId: this.deps.newId });
  }

  giveRefund(saleId: string, refundId: string, approvalCode: string | null = null): Promise<Sale> {
    return this.apply(saleId, { type: 'refundGiven', refundId, approvalCode });
  }

  leaveRefundUnclaimed(saleId: string): Promise<Sale> {
    return this.apply(saleId, { type: 'refundLeftUnclaimed' });
  }

  /** How much of the sale each of its customer's accounts can pay, and why no more. */
  async accountOffers(saleId: string): Promise<AccountOffer[]> {
    const { db, saleBook, balances, guard } = this.deps;
    const sale = await db.read(async () => saleBook.require(saleId));
    const card = await db.read(async reader => (sale.customerId === null ? null : balances.card(reader, sale.customerId)));
    const allowances = await Promise.all(card?.accounts.map(({ id }) => guard.allowance(id, sale.fueling?.authorizedAt)) ?? []);
    return allowances.map(allowance => ({ ...allowance, ...accountShare(sale, allowance.account, allowance) }));
  }

  /** Refuses if the sale has fuel still to authorize and its pump cannot take it. */
  checkPump(sale: Sale): void {
    const line = fuelLineOf(sale);
    if (sale.state === 'draft' && line?.nozzleId) this.deps.fueling.checkReady(line.nozzleId, line.productId);
  }

  private async withTender(sale: Sale, tender: Tender): Promise<Sale> {
    const { db, balances, clock } = this.deps;
    switch (tender.method) {
      case 'none':
        return outstanding(sale) === 0 ? sale : refuse('invalidAmount');
      case 'card':
        return reducePayment(sale, { type: 'cardStarted', amount: tender.amount });
      case 'cash': {
        const amount = cents(Math.min(tender.given, outstanding(sale)));
        return reducePayment(sale, { type: 'paymentTaken', payment: this.payment({ method: 'cash', amount, cashGiven: tender.given }) });
      }
      case 'account': {
        const { accountId, amount, vehicle } = tender;
        const account = (await db.read(reader => balances.account(reader, accountId))) ?? refuse('accountBlocked');
        // Funds and litres are checked as the payment commits.
        const { payable, limit } = accountShare(sale, account, { amount, volume: null });
        if (amount > payable) refuse(limit ?? 'invalidAmount');
        const accountUse = accountUseFor(
          sale,
          account,
          vehicle,
          amount,
          dayIn(account.timeZone, sale.fueling?.authorizedAt ?? clock.now())
        );
        return reducePayment(sale, {
          type: 'paymentTaken',
          accountUse,
          payment: this.payment({ method: accountUse.method, amount, accountId }),
        });
      }
    }
  }

  private payment(fields: Pick<Payment, 'method' | 'amount'> & Partial<Payment>): Payment {
    return { id: this.deps.newId(), accountId: null, approvalCode: null, cashGiven: null, ...fields };
  }

  /** A sale that is now paid in full goes on to its pump, or is settled. */
  private store(sale: Sale, commit: (write: Write) => Promise<Sale>): Promise<Sale> {
    const { saleBook, fueling } = this.deps;
    const paidInFull = outstanding(sale) === 0;
    const nozzleId = sale.state === 'draft' && fuelLineOf(sale)?.nozzleId;
    if (paidInFull && nozzleId) return fueling.putOnPump(sale, nozzleId, commit);
    return commit(tx => saleBook.save(tx, paidInFull ? completed(sale) : sale));
  }

  private unlessChanged(before: Sale, write: Write): Write {
    return tx => (this.deps.saleBook.require(before.id) === before ? write(tx) : refuse('totalChanged'));
  }

  /** A second tap joins the first. The sale is read through the queue, behind any edit still being stored. */
  private once(saleId: string, work: (sale: Sale) => Promise<Sale>): Promise<Sale> {
    const { db, saleBook } = this.deps;
    const running =
      this.underWay.get(saleId) ??
      db
        .read(async () => saleBook.require(saleId))
        .then(work)
        .finally(() => this.underWay.delete(saleId));
    this.underWay.set(saleId, running);
    return running;
  }

  private apply(saleId: string, event: PaymentEvent): Promise<Sale> {
    const { db, operators, saleBook } = this.deps;
    return db.write(tx => {
      operators.require();
      return saleBook.save(tx, reducePayment(saleBook.require(saleId), event));
    });
  }
}
