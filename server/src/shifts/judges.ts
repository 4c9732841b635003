import { receiptNumberText } from '@pumpside/domain/receiptNumber';
import { and, eq } from 'drizzle-orm';
import { account } from '../customers/schema';
import type { Finding } from '../flags/schema';
import { HttpError } from '../http/errors';
import { postToAccount } from '../ledgers/post';
import { unreadable } from '../outbox/arrival';
import { duplicateRecord, originOf, type Judge } from '../outbox/booking';
import { cashMovement, shift, topUp } from './schema';

/** A shift is sent when it opens and again when it closes. Once closed, it never changes. */
export const judgeShift: Judge<'shift'> = (tx, { payload }, device) => {
  const { id, employeeId, state, openedAt, closedAt, closedBy, openingFloat, countedCash, expectedCash } = payload;
  const row = { id, employeeId, state, openedAt, closedAt, openingFloat, countedCash, expectedCash, record: payload };
  const approvals = closedBy && closedAt ? [{ by: closedBy, at: closedAt }] : [];
  const unsigned = state === 'closed' && approvals.length === 0 ? unreadable('a closed shift needs closedBy and closedAt') : null;
  return {
    objection:
      payload.stationId === device.stationId ? unsigned : new HttpError(422, 'otherStation', 'This shift belongs to another station.'),
    approvals,
    async apply() {
      const setWhere = and(eq(shift.stationId, device.stationId), eq(shift.state, 'open'));
      await tx
        .insert(shift)
        .values({ ...row, ...originOf(device) })
        .onConflictDoUpdate({ target: shift.id, set: row, setWhere });
    },
  };
};

export const judgeCashMovement: Judge<'cashMovement'> = async (tx, { payload }, device) => {
  if (await tx.$count(cashMovement, eq(cashMovement.id, payload.id))) return duplicateRecord();
  return { apply: async () => void (await tx.insert(cashMovement).values({ ...payload, ...originOf(device) })) };
};

export const judgeTopUp: Judge<'topUp'> = async (tx, { payload }, device) => {
  if (await tx.$count(topUp, eq(topUp.id, payload.id))) return duplicateRecord();
  const { accountId, amount, operator, at } = payload;
  const [credited] = await tx.select({ blocked: account.blocked }).from(account).where(eq(account.id, accountId));
  const findings: Finding[] = [];
  if (!credited) findings.push({ kind: 'unknownTerms', accountId, details: { terms: 'account' } });
  if (credited?.blocked) findings.push({ kind: 'accountBlocked', accountId, details: {} });
  return {
    findings,
    async apply() {
      const receiptNumber = receiptNumberText(payload.receiptNumber);
      await tx.insert(topUp).values({ ...payload, ...originOf(device), receiptNumber });
      const posted = await postToAccount(tx, {
        accountId,
        kind: 'topUp',
        amount,
        stationId: device.stationId,
        receiptNumber,
        actor: operator,
        at,
      });
      return { accountRevision: posted?.revision };
    },
  };
};
