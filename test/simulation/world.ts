import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { startUnreliableLink } from '@/dev/forecourt/unreliableLink';
import { manualClock } from '../doubles/manualClock';
import { memoryJournal } from '../doubles/memoryJournal';
import { startRig } from '../rig/startRig';

export const PUMPS_PER_STATION = 4;
/** A frame crosses two relays each way, one turn of the event loop at a time. */
const QUIET_TURNS = 12;

/** Two stations and three tills on the real programs, with time and every wire in the simulation's hands. */
export async function startWorld(template: string) {
  const clock = manualClock(new Date().toISOString());
  const journals = [memoryJournal(), memoryJournal()];
  const rig = await startRig({ template, clock, journal: () => journals[0] });
  const sister = await rig.addStation({ clock, journal: () => journals[1] });
  const stations = [{ ...rig, id: 'harbour-road' }, sister].map((station, index) => ({
    ...station,
    journal: journals[index],
    bridgeDown: false,
    usedPumps: station.pumps.all.slice(0, PUMPS_PER_STATION),
  }));

  let activity = 0;
  const requests = new Set<Promise<unknown>>();

  const world = {
    server: rig.server,
    stations,
    counters: [],
    /** What people saw and did, noted apart from anything that the programs store. */
    seen: {
      receipts: new Set<string>(),
      drawers: new Map<string, number>(),
      /** Sales whose every hold was answered, and those that had an excuse to overspend. */
      held: new Set<string>(),
      excused: new Set<string>(),
    },
    /** The till at which each fill's driver has turned up. They pay once. */
    driverAt: new Map<string, object>(),
    /** The pump's own number for an authorization, where the cashier saw it armed. */
    transactionNos: new Map<string, number>(),

    /** Time stands still while the server works, however slow the machine is. */
    onServer<Result>(work: Promise<Result>): Promise<Result> {
      requests.add(work);
      return work.finally(() => {
        activity += 1;
        requests.delete(work);
      });
    },
    /** Waits until nothing is on its way. */
    async quiet() {
      for (let turns = 0, last = activity; turns < QUIET_TURNS; last = activity) {
        await (requests.size > 0 ? Promise.allSettled(requests) : nextTurn());
        turns = activity === last ? turns + 1 : 0;
      }
    },
    async pass(ms: number) {
      for (const each of [clock, ...world.counters.map(({ till }) => till.clock)]) each.advance(ms);
      await world.quiet();
    },
    /** Lets time pass for as long as the work waits on something that will not come. */
    async finish<Result>(work: Promise<Result>): Promise<Result> {
      let done = false;
      const outcome = work.finally(() => (done = true));
      outcome.catch(() => {});
      await world.quiet();
      for (let seconds = 0; !done; seconds += 1) {
        if (seconds > 600) throw new Error('An action never ended');
        await sleep(1);
        await world.quiet();
        if (!done) await world.pass(1000);
      }
      return outcome;
    },
    async close() {
      for (const { cable } of world.counters) cable.cut();
      await Promise.all(world.counters.map(({ cable }) => cable.close()));
      await rig.close();
    },
  };

  async function addCounter(station) {
    const cable = await startUnreliableLink(() => station.forecourt.port, { tap: () => (activity += 1) });
    const openSocket = () => {
      activity += 1;
      return new WebSocket(`ws://127.0.0.1:${cable.port}`);
    };
    const till = await station.addTill({ platform: { openSocket } });
    const counter = {
      station,
      till,
      cable,
      drawer: 10_000,
      dead: false,
      writesToLive: Infinity,
      /** What happens to the next requests. */
      mishaps: [],
      losePushReply: false,
      lastHold: null,
      heard: [],
      async restart() {
        Object.assign(counter, { dead: false, writesToLive: Infinity });
        await till.restart(null);
        listen();
      },
    };
    const listen = () => till.controller.subscribe(event => counter.heard.push(event));
    listen();

    till.disk.beforeStatement = sql => {
      activity += 1;
      if (/^\s*(SELECT|ROLLBACK)/.test(sql) || (counter.writesToLive -= 1) > 0) return;
      counter.dead = true;
      void till.kill();
    };
    till.internet.intercept = async (request, send) => {
      const saleId = request.method === 'put' && /^\/holds\/(.+)/.exec(request.url)?.[1];
      const response = await world.onServer((counter.mishaps.shift() ?? (plain => plain()))(send));
      if (counter.losePushReply && request.url === '/sync/outbox') {
        counter.losePushReply = false;
        throw new Error('The connection was reset');
      }
      if (saleId && response.status === 200 && response.data.includes(saleId)) counter.lastHold = saleId;
      return response;
    };
    world.counters.push(counter);
  }

  for (const station of [stations[0], stations[0], stations[1]]) await addCounter(station);
  return world;
}
