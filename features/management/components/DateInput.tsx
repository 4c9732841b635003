import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Stack';
import { formatSettings, formatWith } from '@/shared/locales/format';
import { useTheme } from '@/shared/theme/useTheme';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** 2027-01-15 or 06:00. In a browser it is empty while half typed. */
  value: string;
  onChange(value: string): void;
}

/** The system's picker. It works in UTC, so that the phone's own time zone moves nothing. */
export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const at = mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`;
  const picker = {
    mode,
    value: new Date(at),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };
  if (Platform.OS === 'ios') {
    return (
      <Row>
        <DateTimePicker accessibilityLabel={label} display="compact" themeVariant={dark ? 'dark' : 'light'} {...picker} />
      </Row>
    );
  }
  const shown = formatWith({ ...formatSettings.getState(), timeZone: 'UTC' })[mode](at);
  return (
    <Button
      variant="outline"
      icon={mode === 'date' ? 'calendar' : 'clock-outline'}
      label={shown}
      aria-label={t('select.label', { label, value: shown })}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
