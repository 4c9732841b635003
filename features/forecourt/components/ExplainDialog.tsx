import { noteSchema } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAction } from '@/shared/hooks/useAction';

const formSchema = z.object({ note: noteSchema.trim().min(1) });

export function ExplainDialog({ onSubmit, onCancel }: { onSubmit(note: string): Promise<unknown>; onCancel(): void }): ReactNode {
  const { t } = useTranslation('forecourt');
  const { control, handleSubmit } = useZodForm(formSchema, { note: '' });
  const { run, busy, error } = useAction(onSubmit);
  return (
    <ConfirmDialog
      title={t('review.explain')}
      message={t('review.explainHelp')}
      confirmLabel={t('review.close')}
      onConfirm={handleSubmit(({ note }) => run(note))}
      {...{ busy, error, onCancel }}
    >
      <TextField control={control} name="note" label={t('note')} multiline autoFocus />
    </ConfirmDialog>
  );
}
