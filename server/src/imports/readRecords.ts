import { MAX_IMPORT_ROWS, type Problem } from '@pumpside/domain/api/imports';
import { HttpError } from '../http/errors';
import type { Layout } from './layout';
import { markShownBy, type DecimalMark } from './numbers';
import { readRows } from './readRows';
import { BadRow, Row } from './Row';

const BATCH_SIZE = 1000;

/** Spreadsheets separate with semicolons exactly where the comma is the decimal mark. */
const USUAL_MARK: Record<string, DecimalMark> = { ',': '.', ';': ',' };

export type Numbered<Item> = Item & { row: number };

export interface Batch<Item> {
  records: Numbered<Item>[];
  problems: Problem[];
  /** How many rows the whole file has. */
  total: number;
}

async function* dataRows({ source, titleRow, header }: Layout): AsyncGenerator<Numbered<{ cells: string[] }>> {
  let row = 0;
  for await (const cells of readRows(source)) {
    row += 1;
    if (row > 10 * MAX_IMPORT_ROWS) throw tooManyRows();
    // This passes over empty rows, and over titles that are repeated on each page.
    if (row > titleRow && cells.some((cell, column) => cell.trim() !== '' && cell !== header[column])) yield { row, cells };
  }
}

const tooManyRows = (): HttpError => new HttpError(422, 'tooManyRows', 'The file has over 200,000 rows.');

/** Counts the rows, and takes the decimal mark from the figures that can be read only one way. */
async function survey(layout: Layout): Promise<{ total: number; decimalMark: DecimalMark | undefined }> {
  const column = layout.columns.price ?? layout.columns.points ?? null;
  const marks = new Set<DecimalMark | undefined>();
  let total = 0;
  for await (const { cells } of dataRows(layout)) {
    if ((total += 1) > MAX_IMPORT_ROWS) throw tooManyRows();
    if (column !== null) marks.add(markShownBy(cells[column] ?? ''));
  }
  marks.delete(undefined);
  return { total, decimalMark: marks.size === 1 ? [...marks][0] : USUAL_MARK[layout.source.separator] };
}

/** A stray separator or quotation mark moves values into the wrong columns, where they may well look sound. */
function checkShape(cells: string[], { header, columns, source: { separator } }: Layout): void {
  if (header.length === 0) return;
  if (cells.length > header.length) {
    const price = columns.price ?? cells.length;
    const splitAtDecimalComma = /^\d+,\d{1,3}$/.test(cells.slice(price, price + 2).join(separator));
    if (splitAtDecimalComma || cells.slice(header.length).some(Boolean)) throw new BadRow({ cause: 'extraCells' });
  }
  const swallowedRows = (cell: string = ''): boolean => /[\r\n]/.test(cell) && cell.split(separator).length >= header.length;
  if (Object.values(columns).some(column => column !== null && swallowedRows(cells[column]))) throw new BadRow({ cause: 'openQuote' });
}

/** Runs a step on one row, and notes the row's problem if it has one. */
export function tryRow(row: number, problems: Problem[], step: () => unknown): void {
  try {
    step();
  } catch (thrown) {
    if (!(thrown instanceof BadRow)) throw thrown;
    problems.push({ row, ...thrown.problem });
  }
}

export async function* readRecords<Item>(layout: Layout, understand: (row: Row) => Item): AsyncGenerator<Batch<Item>> {
  const { total, decimalMark } = await survey(layout);
  let batch: Batch<Item> = { records: [], problems: [], total };
  for await (const { row, cells } of dataRows(layout)) {
    const { records, problems } = batch;
    tryRow(row, problems, () => {
      checkShape(cells, layout);
      records.push({ ...understand(new Row(cells, layout.columns, decimalMark)), row });
    });
    if (records.length + problems.length === BATCH_SIZE) {
      yield batch;
      batch = { records: [], problems: [], total };
    }
  }
  yield batch;
}
