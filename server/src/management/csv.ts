import type { CsvFile } from '@pumpside/domain/api/endpoint';
import type { Instant } from '@pumpside/domain/fields';
import { wallTimeIn } from '@pumpside/domain/period';
import Papa from 'papaparse';

/** papaparse's own pattern lets a formula through if it has a line break in it. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** A file for a spreadsheet, in which no cell is a formula. The byte-order mark makes Excel read it as UTF-8. */
export function csvFile(name: string, titles: string[], rows: (string | number | null)[][]): CsvFile {
  return { name: `${name}.csv`, text: `${Papa.BYTE_ORDER_MARK}${Papa.unparse([titles, ...rows], { escapeFormulae: FORMULA })}\r\n` };
}

/** Local time, in the form that spreadsheets read as a date. */
export const csvTime = (timeZone: string, at: Instant): string => wallTimeIn(timeZone, at).replace('T', ' ');
