import type { AccountEntry } from '@pumpside/domain/api/accounts';
import type { EntrySource } from '@pumpside/domain/api/customers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/features/management/components/PagedList';
import type { Paged } from '@/features/management/hooks/usePagedList';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { size } from '@/shared/theme/tokens';

type Entry = AccountEntry | (EntrySource & { kind: AccountEntry['kind']; points: number });

const joined = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');
const signed = (value: number, format: (value: number) => string): string => `${value > 0 ? '+' : ''}${format(value)}`;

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
            title={joined(
              t(`ledger.kind.${entry.kind}`),
              'plate' in entry && joined(entry.plate, entry.product, entry.volume !== 0 && format.litres(entry.volume)),
              entry.note
            )}
            subtitle={joined(format.dateTime(entry.at), entry.station, entry.receiptNumber, entry.by)}
            value={'points' in entry ? signed(entry.points, format.count) : signed(entry.amount, format.amount)}
          />
        )}
      />
    </Sheet>
  );
}
