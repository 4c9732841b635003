import { netPaid } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValue } from '@/shared/components/KeyValue';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';

export function Totals({ sale }: { sale: Sale | null }): ReactNode {
  const { t } = useTranslation('cart');
  const format = useFormat();
  const { subtotal = 0, discountTotal = 0, pointsRedeemed = 0, pointsEarned = 0, total = 0 } = sale ?? {};
  const paid = sale ? netPaid(sale) : 0;
  return (
    <Column gap="none">
      <KeyValue label={t('totals.subtotal')} value={format.amount(subtotal)} testID="cart-subtotal" />
      <KeyValue
        label={t('totals.discount')}
        value={format.amount(-discountTotal)}
        tone={discountTotal > 0 ? 'success' : undefined}
        testID="cart-discount"
      />
      <KeyValue
        label={t('totals.points')}
        value={pointsRedeemed > 0 ? t('totals.pointsWorth', { points: pointsRedeemed, amount: -pointsRedeemed }) : format.count(0)}
        testID="cart-points"
      />
      <KeyValue variant="headline" label={t('totals.total')} value={format.money(total)} testID="cart-total" />
      {paid > 0 && <KeyValue label={t('totals.paid')} value={format.amount(paid)} />}
      <Text variant="small" muted>
        {sale?.customer ? t('totals.earns', { count: pointsEarned }) : ' '}
      </Text>
    </Column>
  );
}
