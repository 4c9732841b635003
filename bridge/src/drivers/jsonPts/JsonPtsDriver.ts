import { setTimeout as sleep } from 'node:timers/promises';
import type { NozzlePlace } from '@pumpside/domain/catalogue';
import type { InstalledNozzle } from '@pumpside/domain/link/commands';
import type { Centilitres } from '@pumpside/domain/money';
import type { Log } from '../../Context';
import type { NozzlePrice, Order, PumpDriver, PumpStatus, Transaction } from '../PumpDriver';
import { PtsClient, PtsUnusable, type PtsAccess } from './PtsClient';
import { PtsPump } from './PtsPump';
import { PtsSetup } from './PtsSetup';
import { PtsStatus } from './PtsStatus';

const POLLS_PER_SETUP_READ = 120;

export interface JsonPtsOptions extends PtsAccess {
  pollMs: number;
  log: Log;
}

/** The Technotrade PTS-2, by revision R129 of its jsonPTS protocol. The controller only answers, so the driver polls. */
export class JsonPtsDriver implements PumpDriver {
  private readonly client: PtsClient;
  private readonly setup: PtsSetup;
  private readonly pumps = new Map<number, PtsPump>();
  private onChange: ((pumpNo: number) => void) | null = null;
  private pollsUntilSetupRead = 0;
  private lastTrouble: string | null = null;

  constructor(private readonly options: JsonPtsOptions) {
    this.client = new PtsClient(options);
    this.setup = new PtsSetup(this.client);
  }

  async open(onChange: (pumpNo: number) => void): Promise<void> {
    this.onChange = onChange;
    await this.poll().catch((error: unknown) => {
      if (error instanceof PtsUnusable) throw error;
      this.report(error);
    });
    void this.keepPolling();
  }

  close(): Promise<void> {
    this.onChange = null;
    return this.client.close();
  }

  nozzles(): InstalledNozzle[] {
    return this.setup.nozzles.map(({ gradeId, ...nozzle }) => nozzle);
  }

  status(pumpNo: number): PumpStatus {
    return this.pumpNos().includes(pumpNo) ? this.pump(pumpNo).seen.status : { state: 'offline' };
  }

  arm(order: Order, { repeated }: { repeated: boolean }): Promise<number> {
    return this.pump(order.pumpNo).arm(order, repeated);
  }

  halt(pumpNo: number): Promise<void> {
    return this.pump(pumpNo).halt();
  }

  conclude(pumpNo: number, transactionNo: number): Promise<Transaction | null> {
    return this.pump(pumpNo).conclude(transactionNo);
  }

  acknowledge(pumpNo: number, transactionNo: number): Promise<void> {
    return this.pump(pumpNo).acknowledge(transactionNo);
  }

  readMeter({ pumpNo, nozzleNo }: NozzlePlace): Promise<Centilitres | null> {
    return this.pump(pumpNo).readMeter(nozzleNo);
  }

  setPrices(prices: NozzlePrice[]): Promise<void> {
    return this.setup.setPrices(prices);
  }

  private async keepPolling(): Promise<void> {
    while (this.onChange) {
      await sleep(this.options.pollMs, undefined, { ref: false });
      await this.poll().catch((error: unknown) => this.report(error));
    }
  }

  private async poll(): Promise<void> {
    // A controller that has been away may have come back set up differently, so that is read before any figure is believed.
    const wasAway = this.pumpNos().every(pumpNo => this.status(pumpNo).state === 'offline');
    this.pollsUntilSetupRead -= 1;
    if (wasAway || this.pollsUntilSetupRead <= 0) await this.readSetup();
    await Promise.all(this.pumpNos().map(pumpNo => this.pump(pumpNo).seen.refresh('poll')));
    this.lastTrouble = null;
  }

  private async readSetup(): Promise<void> {
    const before = this.pumpNos();
    this.pollsUntilSetupRead = POLLS_PER_SETUP_READ;
    await this.setup.read().finally(() => {
      const now = this.pumpNos();
      for (const pumpNo of before) if (!now.includes(pumpNo) && this.pumps.delete(pumpNo)) this.onChange?.(pumpNo);
    });
  }

  private pumpNos(): number[] {
    return [...new Set(this.setup.nozzles.map(({ pumpNo }) => pumpNo))];
  }

  private pump(pumpNo: number): PtsPump {
    const changed = (failure?: unknown): void => {
      if (failure) this.report(failure);
      this.onChange?.(pumpNo);
    };
    const pump = this.pumps.get(pumpNo) ?? new PtsPump(this.client, new PtsStatus(pumpNo, this.client, changed), this.options.pollMs);
    this.pumps.set(pumpNo, pump);
    return pump;
  }

  /** Once for each spell of trouble, not once for each poll. */
  private report(err: unknown): void {
    if (this.onChange && String(err) !== this.lastTrouble) this.options.log.error({ err }, 'The forecourt controller cannot be read');
    this.lastTrouble = String(err);
  }
}
