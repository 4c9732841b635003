import { checkCashGiven, checkTopUpAmount, type TopUp } from '@pumpside/domain/loyalty/topUp';
import type { Cents } from '@pumpside/domain/money';
import { Refusal } from '@pumpside/domain/refusal';
import { checkedCode } from '@pumpside/domain/sale/paymentEvents';
import { refuse } from '@pumpside/domain/sale/refuse';
import { NO_SPENDING } from '@pumpside/domain/spending';
import { actorOf } from '@pumpside/domain/staff';
import { createStore } from 'zustand/vanilla';
import type { ReceiptNumbers } from '@/features/receipts/services/ReceiptNumbers';
import type { ReceiptBook } from '@/features/receipts/services/ReceiptBook';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import type { Outbox } from '@/features/sync/services/Outbox';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { pendingTopUp, TopUpRepository, type TopUpOrder } from '../repositories/TopUpRepository';

interface Deps extends Pick<Core, 'db' | 'clock'> {
  operators: OperatorService;
  shifts: ShiftService;
  balances: CachedBalances;
  outbox: Outbox;
  receiptNumbers: ReceiptNumbers;
  receipts: ReceiptBook;
}

/** Takes money into an account, online or not. An order's id makes a second tap harmless. */
export class TopUpService {
  readonly store = createStore<{ pending: TopUpOrder | null }>(() => ({ pending: null }));

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    this.store.setState({ pending: await this.deps.db.read(reader => pendingTopUp.get(reader)) });
  }

  payCash(order: TopUpOrder, cashGiven: Cents): Promise<TopUp> {
    return this.once(order.id, async tx => {
      await this.check(tx, order);
      checkCashGiven(order.amount, cashGiven);
      return this.record(tx, order, { method: 'cash', cashGiven, approvalCode: null });
    });
  }

  /** Only stores the amount, so that after a restart the till still asks how it went. `approveCard` or `declineCard` follows. */
  startCard(order: TopUpOrder): Promise<void> {
    return this.deps.db.write(async tx => {
      await this.check(tx, order);
      await this.setPending(tx, order);
    });
  }

  /** The money has moved, so an account that was blocked meanwhile still gets it. */
  approveCard(id: string, code: string): Promise<TopUp> {
    return this.once(id, async tx => {
      const { pending } = this.store.getState();
      if (pending?.id !== id) refuse('noCardPending');
      await this.setPending(tx, null);
      return this.record(tx, pending, { method: 'card', cashGiven: null, approvalCode: checkedCode(code) });
    });
  }

  declineCard(): Promise<void> {
    return this.deps.db.write(tx => {
      this.deps.operators.require();
      return this.setPending(tx, null);
    });
  }

  ofShift(reader: Reader, shiftId: string): Promise<TopUp[]> {
    return TopUpRepository.inShift(reader, shiftId);
  }

  private once(id: string, work: (tx: Transaction) => Promise<TopUp>): Promise<TopUp> {
    return this.deps.db.write(async tx => (await TopUpRepository.find(tx, id)) ?? work(tx));
  }

  private async check(reader: Reader, { customerId, accountId, amount }: TopUpOrder): Promise<void> {
    const { operators, shifts, balances } = this.deps;
    operators.require();
    shifts.requireOpen();
    if (this.store.getState().pending) throw new Refusal('accounts:refusal.topUpPending');
    checkTopUpAmount(amount);
    const card = await balances.card(reader, customerId);
    if (card?.customer.blocked) refuse('customerBlocked');
    if (!card?.accounts.some(({ id, blocked }) => id === accountId && !blocked)) refuse('accountBlocked');
  }

  private async record(
    tx: Transaction,
    { customerId, ...order }: TopUpOrder,
    tender: Pick<TopUp, 'method' | 'cashGiven' | 'approvalCode'>
  ): Promise<TopUp> {
    const { operators, shifts, balances, outbox, receiptNumbers, receipts, clock } = this.deps;
    const topUp: TopUp = {
      ...order,
      ...tender,
      shiftId: shifts.requireOpen().id,
      operator: actorOf(operators.require()),
      receiptNumber: await receiptNumbers.next(tx),
      at: clock.now(),
    };
    await TopUpRepository.add(tx, topUp);
    const spending = { ...NO_SPENDING, account: { id: order.accountId, amount: order.amount, volume: 0, day: null } };
    await outbox.add(tx, { entity: 'topUp', payload: topUp, subjectId: topUp.id, spending });

    const { customer, accounts } = (await balances.card(tx, customerId)) ?? refuse('noCustomer');
    const { type, balance } = accounts.find(({ id }) => id === order.accountId) ?? refuse('accountNotTheirs');
    await receipts.addTopUp(tx, topUp, { initials: customer.initials, accountType: type, balance });
    return topUp;
  }

  private async setPending(tx: Transaction, pending: TopUpOrder | null): Promise<void> {
    await pendingTopUp.set(tx, pending);
    tx.onCommit(() => this.store.setState({ pending }));
  }
}
