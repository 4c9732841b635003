import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import type { Bar } from '../bars';
import { BarList } from './BarList';
import { ColumnChart } from './ColumnChart';

/** The list is how a keyboard or a screen reader gets at every figure of the chart. */
export function TimeChartCard({ title, bars }: { title: string; bars: readonly Bar[] }): ReactNode {
  const { t } = useTranslation('reports');
  const [listed, setListed] = useState(false);
  const toggle = (
    <IconButton
      icon={listed ? 'chart-bar' : 'format-list-bulleted'}
      label={t(listed ? 'chart.asChart' : 'chart.asList', { title })}
      onPress={() => setListed(!listed)}
    />
  );
  return (
    <Card title={title} action={toggle} gap="sm">
      {listed ? <BarList label={title} bars={bars} /> : <ColumnChart label={title} bars={bars} />}
    </Card>
  );
}
