import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const throttle = pgTable('throttle', {
  /** A hash, since people type passwords into the id field. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
