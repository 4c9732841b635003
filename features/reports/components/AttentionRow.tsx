import type { AttentionItem, AttentionKind } from '@pumpside/domain/api/attention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';
import type { Tone } from '@/shared/theme/tokens';

type Look = { icon: IconName; iconTone: Tone };

const FLAGGED: Look = { icon: 'flag-outline', iconTone: 'due' };
const LOOKS: Partial<Record<AttentionKind, Look>> = {
  dispute: { icon: 'alert-octagon-outline', iconTone: 'danger' },
  driveOff: { icon: 'car-side', iconTone: 'danger' },
  accountOverdrawn: { icon: 'wallet-outline', iconTone: 'danger' },
  review: { icon: 'gas-station-outline', iconTone: 'due' },
  silentTill: { icon: 'cloud-off-outline', iconTone: 'due' },
  receiptGap: { icon: 'receipt-text-outline', iconTone: 'due' },
  wrongClock: { icon: 'clock-alert-outline', iconTone: 'due' },
};

export function AttentionRow({ item, ...row }: { item: AttentionItem; selected: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation('attention');
  const format = useFormat();
  return (
    <ListRow
      {...(LOOKS[item.kind] ?? FLAGGED)}
      title={t(`kind.${item.kind}.title`)}
      subtitle={`${item.customer ?? item.details.plate ?? item.till}\n${format.dateTime(item.at)}`}
      value={item.amount === null ? undefined : format.money(item.amount)}
      {...row}
    />
  );
}
