import { staffDetailsSchema } from '@pumpside/domain/api/staff';
import { roleSchema } from '@pumpside/domain/staff';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { TextField } from '@/shared/forms/TextField';
import { blankOr } from '@/shared/forms/typed';

export const staffFieldsSchema = staffDetailsSchema.extend({ email: blankOr(staffDetailsSchema.shape.email.unwrap()) });

/** What adding and changing an employee have in common. The children go under the name. */
export function StaffFields({ emailHint, children }: { emailHint: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in']);
  const { control } = useFormContext<z.input<typeof staffFieldsSchema>>();
  const role = useWatch({ control, name: 'role' });
  const roles = roleSchema.options.map(value => ({ value, label: t(`sign-in:role.${value}`) }));
  return (
    <>
      <TextField control={control} name="displayName" label={t('field.displayName')} hint={t('hint.displayName')} autoCapitalize="words" />
      {children}
      <ChoiceField control={control} name="role" label={t('field.role')} hint={t(`roleHint.${role}`)} options={roles} layout="wrap" />
      <TextField control={control} name="email" label={t('field.email')} hint={emailHint} inputMode="email" autoCapitalize="none" />
    </>
  );
}
