import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';

/** A coupon that a change to the cart has put out of force stays listed with its reason, and counts again once that is mended. */
export function CouponRows({ sale, onRemove }: { sale: Sale; onRemove(code: string): void }): ReactNode {
  const { t } = useTranslation(['cart', 'selling']);
  const format = useFormat();
  return sale.coupons.map(({ code, minTotal }) => {
    const applied = sale.appliedCoupons.find(coupon => coupon.code === code);
    const rejected = sale.rejectedCoupons.find(coupon => coupon.code === code);
    const tone = applied ? 'success' : 'danger';
    return (
      <Row key={code}>
        <Icon name="ticket-percent-outline" size={20} tone={tone} />
        <Column gap="none" grow>
          <Text variant="small" tone={tone}>
            {t('coupon.named', { code })}
          </Text>
          {rejected && <Text variant="caption">{t(`selling:coupon.${rejected.reason}`, { amount: minTotal })}</Text>}
        </Column>
        {applied && (
          <Text variant="small" tone={tone}>
            {format.amount(-applied.discount)}
          </Text>
        )}
        <IconButton icon="close" label={t('coupon.remove', { code })} onPress={() => onRemove(code)} />
      </Row>
    );
  });
}
