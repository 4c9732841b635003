import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { setLanguage } from '@/app/platform/language';
import type { Preferences } from '@/features/settings/repositories/storedPreferences';
import { i18n } from '@/shared/locales/i18n';
import { paperTheme } from '@/shared/theme/libraryThemes';
import { dark, light } from '@/shared/theme/tokens';
import { ThemeContext } from '@/shared/theme/useTheme';

/** The till sets its language as it starts. This also covers a till that failed to start, and a device that changes language meanwhile. */
function useLanguage(chosen: Preferences['language']): void {
  const tags = useLocales()
    .map(({ languageTag }) => languageTag)
    .join();
  useEffect(() => void setLanguage(chosen).catch(() => undefined), [chosen, tags]);
}

/** Language, theme and window: all that the kit needs, with or without a till. */
export function LookProviders({
  appearance = 'system',
  language = null,
  children,
}: Partial<Preferences> & { children: ReactNode }): ReactNode {
  useLanguage(language);
  const system = useColorScheme();
  const theme = (appearance === 'system' ? system : appearance) === 'dark' ? dark : light;

  // What the system draws, such as keyboards and scroll bars, should match.
  useLayoutEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = theme.dark ? 'dark' : 'light';
    else Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [theme, appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <PaperProvider theme={useMemo(() => paperTheme(theme), [theme])}>{children}</PaperProvider>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
