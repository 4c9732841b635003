import { getUnusedCodes, type CouponBatch } from '@pumpside/domain/api/coupons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerData } from '@/features/management/hooks/useServer';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useCouponPrint } from '../hooks/useCouponPrint';

/** About twenty pages, which a phone's print dialog still opens quickly. */
const CODES_AT_ONCE = 300;

export function BatchPrintDialog({ batch, onClose }: { batch: CouponBatch; onClose(): void }): ReactNode {
  const { t } = useTranslation('promotions');
  const unused = useServerData(getUnusedCodes, { params: { id: batch.id } });
  const print = useCouponPrint(batch);
  return (
    <Dialog title={t('coupon.print')} onClose={onClose}>
      <Text muted>{t('batch.printHelp')}</Text>
      <Notice message={print.error} />
      <Loaded query={unused}>
        {({ codes }) =>
          Array.from({ length: Math.ceil(codes.length / CODES_AT_ONCE) }, (_, index) => {
            const before = index * CODES_AT_ONCE;
            const part = codes.slice(before, before + CODES_AT_ONCE);
            const label = t('batch.printPart', { first: before + 1, last: before + part.length });
            return (
              <Button
                key={index}
                variant="outline"
                icon="printer-outline"
                label={label}
                busy={print.busy}
                onPress={() => print.run(part)}
              />
            );
          })
        }
      </Loaded>
    </Dialog>
  );
}
