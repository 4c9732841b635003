import type { SaleVoid } from '@pumpside/domain/counter/corrections';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { ReturnOrder, VoidOrder, WaitingCardRefund } from '../repositories/CorrectionRepository';

export const useWaitingCardRefund = (): WaitingCardRefund | null => useStore(useServices().corrections.store, ({ waiting }) => waiting);

export interface Correction {
  /** The stored void or return, once there is one. */
  record: SaleVoid | null;
  voidSale: Action<[VoidOrder]>;
  returnGoods: Action<[ReturnOrder]>;
  approveCard: Action<[approvalCode: string]>;
  declineCard: Action;
}

export function useCorrection(saleId: string): Correction {
  const { corrections } = useServices();
  const [record, setRecord] = useState<SaleVoid | null>(null);
  return {
    record,
    voidSale: useAction(order => corrections.voidSale(saleId, order).then(setRecord)),
    returnGoods: useAction(order => corrections.returnGoods(saleId, order).then(setRecord)),
    approveCard: useAction(approvalCode => corrections.approveCard(approvalCode).then(setRecord)),
    declineCard: useAction(() => corrections.declineCard()),
  };
}

/** The pump on which a fill waits to be paid. */
export const useUnpaidPump = (authorizationId: string | undefined): number | undefined =>
  useStore(
    useServices().saleBook.store,
    ({ open }) => open.flatMap(({ fueling }) => fueling ?? []).find(fill => fill.authorizationId === authorizationId)?.pumpNo
  );
