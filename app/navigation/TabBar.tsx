import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SalesTabBadge } from '@/features/sales/screens/SalesTabBadge';
import { SyncTabBadge } from '@/features/sync/screens/SyncTabBadge';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useLayout } from '@/shared/hooks/useLayout';
import type { TabParams } from '@/shared/navigation/routes';
import { size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';

const ICONS: Record<keyof TabParams, IconName> = {
  Sell: 'gas-station',
  Sales: 'receipt-text-outline',
  Sync: 'sync',
  Settings: 'cog-outline',
};

interface Props extends BottomTabBarProps {
  /** Between shifts the first tab opens one, and says so. */
  selling: boolean;
}

export function TabBar({ state, navigation, insets, selling }: Props): ReactNode {
  const { t } = useTranslation(['common', 'shifts']);
  const { short } = useLayout();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const tone = selected ? 'info' : 'neutral';
          const opensShift = name === 'Sell' && !selling;
          const label = opensShift ? t('shifts:tab') : t(`tab.${name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, short && styles.shortTab]}
            >
              <Text variant="caption" weight={selected ? 'bold' : 'regular'} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
              <View>
                <Icon name={opensShift ? 'cash-register' : ICONS[name]} tone={tone} />
                {name === 'Sales' && <SalesTabBadge />}
                {name === 'Sync' && <SyncTabBadge />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  // Reversed, so that a screen reader says the tab's name before its badge.
  tab: {
    flex: 1,
    minHeight: size.touchLarge,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -3,
  },
  shortTab: { minHeight: size.touch, flexDirection: 'row-reverse', gap: space.md },
}));
