import { getLocales } from 'expo-localization';
import { ServerUnreachable } from '@/shared/api/errors';
import { formatSettings } from '@/shared/locales/format';
import { i18n } from '@/shared/locales/i18n';
import { loadTexts, resolveLanguage, type Language } from '@/shared/locales/languages';
import { adoptLanguage } from './host';

export async function setLanguage(chosen: Language | null): Promise<void> {
  const deviceTags = getLocales().map(({ languageTag }) => languageTag);
  const { language, locale } = resolveLanguage(chosen, deviceTags);
  await loadTexts(language).catch(() => {
    // A browser fetches the texts from the server until its service worker has stored them.
    throw new ServerUnreachable();
  });
  await adoptLanguage(language);
  if (formatSettings.getState().locale !== locale) formatSettings.setState({ locale });
  if (i18n.language !== language) await i18n.changeLanguage(language);
}
