import type { PricedReturn } from '@pumpside/domain/counter/returns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { KeyValue } from '@/shared/components/KeyValue';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';

export function RefundPlan({
  refunds,
  pointsRestored,
  pointsTakenBack,
}: Pick<PricedReturn, 'refunds' | 'pointsRestored' | 'pointsTakenBack'>): ReactNode {
  const { t } = useTranslation(['sales', 'receipts']);
  const format = useFormat();
  return (
    <Card title={t('plan.title')} gap="sm" testID="refund-plan">
      {refunds.length === 0 && <Text muted>{t('plan.noMoney')}</Text>}
      {refunds.map(({ method, amount }) => (
        <KeyValue key={method} variant="strong" tone="refund" label={t(`receipts:refund.${method}`)} value={format.money(amount)} />
      ))}
      {pointsRestored > 0 && <KeyValue label={t('receipts:points.restored')} value={format.count(pointsRestored)} />}
      {pointsTakenBack > 0 && <KeyValue label={t('receipts:points.takenBack')} value={format.count(pointsTakenBack)} />}
    </Card>
  );
}
