import type { TakingsReport, TakingsRow } from '@pumpside/domain/api/reports';
import { groupsOf } from '@pumpside/domain/groups';
import { sumBy } from '@pumpside/domain/money';
import type { Period } from '@pumpside/domain/period';
import { paymentSchema } from '@pumpside/domain/sale/payment';
import { and, between, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { dispute } from '../outbox/schema';
import { takings } from './schema';

const METHODS = paymentSchema.shape.method.options;
const FIGURES = ['sales', 'takings', 'volume'] as const;
const TOTALS = [...METHODS, 'tax', 'discounts', 'pointsRedeemed', 'voided', 'returned', 'writtenOff', 'volumeWrittenOff'] as const;

function each<Name extends string, Value>(names: readonly Name[], valueOf: (name: Name) => Value): Record<Name, Value> {
  return Object.fromEntries(names.map(name => [name, valueOf(name)])) as Record<Name, Value>;
}

const sumOf = (figure: SQLWrapper): SQL<number> => sql`coalesce(sum(${figure}), 0)::bigint`;

export const figureFields = {
  sales: sumOf(takings.sales),
  takings: sumOf(sql`cash + card + client_account + commercial_account`),
  volume: sumOf(takings.volume),
};

function addedUp(rows: TakingsRow[]): TakingsRow[] {
  return groupsOf(rows, row => row.key).map(group => ({ ...group[0], ...each(FIGURES, name => sumBy(group, row => row[name])) }));
}

const largestFirst = (rows: TakingsRow[]): TakingsRow[] =>
  addedUp(rows)
    .filter(row => row.sales !== 0 || row.takings !== 0)
    .sort((a, b) => b.takings - a.takings);

/** Run it on one snapshot, or a sale that arrives meanwhile is in some of the figures only. */
export async function takingsReport(db: Queryable, stationId: string, { from, to }: Period): Promise<TakingsReport> {
  const { day, hour, operatorId, gradeId } = takings;
  const inPeriod = and(eq(takings.stationId, stationId), between(day, from, to));
  const days = await db
    .select({ key: day, ...figureFields, ...each(TOTALS, name => sumOf(takings[name])) })
    .from(takings)
    .where(inPeriod)
    .groupBy(day)
    .orderBy(day);
  // These three have few combinations, so one pass over the period serves them all.
  const cells = await db
    .select({
      ...{ hour, operatorId, gradeId, ...figureFields, fuelAmount: sumOf(takings.fuelAmount) },
      grade: sql<string | null>`(select name from product where id = grade_id)`,
      cashier: sql<string | null>`(select display_name from employee where id = operator_id and station_id = ${stationId})`,
    })
    .from(takings)
    .where(inPeriod)
    .groupBy(hour, operatorId, gradeId)
    .orderBy(hour);

  const totals = each([...FIGURES, ...TOTALS], name => sumBy(days, row => row[name]));
  const fuel = cells.filter(cell => cell.gradeId !== '');
  return {
    totals,
    by: {
      day: days.map(row => ({ ...row, name: null })),
      hour: addedUp(cells.map(cell => ({ ...cell, key: String(cell.hour), name: null }))),
      grade: largestFirst(fuel.map(cell => ({ ...cell, key: cell.gradeId, name: cell.grade, takings: cell.fuelAmount }))),
      method: largestFirst(METHODS.map(key => ({ key, name: null, takings: totals[key], sales: 0, volume: 0 }))),
      cashier: largestFirst(cells.map(cell => ({ ...cell, key: cell.operatorId, name: cell.cashier }))),
    },
    disputes: await db.$count(dispute, and(eq(dispute.stationId, stationId), eq(dispute.state, 'open'))),
  };
}
