import type { CsvFile } from '@pumpside/domain/api/endpoint';
import Papa from 'papaparse';

/** papaparse's own pattern lets a formula through if it has a line break in it. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** A file for a spreadsheet, in which no cell is a formula. The byte-order mark makes Excel read it as UTF-8. */
export function csvFile(name: string, titles: string[], rows: (string | number | null)[][]): CsvFile {
  return { name: `${name}.csv`, text: `${Papa.BYTE_ORDER_MARK}${Papa.unparse([titles, ...rows], { escapeFormulae: FORMULA })}\r\n` };
}
