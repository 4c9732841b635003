import { date, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { whole } from '../database/columns';

const sum = () => whole().notNull().default(0);

/** Sales net of voids and returns, added up by triggers as they are booked. Each shift has its own rows, so no till waits for another. */
export const takings = pgTable(
  'takings',
  {
    stationId: text().notNull(),
    day: date().notNull(),
    hour: smallint().notNull(),
    shiftId: uuid().notNull(),
    /** Empty for a return, which a Z-report lays at no cashier's door either. */
    operatorId: text().notNull(),
    /** Empty for a sale without fuel, and for a return. */
    gradeId: text().notNull(),
    sales: sum(),
    cash: sum(),
    card: sum(),
    clientAccount: sum(),
    commercialAccount: sum(),
    volume: sum(),
    fuelAmount: sum(),
    discounts: sum(),
    tax: sum(),
    pointsRedeemed: sum(),
    writtenOff: sum(),
    volumeWrittenOff: sum(),
    voided: sum(),
    returned: sum(),
  },
  table => [
    primaryKey({ name: 'takings_pk', columns: [table.stationId, table.day, table.hour, table.shiftId, table.operatorId, table.gradeId] }),
    index('takings_shift').on(table.shiftId),
  ]
);
