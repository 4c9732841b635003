import { lineValue } from '@pumpside/domain/pricing/lines';
import type { DiscountRule } from '@pumpside/domain/promotions';
import { placeOf } from '@pumpside/domain/catalogue';
import type { SaleLine } from '@pumpside/domain/sale/sale';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { KeyValue } from '@/shared/components/KeyValue';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFormat } from '@/shared/hooks/useFormat';
import { size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import type { CartChange } from '../hooks/useCart';

/** The line comes as separate props: pricing makes new line objects, and only the line that changed should be drawn again. */
interface Props extends SaleLine {
  rule: DiscountRule | undefined;
  /** Fuel that has flowed stays on its sale. */
  pumped: boolean;
  onChange(event: CartChange): void;
  onTypeQuantity(lineId: string): void;
}

export const CartLine = memo(function CartLine({ rule, pumped, onChange, onTypeQuantity, ...line }: Props): ReactNode {
  const { t } = useTranslation(['cart', 'loyalty']);
  const format = useFormat();
  const styles = useStyles();
  const { id: lineId, name, nozzleId, quantity, unitPrice } = line;
  const removeLabel = t('line.remove', { name });
  const last = quantity <= 100;

  return (
    <View style={styles.line}>
      <KeyValue
        variant="strong"
        label={nozzleId ? t('line.fuel', { name, pump: placeOf(nozzleId).pumpNo }) : name}
        value={format.amount(lineValue(line))}
      />
      {line.kind === 'fuel' ? (
        <Row>
          <Text variant="small" muted grow>
            {t('line.litres', { quantity, unitPrice })}
          </Text>
          {!pumped && (
            <IconButton
              variant="key"
              icon="trash-can-outline"
              label={removeLabel}
              onPress={() => onChange({ type: 'lineRemoved', lineId })}
            />
          )}
        </Row>
      ) : (
        <Row gap="none">
          <Text variant="small" muted grow>
            {t(`line.price.${line.unit}`, { price: format.piecePrice(unitPrice) })}
          </Text>
          <IconButton
            variant="key"
            icon={last ? 'trash-can-outline' : 'minus'}
            label={last ? removeLabel : t('line.fewer', { name })}
            onPress={() => onChange({ type: 'quantityStepped', lineId, by: -1 })}
          />
          <Touchable aria-label={t('line.quantity', { name, quantity })} onPress={() => onTypeQuantity(lineId)} style={styles.quantity}>
            <Text variant="strong">{format.quantity(quantity)}</Text>
          </Touchable>
          <IconButton
            variant="key"
            icon="plus"
            label={t('line.more', { name })}
            onPress={() => onChange({ type: 'quantityStepped', lineId, by: 1 })}
          />
        </Row>
      )}
      {rule && line.ruleDiscount > 0 && (
        <KeyValue
          tone="success"
          label={t(`rule.${rule.kind}.${rule.tier ? 'tier' : 'anyone'}`, {
            tier: rule.tier && t(`loyalty:tier.${rule.tier}`),
            rate: rule.value,
            price: format.piecePrice(rule.value),
          })}
          value={format.amount(-line.ruleDiscount)}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  line: { gap: space.xs, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.divider },
  quantity: { minWidth: size.touch, minHeight: size.touch, paddingHorizontal: space.xs, alignItems: 'center', justifyContent: 'center' },
}));
