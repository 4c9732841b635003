import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Choices, type ChoicesProps } from '@/shared/components/Choices';
import { Labelled } from '@/shared/components/Labelled';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<ChoicesProps<unknown>, 'value' | 'onChange'> & { hint?: string };

export function ChoiceField<Values extends FieldValues, Output>({ control, name, hint, ...choices }: Props<Values, Output>): ReactNode {
  const { field, error } = useField({ control, name });
  return (
    <Labelled label={choices.label} hint={hint} error={error}>
      <Choices value={field.value} onChange={field.onChange} {...choices} />
    </Labelled>
  );
}
