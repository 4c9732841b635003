import type { Logger } from 'pino';
import type { Clock } from './Clock';
import type { PumpDriver } from './drivers/PumpDriver';
import type { Ledger } from './journal/Ledger';
import type { Tills } from './link/Tills';

export type Log = Pick<Logger, 'info' | 'warn' | 'error'>;

/** What the parts of one running bridge share. */
export interface Context {
  driver: PumpDriver;
  ledger: Ledger;
  tills: Tills;
  clock: Clock;
  log: Log;
  newId(): string;
}
