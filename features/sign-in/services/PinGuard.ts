import { pinMatches } from '@pumpside/domain/pin';
import { Refusal } from '@pumpside/domain/refusal';
import type { Employee } from '@pumpside/domain/staff';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { wrongPins, type WrongPins } from '../repositories/sessionValues';

const FREE_TRIES = 5;

/** 30 s after the fifth wrong PIN, doubling up to a quarter of an hour. */
const delayAfter = (count: number): number => (count < FREE_TRIES ? 0 : Math.min(15 * 60_000, 30_000 * 2 ** (count - FREE_TRIES)));

/**
 * Checks PINs and slows down guessing. Each employee has their own count, or a cashier's right PIN would wipe out their guesses at a
 * supervisor's. A delay is measured in running time, never by the time of day, and a restart begins it again.
 */
export class PinGuard {
  private counts = new Map<string, number>();
  private readonly delays = new Map<string, { until: number; cancel: Cancel }>();

  constructor(private readonly deps: Pick<Core, 'db' | 'clock' | 'log'>) {}

  async load(): Promise<void> {
    const stored = await this.deps.db.read(reader => wrongPins.get(reader));
    this.counts = new Map(stored.map(([id, { count }]) => [id, count]));
    for (const [id, { count, delayed }] of stored) if (delayed) this.delay(id, delayAfter(count));
  }

  stop(): void {
    for (const { cancel } of this.delays.values()) cancel();
  }

  /** Milliseconds until the employee may try again. */
  waitFor(employeeId: string): number {
    return Math.max(0, (this.delays.get(employeeId)?.until ?? 0) - this.deps.clock.elapsed());
  }

  async check({ id, pinHash }: Employee, pin: string): Promise<void> {
    if (pinHash === null) throw new Refusal('sign-in:refusal.noPin');
    if (this.waitFor(id) > 0) throw new Refusal('sign-in:refusal.pinDelayed', { wait: this.waitFor(id) });
    if (pinMatches(pin, pinHash)) return this.forgive(id);

    const count = (this.counts.get(id) ?? 0) + 1;
    this.counts.set(id, count);
    if (count >= FREE_TRIES) this.delay(id, delayAfter(count));
    await this.save();
    throw new Refusal('sign-in:refusal.wrongPin');
  }

  forgive(employeeId: string): void {
    this.delays.get(employeeId)?.cancel();
    this.delays.delete(employeeId);
    if (this.counts.delete(employeeId)) void this.save();
  }

  private delay(id: string, ms: number): void {
    const { clock } = this.deps;
    this.delays.get(id)?.cancel();
    const cancel = clock.after(ms, () => {
      this.delays.delete(id);
      void this.save();
    });
    this.delays.set(id, { until: clock.elapsed() + ms, cancel });
  }

  /** On a full disk the counts still hold until the next restart. */
  private save(): Promise<void> {
    const { db, log } = this.deps;
    const tries = [...this.counts].map(([id, count]): [string, WrongPins] => [id, { count, delayed: this.delays.has(id) }]);
    return db.write(tx => wrongPins.set(tx, tries)).catch((error: unknown) => log.warn('Wrong PINs were not stored', error));
  }
}
