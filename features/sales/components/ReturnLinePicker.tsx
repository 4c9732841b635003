import type { ReturnableLine } from '@pumpside/domain/counter/returns';
import { pieces, quantity, scaleHalfUp, type Quantity } from '@pumpside/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme/tokens';

interface Props extends ReturnableLine {
  picked: number;
  onPick(picked: Quantity): void;
}

export function ReturnLinePicker({ line, left, money, points, picked, onPick }: Props): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const { name } = line;
  const step = (by: 1 | -1): void => onPick(quantity(Math.max(0, Math.min(left, picked + pieces(by)))));
  return (
    <Row gap="xs">
      <Column grow gap="none">
        <Text>{name}</Text>
        <Text variant="small" muted>
          {t('return.left', { left, price: scaleHalfUp(money + points, pieces(1), line.quantity) })}
        </Text>
      </Column>
      <IconButton variant="key" icon="minus" label={t('return.fewer', { name })} disabled={picked === 0} onPress={() => step(-1)} />
      <Text role="status" variant="strong" align="center" style={styles.count}>
        {format.quantity(picked)}
      </Text>
      <IconButton variant="key" icon="plus" label={t('return.more', { name })} disabled={picked === left} onPress={() => step(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: space.xl } });
