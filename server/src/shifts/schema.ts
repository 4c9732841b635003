import type { CashMovement, Shift } from '@pumpside/domain/counter/shift';
import type { TopUp } from '@pumpside/domain/loyalty/topUp';
import type { Actor } from '@pumpside/domain/staff';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, money } from '../database/columns';

/** Nothing refers to it by key, since a shift's records are taken whether or not the shift has arrived. */
export const shift = pgTable(
  'shift',
  {
    id: uuid().primaryKey(),
    stationId: text().notNull(),
    deviceId: text().notNull(),
    employeeId: text().notNull(),
    state: text().$type<Shift['state']>().notNull(),
    openedAt: instant().notNull(),
    closedAt: instant(),
    openingFloat: money().notNull(),
    countedCash: money(),
    expectedCash: money(),
    /** As the till sent it, with its Z-report once it is closed. */
    record: jsonb().$type<Shift>().notNull(),
  },
  table => [index('shift_station').on(table.stationId, table.openedAt)]
);

export const inShift = () => ({
  id: uuid().primaryKey(),
  stationId: text().notNull(),
  deviceId: text().notNull(),
  shiftId: uuid().notNull(),
  /** By the till's clock. */
  at: instant().notNull(),
});

export const cashMovement = pgTable(
  'cash_movement',
  {
    ...inShift(),
    kind: text().$type<CashMovement['kind']>().notNull(),
    amount: money().notNull(),
    reason: text().notNull(),
    saleId: uuid(),
    operator: jsonb().$type<Actor>().notNull(),
  },
  table => [index('cash_movement_shift').on(table.shiftId)]
);

export const topUp = pgTable(
  'top_up',
  {
    ...inShift(),
    receiptNumber: text().notNull(),
    accountId: text().notNull(),
    method: text().$type<TopUp['method']>().notNull(),
    amount: money().notNull(),
    operator: jsonb().$type<Actor>().notNull(),
  },
  table => [index('top_up_shift').on(table.shiftId), index('top_up_station').on(table.stationId, table.at)]
);
