import { nozzleIdOf } from '@pumpside/domain/catalogue';
import { parseCents, parseLitres } from '@pumpside/domain/decimal';
import { outstanding } from '@pumpside/domain/sale/balance';
import type { Role } from '@pumpside/domain/staff';
import { createTill, type Till } from '@/app/services/createTill';
import { LOGINS, type Login } from '@/dev/logins';
import { eventually } from '../eventually';
import { nodeDevice } from './nodeDevice';

export type NodeTillOptions = Parameters<typeof nodeDevice>[0] & {
  logins?: Record<Role, Login>;
  /** Replaces parts of what the entry point hands in, such as `controller` or `newId`. */
  platform?: object;
};

/** A cashier's usual steps. Amounts and litres are text, such as `'20.00'`, and goods go by name. */
function steps(till: Till) {
  const cashier = {
    async addGoods(...names: string[]) {
      for (const name of names) {
        const product = (await till.productFinder.search(name)).products.find(found => found.name === name);
        if (!product) throw new Error(`The till has no goods called ${name}.`);
        await till.cart.addProduct(product);
      }
      return till.cart.store.getState().sale;
    },
    attach: async (cardCode: string) => till.cart.attachCustomer((await till.lookups.customer(cardCode)).customer),
    addCoupon: async (code: string) => till.cart.addCoupon(await till.lookups.coupon(code)),
    payCash(given?: string) {
      const { sale } = till.cart.store.getState();
      return till.payment.pay(sale.id, outstanding(sale), { method: 'cash', given: given ? parseCents(given) : outstanding(sale) });
    },
    async sellGoods(...names: string[]) {
      await cashier.addGoods(...names);
      return cashier.payCash();
    },
    async prepay({ pump, nozzle = 1, amount, litres }: { pump: number; nozzle?: number; amount?: string; litres?: string }) {
      const order = amount ? { mode: 'amount', value: parseCents(amount) } : { mode: 'volume', value: parseLitres(litres) };
      await till.cart.addFuel(nozzleIdOf(pump, nozzle), order);
      return cashier.payCash();
    },
    fillUp: ({ pump, nozzle = 1, withCart = false }) => till.fueling.fillUp(nozzleIdOf(pump, nozzle), { withCart }),
    /** Resolves with the pump's tile once it has that status. */
    untilPump: (pumpNo: number, status: string) =>
      eventually(() => {
        const tile = till.pumpBoard.tile(pumpNo);
        if (tile.status !== status) throw new Error(`Pump ${pumpNo} is ${tile.status}, not ${status}.`);
        return tile;
      }),
  };
  return cashier;
}

/** A freshly installed till. It has every service as a property, and stays the same object through restarts. */
export async function nodeTill({ logins = LOGINS, platform, ...hardware }: NodeTillOptions = {}) {
  const { platform: devicePlatform, ...device } = nodeDevice(hardware);
  const services = {} as Till;
  const till = Object.assign(services, device, steps(services), {
    actAs: (role: Role) => services.operators.unlock(logins[role].employeeId, logins[role].pin),
    signInAs: (role: Role, serverUrl = services.api.access.getState().serverUrl) => services.session.signIn({ serverUrl, ...logins[role] }),
    /** What was not committed is lost. */
    async kill() {
      device.disk.kill();
      await services.shutDown?.();
    },
    /** Kills the till and starts it again. With null it stays locked. */
    async restart(role: Role | null = 'cashier') {
      await till.kill();
      Object.assign(services, await createTill({ ...devicePlatform(), ...platform }));
      if (role) await till.actAs(role);
    },
    /** After the link or the bridge was down, this stands in for the wait before reconnecting. */
    untilConnected: () =>
      eventually(() => {
        const { link } = services.controller.store.getState();
        if (link === 'connected') return;
        services.bridgeLink.retryNow();
        throw new Error(`The link to the pumps is ${link}.`);
      }),
  });
  await till.restart(null);
  return till;
}
export type NodeTill = Awaited<ReturnType<typeof nodeTill>>;
