import type { ManagedAccount } from '@pumpside/domain/api/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { KeyValue } from '@/shared/components/KeyValue';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { productsText, shortList } from '../accountForm';

export function AccountFigures({ account }: { account: ManagedAccount }): ReactNode {
  const { t } = useTranslation(['customers', 'loyalty']);
  const format = useFormat();
  const { balance, creditLimit, dailyVolumeLimit: limit, volumeUsed: used } = account;
  return (
    <>
      <Row wrap>
        <Text variant="figure" tone={balance < 0 ? 'due' : undefined} testID="account-balance">
          {format.money(balance)}
        </Text>
        {account.blocked && <Badge tone="danger" icon="cancel" label={t('loyalty:blocked')} />}
        {balance + creditLimit < 0 && <Badge tone="danger" label={t('account.overLimit')} />}
      </Row>
      <KeyValue label={t('account.field.creditLimit')} value={format.money(creditLimit)} />
      <KeyValue
        label={t('account.field.dailyVolumeLimit')}
        value={limit === null ? t('account.noLimit') : t('account.usedToday', { limit, used })}
      />
      <KeyValue
        label={t('account.field.allowedProducts')}
        value={account.anyProduct ? t('account.everything') : productsText(account.allowedProducts)}
      />
      <KeyValue label={t('account.field.vehiclePlates')} value={shortList(account.vehiclePlates) || t('account.anyVehicle')} />
    </>
  );
}
