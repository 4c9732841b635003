import { randomUUID } from 'node:crypto';
import { addAccount, addCoupon, addCustomer, addProduct, addRule, addStation, addTill } from '@/test/server/builders';
import { inspect, refused } from '@/test/server/inspect';
import { lineOf, refundOf, saleOf, voidOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';
import { readSale } from './readSale';

const server = useServer();
const stored = inspect(server);
let station, till, fuel, goods;
beforeEach(async () => {
  station = await addStation(server, { timeZone: 'America/Chicago' });
  ({ till, fuel, goods } = station);
});
const sell = (options, from = till) => from.push('sale', saleOf(from, options));

test('40 L at 2.00 with 0.10 off a litre is booked as 76.00 and 7 points, before its shift has arrived', async () => {
  const customer = await addCustomer(server, { tier: 'gold' });
  const sale = saleOf(till, { lines: [lineOf(fuel, 4000)], customer, rules: [await addRule(server, station.id, { tier: 'gold' })] });
  const item = till.item('sale', sale);

  expect(await till.post('/sync/outbox', item)).toMatchObject({
    status: 200,
    body: { id: item.id, customerRevision: 1, accountRevision: null },
  });
  expect(await stored.sales(till)).toMatchObject([{ total: 7600, cash: 7600, fuel_volume: 4000, fuel_amount: 7600, tax_total: 1319 }]);
  expect(await server.query('select quantity, discount, net from sale_line where sale_id = $1', sale.id)).toEqual([
    { quantity: 4000, discount: 400, net: 7600 },
  ]);
  expect(await stored.points(customer)).toBe(7);
  expect(await stored.openFlags(till)).toEqual([]);
  expect(await readSale(server.db, station.id, sale.id)).toEqual(sale);
});

test('31.50 L at 1.650 is 51.98 on the server too', async () => {
  const diesel = await addProduct(server, station.id, { kind: 'fuel', unit: 'litre', price: 1650 });
  await sell({ lines: [lineOf(diesel, 3150)] });
  expect(await stored.sales(till)).toMatchObject([{ total: 5198 }]);
});

test("a late sale falls on the station's own day and hour", async () => {
  await sell({ lines: [lineOf(goods)], at: '2026-07-02T04:30:00.000Z' });
  expect(await server.query('select day::text, hour from sale where device_id = $1', till.id)).toEqual([{ day: '2026-07-01', hour: 23 }]);
});

test('points, an account charge, its litres and a coupon are booked together', async () => {
  const customer = await addCustomer(server, { points: 1000 });
  const account = await addAccount(server, {
    customerId: customer.id,
    balance: 10_000,
    allowedProductIds: [fuel.id],
    vehiclePlates: ['AB-12'],
  });
  const [once, always] = [await addCoupon(server, station.id), await addCoupon(server, station.id, { singleUse: false })];
  const sale = saleOf(till, { lines: [lineOf(fuel, 2500)], customer, account, coupons: [once, always], points: 1000 });

  expect((await till.push('sale', sale)).body).toMatchObject({ customerRevision: 2, accountRevision: 2 });
  expect([await stored.points(customer), await stored.balance(account)]).toEqual([3, 7000]);
  expect([await stored.couponUser(once), await stored.couponUser(always)]).toEqual([sale.id, null]);
  expect(await server.query('select volume, plate, product_id from account_entry where sale_id = $1', sale.id)).toEqual([
    { volume: 2500, plate: 'AB-12', product_id: fuel.id },
  ]);
  expect(await stored.openFlags(till)).toEqual([]);
});

test('a cancelled prepay and a drive-off are sales like any other', async () => {
  const prepaid = saleOf(till, { lines: [lineOf(fuel, 1000)], receiptNumber: null });
  const writeOff = { kind: 'driveOff', amount: 2000, plate: null, note: '', approvedBy: station.supervisor.actor };
  await sell({ lines: [], payments: prepaid.payments, refunds: [refundOf(prepaid, 2000)] });
  await sell({ lines: [lineOf(fuel, 1000)], payments: [], payMethod: null, writeOff, settlement: 'writtenOff' });
  expect(await stored.sales(till)).toMatchObject([
    { total: 0, cash: 0 },
    { total: 2000, cash: 0, written_off: 2000, write_off_kind: 'driveOff' },
  ]);
});

describe('is refused', () => {
  test.each([
    ['total', () => ({ total: 1 })],
    ['pointsEarned', () => ({ pointsEarned: 500 })],
    ['tax', () => ({ tax: [] })],
    ['lines', sale => ({ lines: [{ ...sale.lines[0], discount: 1 }] })],
    ['payments', sale => ({ payments: [{ ...sale.payments[0], amount: 499 }] })],
    ['settlement', () => ({ settlement: 'due' })],
    ['couponCodes', () => ({ couponCodes: [] })],
    ['customer', () => ({ customerId: 'somebody' })],
    ['waived', () => ({ payments: [], waived: 500 })],
    ['account', sale => ({ payments: [{ ...sale.payments[0], method: 'clientAccount' }] })],
    ['refunds', sale => ({ payments: [{ ...sale.payments[0], method: 'card', amount: 600 }], refunds: [refundOf(sale, 100)] })],
  ])('when its %s is wrong', async (figure, spoil) => {
    const coupon = await addCoupon(server, station.id);
    const sale = saleOf(till, { lines: [lineOf(goods)], coupons: [coupon] });
    expect(await till.push('sale', { ...sale, ...spoil(sale) })).toMatchObject(refused(422, 'sumsWrong', { figure }));
    expect([await stored.sales(till), await stored.couponUser(coupon)]).toEqual([[], null]);
  });

  test('when a cashier wrote it off', async () => {
    const writeOff = { kind: 'driveOff', amount: 2000, plate: null, note: '', approvedBy: station.cashier.actor };
    expect(await sell({ lines: [lineOf(fuel, 1000)], payments: [], writeOff, settlement: 'writtenOff' })).toMatchObject(
      refused(422, 'approverNotAllowed')
    );
  });

  test('at all but one of the stations that push one single-use coupon together', async () => {
    const coupon = await addCoupon(server, station.id);
    const stations = [station, await addStation(server), await addStation(server)];
    const replies = await Promise.all(stations.map(each => sell({ lines: [lineOf(each.goods)], coupons: [coupon] }, each.till)));
    expect(replies.map(({ body }) => body.error).sort()).toEqual([
      `Coupon already used: ${coupon.code}`,
      `Coupon already used: ${coupon.code}`,
      undefined,
    ]);
  });
});

describe('is accepted and flagged', () => {
  const flagsAfter = async (...sales) => {
    for (const options of sales) expect(await sell(options)).toMatchObject({ status: 200 });
    return stored.openFlags(till);
  };

  test('on terms that the server never had', async () => {
    const rule = { ...(await addRule(server, station.id)), value: 900 };
    const coupon = { ...(await addCoupon(server, station.id)), code: 'NOSUCH' };
    const customer = { ...(await addCustomer(server)), tier: 'gold' };
    const lines = [lineOf({ ...fuel, price: 1500, taxRate: 1000 }, 4000)];
    const strangers = {
      customer: { ...customer, id: 'nobody' },
      account: { id: 'none', type: 'client', timeZone: 'UTC', vehiclePlates: [] },
    };
    expect(
      await flagsAfter(
        { lines, rules: [rule], coupons: [coupon], customer },
        { lines: [lineOf(goods)], ...strangers, operator: { id: 'x', name: 'X' } }
      )
    ).toEqual([
      { kind: 'unknownTerms', details: { terms: 'price,taxRate,rule,coupon,tier' } },
      { kind: 'unknownTerms', details: { terms: 'operator,customer,account' } },
    ]);
  });

  test('but not on terms that changed while the till was offline', async () => {
    const [rule, coupon, customer] = [await addRule(server, station.id), await addCoupon(server, station.id), await addCustomer(server)];
    await server.query('insert into price (station_id, product_id, price) values ($1, $2, 2100)', station.id, fuel.id);
    await server.query('update station set tax_rate = 23000 where id = $1', station.id);
    await server.query('update discount_rule set value = 50 where id = $1', rule.id);
    await server.query('update coupon set value = 50 where code = $1', coupon.code);
    await server.query(`update customer set tier = 'gold' where id = $1`, customer.id);
    expect(await flagsAfter({ lines: [lineOf(fuel, 4000)], rules: [rule], coupons: [coupon], customer })).toEqual([]);
  });

  test("or on the station's tax rate, when the product has since been given its own", async () => {
    await server.query('update station_product set tax_rate = 9000 where product_id = $1', goods.id);
    expect(await flagsAfter({ lines: [lineOf(goods)] }, { lines: [lineOf({ ...goods, taxRate: 9000 })] })).toEqual([]);
  });

  test('when offline tills overspend an account and its daily limit', async () => {
    const account = await addAccount(server, { balance: 10_000, creditLimit: 1000, dailyVolumeLimit: 5000, allowedProductIds: [fuel.id] });
    const fill = { lines: [lineOf(fuel, 4000)], account };
    expect(await flagsAfter(fill, fill)).toEqual([
      { kind: 'accountOverdrawn', details: { over: 5000 } },
      { kind: 'dailyLimitExceeded', details: { over: 3000 } },
    ]);
    expect(await stored.balance(account)).toBe(-6000);
  });

  test('when offline tills spend the same points', async () => {
    const customer = await addCustomer(server, { points: 500 });
    const sale = { lines: [lineOf(goods)], customer, points: 500 };
    expect(await flagsAfter(sale, sale)).toEqual([{ kind: 'pointsOverdrawn', details: { over: 500 } }]);
    expect(await stored.points(customer)).toBe(-500);
  });

  test('for a customer, an account or a product that has been barred since', async () => {
    const customer = await addCustomer(server, { blocked: true });
    const account = await addAccount(server, { balance: 10_000, blocked: true });
    const flags = await flagsAfter({ lines: [lineOf(goods)], customer, account });
    expect(flags.map(({ kind }) => kind)).toEqual(['customerBlocked', 'accountBlocked', 'productNotAllowed']);
  });

  test("when the pump's amount is further off than its rounding explains", async () => {
    const flags = await flagsAfter(
      { lines: [lineOf(fuel, 1000, { pumpAmount: 2002 })] },
      { lines: [lineOf(fuel, 1000, { pumpAmount: 2003 })] }
    );
    expect(flags).toEqual([{ kind: 'pumpDisagrees', details: { pumpAmount: 2003, amount: 2000, pumpVolume: 1000, volume: 1000 } }]);
  });

  test('when two tills push one delivery at the same moment', async () => {
    const other = await addTill(server, station);
    for (let round = 0; round < 10; round += 1) {
      const fill = { lines: [lineOf(fuel, 1000)], deliveryId: randomUUID() };
      expect(await Promise.all([sell(fill), sell(fill, other)])).toMatchObject([{ status: 200 }, { status: 200 }]);
    }
    const flags = [...(await stored.openFlags(till)), ...(await stored.openFlags(other))];
    expect(flags.map(({ kind }) => kind)).toEqual(Array(10).fill('deliveryPaidTwice'));
  });

  test("but not when a voided sale's delivery is rung up again", async () => {
    const fill = { lines: [lineOf(fuel, 1000)], deliveryId: randomUUID() };
    const first = saleOf(till, fill);
    await till.push('sale', first);
    await till.push('void', voidOf(first, station.supervisor.actor));
    expect(await flagsAfter(fill)).toEqual([]);
  });
});
