import type { Activity } from '@pumpside/domain/loyalty/cards';
import { desc, eq } from 'drizzle-orm';
import { account } from '../customers/schema';
import type { Queryable } from '../database/connect';
import { accountEntry, pointsEntry } from '../ledgers/schema';
import { station } from '../stations/schema';

const LATEST = 10;

export async function recentActivity(db: Queryable, customerId: string): Promise<Activity> {
  const [points, accounts] = await Promise.all([pointsMovements(db, customerId), accountMovements(db, customerId)]);
  return { points, accounts };
}

function pointsMovements(db: Queryable, customerId: string): Promise<Activity['points']> {
  const { revision, kind, at, points } = pointsEntry;
  return db
    .select({ revision, kind, at, points, station: station.name })
    .from(pointsEntry)
    .leftJoin(station, eq(station.id, pointsEntry.stationId))
    .where(eq(pointsEntry.customerId, customerId))
    .orderBy(desc(revision))
    .limit(LATEST);
}

/** Account by account, so that each reads only the end of its ledger's index. */
async function accountMovements(db: Queryable, customerId: string): Promise<Activity['accounts']> {
  const { revision, kind, at, accountId, amount, volume, plate } = accountEntry;
  const latest = db
    .select({ revision, kind, at, accountId, amount, volume, plate, station: station.name })
    .from(accountEntry)
    .leftJoin(station, eq(station.id, accountEntry.stationId))
    .where(eq(accountId, account.id))
    .orderBy(desc(revision))
    .limit(LATEST)
    .as('latest');
  const rows = await db
    .select()
    .from(account)
    .crossJoinLateral(latest)
    .where(eq(account.customerId, customerId))
    .orderBy(desc(latest.revision));
  return rows.map(row => row.latest);
}
