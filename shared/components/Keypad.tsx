import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnter } from '@/shared/hooks/useEnter';
import { useFormat } from '@/shared/hooks/useFormat';
import { isInTextField, isOnControl, useKeys } from '@/shared/hooks/useKeys';
import { useLayout } from '@/shared/hooks/useLayout';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import { radius, size, space } from '@/shared/theme/tokens';
import { makeStyles, useTheme } from '@/shared/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'Backspace'],
] as const;
export type KeypadKey = (typeof ROWS)[number][number];

interface Props {
  onKey(key: KeypadKey): void;
  /** A letter or sign on a physical keyboard. */
  onOtherCharacter?(character: string): void;
  /** Enter on a physical keyboard. */
  onSubmit?(): void;
  decimal?: boolean;
}

/** Digits by touch or from a physical keyboard. */
export function Keypad({ onKey, onOtherCharacter, onSubmit, decimal = false }: Props): ReactNode {
  useEnter(onSubmit);
  useKeys(event => {
    if (isInTextField(event) || event.ctrlKey || event.metaKey || event.altKey) return false;
    const key = ROWS.flat().find(known => known === event.key.replace(',', '.'));
    if (key && (key !== '.' || decimal)) onKey(key);
    else if (onOtherCharacter && /^\S$/.test(event.key)) onOtherCharacter(event.key);
    else return false;
    // The Enter that follows typed digits must submit them, not press again whatever was clicked last.
    if (isOnControl(event)) (event.target as HTMLElement).blur();
    return true;
  });
  return <Keys onKey={useStableCallback(onKey)} decimal={decimal} />;
}

const Keys = memo(function Keys({ onKey, decimal }: Props): ReactNode {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const { short, compact } = useLayout();
  const { colors } = useTheme();
  const styles = useStyles();
  const names: Partial<Record<KeypadKey, string>> = { '.': t('keypad.point'), Backspace: t('keypad.backspace') };
  return (
    <View role="group" aria-label={t('keypad.label')} style={[styles.pad, compact && styles.tight]}>
      {ROWS.map(row => (
        <View key={row[0]} style={[styles.row, compact && styles.tight]}>
          {row.map(key =>
            key === '.' && !decimal ? (
              <View key={key} style={styles.gap} />
            ) : (
              <Touchable
                key={key}
                aria-label={names[key]}
                onPress={() => onKey(key)}
                style={[styles.key, (short || compact) && styles.shortKey]}
              >
                {key === 'Backspace' ? (
                  <Icon name="backspace-outline" color={colors.text} />
                ) : (
                  <Text variant="headline" weight="semibold" selectable={false}>
                    {key === '.' ? decimalMark : key}
                  </Text>
                )}
              </Touchable>
            )
          )}
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  pad: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  tight: { gap: space.xs },
  gap: { flex: 1 },
  key: {
    flex: 1,
    minHeight: size.touchLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.key,
  },
  shortKey: { minHeight: size.touch },
}));
