import { idSchema } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { blankOr, typedCents, typedLitres } from '@/shared/forms/typed';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAction } from '@/shared/hooks/useAction';
import type { PumpGrade } from '../hooks/usePumps';

const formSchema = z.object({ nozzleId: idSchema, volume: typedLitres, amount: blankOr(typedCents) });

interface Props {
  grades: PumpGrade[];
  onSubmit(reading: z.output<typeof formSchema>): Promise<unknown>;
  onCancel(): void;
}

export function TypedSaleDialog({ grades, onSubmit, onCancel }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const { control, handleSubmit } = useZodForm(formSchema, { nozzleId: '', volume: '', amount: '' });
  const { run, busy, error } = useAction(onSubmit);
  return (
    <ConfirmDialog
      title={t('typed.action')}
      message={t('typed.help')}
      confirmLabel={t('ringUp')}
      onConfirm={handleSubmit(reading => run(reading))}
      {...{ busy, error, onCancel }}
    >
      <ChoiceField
        control={control}
        name="nozzleId"
        label={t('order.grade')}
        layout="wrap"
        options={grades.map(({ id, label }) => ({ value: id, label }))}
      />
      <DecimalField control={control} name="volume" label={t('litresShown')} />
      <DecimalField control={control} name="amount" label={t('typed.amount')} hint={t('typed.amountHint')} />
    </ConfirmDialog>
  );
}
