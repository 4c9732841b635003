import { priceAt, type Product } from '@pumpside/domain/catalogue';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { space } from '@/shared/theme/tokens';
import type { Matches } from '../services/ProductFinder';

/** Each search is a new list that starts at its top, so no row is held in place. */
const NO_ANCHOR = { disabled: true };

interface Props {
  matches: Matches;
  /** The row that Enter would add. */
  marked?: number;
  onPick(product: Product): void;
}

export const ProductList = memo(function ProductList({ matches, marked, onPick }: Props): ReactNode {
  const { t } = useTranslation('products');
  const format = useFormat();
  const now = useNow(null);
  const list = useRef<FlashListRef<Product>>(null);
  useEffect(() => {
    if (marked && marked > 0) void list.current?.scrollToIndex({ index: marked, viewPosition: 0.5 });
    else list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [marked, matches]);

  if (matches.products.length === 0) return <EmptyState icon="magnify" title={t('none')} message={t('noneHelp')} />;
  return (
    <FlashList
      ref={list}
      data={matches.products}
      extraData={marked}
      drawDistance={100}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <ListRow
          title={item.name}
          subtitle={item.barcode}
          value={format.piecePrice(priceAt(item, now))}
          trailing={item.minimumAge !== null && <Badge tone="warning" label={t('age.badge', { age: item.minimumAge })} />}
          selected={index === marked}
          onPress={() => onPick(item)}
        />
      )}
      ListFooterComponent={
        matches.more ? (
          <Text variant="small" muted align="center" style={styles.more}>
            {t('more')}
          </Text>
        ) : null
      }
    />
  );
});

const styles = StyleSheet.create({ more: { padding: space.md } });
