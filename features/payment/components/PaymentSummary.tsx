import { netPaid, outstanding } from '@pumpside/domain/sale/balance';
import { isPrepaid } from '@pumpside/domain/sale/paymentEvents';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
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
    <>
      <Notice
        tone="success"
        message={paid}
        action={parts.length > 0 && !isPrepaid(sale) ? { label: t('undo'), onPress: onUndo } : undefined}
      />
      <KeyValue variant="subtitle" label={t(paid ? 'leftToPay' : 'toPay')} value={format.money(outstanding(sale))} testID="left-to-pay" />
    </>
  );
}
