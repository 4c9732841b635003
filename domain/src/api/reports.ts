import { z } from 'zod';
import { instantSchema } from '../fields';
import { periodSchema } from '../period';
import { csvFileSchema, endpoint, pageOf, pageQuerySchema } from './endpoint';

/** Money is in cents and volume in centilitres. Everything is net of voids and returns, so any of it can be below zero. */
const figuresSchema = z.object({ sales: z.int(), takings: z.int(), volume: z.int() });
export type Figures = z.infer<typeof figuresSchema>;

/** The key is a date, an hour from 0 to 23, a payment method, or the id of a grade or a cashier, which also has a name. */
const takingsRowSchema = figuresSchema.extend({ key: z.string(), name: z.string().nullable() });
export type TakingsRow = z.infer<typeof takingsRowSchema>;

export const breakdownSchema = z.enum(['day', 'hour', 'grade', 'method', 'cashier']);
export type Breakdown = z.infer<typeof breakdownSchema>;

const takingsReportSchema = z.object({
  totals: figuresSchema.extend({
    tax: z.int(),
    discounts: z.int(),
    pointsRedeemed: z.int(),
    voided: z.int(),
    returned: z.int(),
    writtenOff: z.int(),
    volumeWrittenOff: z.int(),
  }),
  by: z.record(breakdownSchema, z.array(takingsRowSchema)),
  /** Records of any day that the server has refused, and that no figure includes yet. */
  disputes: z.int(),
});
export type TakingsReport = z.infer<typeof takingsReportSchema>;

const shiftRowSchema = figuresSchema.extend({
  id: z.string(),
  till: z.string(),
  openedBy: z.string(),
  openedAt: instantSchema,
  openingFloat: z.int(),
  /** These five are null while the shift is open. */
  closedBy: z.string().nullable(),
  closedAt: instantSchema.nullable(),
  expectedCash: z.int().nullable(),
  countedCash: z.int().nullable(),
  variance: z.int().nullable(),
});
export type ShiftRow = z.infer<typeof shiftRowSchema>;

const report = { method: 'GET', access: 'admin' } as const;

export const readTakings = endpoint({
  ...report,
  path: '/reports/takings',
  summary: "Add up a period's takings and litres, by the days of your station's time zone",
  query: periodSchema,
  reply: takingsReportSchema,
});

export const exportTakings = endpoint({
  ...report,
  path: '/reports/takings/csv',
  summary: "Export a period's takings",
  query: periodSchema,
  reply: csvFileSchema,
});

export const listShifts = endpoint({
  ...report,
  path: '/reports/shifts',
  summary: 'List the shifts that were open in a period, newest first',
  query: periodSchema.safeExtend(pageQuerySchema.shape),
  reply: pageOf(shiftRowSchema),
});

export const exportShifts = endpoint({
  ...report,
  path: '/reports/shifts/csv',
  summary: "Export a period's shifts and variances",
  query: periodSchema,
  reply: csvFileSchema,
  slow: true,
});

export const readPointsOutstanding = endpoint({
  ...report,
  path: '/reports/points',
  summary: 'Add up the points that customers can spend, at any station',
  reply: z.object({ points: z.int() }),
});
