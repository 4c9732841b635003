import { useController, type Control, type ControllerRenderProps, type FieldPath, type FieldValues } from 'react-hook-form';
import { textOf } from '@/shared/locales/i18n';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function useField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>
): { field: ControllerRenderProps<Values>; error: string | undefined } {
  const { field, fieldState } = useController(props);
  const message = fieldState.error?.message;
  return { field, error: message && (textOf(message) ?? message) };
}
