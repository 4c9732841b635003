import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { radius, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

// These stay as they are while litres run, so they are not drawn again four times a second.

export const PumpNumber = memo(function PumpNumber({ pumpNo, tone, side }: { pumpNo: number; tone: Tone; side: number }): ReactNode {
  const { main, onMain } = useTheme().tones[tone];
  return (
    <View style={[styles.number, { minWidth: side, minHeight: side, backgroundColor: main }]}>
      <Text variant={side > 32 ? 'title' : side > 24 ? 'subtitle' : 'label'} weight="bold" color={onMain}>
        {pumpNo}
      </Text>
    </View>
  );
});

interface StatusProps {
  word: string;
  icon: IconName;
  tone: Tone;
  small: boolean;
}

export const StatusWord = memo(function StatusWord({ word, icon, tone, small }: StatusProps): ReactNode {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={small ? 13 : 15} tone={tone} />
      <Text variant={small ? 'caption' : 'label'} weight="semibold" tone={tone} numberOfLines={1} style={styles.word}>
        {word}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  number: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, borderRadius: radius.md },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  word: { flexShrink: 1 },
});
