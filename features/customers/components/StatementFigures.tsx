import type { Statement } from '@pumpside/domain/api/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { KeyValue } from '@/shared/components/KeyValue';
import { ListRow } from '@/shared/components/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';

export function StatementFigures({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('customers');
  const { amount, money } = useFormat();
  const { opening, purchases, payments, corrections, closing, vehicles } = statement;
  return (
    <>
      <Card gap="sm">
        <KeyValue variant="body" label={t('statement.opening')} value={amount(opening)} />
        <KeyValue variant="body" label={t('statement.purchases')} value={amount(-purchases)} />
        <KeyValue variant="body" label={t('statement.payments')} value={amount(payments)} />
        {corrections !== 0 && <KeyValue variant="body" label={t('statement.corrections')} value={amount(corrections)} />}
        <KeyValue variant="title" label={t('statement.closing')} value={money(closing)} testID="closing-balance" />
      </Card>
      <Card flush title={t('statement.byVehicle')}>
        {vehicles.length === 0 && <ListRow title={t('statement.noPurchases')} />}
        {vehicles.map(vehicle => (
          <ListRow
            key={vehicle.plate ?? ''}
            icon={vehicle.plate ? 'truck-outline' : 'basket-outline'}
            title={vehicle.plate ?? t('statement.noVehicle')}
            subtitle={t('statement.usage', { count: vehicle.sales, volume: vehicle.volume })}
            value={amount(vehicle.amount)}
          />
        ))}
      </Card>
    </>
  );
}
