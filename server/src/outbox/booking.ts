import type { OutboxEntity, OutboxItem } from '@pumpside/domain/api/outbox';
import type { Instant } from '@pumpside/domain/fields';
import type { Actor } from '@pumpside/domain/staff';
import type { BoundDevice } from '../auth/identify';
import type { Queryable, Transaction } from '../database/connect';
import type { Finding } from '../flags/schema';
import { HttpError } from '../http/errors';
import type { PointsPosting } from '../ledgers/post';
import type { SaleRows } from '../sales/saleRows';
import type { Facts, Revisions } from './facts';
import type { Dispute } from './schema';

/** What is left to write in the one statement that accepts an item, and the revisions of what has been written already. */
export interface Effects extends Partial<Revisions> {
  saleRows?: SaleRows;
  points?: PointsPosting;
}

export type Verdict = Pick<Dispute, 'state' | 'note'> & { resolvedBy: Actor };

/** An item as judged. Nothing has been written yet. */
export interface Booking {
  objection?: HttpError | null;
  findings?: Finding[];
  /** Each must have been a supervisor of the station at the time. */
  approvals?: { by: Actor; at: Instant }[];
  /** The disputes over other items that this one settles. */
  ends?: Verdict & { disputes: Dispute[] };
  /** Books all that the objection does not forbid. It runs when there is none, or when a supervisor accepts the loss. */
  apply(): Promise<Effects | void>;
}

export type Judge<Entity extends OutboxEntity, Db extends Queryable = Transaction> = (
  db: Db,
  item: Extract<OutboxItem, { entity: Entity }>,
  device: BoundDevice,
  facts: Facts
) => Booking | Promise<Booking>;

export const bookNothing = (objection: HttpError | null = null): Booking => ({ objection, apply: async () => undefined });

export const duplicateRecord = (): Booking =>
  bookNothing(new HttpError(409, 'duplicateRecord', 'The server already has this record from another item.'));

/** The columns that say where a record came from. */
export const originOf = ({ id, stationId }: BoundDevice): { stationId: string; deviceId: string } => ({ stationId, deviceId: id });
