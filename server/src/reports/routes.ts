import * as api from '@pumpside/domain/api/reports';
import { decimalText } from '@pumpside/domain/decimal';
import { gt, sql } from 'drizzle-orm';
import { customer } from '../customers/schema';
import { transaction } from '../database/connect';
import { only } from '../database/statement';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { csvFile, csvTime } from '../management/csv';
import { serve, type RequestTo } from '../management/serve';
import { pageOfShifts } from './shifts';
import { exportPeriod, stationPeriod } from './stationPeriod';
import { takingsReport } from './takings';

const hundredths = (value: number | null): string | null => (value === null ? null : decimalText(value, 2));

function takingsCells(breakdown: api.Breakdown, { key, name, takings, volume, sales }: api.TakingsRow): (string | number | null)[] {
  // A sale can be split between methods, so a method has neither litres nor a count.
  const counted = breakdown === 'method' ? [null, null] : [hundredths(volume), sales];
  return [breakdown, name ?? (key || 'Returns'), hundredths(takings), ...counted];
}

export const reportRoutes: Routes = async (app, { db }) => {
  const readTakings = (request: RequestTo<typeof api.readTakings>): Promise<api.TakingsReport> =>
    transaction(db, async tx => {
      await tx.execute(sql`set transaction isolation level repeatable read, read only`);
      return takingsReport(tx, staffOf(request).stationId, request.query);
    });

  serve(app, api.readTakings, readTakings);

  serve(app, api.exportTakings, async request => {
    const { by } = await readTakings(request);
    const rows = api.breakdownSchema.options.flatMap(breakdown => by[breakdown].map(row => takingsCells(breakdown, row)));
    return csvFile(`takings-${request.query.from}-${request.query.to}`, ['By', 'Name', 'Takings', 'Litres', 'Sales'], rows);
  });

  serve(app, api.listShifts, async request => pageOfShifts(db, await stationPeriod(db, staffOf(request), request.query), request.query));

  serve(app, api.exportShifts, async request => {
    const period = await stationPeriod(db, staffOf(request), request.query);
    return exportPeriod('shifts', period, query => pageOfShifts(db, period, query), {
      Till: shift => shift.till,
      Opened: shift => csvTime(period.timeZone, shift.openedAt),
      'Opened by': shift => shift.openedBy,
      Closed: shift => shift.closedAt && csvTime(period.timeZone, shift.closedAt),
      'Closed by': shift => shift.closedBy,
      Sales: shift => shift.sales,
      Takings: shift => hundredths(shift.takings),
      Litres: shift => hundredths(shift.volume),
      'Opening float': shift => hundredths(shift.openingFloat),
      'Expected cash': shift => hundredths(shift.expectedCash),
      'Counted cash': shift => hundredths(shift.countedCash),
      // Two columns, since a cell that starts with a minus is exported as text and would not add up.
      Over: ({ variance }) => hundredths(variance && Math.max(0, variance)),
      Short: ({ variance }) => hundredths(variance && Math.max(0, -variance)),
    });
  });

  serve(app, api.readPointsOutstanding, async () => {
    const points = sql<number>`coalesce(sum(${customer.pointsBalance}), 0)::bigint`;
    return only(await db.select({ points }).from(customer).where(gt(customer.pointsBalance, 0)));
  });
};
