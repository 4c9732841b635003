import { asPrinted, receiptSaying } from '@/test/receipts';
import { drawerKick, receiptEscPos } from './escPos';

const withRows = (...rows) => ({ ...receiptSaying(''), sections: [{ rows }] });

test('the drawer kick is a reset and a pulse, with no paper', () => {
  expect(Buffer.from(drawerKick()).toString('hex')).toBe('1b40' + '1c2e' + '1b4d00' + '1b700032fa');
});

test.each([
  ['control codes', 'Cola\x1bp\x00\x32\x7f\x1dV\x01\x10\x14\n'],
  ['the symbols that DOS code pages draw on control codes', 'Cola←p\x002x ↔V☺ ►¶'],
])('%s in any part of a receipt neither open the drawer nor cut', (_name, words) => {
  const printed = asPrinted(receiptEscPos(receiptSaying(words), 58, false));
  expect(printed).toMatchObject({ drawerKicks: 0, cuts: 1 });
  expect(printed.lines.join('').match(/Cola/g)).toHaveLength(9);
  expect(printed.lines.join('')).not.toMatch(/[^ -~\xa0-\xff]/);
});

test('no character of any script reaches the printer as a control code', () => {
  const characters = Array.from({ length: 0x2800 }, (_, code) => String.fromCharCode(code)).join('');
  const { lines } = asPrinted(receiptEscPos(withRows(...`${characters}😀\ud800`.match(/[^]{1,32}/g).map(label => ({ label }))), 80, false));
  expect(lines.length).toBeGreaterThan(300);
  expect([...lines.join('')].filter(character => character < ' ' || character === '\x7f')).toEqual([]);
});

test.each([
  [58, 32],
  [80, 42],
])('on %i mm paper long names and values wrap at %i columns and lose nothing', (width, columns) => {
  const { lines } = asPrinted(receiptEscPos(withRows({ label: 'N'.repeat(120), value: 'V'.repeat(120), style: 'detail' }), width, false));
  expect(Math.max(...lines.map(line => line.length))).toBe(columns);
  expect(lines.join('').match(/[NV]/g)).toHaveLength(240);
});

test('accents, the minus and the euro sign print as themselves', () => {
  const { lines } = asPrinted(receiptEscPos(withRows({ label: 'Cre\u0300me brûlée', value: '−1\u202f234,50\u00a0€' }), 58, false));
  expect(lines).toContain('Crème brûlée         -1 234,50 €');
});

test('each script is sent in its own code page, also after a row in another', () => {
  const labels = ['Crème €', 'Дизель', 'Crème €', 'Żółć Crème', 'Καφές', 'Crème €'];
  const pages = { 16: 'windows-1252', 45: 'windows-1250', 46: 'windows-1251', 47: 'windows-1253', 51: 'windows-1257' };
  const job = Buffer.from(receiptEscPos(withRows(...labels.map(label => ({ label }))), 80, false)).toString('latin1');
  const runs = job
    .split('\x1bt')
    .slice(1)
    .map(run => Buffer.from(run, 'latin1'));
  const text = runs.map(run => new TextDecoder(pages[run[0]]).decode(run.subarray(1), { stream: true })).join('');
  expect(
    text
      .split('\n\r')
      .map(line => line.trim())
      .slice(2, 8)
  ).toEqual(labels);
});
