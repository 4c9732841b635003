// A program of its own, which `openFile` runs: a workbook comes in, and its sheets go out as packed CSV.
// A small workbook can unpack to gigabytes, which then ends this process and not the server. Node runs it as it is, so it is not TypeScript.
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setInterval } from 'node:timers';
import { createGzip } from 'node:zlib';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = 256 * 1024 * 1024;
const ROWS_AT_ONCE = 1000;

// The limit on the heap does not cover buffers.
setInterval(() => process.memoryUsage().arrayBuffers > MAX_UNPACKED_BYTES && process.kill(process.pid), 20).unref();

/** Excel shows 15 digits, so 1.1000000000000001 is 1.1. A longer number has lost its end, which the exponent gives away. */
function parseNumber(stored) {
  const number = Number(Number(stored).toPrecision(15));
  return number < 1e15 ? number : number.toExponential().toUpperCase();
}

function* csvOf(rows) {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) yield `${Papa.unparse(rows.slice(start, start + ROWS_AT_ONCE))}\r\n`;
}

const sheets = [];
for (const { sheet, data } of await readExcelFile(await buffer(process.stdin), { parseNumber })) {
  const packed = await pipeline(csvOf(data), createGzip({ level: 1 }), buffer);
  sheets.push({ name: sheet, encoding: 'UTF-8', separator: ',', packed: packed.toString('base64') });
}
process.stdout.write(JSON.stringify(sheets));
