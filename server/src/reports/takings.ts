import type { TakingsReport, TakingsRow } from '@pumpside/domain/api/reports';
import type { Period } from '@pumpside/domain/period';
import { paymentSchema } from '@pumpside/domain/sale/payment';
import { and, between, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/connect';
import { only } from '../database/statement';
import { dispute } from '../outbox/schema';
import { takings } from './schema';

const sumOf = (figure: SQLWrapper): SQL<number> => sql`coalesce(sum(${figure}), 0)::bigint`;

function sumsOf<Name extends keyof typeof takings.$inferSelect>(...names: Name[]): Record<Name, SQL<number>> {
  return Object.fromEntries(names.map(name => [name, sumOf(takings[name])])) as Record<Name, SQL<number>>;
}

export const figureFields = { ...sumsOf('sales', 'volume'), takings: sumOf(sql`cash + card + client_account + commercial_account`) };

const METHODS = paymentSchema.shape.method.options;

const totalFields = {
  ...figureFields,
  ...sumsOf(...METHODS, 'tax', 'discounts', 'pointsRedeemed', 'voided', 'returned', 'writtenOff', 'volumeWrittenOff'),
};

const largestFirst = (rows: TakingsRow[]): TakingsRow[] =>
  rows.filter(row => row.sales !== 0 || row.takings !== 0).sort((a, b) => b.takings - a.takings);

/** Run it on one snapshot, or a sale that arrives meanwhile is in some of the figures only. */
export async function takingsReport(db: Queryable, stationId: string, { from, to }: Period): Promise<TakingsReport> {
  const inPeriod = and(eq(takings.stationId, stationId), between(takings.day, from, to));
  const by = (column: PgColumn, own: { name?: SQL<string | null>; takings?: SQL<number> } = {}): Promise<TakingsRow[]> =>
    db
      .select({
        ...figureFields,
        key: sql<string>`${column}::text`,
        name: own.name ?? sql<null>`null`,
        takings: own.takings ?? figureFields.takings,
      })
      .from(takings)
      .where(inPeriod)
      .groupBy(column)
      .orderBy(column);

  const totals = only(await db.select(totalFields).from(takings).where(inPeriod));
  return {
    totals,
    by: {
      day: await by(takings.day),
      hour: await by(takings.hour),
      grade: largestFirst(
        await by(takings.gradeId, { name: sql`(select name from product where id = grade_id)`, takings: sumOf(takings.fuelAmount) })
      ).filter(row => row.key !== ''),
      method: largestFirst(METHODS.map(key => ({ key, name: null, takings: totals[key], sales: 0, volume: 0 }))),
      cashier: largestFirst(
        await by(takings.operatorId, {
          name: sql`(select display_name from employee where id = operator_id and station_id = ${stationId})`,
        })
      ),
    },
    disputes: await db.$count(dispute, and(eq(dispute.stationId, stationId), eq(dispute.state, 'open'))),
  };
}
