import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { audit } from '../audit/audit';
import type { StationCaller } from '../auth/identify';
import { transaction, type Database, type Queryable } from '../database/connect';
import { flag } from '../flags/schema';
import { HttpError, notFound } from '../http/errors';
import { acceptDispute } from '../outbox/accept';
import { pageOfAttention } from './queries';
import { attentionNote } from './schema';

const alreadyDealtWith = (): HttpError => new HttpError(409, 'alreadyDealtWith', 'Someone else has already dealt with this.');

export async function closeItem(db: Database, admin: StationCaller, itemId: string, note: string): Promise<void> {
  const [item] = (await pageOfAttention(db, admin.stationId, sql`item.id = ${itemId}`, {})).items;
  if (!item) throw notFound();
  if (item.closedAt) throw alreadyDealtWith();

  const [source, id = ''] = itemId.split('.');
  const resolveFlags = (on: Queryable, which: SQL): Promise<{ rowCount: number | null }> =>
    on
      .update(flag)
      .set({ resolvedAt: sql`now()`, resolvedBy: admin.actor, note })
      .where(and(eq(flag.stationId, admin.stationId), isNull(flag.resolvedAt), which));

  if (source === 'dispute') {
    await acceptDispute(db, admin, id, note);
    // Accepting raises a flag to tell an administrator, and this one knows.
    await resolveFlags(
      db,
      sql`kind = 'acceptedAtLoss' and exists (
        select from dispute where dispute.id = ${id} and dispute.device_id = flag.device_id
          and dispute.sale_id is not distinct from flag.sale_id and flag.raised_at >= dispute.resolved_at - interval '1 ms')`
    );
    return;
  }

  await transaction(db, async tx => {
    const { rowCount } = await (source === 'flag'
      ? resolveFlags(tx, eq(flag.id, Number(id)))
      : tx.insert(attentionNote).values({ itemId, actor: admin.actor, note }).onConflictDoNothing());
    if (!rowCount) throw alreadyDealtWith();
    await audit(tx, admin, 'attention.closed', { id: itemId, name: item.receiptNumber ?? item.till }, { matter: item.kind, note });
  });
}
