import { outstanding } from '@pumpside/domain/sale/balance';
import { ACCOUNTS, COUPONS, CUSTOMERS, GRADES } from '@/dev/sample/codes';
import { goOffline, goOnline, lose } from '@/test/rig/mishaps';
import { useRig } from '@/test/rig/useRig';
import { setFuelPrice } from '@/test/rig/sampleChanges';

const rig = useRig();
const { saver, silver, client } = CUSTOMERS;

const redeemAll = till => till.cart.change({ type: 'pointsRequested', points: 1_000_000 });

/** As the till and the server have it. */
async function pointsOf(till, { id }) {
  await till.sync.syncNow();
  const [row] = await rig.server.query('select points_balance from customer where id = $1', id);
  return [(await till.lookups.cached(id)).customer.pointsBalance, row.points_balance];
}

test('an unused prepay gives points back as points', async () => {
  await setFuelPrice(rig.server, GRADES.unleaded95, 2000);
  const till = await rig.addTill();
  await till.attach(saver.cardCode);
  await redeemAll(till);
  expect(await till.prepay({ pump: 1, amount: '40.00' })).toMatchObject({ pointsRedeemed: 2000, total: 2000 });
  await rig.pumps.pump(1).deliver('5.00');

  const { sale } = await till.untilPump(1, 'refund');
  expect(sale).toMatchObject({ pointsRedeemed: 500, refunds: [{ method: 'cash', amount: 1500 }] });
  await till.payment.giveRefund(sale.id, sale.refunds[0].id);
  expect(await pointsOf(till, saver)).toEqual([9500, 9500]);
});

test('a void gives back the points redeemed and takes those earned', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  await till.attach(saver.cardCode);
  await redeemAll(till);
  const sale = await till.sellGoods('Breakdown kit');
  expect(await pointsOf(till, saver)).toEqual([8002, 8002]);
  await till.corrections.voidSale(sale.id, { reason: 'Rung up wrongly' });
  expect(await pointsOf(till, saver)).toEqual([10_000, 10_000]);
});

test('voiding an account sale twice reverses it once', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  await till.attach(client.cardCode);
  const sale = await till.addGoods('Breakdown kit');
  await till.payment.pay(sale.id, 4000, {
    method: 'account',
    accountId: ACCOUNTS.client.id,
    amount: 4000,
    vehicle: { plate: null, odometer: null },
  });
  await Promise.allSettled([1, 2].map(() => till.corrections.voidSale(sale.id, { reason: 'Rung up wrongly' })));
  await till.sync.syncNow();

  const ledger = await rig.server.query(
    'select balance_after from account_entry where account_id = $1 order by revision',
    ACCOUNTS.client.id
  );
  expect(ledger.map(entry => entry.balance_after)).toEqual([10_000, 6000, 10_000]);
  expect((await till.lookups.cached(client.id)).accounts[0].balance).toBe(10_000);
});

test('points redeemed offline are gone for the next sale, also after a restart and a stale pull', async () => {
  const till = await rig.addTill();
  const redeemedOnNextSale = async () => {
    await goOffline(till);
    await till.attach(silver.cardCode);
    await redeemAll(till);
    return (await till.sellGoods('Jump leads')).pointsRedeemed;
  };
  expect(await redeemedOnNextSale()).toBe(1000);
  await till.restart();
  // Each sale earns one point, which is all that the next can redeem.
  expect(await redeemedOnNextSale()).toBe(1);

  // A server that refuses the sales still sends the old balance.
  const refusal = { status: 409, data: { code: 'refused', error: 'Refused' }, headers: {} };
  till.internet.intercept = async (request, send) => (request.url === '/sync/outbox' ? refusal : send());
  till.internet.set(true);
  await till.sync.refreshCatalogue();
  expect(await redeemedOnNextSale()).toBe(1);

  await goOnline(till);
  expect(await pointsOf(till, silver)).toEqual([1, 1]);
});

test("a single-use coupon on one pump's waiting sale is refused on another, also without the server", async () => {
  const till = await rig.addTill();
  lose(till, 'requests', /./);
  await till.addCoupon(COUPONS.singleUse);
  await till.prepay({ pump: 1, amount: '20.00' });
  await till.cart.addFuel('2-1', { mode: 'amount', value: 2000 });
  await expect(till.addCoupon(COUPONS.singleUse)).rejects.toThrow('alreadyUsed');
  expect(outstanding(till.cart.draft)).toBe(2000);
});

test('of two stations that confirm one single-use coupon together, exactly one gets it', async () => {
  const tills = [await rig.addTill(), await (await rig.addStation()).addTill()];
  for (const till of tills) {
    await till.addGoods('Car wash');
    await till.addCoupon(COUPONS.singleUse);
  }
  const outcomes = await Promise.allSettled(tills.map(till => till.payCash()));
  expect(outcomes.map(({ value, reason }) => value?.total ?? reason.code).sort()).toEqual([700, 'api:couponUsed']);
});
