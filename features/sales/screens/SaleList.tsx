import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Page } from '@/shared/components/Page';
import { SearchField } from '@/shared/components/SearchField';
import { Column } from '@/shared/components/Stack';
import { SaleRow } from '../components/SaleRow';
import { useSaleList, type ListedSales } from '../hooks/useSaleHistory';

export function SaleList({ openId, onOpen }: { openId: string | undefined; onOpen(saleId: string): void }): ReactNode {
  const { t } = useTranslation('sales');
  const [search, setSearch] = useState('');
  const { query, showMore } = useSaleList(search.trim());
  const emptiness = search.trim() === '' ? 'empty' : 'noMatch';

  const rows = ({ onPumps, settled }: ListedSales): ReactNode =>
    onPumps.length + settled.length === 0 ? (
      <Page>
        <EmptyState icon="receipt-text-outline" title={t(`${emptiness}.title`)} message={t(`${emptiness}.message`)} />
      </Page>
    ) : (
      <FlashList
        key={emptiness}
        data={[...onPumps, ...settled]}
        extraData={openId}
        keyExtractor={sale => sale.id}
        renderItem={({ item }) => <SaleRow sale={item} selected={item.id === openId} onOpen={onOpen} />}
        // A new sale must come into view at the top, not be added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onEndReachedThreshold={2}
        onEndReached={showMore}
      />
    );

  return (
    <Column grow gap="none">
      <Column padding="sm">
        <SearchField label={t('list.search')} value={search} onChangeText={setSearch} />
      </Column>
      <Loaded query={query}>{rows}</Loaded>
    </Column>
  );
}
