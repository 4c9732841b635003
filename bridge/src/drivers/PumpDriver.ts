import type { NozzlePlace } from '@pumpside/domain/catalogue';
import type { InstalledNozzle } from '@pumpside/domain/link/commands';
import type { Preset } from '@pumpside/domain/link/controller';
import type { Centilitres, Cents, UnitPrice } from '@pumpside/domain/money';

export const MAX_TRANSACTION_NO = 65_535;

/** One fill as the controller counts it. Numbers are per pump, and wrap. */
export interface Transaction {
  no: number;
  nozzleNo: number;
  volume: Centilitres;
  amount: Cents;
  unitPrice: UnitPrice;
}

export type PumpStatus =
  | { state: 'offline' }
  /** An armed pump is idle too. The transaction is the last one that was closed. */
  | { state: 'idle'; liftedNozzleNo: number | null; transaction: Transaction | null }
  /** A pump stays `ended` until its transaction is acknowledged. */
  | { state: 'flowing' | 'ended'; liftedNozzleNo: number | null; transaction: Transaction };

export type Order = NozzlePlace & Omit<Preset, 'authorizationId'> & { transactionNo: number };
export type NozzlePrice = NozzlePlace & { unitPrice: UnitPrice };

/**
 * A make of forecourt controller. It reports states, not events, so nothing is lost while the bridge is not looking.
 * A method rejects with `Refused` only if it provably had no effect. Once it has settled, `status` is newer than the call.
 */
export interface PumpDriver {
  /** Rejects if the controller is set up in a way that cannot be used. One that does not answer only leaves its pumps offline. */
  open(onChange: (pumpNo: number) => void): Promise<void>;
  close(): Promise<void>;

  nozzles(): InstalledNozzle[];
  status(pumpNo: number): PumpStatus;

  /** Gives the number of the transaction that the controller opened. Repeating an order never opens a second one. */
  arm(order: Order, options: { repeated: boolean }): Promise<number>;
  /** Stops the flow at once, whoever started it. */
  halt(pumpNo: number): Promise<void>;
  /** Ends a transaction and gives its figures, or null if the controller has none. Rejects unless it can deliver no more. */
  conclude(pumpNo: number, transactionNo: number): Promise<Transaction | null>;
  /** Frees a pump once its ended transaction is safely recorded. */
  acknowledge(pumpNo: number, transactionNo: number): Promise<void>;

  /** A nozzle's lifetime total, or null if it cannot be read now. */
  readMeter(place: NozzlePlace): Promise<Centilitres | null>;
  /** A fill under way keeps its price. */
  setPrices(prices: NozzlePrice[]): Promise<void>;
}
