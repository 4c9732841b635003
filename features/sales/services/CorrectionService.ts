import { checkedReason, type GoodsReturn, type SaleVoid } from '@pumpside/domain/counter/corrections';
import { refuse } from '@pumpside/domain/counter/refuse';
import { priceReturn, spendingOfReturn } from '@pumpside/domain/counter/returns';
import { voidObstacle } from '@pumpside/domain/counter/voids';
import { netPaid, planRefunds } from '@pumpside/domain/sale/balance';
import { saleForFuel } from '@pumpside/domain/sale/fuelEvents';
import type { Refund } from '@pumpside/domain/sale/payment';
import { checkedCode, reducePayment } from '@pumpside/domain/sale/paymentEvents';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { reversed, spendingOf } from '@pumpside/domain/spending';
import { actorOf } from '@pumpside/domain/staff';
import { createStore } from 'zustand/vanilla';
import type { ReceiptBook } from '@/features/receipts/services/ReceiptBook';
import type { ReceiptNumbers } from '@/features/receipts/services/ReceiptNumbers';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Outbox } from '@/features/sync/services/Outbox';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import {
  CorrectionRepository,
  waitingCardRefund,
  type CorrectionOrder,
  type ReturnOrder,
  type VoidOrder,
  type WaitingCardRefund,
} from '../repositories/CorrectionRepository';
import { SaleRepository } from '../repositories/SaleRepository';
import type { SaleBook } from './SaleBook';

interface Deps extends Pick<Core, 'db' | 'clock' | 'newId'> {
  operators: OperatorService;
  shifts: ShiftService;
  outbox: Outbox;
  saleBook: SaleBook;
  receiptNumbers: ReceiptNumbers;
  receipts: ReceiptBook;
}

/**
 * Voids and returns. Each resolves with its record, or with null when money must first go back to a card. Then only the order is
 * stored: nothing else changes until `approveCard`, and after `declineCard` the sale stands.
 */
export class CorrectionService {
  readonly store = createStore<{ waiting: WaitingCardRefund | null }>(() => ({ waiting: null }));

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    this.store.setState({ waiting: await this.deps.db.read(reader => waitingCardRefund.get(reader)) });
  }

  voidSale(saleId: string, order: VoidOrder): Promise<SaleVoid | null> {
    return this.begin({ ...order, saleId, kind: 'void' });
  }

  returnGoods(saleId: string, order: ReturnOrder): Promise<SaleVoid | null> {
    return this.begin({ ...order, saleId, kind: 'return' });
  }

  approveCard(approvalCode: string): Promise<SaleVoid | null> {
    return this.deps.db.write(async tx => {
      const { order } = this.store.getState().waiting ?? refuse('noRefundWaiting');
      await this.setWaiting(tx, null);
      return this.carryOut(tx, order, checkedCode(approvalCode));
    });
  }

  declineCard(): Promise<null> {
    return this.deps.db.write(tx => {
      this.deps.operators.require('supervisor');
      return this.setWaiting(tx, null);
    });
  }

  private begin(order: CorrectionOrder): Promise<SaleVoid | null> {
    return this.deps.db.write(tx => (this.store.getState().waiting ? refuse('refundWaiting') : this.carryOut(tx, order, null)));
  }

  private async carryOut(tx: Transaction, order: CorrectionOrder, approvalCode: string | null): Promise<SaleVoid | null> {
    const { operators, shifts, clock, newId, receiptNumbers } = this.deps;
    const approvedBy = actorOf(operators.require('supervisor'));
    const shiftId = shifts.requireOpen().id;
    const reason = checkedReason(order.reason);
    const sale = (await SaleRepository.find(tx, order.saleId)) ?? refuse('saleUnknown');
    const earlier = await CorrectionRepository.returnsOf(tx, sale.id);

    const obstacle =
      order.kind === 'void' ? voidObstacle(sale, earlier, shiftId) : order.returnsSeen !== earlier.length && 'alreadyReturned';
    if (obstacle) refuse(obstacle);
    const priced = order.kind === 'return' ? priceReturn(sale, earlier, order.picks, newId) : null;
    const planned = priced?.refunds ?? planRefunds(sale, netPaid(sale), newId);
    const card = planned.find(({ method }) => method === 'card');
    if (card && approvalCode === null) return this.setWaiting(tx, { order, amount: card.amount });

    const refunds = planned.map((refund): Refund => ({ ...refund, state: 'given', approvalCode: refund === card ? approvalCode : null }));
    const record = { id: newId(), saleId: sale.id, shiftId, reason, refunds, approvedBy, at: clock.now() };
    if (priced)
      await this.storeReturn(
        tx,
        sale,
        { ...priced, ...record, customerId: sale.customerId, receiptNumber: await receiptNumbers.next(tx) },
        earlier
      );
    else await this.storeVoid(tx, sale, record);
    if (order.kind === 'void') await this.keepFuel(tx, sale, record, order);
    return record;
  }

  private async storeVoid(tx: Transaction, sale: Sale, record: SaleVoid): Promise<void> {
    const { outbox, receipts } = this.deps;
    await SaleRepository.save(tx, { ...sale, state: 'voided' });
    await CorrectionRepository.add(tx, 'void', record);
    await outbox.add(tx, { entity: 'void', payload: record, subjectId: sale.id, after: 'sale', spending: reversed(spendingOf(sale)) });
    await receipts.addCorrection(tx, sale, record);
  }

  private async storeReturn(tx: Transaction, sale: Sale, record: GoodsReturn, earlier: GoodsReturn[]): Promise<void> {
    const { outbox, receipts } = this.deps;
    const after = earlier.length > 0 ? 'return' : 'sale';
    await CorrectionRepository.add(tx, 'return', record);
    await outbox.add(tx, { entity: 'return', payload: record, subjectId: sale.id, after, spending: spendingOfReturn(record) });
    await receipts.addCorrection(tx, sale, record);
  }

  /** The litres have left the pump, so they go into a sale of their own. */
  private async keepFuel(tx: Transaction, voided: Sale, { shiftId, approvedBy, reason, at }: SaleVoid, { fuel }: VoidOrder): Promise<void> {
    const { saleBook, newId } = this.deps;
    const line = fuelLineOf(voided);
    if (!line || !voided.fueling) return;
    const start = { id: newId(), shiftId, operator: approvedBy, createdAt: at };
    const unpaid = saleForFuel(start, { line: { ...line, id: newId() }, rules: voided.rules, fueling: voided.fueling });
    const writeOff = { kind: 'voidedFuel', plate: voided.accountUse?.plate ?? null, note: reason, approvedBy } as const;
    await saleBook.save(tx, fuel === 'writeOff' ? reducePayment(unpaid, { type: 'writtenOff', writeOff }) : unpaid);
  }

  private async setWaiting(tx: Transaction, waiting: WaitingCardRefund | null): Promise<null> {
    await waitingCardRefund.set(tx, waiting);
    tx.onCommit(() => this.store.setState({ waiting }));
    return null;
  }
}
