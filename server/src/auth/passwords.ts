import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { employee } from '../staff/schema';
import { countAttempt, forgiveAttempt } from '../throttle/attempts';

const QUARTER_HOUR = 15 * 60;

/** Keyboards differ in how they compose an accented letter. */
const normalized = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalized(password));

/** An employee id as it is stored. */
export const employeeKey = (typed: string): string => typed.trim().toLowerCase();

/** The active employee whose password this is, or null. An id that does not exist takes as long and is throttled alike. */
export async function checkPassword(
  db: Database,
  { id, password, address }: { id: string; password: string; address: string }
): Promise<typeof employee.$inferSelect | null> {
  const limits = [
    { key: `password for ${id} from ${address}`, max: 10, seconds: QUARTER_HOUR },
    { key: `passwords from ${address}`, max: 100, seconds: QUARTER_HOUR },
    { key: `passwords for ${id}`, max: 50, seconds: QUARTER_HOUR },
  ];
  await countAttempt(db, ...limits);
  const [found] = await db
    .select()
    .from(employee)
    .where(and(eq(employee.id, id), eq(employee.active, true)));
  if (!found?.passwordHash) {
    await hashPassword(password);
    return null;
  }
  if (!(await verify(found.passwordHash, normalized(password)))) return null;
  await forgiveAttempt(db, ...limits);
  return found;
}
