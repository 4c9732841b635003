import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '@/shared/hooks/useLayout';
import { Column } from './Stack';

/** Puts content over a keypad, or beside it when the window is too short for both. */
export function BesideKeypad({ keypad, action, children }: { keypad: ReactNode; action?: ReactNode; children: ReactNode }): ReactNode {
  const { short, compact } = useLayout();
  const gap = compact || short ? 'xs' : 'sm';
  return (
    <Column gap={short ? 'md' : gap} style={short && styles.sideBySide}>
      <Column gap={gap} justify="center" style={short && styles.content}>
        {children}
        {short && action}
      </Column>
      <Column style={short && styles.keypad}>
        {keypad}
        {!short && action}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, content: { flex: 5 }, keypad: { flex: 3 } });
