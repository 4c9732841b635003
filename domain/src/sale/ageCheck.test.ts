import { ageNeededFor, latestBirthDay } from './ageCheck';

test('the strictest product sets the age', () => {
  expect(ageNeededFor([{ minimumAge: 16 }, { minimumAge: null }, { minimumAge: 18 }])).toBe(18);
  expect(ageNeededFor([{ minimumAge: null }])).toBe(0);
});

test.each([
  ['2027-01-08', 18, '2009-01-08'],
  ['2028-02-29', 18, '2010-02-28'],
  ['2028-02-29', 16, '2012-02-29'],
])('on %s, someone who is %i was born by %s', (today, age, day) => expect(latestBirthDay(today, age)).toBe(day));
