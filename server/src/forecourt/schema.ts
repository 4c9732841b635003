import type { ReviewItem } from '@pumpside/domain/forecourt/review';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { product } from '../catalogue/schema';
import { instant } from '../database/columns';
import { station } from '../stations/schema';

export const nozzle = pgTable(
  'nozzle',
  {
    stationId: text()
      .notNull()
      .references(() => station.id),
    /** As `nozzleIdOf` gives it. */
    id: text().notNull(),
    pumpNo: integer().notNull(),
    nozzleNo: integer().notNull(),
    productId: text()
      .notNull()
      .references(() => product.id),
  },
  table => [primaryKey({ columns: [table.stationId, table.id] })]
);

export const reviewItem = pgTable(
  'review_item',
  {
    id: uuid().primaryKey(),
    stationId: text().notNull(),
    deviceId: text().notNull(),
    shiftId: uuid(),
    reason: text().$type<ReviewItem['reason']>().notNull(),
    raisedAt: instant().notNull(),
    resolvedAt: instant(),
    record: jsonb().$type<ReviewItem>().notNull(),
  },
  table => [index('review_item_station').on(table.stationId, table.raisedAt)]
);
