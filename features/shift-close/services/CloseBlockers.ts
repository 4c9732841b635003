import { pumpBlocker, type PumpBlocker } from '@pumpside/domain/counter/blockers';
import type { Cents } from '@pumpside/domain/money';
import type { TopUpService } from '@/features/accounts/services/TopUpService';
import type { PumpBoard } from '@/features/forecourt/services/PumpBoard';
import type { CorrectionService } from '@/features/sales/services/CorrectionService';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { Cancel } from '@/shared/platform/Clock';

export type Blocker =
  | ({ kind: 'pump' } & PumpBlocker)
  | { kind: 'cart' }
  | { kind: 'cardRefund'; amount: Cents; saleId: string; correction: 'void' | 'return' }
  | { kind: 'cardTopUp'; amount: Cents; customerId: string; accountId: string };

/** What must be finished before the shift can close. Sales that are settled but not yet synced are not among it. */
export class CloseBlockers {
  constructor(private readonly deps: { pumpBoard: PumpBoard; saleBook: SaleBook; corrections: CorrectionService; topUps: TopUpService }) {}

  list(): Blocker[] {
    const { pumpBoard, saleBook, corrections, topUps } = this.deps;
    const { waiting } = corrections.store.getState();
    const { pending } = topUps.store.getState();
    const pumps = Object.values(pumpBoard.store.getState().tiles).flatMap(tile => pumpBlocker(tile) ?? []);
    const blockers = pumps.map((pump): Blocker => ({ kind: 'pump', ...pump }));
    if (saleBook.open.some(({ fueling }) => fueling === null)) blockers.push({ kind: 'cart' });
    if (waiting)
      blockers.push({ kind: 'cardRefund', amount: waiting.amount, saleId: waiting.order.saleId, correction: waiting.order.kind });
    if (pending) blockers.push({ kind: 'cardTopUp', amount: pending.amount, customerId: pending.customerId, accountId: pending.accountId });
    return blockers;
  }

  watch(onChange: () => void): Cancel {
    const { pumpBoard, saleBook, corrections, topUps } = this.deps;
    const cancels = [pumpBoard, saleBook, corrections, topUps].map(({ store }) => store.subscribe(onChange));
    return () => cancels.forEach(cancel => cancel());
  }
}
