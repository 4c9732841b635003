import fc from 'fast-check';
import { decimalText, parseCents, parseDecimal, parseUnitPrice } from './decimal';

test.each([
  ['28,60', 2860],
  ['28.60', 2860],
  ['28,6', 2860],
  [' 28 ', 2800],
  ['.5', 50],
  ['20.', 2000],
  ['0', 0],
])('%p is %p cents', (text, value) => {
  expect(parseCents(text)).toBe(value);
});

test.each(['1,234', '1.234', '1e3', '-5', '', ' ', '.', '1,2.3', '1 000', '0x10', 'NaN', '4006381333931'])(
  '%p is refused as money',
  text => {
    expect(parseCents(text)).toBeNull();
  }
);

test('a price keeps its third decimal', () => {
  expect(parseUnitPrice('1,799')).toBe(1799);
});

test('a small negative amount keeps its sign and its zeros', () => {
  expect(decimalText(-5, 2)).toBe('-0.05');
});

test('what is written reads back the same', () => {
  const readsBack = (value, places) => expect(parseDecimal(decimalText(value, places), places)).toBe(value);
  fc.assert(fc.property(fc.nat(), fc.constantFrom(2, 3), readsBack), { seed: 1 });
});
