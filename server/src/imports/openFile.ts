import { execFile } from 'node:child_process';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MAX_IMPORT_BYTES } from '@pumpside/domain/api/imports';
import { detect } from 'chardet';
import { HttpError } from '../http/errors';

/** A table as CSV. It stays packed between requests, and is never unpacked whole. */
export interface Sheet {
  name: string;
  encoding: string;
  /** Known only for a workbook's sheet. */
  separator?: string;
  /** Gzip, then base64. */
  packed: string;
}

const ZIP = '504b0304';
/** Also the start of an xlsx file that has a password. */
const OLD_EXCEL = 'd0cf11e0';
const MAX_SHEETS = 50;
/** It lies beside this file, built or not. */
const READER = [...(extname(__filename) === '.ts' ? ['--require', 'tsx/cjs'] : []), join(__dirname, `readWorkbook${extname(__filename)}`)];

function openWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const command = ['--max-old-space-size=256', '--max-semi-space-size=2', ...READER];
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(process.execPath, command, { timeout: 60_000, maxBuffer: 2 * MAX_IMPORT_BYTES }, (error, output) => {
      if (!error) resolve((JSON.parse(output) as Sheet[]).slice(0, MAX_SHEETS));
      else if (error.code === 1)
        reject(new HttpError(422, 'unreadableWorkbook', 'The workbook cannot be read. Save it again as xlsx or CSV.'));
      else reject(new HttpError(422, 'workbookTooLarge', 'The workbook is too large to open. Save the sheet as CSV.'));
    });
    // A reader that ends early breaks the pipe, and its exit says why.
    stdin?.on('error', () => undefined).end(bytes);
  });
}

export async function openFile(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new HttpError(413, 'fileTooLarge', 'The file is over 20 MB.');
  const start = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (start === ZIP || start === OLD_EXCEL) return openWorkbook(bytes);

  // Only bytes past ASCII tell encodings apart, and the first of them may be far down.
  const telling = Math.max(0, bytes.findIndex(byte => byte > 127) - 1000);
  const encoding = detect(bytes.subarray(telling, telling + 64_000)) ?? 'UTF-8';
  return [{ name: '', encoding, packed: (await promisify(gzip)(bytes, { level: 1 })).toString('base64') }];
}
