import { parse } from 'csv-parse/sync';
import { csvFile } from './csv';

const readBack = cell => parse(csvFile('export', ['Title'], [[cell]]).text, { bom: true })[1][0];

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', ' =1+1', '\t=1'])('%j stays text', cell => {
  expect(readBack(cell)).toBe(`'${cell}`);
});

test.each(['Café, "large"', 'A-1', '12.50'])('%j is left as it is', cell => {
  expect(readBack(cell)).toBe(cell);
});

test.each(['Haulage;=1+1;', 'Note\n@SUM(A1)', 'a;"=1+1";'])('no part of %j is a formula where cells end at semicolons', cell => {
  const parts = csvFile('export', ['Time', 'Name'], [['10:00', cell]]).text.split(/[;\r\n]/);
  expect(parts.filter(part => /^[ "]*[=+\-@]/.test(part))).toEqual([]);
});
