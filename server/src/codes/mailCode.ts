import { and, eq, sql } from 'drizzle-orm';
import { hashPassword } from '../auth/passwords';
import { randomCode } from '../auth/secrets';
import type { Database } from '../database/connect';
import { mailTexts } from '../mail/mailTexts';
import { sendMail, type MailDeps } from '../mail/sendMail';
import { employee } from '../staff/schema';
import { station } from '../stations/schema';
import { mailedCode, type Purpose } from './schema';

const LIFE = { invitation: sql`interval '48 hours'`, reset: sql`interval '10 minutes'` };
const TRIES = 5;

/** Groups of four, as people read them out. */
export const groupedCode = (groups: number): string => Array.from({ length: groups }, () => randomCode(4)).join('-');

/**
 * Resolves with the address that got a new code, or with null if this employee can get none.
 * Only someone without a password is invited, and only someone with one can reset it, so a reset cannot revive a lapsed invitation.
 */
export async function mailCode(
  deps: MailDeps & { db: Database },
  { employeeId, purpose, language }: { employeeId: string; purpose: Purpose; language: string }
): Promise<string | null> {
  const [found] = await deps.db
    .select({ name: employee.displayName, email: employee.email, passwordHash: employee.passwordHash, station: station.name })
    .from(employee)
    .leftJoin(station, eq(station.id, employee.stationId))
    .where(and(eq(employee.id, employeeId), eq(employee.active, true)));
  if (!found?.email || purpose !== (found.passwordHash === null ? 'invitation' : 'reset')) return null;

  const code = groupedCode(2);
  const fresh = { sentTo: found.email, hash: await hashPassword(code), triesLeft: TRIES, expiresAt: sql`now() + ${LIFE[purpose]}` };
  await deps.db
    .insert(mailedCode)
    .values({ employeeId, purpose, ...fresh })
    .onConflictDoUpdate({ target: [mailedCode.employeeId, mailedCode.purpose], set: fresh });

  const t = mailTexts(language);
  const values = { name: found.name, station: found.station ?? '', id: employeeId, code };
  try {
    await sendMail(deps, { to: found.email, subject: t(`${purpose}.subject`, values), text: t(`${purpose}.text`, values) });
  } catch (error) {
    await deps.db.delete(mailedCode).where(and(eq(mailedCode.employeeId, employeeId), eq(mailedCode.hash, fresh.hash)));
    throw error;
  }
  return found.email;
}
