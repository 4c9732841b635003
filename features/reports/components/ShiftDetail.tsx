import type { ShiftRow } from '@pumpside/domain/api/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Page } from '@/shared/components/Page';
import { useFormat } from '@/shared/hooks/useFormat';
import { Facts, type Fact } from './Facts';
import { ShiftBadge } from './ShiftBadge';

const DRAWER = ['openingFloat', 'expectedCash', 'countedCash', 'variance'] as const;

export function ShiftDetail({ shift }: { shift: ShiftRow }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const times: Fact[] = [
    [t('shifts.openedAt'), format.dateTime(shift.openedAt)],
    [t('shifts.openedBy'), shift.openedBy],
    [t('shifts.closedAt'), shift.closedAt && format.dateTime(shift.closedAt)],
    [t('shifts.closedBy'), shift.closedBy],
  ];
  const trade: Fact[] = [
    [t('takings.takings'), format.money(shift.takings)],
    [t('takings.volume'), format.litres(shift.volume)],
    [t('takings.sales'), format.count(shift.sales)],
  ];
  return (
    <Page>
      <Card title={shift.till} gap="sm">
        <Facts facts={times} />
      </Card>
      <Card title={t('shifts.trade')} gap="sm">
        <Facts facts={trade} />
      </Card>
      <Card title={t('shifts.drawer')} action={<ShiftBadge variance={shift.variance} />} gap="sm">
        <Facts facts={DRAWER.map(name => [t(`shifts.${name}`), shift[name] !== null && format.money(shift[name])])} />
      </Card>
    </Page>
  );
}
