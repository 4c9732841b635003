import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { shareOf, type Bar } from '../bars';

/** Each figure is written out, so the bars only add the comparison. */
export function BarList({ label, bars }: { label: string; bars: readonly Bar[] }): ReactNode {
  const styles = useStyles();
  const largest = Math.max(...bars.map(bar => bar.value));
  return (
    <Column role="list" aria-label={label}>
      {bars.map(bar => (
        <Column key={bar.key} role="listitem" accessible gap="xs">
          <Row align="flex-start">
            <Text variant="small" grow>
              {bar.label}
            </Text>
            <Text variant="label">{bar.figure}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.fill, { width: shareOf(bar.value, largest) }]} />
          </View>
          {bar.detail ? (
            <Text variant="caption" muted>
              {bar.detail}
            </Text>
          ) : null}
        </Column>
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.sm, backgroundColor: colors.key },
  fill: { height: '100%', borderRadius: radius.sm, backgroundColor: colors.primary },
}));
