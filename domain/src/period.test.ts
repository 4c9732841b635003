import { boundsIn, instantIn, PERIODS, wallTimeIn } from './period';

test('last month is the whole of it, across a year and a leap day', () => {
  expect(PERIODS.lastMonth('2027-01-08')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  expect(PERIODS.lastMonth('2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a day on which the clocks go forward has 23 hours', () => {
  expect(boundsIn('America/Chicago', { from: '2027-03-14', to: '2027-03-14' })).toEqual({
    first: '2027-03-14T06:00:00.000Z',
    last: '2027-03-15T04:59:59.999Z',
  });
});

test("a time on a station's clock is read in its zone", () => {
  expect(instantIn('Europe/Dublin', '2027-07-01T06:00')).toBe('2027-07-01T05:00:00.000Z');
  expect(wallTimeIn('Europe/Dublin', '2027-07-01T05:00:00.000Z')).toBe('2027-07-01T06:00');
});
