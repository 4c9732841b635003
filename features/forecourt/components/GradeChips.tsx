import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { radius, space, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { PumpGrade } from '../hooks/usePumps';

/** With more grades than this, only the one in use has room for its name. */
const NAMED = 3;

interface Props {
  grades: PumpGrade[];
  inUse: number | null;
  tone: Tone;
}

export const GradeChips = memo(function GradeChips({ grades, inUse, tone }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const dots = [tones.success.main, tones.danger.main, colors.text, tones.info.main, tones.due.main, tones.attention.main];
  return (
    <View style={styles.chips}>
      {grades.map(({ nozzleNo, label, rank }) => {
        const active = nozzleNo === inUse;
        const borderColor = active ? tones[tone].main : inUse === null ? colors.divider : 'transparent';
        return (
          <View key={nozzleNo} style={[styles.chip, { borderColor }, active && { backgroundColor: colors.surface }]}>
            <View style={[styles.dot, { backgroundColor: dots[rank % dots.length] }]} />
            {(active || grades.length <= NAMED) && (
              <Text variant="caption" weight={active ? 'bold' : 'regular'} muted={!active} numberOfLines={1} style={styles.name}>
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 2 },
  chip: {
    flexShrink: 1,
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 5,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: radius.sm },
  name: { flexShrink: 1 },
});
