import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Its value is text. A schema from `typed.ts` turns that into a whole number. */
export function DecimalField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}
