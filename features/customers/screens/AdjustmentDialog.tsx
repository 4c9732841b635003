import { directionSchema } from '@pumpside/domain/api/customers';
import { reasonSchema } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { TextField } from '@/shared/forms/TextField';

interface Adjustment<Amount> {
  direction: z.infer<typeof directionSchema>;
  amount: Amount;
  reason: string;
}

interface Props<Amount> {
  of: 'points' | 'balance';
  amountSchema: z.ZodType<Amount, string>;
  onSave(adjustment: Adjustment<Amount> & { id: string }): Promise<unknown>;
  onClose(): void;
}

export function AdjustmentDialog<Amount extends number>({ of, amountSchema, onSave, onClose }: Props<Amount>): ReactNode {
  const { t } = useTranslation('customers');
  const id = useRequestId();
  const editor = useEditor<Adjustment<string>, Adjustment<Amount>>({
    schema: z.object({ direction: directionSchema, amount: amountSchema, reason: reasonSchema }),
    values: { direction: 'add', amount: '', reason: '' },
    save: adjustment => onSave({ ...adjustment, id }).then(onClose),
    refusals: { pointsBelowZero: 'amount' },
  });
  const { control } = editor;
  const directions = directionSchema.options.map(value => ({ value, label: t(`adjust.${of}.${value}`) }));
  return (
    <EditorDialog editor={editor} title={t(`adjust.${of}.title`)} onClose={onClose}>
      <ChoiceField control={control} name="direction" label={t('adjust.direction')} options={directions} />
      <DecimalField control={control} name="amount" label={t(`adjust.${of}.amount`)} autoFocus />
      <TextField
        control={control}
        name="reason"
        label={t('adjust.reason')}
        hint={t(`adjust.${of}.reasonHint`)}
        onSubmitEditing={editor.submit}
      />
    </EditorDialog>
  );
}
