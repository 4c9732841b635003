import type { CustomerCard } from '@pumpside/domain/api/loyalty';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanOrType } from '@/features/scanner/components/ScanOrType';
import { Button } from '@/shared/components/Button';
import { EnterButton } from '@/shared/components/EnterButton';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { useOnline } from '@/shared/hooks/useOnline';
import { useOpenTab, type ScreenProps } from '@/shared/navigation/routes';
import { CustomerSummary } from '../components/CustomerSummary';
import { useAttachCustomer } from '../hooks/useAttachCustomer';
import { useIdentify } from '../hooks/useIdentify';

export function CustomerIdentifyScreen({ navigation }: ScreenProps<'CustomerIdentify'>): ReactNode {
  const { t } = useTranslation('loyalty');
  const online = useOnline();
  const { card, error, busy, find, reset } = useIdentify();
  const attach = useAttachCustomer();
  const openTab = useOpenTab();

  const actionsFor = ({ customer }: CustomerCard): ReactNode => (
    <>
      <Button
        grow
        large
        variant="outline"
        label={t('identify.openCard')}
        busy={busy}
        onPress={() => navigation.replace('CustomerCard', { customerId: customer.id })}
      />
      <EnterButton
        grow
        large
        label={t('attach')}
        busy={busy || attach.busy}
        disabledReason={customer.blocked && t('identify.blockedReason')}
        onPress={() => attach.run(customer, () => openTab('Sell'))}
      />
    </>
  );
  const enroll = (
    <Button
      grow
      large
      variant="outline"
      icon="account-plus-outline"
      label={t('enroll.title')}
      disabledReason={!online && t('needsServer')}
      onPress={() => navigation.replace('Enroll')}
    />
  );

  return (
    <Screen title={t('identify.title')}>
      <Page footer={card ? actionsFor(card) : enroll}>
        <ScanOrType
          label={t('identify.field')}
          submitLabel={t('identify.find')}
          busy={busy}
          cameraOff={Boolean(card)}
          onCode={code => {
            attach.clearError();
            return find(code);
          }}
        >
          <Notice message={attach.error ?? error} />
          {card === null && <Notice title={t('notFound')} message={t(online ? 'identify.notFoundHelp' : 'identify.notFoundOffline')} />}
          {card && (
            <>
              <Notice message={card.customer.blocked && t('identify.blockedHelp')} />
              <CustomerSummary card={card} />
              <Button variant="text" icon="barcode-scan" label={t('identify.another')} onPress={reset} />
            </>
          )}
        </ScanOrType>
      </Page>
    </Screen>
  );
}
