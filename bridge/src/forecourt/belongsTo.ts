import type { Transaction } from '../drivers/PumpDriver';
import type { Fill } from '../journal/records';

/** The number alone does not tell: if the order never reached the pump, the controller gives its number to whoever fuels next. */
export function belongsTo(fill: Fill | null, { no, nozzleNo }: Transaction): boolean {
  return fill?.transactionNo === no && fill.nozzleNo === nozzleNo;
}
