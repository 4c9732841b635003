import type { GoodsReturn } from '@pumpside/domain/counter/corrections';
import type { CorrectionRefusal } from '@pumpside/domain/counter/refuse';
import { returnableLines, type ReturnableLine } from '@pumpside/domain/counter/returns';
import { voidObstacle } from '@pumpside/domain/counter/voids';
import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import type { Sale } from '@pumpside/domain/sale/sale';
import { ReceiptRepository, type StoredReceipt } from '@/features/receipts/repositories/ReceiptRepository';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { Core } from '@/shared/platform/Core';
import { CorrectionRepository } from '../repositories/CorrectionRepository';
import { SaleHistoryRepository, type SaleSummary } from '../repositories/SaleHistoryRepository';
import { SaleRepository } from '../repositories/SaleRepository';

export interface SaleDetails {
  sale: Sale;
  returns: GoodsReturn[];
  receipts: StoredReceipt[];
  /** Null until the sale is settled. */
  summary: SaleSummary | null;
  syncError: string | null;
  voidObstacle: CorrectionRefusal | null;
  returnable: ReturnableLine[];
}

export class SaleHistory {
  constructor(private readonly deps: Pick<Core, 'db'> & { shifts: ShiftService }) {}

  /** The open shift's sales, newest first. A search is by receipt number, with or without its zeros, and covers earlier shifts too. */
  list(search: string, limit: number): Promise<SaleSummary[]> {
    const { db, shifts } = this.deps;
    const part = search.trim().toUpperCase();
    if (part === '') return db.read(reader => SaleHistoryRepository.newestIn(reader, shifts.requireOpen().id, limit));
    const [, prefix = '', counter] = /^(?:(\w+)[- ])?(\d+)$/.exec(part) ?? [];
    const exact = counter ? receiptNumberText({ prefix, counter: Number(counter) }) : part;
    return db.read(reader => SaleHistoryRepository.withNumberLike(reader, part, exact, limit));
  }

  details(saleId: string): Promise<SaleDetails | null> {
    const { db, shifts } = this.deps;
    return db.read(async reader => {
      const sale = await SaleRepository.find(reader, saleId);
      if (!sale) return null;
      const returns = await CorrectionRepository.returnsOf(reader, saleId);
      return {
        sale,
        returns,
        receipts: await ReceiptRepository.about(reader, saleId),
        summary: await SaleHistoryRepository.summary(reader, saleId),
        syncError: await SaleHistoryRepository.failure(reader, saleId),
        voidObstacle: voidObstacle(sale, returns, shifts.store.getState().shift?.id),
        returnable: returnableLines(sale, returns),
      };
    });
  }
}
