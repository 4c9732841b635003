import type { Columns, ImportField, Problem } from '@pumpside/domain/api/imports';
import { searchKey } from '@pumpside/domain/codes';
import type { z } from 'zod';
import { readNumber, type DecimalMark } from './numbers';

/** Thrown to give up on a row. It is no Error, since a stack trace for each of 200,000 rows takes seconds. */
export class BadRow {
  constructor(readonly problem: Omit<Problem, 'row'>) {}
}

/** What other programs write in place of nothing. */
const NOTHING = /^(n\/a|na|nan|null|none|[-–—])$/i;
/** As #REF!, #N/A and the rest read in the four languages of the titles. */
const FORMULA_ERROR = /^#(N\/[AD]|NV|[¡¿]?[\p{Lu}/0]+[!?])$/u;
/** What bytes turn into under the wrong encoding. */
const GARBLED = /[\p{Cc}\p{Surrogate}\ufffd]/u;
const YES = /^(y|yes|true|1|x|si|s|oui|o|vrai|verdadero|ja|j|wahr)$/;
const NO = /^(n|no|false|0|non|faux|falso|nein|falsch)$/;

/** A row's cells, by field. An empty cell reads as undefined, and one that makes no sense throws a `BadRow`. */
export class Row {
  constructor(
    private readonly cells: string[],
    private readonly columns: Columns,
    private readonly decimalMark: DecimalMark | undefined
  ) {}

  cell(field: ImportField): string {
    const cell = this.cells[this.columns[field] ?? this.cells.length] ?? '';
    return (
      cell &&
      cell
        .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
    );
  }

  refuse(field: ImportField, cause: Problem['cause']): never {
    throw new BadRow({ field, cause, value: this.cell(field).slice(0, 60) });
  }

  text(field: ImportField): string | undefined {
    const cell = this.cell(field);
    if (GARBLED.test(cell)) this.refuse(field, 'unreadable');
    if (FORMULA_ERROR.test(cell)) this.refuse(field, 'formulaError');
    return cell.normalize() || undefined;
  }

  number<Rule extends z.ZodType<number>>(field: ImportField, places: number, rule: Rule): z.output<Rule> | undefined {
    return this.read(field, cell => {
      const figure = readNumber(cell, places, this.decimalMark);
      return typeof figure === 'string' ? this.refuse(field, figure) : (rule.safeParse(figure).data ?? this.refuse(field, 'outOfRange'));
    });
  }

  /** Text that a spreadsheet may have taken for a number, or been kept from doing so by an apostrophe or by ="…". */
  code(field: ImportField, rule: z.ZodType<string, string>): string | undefined {
    return this.read(field, cell => {
      const code = cell.replace(/^'|^="(.*)"$/, '$1').replace(/^(\d+)[.,]00?$/, '$1');
      if (/^\d([.,]\d+e[+-]?|e[+-])\d+$/i.test(code)) this.refuse(field, 'exponent');
      return rule.safeParse(code).data ?? this.refuse(field, 'invalid');
    });
  }

  yesOrNo(field: ImportField): boolean | undefined {
    return this.read(field, cell => YES.test(searchKey(cell)) || (NO.test(searchKey(cell)) ? false : this.refuse(field, 'notYesOrNo')));
  }

  read<Value>(field: ImportField, understand: (cell: string) => Value): Value | undefined {
    const cell = this.text(field)?.normalize('NFKC');
    return cell === undefined || NOTHING.test(cell) ? undefined : understand(cell);
  }
}
