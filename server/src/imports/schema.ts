import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stamp } from '../database/columns';
import type { Sheet } from './openFile';

/** A file between its upload and its import, where every server process can reach it. */
export const importFile = pgTable('import_file', {
  id: uuid().primaryKey().defaultRandom(),
  stationId: text().notNull(),
  sheets: jsonb().$type<Sheet[]>().notNull(),
  done: integer().notNull().default(0),
  total: integer().notNull().default(0),
  uploadedAt: stamp(),
});
