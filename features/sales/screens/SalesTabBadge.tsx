import type { ReactNode } from 'react';
import { usePrintFailure } from '@/features/receipts/hooks/usePrinting';
import { TabBadge } from '@/shared/components/TabBadge';
import { useWaitingCardRefund } from '../hooks/useCorrection';

/** Counts the notices that wait on the tab. */
export function SalesTabBadge(): ReactNode {
  return <TabBadge tone="warning" count={[useWaitingCardRefund(), usePrintFailure()].filter(Boolean).length} />;
}
