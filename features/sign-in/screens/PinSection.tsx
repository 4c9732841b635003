import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { showToast } from '@/shared/hooks/toast';
import { newPinForm } from '../forms';
import { useChangePin } from '../hooks/useCredentials';
import { useLocked } from '../hooks/useOperator';

function PinForm(): ReactNode {
  const { t } = useTranslation('sign-in');
  const change = useChangePin();
  const { control, handleSubmit, reset } = useZodForm(newPinForm, { password: '', pin: '', repeated: '' });
  const submit = handleSubmit(async ({ password, pin }) => {
    if (!(await change.run({ password, pin }))) return;
    reset();
    showToast(t('pin.done'));
  });
  return (
    <Card>
      <TextField control={control} name="password" label={t('password')} secret autoComplete="current-password" />
      <TextField control={control} name="pin" label={t('pin.new')} hint={t('pin.chooseWhy')} secret inputMode="numeric" maxLength={4} />
      <TextField
        control={control}
        name="repeated"
        label={t('pin.repeatNew')}
        secret
        inputMode="numeric"
        maxLength={4}
        onSubmitEditing={submit}
      />
      <Notice message={change.error} />
      <Button label={t('pin.submit')} busy={change.busy} onPress={submit} />
    </Card>
  );
}

export function PinSection(): ReactNode {
  return <Page>{!useLocked() && <PinForm />}</Page>;
}
