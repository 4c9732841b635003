import { noteSchema, plateSchema } from '@pumpside/domain/fields';
import type { Cents } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { TextField } from '@/shared/forms/TextField';
import { blankOr } from '@/shared/forms/typed';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAction } from '@/shared/hooks/useAction';

const formSchema = z.object({ plate: blankOr(plateSchema.toUpperCase()), note: noteSchema.trim() });

interface Props {
  kind: 'driveOff' | 'pumpTest';
  amount: Cents;
  onSubmit(details: z.output<typeof formSchema>): Promise<unknown>;
  onCancel(): void;
}

export function WriteOffDialog({ kind, amount, onSubmit, onCancel }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const { control, handleSubmit } = useZodForm(formSchema, { plate: '', note: '' });
  const { run, busy, error } = useAction(onSubmit);
  return (
    <ConfirmDialog
      destructive
      title={t(`writeOff.${kind}`)}
      message={t(`writeOff.${kind}Help`, { amount })}
      confirmLabel={t('writeOff.confirm')}
      onConfirm={handleSubmit(details => run(details))}
      {...{ busy, error, onCancel }}
    >
      {kind === 'driveOff' && (
        <TextField
          control={control}
          name="plate"
          label={t('writeOff.plate')}
          hint={t('writeOff.plateHint')}
          autoFocus
          autoCapitalize="characters"
        />
      )}
      <TextField control={control} name="note" label={t('note')} multiline />
    </ConfirmDialog>
  );
}
