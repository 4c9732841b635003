// A program of its own, which `openFile` runs: a workbook comes in, and its sheets go out as packed CSV.
// A small workbook can unpack to gigabytes, which then ends this process and not the server.
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setInterval } from 'node:timers';
import { createGzip } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import type { Sheet } from './openFile';

const MAX_UNPACKED_BYTES = 256 * 1024 * 1024;
const ROWS_AT_ONCE = 1000;

/** The limit on the heap does not cover buffers. */
function stopPastLimit(bytes: number): true {
  return bytes <= MAX_UNPACKED_BYTES || process.exit(2);
}

/** The reader would take a formula's error for an empty cell. Marked as a formula's text, it comes through. */
function withErrorsAsText(workbook: Buffer): Buffer {
  let unpacked = 0;
  const parts = unzipSync(workbook, { filter: ({ originalSize }) => stopPastLimit((unpacked += originalSize)) });
  const corrected = Object.entries(parts).flatMap(([name, part]) => {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
    if (!name.includes('worksheets/') || !xml.includes(' t="e"')) return [];
    return [[name, Buffer.from(xml.toString('latin1').replace(/(<(?:\w+:)?c\b[^<>]* t=)"e"/g, '$1"str"'), 'latin1')] as const];
  });
  return corrected.length > 0 ? Buffer.from(zipSync({ ...parts, ...Object.fromEntries(corrected) }, { level: 1 })) : workbook;
}

/** Excel shows 15 digits, so 1.1000000000000001 is 1.1. A longer number has lost its end, which the exponent gives away. */
function parseNumber(stored: string): number | string {
  const number = Number(Number(stored).toPrecision(15));
  return number < 1e15 ? number : number.toExponential().toUpperCase();
}

function* csvOf(rows: unknown[][]): Generator<string> {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) yield `${Papa.unparse(rows.slice(start, start + ROWS_AT_ONCE))}\r\n`;
}

async function main(): Promise<void> {
  setInterval(() => stopPastLimit(process.memoryUsage().arrayBuffers), 20).unref();
  const sheets: Sheet[] = [];
  for (const { sheet, data } of await readExcelFile(withErrorsAsText(await buffer(process.stdin)), { parseNumber })) {
    const packed = await pipeline(csvOf(data), createGzip({ level: 1 }), buffer);
    sheets.push({ name: sheet, encoding: 'UTF-8', separator: ',', packed: packed.toString('base64') });
  }
  process.stdout.write(JSON.stringify(sheets));
}

void main();
