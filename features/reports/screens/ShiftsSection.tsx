import { exportShifts, listShifts, type ShiftRow } from '@pumpside/domain/api/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { useExport } from '@/features/management/hooks/useExport';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { usePeriod } from '@/features/management/hooks/usePeriod';
import { ListRow } from '@/shared/components/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { PeriodBar } from '../components/PeriodBar';
import { ShiftDetail } from '../components/ShiftDetail';
import { ShiftBadge } from '../components/ShiftBadge';

export function ShiftsSection(): ReactNode {
  const { t } = useTranslation('reports', { keyPrefix: 'shifts' });
  const format = useFormat();
  const choice = usePeriod('last7Days');
  const query = choice.period;
  const [opened, open] = useState<ShiftRow | null>(null);
  return (
    <RecordBrowser
      list={usePagedList(listShifts, { query })}
      searchLabel={t('search')}
      header={<PeriodBar choice={choice} offered={['last7Days', 'last30Days']} exporting={useExport(exportShifts, { query })} />}
      empty={{ icon: 'clock-outline', title: t('empty'), message: t('emptyHelp') }}
      renderItem={shift => (
        <ListRow
          title={format.dateTime(shift.openedAt)}
          subtitle={`${format.money(shift.takings)} · ${shift.till}\n${shift.openedBy}`}
          trailing={<ShiftBadge variance={shift.variance} />}
          selected={shift.id === opened?.id}
          onPress={() => open(shift)}
        />
      )}
      openId={opened?.id}
      detail={opened && <ShiftDetail shift={opened} />}
      prompt={t('prompt')}
      onClose={() => open(null)}
    />
  );
}
