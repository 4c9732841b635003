import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { font, radius, type Theme } from './tokens';

const regular = { fontFamily: font.regular, fontWeight: 'normal' } as const;
const semibold = { ...regular, fontFamily: font.semibold };
const bold = { ...regular, fontFamily: font.bold };

export function paperTheme({ dark, colors, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: radius.md,
    fonts: configureFonts({ config: { ...regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: tones.info.onMain,
      primaryContainer: tones.info.soft,
      onPrimaryContainer: tones.info.main,
      secondaryContainer: tones.info.soft,
      onSecondaryContainer: tones.info.main,
      error: tones.danger.main,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.muted,
      outline: colors.fieldBorder,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
    },
  };
}

export function navigationTheme({ dark, colors }: Theme): NavigationTheme {
  const { primary, background, text } = colors;
  return {
    dark,
    colors: { primary, background, text, card: colors.surface, border: colors.divider, notification: colors.dangerFill },
    fonts: { regular, medium: semibold, bold, heavy: bold },
  };
}
