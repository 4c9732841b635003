import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { Mutex } from 'async-mutex';
import type { Context } from '../Context';
import { Refused } from '../Refused';

const PRINTER_PATIENCE_MS = 5000;
/** At the patience above, the last of these still has its answer before the till gives up. */
const MAX_JOBS = 4;

export interface Printer {
  name: string;
  host: string;
  port: number;
}

/** Passes bytes to the printers in the bridge's own settings. A till names a printer, never an address. */
export class PrinterRelay {
  private readonly queues: Map<string, { printer: Printer; turns: Mutex; jobs: number }>;
  private readonly sockets = new Set<Socket>();
  private closed = false;

  constructor(
    printers: Printer[],
    private readonly context: Pick<Context, 'clock' | 'log'>
  ) {
    this.queues = new Map(printers.map(printer => [printer.name, { printer, turns: new Mutex(), jobs: 0 }]));
  }

  names(): string[] {
    return [...this.queues.keys()];
  }

  /** A printer takes one connection at a time, so its jobs go in order. Nothing else waits for them. */
  async print(name: string, bytes: Uint8Array): Promise<void> {
    const queue = this.queues.get(name);
    if (!queue) throw new Refused('unknownPrinter', { printer: name });
    if (queue.jobs >= MAX_JOBS) throw new Refused('printerBusy', { printer: name });
    queue.jobs += 1;
    try {
      await queue.turns.runExclusive(() => this.transmit(queue.printer, bytes));
    } catch (err) {
      this.context.log.warn({ err, printer: name }, 'A printer did not take a job');
      throw new Refused('printerUnreachable', { printer: name });
    } finally {
      queue.jobs -= 1;
    }
  }

  close(): void {
    this.closed = true;
    for (const socket of this.sockets) socket.destroy(new Error('The bridge has stopped.'));
  }

  private async transmit({ host, port }: Printer, bytes: Uint8Array): Promise<void> {
    if (this.closed) return;
    const socket = connect({ host, port }).resume();
    this.sockets.add(socket);
    // Some printers never close their end. That is no failure once they have taken every byte.
    const cancel = this.context.clock.after(PRINTER_PATIENCE_MS, () =>
      socket.destroy(socket.writableFinished ? undefined : new Error('The printer did not answer.'))
    );
    await once(socket.end(bytes), 'close').finally(() => {
      cancel();
      this.sockets.delete(socket);
    });
  }
}
