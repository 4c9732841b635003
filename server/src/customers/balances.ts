import type { correctBalance, receivePayment } from '@pumpside/domain/api/accounts';
import type { adjustPoints } from '@pumpside/domain/api/customers';
import { cents } from '@pumpside/domain/money';
import { audit } from '../audit/audit';
import type { Transaction } from '../database/connect';
import { HttpError, notFound } from '../http/errors';
import { postPoints, postToAccount, type Posted } from '../ledgers/post';
import type { BodyOf, Manager } from '../management/records';
import { readHolder } from './accounts';
import { readCustomer } from './queries';

const SIGN = { add: 1, remove: -1 };

const postedBy = ({ stationId, actor }: Manager): Manager => ({ stationId, actor });

export async function changePoints(
  tx: Transaction,
  manager: Manager,
  customerId: string,
  change: BodyOf<typeof adjustPoints>
): Promise<Posted> {
  const points = SIGN[change.direction] * change.points;
  const posted = await postPoints(tx, { ...postedBy(manager), customerId, kind: 'adjustment', points, note: change.reason });
  if (!posted) throw notFound();
  if (points < 0 && posted.balance < 0) {
    throw new HttpError(409, 'pointsBelowZero', 'The customer does not have that many points.', {
      count: Math.max(0, posted.balance - points),
    });
  }
  await audit(tx, manager, 'points.adjusted', await readCustomer(tx, customerId), { points, reason: change.reason });
  return posted;
}

export async function addPayment(
  tx: Transaction,
  manager: Manager,
  accountId: string,
  { amount, reference }: BodyOf<typeof receivePayment>
): Promise<Posted> {
  const posted = await postToAccount(tx, { ...postedBy(manager), accountId, kind: 'payment', amount, note: reference });
  if (!posted) throw notFound();
  await audit(tx, manager, 'account.paid', await readHolder(tx, accountId), { amount, reference });
  return posted;
}

export async function addCorrection(
  tx: Transaction,
  manager: Manager,
  accountId: string,
  change: BodyOf<typeof correctBalance>
): Promise<Posted> {
  const amount = cents(SIGN[change.direction] * change.amount);
  const posted = await postToAccount(tx, { ...postedBy(manager), accountId, kind: 'adjustment', amount, note: change.reason });
  if (!posted) throw notFound();
  await audit(tx, manager, 'account.corrected', await readHolder(tx, accountId), { amount, reason: change.reason });
  return posted;
}
