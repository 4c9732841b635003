import type { OutboxItem, PushReply } from '@pumpside/domain/api/outbox';
import type { BoundDevice } from '../auth/identify';
import { transaction, type Database, type Transaction } from '../database/connect';
import { isDeadlock, isUnstorable, violatedUnique } from '../database/errors';
import { HttpError } from '../http/errors';
import { judgeSale } from '../sales/judgeSale';
import { accept, closeDispute, lockAndLoad } from './accept';
import { arrivalOf, itemOf, unstorable, type Arrival } from './arrival';
import { loadFacts, type Revisions } from './facts';
import { judge } from './judge';
import { recordAccepted, recordDisputed, recordRepeat } from './record';
import { closeFilledGaps, fillsGap } from './tillFindings';

const MAX_TRIES = 5;

/** A refusal is returned and not thrown, since its dispute must commit. */
async function takeLocked(tx: Transaction, arrival: Arrival): Promise<Revisions | HttpError> {
  const facts = await lockAndLoad(tx, arrival);
  if (facts.accepted && facts.firstHash === arrival.hash) {
    await recordRepeat(tx, arrival, facts);
    return facts.accepted;
  }

  const booking = await judge(tx, arrival, facts);
  if (booking.objection) await recordDisputed(tx, arrival, facts, booking.objection);
  else if (facts.firstHash) await closeDispute(tx, arrival, { state: 'accepted' });
  const outcome = booking.objection ?? (await accept(tx, arrival, facts, booking));
  if (fillsGap(arrival, facts)) await closeFilledGaps(tx, { deviceId: arrival.device.id });
  return outcome;
}

/** Most sales spend nothing that another till could be spending too. */
function isPlainSale(item: OutboxItem | null): item is Extract<OutboxItem, { entity: 'sale' }> {
  if (item?.entity !== 'sale' || item.dependsOn !== null) return false;
  const { accountUse, pointsRedeemed, couponCodes } = item.payload;
  return accountUse === null && pointsRedeemed === 0 && couponCodes.length === 0;
}

/** Takes a sound, new, plain sale with one read and one atomic write. Unique keys catch whatever comes between the two. */
async function takeUnlocked(db: Database, arrival: Arrival): Promise<Revisions | null> {
  const item = itemOf(arrival);
  if (!isPlainSale(item) || arrival.device.revoked) return null;
  const facts = await loadFacts(db, arrival);
  const { objection, approvals, findings, apply } = await judgeSale(db, item, arrival.device, facts);
  if (objection || approvals?.length || facts.firstHash || fillsGap(arrival, facts)) return null;
  return recordAccepted(db, arrival, facts, { ...(await apply()) }, findings);
}

async function take(db: Database, arrival: Arrival, triesLeft: number = MAX_TRIES): Promise<Revisions | HttpError> {
  try {
    return (await takeUnlocked(db, arrival)) ?? (await transaction(db, tx => takeLocked(tx, arrival)));
  } catch (error) {
    if (triesLeft === 1) throw error;
    // A 500 would be retried for ever, and would hold up every item behind this one.
    if (isUnstorable(error)) return take(db, { ...arrival, item: unstorable() }, triesLeft - 1);
    if (violatedUnique(error) || isDeadlock(error)) return take(db, arrival, triesLeft - 1);
    throw error;
  }
}

/** Books one outbox item exactly once, or keeps it as disputed and throws its refusal. */
export async function receiveItem(db: Database, device: BoundDevice, body: unknown): Promise<PushReply> {
  const arrival = arrivalOf(device, body);
  const outcome = await take(db, arrival);
  if (outcome instanceof HttpError) throw outcome;
  return { id: arrival.id, ...outcome };
}
