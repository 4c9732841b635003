import type { Cancel, Clock } from '@/shared/platform/Clock';

/** Calls `onIdle` whenever `limitMs` pass without a touch. A touch only notes the time, so it costs a tap nothing. */
export class IdleTimer {
  private touched = { elapsed: 0, time: 0 };
  private cancel: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly limitMs: number,
    private readonly onIdle: () => void
  ) {
    this.touch();
    this.check();
  }

  readonly touch = (): void => {
    this.touched = { elapsed: this.clock.elapsed(), time: Date.parse(this.clock.now()) };
  };

  /** Call it on waking too: running time stands still while a device sleeps, so the time of day also counts. */
  readonly check = (): void => {
    const idle = Math.max(this.clock.elapsed() - this.touched.elapsed, Date.parse(this.clock.now()) - this.touched.time);
    const left = this.limitMs - idle;
    this.stop();
    this.cancel = this.clock.after(left > 0 ? left : this.limitMs, this.check);
    if (left <= 0) this.onIdle();
  };

  stop(): void {
    this.cancel?.();
  }
}
