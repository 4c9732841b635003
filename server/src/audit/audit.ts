import type { Actor } from '@pumpside/domain/staff';
import type { Transaction } from '../database/connect';
import { insertMany } from '../database/insertMany';
import { auditEntry } from './schema';

/** Who acts, and for which station. A route's caller is one. */
export interface Author {
  stationId: string | null;
  actor: Actor;
}

type Action = `${string}.${string}`;

interface Deed {
  subject: { id: string; name: string };
  details: Record<string, unknown>;
}

/** Records a change in the transaction that makes it. Never give it a secret. */
export function audit(
  tx: Transaction,
  author: Author,
  action: Action,
  subject: Deed['subject'],
  details: Deed['details'] = {}
): Promise<void> {
  return auditEach(tx, author, action, [{ subject, details }]);
}

/** A save that changed nothing leaves no entry. */
export function auditEach(tx: Transaction, { stationId, actor }: Author, action: Action, deeds: Deed[]): Promise<void> {
  const shared = { stationId, actorId: actor.id, actorName: actor.name, action };
  const entries = deeds
    .filter(({ details }) => JSON.stringify(details) !== '{"changes":{}}')
    .map(({ subject, details }) => ({ subjectId: subject.id, subjectName: subject.name, details, ...shared }));
  return insertMany(tx, auditEntry, entries);
}
