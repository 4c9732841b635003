import type { Role } from '@pumpside/domain/staff';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { editVersion, instant, stamp } from '../database/columns';
import { station } from '../stations/schema';

export const employee = pgTable(
  'employee',
  {
    id: text().primaryKey(),
    stationId: text().references(() => station.id),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    email: text(),
    /** Null until an invitation is accepted. */
    passwordHash: text(),
    mustChangePassword: boolean().notNull().default(false),
    pinHash: text(),
    active: boolean().notNull().default(true),
    /** When they last stopped being an active supervisor or administrator. A trigger sets it. */
    approvedUntil: instant(),
    version: editVersion(),
    createdAt: stamp(),
  },
  table => [index('employee_station').on(table.stationId)]
);
