import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { radius, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

/** The one sum that the cashier must act on, large enough to read while counting coins. */
export function MoneyBanner({ label, amount, tone, icon }: { label: string; amount: number; tone: Tone; icon: IconName }): ReactNode {
  const { tones } = useTheme();
  return (
    <Row accessible role="status" aria-live="polite" testID="money-banner" style={[styles.banner, { backgroundColor: tones[tone].soft }]}>
      <Icon name={icon} tone={tone} />
      <Text variant="strong" tone={tone} grow>
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {useFormat().money(amount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: 12, borderRadius: radius.md } });
