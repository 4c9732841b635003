import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipFace {
  label: string;
  /** A second line, such as a grade's price. */
  detail?: string;
  icon?: IconName;
  /** Disables it, and is shown in place of the detail. */
  disabledReason?: string | null | false;
}

/** On its own it is a checkbox. `Choices` makes radio buttons of it. */
export function Chip({
  label,
  detail,
  icon,
  disabledReason,
  selected,
  style,
  ...touchable
}: ChipFace & TouchableProps & { selected: boolean }): ReactNode {
  const styles = useStyles();
  const tone = disabledReason ? 'neutral' : selected ? 'info' : undefined;
  const note = disabledReason || detail;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      disabled={Boolean(disabledReason)}
      style={[styles.chip, selected && styles.selected, Boolean(disabledReason) && styles.disabled, style]}
      {...touchable}
    >
      <View style={styles.face}>
        {icon && <Icon name={icon} size={20} tone={tone} />}
        <Text variant="strong" tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {note ? (
        <Text variant={disabledReason ? 'caption' : 'small'} muted align="center">
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding gives up what the border gains, so that choosing moves nothing.
  selected: {
    borderWidth: 2,
    paddingHorizontal: 11,
    paddingVertical: space.xs - 1,
    borderColor: tones.info.main,
    backgroundColor: tones.info.soft,
  },
  disabled: { backgroundColor: colors.key, borderColor: colors.divider },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
}));
