import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { serialId, stamp } from '../database/columns';

/** Append-only. */
export const auditEntry = pgTable(
  'audit_entry',
  {
    id: serialId(),
    stationId: text(),
    actorId: text().notNull(),
    actorName: text().notNull(),
    /** A noun and a past-tense verb, such as `device.bound`. */
    action: text().notNull(),
    subjectId: text().notNull(),
    /** What a person would call the subject: a name, a code or a receipt number. */
    subjectName: text().notNull(),
    details: jsonb().$type<Record<string, unknown>>().notNull(),
    at: stamp(),
  },
  table => [index('audit_entry_station').on(table.stationId, table.at, table.id), index('audit_entry_subject').on(table.subjectId)]
);
