import { cancelPrice } from '@pumpside/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '@/features/management/components/Actions';
import { useServer } from '@/features/management/hooks/useServer';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useAction } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import type { PricedProduct } from '../hooks/usePriceChange';
import { priceText } from '../priceText';
import { PriceDialog } from './PriceDialog';
import { PriceHistory } from './PriceHistory';

export function PriceCard({ product, action }: { product: PricedProduct; action?: ReactNode }): ReactNode {
  const { t } = useTranslation(['catalogue', 'common']);
  const format = useFormat();
  const call = useServer();
  const [open, setOpen] = useState<'change' | 'history' | null>(null);
  const [cancelling, setCancelling] = useState<string | null>(null);
  const cancel = useAction(async (from: string) => {
    await call(cancelPrice, { params: { id: product.id, from } }).finally(() => setCancelling(null));
  });

  return (
    <Card role="group" aria-label={product.name} title={product.name} action={action} gap="sm">
      <Row align="baseline" wrap>
        <Text variant="display" muted={!product.active}>
          {priceText(format, product, product.price)}
        </Text>
        <Text muted grow>
          {t(`per.${product.unit}`)}
        </Text>
        {!product.active && <Badge label={t('range.notOnSale')} />}
      </Row>
      {product.priceChanges.map(({ from, price }) => (
        <Notice
          key={from}
          tone="info"
          icon="clock-outline"
          message={t('scheduled.line', { price: priceText(format, product, price), from })}
          action={{ label: t('common:cancel'), onPress: () => setCancelling(from) }}
        />
      ))}
      <Notice message={cancel.error} onDismiss={cancel.clearError} />
      <Actions
        buttons={[
          { label: t('change.open'), icon: 'tag-edit-outline', onPress: () => setOpen('change') },
          { label: t('history.open'), icon: 'history', onPress: () => setOpen('history') },
        ]}
      />
      {open === 'change' && <PriceDialog product={product} onClose={() => setOpen(null)} />}
      {open === 'history' && <PriceHistory product={product} onClose={() => setOpen(null)} />}
      {cancelling !== null && (
        <ConfirmDialog
          destructive
          title={t('scheduled.title')}
          message={t('scheduled.message')}
          confirmLabel={t('scheduled.confirm')}
          cancelLabel={t('scheduled.keep')}
          busy={cancel.busy}
          onConfirm={() => cancel.run(cancelling)}
          onCancel={() => setCancelling(null)}
        />
      )}
    </Card>
  );
}
