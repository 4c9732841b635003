import type { ReactNode } from 'react';
import { radius, size } from '@/shared/theme/tokens';
import { makeStyles, useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `bar` is white, for the top bar, and `key` has a grey ground. */
  variant?: 'plain' | 'bar' | 'key';
}

export function IconButton({ icon, label, variant = 'plain', style, ...touchable }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'key' && styles.key, touchable.disabled && styles.disabled, style]}
      {...touchable}
    >
      <Icon name={icon} color={variant === 'bar' ? colors.onFill : colors.text} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  key: { backgroundColor: colors.key },
  disabled: { opacity: 0.4 },
}));
