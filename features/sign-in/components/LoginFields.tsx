import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/shared/forms/TextField';
import type { SignInRequest } from '../services/SessionService';

export function LoginFields({
  form,
  onSubmit,
}: {
  form: UseFormReturn<SignInRequest, unknown, SignInRequest>;
  onSubmit(): unknown;
}): ReactNode {
  const { t } = useTranslation('sign-in');
  return (
    <>
      <TextField
        control={form.control}
        name="employeeId"
        label={t('employeeId')}
        autoCapitalize="none"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('password')}
        secret
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
