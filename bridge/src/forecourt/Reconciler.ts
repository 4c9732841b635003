import type { Centilitres } from '@pumpside/domain/money';
import type { Context } from '../Context';
import type { PumpStatus, Transaction } from '../drivers/PumpDriver';
import type { Fill } from '../journal/records';
import { belongsTo } from './belongsTo';
import { NO_FUEL } from './events';
import type { PumpBook } from './PumpBook';

/** Brings one pump's records into line with what the pump reports. Running it again, also after a kill, changes nothing more. */
export class Reconciler {
  /** Whether fuel may have flowed unseen since the meters were last compared. */
  wasBlind = true;

  constructor(
    private readonly pumpNo: number,
    private readonly book: PumpBook,
    private readonly context: Pick<Context, 'driver'>
  ) {}

  async run(): Promise<void> {
    const { book } = this;
    await this.follow();
    const fill = book.openFill;
    const { state } = this.status;
    if (fill?.ending === 'stopped' && fill.stage === 'flowing' && !fill.error && state === 'flowing')
      await this.context.driver.halt(this.pumpNo);
    if (!fill || state !== 'idle' || (fill.stage === 'armed' && fill.ending === null)) return;

    const transaction = await this.context.driver.conclude(this.pumpNo, fill.transactionNo);
    if (transaction && belongsTo(fill, transaction)) await this.finish(fill, transaction);
    else await this.finishWithoutRecord(fill);
    await this.follow();
  }

  private get status(): PumpStatus {
    return this.context.driver.status(this.pumpNo);
  }

  private async follow(): Promise<void> {
    const { book, status } = this;
    const fill = book.openFill;
    if (status.state === 'offline') {
      this.wasBlind = true;
      if (fill?.stage === 'flowing') await book.amend(fill, { error: 'pumpFault' });
      return;
    }

    const { state, transaction } = status;
    if (book.isNew) await book.begin(state === 'idle' ? transaction : null);
    if (!transaction) return;

    if (fill && belongsTo(fill, transaction)) {
      if (state !== 'flowing') await this.finish(fill, transaction);
      else await book.amend(fill, { stage: 'flowing', error: null, ending: fill.ending === 'stopped' ? 'stopped' : null });
    } else if (transaction.volume > 0 && !book.hasRecorded(transaction)) {
      // The pump has moved on to someone else's fill, so ours is over, whatever became of it.
      this.wasBlind = true;
      if (fill?.stage === 'armed') await book.amend(fill, { ending: fill.ending ?? 'stopped' });
      if (state !== 'flowing') await book.deliver(transaction, null);
    }
    if (state === 'ended') await this.context.driver.acknowledge(this.pumpNo, transaction.no);
  }

  private finish(fill: Fill, transaction: Transaction): Promise<void> {
    const calledOff = transaction.volume === 0 && (fill.ending === 'withdrawn' || fill.ending === 'released');
    return calledOff ? this.book.close(fill, 'nothingFlowed') : this.book.deliver(transaction, fill);
  }

  /** A controller that lost power has no record of a fill either, so the meter has the last word. */
  private async finishWithoutRecord(fill: Fill): Promise<void> {
    const { book } = this;
    const { nozzleNo, transactionNo, preset } = fill;
    const total = await this.meterFor(fill);
    if (total !== null) await book.audit({ nozzleNo, total, unitPrice: preset.unitPrice }, fill);
    if (!book.openFill) return;

    if (fill.stage === 'armed') await this.finish(fill, { ...NO_FUEL, no: transactionNo, nozzleNo, unitPrice: preset.unitPrice });
    else if (fill.ending === 'released') await book.close(fill, 'unknown');
    else await book.amend(fill, { error: 'pumpFault' });
  }

  private async meterFor({ stage, nozzleNo }: Fill): Promise<Centilitres | null> {
    if (stage === 'armed' && !this.wasBlind) return null;
    const total = await this.context.driver.readMeter({ pumpNo: this.pumpNo, nozzleNo });
    return this.isAtRest() ? total : null;
  }

  /** True if the pump is idle and has no transaction that is yet to be recorded, so that its meters can be compared. */
  isAtRest(): boolean {
    const { status } = this;
    return status.state === 'idle' && (!status.transaction?.volume || this.book.hasRecorded(status.transaction));
  }
}
