import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { Chip, type ChipFace } from './Chip';

export interface Option<Value> extends ChipFace {
  value: Value;
}

export interface ChoicesProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
  /** `segments` share one row equally, `wrap` flows onto more rows, `grid` has two to a row, and `scroll` stays on one. */
  layout?: 'segments' | 'wrap' | 'grid' | 'scroll';
}

export function Choices<Value>({ label, options, value: chosen, onChange, layout = 'segments' }: ChoicesProps<Value>): ReactNode {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, (layout === 'wrap' || layout === 'grid') && styles.wrap]}>
      {options.map(({ value, ...face }) => (
        <Chip
          key={String(value)}
          role="radio"
          selected={value === chosen}
          onPress={() => onChange(value)}
          style={[layout === 'segments' && styles.segment, layout === 'grid' && styles.cell]}
          {...face}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.scroll}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  segment: { flex: 1 },
  cell: { flexGrow: 1, flexBasis: '45%' },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
