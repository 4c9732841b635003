import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Select, type SelectProps } from '@/shared/components/Select';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & Omit<SelectProps<unknown>, 'value' | 'onChange' | 'error'>;

export function SelectField<Values extends FieldValues, Output>({ control, name, ...select }: Props<Values, Output>): ReactNode {
  const { field, error } = useField({ control, name });
  return <Select value={field.value} onChange={field.onChange} error={error} {...select} />;
}
