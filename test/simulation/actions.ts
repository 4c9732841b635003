import { randomUUID } from 'node:crypto';
import { outstanding, refundsDue } from '@pumpside/domain/sale/balance';
import { ACCOUNTS, COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { goodsId } from '@/dev/sample/goods';
import { addAccount, addCustomer } from '../server/builders';
import { cashierAt } from './cashier';
import { PUMPS_PER_STATION } from './world';

const GOODS = ['Coffee', 'Car wash', 'Jump leads', 'Breakdown kit'];
const litres = (centilitres: number) => (centilitres / 100).toFixed(2);
const vehicleOf = account => ({ plate: account.vehiclePlates[0] ?? null, odometer: null });
const inCart = till => till.cart.store.getState().sale;
const tilesOf = till => Object.values(till.pumpBoard.store.getState().tiles).slice(0, PUMPS_PER_STATION);
const freePump = ({ till, dice }) => dice.pick(tilesOf(till).filter(({ obstacle }) => !obstacle))?.pumpNo ?? 1;
const settledSales = till =>
  till.disk.db.all('SELECT doc FROM sale WHERE receipt_no IS NOT NULL ORDER BY receipt_counter').map(({ doc }) => JSON.parse(doc));

/** What waits at a till for an action. The action goes to a till that has some. */
export const WORK_FOR = {
  settleFill: till => till.saleBook.open.filter(({ state }) => state === 'completed'),
  rescue: till => tilesOf(till).filter(({ status }) => ['authorized', 'fueling', 'notArmed', 'error'].includes(status)),
  takeOver: till => tilesOf(till).flatMap(({ elsewhere }) => elsewhere.filter(({ origin }) => origin === 'fillUp')),
  review: till => till.reviews.store.getState().open,
};

async function loyalty({ till, dice }) {
  if (dice.chance(60)) await till.attach(CUSTOMERS[dice.pick(['silver', 'gold', 'client', 'client', 'courier'])].cardCode);
  if (inCart(till)?.customer && dice.chance(40)) await till.cart.change({ type: 'pointsRequested', points: 5000 });
  if (dice.chance(40))
    await till.addCoupon(dice.pick([COUPONS.singleUse, COUPONS.singleUse, COUPONS.percent, COUPONS.fixed])).catch(() => {});
}

async function checkOut({ till, cashier, dice }) {
  let sale = inCart(till);
  if (!sale || !cashier.serves(sale)) return;
  if (sale.pendingCard) return cashier.shown(await till.payment.approveCard(sale.id, 'A123'));
  if (refundsDue(sale).length > 0) return cashier.giveRefunds(sale);
  if (sale.lines.length === 0 || dice.chance(3)) return till.cart.clear();

  const offer = (await till.payment.accountOffers(sale.id)).find(({ payable }) => payable > 0);
  if (offer)
    sale = await cashier.pay(sale, {
      method: 'account',
      accountId: offer.account.id,
      amount: offer.payable,
      vehicle: vehicleOf(offer.account),
    });
  if (outstanding(sale) > 0 && dice.chance(35)) {
    await cashier.pay(sale, { method: 'card', amount: dice.chance(60) ? outstanding(sale) : dice.between(1, outstanding(sale)) });
    sale = cashier.shown(await (dice.chance(85) ? till.payment.approveCard(sale.id, 'A123') : till.payment.declineCard(sale.id)));
  }
  if (inCart(till)?.id !== sale.id) return;
  if (sale.payments.length > 0 && dice.chance(15)) return cashier.undoPayments(sale);
  await cashier.pay(sale, { method: 'cash', given: outstanding(sale) + dice.pick([0, 0, 37, 2000]) });
}

/** A sale that an earlier fault interrupted is finished before a new one starts. */
const withFreeCart = action => async step => {
  if (!inCart(step.till)) return action(step);
  await checkOut(step).catch(() => step.till.cart.clear());
};

/** What people do. Each is given `{ world, counter, till, cashier, dice }`, and may be refused. */
export const ACTIONS = {
  sellGoods: withFreeCart(async step => {
    await step.till.addGoods(step.dice.pick(GOODS), step.dice.pick(GOODS));
    await loyalty(step);
    await checkOut(step);
  }),

  prepay: withFreeCart(async step => {
    const { till, dice } = step;
    await till.cart.addFuel(`${freePump(step)}-${dice.between(1, 3)}`, {
      mode: dice.pick(['amount', 'volume']),
      value: dice.between(500, 5000),
    });
    if (dice.chance(25)) await till.addGoods(dice.pick(GOODS));
    await loyalty(step);
    await checkOut(step);
  }),

  fillUp: step => step.till.fillUp({ pump: freePump(step), nozzle: step.dice.between(1, 3) }),

  dispense: withFreeCart(async step => {
    const { till, cashier, dice } = step;
    const { id, owner } = dice.pick([ACCOUNTS.courier, ACCOUNTS.client]);
    await till.attach(CUSTOMERS[owner].cardCode);
    const allowance = await till.guard.allowance(id);
    const order = { allowance, nozzleId: `${freePump(step)}-3`, requested: dice.pick([null, 1500, 3000]) };
    await cashier.spending(() => till.dispense.authorize(order, vehicleOf(allowance.account)));
  }),

  /** Every till charges most of a new account's balance at the same moment. */
  async raceForAccount({ world }) {
    const { id: customerId, cardCode } = await world.onServer(addCustomer(world.server));
    await world.onServer(addAccount(world.server, { customerId, balance: 10_000, allowedProductIds: [goodsId('Breakdown kit')] }));
    const ready = [];
    for (const counter of world.counters.filter(({ till, dead }) => !dead && !inCart(till) && !till.operators.store.getState().locked)) {
      if (!(await counter.till.lookups.customer(cardCode))) continue;
      await counter.till.addGoods('Breakdown kit', 'Breakdown kit');
      const sale = await counter.till.attach(cardCode);
      const [{ account, payable }] = await counter.till.payment.accountOffers(sale.id);
      ready.push(() =>
        cashierAt(world, counter).pay(sale, { method: 'account', accountId: account.id, amount: payable, vehicle: vehicleOf(account) })
      );
    }
    await Promise.allSettled(ready.map(pay => pay()));
  },

  raceForPump(step) {
    const pump = freePump(step);
    return Promise.allSettled(step.world.counters.map(({ till }) => till.fillUp({ pump })));
  },

  async drive({ world, dice }) {
    const pump = dice.pick(
      world.stations.flatMap(({ usedPumps }) => usedPumps).filter(({ state }) => state === 'armed' || state === 'flowing')
    );
    if (!pump) return;
    if (pump.state === 'armed') pump.progress(litres(dice.chance(8) ? 0 : dice.between(1, 4000)));
    if (dice.chance(30)) return;
    if (dice.chance(50)) await world.quiet();
    if (pump.state !== 'flowing') return;
    if (dice.chance(50)) pump.halt();
    else if (pump.isAtLimit && dice.chance(30)) pump.finish(litres(pump.display.volume + 40));
    else pump.finish();
  },

  async fuelUnauthorized({ counter, dice }) {
    const pump = dice.pick(counter.station.usedPumps.filter(({ state }) => state === 'idle'));
    pump?.startUnauthorized(dice.between(1, 3));
    pump?.finish(litres(dice.between(100, 2000)));
  },

  async settleFill(step) {
    const { till, cashier, dice } = step;
    const sale = dice.pick(WORK_FOR.settleFill(till));
    if (!sale || !cashier.serves(sale)) return;
    if (sale.settlement === 'refundDue')
      return dice.chance(80) ? cashier.giveRefunds(sale) : cashier.shown(await till.payment.leaveRefundUnclaimed(sale.id));
    if (dice.chance(12)) return cashier.shown(await till.unpaidFills.writeOff(sale.id, { kind: 'driveOff', plate: 'AB-12', note: '' }));
    if (dice.chance(12)) return till.unpaidFills.park(sale.id);
    till.cart.openFill(sale.id);
    try {
      if (sale.payments.length === 0 && !sale.pendingCard) await loyalty(step);
      await checkOut(step);
    } finally {
      till.cart.closeFill();
    }
  },

  async rescue(step) {
    const { till, cashier, dice } = step;
    const tile = dice.pick(WORK_FOR.rescue(till));
    if (!tile) return;
    if (tile.status === 'error' && dice.chance(70)) return cashier.release(tile.pumpNo);
    if (!tile.sale || dice.chance(25)) return till.controller.stopPump(tile.pumpNo);
    return dice.chance(50)
      ? till.stalledFills.cancel(tile.sale.id)
      : till.stalledFills.move(tile.sale.id, `${freePump(step)}-${tile.nozzleNo}`);
  },

  async takeOver({ world, till, dice }) {
    const held = dice.pick(WORK_FOR.takeOver(till));
    if (held && !world.driverAt.has(held.delivery.id)) await till.unpaidFills.takeOver(held.delivery.id, { override: dice.chance(70) });
  },

  async review({ till, dice }) {
    const item = dice.pick(WORK_FOR.review(till));
    if (item) await (dice.chance(60) ? till.reviews.ringUp(item.id) : till.reviews.explain(item.id, 'Looked into'));
  },

  async correct({ till, cashier, dice }) {
    const sale = dice.pick(settledSales(till));
    const line = sale?.lines.find(({ kind }) => kind === 'goods');
    if (line && dice.chance(40))
      await cashier.correct(till.corrections.returnGoods(sale.id, { reason: 'Unwanted', returnsSeen: 0, picks: { [line.id]: 100 } }));
    else if (sale)
      await cashier.correct(till.corrections.voidSale(sale.id, { reason: 'Mistake', fuel: dice.pick(['ringUp', 'writeOff']) }));
  },

  async topUp({ counter, till, cashier, dice }) {
    const amount = dice.between(1000, 9000);
    cashier.shown(
      await till.topUps.payCash({ id: randomUUID(), customerId: CUSTOMERS.client.id, accountId: ACCOUNTS.client.id, amount }, amount + 500)
    );
    counter.drawer += amount;
  },

  async moveCash({ counter, till, dice }) {
    const [kind, amount] = [dice.pick(['safeDrop', 'paidIn', 'paidOut']), dice.between(1, 2000)];
    await till.cashMovements.record({ kind, amount, reason: 'Routine' });
    counter.drawer += kind === 'paidIn' ? amount : -amount;
  },

  changeShift: ({ cashier }) => cashier.closeShift(),
  wait: ({ world, dice }) => world.pass(dice.pick([30_000, 125_000])),
};

export const ACTION_WEIGHTS = {
  sellGoods: 8,
  prepay: 12,
  fillUp: 14,
  dispense: 6,
  raceForAccount: 2,
  raceForPump: 1,
  drive: 24,
  fuelUnauthorized: 1,
  settleFill: 13,
  rescue: 6,
  takeOver: 5,
  review: 2,
  correct: 5,
  topUp: 2,
  moveCash: 1,
  changeShift: 1,
  wait: 2,
};
