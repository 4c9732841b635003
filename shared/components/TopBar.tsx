import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/shared/hooks/useLayout';
import { size, space } from '@/shared/theme/tokens';
import { makeStyles, useTheme } from '@/shared/theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** What every top bar shows, whatever its screen. `app/` fills it. */
export interface TopBarShared {
  station?: string;
  /** The till and its operator. */
  whoAndWhere?: string;
  lock?: ReactNode;
  stopAll?: ReactNode;
}

export const TopBarContext = createContext<TopBarShared>({});

export interface TopBarProps {
  /** The station's name if left out. */
  title?: string;
  onBack?(): void;
  /** Takes the bar's spare width, as the search field does on Sell. */
  middle?: ReactNode;
  /** This screen's own buttons: `IconButton` with the variant `bar`. */
  actions?: ReactNode;
}

export function TopBar({ title, onBack, middle, actions }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const shared = useContext(TopBarContext);
  // Beside a back button on a phone, the title needs both lines.
  const cramped = useLayout().width < size.form && onBack !== undefined;
  return (
    <View role="banner" style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        {onBack && <IconButton variant="bar" icon="arrow-left" label={t('back')} onPress={onBack} />}
        <View style={[middle ? styles.titleBeside : styles.fill, !onBack && styles.inset]}>
          <Text role="heading" aria-level={1} variant="strong" weight="bold" color={colors.onFill} numberOfLines={cramped ? 2 : 1}>
            {title ?? shared.station ?? t('appName')}
          </Text>
          {shared.whoAndWhere && !cramped ? (
            <Text variant="caption" color={colors.onFill} numberOfLines={1}>
              {shared.whoAndWhere}
            </Text>
          ) : null}
        </View>
        {middle ? <View style={styles.fill}>{middle}</View> : null}
        {actions}
        {shared.lock}
        {shared.stopAll}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { backgroundColor: colors.bar },
  bar: { minHeight: size.topBar, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: space.xs, paddingRight: space.sm },
  fill: { flex: 1 },
  titleBeside: { maxWidth: '28%', marginRight: space.md },
  inset: { marginLeft: 12 },
}));
