import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { useAppNavigation, useOpenTab } from '@/shared/navigation/routes';
import type { Blocker } from '../services/CloseBlockers';

const PUMP_TONES = { authorized: 'info', fueling: 'info', stalled: 'danger', toPay: 'due', refund: 'refund' } as const;

/** Says what is unfinished, and leads there. */
export function BlockerRow({ blocker }: { blocker: Blocker }): ReactNode {
  const { t } = useTranslation('shift-close', { keyPrefix: 'blocker' });
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  switch (blocker.kind) {
    case 'pump': {
      const { pumpNo, reason, otherTill } = blocker;
      return (
        <ListRow
          chevron
          icon="gas-station"
          iconTone={PUMP_TONES[reason]}
          title={t(reason, { pumpNo })}
          subtitle={otherTill === null ? t(`${reason}Help`) : t('otherTillHelp', { till: otherTill })}
          onPress={() => openTab('Sell', { pumpNo })}
        />
      );
    }
    case 'cart':
      return (
        <ListRow chevron icon="cart-outline" iconTone="due" title={t('cart')} subtitle={t('cartHelp')} onPress={() => openTab('Sell')} />
      );
    case 'cardRefund':
    case 'cardTopUp': {
      const open = (): void =>
        blocker.kind === 'cardRefund'
          ? navigation.navigate('Correction', { saleId: blocker.saleId, kind: blocker.correction })
          : navigation.navigate('TopUp', { customerId: blocker.customerId, accountId: blocker.accountId });
      return (
        <ListRow
          chevron
          icon="credit-card-outline"
          iconTone="due"
          title={t(blocker.kind, { amount: blocker.amount })}
          subtitle={t('cardHelp')}
          onPress={open}
        />
      );
    }
  }
}
