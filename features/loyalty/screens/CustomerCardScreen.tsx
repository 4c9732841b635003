import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import type { Account } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardScanner } from '@/features/scanner/components/KeyboardScanner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Heading } from '@/shared/components/Heading';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useOnline } from '@/shared/hooks/useOnline';
import { useAppNavigation, useOpenTab, type ScreenProps } from '@/shared/navigation/routes';
import { ActivityLists } from '../components/ActivityLists';
import { CustomerSummary } from '../components/CustomerSummary';
import { IssuedCouponRow } from '../components/IssuedCouponRow';
import { TwoColumns } from '../components/TwoColumns';
import { useAttachCustomer, useAttachedCustomerId } from '../hooks/useAttachCustomer';
import { useActivity, useIssuedCoupons } from '../hooks/useCardDetails';
import { useCartCoupons } from '../hooks/useCartCoupons';
import { useCustomerCard } from '../hooks/useCustomerCard';
import { ReplaceCardButton } from './ReplaceCardButton';

export function CustomerCardScreen({ route }: ScreenProps<'CustomerCard'>): ReactNode {
  const { t } = useTranslation('loyalty');
  const query = useCustomerCard(route.params.customerId);
  return (
    <Screen title={t('card.title')}>
      <Loaded query={query}>
        {card => (card ? <CardPage card={card} /> : <EmptyState icon="account-off-outline" title={t('notFound')} />)}
      </Loaded>
      <KeyboardScanner />
    </Screen>
  );
}

function CardPage({ card }: { card: CustomerCard }): ReactNode {
  const { t } = useTranslation('loyalty');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const attach = useAttachCustomer();
  const { customer } = card;
  const attached = useAttachedCustomerId() === customer.id;

  const accountActions = ({ id: accountId }: Account): ReactNode => (
    <Row>
      <Button
        grow
        variant="outline"
        icon="cash-plus"
        label={t('card.topUp')}
        onPress={() => navigation.navigate('TopUp', { customerId: customer.id, accountId })}
      />
      <Button
        grow
        variant="outline"
        icon="gas-station-outline"
        label={t('card.dispense')}
        onPress={() => attach.run(customer, () => navigation.navigate('AccountDispense', { accountId }))}
      />
    </Row>
  );
  const footer = !attached && !customer.blocked && (
    <Button grow large label={t('attach')} busy={attach.busy} onPress={() => attach.run(customer, () => openTab('Sell'))} />
  );

  return (
    <Page width="page" footer={footer}>
      <Notice message={attach.error ?? (customer.blocked && t('identify.blockedHelp'))} />
      <TwoColumns
        first={
          <>
            <CustomerSummary card={card} accountActions={accountActions} />
            <Coupons customerId={customer.id} />
            <ReplaceCardButton customer={customer} />
          </>
        }
        second={<RecentActivity card={card} />}
      />
    </Page>
  );
}

function Coupons({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('loyalty');
  const query = useIssuedCoupons(customerId);
  const { codes, add } = useCartCoupons();
  return (
    <Column gap="sm">
      <Heading>{t('card.coupons')}</Heading>
      <Notice message={add.error} />
      <Loaded query={query}>
        {coupons =>
          coupons.length === 0 ? (
            <Text variant="small" muted>
              {t('card.noCoupons')}
            </Text>
          ) : (
            <Card flush>
              {coupons.map(issued => {
                const { code } = issued.coupon;
                return <IssuedCouponRow key={code} {...issued} inCart={codes.includes(code)} onAdd={() => add.run(code)} />;
              })}
            </Card>
          )
        }
      </Loaded>
    </Column>
  );
}

function RecentActivity({ card }: { card: CustomerCard }): ReactNode {
  const { t } = useTranslation('loyalty');
  const online = useOnline();
  const query = useActivity(card, online);
  return (
    <Column gap="sm">
      <Heading>{t('activity.title')}</Heading>
      {online ? (
        <Loaded query={query}>{activity => <ActivityLists activity={activity} accounts={card.accounts} />}</Loaded>
      ) : (
        <Notice tone="warning" icon="cloud-off-outline" message={t('activity.offline')} />
      )}
    </Column>
  );
}
