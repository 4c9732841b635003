import { noteSchema } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';

const schema = z.object({ note: noteSchema });

interface Props {
  busy: boolean;
  error: string | null;
  onConfirm(note: string): unknown;
  onCancel(): void;
}

export function AcceptLossDialog({ onConfirm, ...dialog }: Props): ReactNode {
  const { t } = useTranslation('sync');
  const { control, handleSubmit } = useZodForm(schema, { note: '' });
  return (
    <ConfirmDialog
      {...dialog}
      title={t('loss.title')}
      message={t('loss.message')}
      confirmLabel={t('loss.confirm')}
      onConfirm={handleSubmit(({ note }) => onConfirm(note.trim()))}
    >
      <TextField control={control} name="note" label={t('loss.note')} />
    </ConfirmDialog>
  );
}
