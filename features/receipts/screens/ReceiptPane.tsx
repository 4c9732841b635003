import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Column, Row } from '@/shared/components/Stack';
import { ReceiptPaper } from '../components/ReceiptPaper';
import { useLatestReceipt } from '../hooks/useReceipts';
import { HandOutButtons } from './HandOutButtons';
import { PrintFailureNotice } from './PrintFailureNotice';

interface Props {
  /** The sale, top-up or cash movement whose latest receipt is meant. */
  subjectId: string;
}

/** The paper alone. It does not scroll. */
export function LatestReceipt({ subjectId }: Props): ReactNode {
  const { t } = useTranslation('receipts');
  return (
    <Loaded query={useLatestReceipt(subjectId)}>
      {stored => (stored ? <ReceiptPaper receipt={stored.receipt} /> : <EmptyState icon="receipt-text-outline" title={t('none')} />)}
    </Loaded>
  );
}

export function ReceiptButtons({ subjectId }: Props): ReactNode {
  return <HandOutButtons stored={useLatestReceipt(subjectId).data} />;
}

export function ReceiptPane({ subjectId }: Props): ReactNode {
  return (
    <Column gap="sm">
      <PrintFailureNotice />
      <Row>
        <ReceiptButtons subjectId={subjectId} />
      </Row>
      <LatestReceipt subjectId={subjectId} />
    </Column>
  );
}
