import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { shareOf, type Bar } from '../bars';

const MOST_TICKS = 4;
const TICK_WIDTH = 72;

/** Figures over time. It reads out the highest column, or the one under the finger or pointer. */
export function ColumnChart({ label, bars }: { label: string; bars: readonly Bar[] }): ReactNode {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const [pointedKey, point] = useState<string>();
  const highest = bars.reduce((best, bar) => (bar.value > best.value ? bar : best));
  const shown = bars.find(bar => bar.key === pointedKey) ?? highest;
  const step = Math.ceil(bars.length / MOST_TICKS);

  return (
    <Column gap="sm" role="img" accessible aria-label={t('chart.summary', { title: label, figure: highest.figure, when: highest.label })}>
      <View>
        <Row align="baseline">
          <Text variant="title">{shown.figure}</Text>
          <Text variant="small" muted grow numberOfLines={1}>
            {shown.detail}
          </Text>
        </Row>
        <Text variant="small" tone="due" weight="semibold">
          {shown === highest ? t('chart.highest', { when: shown.label }) : shown.label}
        </Text>
      </View>
      <View style={styles.plot}>
        {bars.map(bar => (
          <View key={bar.key} style={styles.slot} onPointerEnter={() => point(bar.key)} onTouchStart={() => point(bar.key)}>
            <View style={[styles.column, bar === shown && styles.shown, { height: shareOf(bar.value, highest.value) }]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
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

const useStyles = makeStyles(({ colors, tones }) => ({
  plot: { height: 140, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  column: { width: '72%', maxWidth: 56, borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm, backgroundColor: colors.primary },
  shown: { backgroundColor: tones.due.main },
  axis: { height: 16 },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
}));
