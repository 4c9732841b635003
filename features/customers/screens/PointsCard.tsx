import { adjustPoints, listPoints, pointsCountSchema, type ManagedCustomer } from '@pumpside/domain/api/customers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '@/features/management/components/Actions';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { useServer } from '@/features/management/hooks/useServer';
import { CouponDialog } from '@/features/promotions/screens/CouponDialog';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { typedDecimal } from '@/shared/forms/typed';
import { LedgerSheet } from '../components/LedgerSheet';
import { AdjustmentDialog } from './AdjustmentDialog';

export function PointsCard({ customer: { id, pointsBalance } }: { customer: ManagedCustomer }): ReactNode {
  const { t } = useTranslation('customers');
  const call = useServer();
  const [open, setOpen] = useState<'adjust' | 'history' | 'coupon' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <Card gap="sm">
      <Text variant="headline">{t('points.balance', { count: pointsBalance })}</Text>
      <Actions
        buttons={[
          { label: t('adjust.points.title'), onPress: () => setOpen('adjust') },
          { label: t('points.history'), onPress: () => setOpen('history') },
          { label: t('points.coupon'), onPress: () => setOpen('coupon') },
        ]}
      />
      {open === 'adjust' && (
        <AdjustmentDialog
          of="points"
          amountSchema={typedDecimal(0, pointsCountSchema)}
          onSave={({ amount, ...rest }) => call(adjustPoints, { params: { id }, body: { ...rest, points: amount } })}
          onClose={close}
        />
      )}
      {open === 'history' && <History id={id} onClose={close} />}
      {open === 'coupon' && <CouponDialog subject="single" customerId={id} onSaved={close} onClose={close} />}
    </Card>
  );
}

function History({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('customers');
  const list = usePagedList(listPoints, { params: { id }, query: {} });
  return <LedgerSheet title={t('points.history')} list={list} onClose={onClose} />;
}
