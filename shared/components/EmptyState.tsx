import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'neutral', action, children }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tones[tone].soft }]}>
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text variant="subtitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" muted align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="outline" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  disc: { width: 64, height: 64, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: size.dialog },
  action: { marginTop: space.sm },
});
