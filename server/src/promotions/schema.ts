import type { Tier } from '@pumpside/domain/catalogue';
import { cents } from '@pumpside/domain/money';
import type { Coupon, DiscountRule } from '@pumpside/domain/promotions';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { product } from '../catalogue/schema';
import { customer } from '../customers/schema';
import { editVersion, generatedId, instant, money, stamp, whole } from '../database/columns';
import { station } from '../stations/schema';

export const discountRule = pgTable(
  'discount_rule',
  {
    id: generatedId(),
    stationId: text()
      .notNull()
      .references(() => station.id),
    productId: text().references(() => product.id),
    tier: text().$type<Tier>(),
    kind: text().$type<DiscountRule['kind']>().notNull(),
    value: integer().notNull(),
    priority: integer().notNull().default(0),
    active: boolean().notNull().default(true),
    version: editVersion(),
    updatedAt: stamp(),
  },
  table => [index('discount_rule_changed').on(table.stationId, table.updatedAt)]
);

export const couponBatch = pgTable('coupon_batch', {
  id: generatedId(),
  stationId: text()
    .notNull()
    .references(() => station.id),
  name: text().notNull(),
  size: integer().notNull(),
  version: editVersion(),
  createdAt: stamp(),
});

export const coupon = pgTable(
  'coupon',
  {
    /** As `codeKey` gives it. */
    code: text().primaryKey(),
    /** The station that issued it. Every station takes it. */
    stationId: text()
      .notNull()
      .references(() => station.id),
    batchId: text().references(() => couponBatch.id),
    kind: text().$type<Coupon['kind']>().notNull(),
    value: whole().notNull(),
    productId: text().references(() => product.id),
    minTotal: money().notNull().default(cents(0)),
    validFrom: instant().notNull(),
    validTo: instant().notNull(),
    singleUse: boolean().notNull(),
    customerId: text().references(() => customer.id),
    /** Only a single-use coupon is ever marked used. */
    usedAt: instant(),
    usedBySaleId: uuid(),
    version: editVersion(),
    createdAt: stamp(),
    updatedAt: stamp(),
  },
  table => [
    index('coupon_changed').on(table.updatedAt),
    index('coupon_of_batch').on(table.batchId, table.code),
    index('coupon_single')
      .on(table.createdAt, table.code)
      .where(sql`batch_id is null`),
    index('coupon_spent')
      .on(table.batchId)
      .where(sql`used_at is not null`),
    index('coupon_customer')
      .on(table.customerId)
      .where(sql`customer_id is not null`),
  ]
);
