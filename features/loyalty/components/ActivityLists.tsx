import type { Account } from '@pumpside/domain/catalogue';
import type { Activity } from '@pumpside/domain/loyalty/cards';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Choices } from '@/shared/components/Choices';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted, signed } from '@/shared/locales/phrases';

/** One ledger at a time: an account's, or with null the points'. */
export function ActivityLists({ activity, accounts }: { activity: Activity; accounts: readonly Account[] }): ReactNode {
  const { t } = useTranslation('loyalty');
  const format = useFormat();
  const [shown, setShown] = useState(accounts[0]?.id ?? null);
  const ledgers = [
    ...accounts.map(({ id, type }) => ({ value: id, label: t(`accountType.${type}`) })),
    { value: null, label: t('activity.points') },
  ];
  const rows =
    shown === null
      ? activity.points.map(entry => ({ ...entry, change: signed(entry.points, format.count), volume: 0, plate: null }))
      : activity.accounts
          .filter(entry => entry.accountId === shown)
          .map(entry => ({ ...entry, change: signed(entry.amount, format.money) }));

  return (
    <>
      {accounts.length > 0 && (
        <Choices<string | null> layout="wrap" label={t('activity.title')} options={ledgers} value={shown} onChange={setShown} />
      )}
      <Card flush testID="activity">
        {rows.length === 0 && <EmptyState icon="history" title={t('activity.none')} />}
        {rows.map(({ revision, kind, at, station, volume, plate, change }) => (
          <ListRow
            key={revision}
            title={dotted(t(`activity.kind.${kind}`), volume > 0 && format.litres(volume), plate)}
            subtitle={dotted(format.dateTime(at), station)}
            value={change}
          />
        ))}
      </Card>
    </>
  );
}
