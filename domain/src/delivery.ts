import { z } from 'zod';
import { nozzleNoSchema, pumpNoSchema } from './catalogue';
import { instantSchema, uuidSchema } from './fields';
import { amountSchema, centilitresSchema, unitPriceSchema } from './money';

/** The pump's own record of one fill. It ends in exactly one sale, write-off or review item. */
export const deliverySchema = z.object({
  /** The authorization's id, or a new one for a fill that no till authorized. */
  id: uuidSchema,
  pumpNo: pumpNoSchema,
  nozzleNo: nozzleNoSchema,
  volume: centilitresSchema,
  amount: amountSchema,
  unitPrice: unitPriceSchema,
  finishedAt: instantSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

/** A nozzle's lifetime total. */
export const meterReadingSchema = z.object({ pumpNo: pumpNoSchema, nozzleNo: nozzleNoSchema, volume: centilitresSchema });
export type MeterReading = z.infer<typeof meterReadingSchema>;
