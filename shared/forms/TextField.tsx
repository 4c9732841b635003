import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '@/shared/components/TextBox';
import { useField, type FieldProps } from './useField';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'error'>;

export function TextField<Values extends FieldValues, Output>({ control, name, ...box }: TextFieldProps<Values, Output>): ReactNode {
  const { field, error } = useField({ control, name });
  return <TextBox ref={field.ref} value={field.value ?? ''} onChangeText={field.onChange} onBlur={field.onBlur} error={error} {...box} />;
}
