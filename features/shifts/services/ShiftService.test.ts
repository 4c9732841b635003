import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const closing = { closedBy: { id: 'supervisor', name: 'Sample Supervisor' }, countedCash: 9900, expectedCash: 10_000 };

test('a double tap opens one shift, which is still open after a restart', async () => {
  const till = await rig.addTill({ float: null });
  const [first, second] = await Promise.allSettled([till.shifts.open(10_000), till.shifts.open(10_000)]);
  expect(second.reason.code).toBe('shifts:refusal.alreadyOpen');

  await till.restart();
  await till.sync.syncNow();
  expect(till.shifts.requireOpen()).toEqual(first.value);
  expect(await rig.server.query('select id from shift')).toEqual([{ id: first.value.id }]);
});

test('a bad float, a locked till or a failed write opens nothing', async () => {
  const till = await rig.addTill({ float: null });
  for (const float of [-1, 0.5, NaN]) await expect(till.shifts.open(float)).rejects.toMatchObject({ code: 'shifts:refusal.badFloat' });
  till.disk.beforeStatement = sql => {
    if (sql.includes('INTO outbox')) throw new Error('database or disk is full');
  };
  await expect(till.shifts.open(0)).rejects.toMatchObject({ name: 'StorageFailure' });
  till.operators.lock();
  await expect(till.shifts.open(0)).rejects.toMatchObject({ code: 'sign-in:refusal.locked' });

  expect(() => till.shifts.requireOpen()).toThrow('noShift');
  expect(till.disk.db.all('SELECT id FROM shift UNION ALL SELECT id FROM outbox')).toEqual([]);
});

test('past shifts keep their order when the clock goes back, and reach the server closed', async () => {
  const till = await rig.addTill();
  const first = await till.db.write(tx => till.shifts.close(tx, closing));
  till.clock.jumpTo('2020-01-01T00:00:00Z');
  await till.shifts.open(10_000);
  const second = await till.db.write(tx => till.shifts.close(tx, closing));

  expect(await till.db.read(reader => till.shifts.past(reader, 10))).toEqual([second, first]);
  await till.sync.syncNow();
  expect(await rig.server.query('select state from shift')).toEqual([{ state: 'closed' }, { state: 'closed' }]);
});
