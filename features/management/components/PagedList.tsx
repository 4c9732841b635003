import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { SearchField } from '@/shared/components/SearchField';
import { Column } from '@/shared/components/Stack';
import { useLayout } from '@/shared/hooks/useLayout';
import { errorText } from '@/shared/locales/errorText';
import { space } from '@/shared/theme/tokens';
import type { Paged } from '../hooks/usePagedList';

export interface PagedListProps<Item> {
  list: Paged<Item>;
  searchLabel: string;
  /** Under the search field: filters and buttons. */
  header?: ReactNode;
  /** Shown when there is nothing, and nothing is searched for. */
  empty: ComponentProps<typeof EmptyState>;
  renderItem(item: Item): ReactElement;
}

/** FlashList would otherwise keep the old first row in view, and hide a record that is added above it. */
const FROM_THE_TOP = { disabled: true };

export function PagedList<Item extends { id: string | number }>({
  list,
  searchLabel,
  header,
  empty,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation(['management', 'common']);
  // A phone held sideways has no room to keep the header in view.
  const { short } = useLayout();
  const nothing = list.search ? { icon: 'magnify' as const, title: t('list.noMatch'), message: t('list.noMatchHelp') } : empty;
  return (
    <Column grow gap="none">
      <Column gap="sm" padding="md">
        <SearchField
          label={searchLabel}
          value={list.search}
          onChangeText={list.setSearch}
          trailing={list.fetching && list.data && <ActivityIndicator aria-label={t('common:loading')} style={styles.spinner} />}
        />
        {!short && header}
        {list.data && list.error ? (
          <Notice tone="warning" message={errorText(list.error)} action={{ label: t('common:retry'), onPress: list.refetch }} />
        ) : null}
      </Column>
      <Loaded query={list}>
        {items => (
          <FlashList
            tabIndex={0}
            data={items}
            keyExtractor={item => String(item.id)}
            renderItem={({ item }) => renderItem(item)}
            ListHeaderComponent={
              short && header ? (
                <Column gap="sm" style={styles.header}>
                  {header}
                </Column>
              ) : null
            }
            ListEmptyComponent={<EmptyState {...nothing} />}
            onEndReached={list.loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={FROM_THE_TOP}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </Loaded>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { padding: space.md, paddingTop: 0 }, spinner: { marginRight: space.sm } });
