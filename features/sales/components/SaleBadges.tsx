import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import type { SaleSummary } from '../repositories/SaleHistoryRepository';

const SYNC_LOOKS = {
  synced: { tone: 'success', icon: 'cloud-check-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

export function SaleBadges({ state, writeOffKind, returnCount, refundLeft, syncState }: SaleSummary): ReactNode {
  const { t } = useTranslation(['sales', 'receipts']);
  return (
    <>
      {state === 'voided' && <Badge tone="danger" label={t('badge.voided')} />}
      {writeOffKind && <Badge label={t(`receipts:title.${writeOffKind}`)} />}
      {returnCount > 0 && <Badge tone="refund" label={t('badge.returned')} />}
      {refundLeft === 1 && <Badge tone="refund" label={t('badge.refundLeft')} />}
      <Badge {...SYNC_LOOKS[syncState]} label={t(`badge.${syncState}`)} />
    </>
  );
}

export function OnPumpBadge({ settlement }: Pick<Sale, 'settlement'>): ReactNode {
  const { t } = useTranslation('sales');
  if (settlement === 'due') return <Badge tone="due" label={t('badge.due')} />;
  return settlement === 'refundDue' ? (
    <Badge tone="refund" label={t('badge.refundDue')} />
  ) : (
    <Badge tone="info" label={t('badge.awaitingFuel')} />
  );
}
