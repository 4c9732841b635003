import { passwordSchema } from '@pumpside/domain/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { showToast } from '@/shared/hooks/toast';
import { newPasswordForm } from '../forms';
import { useChangePassword } from '../hooks/useCredentials';
import { useLocked } from '../hooks/useOperator';

export function PasswordForm(): ReactNode {
  const { t } = useTranslation('sign-in');
  const change = useChangePassword();
  const { control, handleSubmit, reset } = useZodForm(newPasswordForm, { currentPassword: '', newPassword: '', repeated: '' });
  const submit = handleSubmit(async ({ currentPassword, newPassword }) => {
    if (!(await change.run({ currentPassword, newPassword }))) return;
    reset();
    showToast(t('newPassword.done'));
  });
  return (
    <>
      <TextField control={control} name="currentPassword" label={t('newPassword.current')} secret autoComplete="current-password" />
      <TextField
        control={control}
        name="newPassword"
        label={t('newPassword.new')}
        hint={t('newPassword.hint', { least: passwordSchema.minLength })}
        secret
        autoComplete="new-password"
      />
      <TextField
        control={control}
        name="repeated"
        label={t('newPassword.repeat')}
        secret
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Notice message={change.error} />
      <Button label={t('newPassword.submit')} busy={change.busy} onPress={submit} />
    </>
  );
}

export function PasswordSection(): ReactNode {
  // Locking drops the form, so that the next operator cannot reveal a password left in it.
  if (useLocked()) return null;
  return (
    <Page>
      <Card>
        <PasswordForm />
      </Card>
    </Page>
  );
}
