import { COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { eventually } from '@/test/eventually';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const count = (till, rows) => till.disk.db.get(`SELECT count(*) AS n FROM ${rows}`).n;
const stored = till => ['sale WHERE receipt_no IS NOT NULL', `outbox WHERE entity = 'sale'`, 'receipt'].map(rows => count(till, rows));
const setPrice = (productId, price) =>
  rig.server.query(`insert into price (station_id, product_id, price) values ('harbour-road', $1, $2)`, productId, price);

test('Confirm twice in one tick makes one sale and one authorization, and takes 20.00 once', async () => {
  const till = await rig.addTill({ scripted: true });
  const { id } = await till.cart.addFuel('2-1', { mode: 'amount', value: 2000 });
  await Promise.all([till.payCash(), till.payCash()]);
  await expect(till.payment.pay(id, 2000, { method: 'cash', given: 2000 })).rejects.toThrow('alreadyPaid');

  expect(till.controller.authorizations).toHaveLength(1);
  expect(till.saleBook.open).toMatchObject([{ state: 'awaitingFuel', payments: [{ method: 'cash', amount: 2000 }] }]);
});

test('whichever write of Confirm fails, the sale, its outbox item and its receipt exist together or not at all', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.attach(CUSTOMERS.basic.cardCode);
  await till.addGoods('Jump leads');
  let sale = null;
  let failures = 0;
  while (!sale) {
    let writes = 0;
    till.disk.beforeStatement = sql => {
      if (/^\s*(BEGIN|INSERT|REPLACE|UPDATE|COMMIT)/.test(sql) && writes++ === failures) throw new Error('database or disk is full');
    };
    sale = await till.payCash().catch(error => {
      failures += 1;
      expect([error.name, ...stored(till), till.cart.store.getState().sale.payments]).toEqual(['StorageFailure', 0, 0, 0, []]);
      return null;
    });
    till.disk.beforeStatement = () => {};
  }
  expect(failures).toBeGreaterThan(5);
  expect([...stored(till), sale.receiptNumber.counter]).toEqual([1, 1, 1, 1]);
});

test('a catalogue write, a Confirm and a finished fill that start together are all stored', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.prepay({ pump: 2, amount: '20.00' });
  await till.addGoods('Coffee');
  const station = { ...till.stationCache.requireStation(), name: 'Renamed' };
  till.internet.set(false);

  const failing = till.db.write(tx => tx.run('INSERT INTO nowhere VALUES (1)')).catch(() => null);
  await Promise.all([till.db.write(tx => till.stationCache.remember(tx, { station })), till.payCash(), till.controller.finish(2), failing]);
  await till.untilPump(2, 'paid');
  await till.restart();
  expect([till.stationCache.requireStation().name, ...stored(till).slice(0, 2)]).toEqual(['Renamed', 2, 2]);
});

test('31.50 L at 1.650 is 51.98 on the till and on the server', async () => {
  await setPrice('unleaded-95', 1650);
  const till = await rig.addTill({ scripted: true });
  const { id } = await till.fillUp({ pump: 1 });
  till.controller.finish(1, '31.50');
  await till.untilPump(1, 'toPay');
  till.cart.openFill(id);
  expect((await till.payCash()).total).toBe(5198);
  await till.sync.syncNow();
  expect(await rig.server.query('select total from sale')).toEqual([{ total: 5198 }]);
});

test('no money is taken while the link is down or the pump is in use', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.fillUp({ pump: 2 });
  await expect(till.prepay({ pump: 2, amount: '20.00' })).rejects.toThrow('pumpBusy');
  till.controller.setLink('unreachable');
  await expect(till.prepay({ pump: 3, amount: '20.00' })).rejects.toThrow('unreachable');
  expect(till.cart.store.getState().sale.payments).toEqual([]);
});

test('a price that changes between the quote and Confirm takes nothing and shows the new total', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.cart.addFuel('2-1', { mode: 'volume', value: 1000 });
  await setPrice('unleaded-95', 1899);
  await till.sync.syncNow();
  await expect(till.payCash()).rejects.toThrow('totalChanged');
  expect(till.cart.store.getState().sale).toMatchObject({ total: 1899, payments: [] });
});

test('an approved card is recorded after a restart, even though its pump has been taken', async () => {
  const [till, other] = [await rig.addTill(), await rig.addTill()];
  const { id } = await till.cart.addFuel('2-1', { mode: 'amount', value: 2000 });
  await till.payment.pay(id, 2000, { method: 'card', amount: 2000 });
  await till.restart();
  await till.untilConnected();
  await other.fillUp({ pump: 2 });

  await till.payment.approveCard(id, '123456');
  await till.stalledFills.move(id, '3-1');
  await rig.pumps.pump(3).deliver();
  expect((await till.untilPump(3, 'paid')).sale).toMatchObject({ total: 2000, payMethod: 'card', approvalCode: '123456' });
});

test('a declined card frees the coupon that it held', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.addGoods('Jump leads');
  const { id, total } = await till.addCoupon(COUPONS.singleUse);
  await till.payment.pay(id, total, { method: 'card', amount: total });

  const other = await rig.addTill({ scripted: true });
  await other.addGoods('Jump leads');
  await other.addCoupon(COUPONS.singleUse);
  await expect(other.payCash()).rejects.toMatchObject({ code: 'api:couponUsed' });
  await till.payment.declineCard(id);
  expect((await eventually(() => other.payCash())).total).toBe(1700);
});

test('an over-run can be paid although its coupon has since been used elsewhere', async () => {
  const till = await rig.addTill({ scripted: true });
  till.internet.set(false);
  await till.cart.addFuel('2-1', { mode: 'volume', value: 1000 });
  await till.addCoupon(COUPONS.singleUse);
  const { id } = await till.payCash();
  await rig.server.query('update coupon set used_at = now() where code = $1', COUPONS.singleUse);
  till.internet.set(true);
  await till.sync.syncNow();

  till.controller.finish(2, '10.50');
  await till.untilPump(2, 'toPay');
  till.cart.openFill(id);
  expect(await till.payCash()).toMatchObject({ settlement: 'paid', total: 1589 });
});
