import type { ListedCustomer } from '@pumpside/domain/api/customers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';

const TONES = { basic: 'neutral', silver: 'info', gold: 'warning' } as const;

export function CustomerBadge({ customer: { tier, blocked } }: { customer: ListedCustomer }): ReactNode {
  const { t } = useTranslation('loyalty');
  return blocked ? <Badge tone="danger" icon="cancel" label={t('blocked')} /> : <Badge tone={TONES[tier]} label={t(`tier.${tier}`)} />;
}
