import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { dotted } from '@/shared/locales/phrases';
import type { IssuedCoupon } from '../services/CardService';

interface Props extends IssuedCoupon {
  inCart: boolean;
  onAdd(): unknown;
}

export function IssuedCouponRow({ coupon, productName, inCart, onAdd }: Props): ReactNode {
  const { t } = useTranslation('loyalty');
  const { code, kind, value, productId, minTotal, validTo } = coupon;
  const offer =
    kind === 'productFree' || productId !== null
      ? t(`coupon.${kind}On`, { value, product: productName ?? t('coupon.someProduct') })
      : t(`coupon.${kind}`, { value });
  return (
    <ListRow
      icon="ticket-percent-outline"
      iconTone="success"
      title={offer}
      subtitle={dotted(minTotal > 0 && t('coupon.minimum', { amount: minTotal }), t('coupon.validTo', { at: validTo }))}
      trailing={
        inCart ? (
          <Badge tone="success" icon="check" label={t('coupon.inCart')} />
        ) : (
          <Button variant="outline" label={t('coupon.add')} aria-label={t('coupon.addNamed', { code })} onPress={onAdd} />
        )
      }
    />
  );
}
