import { unclaimedRefund } from '@pumpside/domain/counter/shift';
import type { Cents } from '@pumpside/domain/money';
import { isSettled, type Sale } from '@pumpside/domain/sale/sale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Notice } from '@/shared/components/Notice';
import { useRefundClaim } from '../hooks/useCashMovements';

function Claim({ saleId, amount }: { saleId: string; amount: Cents }): ReactNode {
  const { t } = useTranslation('shift-close', { keyPrefix: 'claim' });
  const { query, claim } = useRefundClaim(saleId);
  const [asking, setAsking] = useState(false);
  if (query.isPending) return null;
  if (query.data) return <Notice tone="success" message={t('paid', { amount, at: query.data.at })} />;
  return (
    <>
      <Notice
        tone="refund"
        icon="cash-refund"
        message={t('left', { amount })}
        action={{ label: t('open'), onPress: () => setAsking(true) }}
      />
      <ConfirmDialog
        open={asking}
        title={t('title', { amount })}
        message={t('help')}
        confirmLabel={t('confirm')}
        busy={claim.busy}
        error={claim.error}
        onConfirm={claim.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

/** On a sale's detail, pays out the refund that its customer left behind. */
export function RefundClaim({ sale }: { sale: Sale }): ReactNode {
  const amount = unclaimedRefund(sale);
  return isSettled(sale) && amount > 0 && <Claim saleId={sale.id} amount={amount} />;
}
