import { actorOf } from '@pumpside/domain/staff';
import { goodsId } from '@/dev/sample/goods';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const keysOf = till => till.db.read(async () => till.quickKeys.store.getState().products.map(({ name }) => name));

test('keys stand still for a shift, and a best seller then takes a key without moving the others', async () => {
  const till = await rig.addTill({ scripted: true });
  const first = await keysOf(till);
  expect(first).toHaveLength(8);
  expect(first).not.toContain('Car wash');

  await till.sellGoods('Car wash');
  await till.sellGoods('Car wash', first[5]);
  await till.restart();
  expect(await keysOf(till)).toEqual(first);

  await till.db.write(tx => till.shifts.close(tx, { closedBy: actorOf(till.operators.require()), countedCash: 0, expectedCash: 0 }));
  await till.shifts.open(0);
  expect(await keysOf(till)).toEqual(first.with(7, 'Car wash'));
});

test('a product taken off sale gives up its key, and the others keep theirs', async () => {
  const till = await rig.addTill({ scripted: true });
  const first = await keysOf(till);
  await till.sellGoods('Car wash');

  await rig.server.query('update station_product set active = false where product_id = $1', goodsId(first[2]));
  await till.sync.syncNow();
  expect(await keysOf(till)).toEqual(first.with(2, 'Car wash'));
});
