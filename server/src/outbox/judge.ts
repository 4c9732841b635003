import type { OutboxEntity, OutboxItem } from '@pumpside/domain/api/outbox';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { judgeForecourtSetup, judgeReview } from '../forecourt/judges';
import { HttpError } from '../http/errors';
import { judgeReturn } from '../sales/judgeReturn';
import { judgeSale } from '../sales/judgeSale';
import { judgeVoid } from '../sales/judgeVoid';
import { judgeCashMovement, judgeShift, judgeTopUp } from '../shifts/judges';
import { notApproved, standingAt } from '../staff/approvers';
import type { Arrival } from './arrival';
import { bookNothing, type Booking, type Judge } from './booking';
import { openDisputes } from './disputes';
import type { Facts } from './facts';
import { dispute, receivedItem } from './schema';

const earlierItemMissing = (): HttpError =>
  new HttpError(409, 'earlierItemMissing', 'The server lacks an earlier item that this one depends on.');

const judgeLossAcceptance: Judge<'lossAcceptance'> = async (tx, { payload: { itemId, approvedBy: by, note, at } }, { stationId }) => {
  const disputes = await openDisputes(tx, stationId, eq(dispute.itemId, itemId));
  // A retry may have been accepted, or an administrator may have settled it, without the till hearing of it.
  const [accepted] = await tx
    .select({ customerRevision: receivedItem.customerRevision, accountRevision: receivedItem.accountRevision })
    .from(receivedItem)
    .where(and(eq(receivedItem.id, itemId), eq(receivedItem.stationId, stationId)));
  return {
    objection: accepted || disputes.length > 0 ? null : earlierItemMissing(),
    approvals: [{ by, at }],
    ends: { disputes, state: 'acceptedAtLoss', resolvedBy: by, note },
    apply: async () => accepted,
  };
};

const JUDGES: { [Entity in OutboxEntity]: Judge<Entity> } = {
  sale: judgeSale,
  shift: judgeShift,
  void: judgeVoid,
  return: judgeReturn,
  topUp: judgeTopUp,
  cashMovement: judgeCashMovement,
  review: judgeReview,
  lossAcceptance: judgeLossAcceptance,
  forecourtSetup: judgeForecourtSetup,
};

/** Its code is not `deviceRevoked`, which would stop the till before it has handed in the rest. */
const sentByRevokedDevice = (): HttpError =>
  new HttpError(409, 'sentByRevokedDevice', 'This till has been revoked. An administrator will review the item.');

/** Judges an item by the rules of its entity and by those that every item shares. */
export async function judge(tx: Transaction, { item, device, hash }: Arrival, facts: Facts): Promise<Booking> {
  if ((facts.firstHash ?? hash) !== hash) return bookNothing(new HttpError(422, 'idReused', 'This id has been used for a different item.'));
  if (item instanceof HttpError) return bookNothing(item);

  const booking = await (JUDGES[item.entity] as Judge<OutboxItem['entity']>)(tx, item, device, facts);
  const findings = [...(booking.findings ?? [])];
  const objections = [device.revoked && sentByRevokedDevice(), !facts.dependencySeen && earlierItemMissing()];
  for (const { by, at } of booking.approvals ?? []) {
    const standing = await standingAt(tx, device.stationId, by, at);
    if (standing === 'refused') objections.push(notApproved(422, by));
    if (standing === 'removed') findings.push({ kind: 'approverRemoved', details: { name: by.name } });
  }
  return { ...booking, findings, objection: objections.find(objection => objection !== false) ?? booking.objection };
}
