import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useAction } from '@/shared/hooks/useAction';
import { usePumpCommands } from '../hooks/usePumpCommands';
import { useFreeNozzles, usePumpNos } from '../hooks/usePumps';

/** Every pump keeps its button, so that none moves under a finger when another pump becomes free. */
export function MoveDialog({ sale, onMoved, onCancel }: { sale: Sale; onMoved(): void; onCancel(): void }): ReactNode {
  const { t } = useTranslation('forecourt');
  const commands = usePumpCommands();
  const line = fuelLineOf(sale);
  const free = useFreeNozzles(line?.productId);
  const move = useAction((nozzleId: string) => commands.move(sale.id, nozzleId).then(onMoved));
  return (
    <Dialog title={t('move.title')} onClose={onCancel}>
      <Text>{t('move.help', { name: line?.name })}</Text>
      <Row wrap>
        {usePumpNos().map(pump => {
          const nozzle = free.find(({ pumpNo }) => pumpNo === pump);
          return (
            <Button
              key={pump}
              variant="outline"
              label={t('pump', { pump })}
              disabledReason={!nozzle && t('move.unavailable')}
              onPress={() => nozzle && move.run(nozzle.id)}
              style={styles.pump}
            />
          );
        })}
      </Row>
      <Notice message={move.error} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ pump: { width: '31%', minHeight: 56, paddingHorizontal: 0 } });
