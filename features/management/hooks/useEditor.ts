import { dequal } from 'dequal';
import { useLayoutEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError } from '@/shared/api/errors';
import { useZodForm } from '@/shared/forms/useZodForm';
import { showToast } from '@/shared/hooks/toast';
import { useAction } from '@/shared/hooks/useAction';
import { errorText } from '@/shared/locales/errorText';
import { mergeEdits } from '../mergeEdits';
import { useUnsavedChanges, type DiscardQuestion } from '@/shared/hooks/useUnsavedChanges';

interface Options<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  /** The record as the server has it now, or a new one's defaults. A change to it is merged into what is being typed. */
  values: NoInfer<Values>;
  /** Sends the version that `values` came with. Resolving with false means that the user thought better of it. */
  save(edited: Output): Promise<unknown>;
  /** Said in place of "Saved". */
  done?: string;
  /** The refusals that belong beside a field, by their codes. */
  refusals?: Record<string, Path<NoInfer<Values>>>;
}

/** A field that someone else changed too. */
export interface Clash {
  name: string;
  mine: unknown;
  theirs: unknown;
  keep(value: unknown): void;
}

export interface Editor<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  control: UseFormReturn<Values, unknown, Output>['control'];
  submit(): Promise<void>;
  busy: boolean;
  error: string | null;
  /** Set once another person's changes have been merged into unsaved ones. Each clash must be settled before saving. */
  clashes: Clash[] | null;
  discard: DiscardQuestion;
}

/** A form over a record on the server, which loses neither what is typed nor what someone else saves meanwhile. */
export function useEditor<Values extends FieldValues, Output>({
  schema,
  values,
  save,
  done,
  refusals,
}: Options<Values, Output>): Editor<Values, Output> {
  const { t } = useTranslation();
  const form = useZodForm(schema, values as DefaultValues<Values>);
  const [clashing, setClashing] = useState<(keyof Values)[] | null>(null);
  const known = useRef({ stored: values, start: values });

  const { run, busy, error, clearError } = useAction(async (edited: Output) => {
    const sent = form.getValues();
    try {
      if ((await save(edited)) === false) return;
    } catch (reason) {
      const code = reason instanceof ApiError ? reason.body.code : '';
      // The record has been read again by now, so the next save goes out on its new version.
      if (code === 'editConflict') return setClashing([]);
      const field = refusals?.[code];
      if (!field) throw reason;
      return form.setError(field, { message: errorText(reason) }, { shouldFocus: true });
    }
    known.current.start = sent;
    restart(form, sent, form.getValues());
    setClashing(null);
    showToast(done ?? t('saved'));
  });

  useLayoutEffect(() => {
    const { stored, start } = known.current;
    if (busy || dequal(values, stored)) return;
    const merged = mergeEdits(start, form.getValues(), values);
    known.current = { stored: values, start: values };
    restart(form, values, merged.values);
    clearError();
    setClashing(earlier => (dequal(merged.values, values) ? null : [...new Set([...(earlier ?? []), ...merged.clashes])]));
  }, [busy, values, form, clearError]);

  const clashOf = (name: Path<Values>): Clash => ({
    name,
    mine: form.watch(name),
    theirs: values[name],
    keep(value) {
      form.setValue(name, value as Values[typeof name], { shouldDirty: true });
      setClashing(names => names && names.filter(other => other !== name));
    },
  });

  return {
    form,
    control: form.control,
    submit: async () => void (clashing?.length || (await form.handleSubmit(run)())),
    busy,
    error,
    clashes: clashing && (clashing as Path<Values>[]).map(clashOf),
    discard: useUnsavedChanges(form.formState.isDirty),
  };
}

/** Shows `shown`, and counts it as unsaved wherever it differs from `saved`. */
function restart<Values extends FieldValues>(form: Pick<UseFormReturn<Values>, 'reset'>, saved: Values, shown: Values): void {
  form.reset(saved);
  if (!dequal(saved, shown)) form.reset(shown, { keepDefaultValues: true });
}
