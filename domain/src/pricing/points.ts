import type { Cents } from '../money';

const CENTS_PER_POINT_EARNED = 1000;

/** A point is worth a cent, and points pay at most half of a bill. A void can leave a balance below zero. */
export function redeemablePoints(balance: number, afterDiscounts: Cents): number {
  return Math.max(0, Math.min(balance, Math.floor(afterDiscounts / 2)));
}

export function pointsEarnedOn(total: Cents): number {
  return Math.floor(total / CENTS_PER_POINT_EARNED);
}
