import type { Actor } from '@pumpside/domain/staff';
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { account, customer } from '../customers/schema';
import { instant, money, stamp, whole } from '../database/columns';

const entryColumns = () => ({
  /** The balance's revision after this entry, which orders its entries. */
  revision: integer().notNull(),
  stationId: text(),
  saleId: uuid(),
  /** As it is printed. */
  receiptNumber: text(),
  note: text(),
  actor: jsonb().$type<Actor>(),
  /** When it happened. An offline sale is posted later. */
  at: instant().notNull(),
  postedAt: stamp(),
});

/** Append-only. */
export const pointsEntry = pgTable(
  'points_entry',
  {
    customerId: text()
      .notNull()
      .references(() => customer.id),
    kind: text({ enum: ['sale', 'void', 'return', 'adjustment', 'opening'] }).notNull(),
    points: whole().notNull(),
    balanceAfter: whole().notNull(),
    ...entryColumns(),
  },
  table => [primaryKey({ columns: [table.customerId, table.revision] })]
);

/** Append-only. A charge is negative. */
export const accountEntry = pgTable(
  'account_entry',
  {
    accountId: text()
      .notNull()
      .references(() => account.id),
    kind: text({ enum: ['sale', 'void', 'return', 'topUp', 'payment', 'adjustment', 'opening'] }).notNull(),
    amount: money().notNull(),
    balanceAfter: money().notNull(),
    /** Centilitres that count against the limit of `day`. A void's are negative. */
    volume: whole().notNull(),
    day: date(),
    productId: text(),
    plate: text(),
    odometer: integer(),
    ...entryColumns(),
  },
  table => [primaryKey({ columns: [table.accountId, table.revision] }), index('account_entry_time').on(table.accountId, table.at)]
);

/** The sum of each day's `volume` in the ledger, so that a fleet's thousandth fill of the day costs no more than its first. */
export const accountDay = pgTable(
  'account_day',
  { accountId: text().notNull(), day: date().notNull(), volume: whole().notNull() },
  table => [primaryKey({ columns: [table.accountId, table.day] })]
);
