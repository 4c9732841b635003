import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { linkRefusalSchema } from '@pumpside/domain/link/commands';
import { i18n } from '@/shared/locales/i18n';
import { LANGUAGES, loadTexts } from '@/shared/locales/languages';
import { expo } from '../app.json';

const ROOT = join(__dirname, '..');
const read = (...path: string[]) => readFileSync(join(ROOT, ...path), 'utf8');

const flatten = (texts: object, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) => (typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`)));

/** Each key with its placeholders and their formats, such as `cart.payAmount {{amount, money}}`. A blank text counts as missing. */
const shapeOf = (texts: object): string[] =>
  flatten(texts)
    .filter(([, text]) => text.trim())
    .map(([key, text]) => [key, ...(text.match(/\{\{.*?\}\}/g) ?? []).sort()].join(' '))
    .sort();

function shapeNeeded(english: object, language: string) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const shape = shapeOf(english);
  const englishForm = (stem: string, form: string) => shape.find(line => line.split(' ')[0] === `${stem}_${form}`);
  const lines = shape.flatMap(line => {
    const stem = /^(\S+)_(one|other)\b/.exec(line)?.[1];
    return stem
      ? forms.map(form => (englishForm(stem, form) ?? englishForm(stem, 'other') ?? line).replace(/_(one|other)\b/, `_${form}`))
      : line;
  });
  return [...new Set(lines)].sort();
}

describe.each(LANGUAGES)('%s', language => {
  test("the till's texts have exactly the keys, plural forms and placeholders that they need", async () => {
    await loadTexts(language);
    expect(shapeOf(i18n.getDataByLanguage(language))).toEqual(shapeNeeded(i18n.getDataByLanguage('en'), language));
  });

  test('so do the texts of mail and statements', () => {
    const mail = (name: string) => JSON.parse(read('server/src/mail/locales', `${name}.json`));
    expect(shapeOf(mail(language))).toEqual(shapeNeeded(mail('en'), language));
  });
});

test('a phone offers every language, and asks for permissions in it', () => {
  expect(expo.plugins).toContainEqual(['expo-localization', { supportedLocales: LANGUAGES }]);
  const ios = { NSCameraUsageDescription: expect.any(String), NSLocalNetworkUsageDescription: expect.any(String) };
  expect(expo.locales).toEqual(Object.fromEntries(LANGUAGES.filter(language => language !== 'en').map(language => [language, { ios }])));
});

describe('there is a text for', () => {
  const source = ['app', 'features', 'shared', 'domain/src', 'server/src']
    .flatMap(folder => readdirSync(join(ROOT, folder), { recursive: true }).map(file => join(folder, file as string)))
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => read(file))
    .join('\n');
  const found = (pattern: RegExp, text = source) => [...text.matchAll(pattern)].map(match => match[1]);
  const listedIn = (declaration: string) => found(/'(\w+)'/g, found(new RegExp(`${declaration} =([^;]+);`, 'g'))[0] ?? '');

  test.each([
    ["each of the till's refusals and form errors", '', found(/'([\w-]+:(?:refusal|invalid)\.\w+)'/g)],
    ['each refusal of a sale', 'selling:refusal.', listedIn('type SellingRefusal')],
    ['each rejection of a coupon', 'selling:coupon.', listedIn('const couponRejectionSchema')],
    ['each refusal of a void or a return', 'sales:refusal.', listedIn('type CorrectionRefusal')],
    ["each of the bridge's refusals", 'controller:refusal.', linkRefusalSchema.exclude(['outcomeUnknown']).options],
    // A till takes any 5xx as no answer.
    ["each of the server's error codes", 'api:', found(/new HttpError\(\s*[^5\s][^,]*,\s*'(\w+)'/g)],
    ['each refusal of a hold', 'api:', listedIn('type HoldRefusal')],
  ])('%s', (_, prefix, codes) => {
    expect(codes).not.toEqual([]);
    expect(codes.filter(code => !i18n.exists(prefix + code, { count: 2 }))).toEqual([]);
  });
});
