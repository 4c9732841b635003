import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { size, space } from '@/shared/theme/tokens';
import { Inert } from './Inert';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it large enough for a thumb. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" muted>
            {hint}
          </Text>
        ) : null}
      </Column>
      <Inert when>
        <Switch value={value} disabled={disabled} />
      </Inert>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md } });
