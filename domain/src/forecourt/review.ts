import { z } from 'zod';
import { deliverySchema } from '../delivery';
import { idSchema, instantSchema, noteSchema, uuidSchema } from '../fields';
import { centilitresSchema } from '../money';
import { actorSchema } from '../staff';

/** A fill that needs a supervisor's eye. It is queued when it is raised and again when it is resolved. */
export const reviewItemSchema = z.object({
  id: uuidSchema,
  shiftId: uuidSchema.nullable(),
  reason: z.enum(['unowned', 'afterRelease', 'parked', 'figuresDisagree']),
  delivery: deliverySchema,
  productId: idSchema.nullable(),
  saleId: uuidSchema.nullable(),
  /** The litres that are already recorded: all of them when figures disagree, or those typed at a release. */
  volumeRecorded: centilitresSchema,
  raisedAt: instantSchema,
  resolution: z.object({ saleId: uuidSchema.nullable(), note: noteSchema, by: actorSchema, at: instantSchema }).nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

/** The centilitres that stand in this item and in no sale. Below zero when a supervisor typed more than flowed. */
export function volumeUnderReview({ delivery, volumeRecorded, resolution }: ReviewItem): number {
  return resolution?.saleId ? 0 : delivery.volume - volumeRecorded;
}
