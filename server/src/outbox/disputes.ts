import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { dispute, type Dispute } from './schema';

/** A station's open disputes that meet the conditions, locked and oldest first. */
export async function openDisputes(tx: Transaction, stationId: string, ...conditions: SQL[]): Promise<Dispute[]> {
  return tx
    .select()
    .from(dispute)
    .where(and(eq(dispute.stationId, stationId), eq(dispute.state, 'open'), ...conditions))
    .orderBy(dispute.raisedAt)
    .for('update');
}
