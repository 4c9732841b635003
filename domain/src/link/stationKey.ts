import { z } from 'zod';
import { actorSchema } from '../staff';

export const MIN_KEY_LENGTH = 20;

/** Whoever records a pairing can test guesses at leisure, so the key is long. It is typed on a phone, so it is plain ASCII. */
export const stationKeySchema = z
  .string()
  .min(MIN_KEY_LENGTH)
  .max(128)
  .regex(/^[!-~]+$/);

/** `GET /station/controller-key`, and the reply to a `PUT`. */
export const sharedKeySchema = z.object({ key: stationKeySchema.nullable() });

/** `PUT /station/controller-key` */
export const shareKeySchema = z.object({ key: stationKeySchema, approvedBy: actorSchema });
