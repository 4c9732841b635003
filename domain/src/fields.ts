import { z } from 'zod';

/** Text that PostgreSQL can store: no NUL, and no half of a surrogate pair. */
export const textSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine(text => !text.includes('\0') && !/\p{Surrogate}/u.test(text), 'Contains a character that cannot be stored');

export const idSchema = textSchema(64).min(1);
export const uuidSchema = z.guid();
export const nameSchema = textSchema(120).min(1);
export const noteSchema = textSchema(500);
export const reasonSchema = z.string().trim().min(1).pipe(noteSchema);
/** One address, so that no list or header can ride along in it. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const plateSchema = textSchema(20).min(1);

/** A barcode, card code or coupon code. */
export const codeSchema = textSchema(64).min(1);

export const instantSchema = z.iso.datetime();
export type Instant = string;
