import type { Cents } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { approvalFormSchema } from '@/shared/forms/approvalForm';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';

interface Props {
  amount: Cents;
  /** The amount went to the terminal earlier, as before a restart, so the card may already have been charged. */
  resumed?: boolean;
  busy?: boolean;
  error?: string | null;
  onApprove(code: string): unknown;
  onDecline(): unknown;
  /** Leaves the question open for later. */
  onClose(): void;
}

export function CardQuestion({ amount, resumed, busy, error, onApprove, onDecline, onClose }: Props): ReactNode {
  const { t } = useTranslation('payment');
  const { control, handleSubmit } = useZodForm(approvalFormSchema, { code: '' });
  const approve = handleSubmit(({ code }) => onApprove(code));
  const footer = (
    <>
      <Button grow large variant="dangerOutline" label={t('card.declined')} onPress={onDecline} />
      <Button grow large variant="pay" label={t('confirm')} busy={busy} onPress={approve} />
    </>
  );
  return (
    <Dialog title={t('card.title')} onClose={onClose} footer={footer}>
      <Text variant="subtitle">{t(resumed ? 'card.wasApproved' : 'card.charge', { amount })}</Text>
      {resumed && <Notice tone="warning" message={t('card.resumed')} />}
      <TextField
        control={control}
        name="code"
        label={t('card.code')}
        hint={t('card.codeHint')}
        autoFocus
        autoCapitalize="characters"
        onSubmitEditing={() => approve()}
      />
      <Notice message={error} />
    </Dialog>
  );
}
