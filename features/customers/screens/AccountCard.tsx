import { correctBalance, getAccount, listAccountEntries, postedAmountSchema } from '@pumpside/domain/api/accounts';
import type { ManagedCustomer } from '@pumpside/domain/api/customers';
import type { ProductName } from '@pumpside/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '@/features/management/components/Actions';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { useServer, useServerData } from '@/features/management/hooks/useServer';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Loaded } from '@/shared/components/Loaded';
import { typedDecimal } from '@/shared/forms/typed';
import { AccountFigures } from '../components/AccountFigures';
import { LedgerSheet } from '../components/LedgerSheet';
import { AccountDialog } from './AccountDialog';
import { AdjustmentDialog } from './AdjustmentDialog';
import { PaymentDialog } from './PaymentDialog';
import { StatementSheet } from './StatementSheet';

export function AccountCard({ id, customer, grades }: { id: string; customer: ManagedCustomer; grades: ProductName[] }): ReactNode {
  const { t } = useTranslation(['customers', 'loyalty']);
  const call = useServer();
  const [open, setOpen] = useState<'edit' | 'payment' | 'statement' | 'entries' | 'correction' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <Loaded query={useServerData(getAccount, { params: { id } })}>
      {account => (
        <Card
          title={t(`loyalty:accountType.${account.type}`)}
          action={<IconButton icon="pencil-outline" label={t('account.edit')} onPress={() => setOpen('edit')} />}
          gap="sm"
        >
          <AccountFigures account={account} />
          <Actions
            buttons={[
              { label: t('payment.open'), onPress: () => setOpen('payment') },
              { label: t('statement.title'), onPress: () => setOpen('statement') },
              { label: t('account.entries'), onPress: () => setOpen('entries') },
              { label: t('adjust.balance.title'), onPress: () => setOpen('correction') },
            ]}
          />
          {open === 'edit' && <AccountDialog customerId={customer.id} account={account} grades={grades} onClose={close} />}
          {open === 'payment' && <PaymentDialog account={account} onClose={close} />}
          {open === 'statement' && <StatementSheet accountId={id} email={customer.email} onClose={close} />}
          {open === 'entries' && <Entries id={id} onClose={close} />}
          {open === 'correction' && (
            <AdjustmentDialog
              of="balance"
              amountSchema={typedDecimal(2, postedAmountSchema)}
              onSave={body => call(correctBalance, { params: { id }, body })}
              onClose={close}
            />
          )}
        </Card>
      )}
    </Loaded>
  );
}

function Entries({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('customers');
  const list = usePagedList(listAccountEntries, { params: { id }, query: {} });
  return <LedgerSheet title={t('account.entries')} list={list} onClose={onClose} />;
}
