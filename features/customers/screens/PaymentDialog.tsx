import { postedAmountSchema, receivePayment, type ManagedAccount } from '@pumpside/domain/api/accounts';
import { noteSchema } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { useServer } from '@/features/management/hooks/useServer';
import { Text } from '@/shared/components/Text';
import { DecimalField } from '@/shared/forms/DecimalField';
import { TextField } from '@/shared/forms/TextField';
import { blankOr, typedDecimal } from '@/shared/forms/typed';

const schema = z.object({ amount: typedDecimal(2, postedAmountSchema), reference: blankOr(noteSchema) });

export function PaymentDialog({ account, onClose }: { account: ManagedAccount; onClose(): void }): ReactNode {
  const { t } = useTranslation('customers');
  const call = useServer();
  const id = useRequestId();
  const editor = useEditor({
    schema,
    values: { amount: '', reference: '' },
    save: payment => call(receivePayment, { params: { id: account.id }, body: { ...payment, id } }).then(onClose),
  });
  const { control } = editor;
  return (
    <EditorDialog editor={editor} title={t('payment.open')} onClose={onClose}>
      <Text variant="small" muted>
        {t('payment.help')}
      </Text>
      <DecimalField
        control={control}
        name="amount"
        label={t('payment.amount')}
        hint={t('payment.balance', { balance: account.balance })}
        autoFocus
      />
      <TextField
        control={control}
        name="reference"
        label={t('payment.reference')}
        hint={t('payment.referenceHint')}
        onSubmitEditing={editor.submit}
      />
    </EditorDialog>
  );
}
