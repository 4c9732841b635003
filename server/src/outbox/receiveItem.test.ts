import fc from 'fast-check';
import { addAccount, addCoupon, addCustomer, addRule, addStation, addTill } from '@/test/server/builders';
import { inspect, refused } from '@/test/server/inspect';
import { cashMovementOf, lineOf, lossOf, returnOf, saleOf, topUpOf, voidOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';
import { acceptDispute } from './accept';

const server = useServer();
const stored = inspect(server);
let station, till, supervisor, customer;
beforeEach(async () => {
  station = await addStation(server);
  till = station.till;
  supervisor = station.supervisor.actor;
  customer = await addCustomer(server);
});

const send = item => till.post('/sync/outbox', item);
const saleItem = (options = {}, envelope = {}) =>
  till.item('sale', saleOf(till, { lines: [lineOf(station.goods, 400)], customer, ...options }), envelope);
const itemsReceived = async (of = till) => (await of.get('/sync/catalogue')).body.itemsReceived;

/** A sale whose coupon another sale has used. */
async function disputedSale() {
  const coupon = await addCoupon(server, station.id);
  const [first, item] = [saleItem({ coupons: [coupon], customer: null }), saleItem({ coupons: [coupon] })];
  await send(first);
  expect(await send(item)).toMatchObject(refused(409, 'couponUsed', { code: coupon.code }));
  return { coupon, first: first.payload, item };
}

describe('an item is booked once', () => {
  test('a 76.00 sale sent ten times at once gets ten equal 200s and earns 7 points once', async () => {
    const item = saleItem({ lines: [lineOf(station.fuel, 4000)], rules: [await addRule(server, station.id)] });
    const replies = await Promise.all(Array.from({ length: 10 }, () => send(item)));
    expect(replies).toMatchObject(Array(10).fill({ status: 200, body: { id: item.id, customerRevision: 1, accountRevision: null } }));
    expect(await stored.sales(till)).toMatchObject([{ total: 7600 }]);
    expect([await stored.points(customer), await itemsReceived(), await stored.openFlags(till)]).toEqual([7, 1, []]);
  });

  test('whatever the order of its keys, while the same id with another payload is a 422', async () => {
    const item = saleItem();
    await send(item);
    expect(await send({ ...item, payload: Object.fromEntries(Object.entries(item.payload).reverse()) })).toMatchObject({ status: 200 });
    expect(await send({ ...saleItem(), id: item.id })).toMatchObject(refused(422, 'idReused'));
    expect(await (await addStation(server)).till.post('/sync/outbox', item)).toMatchObject(refused(422, 'idReused'));
    expect(await send(item)).toMatchObject({ status: 200 });
    expect(await stored.points(customer)).toBe(4);
  });

  test('also when its record comes again in another item', async () => {
    const account = await addAccount(server);
    const sale = saleItem().payload;
    const records = {
      sale,
      return: returnOf(till, sale, supervisor),
      topUp: topUpOf(till, account, 5000),
      cashMovement: cashMovementOf(till, 'paidIn', 100),
    };
    for (const [entity, payload] of Object.entries(records)) {
      expect(await till.push(entity, payload)).toMatchObject({ status: 200 });
      const again = till.item(entity, payload);
      expect(await send(again)).toMatchObject(refused(409, 'duplicateRecord'));
      expect(await till.push('lossAcceptance', lossOf(again, supervisor))).toMatchObject({ status: 200 });
    }
    expect([await stored.points(customer), await stored.balance(account)]).toEqual([3, 5000]);
  });

  test('and counts for a till that sends it again after being bound anew', async () => {
    const [item, rebound] = [saleItem(), await addTill(server, station)];
    await send(item);
    expect(await rebound.post('/sync/outbox', item)).toMatchObject({ status: 200 });
    expect([await itemsReceived(rebound), await stored.points(customer)]).toEqual([1, 4]);
  });
});

describe('a refused item', () => {
  test('is kept, counted once and judged afresh on each retry', async () => {
    const { coupon, first, item } = await disputedSale();
    await send(item);
    const [dispute] = await stored.disputes(till);
    expect(dispute).toMatchObject({ state: 'open', attempts: 2, entity: 'sale', sale_id: item.payload.id, amount: 3500 });
    expect(JSON.parse(dispute.body)).toEqual(item);

    await till.push('void', voidOf(first, supervisor));
    expect(await send(item)).toMatchObject({ status: 200 });
    expect(await stored.disputes(till)).toMatchObject([{ state: 'accepted' }]);
    expect([await stored.couponUser(coupon), await itemsReceived(), await stored.openFlags(till)]).toEqual([item.payload.id, 3, []]);
  });

  test('ends without effects when its sale is voided, also if it is sent again once the coupon is free', async () => {
    const { coupon, first, item } = await disputedSale();
    const nothing = { status: 200, body: { customerRevision: null, accountRevision: null } };
    expect(await till.push('void', voidOf(item.payload, supervisor), { dependsOn: item.id })).toMatchObject(nothing);
    expect(await stored.couponUser(coupon)).toBe(first.id);

    await till.push('void', voidOf(first, supervisor));
    expect(await send(item)).toMatchObject(nothing);
    expect(await stored.disputes(till)).toMatchObject([{ state: 'voided', resolved_by: supervisor }]);
    expect(await stored.sales(till)).toMatchObject([{ voided: true }, { voided: true }]);
    expect([await stored.points(customer), await stored.couponUser(coupon)]).toEqual([0, null]);
  });

  test('is booked without its coupon when a supervisor accepts the loss, and voiding it then leaves the coupon used', async () => {
    const { coupon, first, item } = await disputedSale();
    expect(await till.push('lossAcceptance', lossOf(item, station.cashier.actor))).toMatchObject(refused(422, 'approverNotAllowed'));
    expect(await stored.points(customer)).toBe(0);

    const booked = { status: 200, body: { customerRevision: 1 } };
    expect(await till.push('lossAcceptance', lossOf(item, supervisor), { dependsOn: item.id })).toMatchObject(booked);
    expect([await send(item), await till.push('lossAcceptance', lossOf(item, supervisor))]).toMatchObject([booked, booked]);
    expect(await stored.points(customer)).toBe(3);
    expect(await stored.openFlags(till)).toEqual([{ kind: 'acceptedAtLoss', details: { code: 'couponUsed' } }]);

    await till.push('void', voidOf(item.payload, supervisor));
    expect([await stored.points(customer), await stored.couponUser(coupon)]).toEqual([0, first.id]);
  });

  test('waits for the item that it depends on', async () => {
    const sale = saleItem();
    const voided = till.item('void', voidOf(sale.payload, supervisor), { dependsOn: sale.id });
    expect(await send(voided)).toMatchObject(refused(409, 'earlierItemMissing'));
    expect([await send(sale), await send(voided)]).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await stored.sales(till)).toMatchObject([{ voided: true }]);
  });

  test.each([
    ['invalidPayload', { total: 12.5, note: 'nul \0 and half a pair \ud83d' }],
    ['unstorable', { settledAt: '0000-01-01T00:00:00.000Z' }],
  ])('that is %s is kept all the same, and a void or a supervisor can end its dispute', async (code, changes) => {
    const [voided, accepted] = [saleItem(changes), saleItem(changes)];
    expect([await send(voided), await send(accepted)]).toMatchObject([refused(422, code), refused(422, code)]);
    expect(JSON.parse((await stored.disputes(till))[0].body)).toEqual(voided);

    await till.push('void', voidOf(voided.payload, supervisor, { refunds: [] }), { dependsOn: voided.id });
    await till.push('lossAcceptance', lossOf(accepted, supervisor), { dependsOn: accepted.id });
    expect(await stored.disputes(till)).toMatchObject([{ state: 'voided' }, { state: 'acceptedAtLoss' }]);
    expect([await send(voided), await send(accepted)]).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await stored.points(customer)).toBe(0);
  });

  test('never stores a card number', async () => {
    expect(await send(saleItem({ approvalCode: '4111 1111 1111 1111' }))).toMatchObject({ status: 422 });
    expect(JSON.stringify(await stored.disputes(till))).not.toContain('4111 1111');
  });

  test('with wrong sums earns no more than its total when the loss is accepted', async () => {
    const item = saleItem({ pointsEarned: 9000 });
    await send(item);
    await till.push('lossAcceptance', lossOf(item, supervisor));
    expect(await stored.points(customer)).toBe(4);
    await till.push('void', voidOf(item.payload, supervisor));
    expect(await stored.points(customer)).toBe(0);
  });
});

test('no damage to a payload makes the server fail, or lose count', async () => {
  const account = await addAccount(server, { balance: 1e9 });
  const damage = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(2 ** 31 - 1, 2 ** 53 - 1, 1e13, -1, '\0', '9999-12-31T23:59:59.999Z', '0000-01-01')
  );
  const places = (value, found = []) => {
    for (const key of Object.keys(value)) {
      found.push([value, key]);
      if (value[key] && typeof value[key] === 'object') places(value[key], found);
    }
    return found;
  };
  const cases = fc.sample(fc.tuple(fc.nat(), damage), { seed: 7, numRuns: 300, unbiased: true });
  for (const [index, value] of cases) {
    const item = JSON.parse(JSON.stringify(saleItem({ lines: [lineOf(station.fuel, 1000)], account })));
    const all = places(item.payload);
    const [holder, key] = all[index % all.length];
    holder[key] = value;
    expect([200, 409, 422]).toContain((await send(item)).status);
  }
  expect(await itemsReceived()).toBe(cases.length);
  expect(await send({ entity: 'sale' })).toMatchObject(refused(400, 'invalidRequest'));
});

test("a revoked till's queue is taken in as disputed, for an administrator of its station to accept", async () => {
  const [earlier, sale] = [saleItem(), saleItem()];
  const queued = [sale, till.item('return', returnOf(till, sale.payload, supervisor, { pointsTakenBack: 1 }))];
  await send(earlier);
  await till.revoke();
  expect(await send(earlier)).toMatchObject({ status: 200 });
  for (const item of queued) expect(await send(item)).toMatchObject(refused(409, 'sentByRevokedDevice'));
  expect(await till.get('/sync/catalogue')).toMatchObject(refused(403, 'deviceRevoked'));

  const [ofSale, ofReturn] = await stored.disputes(till);
  const accept = ({ id }, stationId = station.id) => acceptDispute(server.db, { stationId, actor: station.admin.actor }, id, 'Checked');
  await expect(accept(ofSale, 'elsewhere')).rejects.toMatchObject({ code: 'notFound' });
  await expect(accept(ofReturn)).rejects.toMatchObject({ code: 'saleDisputed' });
  await Promise.all([accept(ofSale), accept(ofSale)]);
  await accept(ofReturn);
  expect(await stored.points(customer)).toBe(7);
});

test('a gap in receipt numbers is flagged until the receipts arrive, and the till can learn what is missing', async () => {
  const [first, second, third, fourth] = [saleItem(), saleItem(), saleItem({ total: 1 }), saleItem()];
  await send(first);
  await send(fourth);
  expect((await till.get('/sync/received')).body.runs).toEqual([
    { from: 1, to: 1 },
    { from: 4, to: 4 },
  ]);
  await send(second);
  expect(await stored.openFlags(till)).toEqual([{ kind: 'receiptGap', details: { from: 2, to: 3 } }]);

  await send(third);
  expect([await stored.openFlags(till), (await till.get('/sync/received')).body.runs]).toEqual([[], [{ from: 1, to: 4 }]]);
  await send(saleItem({ receiptNumber: first.payload.receiptNumber }));
  expect(await stored.openFlags(till)).toEqual([{ kind: 'receiptReused', details: { receiptNumber: `${till.receiptPrefix}-000001` } }]);
});

test.each([
  ['createdAt', '2099-01-01T00:00:00.000Z'],
  ['createdAt', '2001-01-01T00:00:00.000Z'],
  ['sentAt', new Date(Date.now() - 3_600_000).toISOString()],
])('a till whose %s cannot be right gets one flag for all its sales', async (field, tillTime) => {
  await send(saleItem({}, { [field]: tillTime }));
  await send(saleItem({}, { [field]: tillTime }));
  expect(await stored.sales(till)).toHaveLength(2);
  expect(await stored.openFlags(till)).toEqual([{ kind: 'wrongClock', details: { tillTime } }]);
});
