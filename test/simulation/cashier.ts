import { outstanding, refundsDue } from '@pumpside/domain/sale/balance';

/** The steps that move money, noting what goes into the drawer and which receipts are shown. */
export function cashierAt(world, counter) {
  const { till } = counter;
  const cashIn = transfers => transfers.filter(({ method }) => method === 'cash').reduce((sum, { amount }) => sum + amount, 0);

  const cashier = {
    shown(record) {
      if (record?.receiptNumber)
        world.seen.receipts.add(`${record.receiptNumber.prefix}-${String(record.receiptNumber.counter).padStart(6, '0')}`);
      return record;
    },

    /** Notes whether the server granted a hold during a step that committed a sale to spending. */
    async spending(step) {
      const before = till.saleBook.open;
      counter.lastHold = null;
      try {
        return await step();
      } finally {
        const changed = [
          ...before.filter(({ id }) => !till.saleBook.find(id)),
          ...till.saleBook.open.filter(sale => !before.includes(sale)),
        ];
        for (const { id } of changed.filter(sale => before.find(({ id }) => id === sale.id)?.state !== 'awaitingFuel')) {
          world.seen[counter.lastHold === id ? 'held' : 'excused'].add(id);
        }
      }
    },

    /** False when the fill's driver has gone to another till, and that till still has the fill. */
    serves(sale) {
      const id = sale.fueling?.authorizationId ?? sale.id;
      const stillThere = world.driverAt.get(id)?.till.disk.db.get('SELECT 1 FROM nozzle_run WHERE id = ?', id);
      if (!stillThere) world.driverAt.set(id, counter);
      return world.driverAt.get(id) === counter;
    },

    async pay(sale, tender) {
      const due = outstanding(sale);
      try {
        const pay = () => till.payment.pay(sale.id, due, due === 0 ? { method: 'none' } : tender);
        return cashier.shown(await (due === sale.total || tender.method === 'account' ? cashier.spending(pay) : pay()));
      } finally {
        // After a crash the cashier keeps the cash if the till shows it as taken, and hands it back if not.
        const stored = till.disk.db.get(`SELECT json_array_length(doc, '$.payments') AS payments FROM sale WHERE id = ?`, sale.id);
        if (tender.method === 'cash' && stored?.payments > sale.payments.length) counter.drawer += Math.min(tender.given, due);
      }
    },

    async undoPayments(sale) {
      await till.payment.undoPayments(sale.id);
      counter.drawer -= cashIn(sale.payments);
    },

    async giveRefunds(sale) {
      for (const refund of refundsDue(sale)) {
        cashier.shown(await till.payment.giveRefund(sale.id, refund.id, 'R123'));
        counter.drawer -= cashIn([refund]);
      }
    },

    async correct(started) {
      const record = cashier.shown((await started) ?? (await till.corrections.approveCard('R456')));
      counter.drawer -= cashIn(record.refunds);
    },

    /** Types what the pump shows, or nothing if the supervisor cannot tell that the figure is this sale's. */
    async release(pumpNo) {
      const run = till.nozzleBook.runs.find(each => each.pumpNo === pumpNo);
      const pump = counter.station.pumps.pump(pumpNo);
      const shown = [pump.display, ...pump.history].find(
        transaction => transaction && transaction.no === world.transactionNos.get(run?.authorizationId)
      );
      await till.stalledFills.release(pumpNo, shown?.volume ?? 0);
    },

    async closeShift() {
      const { id } = await till.shiftReports.closeShift(Math.max(0, counter.drawer));
      world.seen.drawers.set(id, counter.drawer);
    },

    /** Gets the till to its Sell tab, whatever happened to it. */
    async getReady() {
      if (counter.dead) await counter.restart();
      if (!till.session.store.getState().signedIn) await till.signInAs('cashier');
      if (till.operators.store.getState().locked || till.operators.store.getState().operator?.role !== 'supervisor')
        await till.actAs('supervisor');
      if (till.corrections.store.getState().waiting) await cashier.correct(null);
      if (till.shifts.store.getState().shift) return;
      await till.shifts.open(10_000);
      counter.drawer = 10_000;
    },
  };
  return cashier;
}
