import { getCustomer, listCustomers } from '@pumpside/domain/api/customers';
import { groupedCode } from '@pumpside/domain/loyalty/cards';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { useOpenRecord } from '@/features/management/hooks/useOpenRecord';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { Button } from '@/shared/components/Button';
import { Choices } from '@/shared/components/Choices';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { CustomerBadge } from '../components/CustomerBadge';
import { CustomerDialog } from './CustomerDialog';
import { CustomerPage } from './CustomerPage';

const GROUPS = ['all', 'withAccount', 'blocked'] as const;

export function CustomersSection(): ReactNode {
  const { t } = useTranslation('customers');
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('all');
  const [adding, setAdding] = useState(false);
  const list = usePagedList(listCustomers, { query: { only: group === 'all' ? undefined : group } });
  const { current, record, replace: open } = useOpenRecord(getCustomer);
  const showAdded = (id: string): void => {
    setAdding(false);
    open(id);
  };
  return (
    <>
      <RecordBrowser
        list={list}
        searchLabel={t('search')}
        header={
          <>
            <Choices
              layout="wrap"
              label={t('group.label')}
              options={GROUPS.map(value => ({ value, label: t(`group.${value}`) }))}
              value={group}
              onChange={setGroup}
            />
            <Button icon="plus" label={t('add')} onPress={() => setAdding(true)} />
          </>
        }
        empty={{ icon: 'account-group-outline', title: t(`empty.${group}`), message: group === 'all' ? t('emptyHelp') : undefined }}
        renderItem={customer => (
          <ListRow
            title={customer.name}
            subtitle={customer.email ?? customer.phone ?? groupedCode(customer.cardCode)}
            trailing={<CustomerBadge customer={customer} />}
            selected={customer.id === current}
            onPress={() => open(customer.id)}
          />
        )}
        prompt={t('choose')}
        openId={current}
        detail={record && <Loaded query={record}>{customer => customer && <CustomerPage customer={customer} />}</Loaded>}
        onClose={() => open(null)}
      />
      {adding && <CustomerDialog customer={null} onSaved={showAdded} onClose={() => setAdding(false)} />}
    </>
  );
}
