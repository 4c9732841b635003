import { ACCOUNTS, COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { eventually } from '@/test/eventually';
import { dealWith, needingAttention } from '@/test/rig/office';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const addTill = () => rig.addTill({ scripted: true });
const atRest = till => eventually(() => expect(till.sync.store.getState().running).toBe(false));
const salesOnServer = async () => (await rig.server.query('select total from sale')).map(({ total }) => total).sort((a, b) => a - b);

/** Answers pushes in the server's place, and returns when each was made. */
function answerPushes(till, answer) {
  const times = [];
  till.internet.intercept = async (request, send) => {
    if (request.url !== '/sync/outbox') return send();
    times.push(till.clock.elapsed() / 1000);
    return answer(send);
  };
  return times;
}

async function pass(till, seconds) {
  for (let passed = 0; passed < seconds; passed += 30) {
    await atRest(till);
    till.clock.advance(30_000);
  }
  await atRest(till);
}

/** Two offline tills take one single-use coupon. The second to reconnect is returned. */
async function refusedSale() {
  const [first, till] = [await addTill(), await addTill()];
  for (const each of [first, till]) {
    each.internet.set(false);
    await each.addGoods('Jump leads');
    await each.attach(CUSTOMERS.basic.cardCode);
    await each.addCoupon(COUPONS.singleUse);
    await each.payCash();
  }
  first.internet.set(true);
  await first.sync.syncNow();
  till.internet.set(true);
  for (let tries = 0; tries < 5; tries += 1) await till.sync.syncNow();
  const [failed] = await till.outboxReview.unsent(10);
  return { till, failed };
}

test('left alone, the queue retries after 30 s, 2 min and 10 min', async () => {
  const till = await addTill();
  const times = answerPushes(till, () => Promise.reject(new Error('timeout')));
  await till.sellGoods('Coffee');
  await pass(till, 750);
  expect(times).toEqual([0, 30, 150, 750]);
});

test.each([
  ['a network error', () => Promise.reject(new Error('reset'))],
  ['a 500', () => ({ status: 500, data: { code: 'internal', error: 'Broken' } })],
  ['a 429', () => ({ status: 429, data: { code: 'tooMany', error: 'Slow down' } })],
  ["a captive portal's 200", () => ({ status: 200, data: '<html>Welcome</html>' })],
  ["a captive portal's 401", () => ({ status: 401, data: '<html>Log in</html>' })],
  ["another item's reply", () => ({ status: 200, data: { id: crypto.randomUUID(), customerRevision: null, accountRevision: null } })],
])('%s twenty times over leaves a sale pending', async (_name, answer) => {
  const till = await addTill();
  answerPushes(till, answer);
  await till.sellGoods('Coffee');
  for (let tries = 0; tries < 20; tries += 1) await expect(till.sync.syncNow()).rejects.toThrow();
  expect(await till.outboxReview.unsent(10)).toMatchObject([{ state: 'pending', attempts: 0 }]);

  answerPushes(till, send => send());
  await till.sync.syncNow();
  expect(await salesOnServer()).toEqual([250]);
});

test('when the API hangs the till is offline within 5 s, and goods and fuel still sell', async () => {
  const till = await addTill();
  const times = answerPushes(till, () => new Promise(() => {}));
  await till.sellGoods('Coffee');
  await eventually(() => expect(times).toHaveLength(1));
  till.clock.advance(5000);
  expect(till.api.connection.getState().online).toBe(false);

  await till.sellGoods('Coffee');
  await till.prepay({ pump: 2, amount: '20.00' });
  till.controller.finish(2);
  await till.untilPump(2, 'paid');
  expect(till.outbox.store.getState().pending).toBe(3);
});

test('a refused sale holds back nothing else, and is booked once when accepted at a loss', async () => {
  const { till, failed } = await refusedSale();
  expect(failed).toMatchObject({ state: 'failed', attempts: 5, lastError: expect.stringContaining(COUPONS.singleUse) });
  await till.sellGoods('Coffee');
  await till.sync.syncNow();
  expect(await salesOnServer()).toEqual([250, 1700]);

  await expect(till.outboxReview.acceptLoss(failed.item.id, '')).rejects.toMatchObject({ name: 'Refusal' });
  await till.actAs('supervisor');
  await till.outboxReview.retry(failed.item.id);
  await till.outboxReview.acceptLoss(failed.item.id, 'Regular customer');
  await expect(till.outboxReview.acceptLoss(failed.item.id, '')).rejects.toThrow('alreadyDecided');
  await till.sync.syncNow();
  expect([await salesOnServer(), till.outbox.store.getState()]).toEqual([[250, 1700, 1700], { pending: 0, failed: 0 }]);
  expect((await till.lookups.customer(CUSTOMERS.basic.cardCode)).customer.pointsBalance).toBe(122);
});

test('voiding a refused sale ends its dispute and takes its points back', async () => {
  const { till, failed } = await refusedSale();
  await till.actAs('supervisor');
  await till.corrections.voidSale(failed.subjectId, { reason: 'Coupon used twice' });
  await till.sync.syncNow();
  expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 });
  expect((await till.lookups.customer(CUSTOMERS.basic.cardCode)).customer.pointsBalance).toBe(121);
});

test('a refused sale that an administrator accepts leaves the queue, and counts once on the till', async () => {
  const { till } = await refusedSale();
  await dealWith(rig.server, (await needingAttention(rig.server))[0]);
  await till.sync.syncNow();
  expect((await till.lookups.cached(CUSTOMERS.basic.id)).customer.pointsBalance).toBe(122);
  expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 });
});

describe('a till that is revoked with a sale on account and its correction still queued', () => {
  const balance = async () => (await rig.server.query('select balance from account where id = $1', ACCOUNTS.client.id))[0].balance;

  async function revokedWith(correct) {
    const till = await rig.addTill({ scripted: true, as: 'supervisor' });
    till.internet.set(false);
    await till.addGoods('Jump leads');
    const { id, lines } = await till.attach(CUSTOMERS.client.cardCode);
    const vehicle = { plate: null, odometer: null };
    await till.payment.pay(id, 2000, { method: 'account', accountId: ACCOUNTS.client.id, amount: 2000, vehicle });
    await till.corrections[correct](id, { reason: 'Wrong size', picks: { [lines[0].id]: 100 }, returnsSeen: 0 });
    await rig.server.query('update device set revoked_at = now()');
    till.internet.set(true);
    for (let tries = 0; tries < 6; tries += 1) await expect(till.sync.syncNow()).rejects.toThrow('revoked');
    return till;
  }

  test('hands in both', async () => {
    await revokedWith('returnGoods');
    const disputes = (await needingAttention(rig.server)).reverse();
    expect(disputes.map(({ details }) => details.entity)).toEqual(['sale', 'return']);
    for (const dispute of disputes) await dealWith(rig.server, dispute);
    expect(await balance()).toBe(10_000);
  });

  test.each(['returnGoods', 'voidSale'])('and bound again books both, whichever is accepted first (%s)', async correct => {
    const till = await revokedWith(correct);
    await till.signInAs('admin');
    await till.session.bind({ deviceName: 'Till 1' });
    await till.actAs('supervisor');
    for (const { item, decided } of (await till.outboxReview.unsent(10)).reverse()) {
      if (!decided) await till.outboxReview.acceptLoss(item.id, 'It happened');
      await till.sync.syncNow();
    }
    expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 });
    expect([await balance(), (await till.lookups.cached(CUSTOMERS.client.id)).accounts[0].balance]).toEqual([10_000, 10_000]);
  });
});

test('items go in the order made, whatever the clock says', async () => {
  const till = await addTill();
  till.internet.set(false);
  await till.sellGoods('Coffee');
  till.clock.jumpTo('2001-01-01T00:00:00.000Z');
  await till.sellGoods('Car wash');
  const totals = [];
  till.internet.intercept = (request, send) => {
    if (request.url === '/sync/outbox') totals.push(JSON.parse(request.data).payload.total);
    return send();
  };
  till.internet.set(true);
  await till.sync.refreshCatalogue();
  expect([totals, await salesOnServer()]).toEqual([
    [250, 1000],
    [250, 1000],
  ]);
});

test('a till whose clock is an hour slow is flagged, and its sale is booked', async () => {
  const till = await addTill();
  await rig.server.query(`update device set bound_at = bound_at - interval '1 day'`);
  till.clock.jumpTo(new Date(Date.now() - 3_600_000).toISOString());
  await till.sellGoods('Coffee');
  await till.sync.syncNow();
  expect([await salesOnServer(), await rig.server.query('select kind from flag')]).toEqual([[250], [{ kind: 'wrongClock' }]]);
});
