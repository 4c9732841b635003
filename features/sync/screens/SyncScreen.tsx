import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Column } from '@/shared/components/Stack';
import { useOpenTab } from '@/shared/navigation/routes';
import { space } from '@/shared/theme/tokens';
import { AcceptLossDialog } from '../components/AcceptLossDialog';
import { UnsentItemCard } from '../components/UnsentItemCard';
import { useUnsentItems } from '../hooks/useUnsentItems';
import { SyncSummary } from './SyncSummary';

/** Out of sight it draws nothing, so that it does not read the queue again after every sale. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('tab.Sync')}>{useIsFocused() && <SyncQueue />}</Screen>;
}

function SyncQueue(): ReactNode {
  const { t } = useTranslation('sync');
  const openTab = useOpenTab();
  const { query, showMore, retry, acceptLoss, shiftOpen } = useUnsentItems();
  const [accepting, setAccepting] = useState<string | null>(null);
  const closeDialog = (): void => {
    acceptLoss.clearError();
    setAccepting(null);
  };

  return (
    <>
      <FlashList
        data={query.data}
        keyExtractor={({ item }) => item.id}
        onEndReached={showMore}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column style={styles.entry}>
            <SyncSummary />
            <Notice message={retry.error} onDismiss={retry.clearError} />
          </Column>
        }
        ListEmptyComponent={
          <Loaded query={query}>
            {() => <EmptyState icon="cloud-check-outline" tone="success" title={t('empty.title')} message={t('empty.message')} />}
          </Loaded>
        }
        renderItem={({ item: unsent }) => (
          <View style={styles.entry}>
            <UnsentItemCard
              unsent={unsent}
              onRetry={() => void retry.run(unsent.item.id)}
              onAcceptLoss={() => setAccepting(unsent.item.id)}
              onOpenSale={shiftOpen && unsent.item.entity === 'sale' ? () => openTab('Sales', { saleId: unsent.subjectId }) : null}
            />
          </View>
        )}
      />
      {accepting !== null && (
        <AcceptLossDialog
          busy={acceptLoss.busy}
          error={acceptLoss.error}
          onCancel={closeDialog}
          onConfirm={async note => (await acceptLoss.run(accepting, note)) && closeDialog()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.md },
  entry: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingHorizontal: space.md, paddingBottom: space.md },
});
