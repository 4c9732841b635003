import type { CashMovement } from '@pumpside/domain/counter/shift';
import type { TopUp } from '@pumpside/domain/loyalty/topUp';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { CashOrder } from '../services/CashMovementService';

export function useCashMovements(): { query: UseQueryResult<CashMovement[]>; record: Action<[CashOrder]> } {
  const { cashMovements } = useServices();
  const query = useQuery({ queryKey: ['cashMovements', 'shift'], queryFn: () => cashMovements.inOpenShift(), gcTime: 0 });
  return { query, record: useAction(order => cashMovements.record(order).then(() => query.refetch())) };
}

/** Newest first. They are taken on another screen, so they are read again each time that this one shows. */
export function useShiftTopUps(): TopUp[] {
  const { db, topUps, shifts } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['cashMovements', 'topUps'],
    queryFn: async () => (await db.read(reader => topUps.ofShift(reader, shifts.requireOpen().id))).reverse(),
    enabled: useIsFocused(),
    gcTime: 0,
  });
  return data;
}

export function useRefundClaim(saleId: string): { query: UseQueryResult<CashMovement | null>; claim: Action } {
  const { cashMovements } = useServices();
  const queries = useQueryClient();
  return {
    query: useQuery({ queryKey: ['cashMovements', saleId], queryFn: () => cashMovements.claimOf(saleId), gcTime: 0 }),
    claim: useAction(() => cashMovements.claimRefund(saleId).then(() => queries.invalidateQueries({ queryKey: ['cashMovements'] }))),
  };
}
