import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Labelled, type LabelledProps } from '@/shared/components/Labelled';
import { useField, type FieldProps } from '@/shared/forms/useField';
import { DateInput, type DateInputProps } from './DateInput';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<LabelledProps, 'error'> &
  Partial<Pick<DateInputProps, 'mode'>>;

/** A date, or with `mode="time"` a time of day. `instantIn` makes an instant of the two. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  ...labelled
}: Props<Values, Output>): ReactNode {
  const { field, error } = useField({ control, name });
  return (
    <Labelled error={error} {...labelled}>
      <DateInput label={labelled.label} mode={mode} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}
