import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import type { Account } from '@pumpside/domain/catalogue';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerAvatar } from '@/features/loyalty/components/CustomerAvatar';
import { TwoColumns } from '@/features/loyalty/components/TwoColumns';
import { useAttachedCustomerId } from '@/features/loyalty/hooks/useAttachCustomer';
import { useCustomerCard } from '@/features/loyalty/hooks/useCustomerCard';
import { KeyboardScanner } from '@/features/scanner/components/KeyboardScanner';
import { Choices } from '@/shared/components/Choices';
import { EmptyState } from '@/shared/components/EmptyState';
import { EnterButton } from '@/shared/components/EnterButton';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Column, Row } from '@/shared/components/Stack';
import { showToast } from '@/shared/hooks/toast';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { useOpenTab, type Routes, type ScreenProps } from '@/shared/navigation/routes';
import { DispenseFields } from '../components/DispenseFields';
import { PresetCard } from '../components/PresetCard';
import { useDispense } from '../hooks/useDispense';

type From = NonNullable<Routes['AccountDispense']>;

export function AccountDispenseScreen({ route, navigation }: ScreenProps<'AccountDispense'>): ReactNode {
  const { t } = useTranslation('accounts');
  // Authorizing takes the customer out of the cart while this screen is still closing.
  const [customerId] = useState(useAttachedCustomerId());
  const query = useCustomerCard(customerId);
  const noAccount = (
    <EmptyState
      icon="truck-outline"
      title={t('dispense.noAccount')}
      message={t('dispense.noAccountHelp')}
      action={{ label: t('dispense.findCustomer'), onPress: () => navigation.replace('CustomerIdentify') }}
    />
  );
  return (
    <Screen title={t('dispense.title')}>
      {customerId === null ? (
        noAccount
      ) : (
        <Loaded query={query}>
          {card => (card ? <AccountChoice card={card} from={route.params ?? {}} fallback={noAccount} /> : noAccount)}
        </Loaded>
      )}
      <KeyboardScanner />
    </Screen>
  );
}

function AccountChoice({
  card: { customer, accounts },
  from,
  fallback,
}: {
  card: CustomerCard;
  from: From;
  fallback: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['accounts', 'loyalty']);
  const format = useFormat();
  const [chosenId, setChosenId] = useState(from.accountId);
  const usable = accounts.filter(({ blocked }) => !blocked);
  const account = usable.find(({ id }) => id === chosenId) ?? usable[0];
  if (!account) return fallback;

  const options = accounts.map(({ id, type, balance, blocked }) => ({
    value: id,
    label: t(`loyalty:accountType.${type}`),
    detail: format.money(balance),
    disabledReason: blocked && t('loyalty:blocked'),
  }));
  return (
    <DispensePage key={account.id} account={account} from={from}>
      <Row gap="md">
        <CustomerAvatar initials={customer.initials} tier={customer.tier} />
        <Column grow>
          <Choices
            layout={options.length > 2 ? 'scroll' : 'segments'}
            label={t('dispense.account')}
            options={options}
            value={account.id}
            onChange={setChosenId}
          />
        </Column>
      </Row>
    </DispensePage>
  );
}

function DispensePage({ account, from, children }: { account: Account; from: From; children: ReactNode }): ReactNode {
  const { t } = useTranslation('accounts');
  const openTab = useOpenTab();
  const now = useNow();
  const { allowance, quote, missing, authorize, busy, error, ...fields } = useDispense(account, from, ({ fueling, accountUse }) => {
    showToast(t('dispense.authorized', { pump: fueling?.pumpNo, volume: accountUse?.volume }));
    openTab('Sell');
  });
  const footer = (
    <Column grow gap="sm">
      <Notice message={error} />
      <EnterButton
        large
        variant="pay"
        label={quote?.volume ? t('dispense.authorizeFor', { volume: quote.volume }) : t('dispense.authorize')}
        busy={busy}
        disabledReason={missing && t(`missing.${missing}`)}
        onPress={authorize}
      />
    </Column>
  );

  return (
    <Page width="page" footer={footer}>
      <TwoColumns
        first={
          <>
            {children}
            <PresetCard allowance={allowance} quote={quote} />
          </>
        }
        second={
          fields.grades.length === 0 ? (
            <Notice tone="warning" message={t('dispense.noGrade')} />
          ) : (
            <DispenseFields {...fields} plates={account.vehiclePlates} now={now} />
          )
        }
      />
    </Page>
  );
}
