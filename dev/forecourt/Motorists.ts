import { randomInt } from 'node:crypto';
import { decimalText } from '@pumpside/domain/decimal';
import type { SimulatedForecourt } from './SimulatedForecourt';
import type { SimulatedPump } from './SimulatedPump';

const STEP_MS = 250;
const STEPS_BEFORE_FUELING = 6;
/** Several times a real pump's pace, so that nobody waits a minute to see a sale complete. */
const CENTILITRES_PER_STEP = 57;

/** Drivers who fuel by themselves a moment after their pump is authorized. */
export class Motorists {
  /** Pumps at which nobody picks up the nozzle. */
  readonly silent = new Set<number>();
  private readonly visits = new WeakMap<object, { steps: number; tank: number }>();
  private readonly timer: ReturnType<typeof setInterval>;

  constructor(pumps: SimulatedForecourt) {
    this.timer = setInterval(() => pumps.all.forEach(pump => this.step(pump)), STEP_MS);
  }

  close(): void {
    clearInterval(this.timer);
  }

  private step(pump: SimulatedPump): void {
    const { order, state } = pump;
    if (!order || state === 'ended') return;
    const visit = this.visits.get(order) ?? { steps: 0, tank: order.mode === 'fill' ? randomInt(1800, 5200) : 8000 };
    this.visits.set(order, visit);

    if (state === 'armed') {
      visit.steps += 1;
      if (visit.steps >= STEPS_BEFORE_FUELING && !this.silent.has(pump.pumpNo)) pump.start();
      return;
    }
    const volume = (pump.display?.volume ?? 0) + CENTILITRES_PER_STEP;
    if (pump.isAtLimit || volume > visit.tank) pump.halt();
    else pump.progress(decimalText(volume, 2));
  }
}
