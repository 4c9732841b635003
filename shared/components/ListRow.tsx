import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, type Tone } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  /** A figure at the row's end. */
  value?: string;
  /** After the value, such as a badge. Put a button here only if the row itself cannot be pressed. */
  trailing?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  onPress?(): unknown;
  testID?: string;
}

export function ListRow({ title, subtitle, icon, iconTone, value, trailing, chevron, selected, onPress, testID }: Props): ReactNode {
  const styles = useStyles();
  const frame = { testID, style: [styles.row, selected && styles.selected] };
  const content = (
    <>
      {icon && <Icon name={icon} tone={iconTone ?? (selected ? 'info' : 'neutral')} />}
      <View style={styles.words}>
        <Text numberOfLines={2}>{title}</Text>
        {subtitle ? (
          <Text variant="small" muted numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && <Text variant="strong">{value}</Text>}
      {trailing ? <View>{trailing}</View> : null}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  if (!onPress) return <View {...frame}>{content}</View>;
  return (
    <Touchable aria-current={selected} accessibilityState={{ selected }} onPress={onPress} {...frame}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  row: {
    minHeight: size.touchLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    // A list clips what lies outside its rows, so the focus ring goes inside.
    outlineOffset: -3,
  },
  selected: { backgroundColor: tones.info.soft },
  words: { flex: 1 },
}));
