import type { Sale } from '@pumpside/domain/sale/sale';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import { errorText } from '@/shared/locales/errorText';
import type { PaymentService } from '../services/PaymentService';

export const usePayment = (): PaymentService => useServices().payment;

/**
 * A sale for as long as it needs the cashier. `onLeft` is called as soon as it is stored as settled or as waiting for its fuel,
 * without waiting for the pump's answer. A sale that another till has taken over leaves with no argument.
 */
export function useSaleAtCounter(saleId: string, onLeft: (sale?: Sale) => void): Sale | undefined {
  const { saleBook } = useServices();
  const report = useStableCallback(onLeft);
  useEffect(() => {
    let settled: Sale | undefined;
    const note = (sale: Sale): void => {
      if (sale.id === saleId) settled = sale;
    };
    const check = (): void => {
      const open = saleBook.find(saleId);
      if (!open || open.state === 'awaitingFuel') report(open ?? settled);
    };
    saleBook.events.on('settled', note);
    const unsubscribe = saleBook.store.subscribe(check);
    return () => {
      saleBook.events.off('settled', note);
      unsubscribe();
    };
  }, [saleBook, saleId, report]);
  return useStore(saleBook.store, () => saleBook.find(saleId));
}

/** Why the pump cannot take the sale's preset, so that the cashier knows before asking for money. */
export function usePumpProblem(sale: Sale): string | null {
  const { payment, pumpBoard } = useServices();
  return useStore(pumpBoard.store, () => {
    try {
      payment.checkPump(sale);
      return null;
    } catch (error) {
      return errorText(error);
    }
  });
}
