import { refundsDue } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/shared/hooks/useAction';
import { CardQuestion } from '../components/CardQuestion';
import { usePayment, useSaleAtCounter } from '../hooks/usePayment';
import { RefundSheet } from './RefundSheet';
import { TenderSheet } from './TenderSheet';

interface Props {
  saleId: string;
  onOpenPump(pumpNo: number): void;
  /** With the sale once it needs no more money moved, or without it if the cashier breaks off. */
  onDone(sale?: Sale): void;
}

/** Whichever step the sale's money is at. That is read from the stored sale, so it is the same after a restart. */
export function PaymentSheet({ saleId, onOpenPump, onDone }: Props): ReactNode {
  const payment = usePayment();
  const sale = useSaleAtCounter(saleId, onDone);
  const [asOpened] = useState(sale);
  const answer = useAction((code: string | null) => (code === null ? payment.declineCard(saleId) : payment.approveCard(saleId, code)));
  const onClose = (): void => onDone();
  if (!sale) return null;

  const [refund] = refundsDue(sale);
  if (refund) return <RefundSheet key={refund.id} sale={sale} refund={refund} onOpenPump={onOpenPump} onClose={onClose} />;
  if (sale.pendingCard === null) return <TenderSheet sale={sale} onClose={onClose} />;
  return (
    <CardQuestion
      amount={sale.pendingCard}
      resumed={sale === asOpened}
      busy={answer.busy}
      error={answer.error}
      onApprove={answer.run}
      onDecline={() => answer.run(null)}
      onClose={onClose}
    />
  );
}
