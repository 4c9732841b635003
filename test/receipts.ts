/** A receipt with the same words in each of its parts. */
export const receiptSaying = (words: string) => ({
  title: words,
  number: words,
  copyMark: words,
  seller: words,
  sellerDetails: [words],
  sections: [{ title: words, rows: [{ label: words, value: words }] }],
  footer: [words],
});

/** Each row as "label | value". */
export const rowsOn = ({ receipt }) =>
  receipt.sections.flatMap(({ rows }) => rows.map(({ label, value }) => (value ? `${label} | ${value}` : label)));

const ESC = '\x1b';
const GS = '\x1d';
const FS = '\x1c';
const DRAWER = `${ESC}p\0..`;
const CUT = `${GS}V.`;
const COMMAND = new RegExp(`${DRAWER}|${CUT}|${ESC}@|${FS}\\.|${ESC}[EMt].|${GS}!.`, 'gs');

/** What an ESC/POS printer makes of a job. A command that it does not know stays in the lines. */
export function asPrinted(bytes: Uint8Array) {
  const job = Buffer.from(bytes).toString('latin1');
  const count = (command: string) => job.match(COMMAND).filter(found => new RegExp(command, 's').test(found)).length;
  return {
    lines: job
      .replace(COMMAND, '')
      .replaceAll('\x80', '€')
      .split('\n\r')
      .map(line => line.trimEnd())
      .filter(Boolean),
    drawerKicks: count(DRAWER),
    cuts: count(CUT),
  };
}
