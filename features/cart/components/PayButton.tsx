import { outstanding } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';

export function PayButton({ sale, grow, onPress }: { sale: Sale | null; grow?: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation('cart');
  const due = sale && sale.lines.length > 0 ? outstanding(sale) : null;
  return (
    <Button
      large
      grow={grow}
      variant="pay"
      label={due === null ? t('pay') : t('payAmount', { amount: due })}
      disabledReason={due === null && t('nothingToPay')}
      onPress={onPress}
    />
  );
}
