import { randomInt, randomUUID } from 'node:crypto';
import { tierSchema } from '@pumpside/domain/catalogue';
import { dayIn } from '@pumpside/domain/days';
import type { Instant } from '@pumpside/domain/fields';
import { cents } from '@pumpside/domain/money';
import { addDays, instantIn } from '@pumpside/domain/period';
import { discountRuleSchema } from '@pumpside/domain/promotions';
import { boundDevice } from '@pumpside/server/auth/identify';
import { product, stationProduct } from '@pumpside/server/catalogue/schema';
import { addCustomers } from '@pumpside/server/customers/addCustomers';
import { account, customer } from '@pumpside/server/customers/schema';
import { transaction, type Database, type Transaction } from '@pumpside/server/database/connect';
import { only } from '@pumpside/server/database/statement';
import { discountRule } from '@pumpside/server/promotions/schema';
import { customerFields, productFields, ruleFields, stationFields } from '@pumpside/server/pull/fields';
import { device, station } from '@pumpside/server/stations/schema';
import { eq, inArray } from 'drizzle-orm';
import { SAMPLE_STATION } from '../sample/codes';
import { MISHAPS } from './mishaps';
import { PastTill, staffAs } from './PastTill';
import { anyOf, usualSale, type Range, type Start } from './visits';

const stationId = SAMPLE_STATION.id;

/** From Sunday on. */
const SALES_BY_WEEKDAY = [18, 28, 26, 28, 32, 42, 34];
/** An hour appears as often as it is busy. */
const BUSY_HOURS = [6, 7, 7, 8, 8, 8, 9, 9, 10, 11, 12, 12, 13, 13, 14, 15, 15, 16, 16, 16, 17, 17, 17, 17, 18, 18, 18, 19, 19, 20, 21];
const SHIFTS = [
  { role: 'cashier', opens: 6, closes: 15 },
  { role: 'supervisor', opens: 15, closes: 22 },
] as const;
const VARIANCES = [0, 0, 0, 0, 0, 0, 20, -10, -55, 200, -500];

/** The history has customers of its own, so that those whose codes are printed keep their round balances. */
async function prepareRange(tx: Transaction): Promise<Range> {
  const own = only(await tx.select(stationFields).from(station).where(eq(station.id, stationId)));
  const enrol = async (wanted: Parameters<typeof addCustomers>[1]): Promise<Range['regulars']> => {
    const ids = (await addCustomers(tx, wanted)).map(({ id }) => id);
    return tx.select(customerFields).from(customer).where(inArray(customer.id, ids));
  };
  const regulars = await enrol(
    Array.from({ length: 24 }, (_, index) => ({ name: `Sample Regular ${index + 1}`, tier: tierSchema.options[index % 4] }))
  );
  const builders = only(await enrol([{ name: 'Sample Builders', email: 'builders@customers.example' }]));
  const fleet = { customer: builders, accountId: randomUUID(), plates: ['SB-11', 'SB-12', 'SB-14'] };

  const products = await tx
    .select(productFields)
    .from(stationProduct)
    .innerJoin(product, eq(product.id, stationProduct.productId))
    .where(eq(stationProduct.stationId, stationId));
  await tx.insert(account).values({
    id: fleet.accountId,
    customerId: builders.id,
    type: 'commercial',
    creditLimit: cents(2_000_000),
    timeZone: own.timeZone,
    allowedProductIds: products.flatMap(({ id, kind }) => (kind === 'fuel' ? id : [])),
    vehiclePlates: fleet.plates,
  });
  const rules = discountRuleSchema
    .array()
    .parse(await tx.select(ruleFields).from(discountRule).where(eq(discountRule.stationId, stationId)));
  return { products, rules, regulars, fleet, station: own };
}

async function bindPastTill(db: Database, boundAt: Instant): Promise<PastTill> {
  const id = randomUUID();
  await db.insert(device).values({ id, stationId, name: 'Shop counter', receiptPrefix: 'SHOP', keyHash: id, boundAt });
  return new PastTill(db, await boundDevice(db, id));
}

/** Gives the sample station days of trade that end now, so that its reports have something to show. */
export async function loadHistory(db: Database, days: number): Promise<void> {
  const range = await transaction(db, prepareRange);
  const { timeZone } = range.station;
  const now = Date.now();
  const today = dayIn(timeZone, new Date(now).toISOString());
  const till = await bindPastTill(db, instantIn(timeZone, addDays(today, -days)));

  for (let ago = days; ago >= 0; ago--) {
    const day = addDays(today, -ago);
    const midnight = Date.parse(instantIn(timeZone, day));
    const timeAt = (hour: number): Instant => new Date(Math.min(now, midnight + hour * 3_600_000)).toISOString();
    const hourNow = (now - midnight) / 3_600_000;
    const count = (SALES_BY_WEEKDAY[new Date(day).getUTCDay()] ?? 0) + randomInt(-3, 4);
    const hours = Array.from({ length: count }, () => anyOf(BUSY_HOURS) + Math.random()).sort((a, b) => a - b);
    const shifts = SHIFTS.filter(({ opens }, index) => index === 0 || opens < hourNow);

    for (const shift of shifts) {
      const operator = staffAs(shift.role);
      const startAt = (hour: number): Start => ({ id: randomUUID(), shiftId: till.shiftId, operator, createdAt: timeAt(hour) });
      for (const hour of hours) {
        if (hour >= shift.opens && hour < Math.min(shift.closes, hourNow)) await till.sell(usualSale(range, startAt(hour)));
      }
      if (shift === shifts.at(-1)) await MISHAPS[ago]?.({ db, till, range, start: startAt(shift.closes - 0.01) });
      await till.closeShift({ employeeId: operator.id, openedAt: timeAt(shift.opens), closedAt: timeAt(shift.closes) }, anyOf(VARIANCES));
    }
  }
}
