import { randomUUID } from 'node:crypto';
import { centilitres } from '@pumpside/domain/money';
import { reducePayment } from '@pumpside/domain/sale/paymentEvents';
import { account } from '@pumpside/server/customers/schema';
import type { Database } from '@pumpside/server/database/connect';
import { eq, sql } from 'drizzle-orm';
import { GRADES } from '../sample/codes';
import { staffAs, type PastTill } from './PastTill';
import { deliveryOf, fleetFill, paidBy, visit, type Range, type Start } from './visits';

type Mishap = (scene: { db: Database; till: PastTill; range: Range; start: Start }) => Promise<unknown>;

const driveOff =
  (plate: string, note: string): Mishap =>
  ({ till, range, start }) => {
    const writeOff = { kind: 'driveOff', plate, note, approvedBy: staffAs('supervisor') } as const;
    return till.sell(reducePayment(visit(range, start, { grade: GRADES.unleaded95 }), { type: 'writtenOff', writeOff }));
  };

const wrongSale: Mishap = async ({ till, range, start }) =>
  till.voidSale(await till.sell(paidBy('cash', visit(range, start, { goods: 2 }))), 'The customer changed their mind');

const parkedFill: Mishap = ({ till, start: { shiftId, createdAt: raisedAt } }) => {
  const fill = { delivery: deliveryOf(GRADES.diesel, raisedAt), productId: GRADES.diesel.id, volumeRecorded: centilitres(0) };
  return till.push(
    { entity: 'review', payload: { id: randomUUID(), shiftId, reason: 'parked', saleId: null, raisedAt, resolution: null, ...fill } },
    raisedAt
  );
};

/** The fleet's credit is cut to what it has used, and a till that has not heard of it fills one more van. */
const overdraft: Mishap = async ({ db, till, range, start }) => {
  await db
    .update(account)
    .set({ creditLimit: sql`1000 - ${account.balance}` })
    .where(eq(account.id, range.fleet.accountId));
  await till.sell(fleetFill(range, start));
};

/** What went wrong at the end of a day, by how many days ago that was. The overdraft is last, so that no fleet fill follows it. */
export const MISHAPS: Record<number, Mishap> = {
  17: driveOff('HR-907', 'Grey van, left by the back exit'),
  9: wrongSale,
  4: driveOff('HR-552', 'Red hatchback, on camera 2'),
  3: wrongSale,
  2: parkedFill,
  0: overdraft,
};
