import { createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { listen, type Listening } from './listen';

export interface PrinterSink extends Listening {
  /** The bytes of each connection, oldest first. */
  jobs: Buffer[];
  /** While false, the printer breaks off every connection. */
  working: boolean;
}

/** A network receipt printer on loopback that keeps what it is sent. */
export async function startPrinterSink(): Promise<PrinterSink> {
  const server = createServer({ allowHalfOpen: true }, socket => {
    if (!sink.working) return void socket.resetAndDestroy();
    buffer(socket).then(
      job => sink.jobs.push(job),
      () => socket.destroy()
    );
  });
  const sink: PrinterSink = { ...(await listen(server)), jobs: [], working: true };
  return sink;
}
