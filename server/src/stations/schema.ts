import type { Station } from '@pumpside/domain/catalogue';
import { DEFAULT_PORT } from '@pumpside/domain/link/pairing';
import type { Percent } from '@pumpside/domain/money';
import { boolean, customType, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { editVersion, generatedId, instant, knownTimeZone, stamp } from '../database/columns';

export const station = pgTable(
  'station',
  {
    id: generatedId(),
    name: text().notNull(),
    currency: text().notNull(),
    taxRate: integer().$type<Percent>().notNull(),
    timeZone: text().notNull(),
    controllerHost: text(),
    controllerPort: integer().notNull().default(DEFAULT_PORT),
    controllerTls: boolean().notNull().default(false),
    /** The secret that pairs a till with the bridge. It is never part of a `Station`. */
    controllerKey: text(),
    seller: jsonb().$type<Station['seller']>().notNull(),
    version: editVersion(),
    createdAt: stamp(),
    updatedAt: stamp(),
  },
  () => [knownTimeZone('station')]
);

/** A set of whole numbers, stored as its runs. */
const runs = customType<{ data: string }>({ dataType: () => 'int8multirange' });

export const device = pgTable(
  'device',
  {
    id: generatedId(),
    stationId: text()
      .notNull()
      .references(() => station.id),
    name: text().notNull(),
    keyHash: text().notNull().unique('device_key'),
    receiptPrefix: text().notNull().unique('device_receipt_prefix'),
    boundAt: stamp(),
    revokedAt: instant(),
    /** Right to the minute. */
    lastContactAt: stamp(),
    itemsReceived: integer().notNull().default(0),
    seqsReceived: runs().notNull().default('{}'),
    receiptsReceived: runs().notNull().default('{}'),
  },
  table => [index('device_station').on(table.stationId)]
);
