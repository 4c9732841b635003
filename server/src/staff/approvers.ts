import type { Instant } from '@pumpside/domain/fields';
import { actorOf, hasRole, type Actor } from '@pumpside/domain/staff';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { HttpError } from '../http/errors';
import { employee } from './schema';

async function findEmployee(db: Queryable, stationId: string, id: string): Promise<typeof employee.$inferSelect | undefined> {
  return (
    await db
      .select()
      .from(employee)
      .where(and(eq(employee.id, id), eq(employee.stationId, stationId)))
  )[0];
}

export const notApproved = (status: 403 | 422, { name }: Actor): HttpError =>
  new HttpError(status, 'approverNotAllowed', `${name} is not a supervisor of this station.`, { name });

/** For what a supervisor approves now, by PIN, on a till. Resolves with the name that the server has for them. */
export async function requireApprover(db: Queryable, stationId: string, approver: Actor): Promise<Actor> {
  const found = await findEmployee(db, stationId, approver.id);
  if (!found?.active || !hasRole(found.role, 'supervisor')) throw notApproved(403, approver);
  return actorOf(found);
}

/** For what was approved earlier. `removed` is a supervisor who had already been deactivated, which an offline till cannot know. */
export async function standingAt(
  db: Queryable,
  stationId: string,
  approver: Actor,
  at: Instant
): Promise<'allowed' | 'removed' | 'refused'> {
  const found = await findEmployee(db, stationId, approver.id);
  if (found?.approvedUntil && Date.parse(at) <= Date.parse(found.approvedUntil)) return 'allowed';
  if (!found || !hasRole(found.role, 'supervisor')) return 'refused';
  return found.active ? 'allowed' : 'removed';
}
