import type { PumpTile } from '@pumpside/domain/forecourt/tile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { radius, space, type TextVariant } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { Density } from '../gridLayout';
import type { PumpGrade } from '../hooks/usePumps';
import { stackedBehind, STATUS_LOOKS, tileFace } from '../tileFace';
import { GradeChips } from './GradeChips';
import { PumpNumber, StatusWord } from './TileParts';

const SCALES: Record<Density, { number: number; figure: TextVariant; detail: TextVariant }> = {
  large: { number: 36, figure: 'figure', detail: 'small' },
  regular: { number: 30, figure: 'headline', detail: 'caption' },
  compact: { number: 28, figure: 'title', detail: 'caption' },
  narrow: { number: 24, figure: 'title', detail: 'caption' },
  tiny: { number: 22, figure: 'label', detail: 'caption' },
};

interface Props {
  tile: PumpTile;
  grades: PumpGrade[];
  density: Density;
  onPress(pumpNo: number): void;
}

export function PumpTileView({ tile, grades, density, onPress }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const { colors, tones } = useTheme();
  const { pumpNo, status } = tile;
  const { figure, detail, progress } = tileFace(tile, useNow(status === 'authorized' ? 1000 : null), { t, format: useFormat() });
  const { tone, icon, tinted } = STATUS_LOOKS[status];
  const scale = SCALES[density];
  const full = density === 'large' || density === 'regular';
  const wordOnTop = full || density === 'narrow';
  const behind = stackedBehind(tile);
  // The next driver may be waiting at a pump whose tile is taken by the last one's money.
  const calling = tile.liftedNozzleNo !== null && !tile.live && status !== 'lifted' && t('status.lifted');
  const name = t(`status.${status}`);

  const word = (
    <StatusWord
      word={density === 'tiny' || density === 'narrow' ? t(`shortStatus.${status}`) : name}
      icon={icon}
      tone={tone}
      small={density !== 'large'}
    />
  );
  const sum = figure && (
    <Text
      variant={density === 'tiny' && figure.length > 5 ? 'caption' : scale.figure}
      weight="bold"
      numberOfLines={1}
      style={styles.shrinks}
    >
      {figure}
    </Text>
  );
  const ground = {
    borderColor: tone === 'neutral' ? colors.divider : tones[tone].main,
    backgroundColor: tinted ? tones[tone].soft : colors.surface,
  };

  return (
    <Touchable
      testID={`pump-${pumpNo}`}
      aria-label={[t('pump', { pump: pumpNo }), name, figure, detail, calling, behind > 0 && t('tile.stacked', { count: behind })]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(pumpNo)}
      style={[styles.tile, styles[density], ground]}
    >
      <View style={styles.row}>
        <PumpNumber pumpNo={pumpNo} tone={tone} side={scale.number} />
        {wordOnTop ? word : sum}
      </View>
      <View>
        <View style={styles.row}>
          {wordOnTop ? sum : word}
          {calling && <Icon name={STATUS_LOOKS.lifted.icon} tone={STATUS_LOOKS.lifted.tone} size={full ? 22 : 14} />}
          {behind > 0 && (
            <Text variant="caption" weight="bold" color={tones.due.onMain} style={[styles.behind, { backgroundColor: tones.due.main }]}>
              +{behind}
            </Text>
          )}
        </View>
        {density !== 'tiny' && (
          <Text variant={scale.detail} muted numberOfLines={wordOnTop && !figure ? 3 : 1}>
            {detail || ' '}
          </Text>
        )}
      </View>
      {full && <GradeChips grades={grades} inUse={tile.nozzleNo} tone={tone} />}
      {progress !== undefined && <View style={[styles.progress, { width: `${progress * 100}%`, backgroundColor: tones[tone].main }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', borderRadius: radius.lg, borderWidth: 2, overflow: 'hidden', userSelect: 'none' },
  large: { padding: 12 },
  regular: { padding: space.sm },
  compact: { paddingHorizontal: space.sm, paddingVertical: 6, borderRadius: 12 },
  narrow: { paddingHorizontal: 5, paddingTop: 5, paddingBottom: 6, borderRadius: 12 },
  tiny: { justifyContent: 'space-evenly', paddingHorizontal: space.xs, borderRadius: radius.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
  behind: { paddingHorizontal: space.xs, borderRadius: radius.md, overflow: 'hidden' },
  progress: { position: 'absolute', left: 0, bottom: 0, height: space.xs },
});
