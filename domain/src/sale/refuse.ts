import { Refusal } from '../refusal';

export type SellingRefusal =
  | 'accountBlocked'
  | 'accountInUse'
  | 'accountNotTheirs'
  | 'alreadyPaid'
  | 'approvalCodeInvalid'
  | 'cardPending'
  | 'cartEmpty'
  | 'cartHasFuel'
  | 'cashTooHigh'
  | 'couponUsed'
  | 'customerBlocked'
  | 'dailyLimitReached'
  | 'fuelFinal'
  | 'fuelStarted'
  | 'gradeUnavailable'
  | 'hasGoods'
  | 'invalidAmount'
  | 'invalidPreset'
  | 'moreThanPumped'
  | 'noCardPending'
  | 'noCustomer'
  | 'noRefundDue'
  | 'notEnoughFunds'
  | 'notEnoughPoints'
  | 'notInError'
  | 'notOnSale'
  | 'notUnpaidFill'
  | 'noteNeeded'
  | 'paymentStarted'
  | 'plateNeeded'
  | 'prepaymentFinal'
  | 'productNotAllowed'
  | 'pumpBusy'
  | 'pumpOffline'
  | 'quantityTooHigh'
  | 'readingDisagrees'
  | 'readingNeeded'
  | 'refundFirst'
  | 'reviewClosed'
  | 'reviewPartlySold'
  | 'saleGone'
  | 'tooManyLines'
  | 'tooManyPayments'
  | 'tooManyUnpaid'
  | 'totalChanged'
  | 'volumeUnknown';

export function refuse(reason: SellingRefusal, details?: Refusal['details']): never {
  throw new Refusal(`selling:refusal.${reason}`, details);
}

export const isRefusal = (error: unknown, reason: SellingRefusal): boolean =>
  error instanceof Refusal && error.code === `selling:refusal.${reason}`;
