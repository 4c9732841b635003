import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VarianceBadge } from '@/features/shift-close/components/VarianceBadge';
import { Badge } from '@/shared/components/Badge';

/** Counted cash less expected cash, or null while the shift is open. */
export function ShiftBadge({ variance }: { variance: number | null }): ReactNode {
  const { t } = useTranslation('reports', { keyPrefix: 'shifts' });
  return variance === null ? <Badge tone="info" label={t('open')} /> : <VarianceBadge variance={variance} />;
}
