import { pino } from 'pino';
import { SimulatedForecourt } from '@/dev/forecourt/SimulatedForecourt';
import { afterTest } from '@/test/bridge/linkRig';
import { startPts } from '@/test/bridge/ptsStandIn';
import { eventually } from '@/test/eventually';
import { JsonPtsDriver } from './jsonPts/JsonPtsDriver';

const jsonPts = quirks => async pumps => {
  const pts = await startPts(pumps);
  afterTest(pts.close);
  Object.assign(pts.firmware, quirks);
  return new JsonPtsDriver({ ...pts.access, pollMs: 5, timeoutMs: 20_000, log: pino({ enabled: false }) });
};

describe.each([
  ['the simulated pumps', pumps => pumps.driver()],
  ['jsonPTS', jsonPts({})],
  ['jsonPTS on the least helpful controller', jsonPts({ stopDisarms: false, showsArming: false, hasMemoryCard: false })],
])('the driver contract: %s', (_name, driverFor) => {
  const order = { pumpNo: 1, nozzleNo: 2, mode: 'fill', value: null, unitPrice: 1799, transactionNo: 7 };
  const first = { repeated: false };
  let driver, pump, announced;
  const untilStatus = status => eventually(() => expect(announced).toMatchObject(status));

  beforeEach(async () => {
    const pumps = new SimulatedForecourt({ pumpCount: 2, grades: ['Petrol', 'Diesel'] });
    pump = pumps.pump(1);
    driver = await driverFor(pumps);
    afterTest(() => driver.close());
    announced = null;
    await driver.open(pumpNo => pumpNo === 1 && (announced = driver.status(1)));
  });

  test('lists the nozzles', () => {
    expect(driver.nozzles()).toHaveLength(4);
    expect(driver.nozzles()[3]).toEqual({ pumpNo: 2, nozzleNo: 2, grade: 'Diesel', unitPrice: 1799 });
    expect(driver.status(1)).toEqual({ state: 'idle', liftedNozzleNo: null, transaction: null });
    expect(driver.status(3)).toEqual({ state: 'offline' });
  });

  test('announces a lifted nozzle', async () => {
    pump.lift(2);
    await untilStatus({ state: 'idle', liftedNozzleNo: 2 });
  });

  test('follows a fill, and holds its end until it is acknowledged', async () => {
    expect(await driver.arm(order, first)).toBe(7);
    pump.progress('12.00');
    await untilStatus({ state: 'flowing', transaction: { no: 7, volume: 1200 } });
    pump.finish('31.50');
    const transaction = { no: 7, nozzleNo: 2, volume: 3150, amount: 5667, unitPrice: 1799 };
    await untilStatus({ state: 'ended', transaction });
    await driver.acknowledge(1, 7);
    await driver.acknowledge(1, 7);
    expect(driver.status(1)).toEqual({ state: 'idle', liftedNozzleNo: null, transaction });
  });

  test.each([
    ['amount', 5000, { volume: 2779, amount: 5000 }],
    ['volume', 2001, { volume: 2001, amount: 3600 }],
  ])('stops on a preset %s, also when the whole fill falls between two looks', async (mode, value, figures) => {
    await driver.arm({ ...order, mode, value }, first);
    pump.finish();
    await untilStatus({ state: 'ended', transaction: figures });
  });

  test('a repeated order opens one transaction, however far the first has come', async () => {
    const repeat = () => expect(driver.arm(order, { repeated: true })).resolves.toBe(7);
    await repeat();
    await repeat();
    pump.finish('5.00');
    await repeat();
    await driver.acknowledge(1, 7);
    await repeat();
    expect([pump.state, pump.history.length]).toEqual(['idle', 1]);
  });

  test('refuses to arm a pump that is in use', async () => {
    await driver.arm(order, first);
    await expect(driver.arm({ ...order, transactionNo: 8 }, first)).rejects.toMatchObject({ code: 'pumpBusy' });
    expect(pump.order.transactionNo).toBe(7);
  });

  test('concluding disarms a pump that has not started', async () => {
    await driver.arm(order, first);
    expect(await driver.conclude(1, 7)).toBeNull();
    expect(pump.state).toBe('idle');
  });

  test('concluding gives the litres of a fill that had just started', async () => {
    await driver.arm(order, first);
    pump.progress('0.31');
    expect(await driver.conclude(1, 7)).toMatchObject({ no: 7, volume: 31 });
  });

  test("concluding leaves someone else's fill running", async () => {
    pump.startUnauthorized(1);
    await untilStatus({ state: 'flowing' });
    expect(await driver.conclude(1, 7)).toBeNull();
    expect(pump.state).toBe('flowing');
  });

  test.each(['its own', "someone else's"])('halting stops %s fill and keeps its figures', async whose => {
    await (whose === 'its own' ? driver.arm(order, first) : pump.startUnauthorized(2));
    pump.progress('4.20');
    await driver.halt(1);
    expect(driver.status(1)).toMatchObject({ state: expect.stringMatching(/ended|idle/), transaction: { volume: 420 } });
  });

  test('an offline pump proves nothing, and its fill is there when it is back', async () => {
    await driver.arm(order, first);
    pump.setOnline(false);
    await untilStatus({ state: 'offline' });
    await expect(driver.conclude(1, 7)).rejects.toMatchObject({ code: 'pumpOffline' });
    await expect(driver.halt(1)).rejects.toMatchObject({ code: 'pumpOffline' });
    expect(await driver.readMeter(order)).toBeNull();
    pump.finish('9.00');
    pump.setOnline(true);
    await untilStatus({ state: 'ended', transaction: { volume: 900 } });
  });

  test('a meter moves by what was delivered', async () => {
    const before = await driver.readMeter(order);
    await driver.arm(order, first);
    pump.finish('31.50');
    await driver.acknowledge(1, 7);
    expect((await driver.readMeter(order)) - before).toBe(3150);
  });

  test('a new price reaches the pumps, and leaves other grades and a running fill alone', async () => {
    await driver.arm(order, first);
    pump.start();
    await driver.setPrices([1, 2].map(pumpNo => ({ pumpNo, nozzleNo: 2, unitPrice: 1650 })));
    expect(driver.nozzles().map(({ unitPrice }) => unitPrice)).toEqual([1799, 1650, 1799, 1650]);
    pump.finish('10.00');
    await untilStatus({ transaction: { amount: 1799, unitPrice: 1799 } });
  });
});
