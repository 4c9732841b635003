import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { decimalText } from '@pumpside/domain/decimal';
import { listen, LOOPBACK } from './listen';
import { Motorists } from './Motorists';
import type { SimulatedPump } from './SimulatedPump';
import type { RunningForecourt } from './startForecourt';

/** Sets drivers fueling by themselves, and serves a page on loopback from which to make things go wrong. */
export async function startPumpsPage(forecourt: RunningForecourt, port = 0): Promise<{ url: string; close(): Promise<void> }> {
  const { pumps, link, printer } = forecourt;
  const page = readFileSync(path.join(__dirname, 'pumps.html'));

  const stationActions = new Map(
    Object.entries({ cut: link.cut, stall: link.stall, restore: link.restore, restart: forecourt.restartBridge })
  );
  const pumpActions = new Map<string, (pump: SimulatedPump, nozzleNo: number) => unknown>([
    ['lift', (pump, nozzleNo) => pump.lift(pump.liftedNozzleNo === nozzleNo ? null : nozzleNo)],
    ['stop', pump => pump.halt()],
    ['silent', ({ pumpNo }) => motorists.silent.delete(pumpNo) || motorists.silent.add(pumpNo)],
    ['offline', pump => pump.setOnline(!pump.online)],
    ['unauthorized', pump => pump.startUnauthorized(pump.liftedNozzleNo ?? 1)],
  ]);

  const describe = (): object => ({
    link: link.state,
    printed: printer.jobs.length,
    pumps: pumps.all.map(({ pumpNo, state, online, liftedNozzleNo, nozzles, display }) => ({
      ...{ pumpNo, state, online, liftedNozzleNo, silent: motorists.silent.has(pumpNo) },
      nozzles: nozzles.map(({ grade, unitPrice }) => `${grade} ${decimalText(unitPrice, 3)}`),
      display: `${decimalText(display?.volume ?? 0, 2)} L · ${decimalText(display?.amount ?? 0, 2)}`,
    })),
  });

  const server = createServer(async ({ method, url = '/', headers }, response) => {
    if (url === '/') return void response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page);
    const [, action = '', pumpNo, nozzleNo] = url.split('/');
    try {
      // A page from elsewhere cannot send this header without asking first, and is never told that it may.
      if (method === 'POST' && headers['x-pumps-page']) {
        await stationActions.get(action)?.();
        pumpActions.get(action)?.(pumps.pump(Number(pumpNo)), Number(nozzleNo));
      }
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(describe()));
    } catch (error) {
      response.writeHead(409, { 'content-type': 'text/plain' }).end(String(error));
    }
  });

  const listening = await listen(server, port);
  const motorists = new Motorists(pumps);
  return {
    url: `http://${LOOPBACK}:${listening.port}`,
    close() {
      motorists.close();
      return listening.close();
    },
  };
}
