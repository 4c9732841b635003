import type { ReceiptNumber } from '@pumpside/domain/receiptNumber';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { Transaction } from '@/shared/database/Database';
import { StoredValue } from '@/shared/database/StoredValue';

export class ReceiptNumbers {
  constructor(private readonly deps: { session: SessionService }) {}

  /** Taken in the transaction that stores the record, so a failed write leaves no gap. */
  async next(tx: Transaction): Promise<ReceiptNumber> {
    const { session } = this.deps;
    // A fill that was running when the till was revoked must still get its number.
    const prefix = (session.store.getState().device ?? session.requireDevice()).receiptPrefix;
    return { prefix, counter: await new StoredValue<number>(`receipts.counter.${prefix}`, 0).update(tx, counter => counter + 1) };
  }
}
