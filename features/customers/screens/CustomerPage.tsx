import type { ManagedCustomer } from '@pumpside/domain/api/customers';
import { groupedCode } from '@pumpside/domain/loyalty/cards';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGrades } from '@/features/catalogue/hooks/useGrades';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { KeyValue } from '@/shared/components/KeyValue';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Row } from '@/shared/components/Stack';
import { useCardPrint } from '../hooks/useCardPrint';
import { AccountCard } from './AccountCard';
import { AccountDialog } from './AccountDialog';
import { CustomerDialog } from './CustomerDialog';
import { PointsCard } from './PointsCard';

export function CustomerPage({ customer }: { customer: ManagedCustomer }): ReactNode {
  const { t } = useTranslation(['customers', 'loyalty']);
  const [open, setOpen] = useState<'edit' | 'account' | null>(null);
  const close = (): void => setOpen(null);
  const print = useCardPrint(customer);
  const tools = (
    <Row gap="none">
      <IconButton icon="printer-outline" label={t('printCard')} onPress={print.run} />
      <IconButton icon="pencil-outline" label={t('edit')} onPress={() => setOpen('edit')} />
    </Row>
  );
  return (
    <Page>
      <Card title={customer.name} action={tools} gap="sm">
        <Notice icon="cancel" title={t('loyalty:blocked')} message={customer.blocked && t('blockedHint')} />
        <KeyValue label={t('card')} value={groupedCode(customer.cardCode)} testID="card-code" />
        <KeyValue label={t('field.tier')} value={t(`loyalty:tier.${customer.tier}`)} />
        {customer.phone !== null && <KeyValue label={t('field.phone')} value={customer.phone} />}
        {customer.email !== null && <KeyValue label={t('field.email')} value={customer.email} />}
        <Notice message={print.error} />
      </Card>
      <PointsCard customer={customer} />
      <Loaded query={useGrades()}>
        {({ items: grades }) => (
          <>
            {customer.accountIds.map(id => (
              <AccountCard key={id} id={id} customer={customer} grades={grades} />
            ))}
            <Button variant="outline" icon="plus" label={t('account.open')} onPress={() => setOpen('account')} />
            {open === 'account' && <AccountDialog customerId={customer.id} account={null} grades={grades} onClose={close} />}
          </>
        )}
      </Loaded>
      {open === 'edit' && <CustomerDialog customer={customer} onSaved={close} onClose={close} />}
    </Page>
  );
}
