import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/shared/components/Stack';
import { useLayout } from '@/shared/hooks/useLayout';

/** Side by side in a wide window, and otherwise one under the other. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const { wide } = useLayout();
  return (
    <Column gap={wide ? 'lg' : 'md'} style={wide && styles.sideBySide}>
      <Column grow={wide}>{first}</Column>
      <Column grow={wide}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
