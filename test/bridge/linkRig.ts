import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ControllerEvent, Preset } from '@pumpside/domain/link/controller';
import { unitPrice } from '@pumpside/domain/money';
import { WebSocket, type ClientOptions } from 'ws';
import { createStore } from 'zustand/vanilla';
import { startForecourt, type ForecourtOptions } from '@/dev/forecourt/startForecourt';
import { BridgeController } from '@/features/controller/services/BridgeController';
import { BridgeLink } from '@/features/controller/services/BridgeLink';
import { systemClock, type Clock } from '@/shared/platform/Clock';
import { memoryJournal } from '../doubles/memoryJournal';
import { eventually } from '../eventually';

const cleanUps: (() => unknown)[] = [];
export const afterTest = (cleanUp: () => unknown) => void cleanUps.unshift(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

const presetOf = (mode: Preset['mode'], value: number | null) => ({
  authorizationId: randomUUID(),
  mode,
  value,
  unitPrice: unitPrice(1799),
});
export const fillUp = () => presetOf('fill', null);
export const prepay = (cents: number) => presetOf('amount', cents);
export const refusal = (name: string) => ({ code: `controller:refusal.${name}` });

export async function openForecourt(options: ForecourtOptions = {}) {
  const journal = memoryJournal();
  const forecourt = await startForecourt({ pumpCount: 2, journal: () => journal, ...options });
  afterTest(forecourt.close);
  return { ...forecourt, journal, pump: forecourt.pumps.pump(1) };
}

interface TillOptions {
  id?: string;
  clock?: Clock;
  tls?: ClientOptions;
}

/** A till's real link and controller, without the rest of the till. */
export function startLink({ port, key }: { port: number; key: string }, { id = 'A', clock = systemClock, tls }: TillOptions = {}) {
  const holding = (state: object) => ({ store: createStore(() => state) });
  const bridgeLink = new BridgeLink({
    clock,
    newId: randomUUID,
    openSocket: (url: string) => new WebSocket(url, tls),
    stationCache: holding({ station: { controllerHost: '127.0.0.1', controllerPort: port, controllerTls: Boolean(tls) } }),
    session: holding({ device: { id, name: `Till ${id}` } }),
    stationKey: { ...holding({ key }), setRefused: () => undefined },
  } as never);
  const controller = new BridgeController({ bridgeLink, log: console });
  const events: ControllerEvent[] = [];
  controller.subscribe(event => events.push(event));
  bridgeLink.start();
  afterTest(() => bridgeLink.stop());

  const untilLink = (status: string) =>
    eventually(() => {
      bridgeLink.retryNow();
      expect(bridgeLink.store.getState().status).toBe(status);
    });
  return Object.assign(controller, {
    bridgeLink,
    heard: events,
    untilLink,
    view: (pumpNo = 1) => controller.store.getState().pumps[pumpNo]!,
    finished: () => events.flatMap(event => (event.event === 'finished' ? [event.delivery] : [])),
    untilHeard: (event: object) => eventually(() => expect(events.at(-1)).toMatchObject(event)),
  });
}

export async function connectTill(bridge: { port: number; key: string }, options?: TillOptions) {
  const till = startLink(bridge, options);
  await till.untilLink('connected');
  return till;
}

export async function scratchDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pumpside-bridge-'));
  afterTest(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
