import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptChoices } from '@/features/receipts/components/ReceiptChoices';
import { HandOutPage } from '@/features/receipts/screens/ReceiptScreen';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';
import { CashCountCard } from '../components/CashCountCard';
import { ReportCards } from '../components/ReportCards';
import { useReportsOfShift, type ReportsOfShift } from '../hooks/useShiftReports';

export function ShiftReportScreen({ route }: ScreenProps<'ShiftReport'>): ReactNode {
  const { t } = useTranslation('shift-close');
  const query = useReportsOfShift(route.params.shiftId);
  const [chosenId, setChosenId] = useState<number>();
  const stored = query.data?.reports.find(({ id }) => id === chosenId) ?? query.data?.reports.at(-1);

  const page = ({ shift, reports }: ReportsOfShift): ReactNode =>
    stored ? (
      <HandOutPage stored={stored} width="page">
        <ReceiptChoices receipts={reports} chosenId={stored.id} onChoose={setChosenId} />
        {stored.kind === 'zReport' && shift && <CashCountCard shift={shift} />}
        <ReportCards report={stored.receipt} />
      </HandOutPage>
    ) : (
      <EmptyState icon="file-chart-outline" title={t('reports.gone')} />
    );

  return (
    <Screen title={stored?.receipt.title ?? t('reports.title')}>
      <Loaded query={query}>{page}</Loaded>
    </Screen>
  );
}
