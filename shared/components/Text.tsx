import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { font, typeScale, type TextVariant, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: keyof typeof font;
  tone?: Tone;
  muted?: boolean;
  color?: string;
  align?: 'center' | 'right';
  /** Takes the room left in a row, and wraps there. */
  grow?: boolean;
}

export function Text({ variant = 'body', weight, tone, muted, color, align, grow, style, ...text }: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  const ink = color ?? (tone ? tones[tone].main : muted ? colors.muted : colors.text);
  // Inter's tabular set also widens the hyphen, which would split a word like sign-in.
  const isProse = typeof text.children === 'string' && !/\d/.test(text.children);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        !isProse && styles.figures,
        styles[variant],
        weight && styles[weight],
        align && styles[align],
        grow && styles.grow,
        { color: ink },
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  figures: { fontVariant: ['tabular-nums'] },
  regular: { fontFamily: font.regular },
  semibold: { fontFamily: font.semibold },
  bold: { fontFamily: font.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // A browser would otherwise let one long word push its neighbours out.
  grow: { flex: 1, minWidth: 0 },
});
