import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { goodsId } from '@/dev/sample/goods';
import { goOffline, goOnline, lose } from '@/test/rig/mishaps';
import { useRig } from '@/test/rig/useRig';
import { addAccount, addCustomer } from '@/test/server/builders';

const rig = useRig();
const PRICES = { 'Car wash': 1000, 'Jump leads': 2000, 'Breakdown kit': 4000 };

const syncLosing = (what, paths) => async till => {
  lose(till, what, paths);
  await till.sync.syncNow().catch(() => undefined);
};

/** What may come between two offline sales. */
const BETWEEN = {
  nothing: () => undefined,
  restart: till => till.restart(),
  sync: goOnline,
  pushLost: syncLosing('requests', /outbox/),
  pushReplyLost: syncLosing('replies', /outbox/),
  pushWithoutPull: syncLosing('replies', /catalogue/),
  async fullRefresh(till) {
    await goOnline(till);
    await till.sync.refreshCatalogue();
  },
  async freshBalanceAfterLostReply(till, account) {
    await BETWEEN.pushReplyLost(till);
    await till.guard.allowance(account.id);
  },
  async staleBalance(till, account) {
    await BETWEEN.pushLost(till);
    await till.guard.allowance(account.id);
  },
};

const steps = fc.array(
  fc.record({
    buy: fc.constantFrom(...Object.keys(PRICES), 'a top-up'),
    then: fc.array(fc.constantFrom(...Object.keys(BETWEEN)), { maxLength: 2 }),
  }),
  { minLength: 6, maxLength: 10 }
);

test('offline, an account spends its cached balance once and no more, whatever comes between the sales', async () => {
  const till = await rig.addTill();
  const allowedProductIds = Object.keys(PRICES).map(goodsId);
  let refusals = 0;

  const property = fc.asyncProperty(steps, async script => {
    const { id: customerId, cardCode } = await addCustomer(rig.server);
    const account = await addAccount(rig.server, { customerId, balance: 7000, creditLimit: 50_000, allowedProductIds });
    await goOnline(till);
    let left = account.balance;

    for (const { buy, then } of script) {
      await goOffline(till);
      expect((await till.guard.allowance(account.id)).amount).toBe(left);
      const amount = PRICES[buy];
      if (amount) {
        await till.attach(cardCode);
        const sale = await till.addGoods(buy);
        const paying = till.payment.pay(sale.id, amount, {
          method: 'account',
          accountId: account.id,
          amount,
          vehicle: { plate: null, odometer: null },
        });
        if (amount <= left) left -= (await paying).total;
        else {
          await expect(paying).rejects.toThrow('notEnoughFunds');
          await till.cart.clear();
          refusals += 1;
        }
      } else left += (await till.topUps.payCash({ id: randomUUID(), customerId, accountId: account.id, amount: 1000 }, 1000)).amount;
      for (const name of then) await BETWEEN[name](till, account);
    }

    await goOnline(till);
    expect((await till.lookups.cached(customerId)).accounts[0].balance).toBe(left);
    expect(await rig.server.query('select balance from account where id = $1', account.id)).toEqual([{ balance: left }]);
  });
  await fc.assert(property, { seed: 3, numRuns: 15 });
  expect(refusals).toBeGreaterThan(10);
});
