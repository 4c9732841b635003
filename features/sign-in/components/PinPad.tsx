import { pinSchema } from '@pumpside/domain/pin';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BesideKeypad } from '@/shared/components/BesideKeypad';
import { Keypad, type KeypadKey } from '@/shared/components/Keypad';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';

export interface PinPadProps {
  /** Called on the fourth digit, after which the pad is empty again. */
  onPin(pin: string): unknown;
  error?: string | null;
  hint?: string;
  disabled?: boolean;
  children?: ReactNode;
}

export function PinPad({ onPin, error, hint, disabled, children }: PinPadProps): ReactNode {
  const { t } = useTranslation('sign-in');
  const styles = useStyles();
  const { getValues, setValue, watch } = useForm({ defaultValues: { pin: '' } });
  const count = watch('pin').length;
  const shownError = count === 0 && error;

  const press = (key: KeypadKey): void => {
    if (disabled) return;
    const pin = key === 'Backspace' ? getValues('pin').slice(0, -1) : getValues('pin') + key;
    const complete = pinSchema.safeParse(pin).success;
    setValue('pin', complete ? '' : pin);
    if (complete) onPin(pin);
  };

  return (
    <BesideKeypad keypad={<Keypad onKey={press} />}>
      {children}
      <View accessible role="status" aria-label={t('pin.entered', { count })} style={styles.dots}>
        {[0, 1, 2, 3].map(place => (
          <View key={place} style={[styles.dot, place < count && styles.filled, Boolean(shownError) && styles.refused]} />
        ))}
      </View>
      <Text role={shownError ? 'alert' : undefined} variant="small" align="center" tone={shownError ? 'danger' : 'neutral'}>
        {shownError || hint || ' '}
      </Text>
    </BesideKeypad>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.md, paddingTop: space.sm },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: colors.fieldBorder },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  refused: { borderColor: tones.danger.main },
}));
