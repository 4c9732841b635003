import { decimalText } from '@pumpside/domain/decimal';
import { ACCOUNTS, COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { goOffline } from '@/test/rig/mishaps';
import { useDailyLitres } from '@/test/rig/sampleChanges';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const { courier, client, fleet } = ACCOUNTS;

async function orderFor(till, account, { pump = 1, nozzle = 3, requested = null } = {}) {
  await till.attach(CUSTOMERS[account.owner].cardCode);
  return { allowance: await till.guard.allowance(account.id), nozzleId: `${pump}-${nozzle}`, requested };
}
const preview = async (till, ...order) => till.dispense.preview(await orderFor(till, ...order));
const authorize = async (till, account, choices?) =>
  till.dispense.authorize(await orderFor(till, account, choices), { plate: account.plates[0] ?? null, odometer: 48_200 });

test('the account is charged for what flowed, with no step after the authorization and the till locked', async () => {
  await useDailyLitres(rig.server, courier, 30);
  const till = await rig.addTill();
  await authorize(till, courier, { requested: 4000 });
  expect(rig.pumps.pump(1).order).toMatchObject({ mode: 'volume', value: 2000 });

  till.operators.lock();
  await rig.pumps.pump(1).deliver('18.40');
  await till.untilPump(1, 'paid');
  await till.sync.syncNow();
  expect(await rig.server.query('select amount, volume, plate, odometer from account_entry where sale_id is not null')).toEqual([
    { amount: -3237, volume: 1840, plate: 'VAN-207', odometer: 48_200 },
  ]);
});

test('a fill that is running at another station counts against the daily limit, and 0 L is never sent', async () => {
  const [till, elsewhere] = [await rig.addTill(), await (await rig.addStation()).addTill()];
  const stale = await orderFor(till, courier);
  await authorize(elsewhere, courier);

  await expect(till.dispense.authorize(stale, { plate: 'VAN-207', odometer: null })).rejects.toMatchObject({
    code: 'api:dailyLimitReached',
  });
  expect(await preview(till, courier)).toEqual({ volume: 0, setBy: 'dailyRemaining', total: 0 });
  await expect(authorize(till, courier)).rejects.toThrow('dailyLimitReached');
  expect(rig.pumps.pump(1).state).toBe('idle');
});

test("the money available sets the preset at the customer's own price, and credit counts only online", async () => {
  await rig.server.query(`update customer set tier = 'gold' where id = $1`, CUSTOMERS.client.id);
  await rig.server.query('update account set credit_limit = 10000 where id = $1', client.id);
  const till = await rig.addTill();
  expect(await preview(till, client)).toEqual({ volume: 12_054, setBy: 'affordable', total: 19_998 });
  await goOffline(till);
  expect(await preview(till, client)).toEqual({ volume: 6027, setBy: 'affordable', total: 9998 });
});

test('fills at two stations together never cost more than the account has, however the pumps round', async () => {
  const sister = await rig.addStation();
  const [till, elsewhere] = [await rig.addTill({ scripted: true }), await sister.addTill({ scripted: true })];
  const sales = [await authorize(till, client, { requested: 2000 }), await authorize(elsewhere, client)];
  for (const [index, each] of [till, elsewhere].entries()) {
    const { lines, total } = sales[index];
    each.controller.finish(1, decimalText(lines[0].quantity, 2), { amount: decimalText(total + 2, 2) });
    await each.untilPump(1, 'paid');
    await each.sync.syncNow();
  }
  expect(await rig.server.query('select balance from account where id = $1', client.id)).toEqual([{ balance: 0 }]);
});

test('a fill holds what it would cost if it stopped too early for its coupon', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.addGoods(...Array(4).fill('Breakdown kit'));
  const { lines } = await till.addCoupon(COUPONS.belowMinimum);
  await till.cart.change({ type: 'lineRemoved', lineId: lines[0].id });
  expect((await authorize(till, fleet, { requested: 9000 })).total).toBe(14_331);
  expect(await rig.server.query('select amount from hold')).toEqual([{ amount: 15_833 }]);
});

test('another product, or a vehicle that the account does not list, is refused', async () => {
  const till = await rig.addTill();
  await expect(authorize(till, courier, { nozzle: 1 })).rejects.toThrow('productNotAllowed');
  await expect(authorize(till, { ...fleet, plates: ['VAN-207'] })).rejects.toThrow('plateNeeded');
  expect(rig.pumps.pump(1).state).toBe('idle');
});

test("the daily limit starts again at midnight in the account's time zone", async () => {
  await rig.server.query(`update account set time_zone = 'America/Chicago' where id = $1`, courier.id);
  const till = await rig.addTill();
  await goOffline(till);
  till.clock.jumpTo('2040-01-15T10:00:00-06:00');
  await authorize(till, courier, { requested: 3000 });
  await rig.pumps.pump(1).deliver();
  await till.untilPump(1, 'paid');

  till.clock.jumpTo('2040-01-15T23:30:00-06:00');
  expect((await preview(till, courier)).volume).toBe(2000);
  till.clock.jumpTo('2040-01-16T00:00:00-06:00');
  expect((await preview(till, courier)).volume).toBe(5000);
});

test('a fill-up that is paid after midnight is held to the limit of the day that it was authorized on', async () => {
  await rig.server.query(`update account set time_zone = 'America/Chicago' where id = $1`, courier.id);
  const till = await rig.addTill({ scripted: true });
  await goOffline(till);
  till.clock.jumpTo('2040-01-15T23:58:00-06:00');
  await authorize(till, courier, { requested: 3000 });
  till.controller.finish(1);
  const { id } = await till.fillUp({ pump: 2, nozzle: 3 });
  till.controller.finish(2, '40.00');
  await till.untilPump(2, 'toPay');

  till.clock.jumpTo('2040-01-16T00:02:00-06:00');
  till.cart.openFill(id);
  await till.attach(CUSTOMERS.courier.cardCode);
  expect(await till.payment.accountOffers(id)).toMatchObject([{ payable: 3518, limit: 'dailyLimitReached' }]);
  const tender = { method: 'account', accountId: courier.id, amount: 7036, vehicle: { plate: 'VAN-207', odometer: null } };
  await expect(till.payment.pay(id, 7036, tender)).rejects.toThrow('dailyLimitReached');
});
