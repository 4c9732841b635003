import { z } from 'zod';
import { stationSchema } from '../catalogue';
import { nameSchema } from '../fields';
import { timeZoneSchema } from './auth';
import { endpoint, versionSchema } from './endpoint';

const { name: sellerName, ...seller } = stationSchema.shape.seller.shape;

/** Flat, so that two administrators' edits merge field by field. */
export const stationDetailsSchema = stationSchema.pick({ taxRate: true }).extend({
  ...seller,
  sellerName,
  name: z.string().trim().pipe(nameSchema),
  currency: z.string().trim().toUpperCase().length(3, 'station:invalid.currency'),
  timeZone: timeZoneSchema,
});

const stationSettingsSchema = stationDetailsSchema.extend({
  timeZone: stationSchema.shape.timeZone,
  version: versionSchema,
  /** Money has been recorded in it, or another station shares it. */
  currencyFixed: z.boolean(),
});
export type StationSettings = z.infer<typeof stationSettingsSchema>;

export const readStation = endpoint({
  method: 'GET',
  path: '/station',
  access: 'admin',
  summary: "Read your station's settings",
  reply: stationSettingsSchema,
});

export const saveStation = endpoint({
  method: 'PUT',
  path: '/station',
  access: 'admin',
  summary: "Change your station's settings",
  body: stationDetailsSchema.extend({ version: versionSchema }),
  reply: stationSettingsSchema,
});

export const setupStepSchema = z.enum(['station', 'grades', 'controller', 'nozzles', 'staff']);
export type SetupStep = z.infer<typeof setupStepSchema>;

export const readSetupProgress = endpoint({
  method: 'GET',
  path: '/station/progress',
  access: 'admin',
  summary: 'Tell which steps of setting up your station are done',
  reply: z.record(setupStepSchema, z.boolean()),
});
