import { ACCOUNTS, COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { GOODS } from '@/dev/sample/goods';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();

/** These hold a few rows however large the chain is. Each pull empties the last. */
const SMALL_TABLES = ['employee', 'nozzle', 'discount_rule', 'hold', 'own_coupon_use'];

async function statementsOf(till, work) {
  const statements = [];
  till.disk.beforeStatement = sql => statements.push(sql);
  await work();
  till.disk.beforeStatement = () => {};
  return statements;
}

test('a tap and a cash payment are one commit each', async () => {
  const till = await rig.addTill({ scripted: true });
  till.internet.set(false);
  const coffee = await till.productFinder.byBarcode(GOODS[0].barcode);
  const commitsOf = async work => (await statementsOf(till, work)).filter(sql => sql === 'COMMIT').length;

  expect(await commitsOf(() => till.cart.addProduct(coffee))).toBe(1);
  expect(await commitsOf(() => till.payCash())).toBe(1);
});

test('starting, selling, looking up and syncing read through no large table', async () => {
  const till = await rig.addTill({ scripted: true });
  const statements = await statementsOf(till, async () => {
    till.internet.set(false);
    await till.restart();
    await till.productFinder.byBarcode(GOODS[0].barcode);
    await till.addGoods('Car wash');
    await till.attach(CUSTOMERS.gold.phone);
    await till.addCoupon(COUPONS.singleUse);
    await till.prepay({ pump: 1, amount: '20.00' });
    till.controller.finish(1);
    await till.untilPump(1, 'paid');

    till.internet.set(true);
    await till.sync.syncNow();
    await till.addGoods('Coffee');
    const { id, total } = await till.attach(CUSTOMERS.client.cardCode);
    const vehicle = { plate: null, odometer: null };
    await till.payment.pay(id, total, { method: 'account', accountId: ACCOUNTS.client.id, amount: total, vehicle });
    await till.sync.syncNow();
    await till.saleHistory.list('', 100);
    await till.saleHistory.details(id);
  });

  const { db } = till.disk;
  const large = db
    .all(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .map(({ name }) => name)
    .filter(name => !SMALL_TABLES.includes(name));
  const steps = [...new Set(statements)]
    .filter(sql => !sql.startsWith('PRAGMA'))
    .flatMap(sql => db.all(`EXPLAIN QUERY PLAN ${sql}`).map(({ detail }) => ({ detail, sql })));

  expect(steps.map(({ detail }) => detail)).toContain('SEARCH customer USING INDEX customer_phone (phone=?)');
  expect(steps.filter(({ detail }) => large.includes(detail.match(/^SCAN (\w+)/)?.[1]))).toEqual([]);
});
