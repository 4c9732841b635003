import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FileJournal } from '@pumpside/bridge/journal/FileJournal';
import type { Journal } from '@pumpside/bridge/journal/Journal';
import { startBridge, type Bridge, type BridgeOptions } from '@pumpside/bridge/startBridge';
import { keepPumps } from './keepPumps';
import { LOOPBACK } from './listen';
import { startPrinterSink, type PrinterSink } from './printerSink';
import { SimulatedForecourt, type ForecourtShape } from './SimulatedForecourt';
import { startUnreliableLink, type UnreliableLink } from './unreliableLink';

export const PRINTER_NAME = 'Counter';

export interface ForecourtOptions
  extends ForecourtShape, Partial<Pick<BridgeOptions, 'host' | 'port' | 'key' | 'tls' | 'clock' | 'log' | 'newId'>> {
  /** Keeps the key, the journal and the pumps for the next run. Without it they last until `close`. */
  directory?: string;
  /** Called at each start of the bridge, in place of a file in the directory. */
  journal?(): Journal;
}

export interface RunningForecourt {
  /** Where tills connect. It stays the same when the bridge restarts. */
  port: number;
  key: string;
  pumps: SimulatedForecourt;
  link: UnreliableLink;
  printer: PrinterSink;
  /** The pumps go on. The bridge writes nothing as it goes, so its journal is as a kill would leave it. */
  killBridge(): Promise<void>;
  restartBridge(): Promise<void>;
  close(): Promise<void>;
}

async function keyIn(directory: string): Promise<string> {
  const file = path.join(directory, 'station-key');
  if (!existsSync(file)) await writeFile(file, randomBytes(16).toString('hex'), { mode: 0o600 });
  return readFile(file, 'utf8');
}

/** The real bridge, with simulated pumps, a printer, and a network in front of it that can fail. */
export async function startForecourt(options: ForecourtOptions = {}): Promise<RunningForecourt> {
  const directory = options.directory ?? (await mkdtemp(path.join(tmpdir(), 'pumpside-forecourt-')));
  await mkdir(directory, { recursive: true });
  const key = options.key ?? (await keyIn(directory));
  const pumps = new SimulatedForecourt(options);
  if (options.directory) keepPumps(pumps, path.join(directory, 'pumps.json'));

  let bridge: Bridge | undefined;
  const link = await startUnreliableLink(() => bridge?.port, options);
  const printer = await startPrinterSink();

  let stopped: Promise<void> | undefined;
  async function killBridge(): Promise<void> {
    stopped = bridge?.close() ?? stopped;
    bridge = undefined;
    await stopped;
  }

  async function restartBridge(): Promise<void> {
    await killBridge();
    const journal = options.journal?.() ?? new FileJournal(directory);
    const printers = [{ name: PRINTER_NAME, host: LOOPBACK, port: printer.port }];
    bridge = await startBridge({ ...options, key, journal, printers, driver: pumps.driver(), host: LOOPBACK, port: 0 });
  }

  async function close(): Promise<void> {
    link.cut();
    await Promise.all([killBridge(), link.close(), printer.close()]);
    if (!options.directory) await rm(directory, { recursive: true, force: true });
  }

  await restartBridge().catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { port: link.port, key, pumps, link, printer, killBridge, restartBridge, close };
}
