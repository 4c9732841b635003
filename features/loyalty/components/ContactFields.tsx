import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/shared/forms/TextField';
import type { ContactForm } from '../contactForm';

interface Props<Values extends ContactForm, Output> {
  control: Control<Values, unknown, Output>;
  onSubmit?(): unknown;
}

export function ContactFields<Values extends ContactForm, Output>({ control, onSubmit }: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('loyalty');
  const common = { control, onSubmitEditing: (): unknown => onSubmit?.() };
  const field = (name: keyof ContactForm): FieldPath<Values> => name as FieldPath<Values>;
  return (
    <>
      <TextField {...common} name={field('name')} label={t('contact.name')} hint={t('contact.nameHint')} autoCapitalize="words" />
      <TextField {...common} name={field('phone')} label={t('contact.phone')} hint={t('contact.phoneHint')} inputMode="tel" />
      <TextField {...common} name={field('email')} label={t('contact.email')} inputMode="email" autoCapitalize="none" />
    </>
  );
}
