import type { Cents } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { MoneyBanner } from '@/shared/components/MoneyBanner';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { approvalFormSchema } from '@/shared/forms/approvalForm';
import { TextField } from '@/shared/forms/TextField';
import { useZodForm } from '@/shared/forms/useZodForm';
import type { Action } from '@/shared/hooks/useAction';

interface Props {
  amount: Cents;
  approve: Action<[approvalCode: string]>;
  decline: Action;
}

export function CardRefundForm({ amount, approve, decline }: Props): ReactNode {
  const { t } = useTranslation(['sales', 'receipts']);
  const { control, handleSubmit } = useZodForm(approvalFormSchema, { code: '' });
  const submit = handleSubmit(({ code }) => approve.run(code));
  const footer = (
    <>
      <Button grow large variant="outline" label={t('card.declined')} busy={decline.busy} onPress={decline.run} />
      <Button grow large label={t('card.approved')} busy={approve.busy} onPress={submit} />
    </>
  );
  return (
    <Page width="dialog" footer={footer}>
      <MoneyBanner tone="refund" icon="credit-card-refund-outline" label={t('card.title')} amount={amount} />
      <Card>
        <Text>{t('card.help')}</Text>
        <TextField
          control={control}
          name="code"
          autoFocus
          autoCapitalize="characters"
          label={t('receipts:paper.approvalCode')}
          onSubmitEditing={() => submit()}
        />
      </Card>
      <Notice message={approve.error ?? decline.error} />
    </Page>
  );
}
