import { randomInt, randomUUID } from 'node:crypto';
import { nozzleIdOf, type Customer, type Product, type Station } from '@pumpside/domain/catalogue';
import { dayIn } from '@pumpside/domain/days';
import type { Delivery } from '@pumpside/domain/delivery';
import type { Instant } from '@pumpside/domain/fields';
import { amountOf, centilitres, cents, pieces } from '@pumpside/domain/money';
import type { DiscountRule } from '@pumpside/domain/promotions';
import { completed, withPayments } from '@pumpside/domain/sale/balance';
import { reduceCart } from '@pumpside/domain/sale/cartEvents';
import { newLine, newSale } from '@pumpside/domain/sale/draft';
import type { Payment } from '@pumpside/domain/sale/payment';
import type { Sale } from '@pumpside/domain/sale/sale';
import { GRADES, SAMPLE_STATION } from '../sample/codes';

export interface Range {
  station: Station;
  products: Product[];
  rules: DiscountRule[];
  regulars: Customer[];
  fleet: { customer: Customer; accountId: string; plates: string[] };
}

export type Start = Parameters<typeof newSale>[0];
type Grade = (typeof GRADES)[keyof typeof GRADES];

const { diesel, unleaded95, super98 } = GRADES;

export const anyOf = <Item>(items: readonly Item[]): Item => items[randomInt(items.length)] as Item;
const chance = (percent: number): boolean => randomInt(100) < percent;

export function deliveryOf({ nozzleNo, price }: Grade, finishedAt: Instant): Delivery {
  const volume = centilitres(randomInt(1200, 6200));
  const unitPrice = price as Delivery['unitPrice'];
  const pumpNo = randomInt(SAMPLE_STATION.pumps) + 1;
  return { id: randomUUID(), pumpNo, nozzleNo, volume, unitPrice, amount: amountOf(volume, unitPrice), finishedAt };
}

/** An unpaid sale, priced as a till prices it. */
export function visit(range: Range, start: Start, wants: { grade?: Grade; goods?: number; customer?: Customer }): Sale {
  const at = start.createdAt;
  let sale = { ...newSale(start), rules: range.rules };
  const fuel = range.products.find(({ id }) => id === wants.grade?.id);
  if (wants.grade && fuel) {
    const delivery = deliveryOf(wants.grade, at);
    const { id, pumpNo, nozzleNo, volume, amount } = delivery;
    const line = newLine(randomUUID(), fuel, volume, range.station, at);
    sale.lines = [{ ...line, nozzleId: nozzleIdOf(pumpNo, nozzleNo), presetMode: 'fill', pumpAmount: amount }];
    sale.fueling = { authorizationId: id, pumpNo, nozzleNo, authorizedAt: at, delivery, typedBy: null };
  }
  const everyday = range.products.filter(({ kind, price }) => kind === 'goods' && price <= 10_000);
  for (let count = wants.goods ?? 0; count > 0; count--) {
    sale = reduceCart(sale, { type: 'lineAdded', line: newLine(randomUUID(), anyOf(everyday), pieces(1), range.station, at) });
  }
  if (wants.customer) sale = reduceCart(sale, { type: 'customerAttached', customer: wants.customer });
  return completed(reduceCart(sale, { type: 'termsRead', rules: range.rules, fuelPrice: null, at }));
}

export function paidBy(method: Payment['method'], sale: Sale): Sale {
  const payment = {
    id: randomUUID(),
    method,
    amount: sale.total,
    accountId: sale.accountUse?.accountId ?? null,
    approvalCode: method === 'card' ? String(randomInt(100_000, 1_000_000)) : null,
    cashGiven: method === 'cash' ? cents(Math.ceil(sale.total / 1000) * 1000) : null,
  };
  return completed(withPayments(sale, [payment]));
}

export function fleetFill(range: Range, start: Start): Sale {
  const { customer, accountId, plates } = range.fleet;
  const sale = visit(range, start, { grade: diesel, customer });
  const volume = centilitres(sale.lines[0]?.quantity ?? 0);
  const day = dayIn(range.station.timeZone, start.createdAt);
  const method = 'commercialAccount';
  return paidBy(method, { ...sale, accountUse: { accountId, method, plate: anyOf(plates), odometer: null, volume, day } });
}

export function usualSale(range: Range, start: Start): Sale {
  if (chance(5)) return fleetFill(range, start);
  const grade = chance(75) ? anyOf([diesel, diesel, diesel, unleaded95, unleaded95, unleaded95, unleaded95, super98]) : undefined;
  const wants = { grade, goods: randomInt(grade ? 0 : 1, 3), customer: chance(25) ? anyOf(range.regulars) : undefined };
  return paidBy(chance(68) ? 'card' : 'cash', visit(range, start, wants));
}
