import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from './Text';

/** A count on the corner of an icon. Zero draws nothing. */
export function TabBadge({ count, tone = 'info' }: { count: number; tone?: Tone }): ReactNode {
  const { main, onMain } = useTheme().tones[tone];
  if (count === 0) return null;
  return (
    <View style={styles.corner}>
      <View style={[styles.badge, { backgroundColor: main }]}>
        <Text variant="caption" weight="bold" color={onMain} align="center" allowFontScaling={false}>
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -2, left: 18, width: 40, flexDirection: 'row' },
  badge: { minWidth: 16, paddingHorizontal: space.xs, borderRadius: radius.md },
});
