import type { TopUp } from '@pumpside/domain/loyalty/topUp';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerAvatar } from '@/features/loyalty/components/CustomerAvatar';
import { useCustomerCard } from '@/features/loyalty/hooks/useCustomerCard';
import { CardQuestion } from '@/features/payment/components/CardQuestion';
import { ReceiptPane } from '@/features/receipts/screens/ReceiptPane';
import { KeyboardScanner } from '@/features/scanner/components/KeyboardScanner';
import { EmptyState } from '@/shared/components/EmptyState';
import { EnterButton } from '@/shared/components/EnterButton';
import { Loaded } from '@/shared/components/Loaded';
import { MoneyBanner } from '@/shared/components/MoneyBanner';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { ScreenProps } from '@/shared/navigation/routes';
import { TopUpAmount } from '../components/TopUpAmount';
import { TopUpCash } from '../components/TopUpCash';
import { usePendingTopUp, useTopUp } from '../hooks/useTopUp';

export function TopUpScreen({ route: { params }, navigation }: ScreenProps<'TopUp'>): ReactNode {
  const { t } = useTranslation(['accounts', 'loyalty']);
  const query = useCustomerCard(params.customerId);
  const pending = usePendingTopUp();
  const steps = useTopUp(params);
  const [typed, setTyped] = useState('');
  const { cashDue, done } = steps;

  const amountStep = (
    <Loaded query={query}>
      {card => {
        const account = card?.accounts.find(({ id }) => id === params.accountId);
        if (!card || !account) return <EmptyState icon="account-off-outline" title={t('loyalty:notFound')} />;
        return (
          <TopUpAmount balance={account.balance} typed={typed} onType={setTyped} steps={steps}>
            <Row gap="md" justify="center">
              <CustomerAvatar initials={card.customer.initials} tier={card.customer.tier} />
              <Column gap="none">
                <Text variant="strong">{t(`loyalty:accountType.${account.type}`)}</Text>
                <Text variant="small" muted>
                  {t('topUp.balance', { amount: account.balance })}
                </Text>
              </Column>
            </Row>
          </TopUpAmount>
        );
      }}
    </Loaded>
  );

  return (
    <Screen title={t('topUp.title')} onBack={cashDue !== null && !done ? steps.changeAmount : undefined}>
      {done ? (
        <ToppedUp topUp={done} onDone={navigation.goBack} />
      ) : cashDue === null ? (
        amountStep
      ) : (
        <TopUpCash amount={cashDue} steps={steps} />
      )}
      {pending && (
        <CardQuestion
          amount={pending.amount}
          resumed={pending.id !== steps.id}
          busy={steps.busy}
          error={steps.error}
          onApprove={code => steps.approveCard(pending.id, code)}
          onDecline={steps.declineCard}
          onClose={navigation.goBack}
        />
      )}
      <KeyboardScanner />
    </Screen>
  );
}

function ToppedUp({ topUp: { id, amount, cashGiven }, onDone }: { topUp: TopUp; onDone(): void }): ReactNode {
  const { t } = useTranslation(['accounts', 'common', 'sell']);
  const change = (cashGiven ?? amount) - amount;
  return (
    <Page width="dialog" footer={<EnterButton grow large label={t('common:done')} onPress={onDone} />}>
      <Notice tone="success" message={t('topUp.added', { amount })} />
      {change > 0 && <MoneyBanner label={t('sell:outcome.change')} amount={change} tone="refund" icon="hand-coin-outline" />}
      <ReceiptPane subjectId={id} />
    </Page>
  );
}
