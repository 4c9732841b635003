import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { shareOf, type Bar } from '../bars';

const TICK_WIDTH = 72;

/** Figures over time. It reads out the highest column, or the one under the finger or pointer. */
export function ColumnChart({ label, bars }: { label: string; bars: readonly Bar[] }): ReactNode {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const [pointedKey, point] = useState<string>();
  const [width, setWidth] = useState(0);
  const highest = bars.reduce((best, bar) => (bar.value > best.value ? bar : best));
  const shown = bars.find(bar => bar.key === pointedKey) ?? highest;
  const step = Math.ceil(bars.length / Math.max(1, Math.floor(width / TICK_WIDTH)));

  return (
    <Column gap="sm" role="img" accessible aria-label={t('chart.summary', { title: label, figure: highest.figure, when: highest.label })}>
      <View>
        <Row align="baseline">
          <Text variant="title">{shown.figure}</Text>
          <Text variant="small" muted grow numberOfLines={1}>
            {shown.detail}
          </Text>
        </Row>
        <Text variant="small" tone="info" weight="semibold">
          {shown === highest ? t('chart.highest', { when: shown.label }) : shown.label}
        </Text>
      </View>
      <View style={styles.plot}>
        {bars.map(bar => (
          <View key={bar.key} style={styles.slot} onPointerEnter={() => point(bar.key)} onTouchStart={() => point(bar.key)}>
            <View style={[styles.column, bar !== shown && styles.faded, { height: shareOf(bar.value, highest.value) }]} />
          </View>
        ))}
      </View>
      <View style={styles.axis} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {bars.map((bar, index) =>
          index % step === Math.floor(step / 2) ? (
            <Text key={bar.key} variant="caption" muted align="center" style={[styles.tick, { left: shareOf(index + 0.5, bars.length) }]}>
              {bar.tick}
            </Text>
          ) : null
        )}
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plot: { height: 140, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  column: { width: '72%', maxWidth: 56, borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm, backgroundColor: colors.primary },
  faded: { opacity: 0.7 },
  axis: { height: 16 },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
}));
