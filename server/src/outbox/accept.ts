import { and, eq, sql } from 'drizzle-orm';
import { audit, type Author } from '../audit/audit';
import { boundDevice } from '../auth/identify';
import { transaction, type Database, type Transaction } from '../database/connect';
import { HttpError, notFound } from '../http/errors';
import { lockBalances } from '../ledgers/lockBalances';
import { balancesOf } from '../sales/saleFacts';
import { arrivalOf, itemOf, unstorable, type Arrival } from './arrival';
import type { Booking, Effects, Verdict } from './booking';
import { openDisputes } from './disputes';
import { loadFacts, type Facts, type Revisions } from './facts';
import { judge } from './judge';
import { recordAccepted } from './record';
import { dispute, type Dispute } from './schema';

export async function lockAndLoad(tx: Transaction, arrival: Arrival): Promise<Facts> {
  const item = itemOf(arrival);
  await lockBalances(tx, arrival.device.id, item?.entity === 'sale' ? balancesOf(item.payload) : {});
  return loadFacts(tx, arrival);
}

export async function closeDispute(tx: Transaction, { id, hash }: Arrival, verdict: Partial<Verdict>): Promise<void> {
  await tx
    .update(dispute)
    .set({ ...verdict, resolvedAt: sql`now()` })
    .where(and(eq(dispute.itemId, id), eq(dispute.payloadHash, hash)));
}

/** Books an item whatever its objection, and with it the disputed items that it settles. */
export async function accept(tx: Transaction, arrival: Arrival, facts: Facts, { apply, ends, findings }: Booking): Promise<Revisions> {
  const effects: Effects = { ...(await apply()) };
  if (ends) {
    const { disputes, ...verdict } = ends;
    for (const disputed of disputes) {
      const { customerRevision, accountRevision } = await settle(tx, disputed, verdict);
      effects.customerRevision ??= customerRevision;
      effects.accountRevision ??= accountRevision;
    }
  }
  return recordAccepted(tx, arrival, facts, effects, findings);
}

async function arrivalIn(tx: Transaction, { deviceId, body, payloadHash, refusal }: Dispute): Promise<Arrival> {
  const arrival = arrivalOf(await boundDevice(tx, deviceId), JSON.parse(body));
  return { ...arrival, hash: payloadHash, item: refusal.code === unstorable().code ? unstorable() : arrival.item };
}

/** Ends a dispute. Its item counts as accepted from here on, so sending it again changes nothing. */
async function settle(tx: Transaction, disputed: Dispute, verdict: Verdict): Promise<Partial<Revisions>> {
  const arrival = await arrivalIn(tx, disputed);
  const facts = await lockAndLoad(tx, arrival);
  await closeDispute(tx, arrival, verdict);
  const { findings = [], ...booking } = await judge(tx, arrival, facts);

  if (verdict.state === 'acceptedAtLoss') {
    const { id, stationId, receiptNumber, amount, refusal } = disputed;
    const subject = { id, name: receiptNumber ?? arrival.device.name };
    await audit(tx, { stationId, actor: verdict.resolvedBy }, 'dispute.acceptedAtLoss', subject, {
      code: refusal.code,
      amount,
      reason: verdict.note,
    });
    findings.push({ kind: 'acceptedAtLoss', details: { code: refusal.code } });
  }
  // An id that was reused stays with the item that had it first.
  return facts.firstHash === arrival.hash ? accept(tx, arrival, facts, { ...booking, findings }) : {};
}

/** Accepts an open dispute at the station's loss without its till, which may have been revoked. */
export function acceptDispute(
  db: Database,
  { stationId, actor }: Author & { stationId: string },
  disputeId: string,
  note: string
): Promise<void> {
  return transaction(db, async tx => {
    const [sender] = await tx
      .select({ id: dispute.deviceId })
      .from(dispute)
      .where(and(eq(dispute.id, disputeId), eq(dispute.stationId, stationId)));
    if (!sender) throw notFound();
    await lockBalances(tx, sender.id);
    const [disputed] = await openDisputes(tx, stationId, eq(dispute.id, disputeId));
    if (!disputed) return;

    // Booked ahead of its sale, a return would credit nothing.
    const { entity, saleId } = disputed;
    if (
      entity === 'return' &&
      saleId &&
      (await openDisputes(tx, stationId, eq(dispute.saleId, saleId), eq(dispute.entity, 'sale'))).length > 0
    ) {
      throw new HttpError(409, 'saleDisputed', 'Accept the sale before its return.');
    }
    await settle(tx, disputed, { state: 'acceptedAtLoss', resolvedBy: actor, note });
  });
}
