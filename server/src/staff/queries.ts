import type { Page, PageQuery } from '@pumpside/domain/api/endpoint';
import type { StaffMember } from '@pumpside/domain/api/staff';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { codeIsLive } from '../codes/redeemCode';
import { mailedCode } from '../codes/schema';
import type { Queryable } from '../database/connect';
import { keyset, mentioning } from '../management/paging';
import { found } from '../management/records';
import { employee } from './schema';

const invitation = and(
  eq(mailedCode.employeeId, employee.id),
  eq(mailedCode.purpose, 'invitation'),
  eq(mailedCode.sentTo, employee.email),
  codeIsLive
);

/** Those who have left come last. */
export async function pageOfStaff(db: Queryable, stationId: string, query: PageQuery, only?: SQL): Promise<Page<StaffMember>> {
  const { id, displayName, role, email, active, version } = employee;
  const page = keyset([sql`not ${active}`, sql`lower(${displayName})`, id], query);
  const rows = await db
    .select({
      ...{ id, displayName, role, email, active, version, cursor: page.cursor },
      password: sql<
        StaffMember['password']
      >`case when password_hash is null then 'none' when must_change_password then 'first' else 'own' end`,
      invitedUntil: mailedCode.expiresAt,
      hasPin: sql<boolean>`pin_hash is not null`,
    })
    .from(employee)
    .leftJoin(mailedCode, invitation)
    .where(and(eq(employee.stationId, stationId), only, mentioning([displayName, id, email], query.search), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}

export async function requireMember(db: Queryable, stationId: string, id: string): Promise<StaffMember> {
  return found((await pageOfStaff(db, stationId, {}, eq(employee.id, id))).items);
}
