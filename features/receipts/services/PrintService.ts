import { receiptHtml } from '@pumpside/domain/receipts/html';
import type { Receipt } from '@pumpside/domain/receipts/receipt';
import { receiptText } from '@pumpside/domain/receipts/text';
import { createStore } from 'zustand/vanilla';
import type { NetworkPrinters } from '@/features/controller/services/NetworkPrinters';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import { i18n } from '@/shared/locales/i18n';
import type { Core } from '@/shared/platform/Core';
import { NO_PRINTER, printerSetup, type PrinterSetup } from '../repositories/printerSetup';
import { ReceiptRepository, type StoredReceipt } from '../repositories/ReceiptRepository';
import { drawerKick, receiptEscPos } from './escPos';

interface Deps extends Pick<Core, 'db' | 'documents' | 'log'> {
  operators: OperatorService;
  networkPrinters: NetworkPrinters;
}

interface PrintJob {
  /** Null when only the drawer opens. */
  stored: StoredReceipt | null;
  opensDrawer: boolean;
}

export interface PrintingView {
  setup: PrinterSetup;
  /** The first is at the printer. */
  waiting: readonly PrintJob[];
  failure: { error: unknown; jobs: readonly PrintJob[] } | null;
}

/** Puts receipts on paper in the background. Nothing waits for it; what fails stays in the store, to be tried again. */
export class PrintService {
  readonly store = createStore<PrintingView>(() => ({ setup: NO_PRINTER, waiting: [], failure: null }));

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    this.store.setState({ setup: await this.deps.db.read(reader => printerSetup.get(reader)) });
  }

  changeSetup(change: Partial<PrinterSetup>): Promise<void> {
    return this.deps.db.write(async tx => {
      this.deps.operators.require('supervisor');
      const setup = await printerSetup.update(tx, before => ({ ...before, ...change }));
      tx.onCommit(() => this.store.setState(setup.printer === null ? { setup, failure: null } : { setup }));
    });
  }

  /** Does what the set-up asks for when a record has been stored. */
  afterCommit(stored: StoredReceipt | null, cashMoved: boolean): void {
    const { printer, printsEveryReceipt, opensDrawer } = this.view.setup;
    const job = { stored: printsEveryReceipt ? stored : null, opensDrawer: cashMoved && opensDrawer };
    if (printer !== null && (job.stored || job.opensDrawer)) this.enqueue([job]);
  }

  async print(stored: StoredReceipt): Promise<void> {
    const { setup, waiting, failure } = this.view;
    if (setup.printer === null) return this.putOnPaper(stored, receipt => this.deps.documents.print(receiptHtml(receipt)));
    const isOther = (job: PrintJob): boolean => job.stored?.id !== stored.id;
    if (failure) this.store.setState({ failure: failure.jobs.some(isOther) ? { ...failure, jobs: failure.jobs.filter(isOther) } : null });
    if (waiting.every(isOther)) this.enqueue([{ stored, opensDrawer: false }]);
  }

  /** For the count at the end of a shift. */
  openDrawer(): void {
    this.deps.operators.require('supervisor');
    this.afterCommit(null, true);
  }

  /** Unlike a receipt, it is waited for: the answer is its point. */
  printTestPage(page: Receipt): Promise<void> {
    const { documents, networkPrinters } = this.deps;
    const { printer, paperWidth, opensDrawer } = this.view.setup;
    return printer === null
      ? documents.print(receiptHtml(page))
      : networkPrinters.print(printer, receiptEscPos(page, paperWidth, opensDrawer));
  }

  async share(stored: StoredReceipt): Promise<void> {
    const receipt = await this.asHandedOut(stored);
    await this.deps.documents.share({ name: `${receipt.number ?? receipt.title}.txt`, mimeType: 'text/plain', text: receiptText(receipt) });
  }

  /** Once the original is on paper, any other is a copy. That of a voided sale must not pass for proof of purchase. */
  asHandedOut(stored: StoredReceipt): Promise<Receipt> {
    const marked = (mark: 'copy' | 'voidedCopy'): Receipt => ({ ...stored.receipt, copyMark: i18n.t(`paper.${mark}`, { ns: 'receipts' }) });
    return this.deps.db.read(async reader => {
      if (await ReceiptRepository.voidedSince(reader, stored)) return marked('voidedCopy');
      return (await ReceiptRepository.wasPrinted(reader, stored.id)) ? marked('copy') : stored.receipt;
    });
  }

  /** Only the last customer can still be waiting for change, so only their job may open the drawer. */
  retry(): void {
    const failed = this.view.failure?.jobs ?? [];
    this.dismissFailure();
    this.enqueue(failed.flatMap(job => (job === failed.at(-1) ? job : job.stored ? { ...job, opensDrawer: false } : [])));
  }

  dismissFailure(): void {
    this.store.setState({ failure: null });
  }

  private get view(): PrintingView {
    return this.store.getState();
  }

  private enqueue(jobs: readonly PrintJob[]): void {
    const { waiting } = this.view;
    this.store.setState({ waiting: [...waiting, ...jobs] });
    if (waiting.length === 0) void this.drain();
  }

  /** The jobs behind a failed one fail with it. Otherwise each would wait out its own timeout, and a drawer might open minutes late. */
  private async drain(): Promise<void> {
    try {
      for (let job = this.view.waiting[0]; job; job = this.view.waiting[0]) {
        await this.send(job);
        this.store.setState(({ waiting }) => ({ waiting: waiting.slice(1) }));
      }
    } catch (error) {
      this.store.setState(({ waiting, failure }) => ({ waiting: [], failure: { error, jobs: [...(failure?.jobs ?? []), ...waiting] } }));
    }
  }

  private async send({ stored, opensDrawer }: PrintJob): Promise<void> {
    const { networkPrinters } = this.deps;
    const { printer, paperWidth } = this.view.setup;
    if (printer === null) return;
    if (stored) await this.putOnPaper(stored, receipt => networkPrinters.print(printer, receiptEscPos(receipt, paperWidth, opensDrawer)));
    else await networkPrinters.print(printer, drawerKick());
  }

  private async putOnPaper(stored: StoredReceipt, print: (receipt: Receipt) => Promise<void>): Promise<void> {
    const { db, log } = this.deps;
    const receipt = await this.asHandedOut(stored);
    await print(receipt);
    if (receipt.copyMark) return;
    // The paper is out, so this must not be reported as a failure to print.
    await db.write(tx => ReceiptRepository.markPrinted(tx, stored.id)).catch((error: unknown) => log.warn('A print was not noted', error));
  }
}
