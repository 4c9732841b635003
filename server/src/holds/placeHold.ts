import type { HoldRequest } from '@pumpside/domain/api/loyalty';
import type { Instant } from '@pumpside/domain/fields';
import { centilitres, cents } from '@pumpside/domain/money';
import type { BoundDevice } from '../auth/identify';
import type { Transaction } from '../database/connect';
import { only } from '../database/statement';
import { HttpError } from '../http/errors';
import { lockBalances } from '../ledgers/lockBalances';
import { readRoom, writeHold } from './queries';
import { checkHold } from './refusals';

/** Replaces and renews a sale's hold, and resolves with its end. A refusal leaves the old one as it was. */
export async function placeHold(tx: Transaction, { id, stationId }: BoundDevice, saleId: string, request: HoldRequest): Promise<Instant> {
  const { customerId, points, couponCodes } = request;
  const { id: accountId = null, amount = cents(0), volume = centilitres(0), day = null } = request.account ?? {};
  const wanted = { saleId, stationId, customerId, points, accountId, amount, volume, day, couponCodes };

  await lockBalances(tx, id, wanted);
  const room = only(await readRoom(tx, { given: wanted }));
  // A renewal that its sale has overtaken.
  if (room.salePushed) return new Date().toISOString();
  if (room.held && room.held.stationId !== stationId) throw new HttpError(403, 'otherStation', 'This sale belongs to another station.');
  checkHold(request, room);
  return only(await writeHold(tx, wanted)).expiresAt.toISOString();
}
