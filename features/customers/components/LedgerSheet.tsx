import type { AccountEntry } from '@pumpside/domain/api/accounts';
import type { EntrySource } from '@pumpside/domain/api/customers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/features/management/components/PagedList';
import type { Paged } from '@/features/management/hooks/usePagedList';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted, signed } from '@/shared/locales/phrases';
import { size } from '@/shared/theme/tokens';

type Entry = AccountEntry | (EntrySource & { kind: AccountEntry['kind']; points: number });

export function LedgerSheet({ title, list, onClose }: { title: string; list: Paged<Entry>; onClose(): void }): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormat();
  return (
    <Sheet title={title} width={size.form} scroll={false} onClose={onClose}>
      <PagedList
        list={list}
        searchLabel={t('ledger.search')}
        empty={{ icon: 'history', title: t('ledger.empty') }}
        renderItem={entry => (
          <ListRow
            title={dotted(
              t(`ledger.kind.${entry.kind}`),
              'plate' in entry && dotted(entry.plate, entry.product, entry.volume !== 0 && format.litres(entry.volume)),
              entry.note
            )}
            subtitle={dotted(format.dateTime(entry.at), entry.station, entry.receiptNumber, entry.by)}
            value={'points' in entry ? signed(entry.points, format.count) : signed(entry.amount, format.amount)}
          />
        )}
      />
    </Sheet>
  );
}
