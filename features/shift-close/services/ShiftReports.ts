import type { Meters } from '@pumpside/domain/counter/fuelTotals';
import type { ShiftReport } from '@pumpside/domain/counter/report';
import type { Shift } from '@pumpside/domain/counter/shift';
import { expectedCash, shiftReport } from '@pumpside/domain/counter/shiftTotals';
import { amountSchema, type Cents } from '@pumpside/domain/money';
import { Refusal } from '@pumpside/domain/refusal';
import { actorOf, type Actor } from '@pumpside/domain/staff';
import type { TopUpService } from '@/features/accounts/services/TopUpService';
import { ReviewRepository } from '@/features/forecourt/repositories/ForecourtRepository';
import type { StoredReceipt } from '@/features/receipts/repositories/ReceiptRepository';
import type { ReceiptBook } from '@/features/receipts/services/ReceiptBook';
import { CorrectionRepository } from '@/features/sales/repositories/CorrectionRepository';
import { SaleHistoryRepository } from '@/features/sales/repositories/SaleHistoryRepository';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { CashMovementRepository } from '../repositories/CashMovementRepository';
import { zReportCount } from '../repositories/shiftValues';
import type { CloseBlockers } from './CloseBlockers';
import type { MeterWatch } from './MeterWatch';
import { reportLayout } from './reportLayout';

interface Deps extends Pick<Core, 'db' | 'clock'> {
  operators: OperatorService;
  shifts: ShiftService;
  receipts: ReceiptBook;
  topUps: TopUpService;
  closeBlockers: CloseBlockers;
  meterWatch: MeterWatch;
}

/** Takes X-reports, and closes the shift with its Z-report. Neither needs the server or the controller. */
export class ShiftReports {
  constructor(private readonly deps: Deps) {}

  async takeXReport(): Promise<StoredReceipt> {
    const { db, operators, shifts, meterWatch } = this.deps;
    const operator = actorOf(operators.require('supervisor'));
    const meters = await meterWatch.readNow();
    return db.write(async tx => {
      const shift = shifts.requireOpen();
      return this.issue(tx, shift, await this.addUp(tx, shift, meters), operator);
    });
  }

  /** The count is final: the expected figure first exists in the transaction that closes the shift. */
  async closeShift(countedCash: Cents): Promise<Shift> {
    const { db, operators, shifts, meterWatch, closeBlockers } = this.deps;
    const closedBy = actorOf(operators.require('supervisor'));
    if (!amountSchema.safeParse(countedCash).success) throw new Refusal('shift-close:refusal.invalidAmount');
    const meters = await meterWatch.readNow();
    return db.write(async tx => {
      const open = shifts.requireOpen();
      if (closeBlockers.list().length > 0) throw new Refusal('shift-close:refusal.blocked');
      const report = await this.addUp(tx, open, meters);
      const closing = { closedBy, countedCash, expectedCash: expectedCash(open.openingFloat, report), report };
      const shift = await shifts.close(tx, closing);
      await this.issue(tx, shift, report, closedBy);
      return shift;
    });
  }

  find(shiftId: string): Promise<Shift | null> {
    return this.deps.db.read(reader => this.deps.shifts.find(reader, shiftId));
  }

  /** Newest first. */
  closedShifts(limit: number, offset: number): Promise<Shift[]> {
    return this.deps.db.read(reader => this.deps.shifts.past(reader, limit, offset));
  }

  private async addUp(reader: Reader, { id }: Shift, meters: Meters): Promise<ShiftReport> {
    const records = {
      sales: await SaleHistoryRepository.settledIn(reader, id),
      voids: await CorrectionRepository.voidsIn(reader, id),
      returns: await CorrectionRepository.returnsIn(reader, id),
      topUps: await this.deps.topUps.ofShift(reader, id),
      movements: await CashMovementRepository.inShift(reader, id),
      reviews: await ReviewRepository.raisedIn(reader, id),
    };
    return shiftReport(records, meters);
  }

  private async issue(tx: Transaction, shift: Shift, report: ShiftReport, operator: Actor): Promise<StoredReceipt> {
    const zNumber = shift.state === 'closed' ? await zReportCount.update(tx, count => count + 1) : null;
    const at = shift.closedAt ?? this.deps.clock.now();
    return this.deps.receipts.add(tx, {
      kind: zNumber ? 'zReport' : 'xReport',
      subjectId: shift.id,
      cashMoved: false,
      layout: format => reportLayout({ shift, report, zNumber, at, operator }, format),
    });
  }
}
