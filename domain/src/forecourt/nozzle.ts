import type { Delivery } from '../delivery';
import type { ControllerEvent, Withdrawal } from '../link/controller';
import { centilitres, cents, type Centilitres, type Cents } from '../money';
import type { Authorization } from '../sale/fuelEvents';

export type NozzleState = 'idle' | 'authorized' | 'fueling' | 'done' | 'error';

/** A nozzle's course through one authorization. Events of any other never reach it. */
export interface NozzleRun extends Authorization {
  state: NozzleState;
  fault: 'timeout' | 'pumpFault' | null;
  /** Of the last event; 0 until the controller has echoed the authorization. */
  seq: number;
  lastVolume: Centilitres;
  lastAmount: Cents;
  delivery: Delivery | null;
  /** The litres that the sale was closed on without a delivery: none if it was cancelled, or a supervisor's reading. */
  closedOn: Centilitres | null;
  released: boolean;
}

export type NozzleEvent =
  | Exclude<ControllerEvent, { event: 'finished' }>
  | { event: 'finished'; delivery: Delivery }
  | { event: 'timedOut' }
  /** The bridge once knew the authorization and no longer does. */
  | { event: 'lost' }
  | { event: 'closed'; volume: Centilitres }
  | { event: 'released' };

export function startRun(authorization: Authorization): NozzleRun {
  return {
    ...authorization,
    state: 'authorized',
    fault: null,
    seq: 0,
    lastVolume: centilitres(0),
    lastAmount: cents(0),
    delivery: null,
    closedOn: null,
    released: false,
  };
}

export const occupiesPump = ({ state }: NozzleRun): boolean => state === 'authorized' || state === 'fueling' || state === 'error';

/** A bridge that has forgotten an authorization it once echoed has lost its journal, and vouches for nothing. */
export function nothingFlowed(run: NozzleRun, { outcome }: Withdrawal): boolean {
  return outcome === 'nothingFlowed' || (outcome === 'neverSeen' && run.seq === 0);
}

/** Returns the same run for an event that is late, repeated or no longer matters. */
export function reduceNozzle(run: NozzleRun, event: NozzleEvent): NozzleRun {
  const over = run.delivery !== null || run.closedOn !== null;
  switch (event.event) {
    case 'timedOut':
      return run.state === 'authorized' ? { ...run, state: 'error', fault: 'timeout' } : run;
    case 'lost':
      return over || run.state === 'error' ? run : { ...run, state: 'error', fault: 'pumpFault' };
    case 'closed':
      return over ? run : { ...run, closedOn: event.volume, state: run.state === 'error' ? 'error' : 'idle' };
    case 'released':
      return { ...run, state: 'idle', fault: null, released: true };
    case 'finished': {
      if (run.delivery) return run;
      const { delivery } = event;
      const recorded = { ...run, delivery, lastVolume: delivery.volume, lastAmount: delivery.amount };
      // No litres say nothing about why the pump was silent, so the error waits for a supervisor.
      return over || (run.state === 'error' && delivery.volume === 0)
        ? recorded
        : { ...recorded, state: delivery.volume > 0 ? 'done' : 'idle', fault: null };
    }
    default: {
      if (over || event.seq <= run.seq) return run;
      if (event.event === 'authorized') return { ...run, seq: event.seq };
      const fault = event.event === 'error' ? event.reason : null;
      return { ...run, state: fault ? 'error' : 'fueling', fault, seq: event.seq, lastVolume: event.volume, lastAmount: event.amount };
    }
  }
}
