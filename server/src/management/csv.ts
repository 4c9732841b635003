import type { CsvFile } from '@pumpside/domain/api/endpoint';
import type { Instant } from '@pumpside/domain/fields';
import { wallTimeIn } from '@pumpside/domain/period';
import Papa from 'papaparse';

type Cell = string | number | null;

/** papaparse's own pattern lets a formula through if it has a line break in it. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** Where the comma is the decimal mark, a spreadsheet cuts this file at semicolons and line breaks, even between quotation marks. */
const INNER_FORMULA = /(?<=[;\r\n])(?=[ "]*[=+\-@])/g;
const asText = (cell: Cell): Cell => (typeof cell === 'string' ? cell.replace(INNER_FORMULA, "'") : cell);

/** A file for a spreadsheet, in which no cell is a formula. The byte-order mark makes Excel read it as UTF-8. */
export function csvFile(name: string, titles: string[], rows: Cell[][]): CsvFile {
  const table = [titles, ...rows].map(row => row.map(asText));
  return { name: `${name}.csv`, text: `${Papa.BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA })}\r\n` };
}

/** Local time, in the form that spreadsheets read as a date. */
export const csvTime = (timeZone: string, at: Instant): string => wallTimeIn(timeZone, at).replace('T', ' ');
