import { volumeUnderReview } from '@pumpside/domain/forecourt/review';
import { GRADES } from '@/dev/sample/codes';
import { eventually } from '@/test/eventually';
import { needingAttention } from '@/test/rig/office';
import { useRig } from '@/test/rig/useRig';
import { claimable } from '../tileFace';

const rig = useRig();
const reviewOf = till => eventually(() => till.reviews.store.getState().open.reduce(first => first));
const untilCutOff = till => eventually(() => expect(till.controller.store.getState().link).not.toBe('connected'));

async function typeInAndPay(till, volume: number) {
  till.cart.openFill((await till.unpaidFills.typeIn({ nozzleId: '1-1', volume, amount: null })).id);
  await till.payCash();
}

function pumpByHand(litres: string) {
  rig.pumps.pump(1).startUnauthorized(1);
  rig.pumps.pump(1).finish(litres);
}

async function withBridgeDead(till, meanwhile: () => Promise<unknown>) {
  await rig.forecourt.killBridge();
  await untilCutOff(till);
  await meanwhile();
  await rig.forecourt.restartBridge();
  await till.untilConnected();
}

test('a fill that was running when the link died is closed on a reading, so the shift can close', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  const sale = await till.fillUp({ pump: 1 });
  rig.pumps.pump(1).start();
  await till.untilPump(1, 'fueling');
  await expect(till.stalledFills.release(1, 1000)).rejects.toThrow('notInError');

  await withBridgeDead(till, async () => {
    rig.pumps.pump(1).finish('31.50');
    await expect(typeInAndPay(till, 3150)).rejects.toThrow('pumpBusy');
    await expect(till.stalledFills.release(1)).rejects.toThrow('readingNeeded');
    await till.stalledFills.release(1, 3150);
    till.cart.openFill(sale.id);
    await till.payCash();
    expect(till.closeBlockers.list()).toEqual([]);
  });
  expect(volumeUnderReview(await reviewOf(till))).toBe(0);
  expect((await till.shiftReports.closeShift(0)).report.nozzles).toMatchObject([{ volume: 3150, amount: 5667, volumeUnderReview: 0 }]);
});

describe('fuel that was typed in while the bridge was dead', () => {
  test('counts once when the bridge finds it, and only what was not typed is under review', async () => {
    const till = await rig.addTill({ as: 'supervisor' });
    await till.controller.readMeters();
    await withBridgeDead(till, async () => {
      rig.pumps.pump(1).leak(1, '25.00');
      pumpByHand('10.00');
      await typeInAndPay(till, 2000);
      await typeInAndPay(till, 1000);
    });
    await eventually(() => expect(till.reviews.store.getState().open).toMatchObject([{ reason: 'typedIn' }, { reason: 'typedIn' }]));
    await expect(till.reviews.ringUp((await reviewOf(till)).id)).rejects.toThrow('reviewPartlySold');

    const { report } = await till.shiftReports.closeShift(0);
    expect(report.nozzles).toMatchObject([{ volume: 3000, volumeUnderReview: 500 }]);
    expect(report.meters[0]).toMatchObject({ recorded: 3500, difference: 0 });
  });

  test('explains nothing that is pumped after the nozzle is back in use', async () => {
    const till = await rig.addTill({ as: 'supervisor' });
    await withBridgeDead(till, () => typeInAndPay(till, 1000));
    await till.prepay({ pump: 1, amount: '20.00' });
    await rig.pumps.pump(1).deliver();
    await eventually(() => expect([till.saleBook.open, rig.pumps.pump(1).state]).toEqual([[], 'idle']));
    pumpByHand('10.00');
    expect(await reviewOf(till)).toMatchObject({ reason: 'unowned', volumeRecorded: 0 });
  });

  test("at another till counts once on a supervisor's word", async () => {
    const till = await rig.addTill({ as: 'supervisor' });
    pumpByHand('10.00');
    const { id } = await reviewOf(till);
    await expect(till.reviews.explain(id, 'Typed in at Till 2', 1001)).rejects.toThrow('moreThanPumped');
    await till.reviews.explain(id, 'Typed in at Till 2', 800);
    expect((await till.shiftReports.closeShift(0)).report.nozzles).toMatchObject([{ volumeUnderReview: 200 }]);
  });
});

test('a fill whose arming the bridge never confirmed is recorded, and a supervisor is asked whose it was', async () => {
  const till = await rig.addTill({ scripted: true });
  const authorize = till.controller.authorize.bind(till.controller);
  till.controller.authorize = (...order) => {
    till.controller.setLink('unreachable');
    return authorize(...order);
  };
  const { id, fueling } = await till.prepay({ pump: 1, litres: '10.00' });
  till.clock.advance(120_000);
  await till.untilPump(1, 'error');

  const figures = { volume: 1000, amount: 1799, unitPrice: 1799, finishedAt: till.clock.now() };
  const delivery = { id: fueling.authorizationId, pumpNo: 1, nozzleNo: 1, ...figures };
  till.pumpListener.hear({ event: 'finished', authorizationId: delivery.id, origin: 'prepaid', delivery });
  expect(await reviewOf(till)).toMatchObject({ reason: 'neverConfirmed', saleId: id, volumeRecorded: 1000 });
});

describe("a dead till's prepaid fill", () => {
  async function takenOver() {
    const [owner, other] = [await rig.addTill(), await rig.addTill({ as: 'supervisor' })];
    await owner.prepay({ pump: 1, litres: '10.00' });
    await owner.kill();
    await rig.pumps.pump(1).deliver();
    const { delivery } = await eventually(() => claimable(other.pumpBoard.tile(1)).reduce(first => first));
    await other.unpaidFills.takeOver(delivery.id, { override: true });
    return { owner, other, item: await reviewOf(other) };
  }

  async function troublesOnceBack(owner, other) {
    await owner.restart();
    await eventually(() => expect(owner.saleBook.open).toEqual([]));
    await Promise.all([owner.sync.syncNow(), other.sync.syncNow()]);
    return needingAttention(rig.server);
  }

  test('is put on record by another till, and is reported if its own till later records it too', async () => {
    const { owner, other, item } = await takenOver();
    expect(item).toMatchObject({ reason: 'prepaidElsewhere', delivery: { volume: 1000 } });
    await other.reviews.explain(item.id, 'Till 1 will not start');
    expect(await troublesOnceBack(owner, other)).toMatchObject([{ kind: 'recordedTwice', amount: 1799, details: { volume: 1000 } }]);
  });

  test('is not reported if its litres were left to that sale', async () => {
    const { owner, other, item } = await takenOver();
    await other.reviews.explain(item.id, 'Till 1 is charging', 1000);
    expect(await troublesOnceBack(owner, other)).toEqual([]);
  });
});

test('a parked fill keeps its grade when its nozzle is remapped', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  const sale = await till.fillUp({ pump: 1 });
  await rig.pumps.pump(1).deliver('10.00');
  await till.untilPump(1, 'toPay');
  await till.unpaidFills.park(sale.id);
  await eventually(() => till.controllerSetup.saveMapping({ '1-1': GRADES.diesel.id }));
  expect((await till.reviews.ringUp((await reviewOf(till)).id)).lines).toMatchObject([{ productId: GRADES.unleaded95.id }]);
});

test('a nozzle that is remapped while the card terminal is busy is not armed for the old grade', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  const { id } = await till.cart.addFuel('1-1', { mode: 'amount', value: 2000 });
  await till.payment.pay(id, 2000, { method: 'card', amount: 2000 });
  await till.controllerSetup.saveMapping({ '1-1': GRADES.diesel.id });
  await till.payment.approveCard(id, 'A1B2C3');
  expect([rig.pumps.pump(1).state, till.pumpBoard.tile(1).status]).toEqual(['idle', 'notArmed']);
});

test("a revoked till leaves nobody's fuel to a till that can still ring it up", async () => {
  const revoked = await rig.addTill();
  await rig.server.query('update device set revoked_at = now()');
  await expect(revoked.sync.syncNow()).rejects.toThrow('revoked');
  pumpByHand('10.00');
  const till = await rig.addTill();
  await till.restart();
  expect(await reviewOf(till)).toMatchObject({ reason: 'unowned', delivery: { volume: 1000 } });
});

test('a meter that jumps by more than a sale can hold cannot be rung up', async () => {
  const till = await rig.addTill();
  await till.controller.readMeters();
  rig.pumps.pump(1).leak(1, '20000.00');
  await till.controller.readMeters();
  await expect(till.reviews.ringUp((await reviewOf(till)).id)).rejects.toThrow('quantityTooHigh');
});

test("a dead till's empty fill neither counts as unpaid nor locks its nozzle", async () => {
  const [dead, till] = [await rig.addTill(), await rig.addTill({ as: 'supervisor' })];
  await dead.fillUp({ pump: 1, nozzle: 2 });
  await dead.kill();
  await till.controller.stopPump(1);
  await eventually(() => expect(till.pumpBoard.tile(1).elsewhere).toHaveLength(1));
  await till.fillUp({ pump: 1 });
  await rig.pumps.pump(1).deliver('10.00');
  await till.untilPump(1, 'toPay');
  expect(till.pumpBoard.tile(1).obstacle).toBeNull();
  await till.controllerSetup.saveMapping({ '1-2': GRADES.diesel.id });
});

test('goods that come back from a pump wait behind the sale at the counter', async () => {
  const till = await rig.addTill({ scripted: true });
  await till.addGoods('Jump leads');
  const { fueling } = await till.fillUp({ pump: 1, withCart: true });
  await till.addGoods('Coffee');
  await till.fueling.recordUnarmed(fueling.authorizationId);

  expect((await till.sellGoods('Coffee')).total).toBe(500);
  expect(till.cart.store.getState().sale.total).toBe(2000);
});
