import { decimalText, parseDecimal } from '@pumpside/domain/decimal';
import { Refusal } from '@pumpside/domain/refusal';
import fc from 'fast-check';
import { ApiError, ServerUnreachable } from '@/shared/api/errors';
import { StorageFailure } from '@/shared/database/Database';
import { createFormat } from './createFormat';
import { errorText } from './errorText';

const irish = createFormat({ locale: 'en-IE', currency: 'EUR', timeZone: 'America/Chicago' });
const german = createFormat({ locale: 'de-DE', currency: 'EUR', timeZone: 'Europe/Berlin' });

test('stored figures are shown as the locale writes them', () => {
  expect([irish.money(7409), irish.amount(-433), irish.amount(-0), irish.litres(4327)]).toEqual(['€74.09', '−4.33', '0.00', '43.27 L']);
  expect([irish.unitPrice(1650), irish.piecePrice(2300), irish.percent(8875), irish.quantity(250)]).toEqual([
    '1.650',
    '2.30',
    '8.875%',
    '2.5',
  ]);
  expect(german.money(123_456)).toBe('1.234,56\u00a0€');
});

test('no amount gains or loses a cent on its way to the screen or back from a field', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e11 - 1 }), cents => {
      expect(irish.amount(cents).replaceAll(',', '')).toBe(decimalText(cents, 2));
      expect(parseDecimal(german.typed(cents, 2), 2)).toBe(cents);
    }),
    { seed: 1 }
  );
});

test("a time is the station's, and a calendar date belongs to no zone", () => {
  expect([irish.date('2027-01-16T05:30:00Z'), irish.time('2027-01-16T05:30:00Z'), irish.day('2027-01-16')]).toEqual([
    '15 Jan 2027',
    '23:30',
    '16 Jan 2027',
  ]);
});

test.each([
  ['2027-01-15T13:00:00Z', 'just now'],
  ['2027-01-15T11:48:00Z', '12 min ago'],
  ['2027-01-14T12:00:01Z', '23 h ago'],
  ['2027-01-14T12:00:00Z', '1 day ago'],
  ['2027-01-08T12:00:00Z', '7 days ago'],
])('at noon on 15 January, %s is %s', (at, text) => {
  expect(irish.age(at, '2027-01-15T12:00:00Z')).toBe(text);
});

test.each([
  [new Refusal('sign-in:refusal.pinDelayed', { wait: 102_000 }), 'Try again in 1:42.'],
  [new Refusal('sign-in:refusal.otherStation', { station: '<b>$t(common:yes) {{x}}' }), 'belongs to <b>$t(common:yes) {{x}}.'],
  [new ServerUnreachable(), 'The server cannot be reached.'],
  [new ApiError(409, { code: 'newerThanThisTill', error: 'The server’s own words' }), 'The server’s own words'],
  [new StorageFailure('disk is full'), 'Free some storage'],
  [new Refusal('nowhere:refusal.unknown'), 'Something went wrong.'],
  [new TypeError('undefined is not a function'), 'Something went wrong.'],
])("%s is put in a cashier's words", (error, text) => {
  expect(errorText(error)).toContain(text);
});
