import { randomUUID } from 'node:crypto';
import { outstanding } from '@pumpside/domain/sale/balance';
import { reduceCart } from '@pumpside/domain/sale/cartEvents';
import { asPreset, newLine, newSale } from '@pumpside/domain/sale/draft';
import { reduceFuel } from '@pumpside/domain/sale/fuelEvents';
import { reducePayment } from '@pumpside/domain/sale/paymentEvents';

export const NOW = '2027-01-15T12:00:00.000Z';
export const PLACE = { pumpNo: 2, nozzleNo: 1 };

const line = (product, quantity) =>
  newLine(randomUUID(), { name: product.id, priceChanges: [], ...product }, quantity, { taxRate: 20_000 }, NOW);

export const goods = (id, price, count = 1) => ({
  type: 'lineAdded',
  line: line({ id, price, kind: 'goods', unit: 'piece' }, count * 100),
});

export const fuel = (presetMode, presetValue, price = 2000) => ({
  type: 'lineAdded',
  line: asPreset({ ...line({ id: 'diesel', price, kind: 'fuel', unit: 'litre' }, 0), nozzleId: '2-1', presetMode, presetValue }),
});

export const customer = (fields = {}) => ({
  type: 'customerAttached',
  customer: { id: 'customer', initials: 'SC', tier: 'basic', pointsBalance: 0, blocked: false, ...fields },
});

export const coupon = fields => ({
  type: 'couponAdded',
  coupon: {
    code: 'SAVE',
    kind: 'fixed',
    productId: null,
    minTotal: 0,
    validFrom: NOW,
    validTo: NOW,
    singleUse: true,
    usedAt: null,
    customerId: null,
    updatedAt: NOW,
    ...fields,
  },
});

export const rules = (...list) => ({
  type: 'termsRead',
  at: NOW,
  fuelPrice: null,
  rules: list.map((fields, index) => ({
    id: `rule-${index}`,
    productId: null,
    tier: null,
    priority: 1,
    active: true,
    updatedAt: NOW,
    ...fields,
  })),
});

export const cartOf = (...events) =>
  events.reduce(
    reduceCart,
    newSale({ id: randomUUID(), shiftId: randomUUID(), operator: { id: 'cashier', name: 'Cashier' }, createdAt: NOW })
  );

export function paid(sale, method = 'cash', amount = outstanding(sale), accountUse = undefined) {
  const payment = {
    id: randomUUID(),
    method,
    amount,
    accountId: accountUse?.accountId ?? null,
    cashGiven: method === 'cash' ? amount : null,
    approvalCode: method === 'card' ? 'A1' : null,
  };
  return reducePayment(method === 'card' ? reducePayment(sale, { type: 'cardStarted', amount }) : sale, {
    type: 'paymentTaken',
    payment,
    accountUse,
  });
}

const authorized = sale =>
  reduceFuel(sale, { type: 'authorized', nozzleId: '2-1', authorization: { authorizationId: randomUUID(), authorizedAt: NOW, ...PLACE } });

/** Authorizes a sale and finishes its fill. */
export function filled(sale, volume, amount) {
  const waiting = authorized(sale);
  const { unitPrice } = sale.lines.find(({ kind }) => kind === 'fuel');
  const delivery = {
    id: waiting.fueling.authorizationId,
    ...PLACE,
    volume,
    amount: amount ?? Math.round((volume * unitPrice) / 1000),
    unitPrice,
    finishedAt: NOW,
  };
  return reduceFuel(waiting, { type: 'finished', outcome: { delivery }, newId: randomUUID });
}
