import { CUSTOMERS } from '@/dev/sample/codes';
import { useRig } from '../rig/useRig';

const DAYS = 7;
/** The full size is 10,000, which takes minutes. */
const SALES = Number(process.env.OFFLINE_SALES ?? 350);
const rig = useRig();

test(
  `a till that was offline for a week and ${SALES} sales drains completely while it keeps selling`,
  async () => {
    const till = await rig.addTill({ scripted: true, as: 'supervisor' });
    const [coffee] = (await till.productFinder.search('Coffee')).products;
    const sold = { count: 0, total: 0 };
    async function sell() {
      await till.cart.addProduct(coffee);
      if (sold.count % 10 === 0) await till.attach(CUSTOMERS.gold.cardCode);
      sold.total += (await till.payCash()).total;
      sold.count += 1;
    }

    till.internet.set(false);
    for (let day = 1; day <= DAYS; day += 1) {
      till.clock.jumpTo(new Date(Date.now() - (DAYS - day + 1) * 86_400_000).toISOString());
      await till.actAs('supervisor');
      while (sold.count < (SALES * day) / DAYS) await sell();
      await till.shiftReports.closeShift(0);
      await till.shifts.open(0);
    }
    till.clock.jumpTo(new Date().toISOString());
    await till.actAs('supervisor');
    await rig.server.query(`update token set expires_at = expires_at - interval '${DAYS} days'`);
    await rig.server.query(`update device set bound_at = bound_at - interval '${DAYS} days'`);

    till.internet.set(true);
    let draining = true;
    const drained = till.sync.syncNow().finally(() => (draining = false));
    while (draining && till.outbox.store.getState().pending > 50) {
      await sell();
      await Promise.race([drained, new Promise(resolve => setTimeout(resolve, 100))]);
    }
    await drained;
    await till.sync.syncNow();

    expect(sold.count).toBeGreaterThan(SALES);
    expect(await rig.server.query('select count(*), sum(total)::bigint as total from sale')).toEqual([sold]);
    expect(await rig.server.query('select kind from flag where resolved_at is null')).toEqual([]);
    expect(till.outbox.store.getState()).toEqual({ pending: 0, failed: 0 });
  },
  60_000 + SALES * 100
);
