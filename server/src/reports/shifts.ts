import type { Page, PageQuery } from '@pumpside/domain/api/endpoint';
import type { ShiftRow } from '@pumpside/domain/api/reports';
import { and, eq, gte, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { keyset, mentioning } from '../management/paging';
import { shift } from '../shifts/schema';
import { employee } from '../staff/schema';
import { device } from '../stations/schema';
import type { StationPeriod } from './stationPeriod';
import { figureFields } from './takings';

const ofShift = (figure: SQL<number>): SQL<number> =>
  sql`(select ${figure} from takings where shift_id = shift.id and station_id = shift.station_id)`;

export async function pageOfShifts(db: Queryable, { stationId, first, last }: StationPeriod, query: PageQuery): Promise<Page<ShiftRow>> {
  const { id, openedAt, openingFloat, closedAt, expectedCash, countedCash } = shift;
  const page = keyset([openedAt, id], query, 'desc');
  const names = {
    till: device.name,
    openedBy: sql<string>`coalesce(${employee.displayName}, ${shift.employeeId})`,
    closedBy: sql<string | null>`${shift.record} #>> '{closedBy,name}'`,
  };
  const rows = await db
    .select({
      ...{ id, openedAt, openingFloat, closedAt, expectedCash, countedCash, ...names, cursor: page.cursor },
      variance: sql<number | null>`${countedCash} - ${expectedCash}`,
      sales: ofShift(figureFields.sales),
      takings: ofShift(figureFields.takings),
      volume: ofShift(figureFields.volume),
    })
    .from(shift)
    .innerJoin(device, eq(device.id, shift.deviceId))
    .leftJoin(employee, and(eq(employee.id, shift.employeeId), eq(employee.stationId, stationId)))
    .where(
      and(
        eq(shift.stationId, stationId),
        lte(openedAt, last),
        or(isNull(closedAt), gte(closedAt, first)),
        mentioning(Object.values(names), query.search),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}
