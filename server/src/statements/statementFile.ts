import type { CsvFile } from '@pumpside/domain/api/endpoint';
import { decimalText } from '@pumpside/domain/decimal';
import { csvFile, csvTime } from '../management/csv';
import type { FullStatement } from './queries';
import type { Wording } from './wording';

const COLUMNS = [
  'vehicle',
  'time',
  'entry',
  'station',
  'receipt',
  'item',
  'odometer',
  'litres',
  'litresBack',
  'charged',
  'credited',
  'note',
] as const;

/** A minus sign would make a cell text, so each direction has its own column, which a spreadsheet can add up. */
const bothWays = (value: number): (string | null)[] => [value, -value].map(part => (part > 0 ? decimalText(part, 2) : null));

export function statementFile({ holder, period, entries }: FullStatement, { t }: Wording): CsvFile {
  return csvFile(
    `${t('statement.title')} ${holder.name} ${period.from} ${period.to}`,
    COLUMNS.map(name => t(`statement.column.${name}`)),
    entries.map(({ plate, at, kind, station, receiptNumber, product, odometer, volume, amount, note }) => [
      ...[plate, csvTime(holder.timeZone, at), t(`statement.kind.${kind}`), station, receiptNumber, product, odometer],
      ...[...bothWays(volume), ...bothWays(-amount), note],
    ])
  );
}
