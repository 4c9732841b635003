import type { ApiErrorBody } from '@pumpside/domain/api/auth';
import type { OutboxEntity, OutboxItem } from '@pumpside/domain/api/outbox';
import type { Actor } from '@pumpside/domain/staff';
import { index, integer, json, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { generatedId, instant, money, stamp } from '../database/columns';

/** Every accepted item, for good: its idempotency key, what it said and what it was answered. */
export const receivedItem = pgTable('received_item', {
  id: uuid().primaryKey(),
  stationId: text().notNull(),
  deviceId: text().notNull(),
  seq: integer().notNull(),
  entity: text().$type<OutboxEntity>(),
  payloadHash: text().notNull(),
  /** Null, like the entity, if it could not be read and a supervisor ended its dispute. */
  payload: json().$type<OutboxItem['payload']>(),
  customerRevision: integer(),
  accountRevision: integer(),
  receivedAt: stamp(),
});

/** A refused item still happened at the till. */
export const dispute = pgTable(
  'dispute',
  {
    id: generatedId(),
    itemId: uuid().notNull(),
    payloadHash: text().notNull(),
    stationId: text().notNull(),
    deviceId: text().notNull(),
    /** The whole item as it was sent. It is text, since it may hold what jsonb refuses. */
    body: text().notNull(),
    /** These four are null where the item lacks them or cannot be read. */
    entity: text().$type<OutboxEntity>(),
    saleId: uuid(),
    receiptNumber: text(),
    amount: money(),
    /** The latest refusal. */
    refusal: jsonb().$type<ApiErrorBody>().notNull(),
    attempts: integer().notNull().default(1),
    raisedAt: stamp(),
    state: text({ enum: ['open', 'accepted', 'acceptedAtLoss', 'voided'] })
      .notNull()
      .default('open'),
    resolvedAt: instant(),
    resolvedBy: jsonb().$type<Actor>(),
    note: text(),
  },
  table => [
    unique('dispute_item').on(table.itemId, table.payloadHash),
    index('dispute_station').on(table.stationId, table.state, table.raisedAt),
    index('dispute_sale').on(table.saleId),
  ]
);
export type Dispute = typeof dispute.$inferSelect;
