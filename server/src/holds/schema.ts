import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, money, volume, whole } from '../database/columns';

/** What an open sale has reserved. */
export const hold = pgTable(
  'hold',
  {
    saleId: uuid().primaryKey(),
    stationId: text().notNull(),
    customerId: text(),
    points: whole().notNull(),
    accountId: text(),
    amount: money().notNull(),
    volume: volume().notNull(),
    day: date(),
    couponCodes: text().array().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    index('hold_customer').on(table.customerId),
    index('hold_account').on(table.accountId),
    index('hold_coupons').using('gin', table.couponCodes).with({ fastupdate: false }),
  ]
);
