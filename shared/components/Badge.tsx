import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as narrow as its word in a column, which would stretch it.
  line: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
});
