import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, size, space, type Theme } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** `pay` is the green button that takes money, and `stop` the white one with red words on the top bar. */
export type ButtonVariant = 'primary' | 'pay' | 'danger' | 'outline' | 'dangerOutline' | 'text' | 'stop';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  large?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  /** Disables the button, and is shown under its label. */
  disabledReason?: string | null | false;
}

function paint(variant: ButtonVariant | 'disabled', { colors, tones }: Theme): { ink: string; fill?: string; border?: string } {
  switch (variant) {
    case 'primary':
      return { ink: colors.onFill, fill: colors.primaryFill };
    case 'pay':
      return { ink: colors.onFill, fill: colors.payFill };
    case 'danger':
      return { ink: colors.onFill, fill: colors.dangerFill };
    case 'outline':
      return { ink: colors.primary, fill: colors.surface, border: colors.border };
    case 'dangerOutline':
      return { ink: tones.danger.main, fill: colors.surface, border: colors.border };
    case 'text':
      return { ink: colors.primary };
    case 'stop':
      return { ink: colors.dangerFill, fill: colors.onFill };
    case 'disabled':
      return { ink: colors.muted, fill: colors.key, border: colors.divider };
  }
}

export function Button({
  label,
  variant = 'primary',
  icon,
  large,
  grow,
  busy,
  disabledReason,
  onPress,
  style,
  ...touchable
}: ButtonProps): ReactNode {
  const { ink, fill = 'transparent', border = fill } = paint(disabledReason ? 'disabled' : variant, useTheme());
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={disabledReason || undefined}
      disabled={Boolean(disabledReason)}
      // Disabling a busy button would take the keyboard's focus away from it.
      onPress={() => busy || onPress()}
      style={[styles.button, large && styles.large, grow && styles.grow, { backgroundColor: fill, borderColor: border }, style]}
      {...touchable}
    >
      <View style={[styles.face, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={ink} />}
        <Text variant={large ? 'subtitle' : 'strong'} color={ink} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {disabledReason ? (
        <Text variant="caption" color={ink} align="center">
          {disabledReason}
        </Text>
      ) : null}
      {busy && <ActivityIndicator aria-hidden color={ink} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
  },
  large: { minHeight: size.touchLarge },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.sm },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
