import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCart } from '@/features/cart/hooks/useCart';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Stack';
import { TotalBar } from '../components/TotalBar';
import type { SellFlow } from '../hooks/useSellFlow';

export const PHONE_COUNTER_HEIGHT = 129;

/** What a phone shows of the sale under its pumps. */
export const PhoneCounter = memo(function PhoneCounter({ flow }: { flow: SellFlow }): ReactNode {
  const { t } = useTranslation(['cart', 'loyalty']);
  const sale = useCart(view => view.sale);
  const customer = sale?.customer;
  return (
    <>
      <Row padding="sm">
        <Button grow variant="outline" icon="plus" label={t('addGoods')} onPress={flow.addGoods} />
        <Button
          grow
          variant="outline"
          icon={customer ? 'account-outline' : 'account-plus-outline'}
          label={customer ? `${customer.initials} · ${t(`loyalty:tier.${customer.tier}`)}` : t('customer.add')}
          onPress={flow.openCustomer}
        />
      </Row>
      <TotalBar sale={sale} onOpen={() => flow.show({ kind: 'cart' })} onPay={flow.pay} />
    </>
  );
});
