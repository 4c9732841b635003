import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stamp } from '../database/columns';

/** An administrator's requests that must not take effect twice. */
export const appliedRequest = pgTable('applied_request', {
  id: uuid().primaryKey(),
  hash: text().notNull(),
  outcome: jsonb().$type<{ value: unknown }>(),
  appliedAt: stamp(),
});
