import { randomUUID } from 'node:crypto';
import { priceReturn } from '@pumpside/domain/counter/returns';
import { dayIn } from '@pumpside/domain/days';
import { amountOf } from '@pumpside/domain/money';
import { priceSale } from '@pumpside/domain/pricing/priceSale';

// Payloads as a till would queue them.

const now = () => new Date().toISOString();

/** The quantity is in hundredths: 4000 is 40 litres, and 100 one piece. */
export function lineOf({ id, name, kind, unit, price, taxRate }, quantity = 100, changes = {}) {
  const isFuel = kind === 'fuel';
  return {
    ...{ id: randomUUID(), productId: id, name, kind, unit, quantity, unitPrice: price, taxRate: taxRate ?? 21_000 },
    ...{ nozzleId: isFuel ? '1-1' : null, presetMode: isFuel ? 'fill' : null, presetValue: null },
    pumpAmount: isFuel ? amountOf(quantity, price) : null,
    ...changes,
  };
}

/** A settled sale, paid in full by `account` if there is one and otherwise by `method`. Any other option replaces a field. */
export function saleOf(
  till,
  {
    lines,
    customer = null,
    account = null,
    method = 'cash',
    rules = [],
    coupons = [],
    points = 0,
    at = now(),
    deliveryId = randomUUID(),
    ...changes
  }
) {
  const attached = customer && { initials: 'TC', tier: customer.tier, pointsBalance: customer.pointsBalance };
  const terms = { lines, customer: attached, rules, coupons, pointsRequested: points, pricedAt: at };
  const priced = priceSale(terms);
  const fuel = lines.find(line => line.kind === 'fuel');
  const place = { pumpNo: 1, nozzleNo: 1 };
  const delivery = fuel && {
    id: deliveryId,
    ...place,
    volume: fuel.quantity,
    amount: fuel.pumpAmount,
    unitPrice: fuel.unitPrice,
    finishedAt: at,
  };
  const payMethod = account ? `${account.type}Account` : method;
  const paid = {
    accountId: account?.id ?? null,
    cashGiven: payMethod === 'cash' ? priced.total : null,
    approvalCode: payMethod === 'card' ? 'A1B2C3' : null,
  };
  return {
    ...terms,
    ...priced,
    ...paid,
    ...{ id: randomUUID(), shiftId: till.shiftId, operator: till.operator, state: 'completed', settlement: 'paid' },
    ...{ createdAt: at, settledAt: at, receiptNumber: till.nextReceipt(), customerId: customer?.id ?? null },
    couponCodes: priced.appliedCoupons.map(({ code }) => code),
    fueling: fuel ? { authorizationId: deliveryId, ...place, authorizedAt: at, delivery, typedBy: null } : null,
    accountUse: account && {
      ...{ accountId: account.id, method: payMethod, plate: account.vehiclePlates[0] ?? null, odometer: null },
      ...{ volume: fuel?.quantity ?? 0, day: dayIn(account.timeZone, at) },
    },
    ...{
      payments: [{ id: randomUUID(), method: payMethod, amount: priced.total, ...paid }],
      pendingCard: null,
      refunds: [],
      waived: 0,
      writeOff: null,
    },
    payMethod,
    ...changes,
  };
}

export const refundOf = ({ payMethod, accountId, approvalCode }, amount, state = 'given') => {
  return { id: randomUUID(), method: payMethod, amount, accountId, approvalCode, state };
};

export function voidOf(sale, approvedBy, changes = {}) {
  const refunds = [refundOf(sale, sale.total)];
  return {
    id: randomUUID(),
    saleId: sale.id,
    shiftId: sale.shiftId,
    reason: 'Rung up wrongly',
    refunds,
    approvedBy,
    at: now(),
    ...changes,
  };
}

/** Returns some of the sale's last line. */
export function returnOf(till, sale, approvedBy, { quantity = 100, earlier = [], ...changes } = {}) {
  const { refunds, ...priced } = priceReturn(sale, earlier, { [sale.lines.at(-1).id]: quantity }, randomUUID);
  return {
    ...voidOf(sale, approvedBy, { reason: 'Faulty', refunds: refunds.map(refund => ({ ...refund, state: 'given' })) }),
    ...{ receiptNumber: till.nextReceipt(), customerId: sale.customerId },
    ...priced,
    ...changes,
  };
}

export function shiftOf(till, changes = {}) {
  return {
    ...{ id: till.shiftId, stationId: till.stationId, employeeId: till.operator.id, state: 'open', openedAt: now(), openingFloat: 10_000 },
    ...{ closedAt: null, closedBy: null, countedCash: null, expectedCash: null },
    ...changes,
  };
}

export function topUpOf(till, account, amount) {
  return {
    ...{ id: randomUUID(), shiftId: till.shiftId, receiptNumber: till.nextReceipt(), accountId: account.id },
    ...{ method: 'cash', amount, cashGiven: amount, approvalCode: null, operator: till.operator, at: now() },
  };
}

export function cashMovementOf(till, kind, amount) {
  return { id: randomUUID(), shiftId: till.shiftId, kind, amount, reason: 'As counted', saleId: null, operator: till.operator, at: now() };
}

export const lossOf = (item, approvedBy) => ({ itemId: item.id, note: 'The customer has left', approvedBy, at: now() });
