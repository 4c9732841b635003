import { z } from 'zod';
import { instantSchema } from '../fields';
import { periodSchema } from '../period';
import { csvFileSchema, endpoint, pageOf, pageQuerySchema } from './endpoint';

const auditEntrySchema = z.object({
  id: z.int(),
  at: instantSchema,
  actorName: z.string(),
  /** A noun and a past-tense verb, such as `device.bound`. */
  action: z.string(),
  subjectName: z.string(),
  details: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAudit = endpoint({
  method: 'GET',
  path: '/audit',
  access: 'admin',
  summary: 'List who changed what at your station, newest first',
  query: periodSchema.safeExtend(pageQuerySchema.shape),
  reply: pageOf(auditEntrySchema),
});

export const exportAudit = endpoint({
  method: 'GET',
  path: '/audit/csv',
  access: 'admin',
  summary: "Export a period's audit log",
  query: periodSchema,
  reply: csvFileSchema,
  slow: true,
});
