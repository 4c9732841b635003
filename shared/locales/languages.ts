import { i18n } from './i18n';
import { en } from './en/texts';

/** English is always loaded, since every other language falls back on it. */
const TEXTS = {
  en: { ownName: 'English', load: async () => ({ default: en }) },
  de: { ownName: 'Deutsch', load: () => import('./de.json') },
  es: { ownName: 'Español', load: () => import('./es.json') },
  fr: { ownName: 'Français', load: () => import('./fr.json') },
};

export type Language = keyof typeof TEXTS;
export const LANGUAGES = Object.keys(TEXTS) as Language[];

export const ownName = (language: Language): string => TEXTS[language].ownName;

const languageOf = (tag: string): Language | undefined => LANGUAGES.find(language => language === tag.split('-')[0]);

/** The chosen language, or else the first of the device's that we have. Figures follow the device's region for that language. */
export function resolveLanguage(chosen: Language | null, deviceTags: string[]): { language: Language; locale: string } {
  const language = chosen ?? deviceTags.map(languageOf).find(Boolean) ?? 'en';
  return { language, locale: deviceTags.find(tag => languageOf(tag) === language) ?? language };
}

export async function loadTexts(language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'common')) return;
  const { default: namespaces } = await TEXTS[language].load();
  for (const [namespace, texts] of Object.entries(namespaces)) i18n.addResourceBundle(language, namespace, texts);
}
