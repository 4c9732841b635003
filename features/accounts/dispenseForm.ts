import { centilitresSchema } from '@pumpside/domain/money';
import { accountUseSchema } from '@pumpside/domain/sale/payment';
import { MAX_LINE_QUANTITY } from '@pumpside/domain/sale/sale';
import { z } from 'zod';
import { blankOr, typedDecimal } from '@/shared/forms/typed';

/** A null choice has not been made yet. */
export const dispenseFormSchema = z.object({
  plate: accountUseSchema.shape.plate,
  productId: z.string().nullable(),
  pumpNo: z.int().nullable(),
  requested: blankOr(typedDecimal(2, centilitresSchema.min(1).max(MAX_LINE_QUANTITY))),
  odometer: blankOr(typedDecimal(0, accountUseSchema.shape.odometer)),
});
export type DispenseForm = z.input<typeof dispenseFormSchema>;
export type DispenseChoices = z.output<typeof dispenseFormSchema>;
