// Hermes has no plural rules, which i18next needs, and lacks the zone offsets that @date-fns/tz reads. The order matters.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/en-GB.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import type { Language } from '@/shared/locales/languages';

const DATE_DATA: Record<Language, (() => Promise<unknown>) | null> = {
  en: null,
  de: () => import('@formatjs/intl-datetimeformat/locale-data/de.js'),
  es: () => import('@formatjs/intl-datetimeformat/locale-data/es.js'),
  fr: () => import('@formatjs/intl-datetimeformat/locale-data/fr.js'),
};

/** Each language's date patterns take a quarter of a megabyte, so only those in use are loaded. */
export async function loadDateData(language: Language): Promise<void> {
  await DATE_DATA[language]?.();
}
