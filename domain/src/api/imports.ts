import { z } from 'zod';
import { textSchema, uuidSchema } from '../fields';
import { endpoint } from './endpoint';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
/** The titles are looked for this far down. */
export const TOP_ROWS = 30;

/** Any other encoding is a guess, which the user should check. */
export const isUnicode = (encoding: string): boolean => /^(UTF|ASCII)/.test(encoding);

export const IMPORT_FIELDS = {
  products: ['name', 'price', 'barcode', 'taxRate', 'minimumAge', 'onSale', 'variant', 'variant2', 'variant3', 'group'],
  customers: ['name', 'firstName', 'lastName', 'email', 'phone', 'cardCode', 'tier', 'points', 'blocked'],
} as const;
export type ImportKind = keyof typeof IMPORT_FIELDS;

const fieldSchema = z.enum([...IMPORT_FIELDS.products, ...IMPORT_FIELDS.customers]);
export type ImportField = z.infer<typeof fieldSchema>;

/** Each field's column, counted from 0. Null leaves the field out. */
const columnsSchema = z.partialRecord(fieldSchema, z.int().min(0).max(16_383).nullable());
export type Columns = z.infer<typeof columnsSchema>;

/** How to read a file. The server works out whatever is left open. */
export const importChoicesSchema = z.object({
  kind: z.enum(['products', 'customers']),
  sheet: z.int().min(0).optional(),
  encoding: textSchema(40).optional(),
  /** Counted from 1. With 0 there are no titles. */
  titleRow: z.int().min(0).max(TOP_ROWS).optional(),
  columns: columnsSchema.optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

const problemSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  cause: z.enum([
    ...([
      'empty',
      'invalid',
      'tooLong',
      'unreadable',
      'notNumber',
      'ambiguousNumber',
      'tooPrecise',
      'outOfRange',
      'fractionOrPercent',
    ] as const),
    ...(['exponent', 'lostZero', 'unknownTier', 'notYesOrNo', 'extraCells', 'openQuote', 'totalRow', 'repeated'] as const),
    ...(['severalMatch', 'fuelGrade', 'phoneTaken', 'cardTaken', 'formulaError'] as const),
  ]),
  field: fieldSchema.optional(),
  value: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

const countsSchema = z.object({ added: z.int(), changed: z.int(), unchanged: z.int(), bad: z.int() });
export type ImportCounts = z.infer<typeof countsSchema>;

const layoutSchema = z.object({
  sheet: z.int(),
  encoding: z.string(),
  /** The text of the first rows, to choose the titles from. */
  top: z.array(z.string()),
  titleRow: z.int(),
  titles: z.array(z.object({ title: z.string(), example: z.string() })),
  columns: columnsSchema,
  /** No row is read until a column has been chosen for each of these. */
  undecided: z.array(z.object({ field: fieldSchema, cause: z.enum(['noColumn', 'severalColumns']) })),
});
export type ImportLayout = z.infer<typeof layoutSchema>;

export const importPreviewSchema = layoutSchema.extend({
  sheets: z.array(z.string()),
  counts: countsSchema,
  /** The first good rows and the first whose names depend on the encoding, as they were understood. */
  firstRows: z.array(z.object({ row: z.int(), name: z.string(), details: z.array(z.string()), price: z.int().optional() })),
  /** The first thousand. */
  problems: z.array(problemSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const uploadImport = endpoint({
  method: 'POST',
  path: '/imports',
  access: 'admin',
  summary: 'Hand in a CSV or xlsx file, as application/octet-stream',
  body: z.custom<ArrayBuffer | Uint8Array>(body => ArrayBuffer.isView(body)),
  maxBytes: MAX_IMPORT_BYTES,
  reply: z.object({ id: uuidSchema }),
  slow: true,
});

export const previewImport = endpoint({
  method: 'POST',
  path: '/imports/:id/preview',
  access: 'admin',
  summary: 'Tell what importing a file would do',
  body: importChoicesSchema,
  reply: importPreviewSchema,
  slow: true,
});

export const runImport = endpoint({
  method: 'POST',
  path: '/imports/:id/run',
  access: 'admin',
  summary: "Import a file's good rows, in one transaction and only once",
  body: importChoicesSchema.extend({ fileName: textSchema(255) }),
  reply: countsSchema,
  slow: true,
});

export const getImportProgress = endpoint({
  method: 'GET',
  path: '/imports/:id',
  access: 'admin',
  summary: 'Tell how many rows a preview or an import has got through',
  reply: z.object({ done: z.int(), total: z.int() }),
});
