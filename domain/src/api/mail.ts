import { z } from 'zod';

/** One address, so that no list or header can ride along in it. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** The language that a mail is written in. One that the server lacks gives English. */
export const languageSchema = z
  .string()
  .regex(/^[a-z]{2}$/)
  .default('en');
