import { priceAt } from '@pumpside/domain/catalogue';
import { presetModeSchema } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/shared/components/Choices';
import { useArrowKeys } from '@/shared/hooks/useArrowKeys';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import type { FuelOrderForm } from '../hooks/useFuelOrder';
import type { PumpGrade } from '../hooks/usePumps';

export function FuelChoices({ grades, order }: { grades: PumpGrade[]; order: FuelOrderForm }): ReactNode {
  const { t } = useTranslation('forecourt');
  const format = useFormat();
  const now = useNow();
  const onSale = grades.flatMap(({ nozzleNo, product }) => (product.active ? nozzleNo : []));
  useArrowKeys('across', onSale, order.nozzleNo, nozzleNo => order.choose({ nozzleNo }));
  useArrowKeys('down', presetModeSchema.options, order.mode, mode => order.choose({ mode }));
  return (
    <>
      <Choices
        label={t('order.grade')}
        layout={grades.length > 4 ? 'wrap' : 'segments'}
        options={grades.map(({ nozzleNo, label, product }) => ({
          value: nozzleNo,
          label,
          detail: format.unitPrice(priceAt(product, now)),
          disabledReason: !product.active && t('order.notOnSale'),
        }))}
        value={order.nozzleNo}
        onChange={nozzleNo => order.choose({ nozzleNo })}
      />
      <Choices
        label={t('order.mode')}
        options={presetModeSchema.options.map(mode => ({ value: mode, label: t(`mode.${mode}`) }))}
        value={order.mode}
        onChange={mode => order.choose({ mode })}
      />
    </>
  );
}
