import type { MeterReading } from '@pumpside/domain/delivery';
import { isUnpaidFill, MAX_UNPAID_FILLS, START_TIMEOUT_MS, type Withdrawal } from '@pumpside/domain/link/controller';
import { Mutex } from 'async-mutex';
import type { Cancel } from '../Clock';
import type { Context } from '../Context';
import type { Fill } from '../journal/records';
import { Refused } from '../Refused';
import { MeterAuditor } from './MeterAuditor';
import { PumpBook } from './PumpBook';
import { PumpReporter } from './PumpReporter';
import { Reconciler } from './Reconciler';

type Request = Pick<Fill, 'preset' | 'owner' | 'nozzleNo'>;

/** The referee of one pump. It does one thing at a time, and writes what it means to do before it tells the pump. */
export class Pump {
  readonly reporter: PumpReporter;
  private readonly book: PumpBook;
  private readonly reconciler: Reconciler;
  private readonly auditor: MeterAuditor;
  private readonly turns = new Mutex();
  private deadline: { authorizationId: string; passed: boolean; cancel: Cancel } | null = null;
  private refreshQueued = false;
  private closed = false;

  constructor(
    readonly pumpNo: number,
    private readonly context: Context
  ) {
    this.book = new PumpBook(pumpNo, context);
    this.reporter = new PumpReporter(pumpNo, this.book, context);
    this.reconciler = new Reconciler(pumpNo, this.book, context);
    this.auditor = new MeterAuditor(pumpNo, { ...context, book: this.book, reconciler: this.reconciler, turn: work => this.turn(work) });

    const { fill } = this.book;
    if (fill?.stage !== 'armed') return;
    // Only the time of day spans a restart. If it is wrong, the wait is cut short or starts again, and is never endless.
    const waited = Date.parse(context.clock.now()) - Date.parse(fill.authorizedAt);
    this.startDeadline(fill, Math.min(Math.max(START_TIMEOUT_MS - waited, 0), START_TIMEOUT_MS));
  }

  async refresh(): Promise<void> {
    if (this.refreshQueued || this.closed) return;
    this.refreshQueued = true;
    await this.turn(() => {
      this.refreshQueued = false;
      return this.reconcile();
    }).catch(this.logFailure);
  }

  /** `requireFresh` throws once the command has expired. */
  authorize(request: Request, requireFresh: () => void): Promise<void> {
    return this.turn(async () => {
      const { book } = this;
      const { authorizationId } = request.preset;
      await this.reconcile();
      const known = book.outcomeOf(authorizationId);
      if (known?.outcome === 'delivered') return;
      if (known) throw new Refused('withdrawn');
      if (book.fill?.preset.authorizationId === authorizationId) return this.armAgain(book.fill, requireFresh);

      requireFresh();
      this.requireFree(request);
      const fill = await book.open(request);
      this.startDeadline(fill, START_TIMEOUT_MS);
      await this.arm(fill, false).catch(async (error: unknown) => {
        if (error instanceof Refused) await book.clear();
        throw error;
      });
    });
  }

  withdraw(authorizationId: string, timedOut: boolean): Promise<Withdrawal> {
    return this.turn(async () => {
      const { book } = this;
      await this.amend(authorizationId, ({ stage, ending, error }) =>
        stage === 'armed' ? { ending: ending ?? 'withdrawn', error: error ?? (timedOut ? 'timeout' : null) } : {}
      );
      const known = book.outcomeOf(authorizationId);
      if (known) return known;
      const { fill } = book;
      if (fill?.preset.authorizationId === authorizationId)
        return { outcome: fill.stage === 'flowing' && !fill.error ? 'flowing' : 'unknown' };
      await book.bar(authorizationId);
      return { outcome: 'neverSeen' };
    });
  }

  release(authorizationId: string): Promise<void> {
    return this.turn(async () => {
      await this.amend(authorizationId, ({ stage, error }) => (stage === 'armed' || error ? { ending: 'released' } : {}));
      const { fill } = this.book;
      if (fill?.preset.authorizationId === authorizationId && fill.stage === 'empty') await this.book.clear();
    });
  }

  /** The flow stops at once, waiting neither for the pump's turn nor for the journal. */
  async stop(): Promise<void> {
    const { driver } = this.context;
    const halted = driver.halt(this.pumpNo);
    const recorded = this.turn(async () => {
      await Promise.allSettled([halted]);
      const fill = this.book.openFill;
      if (fill) await this.book.amend(fill, { ending: fill.ending ?? 'stopped' });
      await this.reconcile();
    });
    await Promise.all([halted, recorded]);
  }

  get isArmedOrFlowing(): boolean {
    const fill = this.book.openFill;
    return (fill !== null && fill.ending !== 'released') || this.context.driver.status(this.pumpNo).state === 'flowing';
  }

  readMeters(): Promise<MeterReading[]> {
    return this.auditor.readAll();
  }

  close(): Promise<void> {
    this.closed = true;
    return this.turns.runExclusive(() => this.deadline?.cancel());
  }

  private requireFree({ nozzleNo }: Request): void {
    const { book, pumpNo } = this;
    const { driver } = this.context;
    const { state } = driver.status(pumpNo);
    const unpaid = book.held.filter(isUnpaidFill);
    if (state === 'offline') throw new Refused('pumpOffline');
    if (!driver.nozzles().some(nozzle => nozzle.pumpNo === pumpNo && nozzle.nozzleNo === nozzleNo)) throw new Refused('unknownNozzle');
    if (book.fill?.error && book.fill.ending !== 'released') throw new Refused('pumpInError');
    if (book.fill || !this.reconciler.isAtRest()) throw new Refused('pumpBusy');
    if (unpaid.length >= MAX_UNPAID_FILLS) throw new Refused('tooManyUnpaid');
  }

  private async arm(fill: Fill, repeated: boolean): Promise<void> {
    const { preset, nozzleNo, transactionNo } = fill;
    const opened = await this.context.driver.arm({ ...preset, pumpNo: this.pumpNo, nozzleNo, transactionNo }, { repeated });
    await this.book.amend(fill, { transactionNo: opened });
  }

  /** The first try may have been cut off before it reached the pump. It may also have armed it, so no refusal is certain now. */
  private async armAgain(fill: Fill, requireFresh: () => void): Promise<void> {
    if (fill.stage !== 'armed' || fill.ending) return;
    try {
      requireFresh();
      await this.arm(fill, true);
    } catch {
      throw new Refused('outcomeUnknown');
    }
  }

  /** Changes a fill that is still open, and acts on the change as far as the pump allows. */
  private async amend(authorizationId: string, change: (fill: Fill) => Partial<Fill>): Promise<void> {
    await this.reconcile().catch(this.logFailure);
    const fill = this.book.openFill;
    if (fill?.preset.authorizationId !== authorizationId) return;
    await this.book.amend(fill, change(fill));
    if (this.book.fill !== fill) await this.reconcile().catch(this.logFailure);
  }

  private async reconcile(): Promise<void> {
    const { book, deadline } = this;
    const fill = book.openFill;
    const late = deadline?.passed && fill?.stage === 'armed' && fill.preset.authorizationId === deadline.authorizationId;
    if (late) await book.amend(fill, { error: 'timeout', ending: fill.ending ?? 'withdrawn' });
    await this.reconciler.run();
  }

  private startDeadline({ preset }: Fill, ms: number): void {
    this.deadline?.cancel();
    const cancel = this.context.clock.after(ms, () => {
      deadline.passed = true;
      void this.refresh();
    });
    const deadline = { authorizationId: preset.authorizationId, passed: false, cancel };
    this.deadline = deadline;
  }

  private turn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.runExclusive(async () => {
      if (this.closed) throw new Refused('outcomeUnknown');
      try {
        return await work();
      } finally {
        this.reporter.publish();
        this.auditor.auditIfDue().catch(this.logFailure);
      }
    });
  }

  private readonly logFailure = (err: unknown): void => {
    if (!this.closed)
      this.context.log.error({ err, pumpNo: this.pumpNo }, 'A pump could not be brought up to date, and will be tried again');
  };
}
