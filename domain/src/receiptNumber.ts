import { z } from 'zod';

/** The till's prefix and its gapless counter, which sales, returns and top-ups share. */
export const receiptNumberSchema = z.object({ prefix: z.string().regex(/^[A-Z0-9]{1,12}$/), counter: z.int32().min(1) });
export type ReceiptNumber = z.infer<typeof receiptNumberSchema>;

export const receiptNumberText = ({ prefix, counter }: ReceiptNumber): string => `${prefix}-${String(counter).padStart(6, '0')}`;
