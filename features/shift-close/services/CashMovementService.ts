import { checkedReason } from '@pumpside/domain/counter/corrections';
import { refuse } from '@pumpside/domain/counter/refuse';
import { cashMovementSchema, unclaimedRefund, type CashMovement } from '@pumpside/domain/counter/shift';
import { Refusal } from '@pumpside/domain/refusal';
import { isSettled, type Sale } from '@pumpside/domain/sale/sale';
import { actorOf } from '@pumpside/domain/staff';
import type { ReceiptBook } from '@/features/receipts/services/ReceiptBook';
import { SaleRepository } from '@/features/sales/repositories/SaleRepository';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Outbox } from '@/features/sync/services/Outbox';
import type { Transaction } from '@/shared/database/Database';
import { i18n } from '@/shared/locales/i18n';
import type { Core } from '@/shared/platform/Core';
import { CashMovementRepository } from '../repositories/CashMovementRepository';

interface Deps extends Pick<Core, 'db' | 'clock' | 'newId'> {
  operators: OperatorService;
  shifts: ShiftService;
  outbox: Outbox;
  receipts: ReceiptBook;
}

export type CashOrder = Pick<CashMovement, 'kind' | 'amount' | 'reason'>;

/** Cash that enters or leaves the drawer without a sale. No amount is refused as more than it holds, which would give away the blind count. */
export class CashMovementService {
  constructor(private readonly deps: Deps) {}

  record(order: CashOrder): Promise<CashMovement> {
    return this.deps.db.write(tx => this.add(tx, order, null));
  }

  /** Pays out what a sale's customer left behind, once. */
  claimRefund(saleId: string): Promise<CashMovement> {
    return this.deps.db.write(async tx => {
      const sale = (await SaleRepository.find(tx, saleId)) ?? refuse('saleUnknown');
      const amount = unclaimedRefund(sale);
      if (!isSettled(sale)) refuse('notSettled');
      if (amount === 0) refuse('nothingToClaim');
      if (await CashMovementRepository.claimOf(tx, saleId)) refuse('alreadyClaimed');
      return this.add(tx, { kind: 'paidOut', amount, reason: i18n.t('claim.reason', { ns: 'shift-close' }) }, sale);
    });
  }

  claimOf(saleId: string): Promise<CashMovement | null> {
    return this.deps.db.read(reader => CashMovementRepository.claimOf(reader, saleId));
  }

  inOpenShift(): Promise<CashMovement[]> {
    return this.deps.db.read(reader => CashMovementRepository.inShift(reader, this.deps.shifts.requireOpen().id));
  }

  private async add(tx: Transaction, { kind, amount, reason }: CashOrder, sale: Sale | null): Promise<CashMovement> {
    const { operators, shifts, outbox, receipts, clock, newId } = this.deps;
    const movement: CashMovement = {
      id: newId(),
      operator: actorOf(operators.require()),
      shiftId: shifts.requireOpen().id,
      kind,
      amount,
      reason: checkedReason(reason),
      saleId: sale?.id ?? null,
      at: clock.now(),
    };
    if (!cashMovementSchema.safeParse(movement).success) throw new Refusal('shift-close:refusal.invalidAmount');
    await CashMovementRepository.add(tx, movement);
    await outbox.add(tx, {
      entity: 'cashMovement',
      payload: movement,
      subjectId: sale?.id ?? movement.id,
      after: sale ? 'sale' : undefined,
    });
    await receipts.addCashMovement(tx, movement, sale);
    return movement;
  }
}
