import type { Instant } from '@pumpside/domain/fields';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { only } from '../database/statement';
import { token } from './schema';
import { digestOf, newSecret } from './secrets';

/** How long a token lasts after its last use. */
export const TOKEN_LIFE = `interval '30 days'`;

export async function issueToken(db: Queryable, employeeId: string): Promise<{ token: string; expiresAt: Instant }> {
  const secret = newSecret();
  const values = { hash: digestOf(secret), employeeId, expiresAt: sql.raw(`now() + ${TOKEN_LIFE}`) };
  return { token: secret, ...only(await db.insert(token).values(values).returning({ expiresAt: token.expiresAt })) };
}

/** Signs an employee out everywhere, or everywhere else. */
export async function revokeTokens(db: Queryable, employeeId: string, keptTokenHash: string = ''): Promise<void> {
  await db.delete(token).where(and(eq(token.employeeId, employeeId), ne(token.hash, keptTokenHash)));
}
