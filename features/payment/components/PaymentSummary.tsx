import { netPaid, outstanding } from '@pumpside/domain/sale/balance';
import { isPrepaid } from '@pumpside/domain/sale/paymentEvents';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { KeyValue } from '@/shared/components/KeyValue';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted } from '@/shared/locales/phrases';

export function PaymentSummary({ sale, onUndo }: { sale: Sale; onUndo(): unknown }): ReactNode {
  const { t } = useTranslation('payment');
  const format = useFormat();
  const parts = [...new Set(sale.payments.map(({ method }) => method))].flatMap(method => {
    const its = (transfer: { method: string }): boolean => transfer.method === method;
    const amount = netPaid({ payments: sale.payments.filter(its), refunds: sale.refunds.filter(its) });
    return amount > 0 ? t('paidBy', { method: t(`method.${method}`), amount }) : [];
  });
  const points = sale.pointsRedeemed > 0 ? [t('paidBy', { method: t('method.points'), amount: sale.pointsRedeemed })] : [];
  const paid = dotted(...points, ...parts);
  return (
    <Row>
      <Column gap="none" grow>
        <KeyValue variant="subtitle" label={t(paid ? 'leftToPay' : 'toPay')} value={format.money(outstanding(sale))} testID="left-to-pay" />
        {paid ? (
          <Text role="status" variant="small" tone="success">
            {paid}
          </Text>
        ) : null}
      </Column>
      {parts.length > 0 && !isPrepaid(sale) && <Button variant="outline" label={t('undo')} onPress={onUndo} />}
    </Row>
  );
}
