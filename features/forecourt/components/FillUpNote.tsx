import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { itemCount } from '@/features/cart/itemCount';
import { EmptyState } from '@/shared/components/EmptyState';
import { Column } from '@/shared/components/Stack';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useEnter } from '@/shared/hooks/useEnter';
import { useLayout } from '@/shared/hooks/useLayout';
import { dotted } from '@/shared/locales/phrases';
import type { FuelOrderForm } from '../hooks/useFuelOrder';

/** The height of a preset's figure, quick amounts and keypad. Taking the same room keeps the choices above from moving. */
const PRESET_HEIGHT = { usual: 380, compact: 316 };

export function FillUpNote({ order, onSubmit }: { order: FuelOrderForm; onSubmit(): void }): ReactNode {
  const { t } = useTranslation(['forecourt', 'cart']);
  const { short, compact } = useLayout();
  const { draft, grade } = order;
  useEnter(onSubmit);
  return (
    <Column gap="none" style={!short && { minHeight: PRESET_HEIGHT[compact ? 'compact' : 'usual'] }}>
      {draft && order.canTakeCart && (
        <SwitchRow
          label={t('order.withCart')}
          hint={dotted(
            draft.customer?.initials,
            draft.lines.length > 0 && t('cart:items', { count: itemCount(draft) }),
            ...draft.coupons.map(({ code }) => code)
          )}
          value={order.withCart}
          onChange={withCart => order.choose({ withCart })}
        />
      )}
      <EmptyState icon="gas-station" tone="info" title={grade?.product.name ?? t('mode.fill')} message={t('order.fillHelp')} />
    </Column>
  );
}
