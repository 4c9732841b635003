import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { SimulatedForecourt } from '@/dev/forecourt/SimulatedForecourt';
import { newCertificate } from '@/test/bridge/certificate';
import { afterTest, connectTill, fillUp, refusal } from '@/test/bridge/linkRig';
import { startPts } from '@/test/bridge/ptsStandIn';
import { memoryJournal } from '@/test/doubles/memoryJournal';
import { eventually } from '@/test/eventually';
import { startBridge } from '../../startBridge';
import { JsonPtsDriver } from './JsonPtsDriver';

async function controller({ pumpCount = 1, ...options } = {}) {
  const pumps = new SimulatedForecourt({ pumpCount, grades: ['Petrol', 'Diesel'] });
  const pts = await startPts(pumps, options);
  afterTest(pts.close);

  async function connect(access = {}) {
    const key = randomUUID();
    const driver = new JsonPtsDriver({ ...pts.access, ...access, pollMs: 5, timeoutMs: 20_000, log: pino({ enabled: false }) });
    const bridge = await startBridge({ driver, journal: memoryJournal(), key, host: '127.0.0.1', port: 0 });
    afterTest(bridge.close);
    return connectTill({ port: bridge.port, key });
  }
  return { pumps, pump: pumps.pump(1), pts, connect };
}

async function station(options) {
  const rig = await controller(options);
  const till = await rig.connect();
  await till.readMeters();
  return { ...rig, till };
}

const withdraw = (till, { authorizationId }) => till.withdraw('1-1', authorizationId, { timedOut: false });

describe('connecting', () => {
  test.each(['digest', 'basic'])('logs in by %s, and does not start with a wrong password', async auth => {
    const { connect } = await controller({ auth });
    await expect(connect({ password: 'wrong' })).rejects.toThrow('refused the user, the password');
    expect((await connect()).view().online).toBe(true);
  });

  test('follows a new Digest nonce', async () => {
    const { till, pts, pump } = await station();
    pts.nonce = randomUUID();
    await till.authorize('1-1', fillUp());
    expect(pump.state).toBe('armed');
  });

  test('trusts the pinned certificate, and sends nothing to any other', async () => {
    const [real, other] = [await newCertificate(), await newCertificate()];
    const { connect, pts } = await controller({ tls: real, auth: 'basic' });
    await expect(connect({ fingerprint: other.fingerprint })).rejects.toThrow('not the pinned one');
    await expect(connect()).rejects.toThrow('not the pinned one');
    expect(pts.visits).toBe(0);
    expect((await connect({ fingerprint: real.fingerprint })).view().online).toBe(true);
  });

  test('does not start on gallons', async () => {
    const { connect, pts } = await controller();
    pts.firmware.units = 'G';
    await expect(connect()).rejects.toThrow('gallons');
  });

  test('sells nothing through a controller that comes back set to gallons', async () => {
    const { till, pts } = await station();
    pts.reachable = false;
    await eventually(() => expect(till.view().online).toBe(false));
    Object.assign(pts, { reachable: true }).firmware.units = 'G';
    await eventually(async () => expect(await till.bridgeLink.request({ name: 'readNozzles' })).toEqual([]));
    await expect(till.authorize('1-1', fillUp())).rejects.toMatchObject(refusal('pumpOffline'));
  });

  test('starts before the controller does', async () => {
    const { connect, pts } = await controller();
    pts.reachable = false;
    const till = await connect();
    await expect(till.stopAll()).rejects.toMatchObject(refusal('unreachable'));
    pts.reachable = true;
    await eventually(() => expect(till.view().online).toBe(true));
  });
});

describe('a lost packet', () => {
  test.each(['request', 'reply'])('arms the pump once when the %s of an authorization is lost', async lost => {
    const { till, pts, pump } = await station();
    pts.lose(lost, 'PumpAuthorize');
    await till.authorize('1-1', fillUp());
    expect(pump.state).toBe('armed');
    expect(pts.requests.flat().filter(type => type === 'PumpAuthorize')).toHaveLength(1);
  });

  test('does not arm again when the whole fill has come and gone behind a lost reply', async () => {
    const { till, pts, pump } = await station();
    const preset = fillUp();
    pts.lose('reply', 'PumpAuthorize', () => {
      pump.finish('1.20');
      pump.acknowledge();
    });
    await till.authorize('1-1', preset);
    await till.untilHeard({ event: 'finished', delivery: { id: preset.authorizationId, volume: 120 } });
    expect(pump.state).toBe('idle');
  });

  test.each(['request', 'reply'])('records one delivery when the %s of its closing is lost', async lost => {
    const { till, pts, pump } = await station();
    await till.authorize('1-1', fillUp());
    pts.lose(lost, 'PumpCloseTransaction');
    pump.finish('31.50');
    await till.untilHeard({ event: 'finished' });
    await till.authorize('1-1', fillUp());
    expect(till.view().deliveries).toMatchObject([{ delivery: { volume: 3150 } }]);
  });
});

describe('error codes', () => {
  test('each refusal of an authorization has its reason, and leaves the pump free', async () => {
    const { till, pts } = await station();
    const reasons = { pumpRefused: [1, 6, 8], unknownNozzle: [20, 33, 52], pumpBusy: [39, 40, 42, 78], tankLow: [65] };
    for (const [reason, codes] of Object.entries(reasons))
      for (const code of codes) {
        pts.firmware.refusals.PumpAuthorize = [code];
        await expect(till.authorize('1-1', fillUp())).rejects.toMatchObject({ ...refusal(reason), details: { code } });
        expect(till.view().fill).toBeNull();
      }
  });

  test.each([
    ['another request is running', [41, 41]],
    ['the transaction number exists', [28]],
  ])('an authorization goes through although %s', async (_why, codes) => {
    const { till, pts, pump } = await station();
    const [unused, preset] = [fillUp(), fillUp()];
    await till.authorize('1-1', unused);
    await withdraw(till, unused);
    pts.firmware.refusals.PumpAuthorize = codes;
    await till.authorize('1-1', preset);
    pump.finish('3.00');
    await till.untilHeard({ event: 'finished', delivery: { id: preset.authorizationId, volume: 300 } });
  });
});

describe('what the specification leaves open', () => {
  test('a pump that cannot be disarmed is never said to have delivered nothing', async () => {
    const { till, pts, pump } = await station();
    Object.assign(pts.firmware, { stopDisarms: false, emergencyStopDisarms: false, showsArming: false });
    const preset = fillUp();
    await till.authorize('1-1', preset);
    expect(await withdraw(till, preset)).toEqual({ outcome: 'unknown' });
    pump.finish('6.00');
    await till.untilHeard({ event: 'finished', delivery: { id: preset.authorizationId, volume: 600 } });
  });

  test('a zero fill that ends a transaction is a delivery of nothing', async () => {
    const { till, pump } = await station();
    await till.authorize('1-1', fillUp());
    pump.finish('0');
    await till.untilHeard({ event: 'finished', volume: 0 });
    await eventually(() => expect(pump.state).toBe('idle'));
  });

  test('a zero fill or an expiry that leaves no trace can be withdrawn', async () => {
    const { till, pump } = await station();
    const preset = fillUp();
    await till.authorize('1-1', preset);
    pump.forget();
    expect(await withdraw(till, preset)).toEqual({ outcome: 'nothingFlowed' });
  });

  test('numbers wrap at 65535, and an old transaction of the same number is not taken for a new one', async () => {
    const { connect, pump } = await controller();
    for (const transactionNo of [1, 65_535]) {
      pump.arm({ pumpNo: 1, nozzleNo: 1, mode: 'fill', value: null, unitPrice: 1799, transactionNo });
      pump.finish('50.00');
      pump.acknowledge();
    }
    const till = await connect();
    const preset = fillUp();
    await till.authorize('1-1', preset);
    expect(pump.order.transactionNo).toBe(1);
    expect(await withdraw(till, preset)).toEqual({ outcome: 'nothingFlowed' });
    expect(till.view().deliveries).toEqual([]);
  });

  test('a power cut in mid-fill is settled on the totals', async () => {
    const { till, pts, pump } = await station();
    await till.authorize('1-1', fillUp());
    pump.progress('12.00');
    await till.untilHeard({ event: 'progress' });
    pts.reachable = false;
    await till.untilHeard({ event: 'error', reason: 'pumpFault' });
    pump.progress('31.50');
    pump.forget();
    pts.reachable = true;
    await till.untilHeard({ event: 'finished', volume: 3150, amount: 5667 });
  });
});

test.each([true, false])(
  'a fill that was closed and followed by another, all unseen, keeps its own litres (card: %s)',
  async hasMemoryCard => {
    const { till, pts, pump } = await station();
    pts.firmware.hasMemoryCard = hasMemoryCard;
    await till.authorize('1-1', fillUp());
    pump.finish('31.50');
    pump.acknowledge();
    pump.startUnauthorized(1);
    pump.finish('8.00');
    await till.untilHeard({ event: 'finished', volume: 3150 });
    await till.readMeters();
    expect(till.view().deliveries).toMatchObject([{ origin: 'unauthorized', delivery: { volume: 800 } }, { origin: 'fillUp' }]);
  }
);

test('a price change zeroes no grade', async () => {
  const { till, pts, pump } = await station();
  const grades = [{ price: 1650, priceChanges: [], nozzles: [{ pumpNo: 1, nozzleNo: 2 }] }];
  await till.bridgeLink.request({ name: 'setPrices', list: { asOf: '2027-01-15T12:00:00.000Z', grades } });
  expect([...pump.nozzles.map(({ unitPrice }) => unitPrice), pts.firmware.spareGradePrice]).toEqual([1799, 1650, 0.899]);
});

test('32 pumps are stopped in two requests', async () => {
  const { till, pts, pumps } = await station({ pumpCount: 32 });
  await Promise.all(pumps.all.map(({ pumpNo }) => till.authorize(`${pumpNo}-1`, fillUp())));
  for (const pump of pumps.all) pump.progress('2.00');
  await till.stopAll();
  expect(till.finished()).toHaveLength(32);
  expect(pts.requests.filter(types => types.includes('PumpStop'))).toHaveLength(2);
});
