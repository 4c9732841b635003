import { cashVariance, type Shift } from '@pumpside/domain/counter/shift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceipts } from '@/features/receipts/hooks/useReceipts';
import { useShift } from '@/features/shifts/hooks/useShift';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { useAppNavigation } from '@/shared/navigation/routes';
import { VarianceBadge } from '../components/VarianceBadge';
import { useClosedShifts, useTakeXReport } from '../hooks/useShiftReports';

function OpenShiftCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation('shift-close');
  const navigation = useAppNavigation();
  const take = useTakeXReport();
  const last = useReceipts(shift.id).data?.at(-1);
  return (
    <Card title={t('reports.thisShift')}>
      <Text muted>{t('reports.xHelp')}</Text>
      <Notice message={take.error} />
      <Button icon="file-chart-outline" label={t('reports.takeX')} busy={take.busy} onPress={take.run} />
      {last && (
        <Button
          variant="outline"
          label={t('reports.lastX', { at: last.at })}
          onPress={() => navigation.navigate('ShiftReport', { shiftId: shift.id })}
        />
      )}
    </Card>
  );
}

function ClosedShiftRow({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation('shift-close');
  const navigation = useAppNavigation();
  const format = useFormat();
  const count = cashVariance(shift);
  return (
    <ListRow
      chevron
      testID="closed-shift"
      title={format.dateTime(shift.closedAt ?? shift.openedAt)}
      subtitle={shift.report && t('reports.summary', { count: shift.report.sales.count, takings: shift.report.takings })}
      trailing={count && <VarianceBadge variance={count.variance} />}
      onPress={() => navigation.navigate('ShiftReport', { shiftId: shift.id })}
    />
  );
}

export function ShiftReportsSection(): ReactNode {
  const { t } = useTranslation('shift-close');
  const open = useShift();
  const closed = useClosedShifts();
  return (
    <Page>
      {open && <OpenShiftCard shift={open} />}
      <Card flush title={t('reports.past')}>
        <Loaded query={closed}>
          {shifts =>
            shifts.length === 0 ? (
              <EmptyState icon="file-chart-outline" title={t('reports.none')} message={t('reports.noneHelp')} />
            ) : (
              shifts.map(shift => <ClosedShiftRow key={shift.id} shift={shift} />)
            )
          }
        </Loaded>
        {closed.hasNextPage && (
          <Button variant="text" label={t('reports.older')} busy={closed.isFetchingNextPage} onPress={closed.fetchNextPage} />
        )}
      </Card>
    </Page>
  );
}
