import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/theme/tokens';

const NARROWEST_CARD = 260;

/** As many equal columns as fit, so that 2 pumps and 32 both read well. */
export function PumpCards({ children }: { children: ReactNode }): ReactNode {
  const [columns, setColumns] = useState(1);
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setColumns(Math.max(1, Math.floor(nativeEvent.layout.width / NARROWEST_CARD)))}
    >
      {Children.map(children, card => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs }, cell: { padding: space.xs } });
