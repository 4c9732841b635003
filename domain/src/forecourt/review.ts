import { z } from 'zod';
import { deliverySchema } from '../delivery';
import { idSchema, instantSchema, noteSchema, uuidSchema } from '../fields';
import { actorSchema } from '../staff';

/** A fill that needs a supervisor's eye. It is queued when it is raised and again when it is resolved. */
export const reviewItemSchema = z.object({
  id: uuidSchema,
  shiftId: uuidSchema.nullable(),
  /** With `figuresDisagree` the litres are in the sale. With any other reason they are here until a sale takes them. */
  reason: z.enum(['unowned', 'afterRelease', 'parked', 'figuresDisagree']),
  delivery: deliverySchema,
  productId: idSchema.nullable(),
  saleId: uuidSchema.nullable(),
  raisedAt: instantSchema,
  resolution: z.object({ saleId: uuidSchema.nullable(), note: noteSchema, by: actorSchema, at: instantSchema }).nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;
