import { refundsDue } from '@pumpside/domain/sale/balance';
import { eventually } from '@/test/eventually';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const reviewsOf = till => eventually(() => till.reviews.store.getState().open.reduce(first => first));

async function timedOutPrepay() {
  const till = await rig.addTill({ scripted: true });
  const sale = await till.prepay({ pump: 2, amount: '20.00' });
  till.clock.advance(119_999);
  expect(await till.db.read(async () => till.pumpBoard.tile(2).status)).toBe('authorized');
  till.clock.advance(1);
  await till.untilPump(2, 'error');
  return { till, sale };
}

test('only a supervisor releases a timeout, and the prepayment is then due back', async () => {
  const { till } = await timedOutPrepay();
  await expect(till.stalledFills.release(2)).rejects.toMatchObject({ name: 'Refusal' });
  await till.actAs('supervisor');
  await till.stalledFills.release(2);
  expect(refundsDue((await till.untilPump(2, 'refund')).sale)).toMatchObject([{ method: 'cash', amount: 2000 }]);
});

test('a cashier moves a timed-out prepay, and its nozzle stays in error', async () => {
  const { till, sale } = await timedOutPrepay();
  await expect(till.stalledFills.move(sale.id, '3-2')).rejects.toThrow('gradeUnavailable');
  await till.stalledFills.move(sale.id, '3-1');
  till.controller.finish(3);
  await till.untilPump(3, 'paid');
  expect(till.pumpBoard.tile(2).status).toBe('error');
});

test('with the controller silent a release needs a reading, and the real delivery goes to review', async () => {
  const { till } = await timedOutPrepay();
  till.controller.setLink('unreachable');
  await till.actAs('supervisor');
  await expect(till.stalledFills.release(2)).rejects.toThrow('readingNeeded');
  await till.stalledFills.release(2, 500);

  till.controller.finish(2, '5.20');
  till.controller.setLink('connected');
  expect(await reviewsOf(till)).toMatchObject({ reason: 'afterRelease', volumeRecorded: 500, delivery: { volume: 520 } });
  expect(till.saleBook.open).toMatchObject([{ total: 900, settlement: 'refundDue' }]);
});

test('the wait for fuel goes on across a restart', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.fillUp({ pump: 1 });
  till.clock.advance(100_000);
  await till.restart(null);
  till.clock.advance(20_000);
  expect((await till.untilPump(1, 'error')).live.fault).toBe('timeout');
});

test('a delivery that meets a full disk is stored once there is room', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.prepay({ pump: 2, amount: '20.00' });
  till.disk.beforeStatement = sql => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  till.controller.finish(2);
  await eventually(() => expect(till.pumpListener.store.getState().error).not.toBeNull());
  expect(till.controller.settled).toEqual([]);

  till.disk.beforeStatement = () => {};
  till.clock.advance(2000);
  expect((await till.untilPump(2, 'paid')).sale.total).toBe(2000);
});

test('a pump amount that is far out is not charged, and goes to review', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.fillUp({ pump: 1 });
  till.controller.finish(1, '10.00', { amount: '25.00' });
  expect((await till.untilPump(1, 'toPay')).sale.total).toBe(1799);
  await expect(till.reviews.ringUp((await reviewsOf(till)).id)).rejects.toThrow('reviewPartlySold');
});

test('a parked fill frees its pump and can be rung up once', async () => {
  const till = await rig.addTill();
  for (const litres of ['10.00', '11.00']) {
    await till.fillUp({ pump: 1 });
    await rig.pumps.pump(1).deliver(litres);
    await till.untilPump(1, 'toPay');
  }
  await eventually(() => expect(till.pumpBoard.tile(1).obstacle).toBe('tooManyUnpaid'));
  await till.unpaidFills.park(till.saleBook.open[0].id);
  await eventually(() => expect(till.pumpBoard.tile(1).obstacle).toBeNull());

  const { id } = await reviewsOf(till);
  expect((await till.reviews.ringUp(id)).total).toBe(1799);
  await expect(till.reviews.ringUp(id)).rejects.toThrow('reviewClosed');
});

test('a till that was dead while its fill ended and was taken over records none of it', async () => {
  const [owner, other] = [await rig.addTill(), await rig.addTill({ as: 'supervisor' })];
  const sale = await owner.fillUp({ pump: 1 });
  await owner.kill();
  await rig.pumps.pump(1).deliver('10.00');
  await eventually(() => expect(other.pumpBoard.tile(1).elsewhere[0].owner.connected).toBe(false));
  await other.unpaidFills.takeOver(sale.fueling.authorizationId, { override: true });

  await owner.restart();
  await eventually(() => expect(owner.saleBook.open).toEqual([]));
  await owner.pumpListener.inquire(sale.fueling);
  expect([owner.saleBook.open, owner.reviews.store.getState().open]).toEqual([[], []]);
});

describe('another till takes over an unpaid fill', () => {
  async function unpaidFill() {
    const [owner, other] = [await rig.addTill(), await rig.addTill()];
    const sale = await owner.fillUp({ pump: 1 });
    await rig.pumps.pump(1).deliver('10.00');
    await Promise.all([owner.untilPump(1, 'toPay'), other.untilPump(1, 'toPay')]);
    return { owner, other, sale, takeOver: override => other.unpaidFills.takeOver(sale.fueling.authorizationId, { override }) };
  }

  test('once its owner has let go', async () => {
    const { owner, takeOver } = await unpaidFill();
    expect((await takeOver(false)).total).toBe(1799);
    expect(owner.saleBook.open).toEqual([]);
  });

  test('but not while its owner is taking a card', async () => {
    const { owner, other, sale, takeOver } = await unpaidFill();
    await owner.payment.pay(sale.id, 1799, { method: 'card', amount: 1799 });
    await expect(takeOver(false)).rejects.toMatchObject({ name: 'Refusal' });
    expect(other.saleBook.open).toEqual([]);
  });

  test("or on a supervisor's word, and the dead till drops it when it is back", async () => {
    const { owner, other, takeOver } = await unpaidFill();
    await owner.kill();
    await eventually(() => expect(other.pumpBoard.tile(1).elsewhere[0].owner.connected).toBe(false));
    await expect(takeOver(false)).rejects.toMatchObject({ name: 'Refusal' });
    await other.actAs('supervisor');
    other.cart.openFill((await takeOver(true)).id);
    await other.payCash();

    await owner.restart();
    await eventually(() => expect(owner.saleBook.open).toEqual([]));
  });
});
