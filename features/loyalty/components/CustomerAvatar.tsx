import type { Tier } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/theme/useTheme';

export function CustomerAvatar({ initials, tier, large }: { initials: string; tier: Tier; large?: boolean }): ReactNode {
  const { colors, tones } = useTheme();
  const { main, onMain } = { basic: tones.info, silver: tones.neutral, gold: { main: colors.accent, onMain: colors.onAccent } }[tier];
  return (
    <View style={[styles.disc, large && styles.large, { backgroundColor: main }]}>
      <Text variant={large ? 'title' : 'label'} weight="bold" color={onMain} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
  large: { width: 56, height: 56 },
});
