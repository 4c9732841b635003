import type { Actor } from '@pumpside/domain/staff';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { stamp } from '../database/columns';

/** An item of the attention list that someone has dealt with. A flag records that in its own row. */
export const attentionNote = pgTable('attention_note', {
  itemId: text().primaryKey(),
  actor: jsonb().$type<Actor>().notNull(),
  note: text().notNull(),
  at: stamp(),
});
