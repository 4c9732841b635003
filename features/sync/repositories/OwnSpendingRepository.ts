import type { PushReply } from '@pumpside/domain/api/outbox';
import type { Instant } from '@pumpside/domain/fields';
import type { Spending } from '@pumpside/domain/spending';
import type { Reader, Transaction } from '@/shared/database/Database';

type Kind = 'customer' | 'account';
const KINDS: readonly Kind[] = ['customer', 'account'];

export interface OwnSpending {
  amount: number;
  /** Centilitres used on the day asked for. */
  volume: number;
  /** How many of the entries the server has not accepted, as far as this till knows. */
  unconfirmed: number;
}

/** This till's spending that the cached records are not yet known to include. */
export const OwnSpendingRepository = {
  async add(tx: Transaction, itemId: string, { customer, account, couponsUsed, couponsFreed }: Spending, at: Instant): Promise<void> {
    const entry = 'INSERT INTO own_spending (item_id, kind, subject_id, amount, volume, day) VALUES (?, ?, ?, ?, ?, ?)';
    if (customer?.points) await tx.run(entry, itemId, 'customer', customer.id, customer.points, 0, null);
    if (account) await tx.run(entry, itemId, 'account', account.id, account.amount, account.volume, account.day);
    const use = 'INSERT INTO own_coupon_use (item_id, code, used_at) VALUES (?, ?, ?)';
    for (const code of couponsUsed) await tx.run(use, itemId, code, at);
    for (const code of couponsFreed) await tx.run(use, itemId, code, null);
  },

  async of(reader: Reader, kind: Kind, subjectId: string, day: string | null = null): Promise<OwnSpending> {
    const sums = await reader.first<OwnSpending>(
      `SELECT sum(amount) AS amount, sum(iif(day = ?, volume, 0)) AS volume, sum(revision IS NULL) AS unconfirmed
       FROM own_spending WHERE kind = ? AND subject_id = ? GROUP BY subject_id`,
      day,
      kind,
      subjectId
    );
    return sums ?? { amount: 0, volume: 0, unconfirmed: 0 };
  },

  lastCouponUse(reader: Reader, code: string): Promise<{ usedAt: Instant | null } | null> {
    return reader.first('SELECT used_at AS usedAt FROM own_coupon_use WHERE code = ? ORDER BY position DESC LIMIT 1', code);
  },

  /** Notes from which revision on the server's records include these items. */
  async confirm(tx: Transaction, replies: readonly PushReply[]): Promise<void> {
    const json = JSON.stringify(replies);
    const items = `item_id IN (SELECT value ->> 'id' FROM json_each(?))`;
    await tx.run(
      `UPDATE own_spending SET revision = reply.value ->> (kind || 'Revision') FROM json_each(?) AS reply WHERE item_id = reply.value ->> 'id' AND ${items}`,
      json,
      json
    );
    await tx.run(`DELETE FROM own_spending WHERE ${items} AND revision IS NULL`, json);
    await tx.run(`UPDATE own_coupon_use SET stage = 'accepted' WHERE ${items}`, json);
  },

  /** Drops what the cached records now include. */
  async dropIncluded(tx: Transaction): Promise<void> {
    for (const kind of KINDS) {
      await tx.run(
        `DELETE FROM own_spending WHERE kind = ? AND revision <= (SELECT cached.revision FROM ${kind} AS cached WHERE id = subject_id AND NOT stale)`,
        kind
      );
    }
  },

  /** Coupons have no revision, but a pull includes every use that was accepted before it began. */
  async notePullBegan(tx: Transaction): Promise<void> {
    await tx.run(`UPDATE own_coupon_use SET stage = 'pulling' WHERE stage = 'accepted'`);
  },

  async notePullEnded(tx: Transaction): Promise<void> {
    await tx.run(`DELETE FROM own_coupon_use WHERE stage = 'pulling'`);
  },

  /** A restored server counts revisions anew. Pushing comes before pulling, so any record that it sends next includes these. */
  async forgetRevisions(tx: Transaction): Promise<void> {
    await tx.run('UPDATE own_spending SET revision = 0 WHERE revision IS NOT NULL');
  },
};
