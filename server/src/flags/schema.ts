import type { FlagKind } from '@pumpside/domain/api/outbox';
import type { Actor } from '@pumpside/domain/staff';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, serialId, stamp } from '../database/columns';

/** Something that was accepted and that a person should look at. */
export const flag = pgTable(
  'flag',
  {
    id: serialId(),
    stationId: text().notNull(),
    deviceId: text().notNull(),
    kind: text().$type<FlagKind>().notNull(),
    saleId: uuid(),
    customerId: text(),
    accountId: text(),
    /** `flagKindSchema` lists them for each kind. */
    details: jsonb().$type<Record<string, string | number>>().notNull(),
    raisedAt: stamp(),
    resolvedAt: instant(),
    /** Null if it ended by itself, as a gap in receipt numbers does when the receipts arrive. */
    resolvedBy: jsonb().$type<Actor>(),
    note: text(),
  },
  table => [
    index('flag_station').on(table.stationId, table.resolvedAt, table.raisedAt),
    index('flag_sale').on(table.saleId),
    index('flag_open_gap')
      .on(table.deviceId)
      .where(sql`kind = 'receiptGap' and resolved_at is null`),
    uniqueIndex('flag_open_clock')
      .on(table.deviceId)
      .where(sql`kind = 'wrongClock' and resolved_at is null`),
  ]
);

export type Finding = Pick<typeof flag.$inferInsert, 'kind' | 'details' | 'saleId' | 'customerId' | 'accountId'>;
