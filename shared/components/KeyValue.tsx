import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type TextVariant, type Tone } from '@/shared/theme/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  /** `headline` for a total. */
  variant?: TextVariant;
  /** Marks the value. */
  testID?: string;
}

export function KeyValue({ label, value, tone, variant = 'small', testID }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} tone={tone} muted={variant === 'small' || variant === 'body'} grow>
        {label}
      </Text>
      <Text variant={variant} tone={tone} align="right" style={styles.value} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md }, value: { maxWidth: '65%' } });
