import type { Meters } from '@pumpside/domain/counter/fuelTotals';
import { StoredValue } from '@/shared/database/StoredValue';

export interface MeterNotes extends Omit<Meters, 'closing'> {
  shiftId: string | null;
  /** Pumps with fuel in this shift's records. A first reading taken after that would not be their opening one. */
  usedPumps: readonly number[];
}

export const NO_METER_NOTES: MeterNotes = { shiftId: null, opening: [], usedPumps: [], sharedPumps: [], earlierDeliveryIds: [] };

export const meterNotes = new StoredValue('shift-close.meters', NO_METER_NOTES);
export const zReportCount = new StoredValue('shift-close.zReports', 0);
