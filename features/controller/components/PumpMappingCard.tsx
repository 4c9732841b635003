import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { KeyValue } from '@/shared/components/KeyValue';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import type { MappingProps } from './FuelSelect';

export function PumpMappingCard({
  pumpNo,
  nozzles,
  fuels,
  onPress,
}: Omit<MappingProps, 'onEdit'> & { pumpNo: number; onPress(): void }): ReactNode {
  const { t } = useTranslation('controller');
  return (
    <Touchable onPress={onPress}>
      <Card gap="xs">
        <Row>
          <Text variant="strong" grow>
            {t('pump', { pumpNo })}
          </Text>
          {nozzles.some(({ locked }) => locked) && <Badge tone="info" label={t('nozzles.inUse')} />}
          {nozzles.some(({ changed }) => changed) && <Badge tone="warning" label={t('nozzles.unsaved')} />}
          <Icon name="pencil-outline" size={20} />
        </Row>
        {nozzles.map(({ id, nozzleNo, productId, changed }) => (
          <KeyValue
            key={id}
            label={t('nozzle', { nozzleNo })}
            value={fuels.find(fuel => fuel.id === productId)?.name ?? t('nozzles.offSale')}
            tone={changed ? 'warning' : undefined}
          />
        ))}
      </Card>
    </Touchable>
  );
}
