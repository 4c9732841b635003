import { randomBytes, randomUUID } from 'node:crypto';
import { createServer } from 'node:net';
import { MAX_PRINT_BYTES } from '@pumpside/domain/link/commands';
import { listen } from '@/dev/forecourt/listen';
import { SimulatedForecourt } from '@/dev/forecourt/SimulatedForecourt';
import { PRINTER_NAME } from '@/dev/forecourt/startForecourt';
import { NetworkPrinters } from '@/features/controller/services/NetworkPrinters';
import { afterTest, connectTill, fillUp, openForecourt, refusal } from '@/test/bridge/linkRig';
import { manualClock } from '@/test/doubles/manualClock';
import { memoryJournal } from '@/test/doubles/memoryJournal';
import { startBridge } from '../startBridge';

async function counter() {
  const station = await openForecourt();
  return { sink: station.printer, printers: new NetworkPrinters(await connectTill(station)) };
}

test('jobs reach the printer whole and in order', async () => {
  const { sink, printers } = await counter();
  const jobs = [randomBytes(MAX_PRINT_BYTES), randomBytes(5), randomBytes(900)];
  expect(await printers.list()).toEqual([PRINTER_NAME]);
  await Promise.all(jobs.map(job => printers.print(PRINTER_NAME, job)));
  expect(sink.jobs.map(job => job.toString('hex'))).toEqual(jobs.map(job => job.toString('hex')));
  await expect(printers.print(PRINTER_NAME, randomBytes(MAX_PRINT_BYTES + 1))).rejects.toMatchObject(refusal('printTooLong'));
});

test("an address is not a printer's name", async () => {
  const { sink, printers } = await counter();
  await expect(printers.print(`127.0.0.1:${sink.port}`, randomBytes(5))).rejects.toMatchObject(refusal('unknownPrinter'));
  expect(sink.jobs).toEqual([]);
});

test('a printer that fails is reported, and can be tried again', async () => {
  const { sink, printers } = await counter();
  sink.working = false;
  await expect(printers.print(PRINTER_NAME, randomBytes(5))).rejects.toMatchObject(refusal('printerUnreachable'));
  sink.working = true;
  await printers.print(PRINTER_NAME, randomBytes(5));
  expect(sink.jobs).toHaveLength(1);
});

test('a printer that hangs holds up no pump, and its queue is bounded', async () => {
  const hanging = await listen(createServer({ allowHalfOpen: true, pauseOnConnect: true }));
  afterTest(hanging.close);
  const [key, host, pumps] = [randomUUID(), '127.0.0.1', new SimulatedForecourt()];
  const printers = [{ name: 'Hanging', host, port: hanging.port }];
  const bridge = await startBridge({
    driver: pumps.driver(),
    journal: memoryJournal(),
    clock: manualClock(),
    key,
    host,
    port: 0,
    printers,
  });
  afterTest(bridge.close);
  const till = await connectTill({ ...bridge, key });

  const jobs = Array.from({ length: 5 }, () => new NetworkPrinters(till).print('Hanging', randomBytes(500)));
  await expect(Promise.race(jobs)).rejects.toMatchObject(refusal('printerBusy'));
  await till.authorize('1-1', fillUp());
  expect(pumps.pump(1).state).toBe('armed');
});
