import { passwordSchema } from '@pumpside/domain/api/auth';
import { codeRedemptionSchema, type CodeRedemption } from '@pumpside/domain/api/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import type { Action } from '@/shared/hooks/useAction';

const schema = codeRedemptionSchema
  .extend({ repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, { path: ['repeated'], error: 'sign-in:invalid.passwordsDiffer' })
  .transform(({ repeated, ...redemption }) => redemption);

interface Props {
  /** The form asks for it unless it is given. */
  employeeId?: string;
  redemption: Action<[CodeRedemption]>;
}

export function CodeForm({ employeeId = '', redemption }: Props): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in']);
  const { control, handleSubmit } = useZodForm(schema, { employeeId, code: '', password: '', repeated: '' });
  const submit = handleSubmit(typed => redemption.run(typed));
  const newPassword = { control, secret: true, autoComplete: 'new-password' } as const;
  return (
    <>
      {!employeeId && (
        <TextField control={control} name="employeeId" label={t('sign-in:employeeId')} autoCapitalize="none" autoComplete="username" />
      )}
      <TextField control={control} name="code" label={t('code.label')} autoCapitalize="characters" autoComplete="one-time-code" />
      <TextField
        {...newPassword}
        name="password"
        label={t('sign-in:newPassword.new')}
        hint={t('sign-in:newPassword.hint', { least: passwordSchema.minLength })}
      />
      <TextField {...newPassword} name="repeated" label={t('sign-in:newPassword.repeat')} onSubmitEditing={submit} />
      <Notice message={redemption.error} />
      <Button label={t('code.submit')} busy={redemption.busy} onPress={submit} />
    </>
  );
}
