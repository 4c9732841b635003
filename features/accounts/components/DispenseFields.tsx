import { priceAt } from '@pumpside/domain/catalogue';
import type { Instant } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/shared/components/Stack';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { SelectField } from '@/shared/forms/SelectField';
import { useFormat } from '@/shared/hooks/useFormat';
import type { Dispense } from '../hooks/useDispense';

/** A larger fleet gets a list that can be searched. */
const MAX_PLATE_CHIPS = 6;

interface Props extends Pick<Dispense, 'control' | 'grades' | 'pumps'> {
  plates: readonly string[];
  now: Instant;
}

export function DispenseFields({ control, grades, pumps, plates, now }: Props): ReactNode {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const vehicle = {
    control,
    name: 'plate',
    label: t('dispense.vehicle'),
    options: plates.map(value => ({ value, label: value })),
  } as const;
  return (
    <>
      {plates.length > MAX_PLATE_CHIPS ? <SelectField {...vehicle} /> : plates.length > 0 && <ChoiceField {...vehicle} layout="wrap" />}
      <ChoiceField
        control={control}
        name="productId"
        label={t('dispense.product')}
        layout="wrap"
        options={grades.map(grade => ({
          value: grade.id,
          label: grade.shortName ?? grade.name,
          detail: format.unitPrice(priceAt(grade, now)),
        }))}
      />
      <ChoiceField
        control={control}
        name="pumpNo"
        label={t('dispense.pump')}
        layout="wrap"
        options={pumps.map(({ pumpNo, obstacle }) => ({
          value: pumpNo,
          label: String(pumpNo),
          disabledReason: obstacle && t(`obstacle.${obstacle}`),
        }))}
      />
      <Row gap="md" align="flex-start">
        <DecimalField grow control={control} name="requested" label={t('dispense.limit')} hint={t('dispense.optional')} />
        <DecimalField
          grow
          control={control}
          name="odometer"
          label={t('dispense.odometer')}
          hint={t('dispense.optional')}
          inputMode="numeric"
        />
      </Row>
    </>
  );
}
