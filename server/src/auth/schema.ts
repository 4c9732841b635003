import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, stamp } from '../database/columns';
import { employee } from '../staff/schema';

export const token = pgTable(
  'token',
  {
    hash: text().primaryKey(),
    employeeId: text()
      .notNull()
      .references(() => employee.id),
    /** Left on a till that others use, so it is worth no more than a cashier's. */
    steppedDown: boolean().notNull().default(false),
    createdAt: stamp(),
    expiresAt: instant().notNull(),
  },
  table => [index('token_employee').on(table.employeeId)]
);
