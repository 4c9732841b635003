import { randomUUID } from 'node:crypto';
import { GRADES } from '@/dev/sample/codes';
import { openForecourt, refusal } from '@/test/bridge/linkRig';
import { eventually } from '@/test/eventually';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const addressOf = ({ port }) => ({ host: '127.0.0.1', port, tls: false });
const fuelAt = (till, id) => till.stationCache.store.getState().nozzles.find(nozzle => nozzle.id === id)?.productId;

test('a key typed on one till while offline reaches the others, and is in no database of a till', async () => {
  const [first, second] = [await rig.addTill({ as: 'supervisor' }), await rig.addTill()];
  const replacement = await openForecourt();
  first.internet.set(false);
  await first.controllerSetup.saveConnection({ ...addressOf(replacement), key: replacement.key });
  await first.restart('supervisor');
  await first.untilConnected();

  first.internet.set(true);
  await first.sync.syncNow();
  await eventually(() => expect(first.stationKey.store.getState().typedBy).toBeNull());
  await second.sync.syncNow();
  await second.untilConnected();

  for (const till of [first, second]) {
    expect(Object.keys(till.controller.store.getState().pumps)).toEqual(['1', '2']);
    const { db } = till.disk;
    const rows = db.all("SELECT name FROM sqlite_master WHERE type = 'table'").map(({ name }) => db.all(`SELECT * FROM "${name}"`));
    expect(JSON.stringify([rows, till.logged])).not.toContain(replacement.key);
  }
});

test('a key that the bridge refuses is not saved, and testing leaves the link up', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  const dropped = jest.fn();
  till.bridgeLink.store.subscribe(dropped);
  const address = addressOf(rig.forecourt);
  await expect(till.controllerSetup.saveConnection({ ...address, key: randomUUID() })).rejects.toMatchObject(refusal('wrongKey'));
  expect(await till.controllerSetup.test({ ...address, key: null })).toEqual({ failure: null, pumps: 8, online: 8 });
  expect(dropped).not.toHaveBeenCalled();
});

test('discovery finds a bridge, and not another server', async () => {
  const { controllerSetup } = await rig.addTill({ as: 'supervisor' });
  expect(await controllerSetup.discover(rig.forecourt.port)).toEqual([addressOf(rig.forecourt)]);
  expect(await controllerSetup.discover(Number(new URL(rig.server.url).port))).toEqual([]);
});

test('a nozzle is remapped for every till, by a supervisor, and only when it is known to be free', async () => {
  const [supervisor, cashier] = [await rig.addTill({ as: 'supervisor' }), await rig.addTill()];
  const diesel = GRADES.diesel.id;
  await expect(cashier.controllerSetup.saveMapping({ '1-2': diesel })).rejects.toMatchObject({ name: 'Refusal' });
  await cashier.fillUp({ pump: 1 });
  await eventually(() => expect(supervisor.controller.store.getState().pumps[1].fill).not.toBeNull());
  await expect(supervisor.controllerSetup.saveMapping({ '1-1': diesel })).rejects.toMatchObject(refusal('nozzleBusy'));

  await supervisor.controllerSetup.saveMapping({ '1-2': diesel, '2-1': null });
  await supervisor.sync.syncNow();
  await cashier.sync.syncNow();
  expect(['1-1', '1-2', '2-1'].map(id => fuelAt(cashier, id))).toEqual([GRADES.unleaded95.id, diesel, undefined]);
  await eventually(() => expect(rig.pumps.pump(1).nozzles.map(({ unitPrice }) => unitPrice)).toEqual([1799, 1759, 1759]));

  rig.forecourt.link.cut();
  await eventually(() => expect(supervisor.controller.store.getState().link).toBe('unreachable'));
  await expect(supervisor.controllerSetup.saveMapping({ '3-1': diesel })).rejects.toMatchObject(refusal('remapNeedsLink'));
});

test("what an offline till saves does not undo another till's remapping", async () => {
  const [till, offline] = [await rig.addTill({ as: 'supervisor' }), await rig.addTill({ as: 'supervisor' })];
  offline.internet.set(false);
  await till.controllerSetup.saveMapping({ '1-1': GRADES.diesel.id });
  await till.sync.syncNow();
  await offline.controllerSetup.saveConnection({ ...addressOf(rig.forecourt), key: null });
  await offline.controllerSetup.saveMapping({ '1-2': null });

  offline.internet.set(true);
  await offline.sync.syncNow();
  expect([fuelAt(offline, '1-1'), fuelAt(offline, '1-2')]).toEqual([GRADES.diesel.id, undefined]);
});
