import type { HoldRefusal, HoldRequest } from '@pumpside/domain/api/loyalty';
import { paysFor } from '@pumpside/domain/catalogue';
import { HttpError, notFound } from '../http/errors';
import type { Room } from './queries';

const refusal = (code: HoldRefusal, message: string, details?: HttpError['details']): HttpError =>
  new HttpError(409, code, message, details);

export const couponUsed = (code: string): HttpError => refusal('couponUsed', `Coupon already used: ${code}`, { code });
const customerBlocked = (): HttpError => refusal('customerBlocked', 'This customer is blocked.');

/** What a sale already holds stays its own, even if an offline till has since spent it: its fuel may be flowing. */
const availableOf = (free: number, held: number | false): number => Math.max(0, free, held || 0);

function checkPoints({ customerId, points }: HoldRequest, { customer, held }: Room): void {
  if (customerId !== null && !customer) throw notFound();
  if (customer?.blocked) throw customerBlocked();
  const available = availableOf(customer?.points ?? 0, held?.customerId === customerId && held.points);
  if (points > available) throw refusal('notEnoughPoints', 'The customer does not have that many points.', { available });
}

function checkAccount(wanted: NonNullable<HoldRequest['account']>, { account, held }: Room): void {
  if (!account) throw notFound();
  if (account.ownerBlocked) throw customerBlocked();
  if (account.blocked) throw refusal('accountBlocked', 'This account is blocked.');
  if (wanted.productIds.some(id => !paysFor(account, id))) throw refusal('productNotAllowed', 'The account does not pay for that product.');

  const own = held?.accountId === wanted.id && held;
  const amount = availableOf(account.amount, own && own.amount);
  if (wanted.amount > amount) throw refusal('notEnoughFunds', 'The account cannot cover that amount.', { available: amount });
  const volume = availableOf(account.volume ?? Infinity, own && own.day === wanted.day && own.volume);
  if (wanted.volume > volume)
    throw refusal('dailyLimitReached', "That is more than is left of the account's daily limit.", { available: volume });
}

/** Throws the first reason why a hold cannot be granted in full. */
export function checkHold(request: HoldRequest, room: Room): void {
  checkPoints(request, room);
  if (request.account) checkAccount(request.account, room);
  if (room.couponsTaken[0]) throw couponUsed(room.couponsTaken[0]);
}
