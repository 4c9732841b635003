import { z } from 'zod';
import { textSchema } from '../fields';

const wordsSchema = textSchema(600);

const rowSchema = z.object({
  label: wordsSchema,
  value: wordsSchema.optional(),
  /** A `detail` belongs to the row above it. */
  style: z.enum(['detail', 'strong', 'total']).optional(),
});
export type ReceiptRow = z.infer<typeof rowSchema>;

const sectionSchema = z.object({ title: wordsSchema.optional(), rows: z.array(rowSchema).max(1000) });
export type ReceiptSection = z.infer<typeof sectionSchema>;

/**
 * A receipt, slip or report as it was issued. It holds finished words and figures, so a copy reads like the original
 * whatever has since become of the station's details, the till's language or this program.
 */
export const receiptSchema = z.object({
  title: wordsSchema,
  number: wordsSchema.nullable(),
  /** The word that marks a reprint. */
  copyMark: wordsSchema.optional(),
  seller: wordsSchema,
  sellerDetails: z.array(wordsSchema).max(300),
  sections: z.array(sectionSchema).max(20),
  footer: z.array(wordsSchema).max(300),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** One line with nothing that a printer would take as a command, or that turns the text around it backwards. */
export const plainLine = (text: string): string => text.replace(/[\p{Cc}\s\u202A-\u202E\u2066-\u2069]+/gu, ' ').trim();
