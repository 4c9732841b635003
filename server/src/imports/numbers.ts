import type { Problem } from '@pumpside/domain/api/imports';
import { parseDecimal } from '@pumpside/domain/decimal';
import { codes as currencyCodes } from 'currency-codes';

export type DecimalMark = '.' | ',';

/** A price in ¢ is not a price in the currency. */
const CURRENCY = `(?:(?!¢)\\p{Sc}|${currencyCodes().join('|')})`;
const UNIT = new RegExp(`^${CURRENCY} ?| ?(?:${CURRENCY}|%)$`, 'gu');
const GROUPED = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
/** 1.799 is a fuel price in Dublin and over a thousand in Berlin. */
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;

const figureIn = (cell: string): string => cell.normalize('NFKC').replace(UNIT, '');

function withoutGroups(figure: string): string {
  const separator = GROUPED.exec(figure)?.[1];
  return separator ? figure.replaceAll(separator, '') : figure;
}

/** The decimal mark that a cell proves its file to use, if it proves one. */
export function markShownBy(cell: string): DecimalMark | undefined {
  const figure = figureIn(cell);
  return EITHER_WAY.test(figure) ? undefined : (/^\d*([.,])\d+$/.exec(withoutGroups(figure))?.[1] as DecimalMark | undefined);
}

/** Reads a figure into whole units of its last place, or says why it cannot. */
export function readNumber(cell: string, places: number, fileMark: DecimalMark | undefined): number | Problem['cause'] {
  const figure = figureIn(cell);
  const mark = EITHER_WAY.exec(figure)?.[1];
  // Among prices with a dot, 1,799 may well be a slip for 1.799. A count has no decimals to be mistaken for.
  if (mark && mark !== fileMark && (places > 0 || !fileMark)) return 'ambiguousNumber';
  const plain = mark && mark === fileMark ? figure : withoutGroups(figure);
  if (/^[-−]\d/.test(plain)) return 'outOfRange';
  if (!/^\d*[.,]?\d+$/.test(plain)) return 'notNumber';
  const [units = '', fraction = ''] = plain.split(/[.,]/);
  if (/[1-9]/.test(fraction.slice(places))) return 'tooPrecise';
  return parseDecimal(`${Number(units)}.${fraction.slice(0, places)}`, places) ?? 'outOfRange';
}
