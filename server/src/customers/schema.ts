import type { Account, Tier } from '@pumpside/domain/catalogue';
import { cents } from '@pumpside/domain/money';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { editVersion, generatedId, knownTimeZone, money, stamp, volume, whole } from '../database/columns';

/** What tills get. Only `postPoints` changes the balance and the revision. */
export const customer = pgTable(
  'customer',
  {
    id: generatedId(),
    /** As `codeKey` gives it. */
    cardCode: text().notNull().unique('customer_card'),
    /** The phone-style identifier, as `phoneKey` gives it. */
    phone: text(),
    initials: text().notNull(),
    tier: text().$type<Tier>().notNull().default('basic'),
    pointsBalance: whole().notNull().default(0),
    blocked: boolean().notNull().default(false),
    revision: integer().notNull().default(0),
    /** Counts edits of the details too. */
    version: editVersion(),
    updatedAt: stamp(),
  },
  table => [
    uniqueIndex('customer_phone')
      .on(table.phone)
      .where(sql`phone is not null`),
    index('customer_blocked')
      .on(table.id)
      .where(sql`blocked`),
    index('customer_changed').on(table.updatedAt),
  ]
);

/** What tills never get. Kept apart, so that a sale's points do not rewrite the search indexes either. */
export const customerDetails = pgTable(
  'customer_details',
  {
    customerId: text()
      .primaryKey()
      .references(() => customer.id),
    name: text().notNull(),
    email: text(),
    /** As it was typed. */
    phone: text(),
    /** The card that an import brought. The same file still finds the customer once that card has been replaced. */
    importedCard: text(),
    searchKey: text().notNull(),
    createdAt: stamp(),
  },
  table => [
    index('customer_order').on(table.searchKey, table.customerId),
    index('customer_search').using('gin', sql`search_key gin_trgm_ops`),
    index('customer_imported_card')
      .on(table.importedCard)
      .where(sql`imported_card is not null`),
    index('customer_email')
      .on(table.email)
      .where(sql`email is not null`),
  ]
);

/** Only `postToAccount` changes the balance and the revision. */
export const account = pgTable(
  'account',
  {
    id: generatedId(),
    customerId: text()
      .notNull()
      .references(() => customer.id),
    type: text().$type<Account['type']>().notNull(),
    balance: money().notNull().default(cents(0)),
    creditLimit: money().notNull().default(cents(0)),
    dailyVolumeLimit: volume(),
    timeZone: text().notNull(),
    allowedProductIds: text().array().notNull().default([]),
    anyProduct: boolean().notNull().default(false),
    vehiclePlates: text().array().notNull().default([]),
    blocked: boolean().notNull().default(false),
    revision: integer().notNull().default(0),
    version: editVersion(),
    createdAt: stamp(),
    updatedAt: stamp(),
  },
  table => [index('account_customer').on(table.customerId), index('account_changed').on(table.updatedAt), knownTimeZone('account')]
);
