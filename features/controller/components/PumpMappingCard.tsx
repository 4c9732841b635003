import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { KeyValue } from '@/shared/components/KeyValue';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { space } from '@/shared/theme/tokens';
import type { MappingProps } from './FuelSelect';

export function PumpMappingCard({
  pumpNo,
  nozzles,
  fuels,
  onPress,
}: Omit<MappingProps, 'onEdit'> & { pumpNo: number; onPress(): void }): ReactNode {
  const { t } = useTranslation('controller');
  return (
    <Touchable onPress={onPress} style={styles.tall}>
      <Card gap="xs" style={styles.tall}>
        <Row style={styles.head}>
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

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  // Keeps room for a badge, so that nothing moves when a pump comes into use.
  head: { minHeight: space.lg },
});
