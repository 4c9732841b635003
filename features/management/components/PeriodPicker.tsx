import { PERIODS, type PeriodName } from '@pumpside/domain/period';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/shared/components/Choices';
import { Labelled } from '@/shared/components/Labelled';
import { Notice } from '@/shared/components/Notice';
import { Column, Row } from '@/shared/components/Stack';
import { useLayout } from '@/shared/hooks/useLayout';
import { size } from '@/shared/theme/tokens';
import type { PeriodChoice } from '../hooks/usePeriod';
import { DateInput } from './DateInput';

const ALL = Object.keys(PERIODS) as PeriodName[];

export function PeriodPicker({ choice, offered = ALL }: { choice: PeriodChoice; offered?: readonly PeriodName[] }): ReactNode {
  const { t } = useTranslation('management');
  const { name, choose, typed, type } = choice;
  // Three rows of chips would push the figures off a phone's screen.
  const oneRow = useLayout().width < size.form;
  const options = [...offered, 'custom' as const].map(value => ({ value, label: t(`period.${value}`) }));
  return (
    <Column gap="sm">
      <Choices layout={oneRow ? 'scroll' : 'wrap'} label={t('period.label')} options={options} value={name} onChange={choose} />
      {name === 'custom' && (
        <Row style={{ maxWidth: size.dialog }}>
          {(['from', 'to'] as const).map(end => (
            <Labelled key={end} grow label={t(`period.${end}`)}>
              <DateInput mode="date" label={t(`period.${end}`)} value={typed[end]} onChange={day => type({ ...typed, [end]: day })} />
            </Labelled>
          ))}
        </Row>
      )}
      <Notice tone="warning" message={typed.to !== '' && typed.to < typed.from && t('invalid.periodOrder')} />
    </Column>
  );
}
