import type { InputOf } from '@pumpside/domain/api/endpoint';
import type { addStaffMember, saveStaffMember, StaffMember } from '@pumpside/domain/api/staff';
import type { Actor } from '@pumpside/domain/staff';
import { and, eq, isNotNull } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import type { StationCaller } from '../auth/identify';
import { hashPassword } from '../auth/passwords';
import { revokeTokens } from '../auth/tokens';
import { groupedCode } from '../codes/mailCode';
import { mailedCode } from '../codes/schema';
import type { Transaction } from '../database/connect';
import { updateVersioned } from '../database/updateVersioned';
import { HttpError } from '../http/errors';
import { station } from '../stations/schema';
import { requireMember } from './queries';
import { employee } from './schema';

const subjectOf = ({ id, displayName }: Pick<StaffMember, 'id' | 'displayName'>): Actor => ({ id, name: displayName });
const administers = ({ role, active }: Pick<StaffMember, 'role' | 'active'>): boolean => active && role === 'admin';

async function shutOut(tx: Transaction, id: string): Promise<void> {
  await revokeTokens(tx, id);
  await tx.delete(mailedCode).where(eq(mailedCode.employeeId, id));
}

/** One who has yet to choose a password does not count, since their invitation may lapse or their first password be lost. */
async function requireAnAdministrator(tx: Transaction, stationId: string): Promise<void> {
  const canManage = and(
    eq(employee.stationId, stationId),
    eq(employee.role, 'admin'),
    eq(employee.active, true),
    isNotNull(employee.passwordHash),
    eq(employee.mustChangePassword, false)
  );
  if ((await tx.$count(employee, canManage)) === 0) throw new HttpError(422, 'lastAdministrator', 'A station needs an administrator.');
}

export async function addMember(
  tx: Transaction,
  admin: StationCaller,
  added: InputOf<typeof addStaffMember>['body']
): Promise<StaffMember> {
  const { rowCount } = await tx
    .insert(employee)
    .values({ ...added, stationId: admin.stationId })
    .onConflictDoNothing();
  if (!rowCount) throw new HttpError(409, 'employeeIdTaken', 'That employee ID is in use.');
  await audit(tx, admin, 'employee.added', subjectOf(added), { role: added.role, email: added.email });
  return requireMember(tx, admin.stationId, added.id);
}

export async function saveMember(
  tx: Transaction,
  admin: StationCaller,
  { params: { id }, body: { version, ...set } }: InputOf<typeof saveStaffMember>
): Promise<StaffMember> {
  // Two administrators who remove each other take turns, so the second sees what the first did.
  await tx.select({ id: station.id }).from(station).where(eq(station.id, admin.stationId)).for('no key update');
  const before = await requireMember(tx, admin.stationId, id);
  const saved = await updateVersioned(tx, employee, { where: eq(employee.id, id), version, set });
  if (administers(before) && !administers(saved)) await requireAnAdministrator(tx, admin.stationId);
  if (!saved.active) await shutOut(tx, id);
  const action = saved.active === before.active ? 'changed' : saved.active ? 'reactivated' : 'deactivated';
  await audit(tx, admin, `employee.${action}`, subjectOf(saved), changesBetween(before, set));
  return requireMember(tx, admin.stationId, id);
}

export async function giveFirstPassword(tx: Transaction, admin: StationCaller, id: string): Promise<string> {
  const member = await requireMember(tx, admin.stationId, id);
  // It would replace their password without asking for the current one.
  if (id === admin.actor.id) throw new HttpError(422, 'ownFirstPassword', 'Change your own password in Settings.');
  const password = groupedCode(3).toLowerCase();
  await tx
    .update(employee)
    .set({ passwordHash: await hashPassword(password), mustChangePassword: true })
    .where(eq(employee.id, id));
  await shutOut(tx, id);
  await audit(tx, admin, 'password.issued', subjectOf(member));
  return password;
}

export async function clearPin(tx: Transaction, admin: StationCaller, id: string): Promise<void> {
  const member = await requireMember(tx, admin.stationId, id);
  await tx.update(employee).set({ pinHash: null }).where(eq(employee.id, id));
  // A first PIN needs only a token, so whoever stood at a till that is signed in as them could otherwise choose it.
  await revokeTokens(tx, id, admin.tokenHash);
  await audit(tx, admin, 'pin.cleared', subjectOf(member));
}
