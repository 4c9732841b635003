import { Refusal } from '@pumpside/domain/refusal';
import { StorageFailure } from '@/shared/database/Database';
import { ACTION_WEIGHTS, ACTIONS, WORK_FOR } from './actions';
import { audit } from './auditor';
import { cashierAt } from './cashier';
import { diceFor } from './dice';
import { FAULTS, heal } from './faults';
import { windDown } from './windDown';
import { startWorld } from './world';

const STEPS = 60;

function noteArmedPumps(world) {
  for (const { till, station, cable, dead } of world.counters) {
    const { link, pumps } = till.controller.store.getState();
    if (dead || link !== 'connected' || cable.state !== 'up') continue;
    for (const { pumpNo, state, order } of station.usedPumps) {
      if (state === 'armed' && pumps[pumpNo].fill?.state === 'authorized')
        world.transactionNos.set(pumps[pumpNo].fill.authorizationId, order.transactionNo);
    }
  }
}

const evidenceOf = ({ server, counters, stations, seen }) => ({
  seen,
  query: server.query,
  tills: counters.map(({ till }) => till.disk.db),
  pumped: stations.flatMap(({ id, usedPumps }) =>
    usedPumps.flatMap(({ pumpNo, history }) =>
      history.map(({ nozzleNo, volume }) => ({ station_id: id, nozzle_id: `${pumpNo}-${nozzleNo}`, volume }))
    )
  ),
});

/** Plays one seed's day on a copy of the template database, and audits it. */
export async function runSeed(seed: number, template: string, trace: (line: string) => void = () => {}) {
  const world = await startWorld(template);
  const violations: string[] = [];
  let faults = 0;

  /** A refusal or a dead till is part of the day. Any other error is a fault in the product. */
  const attempt = (work: Promise<unknown>) =>
    world.finish(work).catch(error => {
      trace(`    ${error.message}`);
      const killed = error instanceof StorageFailure && error.message.includes('connection is closed');
      if (!(error instanceof Refusal) && !killed) violations.push(`unexpected: ${error.stack}`);
    });

  try {
    for (let index = 0; index < STEPS; index += 1) {
      const plan = diceFor(seed, index);
      const [action, fault] = [plan.weighted(ACTION_WEIGHTS), plan.chance(30) && plan.pick(Object.keys(FAULTS))];
      const busy = world.counters.filter(({ till }) => WORK_FOR[action]?.(till).length > 0);
      const counter = plan.pick(busy.length > 0 ? busy : world.counters);
      const step = { world, counter, till: counter.till, cashier: cashierAt(world, counter), dice: diceFor(seed, index, 'details') };
      trace(`${index}: till ${world.counters.indexOf(counter) + 1} ${action}${fault ? ` after ${fault}` : ''}`);

      await heal(world, () => plan.chance(30));
      await attempt(step.cashier.getReady());
      if (fault) {
        faults += 1;
        await FAULTS[fault]({ ...step, dice: plan });
      }
      await attempt((async () => ACTIONS[action](step))());
      noteArmedPumps(world);
    }
    await windDown(world, attempt);
    violations.push(...(await audit(evidenceOf(world))));
    const [{ count: sales }] = await world.server.query('select count(*) from sale');
    return { sales, faults, violations };
  } finally {
    await world.close();
  }
}
