import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { useCarryOn } from '../hooks/useShiftOpening';

export function CarryOnOffer(): ReactNode {
  const { t } = useTranslation('shifts');
  const carryOn = useCarryOn();
  if (!carryOn) return null;
  return (
    <Card>
      <Notice tone="warning" icon="cloud-off-outline" message={t('carryOn.why')} />
      <Button icon="dialpad" label={t('carryOn.submit')} busy={carryOn.busy} onPress={carryOn.run} />
    </Card>
  );
}
