import { checkTopUpAmount, type TopUp } from '@pumpside/domain/loyalty/topUp';
import type { Cents } from '@pumpside/domain/money';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { TopUpOrder } from '../repositories/TopUpRepository';

export const usePendingTopUp = (): TopUpOrder | null => useStore(useServices().topUps.store, ({ pending }) => pending);

export interface TopUpSteps extends Omit<Action, 'run'> {
  id: string;
  /** The amount, once cash has been chosen. */
  cashDue: Cents | null;
  done: TopUp | null;
  chooseCash(amount: Cents): unknown;
  changeAmount(): unknown;
  payCash(amount: Cents, given: Cents): unknown;
  startCard(amount: Cents): unknown;
  approveCard(id: string, code: string): unknown;
  declineCard(): unknown;
}

export function useTopUp(target: Pick<TopUpOrder, 'customerId' | 'accountId'>): TopUpSteps {
  const { topUps, newId } = useServices();
  const [id] = useState(() => newId());
  const [cashDue, setCashDue] = useState<Cents | null>(null);
  const [done, setDone] = useState<TopUp | null>(null);
  const { run, ...status } = useAction((step: () => unknown) => step());
  return {
    ...status,
    id,
    cashDue,
    done,
    chooseCash: amount =>
      run(() => {
        checkTopUpAmount(amount);
        setCashDue(amount);
      }),
    changeAmount: () => run(() => setCashDue(null)),
    payCash: (amount, given) => run(async () => setDone(await topUps.payCash({ ...target, id, amount }, given))),
    startCard: amount => run(() => topUps.startCard({ ...target, id, amount })),
    approveCard: (pendingId, code) => run(async () => setDone(await topUps.approveCard(pendingId, code))),
    declineCard: () => run(() => topUps.declineCard()),
  };
}
