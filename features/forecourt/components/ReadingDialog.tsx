import type { Centilitres } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { DecimalField } from '@/shared/forms/DecimalField';
import { typedLitres } from '@/shared/forms/typed';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAction } from '@/shared/hooks/useAction';

const formSchema = z.object({ volume: typedLitres });

interface Props {
  lastHeard: number;
  onSubmit(volume: Centilitres): Promise<unknown>;
  onCancel(): void;
}

/** The field starts empty, so that the supervisor looks at the pump and does not confirm a guess. */
export function ReadingDialog({ lastHeard, onSubmit, onCancel }: Props): ReactNode {
  const { t } = useTranslation(['forecourt', 'selling']);
  const { control, handleSubmit } = useZodForm(formSchema, { volume: '' });
  const { run, busy, error } = useAction(onSubmit);
  const submit = handleSubmit(({ volume }) => run(volume));
  return (
    <ConfirmDialog
      title={t('release.reading')}
      message={t('selling:refusal.readingNeeded')}
      confirmLabel={t('release.action')}
      onConfirm={submit}
      {...{ busy, error, onCancel }}
    >
      <DecimalField
        control={control}
        name="volume"
        label={t('litresShown')}
        hint={t('release.lastHeard', { volume: lastHeard })}
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </ConfirmDialog>
  );
}
