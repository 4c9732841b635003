import { START_TIMEOUT_MS } from '@pumpside/domain/link/controller';
import { connectTill, fillUp, openForecourt, prepay, refusal } from '@/test/bridge/linkRig';
import { manualClock } from '@/test/doubles/manualClock';
import { eventually } from '@/test/eventually';

async function station(options = {}) {
  const forecourt = await openForecourt(options);
  return { ...forecourt, till: await connectTill(forecourt) };
}

async function authorized(preset = fillUp(), options = {}) {
  const rig = await station(options);
  await rig.till.authorize('1-1', preset);
  return { ...rig, preset, id: preset.authorizationId };
}

describe('a fill', () => {
  test('is reported in order, and ends on the amount that the pump shows', async () => {
    const { till, pump, id } = await authorized(prepay(5000));
    pump.progress('12.00');
    await till.untilHeard({ event: 'progress', volume: 1200, amount: 2159 });
    pump.finish();
    await till.untilHeard({ event: 'finished', origin: 'prepaid', delivery: { id, volume: 2779, amount: 5000, unitPrice: 1799 } });

    expect(till.heard.map(({ event }) => event)).toEqual(['authorized', 'started', 'progress', 'finished']);
    expect(till.heard.every(({ seq }, index) => index === 0 || seq > till.heard[index - 1].seq)).toBe(true);
  });

  test('is replayed until it is settled, and only its owner can settle it', async () => {
    const rig = await authorized();
    rig.till.bridgeLink.stop();
    rig.pump.finish('31.50');
    const other = await connectTill(rig, { id: 'B' });
    await other.settle(rig.id);
    expect(other.heard).toEqual([]);
    expect(other.view().deliveries).toMatchObject([{ owner: { name: 'Till A', connected: false } }]);

    const restarted = await connectTill(rig);
    expect(restarted.finished()).toMatchObject([{ id: rig.id, volume: 3150 }]);
    await restarted.settle(rig.id);
    restarted.bridgeLink.stop();
    expect((await connectTill(rig)).heard).toEqual([]);
  });

  test('leaves the other pumps as the same objects', async () => {
    const { till, pump } = await authorized();
    const before = till.view(2);
    pump.progress('1.00');
    await till.untilHeard({ event: 'progress' });
    expect(till.view(2)).toBe(before);
  });
});

describe('authorizing', () => {
  test('of two tills that race for a pump, one wins', async () => {
    const rig = await station();
    const tills = [rig.till, await connectTill(rig, { id: 'B' })];
    const results = await Promise.allSettled(tills.map(till => till.authorize('1-1', fillUp())));
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: refusal('pumpBusy') }]);
    expect(tills.map(({ heard }) => heard.length).sort()).toEqual([0, 1]);
  });

  test('a repeat arms nothing more: before the fill, after it, after settling and after a restart', async () => {
    const rig = await authorized();
    const { till, pump, preset, id } = rig;
    await till.authorize('1-1', preset);
    pump.finish('5.00');
    await till.authorize('1-1', preset);
    await till.settle(id);
    till.bridgeLink.stop();
    await rig.restartBridge();
    await (await connectTill(rig)).authorize('1-1', preset);
    expect(pump.state).toBe('idle');
    expect(pump.history).toHaveLength(1);
  });

  test('one id cannot arm two pumps', async () => {
    const { till, pumps } = await station();
    const preset = fillUp();
    await Promise.allSettled([till.authorize('1-1', preset), till.authorize('2-1', preset)]);
    expect(pumps.all.map(({ state }) => state).sort()).toEqual(['armed', 'idle']);
  });

  test('two unpaid fill-ups stack on a pump, and prepaid ones do not count', async () => {
    const { till, pump } = await station();
    const presets = [prepay(1000), fillUp(), fillUp()];
    for (const preset of presets) {
      await till.authorize('1-1', preset);
      pump.finish('2.00');
    }
    await expect(till.authorize('1-1', fillUp())).rejects.toMatchObject(refusal('tooManyUnpaid'));
    await till.settle(presets[1].authorizationId);
    await till.authorize('1-1', fillUp());
  });

  test('is refused for a missing nozzle, an offline pump, a preset with no limit and a price of zero', async () => {
    const { till, pumps } = await station();
    pumps.pump(2).setOnline(false);
    await expect(till.authorize('1-5', fillUp())).rejects.toMatchObject(refusal('unknownNozzle'));
    await expect(till.authorize('9-1', fillUp())).rejects.toMatchObject(refusal('unknownNozzle'));
    await expect(till.authorize('2-1', fillUp())).rejects.toMatchObject({ ...refusal('pumpOffline'), details: { pump: 2 } });
    await expect(till.authorize('1-1', { ...prepay(2000), value: null })).rejects.toMatchObject(refusal('badCommand'));
    await expect(till.authorize('1-1', { ...fillUp(), unitPrice: 0 })).rejects.toMatchObject(refusal('badCommand'));
    expect(pumps.all.map(({ state }) => state)).toEqual(['idle', 'idle']);
  });

  test('arms nothing that the journal could not take', async () => {
    const { till, pump, journal } = await station();
    journal.failAt(1);
    await expect(till.authorize('1-1', fillUp())).rejects.toMatchObject(refusal('unreachable'));
    expect(pump.state).toBe('idle');
  });
});

describe('withdrawing', () => {
  const notTimedOut = { timedOut: false };

  test('disarms the pump, and says the same each time', async () => {
    const { till, pump, id, preset } = await authorized();
    expect(await till.withdraw('1-1', id, notTimedOut)).toEqual({ outcome: 'nothingFlowed' });
    expect(await till.withdraw('1-1', id, notTimedOut)).toEqual({ outcome: 'nothingFlowed' });
    await expect(till.authorize('1-1', preset)).rejects.toMatchObject(refusal('withdrawn'));
    expect([pump.state, till.view().fill, till.finished()]).toEqual(['idle', null, []]);
  });

  test('bars an authorization that has not arrived', async () => {
    const { till } = await station();
    const preset = fillUp();
    expect(await till.withdraw('1-1', preset.authorizationId, notTimedOut)).toEqual({ outcome: 'neverSeen' });
    await expect(till.authorize('1-1', preset)).rejects.toMatchObject(refusal('withdrawn'));
  });

  test('leaves flowing fuel alone, and afterwards gives the delivery', async () => {
    const { till, pump, id } = await authorized();
    pump.progress('3.00');
    expect(await till.withdraw('1-1', id, { timedOut: true })).toEqual({ outcome: 'flowing' });
    pump.finish('9.00');
    expect(await till.withdraw('1-1', id, notTimedOut)).toMatchObject({ outcome: 'delivered', delivery: { volume: 900 } });
  });

  test('from an offline pump is unknown, and the pump is disarmed when it is back', async () => {
    const { till, pump, id } = await authorized();
    pump.setOnline(false);
    expect(await till.withdraw('1-1', id, notTimedOut)).toEqual({ outcome: 'unknown' });
    pump.setOnline(true);
    await eventually(() => expect(pump.state).toBe('idle'));
  });
});

describe('the 120 seconds', () => {
  test('disarm the pump with no till connected, also across a restart, and the error stays until it is released', async () => {
    const clock = manualClock();
    const rig = await authorized(fillUp(), { clock });
    rig.till.bridgeLink.stop();
    clock.advance(100_000);
    await rig.restartBridge();
    clock.advance(19_999);
    const watcher = await connectTill(rig, { id: 'B' });
    expect(watcher.view().fill).toMatchObject({ state: 'authorized' });
    clock.advance(1);
    await eventually(() => expect(rig.pump.state).toBe('idle'));

    const till = await connectTill(rig);
    expect(till.heard).toMatchObject([{ event: 'error', reason: 'timeout' }]);
    expect(await till.withdraw('1-1', rig.id, { timedOut: false })).toEqual({ outcome: 'nothingFlowed' });
    await expect(till.authorize('1-1', fillUp())).rejects.toMatchObject(refusal('pumpInError'));
    await till.release('1-1', rig.id);
    await till.authorize('1-1', fillUp());
    await till.release('1-1', rig.id);
    expect(rig.pump.state).toBe('armed');
  });

  test('never end a long fill', async () => {
    const clock = manualClock();
    const rig = await authorized(fillUp(), { clock });
    rig.pump.start();
    await rig.till.untilHeard({ event: 'started' });
    clock.advance(3 * START_TIMEOUT_MS);
    expect((await connectTill(rig, { id: 'B' })).view().fill).toMatchObject({ state: 'fueling' });
  });
});

describe('a pump that drops out in mid-fill', () => {
  test('is in error, and goes on when it is back', async () => {
    const { till, pump } = await authorized();
    pump.progress('12.00');
    await till.untilHeard({ event: 'progress' });
    pump.setOnline(false);
    await till.untilHeard({ event: 'error', reason: 'pumpFault', volume: 1200 });
    pump.progress('15.00');
    pump.setOnline(true);
    await till.untilHeard({ event: 'progress', volume: 1500 });
  });

  test('still reports its litres after a release', async () => {
    const { till, pump, id } = await authorized();
    pump.setOnline(false);
    pump.finish('31.50');
    await till.withdraw('1-1', id, { timedOut: true });
    await till.release('1-1', id);
    expect(till.view().fill).toBeNull();
    pump.setOnline(true);
    await till.untilHeard({ event: 'finished', delivery: { id, volume: 3150 } });
  });

  test.each(['seen flowing', 'never seen flowing'])('is settled on its meter if the controller forgets a fill that was %s', async seen => {
    const { till, pump, id } = await authorized();
    if (seen === 'seen flowing') pump.start();
    await till.readMeters();
    pump.setOnline(false);
    await eventually(() => expect(till.view().online).toBe(false));
    pump.progress('18.40');
    pump.forget();
    pump.setOnline(true);
    expect(await till.withdraw('1-1', id, { timedOut: false })).toMatchObject({ delivery: { id, volume: 1840, amount: 3310 } });
    await till.readMeters();
    expect(till.view().deliveries).toHaveLength(1);
  });
});

describe('stopping', () => {
  test('any till stops every pump, and each owner hears the litres, or that there were none', async () => {
    const rig = await authorized();
    await rig.till.authorize('2-1', prepay(2000));
    rig.pump.progress('7.00');
    await (await connectTill(rig, { id: 'B' })).stopAll();
    await eventually(() =>
      expect(
        rig.till
          .finished()
          .map(({ volume }) => volume)
          .sort()
      ).toEqual([0, 700])
    );
    expect(rig.pumps.all.map(({ state }) => state)).toEqual(['idle', 'idle']);
  });

  test('names a busy pump that did not answer, and stops it when it does', async () => {
    const { till, pump } = await authorized();
    pump.progress('7.00');
    pump.setOnline(false);
    await expect(till.stopAll()).rejects.toMatchObject({ ...refusal('notAllStopped'), details: { pumps: '1' } });
    pump.setOnline(true);
    await till.untilHeard({ event: 'finished', volume: 700 });
  });

  test('works while the journal does not', async () => {
    const { till, pump, journal } = await authorized();
    pump.progress('7.00');
    await till.untilHeard({ event: 'progress' });
    journal.failAt(1);
    await Promise.allSettled([till.stopPump(1)]);
    expect(pump.history).toMatchObject([{ volume: 700 }]);
  });
});

describe('fuel that no till authorized', () => {
  test('shows while it flows, and is then held for whoever claims it', async () => {
    const { till, pump } = await station();
    pump.startUnauthorized(2);
    await eventually(() => expect(till.view().fill).toMatchObject({ owner: null, state: 'fueling', nozzleNo: 2 }));
    await expect(till.authorize('1-1', fillUp())).rejects.toMatchObject(refusal('pumpBusy'));
    pump.finish('8.00');
    await eventually(() => expect(till.view().deliveries).toMatchObject([{ origin: 'unauthorized', owner: null }]));
    await till.claim(till.view().deliveries[0].delivery.id, { override: false });
    expect(till.finished()).toMatchObject([{ volume: 800, nozzleNo: 2 }]);
  });

  test('does not end the next authorization if it was of no litres', async () => {
    const { till, pump } = await station();
    pump.startUnauthorized(1);
    pump.finish('0');
    await till.authorize('1-1', fillUp());
    await till.readMeters();
    expect([pump.state, till.finished()]).toEqual(['armed', []]);
  });

  test('is not charged to an authorization for another nozzle that never reached the pump', async () => {
    const rig = await station();
    const [{ till, pump }, preset] = [rig, prepay(2000)];
    await till.readMeters();
    rig.journal.failAt(1, { stored: true, onFault: rig.killBridge });
    await expect(till.authorize('1-1', preset)).rejects.toMatchObject(refusal('unreachable'));
    pump.startUnauthorized(3);
    await rig.restartBridge();
    await till.untilLink('connected');
    expect(till.view().fill).toMatchObject({ owner: null, nozzleNo: 3 });

    pump.finish('8.00');
    await till.untilHeard({ event: 'finished', delivery: { id: preset.authorizationId, volume: 0 } });
    expect(till.view().deliveries[0]).toMatchObject({ origin: 'unauthorized', delivery: { nozzleNo: 3, volume: 800 } });
  });

  test('is found on the meter, once, if it flowed while nothing was watching', async () => {
    const rig = await station();
    await rig.till.readMeters();
    await rig.killBridge();
    rig.pump.leak(3, '42.10');
    await rig.restartBridge();
    const till = await connectTill(rig, { id: 'B' });
    await till.readMeters();
    expect(till.view().deliveries).toMatchObject([{ origin: 'unauthorized', delivery: { nozzleNo: 3, volume: 4210 } }]);
  });
});

describe.each([false, true])('a kill at any write (stored: %s)', stored => {
  test.each([1, 2, 3, 4, 5])('number %i leaves the fill in exactly one delivery', async nth => {
    const rig = await station();
    const { till, pump, journal } = rig;
    await till.readMeters();
    let restarted;
    journal.failAt(nth, { stored, onFault: () => (restarted = rig.restartBridge()) });
    const insist = action => eventually(() => till.untilLink('connected').then(action));

    const preset = fillUp();
    await insist(() => till.authorize('1-1', preset));
    pump.progress('12.00');
    await insist(() => expect(till.view().fill).toMatchObject({ volume: 1200 }));
    pump.finish('31.50');
    await insist(() => expect(till.finished()).not.toEqual([]));
    await insist(() => till.settle(preset.authorizationId));
    await insist(() => till.readMeters());

    expect(restarted).toBeDefined();
    for (const delivery of till.finished()) expect(delivery).toMatchObject({ id: preset.authorizationId, volume: 3150 });
    expect(till.view()).toMatchObject({ fill: null, deliveries: [] });
    expect([pump.state, pump.history.length]).toEqual(['idle', 1]);
  });
});
