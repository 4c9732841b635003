import { outstanding, refundsDue } from '@pumpside/domain/sale/balance';
import { cashierAt } from './cashier';
import { heal } from './faults';

const MOST_ROUNDS = 20;

/** One step towards closing a sale, using only what the screens offer. */
async function advance(till, cashier, sale) {
  if (sale.state === 'awaitingFuel') return till.stalledFills.cancel(sale.id);
  if (!cashier.serves(sale)) return;
  if (sale.pendingCard) return till.payment.declineCard(sale.id);
  if (refundsDue(sale).length > 0) return cashier.giveRefunds(sale);
  if (sale.state === 'draft') return cashier.undoPayments(sale).then(() => till.cart.clear());
  await cashier.pay(sale, { method: 'cash', given: outstanding(sale) }).catch(async error => {
    if (sale.lines.some(({ presetValue }) => presetValue)) throw error;
    // Its points or its coupon have been spent elsewhere.
    await cashier.undoPayments(sale);
    till.cart.openFill(sale.id);
    for (const { code } of sale.coupons) await till.cart.change({ type: 'couponRemoved', code });
    await till.cart.change({ type: 'customerDetached' });
  });
}

async function tidy(world, counter, attempt) {
  const { till } = counter;
  const cashier = cashierAt(world, counter);
  await attempt(cashier.getReady());
  const tiles = Object.values(till.pumpBoard.store.getState().tiles);
  for (const { pumpNo, status } of tiles) if (status === 'error') await attempt(cashier.release(pumpNo));
  for (const sale of till.saleBook.open) await attempt(advance(till, cashier, sale));
  await attempt(till.sync.syncNow());
  for (let tries = 0; tries < 5 && till.outbox.store.getState().pending > 0; tries += 1) await attempt(till.sync.syncNow());
  for (const { item, state } of await till.outboxReview.unsent(50))
    if (state === 'failed') await attempt(till.outboxReview.acceptLoss(item.id, ''));

  const { pending, failed } = till.outbox.store.getState();
  const { link, pumps } = till.controller.store.getState();
  return (
    link === 'connected' &&
    !till.operators.store.getState().locked &&
    pending + failed + till.saleBook.open.length === 0 &&
    Object.values(pumps).every(({ fill, deliveries }) => !fill && deliveries.length === 0)
  );
}

/** The faults stop, the drivers hang up, and the staff finish every sale and close their shifts. */
export async function windDown(world, attempt) {
  for (const station of world.stations) {
    station.journal.failAt(Infinity);
    for (const pump of station.usedPumps) if (pump.state === 'flowing') pump.halt();
  }
  for (const counter of world.counters) {
    Object.assign(counter, { writesToLive: Infinity, mishaps: [], losePushReply: false });
    counter.till.internet.set(true);
  }
  for (let round = 0, done = false; !done && round < MOST_ROUNDS; round += 1) {
    await heal(world, () => true);
    await world.pass(2500);
    done = true;
    for (const counter of world.counters) done = (await tidy(world, counter, attempt)) && done;
  }
  for (const counter of world.counters) await attempt(cashierAt(world, counter).closeShift());
  for (const { till } of world.counters) await attempt(till.sync.syncNow());
}
