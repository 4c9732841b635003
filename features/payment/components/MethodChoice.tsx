import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import type { ChoicesProps } from '@/shared/components/Choices';
import { Row } from '@/shared/components/Stack';
import { useArrowKeys } from '@/shared/hooks/useArrowKeys';
import { useLayout } from '@/shared/hooks/useLayout';
import { space } from '@/shared/theme/tokens';
import type { Method } from '../hooks/useTender';

/** On a phone each method is as wide as its words need, since equal quarters cannot hold the reason why one is unavailable. */
export function MethodChoice({ label, options, value: chosen, onChange }: ChoicesProps<Method>): ReactNode {
  const { wide, short } = useLayout();
  const available = options.flatMap(({ value, disabledReason }) => (disabledReason ? [] : value));
  useArrowKeys('across', available, chosen ?? 'cash', onChange);
  return (
    <Row role="radiogroup" aria-label={label} gap={short ? 'xs' : 'sm'} align="stretch">
      {options.map(({ value, ...face }) => (
        <Chip
          key={value}
          role="radio"
          selected={value === chosen}
          onPress={() => onChange(value)}
          style={[styles.method, wide && !short && styles.quarter, value === chosen && styles.chosen]}
          {...face}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  method: { flexGrow: 1, flexShrink: 1, minWidth: 52, paddingHorizontal: 2, paddingVertical: space.xs },
  quarter: { flexBasis: 0 },
  chosen: { paddingHorizontal: 1, paddingVertical: space.xs - 1 },
});
