import { createInstance } from 'i18next';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

/** Another language is a file of the same shape, listed here. */
const LOCALES = { en, de, es, fr };

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string ? Key : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type MailTexts = (key: KeysOf<typeof en>, values?: Record<string, string | number>) => string;

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(Object.entries(LOCALES).map(([language, translation]) => [language, { translation }])),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The texts are plain: whoever puts one into HTML escapes it. */
export function mailTexts(language: string): MailTexts {
  return (key, values) => i18n.t(key as string, key, { lng: language, replace: values });
}
