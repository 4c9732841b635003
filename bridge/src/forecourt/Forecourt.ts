import { byPlace } from '@pumpside/domain/catalogue';
import type { MeterReading } from '@pumpside/domain/delivery';
import { every, type Cancel } from '../Clock';
import type { Context } from '../Context';
import { Refused } from '../Refused';
import { Pump } from './Pump';

/** Whatever failed, a disarming or a write, is tried again this often. */
const RETRY_MS = 5000;

/** The pumps that the controller has, and any that the journal still has business with. */
export class Forecourt {
  private readonly pumps = new Map<number, Pump>();
  private stopRetrying: Cancel | null = null;

  constructor(private readonly context: Context) {}

  async open(): Promise<void> {
    const { driver, ledger, clock } = this.context;
    for (const [pumpNo, { fill }] of ledger.table('pumps')) if (fill) this.add(Number(pumpNo));
    for (const { delivery } of ledger.table('held').values()) this.add(delivery.pumpNo);
    await driver.open(pumpNo => void this.add(pumpNo).refresh());
    for (const { pumpNo } of driver.nozzles()) this.add(pumpNo);
    await this.each(pump => pump.refresh());
    this.stopRetrying = every(clock, RETRY_MS, () => void this.each(pump => pump.refresh()));
  }

  async close(): Promise<void> {
    this.stopRetrying?.();
    await Promise.all([this.each(pump => pump.close()), this.context.driver.close()]);
  }

  pump(pumpNo: number): Pump {
    const pump = this.pumps.get(pumpNo);
    if (!pump) throw new Refused(this.context.driver.nozzles().length > 0 ? 'unknownNozzle' : 'pumpOffline');
    return pump;
  }

  /** Makes a pump known, so that a question about it has an answer even while the controller is away. */
  add(pumpNo: number): Pump {
    const pump = this.pumps.get(pumpNo) ?? new Pump(pumpNo, this.context);
    this.pumps.set(pumpNo, pump);
    return pump;
  }

  /** An idle pump that is switched off is no reason for alarm; one that may be running is. */
  async stopAll(): Promise<void> {
    const unsure: number[] = [];
    await this.each(pump => pump.stop().catch(() => pump.isArmedOrFlowing && unsure.push(pump.pumpNo)));
    if (unsure.length > 0) throw new Refused('notAllStopped', { pumps: unsure.sort((a, b) => a - b).join(', ') });
    const { driver } = this.context;
    if ([...this.pumps.keys()].every(pumpNo => driver.status(pumpNo).state === 'offline')) throw new Refused('outcomeUnknown');
  }

  async readMeters(): Promise<MeterReading[]> {
    const readings = await this.each(pump => pump.readMeters());
    return readings.flat().sort(byPlace);
  }

  publish(): void {
    for (const pump of this.pumps.values()) pump.reporter.publish();
  }

  replay(): void {
    for (const pump of this.pumps.values()) pump.reporter.replay();
  }

  private each<Result>(work: (pump: Pump) => Promise<Result>): Promise<Result[]> {
    return Promise.all([...this.pumps.values()].map(work));
  }
}
