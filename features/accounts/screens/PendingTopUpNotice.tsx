import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components/Notice';
import { useAppNavigation } from '@/shared/navigation/routes';
import { usePendingTopUp } from '../hooks/useTopUp';

export function PendingTopUpNotice(): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const pending = usePendingTopUp();
  if (!pending) return null;
  const { customerId, accountId, amount } = pending;
  return (
    <Notice
      tone="warning"
      icon="credit-card-clock-outline"
      message={t('topUp.pending', { amount })}
      action={{ label: t('topUp.answer'), onPress: () => navigation.navigate('TopUp', { customerId, accountId }) }}
    />
  );
}
