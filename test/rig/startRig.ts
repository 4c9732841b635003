import { parseCents } from '@pumpside/domain/decimal';
import type { Role } from '@pumpside/domain/staff';
import { startForecourt, type ForecourtOptions } from '@/dev/forecourt/startForecourt';
import { manualClock } from '../doubles/manualClock';
import { memoryJournal } from '../doubles/memoryJournal';
import { ScriptedController } from '../doubles/ScriptedController';
import { nodeTill, type NodeTillOptions } from './nodeTill';
import { addSisterStation } from './sisterStation';
import { startStation, type StationOptions } from './startStation';

interface TillOptions extends NodeTillOptions {
  name?: string;
  as?: Role;
  /** Null opens no shift. */
  float?: string | null;
  /** Gives the till the scripted controller, as `till.controller`, in place of the bridge. */
  scripted?: boolean;
}

function keptInMemory() {
  const journal = memoryJournal();
  return () => journal;
}

/** The sample station with its server and bridge, to which tills and more stations are added. It needs no test runner. */
export async function startRig(options: StationOptions = {}) {
  const { server, forecourt, close } = await startStation({ journal: keptInMemory(), ...options });
  const cleanUps: (() => unknown)[] = [close];
  let tills = 0;

  /** Bound by the administrator, synced, unlocked, connected to the pumps and with a shift open. */
  async function addTill({ name = `Till ${++tills}`, as = 'cashier', float = '100.00', scripted, ...rest }: TillOptions = {}) {
    const clock = rest.clock ?? manualClock(new Date().toISOString());
    const controller = scripted && new ScriptedController(clock, options.pumpCount);
    const till = await nodeTill({ ...rest, clock, platform: { ...(controller && { controller }), ...rest.platform } });
    cleanUps.push(async () => {
      await till.kill();
      if (!rest.disk) till.disk.db.close();
    });

    await till.signInAs('admin', server.url);
    await till.session.bind({ deviceName: name });
    if (controller) controller.till = till.session.requireDevice();
    await till.sync.syncNow();
    await till.actAs(as);
    await till.untilConnected();
    if (float !== null) await till.shifts.open(parseCents(float));
    await till.sync.syncNow();
    return till;
  }

  return {
    server,
    forecourt,
    pumps: forecourt.pumps,
    addTill,
    /** Another station of the same operator, with the same range and its own staff, bridge and pumps. */
    async addStation(shape: ForecourtOptions = {}) {
      const own = await startForecourt({ journal: keptInMemory(), pumpCount: options.pumpCount, ...shape });
      cleanUps.push(own.close);
      const { id, logins } = await addSisterStation(server, own);
      return { id, logins, forecourt: own, pumps: own.pumps, addTill: (till?: TillOptions) => addTill({ logins, ...till }) };
    },
    async close() {
      for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
    },
  };
}
export type Rig = Awaited<ReturnType<typeof startRig>>;
