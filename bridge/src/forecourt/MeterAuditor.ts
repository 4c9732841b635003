import type { MeterReading } from '@pumpside/domain/delivery';
import type { InstalledNozzle } from '@pumpside/domain/link/commands';
import { Mutex } from 'async-mutex';
import type { Context } from '../Context';
import type { PumpBook } from './PumpBook';
import type { Reconciler } from './Reconciler';

interface Deps extends Pick<Context, 'driver'> {
  book: PumpBook;
  reconciler: Reconciler;
  turn(work: () => Promise<void>): Promise<void>;
}

/** Compares a pump's meters with its deliveries after each fill and each gap in sight, to find fuel that no transaction reported. */
export class MeterAuditor {
  private readonly reading = new Mutex();
  /** How far the pump's records had come at the last audit. */
  private auditedAt: string | null = null;

  constructor(
    private readonly pumpNo: number,
    private readonly deps: Deps
  ) {}

  async auditIfDue(): Promise<void> {
    const { book, reconciler, driver } = this.deps;
    if (driver.status(this.pumpNo).state === 'offline') this.auditedAt = null;
    if (this.reading.isLocked() || book.openFill || !reconciler.isAtRest() || this.auditedAt === book.position) return;
    this.auditedAt = book.position;
    await this.readAll();
  }

  readAll(): Promise<MeterReading[]> {
    return this.reading.runExclusive(async () => {
      const { driver, reconciler } = this.deps;
      const readings: MeterReading[] = [];
      let allCompared = true;
      for (const nozzle of driver.nozzles().filter(({ pumpNo }) => pumpNo === this.pumpNo)) {
        const { reading, compared } = await this.read(nozzle);
        if (reading) readings.push(reading);
        allCompared &&= compared;
      }
      if (allCompared && readings.length > 0) reconciler.wasBlind = false;
      return readings;
    });
  }

  /** A meter is slow to read, so that happens outside the pump's turn, and counts only if no fill came between. */
  private async read({ pumpNo, nozzleNo, unitPrice }: InstalledNozzle): Promise<{ reading: MeterReading | null; compared: boolean }> {
    const { driver, book, reconciler, turn } = this.deps;
    const { position } = book;
    const total = await driver.readMeter({ pumpNo, nozzleNo });
    if (total === null) return { reading: null, compared: false };
    let compared = false;
    await turn(async () => {
      compared = book.position === position && !book.openFill && reconciler.isAtRest();
      if (compared) await book.audit({ nozzleNo, total, unitPrice }, null);
    });
    return { reading: { pumpNo, nozzleNo, volume: total }, compared };
  }
}
