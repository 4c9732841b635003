import fc from 'fast-check';
import { connectTill, fillUp, openForecourt } from '@/test/bridge/linkRig';
import { eventually } from '@/test/eventually';

const sum = volumes => volumes.reduce((total, volume) => total + volume, 0);

/** One pump, its bridge and a till, and everything that can befall them. */
async function day() {
  const { pump, journal, ...station } = await openForecourt({ pumpCount: 1 });
  const till = await connectTill(station);
  const [{ volume: opening }] = await till.readMeters();
  let preset = fillUp();
  let restarting = Promise.resolve();
  const restart = () => (restarting = station.restartBridge());

  async function collect() {
    for (const { delivery } of till.view().deliveries) {
      await till.claim(delivery.id, { override: false });
      await till.settle(delivery.id);
    }
  }

  const steps = {
    authorize: () => till.authorize('1-1', (preset = fillUp())),
    repeat: () => till.authorize('1-1', preset),
    withdraw: () => till.withdraw('1-1', preset.authorizationId, { timedOut: false }),
    timeOut: () => till.withdraw('1-1', preset.authorizationId, { timedOut: true }),
    release: () => till.release('1-1', till.view().fill?.authorizationId ?? preset.authorizationId),
    stop: () => till.stopPump(1),
    flow: () => pump.progress(String(pump.state === 'flowing' ? pump.display.volume / 100 + 3 : 2)),
    hangUp: () => pump.finish(),
    unauthorized: () => pump.startUnauthorized(1),
    closedByOthers: () => pump.acknowledge(),
    powerCut: () => [pump.setOnline(false), pump.forget()],
    offline: () => pump.setOnline(false),
    online: () => pump.setOnline(true),
    fullDisk: () => journal.failAt(1),
    killBeforeWrite: () => journal.failAt(1, { onFault: restart }),
    killAfterWrite: () => journal.failAt(2, { stored: true, onFault: restart }),
    collect,
  };

  return {
    async take(step) {
      await Promise.allSettled([(async () => steps[step]())()]);
      await new Promise(setImmediate);
      await restarting;
      await till.untilLink('connected');
    },
    async end() {
      pump.setOnline(true);
      await eventually(async () => {
        await till.untilLink('connected');
        for (const step of [steps.stop, steps.release, () => till.readMeters(), collect]) await step();
        const distinct = new Map(till.finished().map(delivery => [JSON.stringify(delivery), delivery]));
        expect(sum([...distinct.values()].map(({ volume }) => volume))).toBe(pump.meter(1) - opening);
        expect(new Set(till.finished().map(({ id }) => id)).size).toBe(distinct.size);
        expect(till.view()).toMatchObject({ fill: null, deliveries: [] });
        expect(pump.state).toBe('idle');
      }).finally(() => {
        till.bridgeLink.stop();
        return station.close();
      });
    },
  };
}

const usual = fc.constantFrom('authorize', 'flow', 'hangUp', 'online', 'collect');
const commands = fc.constantFrom('repeat', 'withdraw', 'timeOut', 'release', 'stop');
const mishaps = fc.constantFrom('unauthorized', 'closedByOthers', 'powerCut', 'offline', 'fullDisk', 'killBeforeWrite', 'killAfterWrite');

test("whatever befalls a pump and its bridge, the deliveries add up to the meter's movement", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(usual, usual, usual, commands, mishaps, mishaps), { maxLength: 60, size: 'max' }), async steps => {
      const { take, end } = await day();
      for (const step of steps) await take(step);
      await end();
    }),
    { seed: 1, numRuns: 40 }
  ));
