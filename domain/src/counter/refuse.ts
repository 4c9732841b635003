import { Refusal } from '../refusal';

export type CorrectionRefusal =
  | 'alreadyClaimed'
  | 'alreadyReturned'
  | 'alreadyVoided'
  | 'earlierShift'
  | 'hasReturn'
  | 'invalidQuantity'
  | 'noRefundWaiting'
  | 'nothingPicked'
  | 'nothingToClaim'
  | 'nothingToVoid'
  | 'notSettled'
  | 'reasonNeeded'
  | 'refundWaiting'
  | 'saleUnknown';

export function refuse(reason: CorrectionRefusal): never {
  throw new Refusal(`sales:refusal.${reason}`);
}
