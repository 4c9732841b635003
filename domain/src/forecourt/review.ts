import { z } from 'zod';
import { deliverySchema } from '../delivery';
import { idSchema, instantSchema, noteSchema, uuidSchema } from '../fields';
import { centilitresSchema } from '../money';
import { actorSchema } from '../staff';

/** A fill that needs a supervisor's eye. It is queued when it is raised and again when it is resolved. */
export const reviewItemSchema = z.object({
  id: uuidSchema,
  shiftId: uuidSchema.nullable(),
  reason: z.enum(['unowned', 'afterRelease', 'parked', 'figuresDisagree', 'typedIn', 'prepaidElsewhere', 'neverConfirmed']),
  delivery: deliverySchema,
  productId: idSchema.nullable(),
  saleId: uuidSchema.nullable(),
  /** The litres that are already in a sale: all of them if the item has a `saleId`, or those that a supervisor typed. */
  volumeRecorded: centilitresSchema,
  raisedAt: instantSchema,
  resolution: z.object({ saleId: uuidSchema.nullable(), note: noteSchema, by: actorSchema, at: instantSchema }).nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

/** The centilitres that stand in this item and in no sale. Below zero when a supervisor typed more than flowed. */
export function volumeUnderReview({ delivery, volumeRecorded, resolution }: ReviewItem): number {
  return resolution?.saleId ? 0 : delivery.volume - volumeRecorded;
}
