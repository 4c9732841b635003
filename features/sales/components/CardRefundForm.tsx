import type { Cents } from '@pumpside/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { TextBox } from '@/shared/components/TextBox';
import type { Action } from '@/shared/hooks/useAction';
import { RefundFigure } from './RefundFigure';

interface Props {
  amount: Cents;
  approve: Action<[approvalCode: string]>;
  decline: Action;
}

export function CardRefundForm({ amount, approve, decline }: Props): ReactNode {
  const { t } = useTranslation(['sales', 'receipts']);
  const [code, setCode] = useState('');
  const footer = (
    <>
      <Button grow large variant="outline" label={t('card.declined')} busy={decline.busy} onPress={decline.run} />
      <Button grow large label={t('card.approved')} busy={approve.busy} onPress={() => approve.run(code)} />
    </>
  );
  return (
    <Page width="dialog" footer={footer}>
      <RefundFigure label={t('card.title')} amount={amount} />
      <Card>
        <Text>{t('card.help')}</Text>
        <TextBox
          autoFocus
          autoCapitalize="characters"
          label={t('receipts:paper.approvalCode')}
          value={code}
          error={approve.error}
          onChangeText={setCode}
          onSubmitEditing={() => approve.run(code)}
        />
      </Card>
      <Notice message={decline.error} />
    </Page>
  );
}
