import { eventually } from '@/test/eventually';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const daysAgo = days => new Date(Date.now() - days * 86_400_000).toISOString();

test("a sale goes 30 days after it synced by the server's clock, unless its shift is still open", async () => {
  const till = await rig.addTill({ scripted: true, as: 'supervisor' });
  const [old, recent] = [await till.sellGoods('Coffee'), await till.sellGoods('Coffee')];
  await till.shiftReports.closeShift(10_500);
  await till.shifts.open(10_000);
  const inOpenShift = await till.sellGoods('Coffee');
  await till.sync.syncNow();
  for (const [{ id }, days] of [
    [old, 31],
    [recent, 29],
    [inOpenShift, 31],
  ]) {
    till.disk.db.run('UPDATE outbox SET synced_at = ? WHERE subject_id = ?', [daysAgo(days), id]);
  }

  till.clock.jumpTo(daysAgo(-400));
  await till.restart();
  const kept = column => till.disk.db.all(`SELECT ${column} ORDER BY rowid`).map(({ id }) => id);
  await eventually(() => expect(kept('id FROM sale')).toEqual([recent.id, inOpenShift.id]));
  expect(kept(`subject_id AS id FROM receipt WHERE kind = 'sale'`)).toEqual([recent.id, inOpenShift.id]);
  expect((await till.sellGoods('Coffee')).receiptNumber.counter).toBe(4);
});
