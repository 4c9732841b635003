import { isSettled, type Sale } from '../sale/sale';
import type { GoodsReturn } from './corrections';
import type { CorrectionRefusal } from './refuse';

/** Why a sale cannot be voided, or null if it can. */
export function voidObstacle(sale: Sale, returns: readonly GoodsReturn[], openShiftId: string | undefined): CorrectionRefusal | null {
  if (sale.state === 'voided') return 'alreadyVoided';
  if (!isSettled(sale)) return 'notSettled';
  if (sale.lines.length === 0) return 'nothingToVoid';
  if (sale.shiftId !== openShiftId) return 'earlierShift';
  return returns.length > 0 ? 'hasReturn' : null;
}
