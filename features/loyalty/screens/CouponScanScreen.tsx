import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanOrType } from '@/features/scanner/components/ScanOrType';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/hooks/toast';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useCartCoupons } from '../hooks/useCartCoupons';

export function CouponScanScreen({ navigation }: ScreenProps<'CouponScan'>): ReactNode {
  const { t } = useTranslation('loyalty');
  const { codes, add, remove } = useCartCoupons(code => {
    showToast(t('coupon.added', { code }));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen title={t('coupon.title')}>
      <Page>
        <ScanOrType label={t('coupon.field')} submitLabel={t('coupon.add')} busy={add.busy} onCode={add.run}>
          <Notice message={add.error ?? remove.error} />
        </ScanOrType>
        {codes.length > 0 && (
          <Card flush title={t('coupon.inCart')}>
            {codes.map(code => (
              <ListRow
                key={code}
                icon="ticket-percent-outline"
                title={code}
                trailing={<IconButton icon="close" label={t('coupon.removeNamed', { code })} onPress={() => remove.run(code)} />}
              />
            ))}
          </Card>
        )}
      </Page>
    </Screen>
  );
}
