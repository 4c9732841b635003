import type { SaleVoid } from '@pumpside/domain/counter/corrections';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptPage } from '@/features/receipts/screens/ReceiptScreen';
import { useHasRole } from '@/features/sign-in/hooks/useOperator';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { MoneyBanner } from '@/shared/components/MoneyBanner';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useOpenTab, type ScreenProps } from '@/shared/navigation/routes';
import { CardRefundForm } from '../components/CardRefundForm';
import { ReturnForm } from '../components/ReturnForm';
import { VoidForm } from '../components/VoidForm';
import { useCorrection, useUnpaidPump, useWaitingCardRefund } from '../hooks/useCorrection';
import { useSaleDetails } from '../hooks/useSaleHistory';
import type { SaleDetails } from '../services/SaleHistory';

function Outcome({ sale, record }: { sale: Sale; record: SaleVoid }): ReactNode {
  const { t } = useTranslation('sales');
  const openTab = useOpenTab();
  const pumpNo = useUnpaidPump(sale.fueling?.authorizationId);
  const cash = record.refunds.find(({ method }) => method === 'cash');
  return (
    <ReceiptPage subjectId={sale.id}>
      {cash && <MoneyBanner tone="refund" icon="cash-refund" label={t('outcome.cash')} amount={cash.amount} />}
      <Notice
        tone="due"
        icon="gas-station"
        message={pumpNo !== undefined && t('outcome.fuelDue', { pump: pumpNo })}
        action={{ label: t('openPump'), onPress: () => openTab('Sell', { pumpNo }) }}
      />
    </ReceiptPage>
  );
}

/** A void or a return: its form, then the card terminal if money goes back that way, and then its receipt. */
export function CorrectionScreen({ route }: ScreenProps<'Correction'>): ReactNode {
  const { t } = useTranslation('sales');
  const { saleId, kind } = route.params;
  const supervisor = useHasRole('supervisor');
  const query = useSaleDetails(saleId);
  const waiting = useWaitingCardRefund();
  const { record, voidSale, returnGoods, approveCard, declineCard } = useCorrection(saleId);

  const step = (details: SaleDetails | null): ReactNode => {
    if (!details) return <EmptyState icon="receipt-text-outline" title={t('refusal.saleUnknown')} />;
    if (record) return <Outcome sale={details.sale} record={record} />;
    if (!supervisor)
      return <EmptyState icon="account-key-outline" title={t('supervisorOnly.title')} message={t('supervisorOnly.message')} />;
    if (waiting?.order.saleId === saleId) return <CardRefundForm amount={waiting.amount} approve={approveCard} decline={declineCard} />;
    if (kind === 'void') return <VoidForm details={details} action={voidSale} />;
    return <ReturnForm key={details.returns.length} details={details} action={returnGoods} />;
  };

  return (
    <Screen title={t(`${kind}.title`)}>
      <Loaded query={query}>{step}</Loaded>
    </Screen>
  );
}
