import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';

/** Counted cash less expected cash, or null while the shift is open. */
export function VarianceBadge({ variance }: { variance: number | null }): ReactNode {
  const { t } = useTranslation('reports', { keyPrefix: 'shifts' });
  if (variance === null) return <Badge tone="info" label={t('open')} />;
  if (variance === 0) return <Badge tone="success" label={t('balanced')} />;
  return <Badge tone={variance < 0 ? 'danger' : 'warning'} label={t(variance < 0 ? 'short' : 'over', { amount: Math.abs(variance) })} />;
}
