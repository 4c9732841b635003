import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '@/shared/components/SwitchRow';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>;

export function SwitchField<Values extends FieldValues, Output>({ control, name, ...row }: Props<Values, Output>): ReactNode {
  const { field } = useField({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...row} />;
}
