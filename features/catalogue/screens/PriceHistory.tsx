import { listPrices, type ManagedProduct } from '@pumpside/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/features/management/components/PagedList';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted } from '@/shared/locales/phrases';
import { priceText } from '../priceText';

export function PriceHistory({ product, onClose }: { product: ManagedProduct; onClose(): void }): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const list = usePagedList(listPrices, { params: { id: product.id }, query: {} });
  return (
    <Sheet title={t('history.title', { name: product.name })} scroll={false} onClose={onClose}>
      <PagedList
        list={list}
        searchLabel={t('history.search')}
        empty={{ icon: 'history', title: t('history.empty') }}
        renderItem={({ price, from, setBy, state }) => (
          <ListRow
            title={priceText(format, product, price)}
            subtitle={dotted(format.dateTime(from), setBy)}
            trailing={state !== 'begun' && <Badge label={t(`history.${state}`)} tone={state === 'scheduled' ? 'info' : 'neutral'} />}
          />
        )}
      />
    </Sheet>
  );
}
