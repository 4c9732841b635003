import type { PumpTile } from '../forecourt/tile';

export interface PumpBlocker {
  pumpNo: number;
  reason: 'authorized' | 'fueling' | 'stalled' | 'toPay' | 'refund';
  /** The till whose fill it is, when that is not this one. */
  otherTill: string | null;
}

/** Why a pump keeps a shift from closing: a nozzle that any till has authorized or is fueling, or this till's unsettled sale. */
export function pumpBlocker({ pumpNo, status, live, sales: [sale] }: PumpTile): PumpBlocker | null {
  if (status === 'authorized' || status === 'fueling') return { pumpNo, reason: status, otherTill: live?.otherTill ?? null };
  if (!sale) return null;
  return { pumpNo, reason: sale.state === 'awaitingFuel' ? 'stalled' : sale.settlement === 'due' ? 'toPay' : 'refund', otherTill: null };
}
