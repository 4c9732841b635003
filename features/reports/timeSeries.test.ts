import { overDay, overPeriod } from './timeSeries';

const row = (key, takings) => ({ key, name: null, takings, volume: 0, sales: 1 });
const ROWS = [row('2026-02-27', 100), row('2026-03-01', 200), row('2026-03-02', -50)];

test.each([
  ['day', '2026-02-27', '2026-03-02', { 'Fri, Feb 27': 100, 'Sat, Feb 28': 0, 'Sun, Mar 1': 200, 'Mon, Mar 2': -50 }],
  ['month', '2025-12-15', '2026-03-31', { 'December 2025': 0, 'January 2026': 0, 'February 2026': 100, 'March 2026': 150 }],
  ['year', '2021-01-01', '2026-12-31', { 2021: 0, 2022: 0, 2023: 0, 2024: 0, 2025: 0, 2026: 250 }],
])('a chart by %s has a slot for each from %s to %s', (unit, from, to, expected) => {
  const series = overPeriod(ROWS, { from, to }, 'en-US');
  expect(series.unit).toBe(unit);
  expect(series.slots.map(({ label, takings }) => [label, takings])).toEqual(Object.entries(expected));
});

test('a chart by hour has all 24', () => {
  const slots = overDay([row('23', 100)], 'de');
  expect(slots).toHaveLength(24);
  expect(slots[23]).toMatchObject({ label: '23:00 – 0:00', takings: 100 });
});
