import { exportTakings, readPointsOutstanding, readTakings, type TakingsReport } from '@pumpside/domain/api/reports';
import { scaleHalfUp, sumCents } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '@/features/management/hooks/useExport';
import { usePeriod } from '@/features/management/hooks/usePeriod';
import { useServerData } from '@/features/management/hooks/useServer';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { useFormat } from '@/shared/hooks/useFormat';
import { useOpenTab } from '@/shared/navigation/routes';
import { FigureCards, type Figure } from '../components/FigureCards';
import { PeriodBar } from '../components/PeriodBar';
import { TakingsCharts } from '../components/TakingsCharts';

export function TakingsSection(): ReactNode {
  const { t } = useTranslation('reports', { keyPrefix: 'takings' });
  const format = useFormat();
  const openTab = useOpenTab();
  const choice = usePeriod('last7Days');
  const query = choice.period;
  const takings = useServerData(readTakings, { query });
  const { data: owed, refetch: refetchOwed } = useServerData(readPointsOutstanding, {});
  const refetch = (): unknown => Promise.all([takings.refetch(), refetchOwed()]);

  const figuresOf = ({ totals, by }: TakingsReport): Figure[] => [
    { label: t('takings'), value: format.money(totals.takings), note: t('tax', totals) },
    { label: t('volume'), value: format.litres(totals.volume), note: t('worth', { amount: sumCents(by.grade.map(row => row.takings)) }) },
    {
      label: t('sales'),
      value: format.count(totals.sales),
      note: totals.sales > 0 && totals.takings > 0 ? t('average', { amount: scaleHalfUp(totals.takings, 1, totals.sales) }) : undefined,
    },
    { label: t('points'), value: owed ? format.count(owed.points) : '–', note: owed && t('pointsWorth', owed) },
  ];
  const review = { label: t('review'), onPress: () => openTab('Settings', { section: 'attention' }) };

  return (
    <Page width="page">
      <PeriodBar choice={choice} exporting={useExport(exportTakings, { query })} />
      <Loaded query={{ data: takings.data, error: takings.error, refetch }}>
        {report => (
          <>
            <Notice tone="warning" message={report.disputes > 0 && t('disputes', { count: report.disputes })} action={review} />
            <FigureCards figures={figuresOf(report)} />
            {report.by.day.length > 0 ? (
              <TakingsCharts report={report} period={query} />
            ) : (
              <EmptyState icon="chart-bar" title={t('empty')} message={t('emptyHelp')} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
