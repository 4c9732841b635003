import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { DecimalField } from '@/shared/forms/DecimalField';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { bindForm } from '../forms';
import { useSession, useStation } from '../hooks/useSession';
import { useBind, useOfficeOnly } from '../hooks/useSessionActions';

/** Joins the administrator's station, or creates it if they have none. */
export function BindForm(): ReactNode {
  const { t } = useTranslation('sign-in');
  const station = useStation();
  const device = useSession(session => session.device);
  const bind = useBind();
  const manage = useOfficeOnly(true);
  const { control, handleSubmit } = useZodForm(bindForm, {
    deviceName: device?.name ?? '',
    station: station
      ? undefined
      : { name: '', currency: getLocales()[0].currencyCode ?? '', taxRate: '', timeZone: getCalendars()[0].timeZone ?? '' },
  });
  const submit = handleSubmit(bind.run);

  return (
    <Card title={t('bind.title')}>
      <Text muted>{station ? t('bind.join', { station: station.name }) : t('bind.create')}</Text>
      {!station && (
        <>
          <TextField control={control} name="station.name" label={t('bind.stationName')} autoCapitalize="words" />
          <Row gap="md" align="flex-start">
            <TextField
              grow
              control={control}
              name="station.currency"
              label={t('bind.currency')}
              hint={t('bind.currencyHint')}
              autoCapitalize="characters"
              maxLength={3}
            />
            <DecimalField grow control={control} name="station.taxRate" label={t('bind.taxRate')} hint={t('bind.taxRateHint')} suffix="%" />
          </Row>
          <TextField
            control={control}
            name="station.timeZone"
            label={t('bind.timeZone')}
            hint={t('bind.timeZoneHint')}
            autoCapitalize="none"
          />
        </>
      )}
      <TextField
        control={control}
        name="deviceName"
        label={t('bind.deviceName')}
        hint={t('bind.deviceNameHint')}
        autoFocus={station !== null}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Notice message={bind.error ?? manage.error} />
      <Button large label={t('bind.submit')} busy={bind.busy} onPress={submit} />
      {station && !device && <Button variant="outline" label={t('bind.manageOnly')} onPress={manage.run} />}
    </Card>
  );
}
