import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountAllowance } from '@/features/sales/services/SpendingGuard';
import { Card } from '@/shared/components/Card';
import { KeyValue } from '@/shared/components/KeyValue';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import type { DispenseQuote } from '../services/DispenseService';

const UNKNOWN = '–';

function whyNothing({ account, amount, volume, online }: AccountAllowance): 'reserved' | 'dailyLimitReached' | 'noFunds' {
  if (volume === 0) return account.volumeUsed < (account.dailyVolumeLimit ?? 0) ? 'reserved' : 'dailyLimitReached';
  return amount < account.balance + (online ? account.creditLimit : 0) ? 'reserved' : 'noFunds';
}

/** What the pump will stop at, and which limit says so. It keeps its height while the figures load, so nothing moves beneath it. */
export function PresetCard({ allowance, quote }: { allowance: AccountAllowance | undefined; quote: DispenseQuote | null }): ReactNode {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const nothing = quote?.volume === 0;
  const reason = (): string => {
    if (!quote) return t(allowance ? 'preset.chooseProduct' : 'preset.checking');
    if (nothing && allowance) return t(`preset.${whyNothing(allowance)}`);
    return t(`preset.setBy.${quote.setBy}`);
  };
  const leftToday = allowance && (allowance.volume === null ? t('preset.unlimited') : format.litres(allowance.volume));

  return (
    <Card gap="sm">
      <Column gap="none" role="status" testID="dispense-preset">
        <Text variant="figure" align="center" muted={!quote} tone={nothing ? 'danger' : undefined}>
          {quote ? format.litres(quote.volume) : UNKNOWN}
        </Text>
        <Text variant="label" align="center" tone={nothing ? 'danger' : quote ? 'info' : 'neutral'}>
          {reason()}
        </Text>
      </Column>
      <Column gap="xs">
        <KeyValue label={t('preset.most')} value={quote ? format.money(quote.total) : UNKNOWN} />
        <KeyValue
          label={t(allowance?.online === false ? 'preset.availableOffline' : 'preset.available')}
          tone={allowance?.online === false ? 'warning' : undefined}
          value={allowance ? format.money(Math.max(0, allowance.amount)) : UNKNOWN}
        />
        <KeyValue label={t('preset.leftToday')} value={leftToday ?? UNKNOWN} />
      </Column>
    </Card>
  );
}
