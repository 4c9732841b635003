import { CorrectionService } from '@/features/sales/services/CorrectionService';
import { SaleHistory } from '@/features/sales/services/SaleHistory';
import { CashMovementService } from '@/features/shift-close/services/CashMovementService';
import { CloseBlockers } from '@/features/shift-close/services/CloseBlockers';
import { MeterWatch } from '@/features/shift-close/services/MeterWatch';
import { ShiftReports } from '@/features/shift-close/services/ShiftReports';
import type { WithAccounts } from './accounts';

export interface WithCounter extends WithAccounts {
  saleHistory: SaleHistory;
  corrections: CorrectionService;
  cashMovements: CashMovementService;
  meterWatch: MeterWatch;
  closeBlockers: CloseBlockers;
  shiftReports: ShiftReports;
}

export function wireCounter(base: WithAccounts): WithCounter {
  base.saleBook.follow((tx, sale, before) => base.receipts.followSale(tx, sale, before));
  const corrections = new CorrectionService(base);
  const deps = { ...base, corrections, meterWatch: new MeterWatch(base), closeBlockers: new CloseBlockers({ ...base, corrections }) };
  return {
    ...deps,
    saleHistory: new SaleHistory(deps),
    cashMovements: new CashMovementService(deps),
    shiftReports: new ShiftReports(deps),
  };
}
