import { reasonSchema } from '@pumpside/domain/fields';
import type { Centilitres } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { DecimalField } from '@/shared/forms/DecimalField';
import { TextField } from '@/shared/forms/TextField';
import { typedLitres } from '@/shared/forms/typed';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAction } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';

const formSchema = z.object({ note: reasonSchema, volumeSold: typedLitres });

interface Props {
  volumeRecorded: Centilitres;
  onSubmit(note: string, volumeSold: Centilitres): Promise<unknown>;
  onCancel(): void;
}

export function ExplainDialog({ volumeRecorded, onSubmit, onCancel }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const { control, handleSubmit } = useZodForm(formSchema, { note: '', volumeSold: useFormat().typed(volumeRecorded, 2) });
  const { run, busy, error } = useAction(onSubmit);
  return (
    <ConfirmDialog
      title={t('review.explain')}
      message={t('review.explainHelp')}
      confirmLabel={t('review.close')}
      onConfirm={handleSubmit(({ note, volumeSold }) => run(note, volumeSold))}
      {...{ busy, error, onCancel }}
    >
      <TextField control={control} name="note" label={t('note')} multiline autoFocus />
      <DecimalField control={control} name="volumeSold" label={t('review.volumeSold')} hint={t('review.volumeSoldHint')} />
    </ConfirmDialog>
  );
}
