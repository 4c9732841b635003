import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PayButton } from '@/features/cart/components/PayButton';
import { itemCount } from '@/features/cart/itemCount';
import { Icon } from '@/shared/components/Icon';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';

/** A phone's glimpse of the cart. */
export function TotalBar({ sale, onOpen, onPay }: { sale: Sale | null; onOpen(): void; onPay(): void }): ReactNode {
  const { t } = useTranslation('cart');
  const styles = useStyles();
  const title = sale?.fueling
    ? t('fill.title', { pump: sale.fueling.pumpNo })
    : sale?.lines.length
      ? t('items', { count: itemCount(sale) })
      : t('emptyShort');
  const detail = sale?.discountTotal ? t('discountOf', { amount: -sale.discountTotal }) : sale?.lines.at(-1)?.name;
  return (
    <Row style={styles.bar}>
      <Touchable testID="cart-summary" accessibilityHint={t('open')} onPress={onOpen} style={styles.summary}>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-up" size={18} />
        </Row>
        {detail ? (
          <Text variant="caption" muted numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Touchable>
      <PayButton grow sale={sale} onPress={onPay} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: space.sm },
  title: { flexShrink: 1 },
}));
