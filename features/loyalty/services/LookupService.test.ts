import { transaction } from '@pumpside/server/database/connect';
import { COUPONS, CUSTOMERS, SAMPLE_STATION } from '@/dev/sample/codes';
import { goOffline, lose } from '@/test/rig/mishaps';
import { useRig } from '@/test/rig/useRig';
import { addCoupon, addCustomer, addProduct } from '@/test/server/builders';

const rig = useRig();
const { gold } = CUSTOMERS;
const idsOf = (till, codes) => Promise.all(codes.map(async code => (await till.lookups.customer(code))?.customer.id ?? null));

test('codes find the same customers online and offline, and cards 00123 and 123 stay distinct', async () => {
  const [long, short] = [await addCustomer(rig.server, { cardCode: '00123' }), await addCustomer(rig.server, { cardCode: '123' })];
  const till = await rig.addTill();
  const expected = {
    '7725 9041 3866 1507': gold.id,
    '+1 (202) 555.0103': gold.id,
    '1/202/555/0103': gold.id,
    '00123': long.id,
    123: short.id,
    '0123': null,
    '..': null,
    ' ': null,
    'a\ud800': null,
    'MENU?table=4#top%': null,
    ['9'.repeat(3000)]: null,
  };
  expect(await idsOf(till, Object.keys(expected))).toEqual(Object.values(expected));
  expect(till.api.connection.getState().online).toBe(true);
  await goOffline(till);
  expect(await idsOf(till, Object.keys(expected))).toEqual(Object.values(expected));
});

test('a barcode finds its product with and without a leading zero', async () => {
  const { id } = await addProduct(rig.server, SAMPLE_STATION.id, { barcode: '012345678905' });
  const till = await rig.addTill();
  for (const code of ['012345678905', '0012345678905']) expect(await till.productFinder.byBarcode(code)).toMatchObject({ id });
});

test('what is newer than the last pull is found online, and then known offline', async () => {
  const till = await rig.addTill();
  const [customer, coupon] = [await addCustomer(rig.server), await addCoupon(rig.server, SAMPLE_STATION.id)];
  const both = () => Promise.all([customer.cardCode, coupon.code.toLowerCase()].map(code => till.lookups.cardOrCoupon(code)));
  const found = [{ card: { customer: { id: customer.id } } }, { coupon: { code: coupon.code } }];
  expect(await both()).toMatchObject(found);
  await goOffline(till);
  expect(await both()).toMatchObject(found);
});

test('the cache answers when the server hangs, and from then on without asking it', async () => {
  const till = await rig.addTill();
  const asked = jest.spyOn(till.internet, 'intercept');
  await transaction(rig.server.db, async tx => {
    await tx.$client.query('lock table customer, coupon');
    expect(await idsOf(till, [gold.cardCode])).toEqual([gold.id]);
    expect(await till.lookups.coupon(COUPONS.fixed)).toMatchObject({ value: 500 });
  });
  expect(asked).toHaveBeenCalledTimes(1);
});

test('a card that another till replaced is not found, and stays so offline', async () => {
  const [till, other] = [await rig.addTill(), await rig.addTill({ as: 'supervisor' })];
  const { customer } = await other.cards.replace(gold);
  expect(await till.lookups.customer(gold.cardCode)).toBeNull();
  await goOffline(till);
  expect(await idsOf(till, [gold.cardCode, customer.cardCode])).toEqual([null, gold.id]);
});

test('a card blocked since the last pull is refused, also while a sale of theirs waits to be sent', async () => {
  const till = await rig.addTill();
  lose(till, 'requests', /^\/sync/);
  await till.attach(gold.cardCode);
  await till.sellGoods('Jump leads');
  await till.sync.syncNow().catch(() => undefined);
  await rig.server.query('update customer set blocked = true where id = $1', gold.id);
  // Any answer shows that the server is back, while the push hangs.
  till.internet.intercept = (request, send) => (request.url.startsWith('/sync') ? new Promise(() => undefined) : send());
  await till.cards.activity(gold.id);

  await expect(till.attach(gold.cardCode)).rejects.toThrow('customerBlocked');
  expect((await till.lookups.cached(gold.id)).customer).toMatchObject({ blocked: true, pointsBalance: gold.points + 1 });
});
