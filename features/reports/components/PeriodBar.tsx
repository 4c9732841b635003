import type { PeriodName } from '@pumpside/domain/period';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '@/features/management/components/PeriodPicker';
import type { PeriodChoice } from '@/features/management/hooks/usePeriod';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { Action } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayout } from '@/shared/hooks/useLayout';

interface Props {
  choice: PeriodChoice;
  offered?: readonly PeriodName[];
  exporting: Action;
}

/** Chooses a report's period, spells it out where there is room, and exports it. */
export function PeriodBar({ exporting, ...picker }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { short } = useLayout();
  const { from, to } = picker.choice.period;
  return (
    <>
      {!short && <PeriodPicker {...picker} />}
      <Row>
        <Column grow>
          {short ? (
            <PeriodPicker {...picker} />
          ) : (
            <Text variant="label">{from === to ? format.day(from) : `${format.day(from)} – ${format.day(to)}`}</Text>
          )}
        </Column>
        <Button variant="text" icon="download" label={t('csv')} aria-label={t('export')} busy={exporting.busy} onPress={exporting.run} />
      </Row>
      <Notice message={exporting.error} />
    </>
  );
}
