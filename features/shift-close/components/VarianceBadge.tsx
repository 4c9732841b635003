import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';

export function VarianceBadge({ variance }: { variance: number }): ReactNode {
  const { t } = useTranslation('shift-close');
  if (variance === 0) return <Badge tone="success" icon="check" label={t('variance.none')} />;
  return variance < 0 ? (
    <Badge tone="danger" icon="arrow-down" label={t('variance.short', { amount: -variance })} />
  ) : (
    <Badge tone="warning" icon="arrow-up" label={t('variance.over', { amount: variance })} />
  );
}
