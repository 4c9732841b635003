import { verify } from '@node-rs/argon2';
import type { CodeRedemption } from '@pumpside/domain/api/codes';
import { actorOf } from '@pumpside/domain/staff';
import { and, eq, sql } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { hashPassword } from '../auth/passwords';
import { revokeTokens } from '../auth/tokens';
import { transaction, type Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { employee } from '../staff/schema';
import { mailedCode, type Purpose } from './schema';

export const codeIsLive = sql`${mailedCode.triesLeft} > 0 and ${mailedCode.expiresAt} > now()`;

/** One answer for every cause, so that it says nothing about the employee. */
const codeRefused = (): HttpError => new HttpError(422, 'codeRefused', 'The code is wrong, has expired or has been used.');

/** Uses up a mailed code, sets the password, and signs the employee out everywhere. */
export async function redeemCode(db: Database, purpose: Purpose, { employeeId, code, password }: CodeRedemption): Promise<void> {
  const own = and(eq(mailedCode.employeeId, employeeId), eq(mailedCode.purpose, purpose));
  // The try is counted before it is checked, so guesses that arrive together get no more than five.
  const [live] = await db
    .update(mailedCode)
    .set({ triesLeft: sql`${mailedCode.triesLeft} - 1` })
    .where(and(own, codeIsLive))
    .returning();
  // Without a code to check, hashing takes the same time.
  if (!live) await hashPassword(code);
  if (!live || !(await verify(live.hash, code))) throw codeRefused();

  const passwordHash = await hashPassword(password);
  await transaction(db, async tx => {
    const [owner] = await tx
      .update(employee)
      .set({ passwordHash, mustChangePassword: false })
      .where(and(eq(employee.id, employeeId), eq(employee.active, true), eq(employee.email, live.sentTo)))
      .returning();
    const { rowCount } = await tx.delete(mailedCode).where(and(own, eq(mailedCode.hash, live.hash)));
    if (!owner || !rowCount) throw codeRefused();
    await revokeTokens(tx, employeeId);
    const actor = actorOf(owner);
    await audit(tx, { stationId: owner.stationId, actor }, purpose === 'reset' ? 'password.reset' : 'invitation.accepted', actor);
  });
}
