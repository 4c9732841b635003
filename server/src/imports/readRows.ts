import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { HttpError } from '../http/errors';
import type { Sheet } from './openFile';

/** Every row, empty ones too, so that their numbers are those of a spreadsheet. */
export async function* readRows({ packed, encoding, separator }: Required<Sheet>, limit?: number): AsyncGenerator<string[]> {
  if (!iconv.encodingExists(encoding)) throw new HttpError(422, 'unknownEncoding', 'Save the file as CSV UTF-8.');
  const parser = parse({
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    max_record_size: 200_000,
    to: limit,
  });
  try {
    // The loop over the last stream is what reports a failure.
    yield* pipeline(Readable.from(Buffer.from(packed, 'base64')), createGunzip(), iconv.decodeStream(encoding), parser, () => undefined);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = parser.info.records + 1;
    throw new HttpError(422, 'brokenQuotes', `The quotation marks in row ${row} do not pair up.`, { row });
  }
}
