import { exportAudit, listAudit, type AuditEntry } from '@pumpside/domain/api/audit';
import type { Page, PageQuery } from '@pumpside/domain/api/endpoint';
import { and, between, eq, getTableColumns } from 'drizzle-orm';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { csvTime } from '../management/csv';
import { keyset, mentioning } from '../management/paging';
import { serve } from '../management/serve';
import { exportPeriod, stationPeriod, type StationPeriod } from '../reports/stationPeriod';
import { auditEntry } from './schema';

export const auditRoutes: Routes = async (app, { db }) => {
  async function pageOfEntries({ stationId, first, last }: StationPeriod, query: PageQuery): Promise<Page<AuditEntry>> {
    const { id, at, actorName, action, subjectName } = auditEntry;
    const page = keyset([at, id], query, 'desc');
    const wanted = mentioning([actorName, action, subjectName], query.search);
    const rows = await db
      .select({ ...getTableColumns(auditEntry), cursor: page.cursor })
      .from(auditEntry)
      .where(and(eq(auditEntry.stationId, stationId), between(at, first, last), wanted, page.after))
      .orderBy(...page.order)
      .limit(page.limit);
    return page.pageOf(rows);
  }

  serve(app, listAudit, async request => pageOfEntries(await stationPeriod(db, staffOf(request), request.query), request.query));

  serve(app, exportAudit, async request => {
    const period = await stationPeriod(db, staffOf(request), request.query);
    return exportPeriod('audit', period, query => pageOfEntries(period, query), {
      Time: entry => csvTime(period.timeZone, entry.at),
      Employee: entry => entry.actorName,
      Action: entry => entry.action,
      Subject: entry => entry.subjectName,
      Details: entry => JSON.stringify(entry.details),
    });
  });
};
