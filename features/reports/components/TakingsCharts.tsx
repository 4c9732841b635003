import type { TakingsReport, TakingsRow } from '@pumpside/domain/api/reports';
import type { Period } from '@pumpside/domain/period';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/shared/components/Card';
import { Choices } from '@/shared/components/Choices';
import { KeyValue } from '@/shared/components/KeyValue';
import { Row } from '@/shared/components/Stack';
import { useFormat } from '@/shared/hooks/useFormat';
import { formatSettings } from '@/shared/locales/format';
import { textOf } from '@/shared/locales/i18n';
import type { Bar } from '../bars';
import { overDay, overPeriod, type Slot } from '../timeSeries';
import { BarList } from './BarList';
import { TimeChartCard } from './TimeChartCard';

const MEASURES = ['takings', 'volume'] as const;
const DEDUCTIONS = ['discounts', 'pointsRedeemed', 'voided', 'returned', 'writtenOff'] as const;

const named = (row: TakingsRow): Slot => ({ ...row, label: row.name ?? row.key });

export function TakingsCharts({ report: { by, totals }, period }: { report: TakingsReport; period: Period }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { locale } = useStore(formatSettings);
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('takings');

  const barOf = ({ sales, takings, volume, ...names }: Slot): Bar => {
    const [money, litres] = [format.money(takings), format.litres(volume)];
    const [value, figure, other] = measure === 'takings' ? [takings, money, litres] : [volume, litres, money];
    return { ...names, value, figure, detail: `${other} · ${t('takings.salesCount', { count: sales })}` };
  };
  const { unit, slots } = overPeriod(by.day, period, locale);
  const lists = {
    grade: by.grade.map(named).map(barOf),
    method: by.method.map(({ key, takings }) => ({
      key,
      label: textOf(`reports:method.${key}`) ?? key,
      value: takings,
      figure: format.money(takings),
    })),
    cashier: by.cashier.map(row =>
      row.key ? barOf(named(row)) : { ...barOf({ ...row, label: t('deductions.returned') }), detail: undefined }
    ),
  };

  return (
    <>
      <Choices
        layout="wrap"
        label={t('takings.measure')}
        options={MEASURES.map(value => ({ value, label: t(`takings.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      {slots.length > 1 && <TimeChartCard title={t(`by.${unit}`)} bars={slots.map(barOf)} />}
      <TimeChartCard title={t('by.hour')} bars={overDay(by.hour, locale).map(barOf)} />
      <Row wrap gap="md" align="stretch">
        {(['grade', 'method', 'cashier'] as const).map(
          name =>
            lists[name].length > 0 && (
              <Card key={name} title={t(`by.${name}`)} style={styles.half}>
                <BarList label={t(`by.${name}`)} bars={lists[name]} />
              </Card>
            )
        )}
        <Card title={t('deductions.title')} gap="sm" style={styles.half}>
          {DEDUCTIONS.map(name => (
            <KeyValue key={name} label={t(`deductions.${name}`)} value={format.money(totals[name])} />
          ))}
          <KeyValue label={t('deductions.volumeWrittenOff')} value={format.litres(totals.volumeWrittenOff)} />
        </Card>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 340 } });
