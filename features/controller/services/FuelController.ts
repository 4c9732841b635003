import type { MeterReading } from '@pumpside/domain/delivery';
import type { ControllerEvent, Preset, PumpView, Withdrawal } from '@pumpside/domain/link/controller';
import { Refusal } from '@pumpside/domain/refusal';
import type { StoreApi } from 'zustand/vanilla';
import type { Cancel } from '@/shared/platform/Clock';

export interface ControllerView {
  /** `connected` once the pumps are known and this till's events have been replayed. */
  link: 'notSetUp' | 'connecting' | 'connected' | 'unreachable' | 'keyRefused';
  /** By pump number. A pump that has not changed keeps its identity. */
  pumps: Readonly<Record<number, PumpView>>;
}

/** No answer came, so the command may or may not have taken effect. Any other `Refusal` means that it did not. */
export class ControllerUnreachable extends Refusal {
  constructor() {
    super('controller:refusal.unreachable');
  }
}

export interface HandOver {
  /** Another till asks for a delivery. True means that this till has let go of it for good. */
  requested(deliveryId: string): Promise<boolean>;
  /** The delivery is now another till's, asked for or not. Repeated on each connection until this resolves. */
  taken(deliveryId: string): Promise<void>;
}

export interface FuelController {
  readonly store: StoreApi<ControllerView>;

  /** Arms a nozzle. Idempotent on the preset's authorization id, and void if it arrives late. */
  authorize(nozzleId: string, preset: Preset): Promise<void>;
  /** Returns a nozzle in error to idle, unless the pump has moved on from that authorization. Fuel found later comes as `finished`. */
  release(nozzleId: string, authorizationId: string): Promise<void>;
  /** This till's events. Each connection replays the latest of every fill, and `finished` for every delivery that it owns and has not settled. */
  subscribe(handler: (event: ControllerEvent) => void): Cancel;

  /**
   * Disarms an authorization unless fuel is flowing, and says what became of it, however often it is asked. When nothing flowed
   * there is no `finished`, and the pump is idle again, or in error if it had been or if `timedOut` is set.
   */
  withdraw(nozzleId: string, authorizationId: string, options: { timedOut: boolean }): Promise<Withdrawal>;
  /** Ends whatever a pump is doing, whoever owns it. The owner gets `finished`, with no litres if none flowed. */
  stopPump(pumpNo: number): Promise<void>;
  stopAll(): Promise<void>;

  /** Tells the bridge that a delivery is in its final record. Ignored for one that this till does not own. */
  settle(deliveryId: string): Promise<void>;
  /** Makes this till a delivery's owner; its `finished` comes before this resolves. `override` passes over an owner that does not answer. */
  claim(deliveryId: string, options: { override: boolean }): Promise<void>;
  /** If a claim fails after this till has let go, it gets the delivery's `finished` again. */
  onHandOver(handler: HandOver): Cancel;

  /** The totals of the nozzles that can be read now. */
  readMeters(): Promise<MeterReading[]>;
}
