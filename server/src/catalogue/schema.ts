import type { Product } from '@pumpside/domain/catalogue';
import type { Percent, UnitPrice } from '@pumpside/domain/money';
import type { Actor } from '@pumpside/domain/staff';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { editVersion, generatedId, instant, serialId, stamp } from '../database/columns';
import { station } from '../stations/schema';

/** A product's name as `searchKey` folds it: its search key without the barcode. */
export const productNameKey = sql<string>`regexp_replace(search_key, ' [^ ]*$', '')`;

/** What every station shares. */
export const product = pgTable(
  'product',
  {
    id: generatedId(),
    /** The station that created it, and the only one that may change this row. */
    ownerStationId: text()
      .notNull()
      .references(() => station.id),
    name: text().notNull(),
    shortName: text(),
    kind: text().$type<Product['kind']>().notNull(),
    unit: text().$type<Product['unit']>().notNull(),
    barcode: text(),
    minimumAge: integer(),
    /** These two come from `productKeys`. */
    barcodeKey: text().unique('product_barcode'),
    searchKey: text().notNull(),
    version: editVersion(),
    createdAt: stamp(),
  },
  table => [
    index('product_order').on(table.searchKey, table.id),
    index('product_search').using('gin', sql`search_key gin_trgm_ops`),
    index('product_name').on(productNameKey),
    index('product_grades')
      .on(table.searchKey, table.id)
      .where(sql`kind = 'fuel'`),
  ]
);

/** A station's range. Its tills get exactly the products that have a row here, so a row is made inactive and never deleted. */
export const stationProduct = pgTable(
  'station_product',
  {
    stationId: text()
      .notNull()
      .references(() => station.id),
    productId: text()
      .notNull()
      .references(() => product.id),
    taxRate: integer().$type<Percent>(),
    active: boolean().notNull().default(true),
    version: editVersion(),
    /** Triggers also move it when the product or one of its prices changes. */
    updatedAt: stamp(),
  },
  table => [
    primaryKey({ columns: [table.stationId, table.productId] }),
    index('station_product_sellers').on(table.productId),
    index('station_product_changed').on(table.stationId, table.updatedAt),
  ]
);

/** Past, present and scheduled prices. The one in force is the latest that has begun and is not cancelled. */
export const price = pgTable(
  'price',
  {
    id: serialId(),
    stationId: text().notNull(),
    productId: text()
      .notNull()
      .references(() => product.id),
    price: integer().$type<UnitPrice>().notNull(),
    validFrom: stamp(),
    setBy: jsonb().$type<Actor>(),
    createdAt: stamp(),
    cancelledAt: instant(),
  },
  table => [
    index('price_history').on(table.productId, table.stationId, table.validFrom, table.id),
    index('price_scheduled')
      .on(table.stationId, table.validFrom)
      .where(sql`valid_from > created_at`),
  ]
);

/** Rules, coupons, tiers and tax rates as they were before each change, kept by triggers. An offline till may still sell on them. */
export const formerTerms = pgTable(
  'former_terms',
  { id: serialId(), subject: text().notNull(), record: jsonb().notNull(), endedAt: stamp() },
  table => [index('former_terms_subject').on(table.subject)]
);
