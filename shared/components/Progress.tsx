import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius } from '@/shared/theme/tokens';
import { Column } from './Stack';
import { Text } from './Text';

/** A labelled bar. Without a total it only shows that work is going on. */
export function Progress({ label, done = 0, total }: { label: string; done?: number; total?: number }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="small" muted>
        {label}
      </Text>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} indeterminate={!total} progress={total ? Math.min(1, done / total) : 0} style={styles.bar} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.sm } });
