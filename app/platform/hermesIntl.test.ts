import { dayIn } from '@pumpside/domain/days';
import { createFormat } from '@/shared/locales/createFormat';
import { LANGUAGES } from '@/shared/locales/languages';

beforeAll(async () => {
  for (const missingOnHermes of ['Locale', 'PluralRules', 'supportedValuesOf']) delete Intl[missingOnHermes];
  await import('./hermesIntl');
});

test.each([
  ['America/Chicago', '2027-01-16T05:59:00Z', '2027-01-15'],
  ['America/Chicago', '2027-07-16T05:00:00Z', '2027-07-16'],
  ['Asia/Kolkata', '2027-01-15T18:30:00Z', '2027-01-16'],
  ['Europe/Dublin', '2027-01-15T23:30:00Z', '2027-01-15'],
  ['Europe/Dublin', '2027-07-15T23:30:00Z', '2027-07-16'],
  ['UTC', '2027-01-15T23:30:00Z', '2027-01-15'],
])('on a phone, %s at %s is on %s', (zone, at, day) => {
  expect(dayIn(zone, at)).toBe(day);
});

test('a phone has the data of every language, and a region falls back to the nearest one', async () => {
  await Promise.all(LANGUAGES.map((await import('./hermesIntl')).loadDateData));
  expect(createFormat({ locale: 'de-AT', timeZone: 'Europe/Vienna' }).date('2027-10-16T05:30:00Z')).toBe('16. Okt. 2027');
  expect(Intl.DateTimeFormat.supportedLocalesOf(LANGUAGES)).toEqual(LANGUAGES);
  expect(Intl.PluralRules.supportedLocalesOf(LANGUAGES)).toEqual(LANGUAGES);
  expect(createFormat({ locale: 'en-IE', timeZone: 'America/Chicago' }).dateTime('2027-01-16T05:30:00Z')).toBe('15 Jan 2027, 23:30');
});
