import { LOGINS } from '@/dev/logins';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const refusal = (name: string, details = {}) => ({ code: `sign-in:refusal.${name}`, details });

async function guess(till, employeeId: string, times: number) {
  for (let tries = 0; tries < times; tries++)
    await expect(till.operators.unlock(employeeId, '0000')).rejects.toMatchObject(refusal('wrongPin'));
}

test('roles nest, and a locked till has no operator to act', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  expect(till.operators.require().id).toBe('supervisor');
  expect(() => till.operators.require('admin')).toThrow('adminNeeded');

  till.internet.set(false);
  await till.restart(null);
  expect(till.operators.store.getState()).toMatchObject({ locked: true, operator: { id: 'supervisor' } });
  expect(() => till.operators.require()).toThrow('locked');
  await till.actAs('cashier');
  expect(() => till.operators.require('supervisor')).toThrow('supervisorNeeded');
});

test('the delay after five wrong PINs doubles up to 15 minutes, and a right PIN ends it', async () => {
  const till = await rig.addTill({ scripted: true });
  await guess(till, 'supervisor', 4);
  for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
    await guess(till, 'supervisor', 1);
    await expect(till.actAs('supervisor')).rejects.toMatchObject(refusal('pinDelayed', { wait: seconds * 1000 }));
    till.clock.advance(seconds * 1000);
  }
  await till.actAs('supervisor');
  await guess(till, 'supervisor', 4);
  expect(till.pinGuard.waitFor('supervisor')).toBe(0);
});

test.each(['2099-01-01T00:00:00Z', '2001-01-01T00:00:00Z'])(
  'a restart with the clock at %s neither skips nor stretches the delay',
  async time => {
    const till = await rig.addTill({ scripted: true });
    await guess(till, 'cashier', 5);
    till.clock.jumpTo(time);
    await till.restart(null);
    await expect(till.actAs('cashier')).rejects.toMatchObject(refusal('pinDelayed', { wait: 30_000 }));

    till.clock.advance(30_000);
    await till.sync.syncNow();
    await till.restart('cashier');
    expect(till.operators.require().id).toBe('cashier');
  }
);

test("a cashier's own PIN does not wipe out their guesses at a supervisor's", async () => {
  const till = await rig.addTill();
  await guess(till, 'supervisor', 4);
  await till.actAs('cashier');
  const work = till.operators.withRole('supervisor', jest.fn());
  await expect(till.operators.approve('supervisor', '0000')).rejects.toMatchObject(refusal('wrongPin'));
  await expect(till.operators.approve('supervisor', LOGINS.supervisor.pin)).rejects.toMatchObject(refusal('pinDelayed'));

  till.operators.lock();
  await expect(work).rejects.toMatchObject(refusal('supervisorNeeded'));
});

test('an approval covers one piece of work', async () => {
  const till = await rig.addTill();
  const work = till.operators.withRole('supervisor', async () => [till.operators.require().id, till.operators.require('supervisor').id]);
  await expect(till.operators.approve('cashier', LOGINS.cashier.pin)).rejects.toMatchObject(refusal('supervisorNeeded'));
  await till.operators.approve('supervisor', LOGINS.supervisor.pin);

  expect(await work).toEqual(['cashier', 'supervisor']);
  expect(() => till.operators.require('supervisor')).toThrow('supervisorNeeded');
});

test('a demotion and a deactivation take effect at the next contact, and the queue still drains', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  await rig.server.query(`update employee set role = 'cashier' where id = 'supervisor'`);
  await till.sync.syncNow();
  expect(() => till.operators.require('supervisor')).toThrow('supervisorNeeded');

  till.internet.set(false);
  await till.sellGoods('Car wash');
  await rig.server.query(`update employee set active = false where id = 'supervisor'`);
  till.internet.set(true);
  await till.sync.syncNow();
  expect(till.operators.store.getState()).toEqual({ operator: null, locked: true });
  await expect(till.actAs('supervisor')).rejects.toMatchObject(refusal('deactivated'));
  expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 });
});
