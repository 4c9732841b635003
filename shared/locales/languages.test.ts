import { Refusal } from '@pumpside/domain/refusal';
import { errorText } from './errorText';
import { formatSettings } from './format';
import { i18n } from './i18n';
import { loadTexts, resolveLanguage } from './languages';

test.each([
  [null, ['de-CH', 'en-US'], 'de', 'de-CH'],
  [null, ['pl-PL', 'fr-BE', 'en-GB'], 'fr', 'fr-BE'],
  [null, ['pl-PL'], 'en', 'en'],
  ['es', ['en-US', 'es-MX'], 'es', 'es-MX'],
  ['de', ['en-US'], 'de', 'de'],
] as const)('with %s chosen on a device in %j, the language is %s and figures follow %s', (chosen, device, language, locale) => {
  expect(resolveLanguage(chosen, [...device])).toEqual({ language, locale });
});

test('a language is loaded only when asked for, and then words a refusal with its own figures', async () => {
  expect(Object.keys(i18n.store.data)).toEqual(['en']);
  await loadTexts('de');
  expect(Object.keys(i18n.store.data)).toEqual(['en', 'de']);
  await i18n.changeLanguage('de');
  formatSettings.setState({ locale: 'de', currency: 'EUR' });
  expect(errorText(new Refusal('api:notEnoughFunds', { available: 123_456 }))).toBe('Das Konto deckt nur 1.234,56\u00a0€.');
});
