import { amountSchema } from '@pumpside/domain/money';
import { blankOr, typedCents, typedDecimal, typedPercent } from './typed';

const problem = (schema, text: string) => schema.safeParse(text).error?.issues[0].message;

test('a comma and a dot give the same amount', () => {
  expect(['28,60', '28.60', ' 28.6 '].map(text => typedCents.parse(text))).toEqual([2860, 2860, 2860]);
});

test.each(['1,234', '1e3', '-5', ''])('%j is refused with an example', text => {
  expect(problem(typedCents, text)).toBe('Enter a number such as 20.00');
});

test('a limit is given as it would be typed', () => {
  expect(problem(typedDecimal(2, amountSchema.min(1)), '0')).toBe('Enter 0.01 or more');
  expect(problem(typedPercent, '101')).toBe('Enter 100.000 or less');
});

test('a blank is null and zero is zero', () => {
  expect([' ', '0'].map(text => blankOr(typedCents).parse(text))).toEqual([null, 0]);
  expect(problem(blankOr(typedCents), 'x')).toBe('Enter a number such as 20.00');
});
