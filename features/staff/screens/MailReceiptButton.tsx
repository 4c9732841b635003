import { mailReceipt } from '@pumpside/domain/api/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredReceipt } from '@/features/receipts/repositories/ReceiptRepository';
import { Button } from '@/shared/components/Button';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { showToast } from '@/shared/hooks/toast';
import { useMailReceipt } from '../hooks/useMailReceipt';

const schema = mailReceipt.body.pick({ to: true });

function AddressDialog({ saleId, onClose }: { saleId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('staff', { keyPrefix: 'mailReceipt' });
  const { run, busy, error } = useMailReceipt(saleId);
  const { control, handleSubmit } = useZodForm(schema, { to: '' });
  const send = handleSubmit(async ({ to }) => {
    if (!(await run(to))) return;
    showToast(t('sent', { to }));
    onClose();
  });
  return (
    <ConfirmDialog title={t('title')} confirmLabel={t('send')} busy={busy} error={error} onConfirm={send} onCancel={onClose}>
      <TextField
        control={control}
        name="to"
        label={t('address')}
        hint={t('hint')}
        inputMode="email"
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={send}
      />
    </ConfirmDialog>
  );
}

export function MailReceiptButton({ stored }: { stored: StoredReceipt }): ReactNode {
  const { t } = useTranslation('staff');
  const [open, setOpen] = useState(false);
  if (stored.kind !== 'sale') return null;
  return (
    <>
      <Button grow variant="outline" icon="email-outline" label={t('mailReceipt.open')} onPress={() => setOpen(true)} />
      {open && <AddressDialog saleId={stored.subjectId} onClose={() => setOpen(false)} />}
    </>
  );
}
