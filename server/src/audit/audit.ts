import type { Actor } from '@pumpside/domain/staff';
import type { Transaction } from '../database/connect';
import { auditEntry } from './schema';

/** Who acts, and for which station. A route's caller is one. */
export interface Author {
  stationId: string | null;
  actor: Actor;
}

/** Records a change in the transaction that makes it. Never give it a secret. */
export async function audit(
  tx: Transaction,
  { stationId, actor }: Author,
  action: `${string}.${string}`,
  subject: { id: string; name: string },
  details: Record<string, unknown> = {}
): Promise<void> {
  await tx
    .insert(auditEntry)
    .values({ stationId, actorId: actor.id, actorName: actor.name, action, subjectId: subject.id, subjectName: subject.name, details });
}
