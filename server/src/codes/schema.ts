import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { employee } from '../staff/schema';

/** An employee has one code for each purpose, so a new one ends the last. */
export const mailedCode = pgTable(
  'mailed_code',
  {
    employeeId: text()
      .notNull()
      .references(() => employee.id),
    purpose: text({ enum: ['invitation', 'reset'] }).notNull(),
    /** The code is good only while this is still the employee's address. */
    sentTo: text().notNull(),
    hash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.employeeId, table.purpose] })]
);

export type Purpose = (typeof mailedCode.$inferSelect)['purpose'];
