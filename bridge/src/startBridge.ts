import { randomUUID } from 'node:crypto';
import { stationKeySchema } from '@pumpside/domain/link/stationKey';
import { pino } from 'pino';
import { nodeClock, type Clock } from './Clock';
import type { Context, Log } from './Context';
import type { PumpDriver } from './drivers/PumpDriver';
import { Forecourt } from './forecourt/Forecourt';
import { HeldDeliveries } from './forecourt/HeldDeliveries';
import { PriceBoard } from './forecourt/PriceBoard';
import type { Journal } from './journal/Journal';
import { Ledger } from './journal/Ledger';
import { LinkServer, type LinkOptions } from './link/LinkServer';
import { Switchboard } from './link/Switchboard';
import { Tills } from './link/Tills';
import { PrinterRelay, type Printer } from './printing/PrinterRelay';

export interface BridgeOptions extends LinkOptions {
  driver: PumpDriver;
  journal: Journal;
  printers?: Printer[];
  clock?: Clock;
  log?: Log;
  newId?: () => string;
}

export interface Bridge {
  port: number;
  /** Writes nothing and leaves the pumps running: the next start goes on from the journal, just as it does after a kill. */
  close(): Promise<void>;
}

export async function startBridge(options: BridgeOptions): Promise<Bridge> {
  const { driver, journal, clock = nodeClock, log = pino({ enabled: false }), newId = randomUUID } = options;
  stationKeySchema.parse(options.key);

  const context: Context = { driver, clock, log, newId, ledger: new Ledger(journal), tills: new Tills() };
  const forecourt = new Forecourt(context);
  const deliveries = new HeldDeliveries(context, () => forecourt.publish());
  const prices = new PriceBoard(context);
  const printers = new PrinterRelay(options.printers ?? [], context);
  const switchboard = new Switchboard({ ...context, forecourt, deliveries, prices, printers });
  const server = new LinkServer(options, context, paired => switchboard.admit(paired));

  let closing: Promise<unknown> | null = null;
  async function close(): Promise<void> {
    prices.close();
    printers.close();
    await (closing ??= Promise.all([server.close(), forecourt.close(), context.ledger.close()]));
  }

  try {
    await context.ledger.open();
    await forecourt.open();
    prices.open();
    return { port: await server.listen(), close };
  } catch (error) {
    await close();
    throw error;
  }
}
