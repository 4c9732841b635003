import { IMPORT_FIELDS, TOP_ROWS, type Columns, type ImportChoices, type ImportLayout } from '@pumpside/domain/api/imports';
import { HttpError } from '../http/errors';
import type { Sheet } from './openFile';
import { readRows } from './readRows';
import { matchTitles } from './titles';

/** The comma loses a tie, since it also occurs inside names and prices. */
const SEPARATORS = ['\t', ';', '|', ','];
const SHOWN = { columns: 200, characters: 80 };

export interface Layout extends ImportLayout {
  source: Required<Sheet>;
  /** The cells of the title row. */
  header: string[];
}

interface Reading {
  sheet: number;
  source: Required<Sheet>;
  top: string[][];
  titleRow: number;
  score: number;
}

/** Under the wrong separator, sound quotes look broken. The rows before them still show whether it is the right one. */
async function topOf(source: Required<Sheet>): Promise<string[][]> {
  const rows: string[][] = [];
  try {
    for await (const row of readRows(source, TOP_ROWS + 5)) rows.push(row);
  } catch (error) {
    if (!(error instanceof HttpError && error.code === 'brokenQuotes')) throw error;
  }
  return rows;
}

/** The sheet, separator and row that give the most known titles or, failing any, the most cells. The earliest wins a tie. */
async function bestReading(sheets: Sheet[], choices: ImportChoices): Promise<Reading> {
  let best: Reading | undefined;
  for (const [sheet, stored] of sheets.entries()) {
    if (sheet !== (choices.sheet ?? sheet)) continue;
    for (const separator of stored.separator ? [stored.separator] : SEPARATORS) {
      const source = { ...stored, separator, encoding: choices.encoding ?? stored.encoding };
      const top = await topOf(source);
      for (const [index, cells] of top.slice(0, TOP_ROWS).entries()) {
        const score =
          100_000 * matchTitles(choices.kind, cells).size +
          cells.filter(cell => /\p{L}/u.test(cell)).length * 2 +
          Number(cells.filter(Boolean).length > 1);
        if (score > (best?.score ?? 0)) best = { sheet, source, top, titleRow: index + 1, score };
      }
    }
  }
  if (!best) throw new HttpError(422, 'emptyFile', 'The file has no rows.');
  return { ...best, titleRow: choices.titleRow ?? best.titleRow };
}

function chooseColumns(header: string[], { kind, columns: chosen = {} }: ImportChoices): Pick<ImportLayout, 'columns' | 'undecided'> {
  const matches = matchTitles(kind, header);
  const columns: Columns = {};
  const undecided: ImportLayout['undecided'] = [];
  for (const field of IMPORT_FIELDS[kind]) {
    const [column = null, rival] = field in chosen ? [chosen[field]] : (matches.get(field) ?? []);
    columns[field] = rival === undefined ? column : null;
    if (rival !== undefined) undecided.push({ field, cause: 'severalColumns' });
  }
  const needed = { name: columns.name ?? columns.firstName ?? columns.lastName ?? null, price: columns.price };
  for (const field of ['name', 'price'] as const) {
    if (needed[field] === null && !undecided.some(open => open.field === field)) undecided.push({ field, cause: 'noColumn' });
  }
  return { columns, undecided };
}

export async function findLayout(sheets: Sheet[], choices: ImportChoices): Promise<Layout> {
  const { sheet, source, top, titleRow } = await bestReading(sheets, choices);
  const header = top[titleRow - 1] ?? [];
  const below = top.slice(titleRow);
  const width = Math.min(SHOWN.columns, header.length || Math.max(0, ...below.map(cells => cells.length)));
  const short = (text: string = ''): string => text.slice(0, SHOWN.characters);
  return {
    ...chooseColumns(header, choices),
    ...{ sheet, source, encoding: source.encoding, header, titleRow },
    top: top.slice(0, TOP_ROWS).map(cells => short(cells.filter(Boolean).join(' · '))),
    titles: Array.from({ length: width }, (_, column) => ({
      title: short(header[column]),
      example: short(below.find(cells => cells[column])?.[column]),
    })),
  };
}
